import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {radii, spacing} from '../theme/spacing';
import {usePalette} from '../theme/ToneProvider';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

function getVariantRoles(variant, isDark) {
  return {
    filled: {label: 'onPrimary', background: 'primary'},
    outlined: {label: isDark ? 'textPrimary' : 'primary', border: 'outline'},
    tonal: {label: 'textPrimary', background: 'surfaceVariant'},
    text: {label: 'primary'},
    destructive: {label: 'error'},
  }[variant];
}

/**
 * `variant` is "filled", "outlined", "tonal", "text" or "destructive".
 * While `isBusy`, the pill keeps its width, shows a spinner and ignores presses.
 */
export function PillButton({
  label,
  icon,
  trailingIcon,
  variant = 'filled',
  isBusy,
  isCompact,
  onPress,
  style,
  ...props
}) {
  const palette = usePalette();
  const roles = getVariantRoles(variant, palette.isDark);
  const variantStyle = {
    backgroundColor: palette[roles.background],
    borderColor: palette[roles.border],
    borderWidth: roles.border ? 1.5 : 0,
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      pressedColor={roles.label}
      style={[styles.pill, !isCompact && styles.regular, variantStyle, style]}
      {...props}>
      <View style={[styles.content, isBusy && styles.hidden]}>
        {icon && <Icon name={icon} size={20} color={roles.label} />}
        <AppText variant="label" color={roles.label} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={20} color={roles.label} />}
      </View>
      {isBusy && <ActivityIndicator color={palette[roles.label]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {justifyContent: 'center', borderRadius: radii.pill, paddingHorizontal: 14, paddingVertical: spacing.tiny},
  regular: {minHeight: 48},
  content: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.small},
  hidden: {opacity: 0},
  label: {flexShrink: 1, textAlign: 'center'},
});
