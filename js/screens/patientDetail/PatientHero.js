import {useNavigation} from '@react-navigation/native';
import {Image} from 'expo-image';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {useLayout} from '../../hooks/useLayout';
import {getImageSource} from '../../image/getImageSource';
import {radii, spacing} from '../../theme/spacing';

// The jaws lie below the middle of a cephalogram.
const FACE_POSITION = {left: '50%', top: '66%'};

export function PatientHero({patient, width, height}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isLandscape} = useLayout();
  return (
    <>
      <Image
        source={getImageSource(patient)}
        cachePolicy="memory"
        contentPosition={FACE_POSITION}
        alt={t('patients.detail.image', {label: patient.label})}
        style={{width, height}}
      />
      <IconButton
        icon="arrow-expand"
        size={20}
        isFilled
        label={t('patients.detail.expand')}
        onPress={() => navigation.navigate('imageViewer', {patientId: patient.id})}
        style={[styles.expandButton, isLandscape && styles.besideSheet]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  expandButton: {position: 'absolute', right: spacing.medium, bottom: radii.panel + spacing.medium},
  besideSheet: {right: radii.panel + spacing.medium},
});
