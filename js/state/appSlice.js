import {createSlice} from '@reduxjs/toolkit';
import {createThunk, isAutosaveFailure} from './createThunk';
import {startEntitlement} from './entitlementThunks';
import {loadLaunchRecords} from './records/recordThunks';

export {selectUnreadableRecords} from './records/recordsSlice';

/** Loads the stored records and starts watching the unlock. Dispatch it again to retry a failed start. */
export const startApp = createThunk(
  'app/start',
  async (_, {dispatch}) => {
    await dispatch(loadLaunchRecords());
    dispatch(startEntitlement());
  },
  {condition: (_, {getState}) => !getState().app.isStarted},
);

export const appSlice = createSlice({
  name: 'app',
  initialState: {status: 'loading', isStarted: false, autosaveErrorCode: null, decimalSeparator: '.'},
  reducers: {
    dismissAutosaveError(state) {
      state.autosaveErrorCode = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(startApp.pending, (state) => ({...state, status: 'loading', isStarted: true}))
      .addCase(startApp.fulfilled, (state) => ({...state, status: 'ready'}))
      .addCase(startApp.rejected, (state) => ({...state, status: 'failed', isStarted: false}))
      .addMatcher(isAutosaveFailure, (state, {error}) => ({...state, autosaveErrorCode: error.code})),
});

export const {dismissAutosaveError} = appSlice.actions;

export const selectAppStatus = (state) => state.app.status;
export const selectAutosaveError = (state) => state.app.autosaveErrorCode;
export const selectDecimalSeparator = (state) => state.app.decimalSeparator;
