import {createSelector} from '@reduxjs/toolkit';
import {openPatient} from './casework';
import {getParentId} from './childIds';
import {createThunk} from './createThunk';
import {selectIsUnlocked} from './entitlementSlice';
import {AppError} from './errors';
import {selectPatient} from './patientSelectors';
import {deletePatientData} from './patientThunks';
import {deletePracticeData} from './practice';
import {deleteFilesWithPrefix} from './records/recordFiles';
import {parseRecordKey} from './records/recordFormat';
import {selectUnreadableRecords} from './records/recordsSlice';
import {deleteRecords, loadRecord} from './records/recordThunks';

const PATIENT_RECORD_TYPES = ['patient', 'casework', 'report'];

function describeRecord(state, {key, reason}) {
  const {type, id} = parseRecordKey(key);
  const patient = selectPatient(state, type === 'report' ? getParentId(id) : id);
  const isLocked = PATIENT_RECORD_TYPES.includes(type) && !patient?.isSample && !selectIsUnlocked(state);
  return {key, type, reason, patientLabel: patient?.label ?? null, isLocked};
}

/** Returns `{key, type, reason, patientLabel, isLocked}` for each unreadable record. A locked one cannot be deleted. */
export const selectUnreadableRecordDetails = createSelector(
  [(state) => state.records, (state) => state.entitlement],
  (records, entitlement) => {
    const state = {records, entitlement};
    return selectUnreadableRecords(state).map((record) => describeRecord(state, record));
  },
);

/** Reads the record with `key` again. Resolves to its details while it stays unreadable, and otherwise to null. */
export const retryUnreadableRecord = createThunk('unreadableRecords/retry', async (key, {dispatch, getState}) => {
  const {type, id} = parseRecordKey(key);
  await dispatch(type === 'casework' ? openPatient(id) : loadRecord({type, id}));
  return selectUnreadableRecordDetails(getState()).find((record) => record.key === key) ?? null;
});

function deleteWithDependents({type, id}) {
  return async (dispatch, getState, {fileSystem}) => {
    switch (type) {
      case 'patient':
        return dispatch(deletePatientData(id));
      case 'practiceSchedule':
      case 'practiceHistory':
        return dispatch(deletePracticeData());
      case 'casework':
        await dispatch(deleteRecords([{type, id}]));
        return dispatch(openPatient(id));
      case 'report':
        await dispatch(deleteRecords([{type, id}]));
        return Promise.allSettled([deleteFilesWithPrefix(fileSystem, id)]);
      default:
        return dispatch(deleteRecords([{type, id}]));
    }
  };
}

/**
 * Deletes the unreadable record with `key`, and the data that is unusable without it. The record is read once more
 * first, and is kept if that succeeds.
 */
export const deleteUnreadableRecord = createThunk('unreadableRecords/delete', async (key, {dispatch}) => {
  const record = await dispatch(retryUnreadableRecord(key)).unwrap();
  if (!record) {
    return;
  }
  if (record.reason === 'newerVersion') {
    throw new AppError('recordUnreadable', `The record "${key}" has a newer formatVersion and is left untouched.`);
  }
  if (record.isLocked) {
    throw new AppError('locked', `The record "${key}" is read-only while the unlock is not owned.`);
  }
  await dispatch(deleteWithDependents(parseRecordKey(key)));
});
