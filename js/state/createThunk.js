import {createAsyncThunk, isRejected} from '@reduxjs/toolkit';
import {serializeError} from './errors';

const AUTOSAVE_PREFIX = 'autosave/';

/** Creates a thunk that rejects with `{code, message}`, for a caller that awaits it and shows the error. */
export function createThunk(type, payloadCreator, options) {
  return createAsyncThunk(type, payloadCreator, {...options, serializeError});
}

/** Creates a thunk that no caller awaits. Its failure is shown app-wide, through `selectAutosaveError`. */
export function createAutosaveThunk(type, payloadCreator) {
  return createThunk(AUTOSAVE_PREFIX + type, payloadCreator);
}

export function isAutosaveFailure(action) {
  return isRejected(action) && action.type.startsWith(AUTOSAVE_PREFIX);
}
