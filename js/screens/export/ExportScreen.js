import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {AppBar} from '../../components/AppBar';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import {openPatient, selectCaseworkStatus} from '../../state/casework';
import {selectPatient} from '../../state/patientSelectors';
import {ExportForm} from './ExportForm';

export function ExportScreen({route: {params}}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const patient = useSelector((state) => selectPatient(state, params.patientId));
  const status = useSelector((state) => selectCaseworkStatus(state, params.patientId));
  useEffect(() => {
    dispatch(openPatient(params.patientId));
  }, [dispatch, params.patientId]);
  return (
    <Screen testID="exportScreen">
      <AppBar title={t('results.actions.export')} subtitle={patient?.label} />
      {patient && status === 'ready' ? <ExportForm params={params} /> : <LoadingState />}
    </Screen>
  );
}
