import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {useLayout} from '../../hooks/useLayout';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/spacing';
import {PointSketch} from './PointSketch';

export const GlossaryRow = memo(function GlossaryRow({entry, isSelected, onOpen}) {
  const {hasLargeText} = useLayout();
  return (
    <Card
      aria-label={`${entry.name}, ${entry.code}`}
      borderColor={isSelected ? 'brand' : 'divider'}
      onPress={() => onOpen(entry.code)}
      style={[styles.card, isSelected && styles.selected]}>
      <PointSketch entry={entry} width={64} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="label" style={styles.name}>
            {entry.name}
          </AppText>
          <Badge label={entry.code} color="onSelectedContainer" backgroundColor="outerBand" />
        </View>
        <AppText variant="small" color="textSecondary" numberOfLines={hasLargeText ? 4 : 2}>
          {entry.description}
        </AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    marginBottom: spacing.small,
    padding: spacing.small,
  },
  selected: {backgroundColor: colors.primaryContainer},
  texts: {flex: 1, gap: 2},
  titleRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.small},
  name: {flexShrink: 1},
});
