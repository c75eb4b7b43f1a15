import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {toScreenPoint} from '../../core/viewer/viewTransform';
import {MarkerRing} from './MarkerRing';

const HOVER_OPACITY = 0.6;

/** The ring of the point that is being placed, dragged or previewed by a hovering stylus. */
export function CursorMarker({cursor, liveView}) {
  const positionStyle = useAnimatedStyle(() => {
    const current = cursor.get();
    if (!current || current.edit === 'dragHandle') {
      return {opacity: 0};
    }
    const position = toScreenPoint(current.point, liveView.get());
    return {
      opacity: current.edit === 'hover' ? HOVER_OPACITY : 1,
      transform: [{translateX: position.x}, {translateY: position.y}],
    };
  });
  return (
    <Animated.View testID="cursorMarker" style={[styles.anchor, positionStyle]}>
      <MarkerRing variant="active" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({anchor: {position: 'absolute', left: 0, top: 0}});
