import {createSelector} from '@reduxjs/toolkit';
import {selectCasework} from './casework';

/** Returns `{[code]: {point, systemId, placedAt}}`. `point` is null for a landmark marked as not visible. */
export const selectLandmarks = (state, patientId) => selectCasework(state, patientId).landmarks;

export const selectPoints = createSelector([selectLandmarks], (landmarks) =>
  Object.fromEntries(
    Object.entries(landmarks)
      .filter(([, {point}]) => point !== null)
      .map(([code, {point}]) => [code, point]),
  ),
);

export const selectNotVisibleCodes = createSelector([selectLandmarks], (landmarks) =>
  Object.keys(landmarks).filter((code) => landmarks[code].point === null),
);

export const selectTypedValues = (state, patientId) => selectCasework(state, patientId).typedValues;

export const selectCanUndo = (state, patientId) => selectCasework(state, patientId).undoSteps?.length > 0;
export const selectCanRedo = (state, patientId) => selectCasework(state, patientId).redoSteps?.length > 0;
