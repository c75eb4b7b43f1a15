import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {toScreenPoint} from '../../core/viewer/viewTransform';
import {colors} from '../../theme/colors';
import {MIN_TARGET_SIZE, radii} from '../../theme/spacing';
import {Icon} from '../Icon';

/** The disc of a draggable handle at the image point (`x`, `y`). During its drag it follows `cursor`. */
export function DragHandle({id, x, y, icon, liveView, cursor}) {
  const positionStyle = useAnimatedStyle(() => {
    const isDragged = cursor.get()?.target?.id === id;
    const position = toScreenPoint(isDragged ? cursor.get().point : {x, y}, liveView.get());
    return {transform: [{translateX: position.x}, {translateY: position.y}, {scale: isDragged ? 1 : 0.85}]};
  });
  return (
    <Animated.View testID={`handle-${id}`} style={[styles.handle, positionStyle]}>
      <Icon name={icon} size={26} color="onDarkPrimary" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: -MIN_TARGET_SIZE / 2,
    top: -MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.darkPrimary,
  },
});
