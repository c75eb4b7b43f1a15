import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {sortLandmarkCodes} from '../../catalog/landmarks';
import {scorePoint} from '../../catalog/practice';
import {getSample} from '../../catalog/samples';
import {AppBar} from '../../components/AppBar';
import {Banner} from '../../components/Banner';
import {ComparisonView} from '../../components/comparison/ComparisonView';
import {EmptyState} from '../../components/EmptyState';
import {LoadingState} from '../../components/LoadingState';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {selectAnalysis} from '../../state/analysisSelectors';
import {openPatient, selectCaseworkStatus} from '../../state/casework';
import {selectLandmarks} from '../../state/landmarkSelectors';
import {selectSystem, selectTracing} from '../../state/tracingSelectors';

function TracingComparison({sample, systemId, onMovePoint}) {
  const {t} = useTranslation();
  const system = useSelector((state) => selectSystem(state, systemId));
  const landmarks = useSelector((state) => selectLandmarks(state, sample.id));
  const analysis = useSelector((state) => selectAnalysis(state, sample.id, systemId));
  const referenceAnalysis = useSelector((state) => selectAnalysis(state, sample.id, systemId, true));
  const attempts = useMemo(
    () =>
      sortLandmarkCodes(system.landmarkCodes)
        .filter((code) => landmarks[code])
        .map((code) => scorePoint(sample, code, landmarks[code].point)),
    [sample, system, landmarks],
  );
  return (
    <ComparisonView
      testID="comparisonScreen"
      title={t('practice.comparison.title')}
      subtitle={`${sample.label} · ${system.name}`}
      {...{sample, attempts, analysis, referenceAnalysis, onMovePoint}}
    />
  );
}

export function ComparisonScreen({navigation, route}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {patientId, systemId} = route.params;
  const sample = getSample(patientId);
  const status = useSelector((state) => selectCaseworkStatus(state, patientId));
  const isComplete = useSelector((state) => selectTracing(state, patientId, systemId).status === 'complete');
  useEffect(() => {
    dispatch(openPatient(patientId));
  }, [dispatch, patientId]);

  if (sample && isComplete) {
    const movePoint = (landmarkCode) => navigation.navigate('tracing', {patientId, systemId, landmarkCode});
    return <TracingComparison sample={sample} systemId={systemId} onMovePoint={movePoint} />;
  }
  return (
    <Screen tone="dark" testID="comparisonScreen">
      <AppBar title={t('practice.comparison.title')} />
      <ScrollContent>
        {status === 'loading' && <LoadingState />}
        {status === 'unreadable' && (
          <Banner
            variant="error"
            message={t('errors.recordUnreadable')}
            actionLabel={t('common.tryAgain')}
            onAction={() => dispatch(openPatient(patientId))}
          />
        )}
        {status === 'ready' && (
          <EmptyState
            icon="compare-horizontal"
            title={t('practice.comparison.emptyTitle')}
            message={t('practice.comparison.emptyMessage')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
