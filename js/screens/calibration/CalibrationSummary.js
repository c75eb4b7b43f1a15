import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {useFormat} from '../../hooks/useFormat';
import {useLayout} from '../../hooks/useLayout';
import {READING_WIDTH, spacing} from '../../theme/spacing';
import {RulerSketch} from './RulerSketch';

/** The stored calibration of a patient that cannot be edited, and the reason. */
export function CalibrationSummary({patient: {mmPerPx, calibrationDistanceMm, isSample}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatNumber, formatQuantity} = useFormat();
  const {hasLargeText} = useLayout();
  const restoreProps = {actionLabel: t('patients.purchase.restore'), onAction: () => navigation.navigate('unlock')};
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {Boolean(mmPerPx) && (
        <View style={styles.row}>
          {!hasLargeText && <RulerSketch placedCount={2} />}
          <View style={styles.texts}>
            <AppText variant="heading" role="heading" maxFontSizeMultiplier={1.4}>
              {t('tracing.calibration.summary', {
                distance: formatQuantity(calibrationDistanceMm, 'mm', {fractionDigits: 3, trimsZeros: true}),
              })}
            </AppText>
            <AppText variant="small" color="textSecondary">
              {t('tracing.calibration.scale', {scale: formatNumber(mmPerPx, {fractionDigits: 4})})}
            </AppText>
          </View>
        </View>
      )}
      <Banner
        icon="lock-outline"
        message={t(isSample ? 'errors.sampleReadOnly' : 'errors.locked')}
        {...(!isSample && restoreProps)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    gap: spacing.medium,
    width: '100%',
    maxWidth: READING_WIDTH,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.tiny,
  },
  row: {flexDirection: 'row', alignItems: 'center', gap: 14},
  texts: {flex: 1, gap: 2},
});
