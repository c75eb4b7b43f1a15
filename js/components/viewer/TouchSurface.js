import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

const ACTIVATE_ACTIONS = [{name: 'activate'}];

/**
 * The empty view that receives the viewer's touches, and stands for the image to a screen reader. It has no children,
 * because GestureDetector configures its native handlers again on each render.
 */
export const TouchSurface = memo(function TouchSurface({gesture, label, onActivate}) {
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        // TalkBack's double tap arrives as the action "activate", and VoiceOver's as onAccessibilityTap.
        accessibilityActions={onActivate && ACTIVATE_ACTIONS}
        onAccessibilityAction={onActivate}
        onAccessibilityTap={onActivate}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
});
