import {StyleSheet, View} from 'react-native';
import {TextInput} from 'react-native-paper';
import {radii, spacing} from '../theme/spacing';
import {usePalette} from '../theme/ToneProvider';
import {MAX_FONT_SCALE} from '../theme/typography';
import {AppText} from './AppText';

/** An outlined field with its `error`, or else its `hint`, underneath. Other props go to Paper's TextInput. */
export function TextField({label, error, hint, style, ...inputProps}) {
  const palette = usePalette();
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
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        theme={{roundness: radii.card, colors: themeColors}}
        {...inputProps}
      />
      {Boolean(message) && (
        <AppText
          variant="small"
          color={error ? 'error' : 'textSecondary'}
          role={error ? 'alert' : undefined}
          style={styles.message}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({message: {marginTop: spacing.tiny, marginHorizontal: spacing.large}});
