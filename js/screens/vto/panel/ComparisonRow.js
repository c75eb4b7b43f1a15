import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FlagLabel, FlagMark} from '../../../components/results/FlagLabel';
import {describeSpaceChange, getComparisonRowName} from '../../../components/vto/vtoTexts';
import {hasMark} from '../../../core/diagram/marks';
import {colors} from '../../../theme/colors';
import {spacing} from '../../../theme/spacing';

export const TABLE_TEXT_PROPS = {maxFontSizeMultiplier: 1.4};

function describeRow(row, t) {
  const describeValue = ({valueText, flag}) =>
    hasMark(flag) ? `${valueText} ${t(`results.flags.${flag}`)}` : valueText;
  const after = row.after ? describeValue(row.after) : t('vto.table.notSimulated');
  const label = t('vto.table.rowLabel', {name: getComparisonRowName(row, t), before: describeValue(row.before), after});
  return [label, describeSpaceChange(row, t)].filter(Boolean).join(', ');
}

/** The last column: the flag after the moves or, for a value without a norm, its change. */
function Verdict({row}) {
  const {t} = useTranslation();
  return hasMark(row.after.flag) ? (
    <FlagLabel flag={row.after.flag} {...TABLE_TEXT_PROPS} />
  ) : (
    <AppText variant="caption" weight={500} color="textSecondary" isTabular {...TABLE_TEXT_PROPS}>
      {describeSpaceChange(row, t) ?? row.changeText}
    </AppText>
  );
}

function Row({row, isStacked}) {
  const {t} = useTranslation();
  const {before, after} = row;
  const isChanged = row.status === 'changed';
  const textProps = {variant: 'small', isTabular: true, ...TABLE_TEXT_PROPS};
  const cellStyle = isStacked && tableStyles.stackedCell;
  return (
    <View
      accessible
      role="group"
      aria-label={describeRow(row, t)}
      testID={`vtoRow-${row.id}`}
      style={[tableStyles.row, isStacked && tableStyles.stackedRow]}>
      <AppText weight={500} style={isStacked ? tableStyles.stackedName : tableStyles.name} {...textProps}>
        {getComparisonRowName(row, t)}
      </AppText>
      <View style={[tableStyles.value, cellStyle]}>
        {row.status !== 'unchanged' && <FlagMark kind={before.flag} />}
        <AppText testID="before" color="textSecondary" {...textProps}>
          {before.valueText}
        </AppText>
      </View>
      {after ? (
        <>
          <View style={[tableStyles.value, cellStyle]}>
            <AppText
              testID="after"
              weight={isChanged ? 700 : 400}
              color={isChanged ? 'textPrimary' : 'textSecondary'}
              {...textProps}>
              {isChanged && row.isEstimate ? `≈${after.valueText}` : after.valueText}
            </AppText>
          </View>
          <View style={[tableStyles.verdict, cellStyle]}>
            <Verdict row={row} />
          </View>
        </>
      ) : (
        <AppText color="textSecondary" style={isStacked ? tableStyles.stackedSpan : tableStyles.span} {...textProps}>
          {t('vto.table.notSimulated')}
        </AppText>
      )}
    </View>
  );
}

const getRowKey = ({before, after}) => `${before.valueText} ${before.flag} ${after?.valueText} ${after?.flag}`;

/** A row of the comparison. It renders only when what it shows changes. `isStacked` puts the name on its own line. */
export const ComparisonRow = memo(
  Row,
  (previous, next) => previous.isStacked === next.isStacked && getRowKey(previous.row) === getRowKey(next.row),
);

const VALUE_WIDTH = 76;
const VERDICT_WIDTH = 72;

export const tableStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 32,
    paddingVertical: spacing.tiny,
    borderTopWidth: 1,
    borderColor: colors.darkDivider,
  },
  stackedRow: {flexWrap: 'wrap'},
  name: {flex: 1},
  stackedName: {width: '100%'},
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.tiny,
    width: VALUE_WIDTH,
  },
  verdict: {alignItems: 'flex-end', width: VERDICT_WIDTH},
  stackedCell: {width: '33.3%'},
  span: {width: VALUE_WIDTH + VERDICT_WIDTH, textAlign: 'right'},
  stackedSpan: {width: '66.6%', textAlign: 'right'},
});
