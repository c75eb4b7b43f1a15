import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useLayout} from '../../hooks/useLayout';
import {spacing} from '../../theme/spacing';
import {STATUS_STYLES} from '../tracing/landmarkStatuses';
import {RulerSketch} from './RulerSketch';

const STEP_NAMES = ['first', 'second', 'distance'];
const WIDE_SKETCH_SIZE = {width: 288, height: 144};

function StepTexts({stepName, isCurrent = true}) {
  const {t} = useTranslation();
  return (
    <View style={styles.texts}>
      <AppText
        variant="heading"
        role="heading"
        color={isCurrent ? 'textPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={1.4}>
        {t(`tracing.calibration.${stepName}.title`)}
      </AppText>
      <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {t(`tracing.calibration.${stepName}.message`)}
      </AppText>
    </View>
  );
}

function getStepStatus(index, placedCount) {
  if (index === placedCount) {
    return 'current';
  }
  return index < placedCount ? 'placed' : 'missing';
}

function StepList({placedCount}) {
  const renderStep = (stepName, index) => {
    const status = getStepStatus(index, placedCount);
    const {icon, color} = STATUS_STYLES[status];
    return (
      <View key={stepName} style={styles.listRow}>
        <Icon name={icon} size={22} color={color} />
        <StepTexts stepName={stepName} isCurrent={status === 'current'} />
      </View>
    );
  };
  return (
    <View style={styles.list}>
      <RulerSketch placedCount={placedCount} {...WIDE_SKETCH_SIZE} />
      {STEP_NAMES.map(renderStep)}
    </View>
  );
}

/** The instruction that follows `placedCount` marks. A tablet in landscape lists all three steps. */
export function CalibrationSteps({placedCount}) {
  const {t} = useTranslation();
  const {isTablet, isLandscape, hasLargeText} = useLayout();
  const stepName = STEP_NAMES[placedCount];
  useAnnouncement(t(`tracing.calibration.${stepName}.title`));
  if (isTablet && isLandscape) {
    return <StepList placedCount={placedCount} />;
  }
  return (
    <View aria-live="polite" style={styles.currentStep}>
      {!hasLargeText && <RulerSketch placedCount={placedCount} />}
      <StepTexts stepName={stepName} />
    </View>
  );
}

const styles = StyleSheet.create({
  texts: {flex: 1, gap: 2},
  currentStep: {flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: 78},
  list: {gap: spacing.large, paddingBottom: spacing.medium},
  listRow: {flexDirection: 'row', gap: 10},
});
