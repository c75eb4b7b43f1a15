import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme/spacing';

/** A table of at least this width gives the norm, the deviation and the flag columns of their own. */
export const WIDE_TABLE_MIN_WIDTH = 560;

export const GAUGE_WIDTH = 112;

const DEVIATION_TEXT_WIDTH = 54;
// The title of the deviation column is wider than its values, and extends this far into the end of the gauge's axis.
const DEVIATION_TITLE_OVERHANG = 20;
const FLAG_WIDTH = 62;
const FLAG_MARGIN = 6;
const REMEDY_WIDTH = 116;
// The gauge, deviation and flag columns together, which an n/a row gives to its reason and remedy.
const WIDE_DEVIATION_WIDTH = GAUGE_WIDTH + DEVIATION_TEXT_WIDTH + FLAG_MARGIN + FLAG_WIDTH + 2 * spacing.small;

export const columnStyles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  name: {flex: 1},
  value: {marginLeft: 'auto'},
  norm: {width: 104, alignItems: 'flex-end'},
  deviationText: {
    width: DEVIATION_TEXT_WIDTH + DEVIATION_TITLE_OVERHANG,
    marginLeft: -DEVIATION_TITLE_OVERHANG,
    textAlign: 'right',
  },
  flag: {width: FLAG_WIDTH, marginLeft: FLAG_MARGIN},
  deviation: {width: GAUGE_WIDTH, marginLeft: spacing.small},
  wideDeviation: {width: WIDE_DEVIATION_WIDTH, paddingLeft: spacing.tiny},
  wideDifference: {marginRight: spacing.small + FLAG_MARGIN + FLAG_WIDTH, textAlign: 'right'},
  reason: {width: WIDE_DEVIATION_WIDTH - REMEDY_WIDTH - spacing.small, paddingLeft: spacing.tiny},
  compactRemedy: {width: GAUGE_WIDTH + spacing.small, paddingLeft: spacing.tiny},
  remedy: {width: REMEDY_WIDTH},
  rightAligned: {textAlign: 'right'},
});
