import {StyleSheet} from 'react-native';
import {ShapeCanvas} from '../../components/ShapeCanvas';
import {colors} from '../../theme/colors';
import {radii} from '../../theme/spacing';

const SIZE = 72;
const MARK_X_VALUES = [14, 58];
const TICKS = Array.from({length: 11}, (_, index) => `M${14 + index * 4.4} 30v${index % 5 === 0 ? 16 : 8}`).join('');

function getMarkColor(index, placedCount) {
  if (index === placedCount) {
    return colors.highlight;
  }
  return index < placedCount ? colors.darkPrimary : colors.darkOutline;
}

/** A ruler with the two marks to place; the next one is highlighted. */
export function RulerSketch({placedCount}) {
  const shapes = [
    {type: 'path', d: `M0 30H${SIZE}M0 54H${SIZE}`, stroke: colors.darkOutline, strokeWidth: 1},
    {type: 'path', d: TICKS, stroke: colors.darkTextPrimary, strokeWidth: 1.1},
    ...MARK_X_VALUES.map((cx, index) => {
      return {type: 'circle', cx, cy: 30, r: 6, stroke: getMarkColor(index, placedCount), strokeWidth: 2};
    }),
  ];
  return <ShapeCanvas shapes={shapes} width={SIZE} height={SIZE} style={styles.tile} />;
}

const styles = StyleSheet.create({
  tile: {overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.darkSurfaceVariant},
});
