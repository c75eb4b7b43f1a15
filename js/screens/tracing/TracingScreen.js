import {useSelector} from 'react-redux';
import {AppBar} from '../../components/AppBar';
import {CaseworkFallback} from '../../components/CaseworkFallback';
import {Screen} from '../../components/Screen';
import {selectPatient} from '../../state/patientSelectors';
import {useCasework} from '../hooks/useCasework';
import {TracingWorkspace} from './TracingWorkspace';

export function TracingScreen({route: {params}}) {
  const {patientId, systemId} = params;
  const patient = useSelector((state) => selectPatient(state, patientId));
  const casework = useCasework(patientId);
  if (!patient) {
    return null;
  }
  if (casework.status === 'ready') {
    return <TracingWorkspace key={`${patientId}/${systemId}`} params={params} />;
  }
  return (
    <Screen tone="dark">
      <AppBar title={patient.label} />
      <CaseworkFallback casework={casework} />
    </Screen>
  );
}
