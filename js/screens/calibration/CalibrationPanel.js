import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {PillButton} from '../../components/PillButton';
import {TextField} from '../../components/TextField';
import {useFormat} from '../../hooks/useFormat';
import {useLayout} from '../../hooks/useLayout';
import {READING_WIDTH, spacing} from '../../theme/spacing';
import {CalibrationSteps} from './CalibrationSteps';

export function CalibrationPanel({patient, calibration, onRemove}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatNumber} = useFormat();
  const {isLandscape, isTablet} = useLayout();
  const {points, mmPerPx, errorCode} = calibration;
  const hint = mmPerPx
    ? t('tracing.calibration.scale', {scale: formatNumber(mmPerPx, {fractionDigits: 4})})
    : t('tracing.calibration.skipHint');

  return (
    <View style={[styles.panel, isLandscape && !isTablet && styles.fill]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {errorCode && <Banner variant="error" message={t(`errors.${errorCode}`)} />}
        <CalibrationSteps placedCount={points.length} />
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
  buttons: {flexDirection: 'row', gap: spacing.small, paddingHorizontal: spacing.large},
});
