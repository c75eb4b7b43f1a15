import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Banner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {LoadingState} from '../../components/LoadingState';
import {SectionHeading} from '../../components/SectionHeading';
import {selectTracings} from '../../state/tracingSelectors';
import {spacing} from '../../theme/spacing';
import {ResetDialog} from './ResetDialog';
import {TracingCard} from './TracingCard';

const LOADING_BLOCK_HEIGHTS = [76];

export function TracingSection({patient, casework: {status}, canTrace}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const tracings = useSelector((state) => selectTracings(state, patient.id));
  const [systemIdToReset, setSystemIdToReset] = useState(null);

  return (
    <>
      <SectionHeading title={t('patients.detail.tracings')} />
      <View style={styles.cards}>
        {status === 'loading' && <LoadingState blockHeights={LOADING_BLOCK_HEIGHTS} style={styles.loading} />}
        {status === 'unreadable' && (
          <Banner
            variant="error"
            title={t('patients.detail.unreadableTitle')}
            message={t('patients.detail.unreadableMessage')}
            actionLabel={t('patients.home.reviewUnreadable')}
            onAction={() => navigation.navigate('unreadableRecords')}
          />
        )}
        {status === 'ready' && tracings.length === 0 && (
          <EmptyState
            icon="vector-polyline"
            title={t('patients.detail.noTracingsTitle')}
            message={t(canTrace ? 'patients.detail.noTracingsMessage' : 'patients.detail.noTracingsViewOnly')}
          />
        )}
        {tracings.map((tracing) => (
          <TracingCard
            key={tracing.systemId}
            patient={patient}
            tracing={tracing}
            canTrace={canTrace}
            onReset={setSystemIdToReset}
          />
        ))}
      </View>
      {systemIdToReset && (
        <ResetDialog patientId={patient.id} systemId={systemIdToReset} onClose={() => setSystemIdToReset(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({cards: {gap: spacing.small}, loading: {minHeight: 76, padding: 0}});
