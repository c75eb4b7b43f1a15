import {editCasework, ensureTracing} from './casework';
import {createAutosaveThunk, createThunk} from './createThunk';
import {selectSharingSystemIds, selectTracedCodes} from './tracingSelectors';

function updateTracing({patientId, systemId}, changes) {
  return editCasework(patientId, (draft) => {
    Object.assign(ensureTracing(draft, systemId), changes);
  });
}

export const startTracing = createAutosaveThunk('tracings/start', (target, {dispatch}) =>
  dispatch(updateTracing(target, {})),
);

export const setOptionalGroups = createAutosaveThunk(
  'tracings/setOptionalGroups',
  ({optionalGroupIds, ...target}, {dispatch}) =>
    dispatch(updateTracing(target, {optionalGroupIds: [...optionalGroupIds]})),
);

/** Stores the prompt at which the tracing reopens. */
export const setResumeCode = createAutosaveThunk('tracings/setResumeCode', ({code, ...target}, {dispatch}) =>
  dispatch(updateTracing(target, {resumeCode: code})),
);

function selectCodesToReset(state, {patientId, systemId, keepSharedPoints}) {
  const keptSystemIds = keepSharedPoints ? selectSharingSystemIds(state, patientId, systemId) : [];
  const keptCodes = keptSystemIds.flatMap((keptSystemId) => selectTracedCodes(state, patientId, keptSystemId));
  return selectTracedCodes(state, patientId, systemId).filter((code) => !keptCodes.includes(code));
}

/** Removes a tracing with its scenarios and points. `keepSharedPoints` keeps the points that other tracings use. */
export const resetTracing = createThunk('tracings/reset', (options, {dispatch, getState}) =>
  dispatch(
    editCasework(options.patientId, (draft) => {
      for (const code of selectCodesToReset(getState(), options)) {
        delete draft.landmarks[code];
      }
      const isOnTracing = ({systemId, isReference}) => systemId === options.systemId && !isReference;
      for (const scenario of Object.values(draft.scenarios).filter(isOnTracing)) {
        delete draft.scenarios[scenario.id];
      }
      delete draft.tracings[options.systemId];
      draft.undoSteps = [];
      draft.redoSteps = [];
    }),
  ),
);
