import {createRandom} from '../../../scripts/samples/raster/random';
import {placeLandmark, redoLandmark, undoLandmark} from '../../state/landmarkThunks';
import {selectUserPatients} from '../../state/patientSelectors';
import {selectPatientReports} from '../../state/reports';
import {selectScenarios} from '../../state/scenarios';
import {updateSettings} from '../../state/settings';
import {createSeededApp} from '../support/createSeededApp';
import {flushPromises} from '../support/createTestApp';
import {countReferencedFiles, describeAppData} from '../support/describeAppData';
import {WRITE_OPERATIONS} from '../support/writeOperations';

const ACTION_COUNT = 300;
const WRITE_FAILURE_RATE = 0.1;

const pickItem = (items, random) => items[Math.floor(random() * items.length)];

function placeRandomPoint({patientId, random}) {
  const code = pickItem(['S', 'N', 'A', 'B', 'Me'], random);
  return placeLandmark({patientId, systemId: 'steiner', code, point: {x: random() * 1500, y: random() * 1500}});
}

const OPERATIONS = [
  ...Object.values(WRITE_OPERATIONS),
  ...Array(5).fill(placeRandomPoint),
  WRITE_OPERATIONS['create a patient'],
  ({patientId}) => undoLandmark(patientId),
  ({patientId}) => redoLandmark(patientId),
  ({random}) => updateSettings({isLeftHanded: random() < 0.5}),
];

/** Delays each record write by a few ticks, so that actions overlap, and fails some. */
function makeStorageUnreliable(keyValueStorage, random) {
  for (const methodName of ['setMany', 'removeMany']) {
    const method = keyValueStorage[methodName];
    keyValueStorage[methodName] = async (argument) => {
      for (let tickCount = random() * 20; tickCount > 0; tickCount -= 1) {
        await Promise.resolve();
      }
      return random() < WRITE_FAILURE_RATE ? Promise.reject(new Error('I/O error')) : method(argument);
    };
  }
}

function createRandomAction(app, random) {
  const patientId = pickItem(['adam', ...app.select(selectUserPatients).map(({id}) => id)], random);
  const scenarioId = app.select(selectScenarios, patientId)[0]?.id;
  const reportId = app.select(selectPatientReports, patientId)[0]?.id;
  return pickItem(OPERATIONS, random)({...app, patientId, scenarioId, reportId, random});
}

it.each([1, 2, 3, 4, 5, 6, 7, 8])('stores exactly what random actions left on screen, seed %i', async (seed) => {
  const random = createRandom(`actions ${seed}`);
  const app = await createSeededApp();
  makeStorageUnreliable(app.services.keyValueStorage, random);

  const results = [];
  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
    results.push(app.store.dispatch(await createRandomAction(app, random)));
    if (random() < 0.4) {
      await flushPromises();
    }
  }
  const errorCodes = (await Promise.all(results)).map(({error}) => error?.code);
  const expectedData = await describeAppData(app);

  expect(errorCodes).toContain('saveFailed');
  expect(errorCodes).not.toContain('unexpected');
  expect(await describeAppData(await app.restart())).toEqual(expectedData);
  expect(app.device.documents.getKeys()).toHaveLength(countReferencedFiles(expectedData));
});
