import {StyleSheet} from 'react-native';
import {radii} from '../theme/spacing';
import {usePalette} from '../theme/ToneProvider';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** A round icon-only control. `label` is its accessible name; `isFilled` gives it a surface of its own. */
export function IconButton({icon, label, color = 'textPrimary', size = 24, isFilled, style, ...props}) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      pressedColor={color}
      style={[styles.button, isFilled && {backgroundColor: palette.surfaceVariant}, style]}
      {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({button: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill}});
