import {StyleSheet, View} from 'react-native';
import {TextInput} from 'react-native-paper';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {useLayout} from '../hooks/useLayout';
import {radii, spacing} from '../theme/spacing';
import {usePalette} from '../theme/ToneProvider';
import {MAX_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';

/** An outlined field with its `error`, or else its `hint`, underneath. Other props go to Paper's TextInput. */
export function TextField({label, error, hint, maxFontSizeMultiplier = MAX_FONT_SCALE, style, ...inputProps}) {
  const palette = usePalette();
  // Paper clips a floating label to one line of a fixed height, which large text exceeds.
  const hasLabelAbove = useLayout().hasLargeText;
  useAnnouncement(error);
  const message = error || hint;
  const themeColors = {
    primary: palette.primary,
    background: palette.surface,
    onSurface: palette.textPrimary,
    onSurfaceVariant: palette.textSecondary,
    error: palette.error,
  };
  return (
    <View style={style}>
      {hasLabelAbove && (
        <AppText
          aria-hidden
          variant="small"
          color={error ? 'error' : 'textSecondary'}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.label}>
          {label}
        </AppText>
      )}
      <TextInput
        mode="outlined"
        label={hasLabelAbove ? undefined : label}
        aria-label={label}
        error={Boolean(error)}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        theme={{roundness: radii.card, colors: themeColors}}
        {...inputProps}
      />
      {Boolean(message) && (
        <AppText
          variant="small"
          color={error ? 'error' : 'textSecondary'}
          role={error ? 'alert' : undefined}
          aria-live={error ? 'polite' : undefined}
          style={styles.message}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {marginBottom: spacing.tiny},
  message: {marginTop: spacing.tiny, marginHorizontal: spacing.large},
});
