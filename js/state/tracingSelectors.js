import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {sortLandmarkCodes} from '../catalog/landmarks';
import {BLUM_SYSTEM_ID, buildBlumSystem, getSystem} from '../catalog/systems';
import {selectCasework} from './casework';
import {selectLandmarks} from './landmarkSelectors';
import {selectBlumSelection} from './settings';
import {sortNewestFirst} from './sortNewestFirst';

const selectBlumSystem = createSelector([selectBlumSelection], buildBlumSystem);

/** Returns the system `systemId`, or undefined. Blum's is built from the user's selection. */
export function selectSystem(state, systemId) {
  return systemId === BLUM_SYSTEM_ID ? selectBlumSystem(state) : getSystem(systemId);
}

function buildTracing(system, stored, landmarks) {
  const optionalGroupIds = stored?.optionalGroupIds ?? [];
  const optionalCodes = system.optionalGroups
    .filter(({id}) => optionalGroupIds.includes(id))
    .flatMap((group) => group.landmarkCodes);
  const landmarkCodes = sortLandmarkCodes([...new Set([...system.requiredLandmarkCodes, ...optionalCodes])]);

  const requiredCount = system.requiredLandmarkCodes.length;
  const placedCount = system.requiredLandmarkCodes.filter((code) => landmarks[code]?.point).length;
  const notVisibleCount = system.requiredLandmarkCodes.filter((code) => landmarks[code]?.point === null).length;

  return {
    systemId: system.id,
    isStarted: stored !== undefined,
    status: placedCount + notVisibleCount === requiredCount ? 'complete' : 'in_progress',
    placedCount,
    notVisibleCount,
    requiredCount,
    optionalGroupIds,
    landmarkCodes,
    missingCodes: landmarkCodes.filter((code) => !landmarks[code]),
    resumeCode: stored?.resumeCode ?? null,
    updatedAt: stored?.updatedAt ?? null,
  };
}

/** Returns the progress of a system on a patient, started or not. Counts and status cover required landmarks only. */
export const selectTracing = createSelector(
  [
    (state, patientId, systemId) => selectSystem(state, systemId),
    (state, patientId, systemId) => selectCasework(state, patientId).tracings[systemId],
    selectLandmarks,
  ],
  buildTracing,
);

// Array arguments would defeat memoisation, so the tracings are passed one by one.
const sortTracings = weakMapMemoize((...tracings) => sortNewestFirst(tracings, 'updatedAt'));

/** Returns the patient's started tracings, latest first. */
export function selectTracings(state, patientId) {
  const systemIds = Object.keys(selectCasework(state, patientId).tracings).filter((id) => selectSystem(state, id));
  return sortTracings(...systemIds.map((systemId) => selectTracing(state, patientId, systemId)));
}

function findTracedCodes(tracing, landmarks) {
  return Object.keys(landmarks).filter(
    (code) => tracing.landmarkCodes.includes(code) || landmarks[code].systemId === tracing.systemId,
  );
}

/** Returns the marked landmarks that a system uses: those it prompts for, and any other that was placed for it. */
export const selectTracedCodes = createSelector([selectTracing, selectLandmarks], findTracedCodes);

/** Returns the other started systems that would lose points if `systemId` were reset in full. */
export const selectSharingSystemIds = createSelector(
  [selectTracings, selectTracedCodes, selectLandmarks, (state, patientId, systemId) => systemId],
  (tracings, tracedCodes, landmarks, systemId) =>
    tracings
      .filter((tracing) => tracing.systemId !== systemId)
      .filter((tracing) => findTracedCodes(tracing, landmarks).some((code) => tracedCodes.includes(code)))
      .map((tracing) => tracing.systemId),
);
