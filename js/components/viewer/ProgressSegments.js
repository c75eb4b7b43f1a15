import {StyleSheet, View} from 'react-native';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {usePalette} from '../../theme/ToneProvider';
import {ShapeCanvas} from '../ShapeCanvas';

const HEIGHT = 4;
const MAX_GAP = 3;

/** A decorative row with one segment for each palette role of `colorRoles`. */
export function ProgressSegments({colorRoles}) {
  const palette = usePalette();
  const [size, onLayout] = useMeasuredSize();
  const pitch = (size?.width ?? 0) / colorRoles.length;
  const gap = Math.min(MAX_GAP, pitch / 4);
  const segment = {type: 'rect', width: pitch - gap, height: HEIGHT, rx: HEIGHT / 2};
  const shapes = colorRoles.map((role, index) => ({...segment, x: index * pitch + gap / 2, fill: palette[role]}));
  return (
    <View onLayout={onLayout} style={styles.track}>
      {size && <ShapeCanvas shapes={shapes} width={size.width} height={HEIGHT} style={styles.canvas} />}
    </View>
  );
}

const styles = StyleSheet.create({track: {height: HEIGHT}, canvas: {position: 'absolute'}});
