import {createNextState} from '@reduxjs/toolkit';
import {createThunk} from './createThunk';
import {AppError} from './errors';
import {assertCanTrace} from './permissions';
import {selectRecord, selectUnreadableReason} from './records/recordsSlice';
import {loadRecord, saveRecords} from './records/recordThunks';

/** Casework is everything drawn or typed on one patient's cephalogram. It is one record, so each edit is atomic. */
export const EMPTY_CASEWORK = {landmarks: {}, tracings: {}, typedValues: {}, scenarios: {}};

export const selectCasework = (state, patientId) => selectRecord(state, 'casework', patientId) ?? EMPTY_CASEWORK;

export function selectCaseworkStatus(state, patientId) {
  if (selectRecord(state, 'casework', patientId)) {
    return 'ready';
  }
  return selectUnreadableReason(state, 'casework', patientId) ? 'unreadable' : 'loading';
}

/** Loads the patient's casework unless it is loaded already. */
export const openPatient = createThunk('casework/open', async (patientId, {dispatch, getState}) => {
  if (selectCaseworkStatus(getState(), patientId) !== 'ready') {
    await dispatch(loadRecord({type: 'casework', id: patientId, defaultValue: EMPTY_CASEWORK}));
  }
});

/** Applies the Immer `recipe` to the patient's casework and saves it. Resolves to what `recipe` returns. */
export function editCasework(patientId, recipe) {
  return async (dispatch, getState) => {
    // Awaiting only when necessary lets an edit of an open patient reach the screen in the same tick.
    if (selectCaseworkStatus(getState(), patientId) !== 'ready') {
      await dispatch(openPatient(patientId));
    }
    assertCanTrace(getState(), patientId);
    if (selectCaseworkStatus(getState(), patientId) !== 'ready') {
      throw new AppError('recordUnreadable', `The casework of patient "${patientId}" is unreadable.`);
    }

    const casework = selectCasework(getState(), patientId);
    let result;
    const value = createNextState(casework, (draft) => {
      result = recipe(draft);
    });
    if (value !== casework) {
      await dispatch(saveRecords([{type: 'casework', id: patientId, value}]));
    }
    return result;
  };
}

/** Returns the tracing of `systemId` in the casework `draft`, starting it if necessary. */
export function ensureTracing(draft, systemId) {
  draft.tracings[systemId] ??= {optionalGroupIds: [], resumeCode: null, updatedAt: new Date().toISOString()};
  return draft.tracings[systemId];
}
