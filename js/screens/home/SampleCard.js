import {Image} from 'expo-image';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {useFormat} from '../../hooks/useFormat';
import {usePatientText} from '../../hooks/usePatientText';
import {getThumbnailSource} from '../../image/getImageSource';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/spacing';

const FACE_POSITION = {left: '50%', top: '70%'};

export const SampleCard = memo(function SampleCard({sample, onOpen, style}) {
  const {t} = useTranslation();
  const {formatDate} = useFormat();
  const {describeIdentity, describePatient} = usePatientText();
  return (
    <Card
      aria-label={t('patients.home.sampleName', {label: sample.label, details: describePatient(sample)})}
      onPress={() => onOpen(sample.id)}
      style={[styles.card, style]}>
      <Image source={getThumbnailSource(sample)} contentPosition={FACE_POSITION} alt="" style={styles.image} />
      <Badge
        icon="lock"
        label={t('patients.sample')}
        color="darkTextPrimary"
        backgroundColor="darkSurface"
        style={styles.badge}
      />
      <View style={styles.texts}>
        <AppText variant="label">{sample.label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {describeIdentity(sample)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDate(sample.takenAt)}
        </AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  image: {width: '100%', aspectRatio: 1.08, backgroundColor: colors.darkBackground},
  badge: {position: 'absolute', top: 6, left: 6},
  texts: {paddingLeft: 10, paddingRight: spacing.tiny, paddingVertical: spacing.small},
});
