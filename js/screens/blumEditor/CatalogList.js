import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {searchSelectableMeasurements} from '../../catalog/blumSelection';
import {EmptyState} from '../../components/EmptyState';
import {usePageStyle} from '../../components/ScrollContent';
import {SearchField} from '../../components/SearchField';
import {ToggleRow} from '../../components/ToggleRow';
import {localizeDecimals} from '../../core/format/formatNumber';
import {useFormat} from '../../hooks/useFormat';
import {colors} from '../../theme/colors';
import {spacing} from '../../theme/spacing';

const CatalogRow = memo(function CatalogRow({measurement, isSelected, onToggle}) {
  const {id, name, shortName, definition} = measurement;
  const {decimalSeparator} = useFormat();
  return (
    <ToggleRow
      role="checkbox"
      testID={`catalogRow-${id}`}
      title={name === shortName ? name : `${name} (${shortName})`}
      subtitle={localizeDecimals(definition, decimalSeparator)}
      isOn={isSelected}
      onChange={() => onToggle(id)}
      style={styles.row}
    />
  );
});

/** The searchable catalog of measurements, with those of `draft` ticked. */
export function CatalogList({draft}) {
  const {t} = useTranslation();
  const pageStyle = usePageStyle();
  const [query, setQuery] = useState('');
  const selectedIds = draft.rows.map((row) => row.measurementId);
  return (
    <FlatList
      data={searchSelectableMeasurements(query)}
      keyExtractor={({id}) => id}
      renderItem={({item}) => (
        <CatalogRow measurement={item} isSelected={selectedIds.includes(item.id)} onToggle={draft.toggleRow} />
      )}
      ListHeaderComponent={
        <SearchField label={t('systems.blum.search')} value={query} onChangeText={setQuery} style={styles.search} />
      }
      ListEmptyComponent={
        <EmptyState icon="magnify" title={t('systems.blum.noMatchTitle')} message={t('systems.blum.noMatchMessage')} />
      }
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={pageStyle}
    />
  );
}

const styles = StyleSheet.create({
  search: {marginBottom: spacing.small},
  row: {paddingHorizontal: spacing.tiny, borderBottomWidth: 1, borderColor: colors.divider},
});
