import {placeLandmark} from '../../state/landmarkThunks';
import {selectUserPatients} from '../../state/patientSelectors';
import {createPopulatedDevice} from '../support/createPopulatedDevice';
import {createTestApp} from '../support/createTestApp';

const PATIENT_COUNT = 500;
const SQLITE_VARIABLE_LIMIT = 999;

let app;
let patientIds;
let launchBatches;

beforeAll(async () => {
  const populated = await createPopulatedDevice(PATIENT_COUNT);
  patientIds = populated.patientIds;
  const configureServices = ({keyValueStorage}) => jest.spyOn(keyValueStorage, 'getMany');
  app = await createTestApp({device: populated.device, configureServices});
  launchBatches = app.services.keyValueStorage.getMany.mock.calls.map(([keys]) => keys);
});

it('lists every patient', () => {
  expect(app.select(selectUserPatients)).toHaveLength(PATIENT_COUNT);
});

it('keeps every value under a hundredth of the 2 MB that Android can read', () => {
  const {records} = app.device;
  expect(Math.max(...records.getKeys().map((key) => Buffer.byteLength(records.get(key))))).toBeLessThan(20000);
});

it('reads no casework at launch', () => {
  expect(launchBatches.flat().filter((key) => key.startsWith('casework/'))).toEqual([]);
});

it("reads in batches within SQLite's variable limit", () => {
  expect(Math.max(...launchBatches.map((keys) => keys.length))).toBeLessThanOrEqual(SQLITE_VARIABLE_LIMIT);
});

it('writes one record, and leaves the patient list unchanged, to save a point', async () => {
  const [patientId] = patientIds;
  const patients = app.select(selectUserPatients);
  const setMany = jest.spyOn(app.services.keyValueStorage, 'setMany');
  await app.runThunk(placeLandmark({patientId, systemId: 'steiner', code: 'S', point: {x: 1, y: 2}}));
  expect(setMany.mock.calls).toEqual([[{[`casework/${patientId}`]: expect.any(String)}]]);
  expect(app.select(selectUserPatients)).toBe(patients);
});
