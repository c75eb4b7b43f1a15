import {StyleSheet, View} from 'react-native';
import {radii} from '../theme/spacing';
import {usePalette} from '../theme/ToneProvider';
import {Icon} from './Icon';

/** An icon on a tinted circle. `color` and `backgroundColor` are palette roles. */
export function IconDisc({name, size = 40, color = 'primary', backgroundColor = 'primaryContainer'}) {
  const palette = usePalette();
  return (
    <View style={[styles.disc, {width: size, height: size, backgroundColor: palette[backgroundColor]}]}>
      <Icon name={name} size={Math.round(size * 0.54)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({disc: {alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill}});
