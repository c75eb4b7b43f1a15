import {useNavigation} from '@react-navigation/native';
import {Image} from 'expo-image';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {useLayout} from '../../hooks/useLayout';
import {getImageSource} from '../../image/getImageSource';
import {radii, spacing} from '../../theme/spacing';

// The jaws lie well below the middle of a cephalogram.
const PORTRAIT_FRAMING = {contentFit: 'cover', contentPosition: {left: '50%', top: '76%'}};
const MAX_CROPPED_ASPECT_RATIO = 0.9;

/** Returns how the image fills a tall frame without losing the profile. Only a sample's direction is known here. */
function getLandscapeFraming({referencePoints, widthPx, heightPx}) {
  if (referencePoints) {
    return {contentFit: 'cover', contentPosition: referencePoints.N.x > referencePoints.S.x ? 'right' : 'left'};
  }
  return {contentFit: widthPx / heightPx > MAX_CROPPED_ASPECT_RATIO ? 'contain' : 'cover'};
}

export function PatientHero({patient, width, height}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isLandscape} = useLayout();
  return (
    <>
      <Image
        source={getImageSource(patient)}
        cachePolicy="memory"
        {...(isLandscape ? getLandscapeFraming(patient) : PORTRAIT_FRAMING)}
        alt={t('patients.detail.image', {label: patient.label})}
        style={{width: isLandscape ? width - radii.panel : width, height}}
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
