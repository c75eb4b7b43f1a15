import {createSelector} from '@reduxjs/toolkit';
import {createAutosaveThunk} from './createThunk';
import {selectRecord} from './records/recordsSlice';
import {saveRecords} from './records/recordThunks';

const SETTINGS_ID = 'app';

const DEFAULT_SETTINGS = {
  isLeftHanded: false,
  isGuidedViewEnabled: true,
  // 'auto' places points with a finger until the first stylus contact; 'stylus' and 'finger' are fixed.
  inputMode: 'auto',
  dismissedHintIds: [],
  blumSelection: null,
};

export const selectSettings = createSelector([(state) => selectRecord(state, 'settings', SETTINGS_ID)], (stored) => ({
  ...DEFAULT_SETTINGS,
  ...stored,
}));

export const selectIsHintDismissed = (state, hintId) => selectSettings(state).dismissedHintIds.includes(hintId);

function saveSettings(changes) {
  return (dispatch, getState) =>
    dispatch(saveRecords([{type: 'settings', id: SETTINGS_ID, value: {...selectSettings(getState()), ...changes}}]));
}

export const updateSettings = createAutosaveThunk('settings/update', (changes, {dispatch}) =>
  dispatch(saveSettings(changes)),
);

export const dismissHint = createAutosaveThunk('settings/dismissHint', (hintId, {dispatch, getState}) => {
  const dismissedHintIds = [...new Set([...selectSettings(getState()).dismissedHintIds, hintId])];
  return dispatch(saveSettings({dismissedHintIds}));
});
