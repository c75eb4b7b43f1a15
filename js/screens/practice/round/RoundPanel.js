import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {PillButton} from '../../../components/PillButton';
import {GRADE_STYLES} from '../../../components/practice/GradeBadge';
import {PracticePanel} from '../../../components/practice/PracticePanel';
import {ProgressSegments} from '../../../components/viewer/ProgressSegments';
import {useLayout} from '../../../hooks/useLayout';
import {Feedback} from './Feedback';
import {RoundPrompt} from './RoundPrompt';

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

export function RoundPanel({round}) {
  const {step, steps, index, attempts, feedback} = round;
  const getSegmentRole = (_, stepIndex) => {
    if (attempts[stepIndex]) {
      return GRADE_STYLES[attempts[stepIndex].grade].color;
    }
    return stepIndex === index ? 'textPrimary' : 'divider';
  };
  return (
    <PracticePanel
      header={<ProgressSegments colorRoles={steps.map(getSegmentRole)} />}
      actions={<RoundActions round={round} />}
      scrollKey={`${index}/${Boolean(feedback)}`}>
      {feedback ? (
        <Feedback sample={step.sample} attempt={feedback} />
      ) : (
        <RoundPrompt step={step} isRetry={round.isRetry} />
      )}
    </PracticePanel>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1, flexShrink: 1, minWidth: '38%'}});
