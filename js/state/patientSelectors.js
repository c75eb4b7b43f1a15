import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {SAMPLES} from '../catalog/samples';
import {getAgeYears} from '../core/patients/calendarDates';
import {selectIsUnlocked} from './entitlementSlice';
import {selectRecord, selectRecords, selectUriByPath} from './records/recordsSlice';
import {sortNewestFirst} from './sortNewestFirst';

const SAMPLE_PATIENTS = SAMPLES.map((sample) => ({
  ...sample,
  isSample: true,
  createdAt: null,
  ageYears: getAgeYears(sample.birthDate, sample.takenAt),
  calibrationDistanceMm: sample.calibLengthMm,
  imageUri: null,
  thumbnailUri: null,
}));

const findSamplePatient = (patientId) => SAMPLE_PATIENTS.find(({id}) => id === patientId);

// Memoised per record, so that a change to one patient does not re-render the rows of the others.
const buildUserPatient = weakMapMemoize((record, imageUri, thumbnailUri) => {
  const {cephalogram, ...identity} = record;
  const {imagePath, thumbnailPath, ...imageFields} = cephalogram;
  const ageYears = getAgeYears(identity.birthDate, cephalogram.takenAt);
  return {...identity, ...imageFields, isSample: false, ageYears, imageUri, thumbnailUri};
});

function toUserPatient(record, uriByPath) {
  const {imagePath, thumbnailPath} = record.cephalogram;
  return buildUserPatient(record, uriByPath[imagePath], uriByPath[thumbnailPath]);
}

export const selectSamplePatients = () => SAMPLE_PATIENTS;

export const selectUserPatients = createSelector(
  [(state) => selectRecords(state, 'patient'), selectUriByPath],
  (records, uriByPath) =>
    sortNewestFirst(Object.values(records), 'createdAt').map((record) => toUserPatient(record, uriByPath)),
);

/** Returns the sample or user patient with its cephalogram's fields, or undefined when there is none. */
export function selectPatient(state, patientId) {
  const record = selectRecord(state, 'patient', patientId);
  return record ? toUserPatient(record, selectUriByPath(state)) : findSamplePatient(patientId);
}

/** Returns whether the patient's identity, image and calibration may change. */
export function selectCanEditPatient(state, patientId) {
  return selectIsUnlocked(state) && selectRecord(state, 'patient', patientId) !== undefined;
}

/** Returns whether the patient's points, tracings, scenarios and reports may change. */
export function selectCanTrace(state, patientId) {
  return findSamplePatient(patientId) !== undefined || selectCanEditPatient(state, patientId);
}
