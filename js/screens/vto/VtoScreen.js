import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {AppBar} from '../../components/AppBar';
import {Banner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {LoadingState} from '../../components/LoadingState';
import {PillButton} from '../../components/PillButton';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {openPatient, selectCaseworkStatus} from '../../state/casework';
import {selectPatient} from '../../state/patientSelectors';
import {useVtoData} from './useVtoData';
import {VtoWorkspace} from './VtoWorkspace';

function MessagePage({children}) {
  const {t} = useTranslation();
  return (
    <Screen tone="dark" testID="vtoScreen">
      <AppBar title={t('vto.title')} subtitle={t('vto.subtitle')} />
      <ScrollContent>{children}</ScrollContent>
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
      <EmptyState icon="arrow-all" title={t('vto.empty.title')} message={t('vto.empty.message')}>
        {placeLandmarks && <PillButton label={t('vto.empty.action')} onPress={() => placeLandmarks([])} />}
      </EmptyState>
    </MessagePage>
  );
}

export function VtoScreen({route: {params}}) {
  const {patientId} = params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const hasPatient = useSelector((state) => Boolean(selectPatient(state, patientId)));
  const status = useSelector((state) => selectCaseworkStatus(state, patientId));
  useEffect(() => {
    dispatch(openPatient(patientId));
  }, [dispatch, patientId]);
  if (!hasPatient) {
    return null;
  }
  if (status === 'ready') {
    return <LoadedVto params={params} />;
  }
  return (
    <MessagePage>
      {status === 'loading' ? (
        <LoadingState />
      ) : (
        <Banner
          variant="error"
          message={t('errors.recordUnreadable')}
          actionLabel={t('common.tryAgain')}
          onAction={() => dispatch(openPatient(patientId))}
        />
      )}
    </MessagePage>
  );
}
