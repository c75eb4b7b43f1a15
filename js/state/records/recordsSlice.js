import {createSelector, createSlice} from '@reduxjs/toolkit';
import {toRecordKey} from './recordFormat';
import {RECORD_TYPES} from './recordTypes';

function setOrDelete(object, key, value) {
  if (value === undefined) {
    delete object[key];
  } else {
    object[key] = value;
  }
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState: {
    valuesByType: Object.fromEntries(Object.keys(RECORD_TYPES).map((type) => [type, {}])),
    unreadableReasons: {},
    // Resolved at each launch, because iOS moves the document directory when the app is updated.
    uriByPath: {},
  },
  reducers: {
    setRecords(state, {payload: {records, uriByPath}}) {
      for (const record of records) {
        setOrDelete(state.valuesByType[record.type], record.id, record.value);
        setOrDelete(state.unreadableReasons, toRecordKey(record), record.unreadableReason);
      }
      Object.assign(state.uriByPath, uriByPath);
    },
  },
});

export const {setRecords} = recordsSlice.actions;

/** Returns the loaded values of `type`, by id. */
export const selectRecords = (state, type) => state.records.valuesByType[type];

export const selectRecord = (state, type, id) => selectRecords(state, type)[id];

export const selectUnreadableReason = (state, type, id) => state.records.unreadableReasons[toRecordKey({type, id})];

export const selectUriByPath = (state) => state.records.uriByPath;

export const selectUnreadableRecords = createSelector([(state) => state.records.unreadableReasons], (reasons) =>
  Object.entries(reasons).map(([key, reason]) => ({key, reason})),
);
