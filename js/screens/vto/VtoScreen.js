import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {AppBar} from '../../components/AppBar';
import {CaseworkFallback} from '../../components/CaseworkFallback';
import {EmptyState} from '../../components/EmptyState';
import {PillButton} from '../../components/PillButton';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {selectPatient} from '../../state/patientSelectors';
import {useCasework} from '../hooks/useCasework';
import {useVtoData} from './useVtoData';
import {VtoWorkspace} from './VtoWorkspace';

function MessagePage({children}) {
  const {t} = useTranslation();
  return (
    <Screen tone="dark" testID="vtoScreen">
      <AppBar title={t('vto.title')} subtitle={t('vto.subtitle')} />
      {children}
    </Screen>
  );
}

function LoadedVto({params}) {
  const {t} = useTranslation();
  const data = useVtoData(params);
  const {placeLandmarks} = data.remedies;
  if (data.outline.length > 0) {
    return <VtoWorkspace data={data} initialScenarioId={params.scenarioId} />;
  }
  return (
    <MessagePage>
      <ScrollContent>
        <EmptyState icon="arrow-all" title={t('vto.empty.title')} message={t('vto.empty.message')}>
          {placeLandmarks && <PillButton label={t('vto.empty.action')} onPress={() => placeLandmarks([])} />}
        </EmptyState>
      </ScrollContent>
    </MessagePage>
  );
}

export function VtoScreen({route: {params}}) {
  const hasPatient = useSelector((state) => Boolean(selectPatient(state, params.patientId)));
  const casework = useCasework(params.patientId);
  if (!hasPatient) {
    return null;
  }
  if (casework.status === 'ready') {
    return <LoadedVto params={params} />;
  }
  return (
    <MessagePage>
      <CaseworkFallback casework={casework} />
    </MessagePage>
  );
}
