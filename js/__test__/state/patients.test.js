import {selectAnalysis, selectCase} from '../../state/analysisSelectors';
import {EMPTY_CASEWORK, openPatient, selectCasework} from '../../state/casework';
import {selectPatient, selectUserPatients} from '../../state/patientSelectors';
import {calibratePatient, createPatient, deletePatient, updatePatient} from '../../state/patientThunks';
import {selectPatientReports, selectReport, shareReport} from '../../state/reports';
import {createSeededApp, prepareReport} from '../support/createSeededApp';
import {describeAppData} from '../support/describeAppData';
import {WRITE_OPERATIONS} from '../support/writeOperations';

const RULER_POINTS = [
  {x: 10, y: 10},
  {x: 70, y: 90},
];

let app;
let patientId;

beforeEach(async () => {
  app = await createSeededApp();
  patientId = app.patientId;
  await app.runThunk(openPatient(patientId));
});

it('gives a patient with only a label no age and an unspecified sex', async () => {
  expect(app.select(selectCase, await app.addPatient())).toMatchObject({ageYears: null, sex: 'U', mmPerPx: null});
});

it('refuses an image date before the stored birth date', async () => {
  const thunk = updatePatient({patientId, takenAt: '2009-01-01'});
  await expect(app.runThunk(thunk)).rejects.toMatchObject({code: 'imageDateBeforeBirth'});
});

it('clears a date and keeps the fields that an edit omits', async () => {
  await app.runThunk(updatePatient({patientId, birthDate: null}));
  expect(app.select(selectPatient, patientId)).toMatchObject({label: 'Zoë', sex: 'F', birthDate: null, ageYears: null});
});

it('saves the same image on a retry after full storage', async () => {
  const thunk = createPatient({label: 'Retry', image: await app.prepareImage()});
  app.services.setSwitches({isStorageFull: true});
  await expect(app.runThunk(thunk)).rejects.toMatchObject({code: 'storageFull'});
  app.services.setSwitches({isStorageFull: false});
  await app.runThunk(thunk);
  expect(app.select(selectUserPatients)).toHaveLength(2);
});

it('stores 0.1 mm per pixel for 10 mm over 100 pixels', async () => {
  await app.runThunk(calibratePatient({patientId, calibPoints: RULER_POINTS, distanceMm: 10}));
  expect(app.select(selectPatient, patientId).mmPerPx).toBe(0.1);
});

it.each([
  [RULER_POINTS, 0],
  [RULER_POINTS, -10],
  [RULER_POINTS, NaN],
  [[RULER_POINTS[0], RULER_POINTS[0]], 10],
])('refuses to calibrate %j as %d mm', async (calibPoints, distanceMm) => {
  const thunk = calibratePatient({patientId, calibPoints, distanceMm});
  await expect(app.runThunk(thunk)).rejects.toMatchObject({code: 'calibrationInvalid'});
});

it('updates lengths when the image is recalibrated', async () => {
  async function measureLength(distanceMm) {
    await app.runThunk(calibratePatient({patientId, calibPoints: RULER_POINTS, distanceMm}));
    const rows = Object.values(app.select(selectAnalysis, patientId, 'steiner').rowsById);
    return rows.find(({unit, value}) => unit === 'mm' && Math.abs(value) > 0).value;
  }
  expect((await measureLength(20)) / (await measureLength(10))).toBeCloseTo(2);
});

it('clears the calibration and casework with a replaced image, and keeps the reports', async () => {
  await app.runThunk(updatePatient({patientId, image: await app.prepareImage('cyrus')}));
  expect(app.select(selectPatient, patientId)).toMatchObject({mmPerPx: null, calibPoints: null});
  expect(app.select(selectCasework, patientId)).toEqual(EMPTY_CASEWORK);
  expect(app.select(selectPatientReports, patientId)).toHaveLength(1);
  expect(app.device.documents.getKeys()).toHaveLength(3);
});

it('deletes every record, file and shared copy of a patient', async () => {
  await app.runThunk(shareReport(app.reportId));
  await app.runThunk(deletePatient(patientId));
  expect(app.device.records.getKeys()).toEqual(['entitlement/turcica.unlock']);
  expect([app.device.documents.getKeys().length, app.device.temporaryFiles.size]).toEqual([0, 0]);
});

it('leaves samples and other patients as they were after a delete', async () => {
  await app.runThunk(await prepareReport(app, await app.addPatient()));
  await app.runThunk(await prepareReport(app, 'adam'));
  await app.runThunk(WRITE_OPERATIONS['place a point']({patientId: 'adam'}));
  const expectedData = await describeAppData(app);
  delete expectedData.patients[patientId];
  await app.runThunk(deletePatient(patientId));
  expect(await describeAppData(await app.restart())).toEqual(expectedData);
});

it('opens images and reports after the document directory has moved', async () => {
  const {select, services} = await app.restart({createUri: (path) => `file:///moved/${path}`});
  const uris = [select(selectPatient, patientId).imageUri, select(selectReport, app.reportId).uri];
  expect(uris).toEqual(Array(2).fill(expect.stringMatching(/^file:\/\/\/moved\//)));
  expect(await Promise.all(uris.map(services.fileSystem.getFileSize))).not.toContain(null);
});
