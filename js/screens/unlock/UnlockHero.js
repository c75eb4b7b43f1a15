import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {buildTracingModel} from '../../catalog/diagram';
import {getSystem} from '../../catalog/systems';
import {TracingFigure} from '../../components/results/TracingFigure';
import {getImageSource} from '../../image/getImageSource';
import {selectAnalysis, selectCase} from '../../state/analysisSelectors';
import {selectPatient} from '../../state/patientSelectors';

const SAMPLE_ID = 'adam';
const SYSTEM_ID = 'steiner';
const MEASUREMENT_IDS = ['sna', 'snb', 'goGnToSn', 'lowerLipToSLine'];
const LAYERS = {labels: false};

/** Returns the tracing with the main outlines and a few lines, which read better at this size than all of them. */
function buildSimpleModel(referenceCase, analysis) {
  const system = {...getSystem(SYSTEM_ID), diagram: {measurementIds: MEASUREMENT_IDS}, requiredLandmarkCodes: []};
  const model = buildTracingModel(system, referenceCase, analysis);
  return {...model, outline: model.outline.filter(({isMinor}) => !isMinor)};
}

/** A sample's reference tracing on its radiograph. */
export const UnlockHero = memo(function UnlockHero({width, height}) {
  const {t} = useTranslation();
  const sample = useSelector((state) => selectPatient(state, SAMPLE_ID));
  const referenceCase = useSelector((state) => selectCase(state, SAMPLE_ID, true));
  const analysis = useSelector((state) => selectAnalysis(state, SAMPLE_ID, SYSTEM_ID, true));
  const model = useMemo(() => buildSimpleModel(referenceCase, analysis), [referenceCase, analysis]);
  return (
    <TracingFigure
      model={model}
      source={getImageSource(sample)}
      imageSize={sample}
      width={width}
      height={height}
      layers={LAYERS}
      label={t('patients.unlock.figure')}
    />
  );
});
