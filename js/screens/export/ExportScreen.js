import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AppBar} from '../../components/AppBar';
import {CaseworkFallback} from '../../components/CaseworkFallback';
import {Screen} from '../../components/Screen';
import {selectPatient} from '../../state/patientSelectors';
import {useCasework} from '../hooks/useCasework';
import {ExportForm} from './ExportForm';

export function ExportScreen({route: {params}}) {
  const {t} = useTranslation();
  const patient = useSelector((state) => selectPatient(state, params.patientId));
  const casework = useCasework(params.patientId);
  if (!patient) {
    return null;
  }
  return (
    <Screen testID="exportScreen">
      <AppBar title={t('results.actions.export')} subtitle={patient.label} />
      {casework.status === 'ready' ? <ExportForm params={params} /> : <CaseworkFallback casework={casework} />}
    </Screen>
  );
}
