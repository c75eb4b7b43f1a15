import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../theme/spacing';
import {usePalette} from '../theme/ToneProvider';
import {AppText} from './AppText';
import {IconDisc} from './IconDisc';

/** Says what is absent and the next step. Its children, such as a pill, follow the message. */
export function EmptyState({icon, title, message, style, children}) {
  const palette = usePalette();
  return (
    <View style={[styles.card, {backgroundColor: palette.surfaceVariant}, style]}>
      <View style={styles.row}>
        <IconDisc name={icon} size={44} backgroundColor="surface" />
        <View style={styles.texts}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="small" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.medium, padding: spacing.large, borderRadius: radii.card},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.medium},
  texts: {flex: 1, gap: 1},
});
