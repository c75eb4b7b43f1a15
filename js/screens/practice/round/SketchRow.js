import {StyleSheet, View} from 'react-native';
import {isFacingLeft} from '../../../catalog/measurements';
import {GuideSketch} from '../../../components/anatomy/GuideSketch';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../theme/spacing';

const COLUMN_SKETCH_SIZE = {width: 288, height: 220};
const NARROW_WIDTH = 360;
const NARROW_SKETCH_SIZE = 72;
const TABLET_SKETCH_FACTOR = 1.2;

/** The guide sketch of `code`, facing as `sample` does, beside its children. In a tablet's column it is above them. */
export function SketchRow({sample, code, size, children}) {
  const {width, isTablet, isLandscape, hasLargeText} = useLayout();
  const isColumn = isTablet && isLandscape;
  const isNarrow = isLandscape || hasLargeText || width < NARROW_WIDTH;
  const roomySize = isTablet ? size * TABLET_SKETCH_FACTOR : size;
  const sketchSize = isColumn ? COLUMN_SKETCH_SIZE : {width: isNarrow ? NARROW_SKETCH_SIZE : roomySize};
  return (
    <View style={[styles.frame, !isColumn && styles.row]}>
      <GuideSketch code={code} isMirrored={isFacingLeft(sample.referencePoints)} {...sketchSize} />
      <View style={[styles.texts, !isColumn && styles.fill]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {gap: spacing.medium},
  row: {flexDirection: 'row'},
  texts: {gap: 2},
  fill: {flex: 1},
});
