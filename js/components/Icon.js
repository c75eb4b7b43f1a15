import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons';
import {usePalette} from '../theme/ToneProvider';

/** A decorative Material Design icon. `color` is a palette role. */
export function Icon({name, size = 22, color = 'textPrimary', style}) {
  const palette = usePalette();
  return <MaterialDesignIcons name={name} size={size} color={palette[color]} style={style} aria-hidden />;
}
