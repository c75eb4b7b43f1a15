import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useLayout} from '../hooks/useLayout';
import {radii, spacing} from '../theme/spacing';
import {usePalette} from '../theme/ToneProvider';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

// The action moves below the text when it would leave the text less than this width.
const MIN_CONTENT_WIDTH = 220;
const VARIANTS = {
  notice: {icon: 'information-outline', color: 'warning', background: 'warningContainer', border: 'warningContainer'},
  error: {icon: 'alert-circle-outline', color: 'error', background: 'errorContainer', border: 'error'},
  hint: {icon: 'lightbulb-outline', color: 'primary', background: 'primaryContainer', border: 'primaryContainer'},
  success: {icon: 'check-circle-outline', color: 'success', background: 'successContainer', border: 'successContainer'},
};

/**
 * An inline message with at most one action. `variant` is "notice", "error", "hint" or "success". With `isAnnounced`,
 * the default for an error, VoiceOver speaks it when it appears.
 */
export function Banner({
  variant = 'notice',
  isAnnounced = variant === 'error',
  icon,
  title,
  message,
  actionLabel,
  onAction,
  style,
  testID,
}) {
  useAnnouncement(isAnnounced && [title, message].filter(Boolean).join('. '));
  const palette = usePalette();
  const {fontScale} = useLayout();
  const roles = VARIANTS[variant];
  const textColor = variant === 'notice' ? roles.color : 'textPrimary';
  const colorStyle = {backgroundColor: palette[roles.background], borderColor: palette[roles.border]};
  return (
    <View
      role={variant === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      testID={testID}
      style={[styles.banner, colorStyle, style]}>
      <View style={[styles.content, {flexBasis: MIN_CONTENT_WIDTH * fontScale}]}>
        <Icon name={icon ?? roles.icon} size={20} color={roles.color} />
        <View style={styles.texts}>
          {Boolean(title) && (
            <AppText variant="small" weight={600} color={textColor}>
              {title}
            </AppText>
          )}
          {Boolean(message) && (
            <AppText variant="small" color={textColor}>
              {message}
            </AppText>
          )}
        </View>
      </View>
      {Boolean(actionLabel) && (
        <Touchable onPress={onAction} pressedColor={roles.color} style={styles.action}>
          <AppText variant="small" weight={700} color={roles.color}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderWidth: 1,
    borderRadius: radii.card,
  },
  content: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.medium,
    paddingVertical: 10,
  },
  texts: {flex: 1},
  action: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.card,
  },
});
