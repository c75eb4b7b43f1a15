import {editCasework, ensureTracing} from './casework';
import {createAutosaveThunk} from './createThunk';
import {AppError} from './errors';
import {isPoint} from './records/recordTypes';

const MAX_UNDO_STEP_COUNT = 200;

/** Sets `landmark` at `code`, or removes it when undefined. Returns the step that reverses the change. */
function applyStep(draft, {systemId, code, landmark}) {
  const reverseStep = {systemId, code, landmark: draft.landmarks[code]};
  if (landmark) {
    draft.landmarks[code] = landmark;
  } else {
    delete draft.landmarks[code];
  }
  ensureTracing(draft, systemId).updatedAt = new Date().toISOString();
  return reverseStep;
}

function applyUndoableStep(draft, step) {
  draft.undoSteps = [...(draft.undoSteps ?? []), applyStep(draft, step)].slice(-MAX_UNDO_STEP_COUNT);
  draft.redoSteps = [];
}

function setLandmarkPoint({patientId, systemId, code}, point) {
  return editCasework(patientId, (draft) => {
    const previous = draft.landmarks[code];
    // Moving a point does not change the system that it was first placed for.
    const landmark = {
      point,
      systemId: previous?.point ? previous.systemId : systemId,
      placedAt: new Date().toISOString(),
    };
    applyUndoableStep(draft, {systemId, code, landmark});
  });
}

function replayStep(patientId, sourceName, destinationName) {
  return editCasework(patientId, (draft) => {
    const step = draft[sourceName]?.pop();
    if (!step) {
      return null;
    }
    draft[destinationName].push(applyStep(draft, step));
    return step.code;
  });
}

/** Places or moves a landmark, as one undo step. */
export const placeLandmark = createAutosaveThunk('landmarks/place', ({point, ...target}, {dispatch}) => {
  if (!isPoint(point)) {
    throw new AppError('valueInvalid', `The point of landmark "${target.code}" must have finite x and y.`);
  }
  return dispatch(setLandmarkPoint(target, {x: point.x, y: point.y}));
});

export const markLandmarkNotVisible = createAutosaveThunk('landmarks/markNotVisible', (target, {dispatch}) =>
  dispatch(setLandmarkPoint(target, null)),
);

export const removeLandmark = createAutosaveThunk('landmarks/remove', ({patientId, systemId, code}, {dispatch}) =>
  dispatch(
    editCasework(patientId, (draft) => {
      if (draft.landmarks[code]) {
        applyUndoableStep(draft, {systemId, code});
      }
    }),
  ),
);

/** Resolves to the code of the affected landmark, or null when there is nothing to undo. */
export const undoLandmark = createAutosaveThunk('landmarks/undo', (patientId, {dispatch}) =>
  dispatch(replayStep(patientId, 'undoSteps', 'redoSteps')),
);

/** Resolves to the code of the affected landmark, or null when there is nothing to redo. */
export const redoLandmark = createAutosaveThunk('landmarks/redo', (patientId, {dispatch}) =>
  dispatch(replayStep(patientId, 'redoSteps', 'undoSteps')),
);

/** Stores a value that cannot be measured on the image, such as condylar inclination. A null `value` removes it. */
export const setTypedValue = createAutosaveThunk('landmarks/setTypedValue', ({patientId, id, value}, {dispatch}) =>
  dispatch(
    editCasework(patientId, ({typedValues}) => {
      if (value === null) {
        delete typedValues[id];
      } else {
        typedValues[id] = value;
      }
    }),
  ),
);
