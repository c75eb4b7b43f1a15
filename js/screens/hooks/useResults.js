import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {selectAnalysis, selectCase} from '../../state/analysisSelectors';
import {selectCanEditPatient, selectCanTrace, selectPatient} from '../../state/patientSelectors';
import {selectSystem, selectTracing} from '../../state/tracingSelectors';

/** Returns the analysis of a patient by a system, with its inputs and what the user may change. The patient must exist. */
export function useResults({patientId, systemId, isReference = false}) {
  const patient = useSelector((state) => selectPatient(state, patientId));
  const system = useSelector((state) => selectSystem(state, systemId));
  const tracing = useSelector((state) => selectTracing(state, patientId, systemId));
  const measurementCase = useSelector((state) => selectCase(state, patientId, isReference));
  const analysis = useSelector((state) => selectAnalysis(state, patientId, systemId, isReference));
  const isViewOnly = useSelector((state) => !selectCanTrace(state, patientId));
  const canEditPatient = useSelector((state) => selectCanEditPatient(state, patientId));
  return useMemo(
    () => ({
      patient,
      system,
      tracing,
      measurementCase,
      analysis,
      isReference,
      isViewOnly,
      canTrace: !isViewOnly && !isReference,
      canEditPatient,
    }),
    [patient, system, tracing, measurementCase, analysis, isReference, isViewOnly, canEditPatient],
  );
}
