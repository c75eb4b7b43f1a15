import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FlagLabel} from '../../../components/results/FlagLabel';
import {Gauge} from '../../../components/results/Gauge';
import {describeComparison, describeUnavailable} from '../../../components/results/rowTexts';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../theme/spacing';
import {columnStyles, GAUGE_WIDTH} from './tableColumns';

const MIN_WIDTH_FOR_VALUE_COLUMN = 360;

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
    <AppText {...textProps} isTabular style={columnStyles.value}>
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

/** The value follows the name, and moves under it when both do not fit. */
function NameWithValue({row, variant}) {
  return (
    <View style={styles.wrappingLine}>
      <AppText weight={500} style={styles.shrinking}>
        {row.shortName}
      </AppText>
      <Value row={row} variant={variant} />
    </View>
  );
}

/** A norm without a spread gives no flag, only the difference from its mean. */
function DifferenceFromMean({row, t, style}) {
  return row.deviationText ? (
    <Caption style={style}>{t('results.table.fromMean', {difference: row.deviationText})}</Caption>
  ) : null;
}

/** Two lines: name and norm, value, then the gauge above the flag. `hasRemedy` leaves the last column to a button. */
export function CompactCells({row, hasRemedy, t}) {
  const subtitle = describeComparison(row, t);
  const isNarrow = useLayout().width < MIN_WIDTH_FOR_VALUE_COLUMN;
  return (
    <View style={columnStyles.line}>
      {isNarrow ? (
        <View style={columnStyles.name}>
          <NameWithValue row={row} variant="label" />
          <Caption>{subtitle}</Caption>
        </View>
      ) : (
        <>
          <Name row={row} subtitle={subtitle} />
          <Value row={row} variant="heading" />
        </>
      )}
      {!hasRemedy && (
        <View style={columnStyles.deviation}>
          <Gauge row={row} width={GAUGE_WIDTH} />
          {row.gaugePosition === null ? (
            <DifferenceFromMean row={row} t={t} />
          ) : (
            <View style={styles.flagLine}>
              <FlagLabel flag={row.flag} label={t(`results.flags.${row.flag}`)} />
              <Caption>{row.deviationText}</Caption>
            </View>
          )}
        </View>
      )}
    </View>
  );
}

/** The layout for large text: the name and value, then the norm, then the flag and gauge. */
export function StackedCells({row, t}) {
  return (
    <View>
      <NameWithValue row={row} variant="heading" />
      <Caption>{describeComparison(row, t)}</Caption>
      {row.gaugePosition === null ? (
        <DifferenceFromMean row={row} t={t} />
      ) : (
        <View style={styles.wrappingLine}>
          <FlagLabel flag={row.flag} label={t(`results.flags.${row.flag}`)} />
          <Gauge row={row} width={GAUGE_WIDTH} />
          <Caption>{row.deviationText}</Caption>
        </View>
      )}
    </View>
  );
}

/** One line, with a column each for the value, norm, gauge, deviation and flag. */
export function WideCells({row, hasRemedy, t}) {
  return (
    <View style={columnStyles.line}>
      <Name row={row} />
      <Value row={row} variant="label" />
      <View style={columnStyles.norm}>
        <AppText variant="small" color="textSecondary" isTabular style={columnStyles.rightAligned}>
          {row.norm?.text ?? t('results.table.noNorm')}
        </AppText>
        {row.norm?.isIndicative && <Caption>{t('results.table.indicative')}</Caption>}
      </View>
      {row.gaugePosition !== null && (
        <>
          <Gauge row={row} width={GAUGE_WIDTH} />
          <Caption style={columnStyles.deviationText}>{row.deviationText}</Caption>
          <FlagLabel flag={row.flag} label={t(`results.flags.${row.flag}`)} style={columnStyles.flag} />
        </>
      )}
      {row.gaugePosition === null && (
        <View style={hasRemedy ? columnStyles.reason : columnStyles.wideDeviation}>
          {row.unavailable && <Caption>{describeUnavailable(row.unavailable, t)}</Caption>}
          {!row.unavailable && !row.norm && Boolean(row.meaning) && <Caption>{describeComparison(row, t)}</Caption>}
          <DifferenceFromMean row={row} t={t} style={columnStyles.wideDifference} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shrinking: {flexShrink: 1},
  flagLine: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', marginTop: 2},
  wrappingLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.small,
  },
});
