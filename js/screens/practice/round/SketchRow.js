import {StyleSheet, View} from 'react-native';
import {isFacingLeft} from '../../../catalog/measurements';
import {GuideSketch} from '../../../components/anatomy/GuideSketch';
import {useLayout} from '../../../hooks/useLayout';
import {spacing} from '../../../theme/spacing';
import {useIsCompactPanel} from './useIsCompactPanel';

const COLUMN_SKETCH_SIZE = {width: 288, height: 200};
const COMPACT_SKETCH_SIZE = 72;
const TABLET_SKETCH_FACTOR = 1.2;

/** The guide sketch of `code`, facing as `sample` does, beside its children. In a tablet's column it is above them. */
export function SketchRow({sample, code, size, children}) {
  const {isTablet, isLandscape} = useLayout();
  const isColumn = isTablet && isLandscape;
  const isCompact = useIsCompactPanel();
  const regularSize = isTablet ? size * TABLET_SKETCH_FACTOR : size;
  const sketchSize = isColumn ? COLUMN_SKETCH_SIZE : {width: isCompact ? COMPACT_SKETCH_SIZE : regularSize};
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
