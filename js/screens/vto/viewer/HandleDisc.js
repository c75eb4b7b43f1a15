import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {Icon} from '../../../components/Icon';
import {IDENTITY, getDragTransform, projectPoint} from '../../../core/vto/livePaths';
import {colors} from '../../../theme/colors';
import {radii} from '../../../theme/spacing';

const DISC_SIZE = 36;

/** Draws a `disc` of listHandles. It moves with its segment, so it stops where the segment's limits do. */
export function HandleDisc({disc, resolvedDrag, viewValue}) {
  const positionStyle = useAnimatedStyle(() => {
    const view = viewValue.get();
    const transform = getDragTransform(resolvedDrag.get(), disc.segment) ?? IDENTITY;
    const {x, y} = view ? projectPoint(disc.x, disc.y, transform, view) : {x: -DISC_SIZE, y: -DISC_SIZE};
    return {transform: [{translateX: x}, {translateY: y}]};
  });
  return (
    <Animated.View
      testID={disc.isRotation ? 'vtoRotationHandle' : 'vtoTranslationHandle'}
      style={[styles.disc, disc.isRotation && styles.rotation, positionStyle]}>
      <Icon name={disc.isRotation ? 'rotate-left' : 'arrow-all'} size={22} color="onDarkPrimary" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    left: -DISC_SIZE / 2,
    top: -DISC_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.darkPrimary,
  },
  rotation: {backgroundColor: colors.highlight},
});
