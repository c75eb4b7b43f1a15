import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme/colors';
import {radii} from '../../theme/spacing';

/** A dark row that holds controls above the radiograph. */
export function FloatingPill({style, ...viewProps}) {
  return <View style={[styles.pill, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.panel + 6,
    backgroundColor: `${colors.darkBackground}db`,
  },
});
