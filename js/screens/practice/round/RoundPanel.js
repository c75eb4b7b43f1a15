import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {PillButton} from '../../../components/PillButton';
import {AttemptRow} from '../../../components/practice/AttemptRow';
import {GRADE_STYLES} from '../../../components/practice/GradeBadge';
import {PracticePanel} from '../../../components/practice/PracticePanel';
import {ProgressSegments} from '../../../components/viewer/ProgressSegments';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../theme/spacing';
import {Feedback} from './Feedback';
import {RoundPrompt} from './RoundPrompt';
import {useIsCompactPanel} from './useIsCompactPanel';

function RoundActions({round}) {
  const {t} = useTranslation();
  const {hasLargeText} = useLayout();
  if (!round.feedback) {
    return (
      <>
        <PillButton
          variant="outlined"
          label={t('practice.round.skip')}
          onPress={round.skipLandmark}
          style={styles.button}
        />
        <PillButton
          label={t('practice.round.check')}
          disabled={!round.point}
          onPress={round.checkPoint}
          style={styles.button}
        />
      </>
    );
  }
  const nextKey = hasLargeText ? 'practice.test.next' : 'practice.round.next';
  return (
    <>
      <PillButton
        variant="outlined"
        icon={!hasLargeText && 'restore'}
        label={t('common.tryAgain')}
        onPress={round.retryLandmark}
        style={styles.button}
      />
      <PillButton
        label={t(round.index === round.steps.length - 1 ? 'practice.round.finish' : nextKey)}
        onPress={round.showNext}
        style={styles.button}
      />
    </>
  );
}

function EarlierAttempts({attempts}) {
  const {t} = useTranslation();
  return (
    <View style={styles.earlierAttempts}>
      <AppText variant="overline" color="textSecondary">
        {t('practice.round.soFar')}
      </AppText>
      {attempts.map((attempt, index) => (
        <AttemptRow key={index} attempt={attempt} style={styles.attempt} />
      ))}
    </View>
  );
}

export function RoundPanel({round}) {
  const {step, steps, index, attempts, feedback} = round;
  const {isTablet, isLandscape} = useLayout();
  const isCompact = useIsCompactPanel();
  const earlierAttempts = attempts.slice(0, index).reverse();
  const getSegmentRole = (_, stepIndex) => {
    if (attempts[stepIndex]) {
      return GRADE_STYLES[attempts[stepIndex].grade].color;
    }
    return stepIndex === index ? 'textPrimary' : 'divider';
  };
  return (
    <PracticePanel
      fitsContent={isCompact && !feedback}
      header={<ProgressSegments colorRoles={steps.map(getSegmentRole)} />}
      actions={<RoundActions round={round} />}
      scrollKey={`${index}/${Boolean(feedback)}`}>
      {feedback ? (
        <Feedback sample={step.sample} attempt={feedback} />
      ) : (
        <RoundPrompt step={step} isRetry={round.isRetry} />
      )}
      {isTablet && isLandscape && earlierAttempts.length > 0 && <EarlierAttempts attempts={earlierAttempts} />}
    </PracticePanel>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, flexShrink: 1, minWidth: '38%'},
  earlierAttempts: {marginTop: spacing.small},
  attempt: {paddingHorizontal: 0, paddingVertical: spacing.tiny},
});
