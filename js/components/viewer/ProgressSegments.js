import {StyleSheet, View} from 'react-native';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {usePalette} from '../../theme/ToneProvider';
import {ShapeCanvas} from '../ShapeCanvas';

const HEIGHT = 4;
const MAX_GAP = 3;

/** A decorative row with one segment for each palette role of `colorRoles`. */
export function ProgressSegments({colorRoles}) {
  const palette = usePalette();
  const [size, measureProps] = useMeasuredSize();
  const pitch = (size?.width ?? 0) / colorRoles.length;
  const gap = Math.min(MAX_GAP, pitch / 4);
  // A segment stays longer than it is thick: a stroke of zero length is not drawn on every platform.
  const thickness = Math.min(HEIGHT, 0.9 * (pitch - gap));
  const buildSegmentData = (index) =>
    `M${index * pitch + (gap + thickness) / 2} ${HEIGHT / 2}h${pitch - gap - thickness}`;
  const shapes = [...new Set(colorRoles)].map((role) => ({
    type: 'path',
    d: colorRoles.map((segmentRole, index) => (segmentRole === role ? buildSegmentData(index) : '')).join(''),
    stroke: palette[role],
    strokeWidth: thickness,
    strokeLinecap: 'round',
  }));
  return (
    <View {...measureProps} style={styles.track}>
      {size && <ShapeCanvas shapes={shapes} width={size.width} height={HEIGHT} style={styles.canvas} />}
    </View>
  );
}

const styles = StyleSheet.create({track: {height: HEIGHT}, canvas: {position: 'absolute'}});
