import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {BottomSheet} from '../../../components/BottomSheet';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {Touchable} from '../../../components/Touchable';
import {describeMove} from '../../../components/vto/vtoTexts';
import {useFormat} from '../../../hooks/useFormat';
import {colors} from '../../../theme/colors';
import {radii, spacing} from '../../../theme/spacing';

function ScenarioCard({scenario, isOpen, isViewOnly, onOpen, onExport, onRename, onDelete}) {
  const {t} = useTranslation();
  const {formatQuantity, formatTimestamp} = useFormat();
  const {name, moves, createdAt} = scenario;
  const renderButton = (icon, labelKey, onPress) => (
    <IconButton icon={icon} size={20} label={t(labelKey, {name})} onPress={() => onPress(scenario)} />
  );
  return (
    <View style={[styles.card, isOpen && styles.openCard]}>
      <Touchable aria-label={t('vto.scenarios.open', {name})} onPress={() => onOpen(scenario)} style={styles.summary}>
        <AppText variant="label">{name}</AppText>
        {moves.map((move) => (
          <AppText key={move.segment} variant="small" color="textSecondary">
            {describeMove(move, {t, formatQuantity})}
          </AppText>
        ))}
      </Touchable>
      <View style={styles.footer}>
        <AppText
          variant="caption"
          weight={isOpen ? 600 : 400}
          color={isOpen ? 'primary' : 'textSecondary'}
          style={styles.status}>
          {isOpen ? t('vto.scenarios.isOpen') : formatTimestamp(createdAt)}
        </AppText>
        {!isViewOnly && (
          <>
            {renderButton('tray-arrow-up', 'vto.scenarios.exportLabel', onExport)}
            {renderButton('pencil-outline', 'vto.scenarios.renameLabel', onRename)}
            {renderButton('delete-outline', 'vto.scenarios.deleteLabel', onDelete)}
          </>
        )}
      </View>
    </View>
  );
}

/** Lists the saved `scenarios`. The other props go to each card, whose handlers receive its scenario. */
export function ScenarioSheet({scenarios, openScenarioId, subtitle, onClose, ...cardProps}) {
  const {t} = useTranslation();
  return (
    <BottomSheet
      isVisible
      testID="vtoScenarios"
      title={t('vto.actions.scenarios')}
      subtitle={subtitle}
      onClose={onClose}>
      {scenarios.map((scenario) => (
        <ScenarioCard key={scenario.id} scenario={scenario} isOpen={scenario.id === openScenarioId} {...cardProps} />
      ))}
      {scenarios.length === 0 && (
        <EmptyState
          icon="folder-outline"
          title={t('vto.scenarios.emptyTitle')}
          message={t(cardProps.isViewOnly ? 'vto.viewOnly' : 'vto.scenarios.emptyMessage')}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1.5,
    borderRadius: radii.card,
    borderColor: colors.darkSurfaceVariant,
    backgroundColor: colors.darkSurfaceVariant,
  },
  openCard: {borderColor: colors.darkPrimary},
  summary: {gap: 2, paddingHorizontal: spacing.large, paddingTop: spacing.medium, borderRadius: radii.card},
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 36,
    paddingLeft: spacing.large,
    paddingRight: spacing.tiny,
  },
  status: {flex: 1},
});
