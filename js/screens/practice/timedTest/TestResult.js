import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {analyzeSample} from '../../../catalog/practice';
import {AppText} from '../../../components/AppText';
import {ComparisonView} from '../../../components/comparison/ComparisonView';
import {ValueTable} from '../../../components/comparison/ValueTable';
import {PillButton} from '../../../components/PillButton';
import {describeDuration} from '../../../components/practice/attemptTexts';
import {GradeSummary} from '../../../components/practice/GradeSummary';
import {VerdictRow} from '../../../components/practice/VerdictRow';
import {CALL_OPTIONS} from '../../../core/practice/summarizeAttempts';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useFormat} from '../../../hooks/useFormat';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../theme/spacing';
import {usePracticeLauncher} from '../usePracticeLauncher';

/** The note stays closed until it is asked for, because it answers more than the test's two calls. */
function TeachingNote({sample: {label, teachingNote}}) {
  const {t} = useTranslation();
  const [isShown, setIsShown] = useState(false);
  if (!isShown) {
    return (
      <PillButton
        variant="tonal"
        isCompact
        icon="school-outline"
        label={t('practice.test.showNote')}
        onPress={() => setIsShown(true)}
      />
    );
  }
  return (
    <View>
      <AppText variant="label">{`${label}: ${teachingNote.title}`}</AppText>
      <AppText variant="small" color="textSecondary">
        {teachingNote.text}
      </AppText>
    </View>
  );
}

function Score({test: {system, sample, calls, result}}) {
  const {t} = useTranslation();
  const {startTest} = usePracticeLauncher('replace');
  const {hasLargeText} = useLayout();
  const {teachingNote} = sample;
  const scoreText = t('practice.test.score', {score: result.score});
  useAnnouncement(scoreText);
  const renderCall = (topic) => {
    const isCorrect = result.acceptedCalls[topic].includes(calls[topic]);
    const correctKey = calls[topic] === teachingNote[topic] ? 'practice.test.correct' : 'practice.test.accepted';
    const names = {
      call: t(`practice.test.calls.${calls[topic]}`),
      expected: t(`practice.test.calls.${teachingNote[topic]}`),
    };
    return (
      <VerdictRow
        key={topic}
        topic={t(`practice.test.topics.${topic}`)}
        text={t(isCorrect ? correctKey : 'practice.test.incorrect', names)}
        isCorrect={isCorrect}
      />
    );
  };
  return (
    <>
      <View role="status" aria-live="polite" style={styles.header}>
        <AppText testID="testScore" variant="display" color="primary" maxFontSizeMultiplier={1.3} style={styles.score}>
          {scoreText}
        </AppText>
        <View style={[styles.detail, hasLargeText && styles.wideDetail]}>
          <AppText variant="label">
            {t('practice.test.elapsed', {time: describeDuration(result.durationSeconds, t)})}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('practice.test.scoreDetail')}
          </AppText>
        </View>
      </View>
      <GradeSummary attempts={result.attempts} />
      <View>{Object.keys(CALL_OPTIONS).map(renderCall)}</View>
      <TeachingNote sample={sample} />
      <PillButton variant="outlined" isCompact label={t('practice.test.another')} onPress={() => startTest(system)} />
    </>
  );
}

function TestValues({test: {system, sample, points}}) {
  const {decimalSeparator} = useFormat();
  const analyses = useMemo(
    () => ({
      analysis: analyzeSample(system, sample, points, {decimalSeparator}),
      referenceAnalysis: analyzeSample(system, sample, sample.referencePoints, {decimalSeparator}),
    }),
    [system, sample, points, decimalSeparator],
  );
  return <ValueTable {...analyses} />;
}

/** The score of a finished test, followed by the review of its points and values. */
export function TestResult({test}) {
  const {t} = useTranslation();
  const {system, sample, result} = test;
  return (
    <ComparisonView
      testID="practiceTestScreen"
      isModal
      title={t('practice.test.title', {system: system.name})}
      subtitle={sample.label}
      sample={sample}
      attempts={result.attempts}
      firstTab={{label: t('practice.test.scoreTab'), content: <Score test={test} />}}
      valueTable={<TestValues test={test} />}
    />
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.large},
  score: {fontSize: 40, lineHeight: 46},
  detail: {flexGrow: 1, flexBasis: 0},
  wideDetail: {flexBasis: '100%'},
});
