import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme/spacing';

/** A table of at least this width gives the norm, the deviation and the flag columns of their own. */
export const WIDE_TABLE_MIN_WIDTH = 540;

export const GAUGE_WIDTH = 112;

const SD_WIDTH = 60;
const FLAG_WIDTH = 62;
const REMEDY_WIDTH = 116;
// The gauge, sd and flag columns together, which an n/a row gives to its reason and remedy.
const WIDE_DEVIATION_WIDTH = GAUGE_WIDTH + SD_WIDTH + FLAG_WIDTH + spacing.small;

export const columnStyles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  name: {flex: 1},
  value: {marginLeft: 'auto'},
  norm: {width: 92, alignItems: 'flex-end'},
  gauge: {width: GAUGE_WIDTH},
  sd: {width: SD_WIDTH, textAlign: 'right', marginLeft: -spacing.small},
  flag: {width: FLAG_WIDTH},
  deviation: {width: GAUGE_WIDTH, marginLeft: spacing.small},
  wideDeviation: {width: WIDE_DEVIATION_WIDTH, paddingLeft: spacing.tiny},
  reason: {width: WIDE_DEVIATION_WIDTH - REMEDY_WIDTH - spacing.small, paddingLeft: spacing.tiny},
  compactRemedy: {width: GAUGE_WIDTH + spacing.small, marginLeft: 0, paddingLeft: spacing.tiny},
  remedy: {width: REMEDY_WIDTH},
  rightAligned: {textAlign: 'right'},
});
