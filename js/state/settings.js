import {createSelector} from '@reduxjs/toolkit';
import {resolveBlumSelection} from '../catalog/systems';
import {createAutosaveThunk, createThunk} from './createThunk';
import {selectRecord} from './records/recordsSlice';
import {saveRecords} from './records/recordThunks';

const SETTINGS_ID = 'app';

const DEFAULT_SETTINGS = {
  isLeftHanded: false,
  isGuidedViewEnabled: true,
  // 'auto' places points with a finger until the first stylus contact; 'stylus' and 'finger' are fixed.
  inputMode: 'auto',
  dismissedHintIds: [],
  // Null until the user edits the default selection.
  blumSelection: null,
};

export const selectSettings = createSelector([(state) => selectRecord(state, 'settings', SETTINGS_ID)], (stored) => ({
  ...DEFAULT_SETTINGS,
  ...stored,
}));

export const selectIsHintDismissed = (state, hintId) => selectSettings(state).dismissedHintIds.includes(hintId);

export const selectBlumSelection = createSelector([(state) => selectSettings(state).blumSelection], (stored) =>
  resolveBlumSelection(stored),
);

function saveSettings(changes) {
  return (dispatch, getState) =>
    dispatch(saveRecords([{type: 'settings', id: SETTINGS_ID, value: {...selectSettings(getState()), ...changes}}]));
}

export const updateSettings = createAutosaveThunk('settings/update', (changes, {dispatch}) =>
  dispatch(saveSettings(changes)),
);

/** Stores the rows of the Blum system. Null restores the default selection. */
export const saveBlumSelection = createThunk('settings/saveBlumSelection', (blumSelection, {dispatch}) =>
  dispatch(saveSettings({blumSelection})),
);

export const dismissHint = createAutosaveThunk('settings/dismissHint', (hintId, {dispatch, getState}) => {
  const dismissedHintIds = [...new Set([...selectSettings(getState()).dismissedHintIds, hintId])];
  return dispatch(saveSettings({dismissedHintIds}));
});
