import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {analyzeSample} from '../../../catalog/practice';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {PracticePanel} from '../../../components/practice/PracticePanel';
import {SegmentedTabs} from '../../../components/SegmentedTabs';
import {CALL_OPTIONS} from '../../../core/practice/summarizeAttempts';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useFormat} from '../../../hooks/useFormat';
import {colors} from '../../../theme/colors';
import {TestActions} from './TestActions';

const TOPICS = Object.keys(CALL_OPTIONS);
const MAX_VALUE_COUNT = 4;

/** Asks for the class and the growth pattern, with the values that bear on each, but no norms or flags. */
export function CallPanel({test}) {
  const {t} = useTranslation();
  const {decimalSeparator} = useFormat();
  const {system, sample, points, calls} = test;
  useAnnouncement(t('practice.test.callTitle'));
  const {conclusionsById} = useMemo(
    () => analyzeSample(system, sample, points, {decimalSeparator}),
    [system, sample, points, decimalSeparator],
  );
  const renderTopic = (topic) => {
    const label = t(`practice.test.topics.${topic}`);
    const evidence = conclusionsById[topic]?.evidence ?? [];
    return (
      <View key={topic} style={styles.topic}>
        <View style={[styles.values, styles.header]}>
          <AppText variant="overline" color="textSecondary">
            {label}
          </AppText>
          <View style={styles.values}>
            {evidence.length === 0 && (
              <AppText variant="caption" color="textSecondary" style={styles.value}>
                {t('practice.test.noValues')}
              </AppText>
            )}
            {evidence.slice(0, MAX_VALUE_COUNT).map((item) => (
              <Badge key={item.id} color="textPrimary" label={`${item.label} ${item.valueText}`} style={styles.value} />
            ))}
          </View>
        </View>
        <SegmentedTabs
          role="radio"
          label={label}
          options={CALL_OPTIONS[topic].map((value) => ({value, label: t(`practice.test.calls.${value}`)}))}
          value={calls[topic]}
          onChange={(category) => test.setCall(topic, category)}
          style={styles.options}
        />
      </View>
    );
  };
  const isAnswered = TOPICS.every((topic) => calls[topic]);
  return (
    <PracticePanel
      fitsContent
      actions={
        <TestActions test={test} label={t('practice.test.submit')} disabled={!isAnswered} onPress={test.submitTest} />
      }>
      <View aria-live="polite">
        <AppText variant="title" role="heading" maxFontSizeMultiplier={1.4}>
          {t('practice.test.callTitle')}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {t('practice.test.callMessage')}
        </AppText>
      </View>
      {TOPICS.map(renderTopic)}
    </PracticePanel>
  );
}

const styles = StyleSheet.create({
  topic: {gap: 6},
  values: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, maxWidth: '100%'},
  header: {justifyContent: 'space-between'},
  value: {maxWidth: '100%'},
  options: {backgroundColor: colors.darkBackground},
});
