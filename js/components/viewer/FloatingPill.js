import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme/colors';
import {radii} from '../../theme/spacing';

/** A dark row that holds controls above the radiograph. Its outline keeps it visible beyond the image's edge. */
export function FloatingPill({style, ...viewProps}) {
  return <View style={[styles.pill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.panel + 6,
    backgroundColor: `${colors.darkSurface}f0`,
    boxShadow: `0 0 0 1px ${colors.darkDivider}`,
  },
});
