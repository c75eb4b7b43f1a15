import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FlagLabel} from '../../../components/results/FlagLabel';
import {Gauge} from '../../../components/results/Gauge';
import {describeNorm, describeUnavailable} from '../../../components/results/rowTexts';
import {getShortDeviationText} from '../../../core/diagram/deviationScale';
import {spacing} from '../../../theme/spacing';
import {columnStyles, GAUGE_WIDTH} from './tableColumns';

function Caption({style, children}) {
  return (
    <AppText variant="caption" color="textSecondary" isTabular style={style}>
      {children}
    </AppText>
  );
}

function Value({row, variant}) {
  const textProps = row.unavailable ? {variant: 'small', color: 'textSecondary'} : {variant};
  return (
    <AppText {...textProps} isTabular style={!row.unavailable && columnStyles.value}>
      {row.valueText}
    </AppText>
  );
}

function Name({row, subtitle}) {
  return (
    <View style={columnStyles.name}>
      <AppText weight={500}>{row.shortName}</AppText>
      {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
    </View>
  );
}

/** A norm without a spread gives no flag, only the difference from its mean. */
function DifferenceFromMean({row}) {
  const {t} = useTranslation();
  return row.deviationText ? <Caption>{t('results.table.fromMean', {difference: row.deviationText})}</Caption> : null;
}

function useSubtitle(row) {
  const {t} = useTranslation();
  return row.unavailable ? describeUnavailable(row.unavailable, t) : describeNorm(row.norm, t);
}

/** Two lines: name and norm, value, then the gauge above the flag. `hasRemedy` leaves the last column to a button. */
export function CompactCells({row, hasRemedy}) {
  return (
    <View style={columnStyles.line}>
      <Name row={row} subtitle={useSubtitle(row)} />
      <Value row={row} variant="heading" />
      {!hasRemedy && (
        <View style={columnStyles.deviation}>
          <Gauge row={row} width={GAUGE_WIDTH} />
          {row.gaugePosition === null ? (
            <DifferenceFromMean row={row} />
          ) : (
            <View style={styles.flagLine}>
              <FlagLabel flag={row.flag} />
              <Caption>{row.deviationText}</Caption>
            </View>
          )}
        </View>
      )}
    </View>
  );
}

/** The layout for large text: the name and value, then the norm, then the flag and gauge. */
export function StackedCells({row}) {
  return (
    <View>
      <View style={styles.wrappingLine}>
        <AppText weight={500}>{row.shortName}</AppText>
        <Value row={row} variant="heading" />
      </View>
      <Caption>{useSubtitle(row)}</Caption>
      {row.gaugePosition === null ? (
        <DifferenceFromMean row={row} />
      ) : (
        <View style={styles.wrappingLine}>
          <FlagLabel flag={row.flag} />
          <Gauge row={row} width={GAUGE_WIDTH} />
          <Caption>{row.deviationText}</Caption>
        </View>
      )}
    </View>
  );
}

/** One line, with a column each for the value, norm, gauge, deviation and flag. */
export function WideCells({row, hasRemedy}) {
  const {t} = useTranslation();
  return (
    <View style={columnStyles.line}>
      <Name row={row} subtitle={row.unavailable && describeUnavailable(row.unavailable, t)} />
      <Value row={row} variant="label" />
      <View style={columnStyles.norm}>
        <AppText variant="small" color="textSecondary" isTabular style={columnStyles.rightAligned}>
          {row.norm?.text ?? '–'}
        </AppText>
        {row.norm?.isIndicative && <Caption>{t('results.table.indicative')}</Caption>}
      </View>
      {row.gaugePosition !== null && (
        <>
          <Gauge row={row} width={GAUGE_WIDTH} />
          <Caption style={columnStyles.sd}>{getShortDeviationText(row)}</Caption>
          <FlagLabel flag={row.flag} style={columnStyles.flag} />
        </>
      )}
      {row.gaugePosition === null && !hasRemedy && (
        <View style={columnStyles.wideDeviation}>
          <DifferenceFromMean row={row} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  flagLine: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginTop: 2},
  wrappingLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
});
