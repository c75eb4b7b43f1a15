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

/** Returns the code of the landmark that an undo would change, or null when there is nothing to undo. */
export const selectUndoCode = (state, patientId) => selectCasework(state, patientId).undoSteps?.at(-1)?.code ?? null;
export const selectRedoCode = (state, patientId) => selectCasework(state, patientId).redoSteps?.at(-1)?.code ?? null;
