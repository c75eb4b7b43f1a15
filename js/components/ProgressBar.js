import {StyleSheet, View} from 'react-native';
import {radii} from '../theme/spacing';
import {usePalette} from '../theme/ToneProvider';

/** A bar filled to `fraction` (0 to 1). It is decorative: the text beside it carries the figure. */
export function ProgressBar({fraction, color = 'brand', trackColor = 'surfaceVariant', style}) {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.track, {backgroundColor: palette[trackColor]}, style]}>
      <View style={[styles.fill, {width: `${fraction * 100}%`, backgroundColor: palette[color]}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 5, borderRadius: radii.pill, overflow: 'hidden'},
  fill: {height: '100%', borderRadius: radii.pill},
});
