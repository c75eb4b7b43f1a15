import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AddButton} from '../../components/AddButton';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {usePageStyle} from '../../components/ScrollContent';
import {searchPatients} from '../../core/patients/searchPatients';
import {useLayout} from '../../hooks/useLayout';
import {selectIsUnlocked} from '../../state/entitlementSlice';
import {selectSamplePatients, selectUserPatients} from '../../state/patientSelectors';
import {spacing} from '../../theme/spacing';
import {HomeHeader} from './HomeHeader';
import {HomeOverview} from './HomeOverview';
import {HomeSectionHeading} from './HomeSectionHeading';
import {PatientList} from './PatientList';

const LIST_PANE_WIDTH = 420;

function NoMatchingSamples() {
  const {t} = useTranslation();
  return (
    <>
      <HomeSectionHeading title={t('patients.home.samples')} />
      <EmptyState
        icon="magnify"
        title={t('patients.home.noSampleMatchTitle')}
        message={t('patients.home.noSampleMatchMessage')}
      />
    </>
  );
}

export function HomeScreen({navigation}) {
  const {t} = useTranslation();
  const {width, isTablet, isLandscape} = useLayout();
  const paneStyle = usePageStyle({maxWidth: '100%'});
  const isUnlocked = useSelector(selectIsUnlocked);
  const samplePatients = useSelector(selectSamplePatients);
  const userPatients = useSelector(selectUserPatients);
  const [query, setQuery] = useState('');
  const matchingSamples = useMemo(() => searchPatients(samplePatients, query), [samplePatients, query]);
  const matchingPatients = useMemo(() => searchPatients(userPatients, query), [userPatients, query]);
  const openPatient = useCallback((patientId) => navigation.navigate('patientDetail', {patientId}), [navigation]);

  const hasPanes = isTablet && isLandscape;
  const isSearching = query !== '';
  const overview = (
    <HomeOverview
      samples={matchingSamples}
      isSearching={isSearching}
      width={hasPanes ? width - LIST_PANE_WIDTH : width}
      onOpen={openPatient}
    />
  );
  const listProps = {
    patients: matchingPatients,
    isSearching,
    hasMatchingSamples: matchingSamples.length > 0,
    onOpen: openPatient,
  };

  return (
    <Screen testID="homeScreen">
      <HomeHeader onSearch={setQuery} />
      {hasPanes ? (
        <View style={styles.panes}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[paneStyle, isSearching ? styles.searchedPane : styles.overviewPane]}>
            {overview}
            {matchingSamples.length === 0 && <NoMatchingSamples />}
          </ScrollView>
          <View style={styles.listPane}>
            <PatientList {...listProps} width={LIST_PANE_WIDTH} />
          </View>
        </View>
      ) : (
        <PatientList {...listProps} width={width} header={overview} />
      )}
      <AddButton
        label={t('patients.home.addPatient')}
        onPress={() => navigation.navigate(isUnlocked ? 'patientEditor' : 'unlock')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  // The top of the first card, or during a search the samples' heading, is level with the list's heading.
  overviewPane: {paddingTop: spacing.large},
  searchedPane: {paddingTop: 0},
  listPane: {width: LIST_PANE_WIDTH},
});
