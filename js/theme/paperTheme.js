import {configureFonts, MD3LightTheme} from 'react-native-paper';
import {colors} from './colors';
import {fontFamilies} from './fonts';

export const paperTheme = {
  ...MD3LightTheme,
  fonts: configureFonts({config: {fontFamily: fontFamilies[400], fontWeight: '400', letterSpacing: 0}}),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    primaryContainer: colors.primaryContainer,
    background: colors.background,
    surface: colors.background,
    surfaceVariant: colors.surfaceVariant,
    onSurface: colors.textPrimary,
    onSurfaceVariant: colors.textSecondary,
    outline: '#869799',
    error: colors.error,
    backdrop: colors.scrim,
    elevation: {...MD3LightTheme.colors.elevation, level3: colors.background},
  },
};
