import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {fitVtoOutline} from '../../catalog/vto';
import {selectAnalysis, selectCase} from '../../state/analysisSelectors';
import {selectCanEditPatient, selectCanTrace, selectPatient} from '../../state/patientSelectors';
import {selectScenarios} from '../../state/scenarios';
import {selectSystem} from '../../state/tracingSelectors';

/** Returns the ways to supply what a segment lacks; each is null when the user may not take it. */
function useRemedies({patientId, systemId, isReference}) {
  const navigation = useNavigation();
  const canPlace = useSelector((state) => selectCanTrace(state, patientId)) && !isReference;
  const canCalibrate = useSelector((state) => selectCanEditPatient(state, patientId));
  return useMemo(() => {
    // The screen is pushed, so that Back returns to the moves as they were.
    const placeLandmarks = (codes) =>
      navigation.push('tracing', {patientId, systemId, landmarkCode: codes[0], extraLandmarkCodes: codes});
    const openCalibration = () => navigation.push('calibration', {patientId});
    return {placeLandmarks: canPlace ? placeLandmarks : null, openCalibration: canCalibrate ? openCalibration : null};
  }, [navigation, patientId, systemId, canPlace, canCalibrate]);
}

/** Returns what the VTO reads from the store for the route's parameters. The patient must exist. */
export function useVtoData({patientId, systemId, isReference = false}) {
  const {t} = useTranslation();
  const target = {patientId, systemId, isReference};
  const patient = useSelector((state) => selectPatient(state, patientId));
  const system = useSelector((state) => selectSystem(state, systemId));
  const originalCase = useSelector((state) => selectCase(state, patientId, isReference));
  const analysis = useSelector((state) => selectAnalysis(state, patientId, systemId, isReference));
  const scenarios = useSelector((state) => selectScenarios(state, patientId, systemId, isReference));
  const isViewOnly = useSelector((state) => !selectCanTrace(state, patientId));
  const outline = useMemo(() => fitVtoOutline(originalCase.points), [originalCase.points]);
  const remedies = useRemedies(target);
  const subtitle = [patient.label, system.name, isReference && t('vto.referencePoints')].filter(Boolean).join(' · ');
  return {target, patient, system, originalCase, analysis, scenarios, isViewOnly, outline, remedies, subtitle};
}
