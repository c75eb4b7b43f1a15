import {StyleSheet} from 'react-native';
import {ShapeCanvas} from '../../components/ShapeCanvas';
import {colors} from '../../theme/colors';
import {radii} from '../../theme/spacing';

const DEFAULT_SIZE = 72;
const RULER_HEIGHT_FRACTION = 1 / 3;
const MAX_TICK_PITCH = 6;

function getMarkColor(index, placedCount) {
  if (index === placedCount) {
    return colors.highlight;
  }
  return index < placedCount ? colors.darkPrimary : colors.darkOutline;
}

/** A ruler with the two marks to place; the next one is highlighted. */
export function RulerSketch({placedCount, width = DEFAULT_SIZE, height = DEFAULT_SIZE}) {
  const margin = width / 5;
  const span = width - 2 * margin;
  const top = 0.42 * height;
  const rulerHeight = RULER_HEIGHT_FRACTION * height;
  const intervalCount = 10 * Math.ceil(span / (10 * MAX_TICK_PITCH));
  const buildTickData = (_, index) =>
    `M${margin + (span * index) / intervalCount} ${top}v${((index % 5 === 0 ? 2 : 1) * rulerHeight) / 3}`;
  const tickData = Array.from({length: intervalCount + 1}, buildTickData).join('');
  const shapes = [
    {type: 'path', d: `M0 ${top}H${width}M0 ${top + rulerHeight}H${width}`, stroke: colors.darkOutline, strokeWidth: 1},
    {type: 'path', d: tickData, stroke: colors.darkTextPrimary, strokeWidth: 1.1},
    ...[margin, margin + span].map((cx, index) => ({
      type: 'circle',
      cx,
      cy: top,
      r: 6,
      stroke: getMarkColor(index, placedCount),
      strokeWidth: 2,
    })),
  ];
  return <ShapeCanvas shapes={shapes} width={width} height={height} style={styles.tile} />;
}

const styles = StyleSheet.create({
  tile: {overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.darkSurfaceVariant},
});
