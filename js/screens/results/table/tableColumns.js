import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme/spacing';

/** A table of at least this width gives the norm, the deviation and the flag columns of their own. */
export const WIDE_TABLE_MIN_WIDTH = 540;

export const GAUGE_WIDTH = 112;

const SD_WIDTH = 50;
const FLAG_WIDTH = 62;

export const columnStyles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: spacing.small},
  name: {flex: 1},
  value: {marginLeft: 'auto'},
  norm: {width: 92, alignItems: 'flex-end'},
  gauge: {width: GAUGE_WIDTH},
  sd: {width: SD_WIDTH, textAlign: 'right', marginLeft: -spacing.small},
  flag: {width: FLAG_WIDTH, marginLeft: spacing.tiny},
  deviation: {width: GAUGE_WIDTH, marginLeft: spacing.small},
  // As wide as the gauge, sd and flag columns together.
  wideDeviation: {width: GAUGE_WIDTH + SD_WIDTH + FLAG_WIDTH + spacing.medium},
  rightAligned: {textAlign: 'right'},
});
