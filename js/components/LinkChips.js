import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../theme/spacing';
import {usePalette} from '../theme/ToneProvider';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** A wrapping row of chips for `links`, each `{id, label, detail?}`. Pressing one calls `onOpen(id)`. */
export function LinkChips({links, onOpen}) {
  const palette = usePalette();
  const renderLink = ({id, label, detail}) => (
    <Touchable key={id} onPress={() => onOpen(id)} style={[styles.chip, {backgroundColor: palette.primaryContainer}]}>
      <AppText variant="small" weight={600} color="primary">
        {label}
        {Boolean(detail) && <AppText variant="small" color="textSecondary">{`  ${detail}`}</AppText>}
      </AppText>
    </Touchable>
  );
  return <View style={styles.row}>{links.map(renderLink)}</View>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  chip: {justifyContent: 'center', maxWidth: '100%', paddingHorizontal: spacing.medium, borderRadius: radii.chip},
});
