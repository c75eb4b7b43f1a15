import {Platform, Pressable, StyleSheet, View} from 'react-native';
import {DISABLED_OPACITY, MIN_TARGET_SIZE} from '../theme/spacing';
import {usePalette} from '../theme/ToneProvider';

const PRESSED_OVERLAY_OPACITY = 0.12;
// iOS has no trait for a tab, so VoiceOver would read one as plain text.
const ROLE_SUBSTITUTES = Platform.OS === 'ios' ? {tab: 'button'} : {};

/** The base of every control: a minimum target, a pressed overlay in the role `pressedColor`, and a disabled look. */
export function Touchable({role = 'button', pressedColor = 'textPrimary', disabled, style, children, ...props}) {
  const palette = usePalette();
  const overlayStyle = {backgroundColor: palette[pressedColor], borderRadius: StyleSheet.flatten(style)?.borderRadius};
  return (
    <Pressable
      role={ROLE_SUBSTITUTES[role] ?? role}
      disabled={disabled}
      style={[styles.target, style, disabled && styles.disabled]}
      {...props}>
      {({pressed}) => (
        <>
          {children}
          {pressed && <View style={[StyleSheet.absoluteFill, styles.overlay, overlayStyle]} />}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE},
  disabled: {opacity: DISABLED_OPACITY},
  overlay: {opacity: PRESSED_OVERLAY_OPACITY, pointerEvents: 'none'},
});
