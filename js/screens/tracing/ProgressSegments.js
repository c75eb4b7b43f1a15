import {StyleSheet, View} from 'react-native';
import {ShapeCanvas} from '../../components/ShapeCanvas';
import {useMeasuredSize} from '../../hooks/useMeasuredSize';
import {usePalette} from '../../theme/ToneProvider';
import {STATUS_STYLES} from './landmarkStatuses';

const HEIGHT = 4;
const MAX_GAP = 3;

/** One segment for each prompt, in the colour of its status. */
export function ProgressSegments({session: {codes, statuses, code}}) {
  const palette = usePalette();
  const [size, onLayout] = useMeasuredSize();
  const pitch = (size?.width ?? 0) / codes.length;
  const gap = Math.min(MAX_GAP, pitch / 4);
  const shapes = codes.map((segmentCode, index) => {
    const status = segmentCode === code ? 'current' : statuses[segmentCode];
    const fill = status === 'missing' ? palette.divider : palette[STATUS_STYLES[status].color];
    return {type: 'rect', x: index * pitch + gap / 2, width: pitch - gap, height: HEIGHT, rx: HEIGHT / 2, fill};
  });
  return (
    <View onLayout={onLayout} style={styles.track}>
      {size && <ShapeCanvas shapes={shapes} width={size.width} height={HEIGHT} style={styles.canvas} />}
    </View>
  );
}

const styles = StyleSheet.create({track: {height: HEIGHT}, canvas: {position: 'absolute'}});
