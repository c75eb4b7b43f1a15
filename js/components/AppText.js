import {StyleSheet, Text} from 'react-native';
import {fontFamilies} from '../theme/fonts';
import {usePalette} from '../theme/ToneProvider';
import {MAX_FONT_SCALE, typography} from '../theme/typography';

/** `variant` is a key of the type scale, `color` a palette role, and `weight` 400, 500, 600 or 700. */
export function AppText({variant = 'body', color = 'textPrimary', weight, isTabular, style, ...textProps}) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        {color: palette[color]},
        weight && {fontFamily: fontFamilies[weight]},
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({tabular: {fontVariant: ['tabular-nums']}});
