import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {FlagLabel, FlagMark} from '../../../components/results/FlagLabel';
import {describeNorm} from '../../../components/results/rowTexts';
import {Touchable} from '../../../components/Touchable';
import {hasMark} from '../../../core/diagram/marks';
import {radii, spacing} from '../../../theme/spacing';

function describeVerdict({vote, voteLabel, flag}, t) {
  if (vote) {
    return t('results.conclusions.vote', {label: voteLabel});
  }
  return hasMark(flag) ? t(`results.flags.${flag}`) : null;
}

/** The values behind a conclusion, each after the shape of its vote or flag. */
export function EvidenceSummary({evidence}) {
  const {t} = useTranslation();
  const hasAnyMark = evidence.some((item) => hasMark(item.vote ?? item.flag));
  const renderItem = (item) => (
    <View
      key={item.id}
      accessible
      aria-label={[item.label, item.valueText, describeVerdict(item, t)].filter(Boolean).join(', ')}
      style={styles.summaryItem}>
      {hasAnyMark && (
        <View style={styles.mark}>
          <FlagMark kind={item.vote ?? item.flag} />
        </View>
      )}
      <AppText variant="small" color="textSecondary" style={styles.shrinking}>
        {item.label}
      </AppText>
      <AppText variant="small" weight={600} isTabular>
        {item.valueText}
      </AppText>
    </View>
  );
  return <View style={styles.summary}>{evidence.map(renderItem)}</View>;
}

function EvidenceRow({item, norm, onOpen}) {
  const {t} = useTranslation();
  const Container = item.measurementId ? Touchable : View;
  const facts = [
    norm && describeNorm(norm, t),
    item.weightText && t('results.conclusions.weight', {weight: item.weightText}),
  ];
  return (
    <Container style={styles.row} {...(item.measurementId && {onPress: () => onOpen(item.measurementId)})}>
      <View style={styles.rowTexts}>
        <View style={styles.rowLine}>
          <AppText variant="small" weight={500} style={styles.shrinking}>
            {item.label}
          </AppText>
          <AppText variant="small" weight={600} isTabular>
            {item.valueText}
          </AppText>
        </View>
        <View style={styles.rowLine}>
          <AppText variant="caption" color="textSecondary" style={styles.shrinking}>
            {facts.filter(Boolean).join(' · ')}
          </AppText>
          <FlagLabel flag={item.vote ?? item.flag} label={item.voteLabel} />
        </View>
      </View>
      <Icon name="chevron-right" size={18} color="textSecondary" style={!item.measurementId && styles.hidden} />
    </Container>
  );
}

/** The same values as rows, with each norm, vote and weight. `onOpen` receives a measurement id. */
export function EvidenceRows({evidence, rowsById, onOpen}) {
  return (
    <View>
      {evidence.map((item) => (
        <EvidenceRow key={item.id} item={item} norm={rowsById[item.measurementId]?.norm} onOpen={onOpen} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 6},
  summaryItem: {flexDirection: 'row', alignItems: 'center', gap: 5, minWidth: '50%', maxWidth: '100%', paddingRight: 6},
  mark: {minWidth: 9},
  shrinking: {flexShrink: 1},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: 44,
    paddingVertical: spacing.tiny,
    borderRadius: radii.label,
  },
  rowTexts: {flex: 1},
  rowLine: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.small},
  hidden: {opacity: 0},
});
