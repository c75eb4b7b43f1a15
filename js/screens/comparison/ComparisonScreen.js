import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {scoreTracing} from '../../catalog/practice';
import {getSample} from '../../catalog/samples';
import {AppBar} from '../../components/AppBar';
import {CaseworkFallback} from '../../components/CaseworkFallback';
import {ComparisonView} from '../../components/comparison/ComparisonView';
import {ValueTable} from '../../components/comparison/ValueTable';
import {EmptyState} from '../../components/EmptyState';
import {PillButton} from '../../components/PillButton';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {selectAnalysis} from '../../state/analysisSelectors';
import {selectLandmarks} from '../../state/landmarkSelectors';
import {selectSystem, selectTracing} from '../../state/tracingSelectors';
import {useCasework} from '../hooks/useCasework';

function TracingValues({sample, systemId}) {
  const analysis = useSelector((state) => selectAnalysis(state, sample.id, systemId));
  const referenceAnalysis = useSelector((state) => selectAnalysis(state, sample.id, systemId, true));
  return <ValueTable analysis={analysis} referenceAnalysis={referenceAnalysis} />;
}

function TracingComparison({sample, systemId, onMovePoint}) {
  const {t} = useTranslation();
  const system = useSelector((state) => selectSystem(state, systemId));
  const landmarks = useSelector((state) => selectLandmarks(state, sample.id));
  const {attempts, unscoredCodes} = useMemo(() => scoreTracing(system, sample, landmarks), [system, sample, landmarks]);
  return (
    <ComparisonView
      testID="comparisonScreen"
      title={t('practice.comparison.title')}
      subtitle={`${sample.label} · ${system.name}`}
      valueTable={<TracingValues sample={sample} systemId={systemId} />}
      {...{sample, attempts, unscoredCodes, onMovePoint}}
    />
  );
}

export function ComparisonScreen({navigation, route}) {
  const {t} = useTranslation();
  const {patientId, systemId} = route.params;
  const sample = getSample(patientId);
  const casework = useCasework(patientId);
  const isComplete = useSelector((state) => selectTracing(state, patientId, systemId).status === 'complete');
  const openTracing = (landmarkCode) => navigation.navigate('tracing', {patientId, systemId, landmarkCode});

  if (sample && isComplete) {
    return <TracingComparison sample={sample} systemId={systemId} onMovePoint={openTracing} />;
  }
  return (
    <Screen tone="dark" testID="comparisonScreen">
      <AppBar title={t('practice.comparison.title')} />
      {casework.status === 'ready' ? (
        <ScrollContent>
          <EmptyState
            icon="compare-horizontal"
            title={t('practice.comparison.emptyTitle')}
            message={t('practice.comparison.emptyMessage')}>
            <PillButton label={t('practice.comparison.emptyAction')} onPress={() => openTracing()} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <CaseworkFallback casework={casework} />
      )}
    </Screen>
  );
}
