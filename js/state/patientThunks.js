import uuid from 'react-native-uuid';
import {computeMmPerPx} from '../core/patients/computeMmPerPx';
import {normalizeLabel, validatePatient} from '../core/patients/validatePatient';
import {EMPTY_CASEWORK, openPatient} from './casework';
import {createChildId, getChildIdPrefix} from './childIds';
import {createThunk} from './createThunk';
import {AppError} from './errors';
import {discardImage} from './imageThunks';
import {assertCanEditPatient, assertIsUnlocked} from './permissions';
import {deleteFilesWithPrefix, saveWithFiles, toFilePath} from './records/recordFiles';
import {parseRecordKey} from './records/recordFormat';
import {selectRecord, selectRecords, selectUnreadableRecords} from './records/recordsSlice';
import {deleteRecords, saveRecords} from './records/recordThunks';

const FILE_EXTENSIONS = {jpeg: 'jpg', png: 'png'};
const NO_CALIBRATION = {mmPerPx: null, calibPoints: null, calibrationDistanceMm: null};

/** Returns the patient `record` with the defined form `fields` applied. Throws the first validation error. */
function applyFields(record, fields) {
  const {
    label = record.label,
    sex = record.sex,
    birthDate = record.birthDate,
    takenAt = record.cephalogram.takenAt,
    isNaturalHeadPosition = record.cephalogram.isNaturalHeadPosition,
  } = fields;
  const [errorCode] = Object.values(validatePatient({label, sex, birthDate, takenAt}));
  if (errorCode) {
    throw new AppError(errorCode);
  }
  const cephalogram = {...record.cephalogram, takenAt: takenAt || null, isNaturalHeadPosition};
  return {...record, label: normalizeLabel(label), sex, birthDate: birthDate || null, cephalogram};
}

function applyCephalogram(record, changes) {
  return {...record, cephalogram: {...record.cephalogram, ...changes}};
}

function selectEditableRecord(state, patientId) {
  assertCanEditPatient(state, patientId);
  return selectRecord(state, 'patient', patientId);
}

const toPatientRecord = (value) => ({type: 'patient', id: value.id, value});

/** Stores `image`, then saves the result of `buildRecord()` with that image, no calibration and empty casework. */
function saveWithImage(patientId, image, buildRecord) {
  return async (dispatch, getState, {fileSystem}) => {
    const createPath = () => toFilePath(`${createChildId(patientId)}.${FILE_EXTENSIONS[image.format]}`);
    const paths = {imagePath: createPath(), thumbnailPath: createPath()};
    const files = [
      {sourceUri: image.uri, path: paths.imagePath},
      {sourceUri: image.thumbnailUri, path: paths.thumbnailPath},
    ];
    const cephalogram = {...paths, widthPx: image.widthPx, heightPx: image.heightPx, ...NO_CALIBRATION};
    await saveWithFiles(fileSystem, files, () => {
      const patientRecord = toPatientRecord(applyCephalogram(buildRecord(), cephalogram));
      return dispatch(saveRecords([patientRecord, {type: 'casework', id: patientId, value: EMPTY_CASEWORK}]));
    });
    await dispatch(discardImage(image));
  };
}

/** Saves a new patient with an `image` from `pickImage`. Resolves to the patient's id. */
export const createPatient = createThunk('patients/create', async ({image, ...fields}, {dispatch, getState}) => {
  assertIsUnlocked(getState());
  const id = uuid.v4();
  const defaults = {id, sex: 'U', createdAt: new Date().toISOString(), cephalogram: {isNaturalHeadPosition: false}};
  const record = applyFields(defaults, fields);
  if (!image) {
    throw new AppError('imageRequired');
  }
  await dispatch(saveWithImage(id, image, () => record));
  return id;
});

/** Changes the given fields. A new `image` also clears the calibration, points, tracings and scenarios. */
export const updatePatient = createThunk(
  'patients/update',
  async ({patientId, image, ...fields}, {dispatch, getState}) => {
    const buildRecord = () => applyFields(selectEditableRecord(getState(), patientId), fields);
    if (!image) {
      await dispatch(saveRecords([toPatientRecord(buildRecord())]));
      return;
    }
    // The casework is read first so that an unreadable one is not overwritten.
    await dispatch(openPatient(patientId));
    await dispatch(saveWithImage(patientId, image, buildRecord));
  },
);

function saveCalibration(patientId, calibration) {
  return (dispatch, getState) => {
    const record = applyCephalogram(selectEditableRecord(getState(), patientId), calibration);
    return dispatch(saveRecords([toPatientRecord(record)]));
  };
}

export const calibratePatient = createThunk('patients/calibrate', (options, {dispatch}) => {
  const {patientId, calibPoints, distanceMm} = options;
  const mmPerPx = computeMmPerPx(calibPoints, distanceMm);
  if (mmPerPx === null) {
    throw new AppError('calibrationInvalid', `calibPoints must differ and distanceMm (${distanceMm}) be positive.`);
  }
  const calibration = {mmPerPx, calibPoints: calibPoints.map(({x, y}) => ({x, y})), calibrationDistanceMm: distanceMm};
  return dispatch(saveCalibration(patientId, calibration));
});

export const clearCalibration = createThunk('patients/clearCalibration', (patientId, {dispatch}) =>
  dispatch(saveCalibration(patientId, NO_CALIBRATION)),
);

function selectReportReferences(state, patientId) {
  const readable = Object.keys(selectRecords(state, 'report')).map((id) => ({type: 'report', id}));
  const unreadable = selectUnreadableRecords(state).map(({key}) => parseRecordKey(key));
  return [...readable, ...unreadable].filter(({id}) => id.startsWith(getChildIdPrefix(patientId)));
}

/** Deletes every record, file and cached copy of the patient, readable or not. The caller checks the permission. */
export function deletePatientData(patientId) {
  return async (dispatch, getState, {fileSystem}) => {
    const references = [
      {type: 'patient', id: patientId},
      {type: 'casework', id: patientId},
    ];
    await dispatch(deleteRecords([...references, ...selectReportReferences(getState(), patientId)]));
    await Promise.allSettled([
      deleteFilesWithPrefix(fileSystem, getChildIdPrefix(patientId)),
      fileSystem.clearTemporaryFiles(),
    ]);
  };
}

export const deletePatient = createThunk('patients/delete', async (patientId, {dispatch, getState}) => {
  assertCanEditPatient(getState(), patientId);
  await dispatch(deletePatientData(patientId));
});
