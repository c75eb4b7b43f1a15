import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {PillButton} from '../../components/PillButton';
import {usePageStyle} from '../../components/ScrollContent';
import {useServices} from '../../hooks/useServices';
import {spacing} from '../../theme/spacing';
import {SelectionCard} from './SelectionCard';

/** The selected measurements of `draft`, of which the one `expandedId` shows its choice of norm. */
export function SelectionList({draft, expandedId, showsErrors, onExpand, onAdd}) {
  const {t} = useTranslation();
  const {KeyboardAwareScrollView} = useServices().components;
  const pageStyle = usePageStyle();
  return (
    <KeyboardAwareScrollView
      bottomOffset={2 * spacing.huge}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[pageStyle, styles.content]}>
      <Banner message={t('systems.blum.notice')} />
      {draft.rows.map((row) => (
        <SelectionCard
          key={row.measurementId}
          row={row}
          isExpanded={row.measurementId === expandedId}
          showsErrors={showsErrors}
          onExpand={onExpand}
          onChange={draft.updateRow}
          onRemove={draft.toggleRow}
        />
      ))}
      {draft.rows.length === 0 && (
        <EmptyState
          icon="playlist-plus"
          title={t('systems.blum.emptyTitle')}
          message={t('systems.blum.emptyMessage')}
        />
      )}
      <PillButton variant="outlined" icon="plus" label={t('systems.blum.add')} onPress={onAdd} />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({content: {gap: spacing.small, paddingBottom: spacing.large}});
