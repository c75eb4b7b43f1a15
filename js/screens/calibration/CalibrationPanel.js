import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {PillButton} from '../../components/PillButton';
import {TextField} from '../../components/TextField';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useFormat} from '../../hooks/useFormat';
import {useLayout} from '../../hooks/useLayout';
import {READING_WIDTH, spacing} from '../../theme/spacing';
import {RulerSketch} from './RulerSketch';

const STEP_NAMES = ['first', 'second', 'distance'];

export function CalibrationPanel({patient, calibration, canEdit, onRemove}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatNumber} = useFormat();
  const {isLandscape, hasLargeText} = useLayout();
  const {points, mmPerPx, errorCode} = calibration;
  const stepName = STEP_NAMES[points.length];
  useAnnouncement(canEdit ? t(`tracing.calibration.${stepName}.title`) : null);
  const hint = mmPerPx
    ? t('tracing.calibration.scale', {scale: formatNumber(mmPerPx, {fractionDigits: 4})})
    : t('tracing.calibration.skipHint');

  if (!canEdit) {
    return (
      <Banner
        icon="lock-outline"
        message={t(patient.isSample ? 'errors.sampleReadOnly' : 'errors.locked')}
        style={styles.locked}
      />
    );
  }
  return (
    <View style={[styles.panel, isLandscape && styles.fill]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {errorCode && <Banner variant="error" message={t(`errors.${errorCode}`)} />}
        <View style={styles.step}>
          {!hasLargeText && <RulerSketch placedCount={points.length} />}
          <View aria-live="polite" style={[styles.fill, styles.texts]}>
            <AppText variant="heading" role="heading" maxFontSizeMultiplier={1.4}>
              {t(`tracing.calibration.${stepName}.title`)}
            </AppText>
            <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.4}>
              {t(`tracing.calibration.${stepName}.message`)}
            </AppText>
          </View>
        </View>
        <TextField
          label={t('tracing.calibration.distanceLabel')}
          value={calibration.distanceText}
          onChangeText={calibration.setDistanceText}
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          hint={hint}
          error={calibration.hasDistanceError && t('tracing.calibration.distanceInvalid')}
        />
      </ScrollView>
      <View style={styles.buttons}>
        <PillButton
          variant="outlined"
          label={t(patient.mmPerPx ? 'tracing.calibration.remove' : 'tracing.calibration.skip')}
          onPress={patient.mmPerPx ? onRemove : () => navigation.goBack()}
          style={styles.fill}
        />
        <PillButton
          label={t('common.save')}
          disabled={points.length < 2}
          isBusy={calibration.isSaving}
          onPress={calibration.save}
          style={styles.fill}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flexShrink: 1, alignSelf: 'center', gap: spacing.medium, width: '100%', maxWidth: READING_WIDTH},
  fill: {flex: 1},
  content: {gap: spacing.small, paddingHorizontal: spacing.large, paddingTop: spacing.tiny},
  step: {flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: 78},
  texts: {gap: 2},
  buttons: {flexDirection: 'row', gap: spacing.small, paddingHorizontal: spacing.large},
  locked: {margin: spacing.large},
});
