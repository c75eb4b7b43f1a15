import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {getLayerTransform, invertView} from '../../core/viewer/viewTransform';

/**
 * Keeps children that were laid out for `drawnView` on the image while the shared value `liveView` moves.
 * The inner transform undoes `drawnView` in the same commit as the children, so a redraw never shows a stale offset.
 */
export function FollowingLayer({liveView, drawnView, size, children}) {
  const liveStyle = useAnimatedStyle(() => ({transform: getLayerTransform(liveView.get(), size)}));
  return (
    <Animated.View style={[styles.layer, size, liveStyle]}>
      <View style={[styles.layer, size, {transform: getLayerTransform(invertView(drawnView), size)}]}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({layer: {position: 'absolute', left: 0, top: 0}});
