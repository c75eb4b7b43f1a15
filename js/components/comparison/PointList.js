import {memo, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getLandmark} from '../../catalog/landmarks';
import {getTypicalMistake} from '../../catalog/practice';
import {GRADES} from '../../core/practice/scoreAttempt';
import {radii, spacing} from '../../theme/spacing';
import {usePalette} from '../../theme/ToneProvider';
import {AppText} from '../AppText';
import {PillButton} from '../PillButton';
import {AttemptRow} from '../practice/AttemptRow';
import {GradeSummary} from '../practice/GradeSummary';

const FIRST_FRAME_ROW_COUNT = 5;

function compareWorstFirst(first, second) {
  return GRADES.indexOf(second.grade) - GRADES.indexOf(first.grade) || second.distanceMm - first.distanceMm;
}

const CollapsedPoint = memo(function CollapsedPoint({attempt, onSelect}) {
  return (
    <AttemptRow
      attempt={attempt}
      aria-expanded={false}
      onPress={() => onSelect(attempt.code)}
      style={[styles.item, styles.row]}
    />
  );
});

function SelectedPoint({attempt, scrollRef, onClose, onMovePoint}) {
  const {t} = useTranslation();
  const scrollIntoView = ({nativeEvent}) => scrollRef.current?.scrollTo({y: nativeEvent.layout.y, animated: false});
  return (
    <View onLayout={scrollIntoView} style={[styles.item, {backgroundColor: usePalette().surfaceVariant}]}>
      <AttemptRow attempt={attempt} aria-expanded onPress={onClose} style={styles.row} />
      <View style={styles.details}>
        <AppText variant="overline" color="textSecondary">
          {t('practice.typicalMistake')}
        </AppText>
        <AppText variant="small">{getTypicalMistake(attempt.code)}</AppText>
        {onMovePoint && (
          <PillButton
            variant="outlined"
            isCompact
            label={t(attempt.point ? 'practice.comparison.move' : 'practice.comparison.place')}
            onPress={() => onMovePoint(attempt.code)}
            style={styles.button}
          />
        )}
      </View>
    </View>
  );
}

/** Lists `attempts`, worst first, as direct children of the scroll view `scrollRef`. The selected one is expanded. */
export function PointList({attempts, unscoredCodes = [], selectedCode, scrollRef, onSelect, onMovePoint}) {
  const {t} = useTranslation();
  const rowCount = useDeferredValue(attempts.length, FIRST_FRAME_ROW_COUNT);
  const renderAttempt = (attempt) =>
    attempt.code === selectedCode ? (
      <SelectedPoint key={attempt.code} {...{attempt, scrollRef, onMovePoint}} onClose={() => onSelect(null)} />
    ) : (
      <CollapsedPoint key={attempt.code} attempt={attempt} onSelect={onSelect} />
    );
  return (
    <>
      <GradeSummary attempts={attempts} />
      {[...attempts].sort(compareWorstFirst).slice(0, rowCount).map(renderAttempt)}
      {unscoredCodes.length > 0 && (
        <AppText variant="small" color="textSecondary">
          {t('practice.comparison.unscored', {names: unscoredCodes.map((code) => getLandmark(code).name).join(', ')})}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: {marginHorizontal: -spacing.small, marginVertical: -spacing.tiny, borderRadius: radii.chip},
  row: {paddingHorizontal: spacing.small, paddingVertical: 6, borderRadius: radii.chip},
  details: {gap: 2, padding: spacing.medium, paddingTop: spacing.tiny},
  button: {marginTop: spacing.small},
});
