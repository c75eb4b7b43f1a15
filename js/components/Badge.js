import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../theme/spacing';
import {usePalette} from '../theme/ToneProvider';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** A small status pill. `color` and `backgroundColor` are palette roles. */
export function Badge({label, icon, color = 'textSecondary', backgroundColor = 'surfaceVariant', style}) {
  const palette = usePalette();
  return (
    <View style={[styles.badge, {backgroundColor: palette[backgroundColor]}, style]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText variant="caption" weight={500} color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1},
});
