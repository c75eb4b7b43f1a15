import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppBar} from '../../components/AppBar';
import {Banner} from '../../components/Banner';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import {openPatient, selectCaseworkStatus} from '../../state/casework';
import {selectPatient} from '../../state/patientSelectors';
import {spacing} from '../../theme/spacing';
import {TracingWorkspace} from './TracingWorkspace';

export function TracingScreen({route: {params}}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {patientId, systemId} = params;
  const patient = useSelector((state) => selectPatient(state, patientId));
  const status = useSelector((state) => selectCaseworkStatus(state, patientId));
  useEffect(() => {
    dispatch(openPatient(patientId));
  }, [dispatch, patientId]);

  if (!patient) {
    return null;
  }
  if (status === 'ready') {
    return <TracingWorkspace key={`${patientId}/${systemId}`} params={params} />;
  }
  return (
    <Screen tone="dark">
      <AppBar title={patient.label} />
      {status === 'loading' ? (
        <LoadingState />
      ) : (
        <Banner
          variant="error"
          message={t('errors.recordUnreadable')}
          actionLabel={t('common.tryAgain')}
          onAction={() => dispatch(openPatient(patientId))}
          style={styles.error}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({error: {margin: spacing.large}});
