import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {computeMeanErrorMm, countGrades} from '../../core/practice/summarizeAttempts';
import {useFormat} from '../../hooks/useFormat';
import {Badge} from '../Badge';
import {GradeBadge} from './GradeBadge';

/** How many of `attempts` earned each grade, and their mean error. */
export function GradeSummary({attempts}) {
  const {t} = useTranslation();
  const {formatQuantity} = useFormat();
  const meanErrorMm = computeMeanErrorMm(attempts);
  const counts = Object.entries(countGrades(attempts)).filter(([, count]) => count > 0);
  return (
    <View style={styles.row}>
      {counts.map(([grade, count]) => (
        <GradeBadge key={grade} grade={grade} count={count} />
      ))}
      {meanErrorMm !== null && (
        <Badge
          icon="ruler"
          label={`${t('practice.averageError')} ${formatQuantity(meanErrorMm, 'mm')}`}
          style={styles.badge}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row', flexWrap: 'wrap', gap: 6}, badge: {maxWidth: '100%'}});
