import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import {radii, spacing} from '../../theme/spacing';
import {usePalette} from '../../theme/ToneProvider';

/** One checkbox chip for each optional group of the system. The parent arranges them. */
export function OptionalGroups({session, hasDescriptions, onToggle = session.toggleGroup}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const renderChip = (group) => {
    const isChosen = session.tracing.optionalGroupIds.includes(group.id);
    const count = group.landmarkCodes.filter((code) => !session.landmarks[code]).length;
    return (
      <Touchable
        key={group.id}
        role="checkbox"
        aria-checked={isChosen}
        onPress={() => onToggle(group)}
        style={[styles.chip, {backgroundColor: isChosen ? palette.primaryContainer : palette.surfaceVariant}]}>
        <Icon name={isChosen ? 'check-circle' : 'plus-circle-outline'} size={20} color="primary" />
        <View style={styles.texts}>
          <AppText variant="small" weight={600}>
            {group.name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {count > 0 ? t('tracing.groups.morePoints', {count}) : t('tracing.groups.placed')}
          </AppText>
          {hasDescriptions && Boolean(group.description) && (
            <AppText variant="caption" color="textSecondary">
              {group.description}
            </AppText>
          )}
        </View>
      </Touchable>
    );
  };
  return session.system.optionalGroups.filter((group) => group.landmarkCodes.length > 0).map(renderChip);
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: spacing.medium,
    paddingRight: 14,
    paddingVertical: 7,
    borderRadius: radii.chip,
  },
  texts: {flexShrink: 1},
});
