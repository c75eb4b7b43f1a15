import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FlagLabel} from '../../../components/results/FlagLabel';
import {Gauge} from '../../../components/results/Gauge';
import {describeNorm, describeUnavailable} from '../../../components/results/rowTexts';
import {spacing} from '../../../theme/spacing';

const GAUGE_WIDTH = 140;

/** The value in large figures with its norm, beside its gauge and flag. An n/a value gives its reason. */
export function ValueSummary({row}) {
  const {t} = useTranslation();
  const hasFlag = row.gaugePosition !== null;
  const texts = [
    row.unavailable && describeUnavailable(row.unavailable, t),
    describeNorm(row.norm, t),
    !hasFlag && row.deviationText && t('results.table.fromMean', {difference: row.deviationText}),
  ];
  return (
    <View style={styles.summary}>
      <View style={styles.value}>
        <AppText variant={row.unavailable ? 'heading' : 'display'} isTabular>
          {row.valueText}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {texts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {hasFlag && (
        <View style={styles.comparison}>
          <Gauge row={row} width={GAUGE_WIDTH} />
          <View style={styles.flagLine}>
            <FlagLabel flag={row.flag} variant="small" />
            <AppText variant="small" color="textSecondary" isTabular>
              {row.deviationText}
            </AppText>
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: spacing.medium},
  value: {flexGrow: 1, flexShrink: 1},
  comparison: {gap: 6},
  flagLine: {flexDirection: 'row', justifyContent: 'space-between', gap: spacing.small},
});
