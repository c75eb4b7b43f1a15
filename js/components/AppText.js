import {StyleSheet, Text} from 'react-native';
import {darkPalette, lightPalette} from '../theme/colors';
import {fontFamilies} from '../theme/fonts';
import {usePalette} from '../theme/ToneProvider';
import {MAX_FONT_SCALE, typography} from '../theme/typography';

/** `variant` is a key of the type scale, `color` a palette role, and `weight` 400, 500, 600 or 700. */
export function AppText({variant = 'body', color = 'textPrimary', weight, isTabular, style, ...textProps}) {
  const colorStyles = usePalette().isDark ? darkColorStyles : lightColorStyles;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], colorStyles[color], weightStyles[weight], isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

/** Returns a style sheet that sets `property` to each string of `values`, under that value's key. */
function createStyleSheet(property, values) {
  const entries = Object.entries(values).filter(([, value]) => typeof value === 'string');
  return StyleSheet.create(Object.fromEntries(entries.map(([key, value]) => [key, {[property]: value}])));
}

// Text is the most frequent element, so its styles are created once and not on each render.
const styles = StyleSheet.create({...typography, tabular: {fontVariant: ['tabular-nums']}});
const weightStyles = createStyleSheet('fontFamily', fontFamilies);
const lightColorStyles = createStyleSheet('color', lightPalette);
const darkColorStyles = createStyleSheet('color', darkPalette);
