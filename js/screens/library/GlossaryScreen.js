import {useCallback, useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet, View} from 'react-native';
import {GLOSSARY_ENTRIES, searchGlossary} from '../../catalog/glossary';
import {LANDMARK_GROUPS} from '../../catalog/landmarks';
import {AppBar} from '../../components/AppBar';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {usePageStyle} from '../../components/ScrollContent';
import {SearchField} from '../../components/SearchField';
import {SectionHeading} from '../../components/SectionHeading';
import {useLayout} from '../../hooks/useLayout';
import {colors} from '../../theme/colors';
import {READING_WIDTH, spacing} from '../../theme/spacing';
import {GlossaryRow} from './GlossaryRow';
import {LandmarkPage} from './LandmarkPage';

function buildSections(query, constructedTitle) {
  if (query) {
    const matches = searchGlossary(query);
    return matches.length > 0 ? [{key: 'matches', data: matches}] : [];
  }
  return [...LANDMARK_GROUPS, {id: 'constructed', name: constructedTitle}].map(({id, name}) => ({
    key: id,
    name,
    data: GLOSSARY_ENTRIES.filter(({group}) => group === id),
  }));
}

/** Returns `chosenCode`, or the first match when a search has removed that entry from the list. */
function findSelectedCode(sections, chosenCode) {
  const codes = sections.flatMap(({data}) => data.map(({code}) => code));
  return codes.length === 0 || codes.includes(chosenCode) ? chosenCode : codes[0];
}

const getEntryKey = ({code}) => code;
const renderHeading = ({section: {name}}) => (name ? <SectionHeading title={name} /> : <View style={styles.gap} />);

/** Lists every point. A tablet shows the chosen one beside the list, and a phone on a screen of its own. */
export function GlossaryScreen({navigation}) {
  const {t} = useTranslation();
  const {isTablet, margin} = useLayout();
  const pageStyle = usePageStyle();
  const [typedQuery, setTypedQuery] = useState('');
  const [chosenCode, setChosenCode] = useState(GLOSSARY_ENTRIES[0].code);
  const query = useDeferredValue(typedQuery.trim());
  const sections = useMemo(() => buildSections(query, t('library.glossary.constructed')), [query, t]);
  const selectedCode = findSelectedCode(sections, chosenCode);
  const openLandmark = useCallback((code) => navigation.navigate('landmark', {code}), [navigation]);
  const renderEntry = ({item}) => (
    <GlossaryRow
      entry={item}
      isSelected={isTablet && item.code === selectedCode}
      onOpen={isTablet ? setChosenCode : openLandmark}
    />
  );

  return (
    <Screen testID="glossaryScreen">
      <AppBar title={t('library.glossary.title')} />
      <View style={styles.panes}>
        <View style={styles.listPane}>
          <View style={[styles.search, {paddingHorizontal: margin}]}>
            <SearchField label={t('library.glossary.search')} value={typedQuery} onChangeText={setTypedQuery} />
          </View>
          <SectionList
            sections={sections}
            keyExtractor={getEntryKey}
            renderItem={renderEntry}
            renderSectionHeader={renderHeading}
            stickySectionHeadersEnabled={false}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={[pageStyle, styles.list]}
            ListEmptyComponent={
              <EmptyState
                icon="magnify"
                title={t('library.glossary.noMatchTitle')}
                message={t('library.glossary.noMatchMessage')}
                style={styles.gap}
              />
            }
          />
        </View>
        {isTablet && (
          <View style={styles.detailPane}>
            <LandmarkPage key={selectedCode} code={selectedCode} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  listPane: {flex: 4},
  detailPane: {flex: 5, borderLeftWidth: 1, borderColor: colors.divider},
  search: {alignSelf: 'center', width: '100%', maxWidth: READING_WIDTH, paddingBottom: spacing.tiny},
  list: {paddingTop: 0},
  gap: {marginTop: spacing.small},
});
