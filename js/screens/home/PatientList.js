import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {ADD_BUTTON_CLEARANCE} from '../../components/AddButton';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {EmptyState} from '../../components/EmptyState';
import {usePageStyle} from '../../components/ScrollContent';
import {useFormat} from '../../hooks/useFormat';
import {useLayout} from '../../hooks/useLayout';
import {selectIsUnlocked} from '../../state/entitlementSlice';
import {spacing} from '../../theme/spacing';
import {HomeSectionHeading} from './HomeSectionHeading';
import {PatientRow} from './PatientRow';

const TWO_COLUMN_MIN_WIDTH = 700;

// A row has no state, so a search reuses the mounted rows for its matches.
const getRowKey = (patient, index) => String(index);

function EmptyList({isSearching, hasMatchingSamples}) {
  const {t} = useTranslation();
  if (isSearching) {
    return (
      <EmptyState
        icon="magnify"
        title={t(hasMatchingSamples ? 'patients.home.noOwnMatchTitle' : 'patients.home.noMatchTitle')}
        message={t('patients.home.noMatchMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="account-plus-outline"
      title={t('patients.home.emptyTitle')}
      message={t('patients.home.emptyMessage')}
    />
  );
}

/** The virtualised list of the user's own patients, below an optional `header`. */
export function PatientList({patients, isSearching, hasMatchingSamples, width, header, onOpen}) {
  const {t} = useTranslation();
  const {formatNumber} = useFormat();
  const {fontScale} = useLayout();
  const isUnlocked = useSelector(selectIsUnlocked);
  const pageStyle = usePageStyle({maxWidth: '100%', bottomPadding: ADD_BUTTON_CLEARANCE});
  const hasTwoColumns = width / fontScale >= TWO_COLUMN_MIN_WIDTH;
  const renderPatient = useCallback(
    ({item}) => (
      <View style={[styles.cell, hasTwoColumns && styles.halfCell]}>
        <PatientRow patient={item} onOpen={onOpen} />
      </View>
    ),
    [hasTwoColumns, onOpen],
  );
  const hasPatients = patients.length > 0;

  return (
    <FlatList
      key={String(hasTwoColumns)}
      data={patients}
      keyExtractor={getRowKey}
      renderItem={renderPatient}
      numColumns={hasTwoColumns ? 2 : 1}
      columnWrapperStyle={hasTwoColumns ? styles.columns : undefined}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[pageStyle, styles.content]}
      ListHeaderComponent={
        <>
          {header}
          <HomeSectionHeading title={t('patients.home.yourPatients')}>
            {hasPatients && !isUnlocked && <Badge icon="lock" label={t('patients.viewOnly')} />}
            {hasPatients && (
              <AppText variant="small" color="textSecondary" isTabular testID={`patientCount-${patients.length}`}>
                {formatNumber(patients.length, {fractionDigits: 0})}
              </AppText>
            )}
          </HomeSectionHeading>
        </>
      }
      ListEmptyComponent={<EmptyList isSearching={isSearching} hasMatchingSamples={hasMatchingSamples} />}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: 0},
  columns: {marginHorizontal: -spacing.tiny},
  cell: {paddingBottom: spacing.small},
  halfCell: {width: '50%', paddingHorizontal: spacing.tiny},
});
