import {useDeferredValue, useMemo} from 'react';
import {useSelector} from 'react-redux';
import {findSuspectLandmarks} from '../../catalog/anatomy';
import {sortLandmarkCodes} from '../../catalog/landmarks';
import {selectCase} from '../../state/analysisSelectors';
import {selectLandmarks, selectPoints} from '../../state/landmarkSelectors';
import {selectCanTrace, selectPatient} from '../../state/patientSelectors';
import {selectSystem, selectTracing} from '../../state/tracingSelectors';

function getStatus(landmark, systemId, isSuspect) {
  if (!landmark) {
    return 'missing';
  }
  if (!landmark.point) {
    return 'notVisible';
  }
  if (isSuspect) {
    return 'suspect';
  }
  return landmark.systemId === systemId ? 'placed' : 'reused';
}

/**
 * Reads the tracing that the route's parameters name. `codes` are its prompts, the required ones first, and `statuses`
 * holds "missing", "notVisible", "suspect", "placed" or "reused" for each.
 */
export function useTracingData({patientId, systemId, landmarkCode, extraLandmarkCodes}) {
  const patient = useSelector((state) => selectPatient(state, patientId));
  const system = useSelector((state) => selectSystem(state, systemId));
  const tracing = useSelector((state) => selectTracing(state, patientId, systemId));
  const landmarks = useSelector((state) => selectLandmarks(state, patientId));
  const points = useSelector((state) => selectPoints(state, patientId));
  const tracedCase = useSelector((state) => selectCase(state, patientId));
  const canTrace = useSelector((state) => selectCanTrace(state, patientId));

  // A placed point is drawn before its plausibility check and its measurement lines.
  const deferredPoints = useDeferredValue(points);
  const allSuspectCodes = useMemo(() => findSuspectLandmarks(deferredPoints), [deferredPoints]);

  return useMemo(() => {
    const requiredCodes = system.requiredLandmarkCodes;
    const otherCodes = [...tracing.landmarkCodes, ...(extraLandmarkCodes ?? []), landmarkCode].filter(
      (code) => code && !requiredCodes.includes(code),
    );
    const codes = [...requiredCodes, ...sortLandmarkCodes(otherCodes)];
    const suspectCodes = allSuspectCodes.filter((code) => codes.includes(code));
    const statuses = Object.fromEntries(
      codes.map((code) => [code, getStatus(landmarks[code], system.id, suspectCodes.includes(code))]),
    );
    const isComplete = tracing.status === 'complete';
    return {
      patient,
      system,
      tracing,
      landmarks,
      points,
      deferredPoints,
      tracedCase,
      canTrace,
      codes,
      requiredCodes,
      suspectCodes,
      statuses,
      isComplete,
    };
  }, [
    patient,
    system,
    tracing,
    landmarks,
    points,
    deferredPoints,
    tracedCase,
    canTrace,
    allSuspectCodes,
    landmarkCode,
    extraLandmarkCodes,
  ]);
}
