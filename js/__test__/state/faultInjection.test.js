import {selectUnreadableRecords} from '../../state/appSlice';
import {createSeededApp} from '../support/createSeededApp';
import {flushPromises} from '../support/createTestApp';
import {countReferencedFiles, describeAppData} from '../support/describeAppData';
import {PRACTICE_OPERATIONS, WRITE_OPERATIONS} from '../support/writeOperations';

const WRITE_METHODS = {
  keyValueStorage: ['setMany', 'removeMany'],
  fileSystem: ['storeFile', 'deleteFile', 'deleteTemporaryFile', 'clearTemporaryFiles'],
};

/** Routes each write of `services` through `runStep(stepIndex, write, methodName)`. */
function interceptWrites(services, runStep) {
  let stepCount = 0;
  for (const [serviceName, methodNames] of Object.entries(WRITE_METHODS)) {
    for (const methodName of methodNames) {
      const method = services[serviceName][methodName];
      services[serviceName][methodName] = (...values) => runStep(stepCount++, () => method(...values), methodName);
    }
  }
}

// Ids and timestamps differ between runs of an operation.
function maskGeneratedValues(data) {
  const sortById = (items) => Object.values(items).sort((a, b) => (a.label ?? '').localeCompare(b.label ?? ''));
  const text = JSON.stringify(data, (key, value) =>
    ['patients', 'reports', 'scenarios'].includes(key) ? sortById(value) : value,
  );
  return text.replace(/[\da-f]{8}-[\da-f-]{27}/g, 'ID').replace(/\d{4}-\d\d-\d\dT[\d:.]+Z/g, 'TIME');
}

async function runOperation(createThunk, runStep) {
  const app = await createSeededApp({practice: {attemptCount: 2}});
  const oldData = await describeAppData(app);
  const thunk = await createThunk(app);
  const methodNames = [];
  interceptWrites(app.services, (stepIndex, write, methodName) => {
    methodNames.push(methodName);
    return runStep(stepIndex, write);
  });
  const result = app.store.dispatch(thunk);
  await flushPromises();
  return {app, oldData, result, methodNames};
}

async function restartAndDescribe(app) {
  const restartedApp = await app.restart();
  const data = await describeAppData(restartedApp);
  expect(restartedApp.select(selectUnreadableRecords)).toEqual([]);
  expect(app.device.documents.getKeys()).toHaveLength(countReferencedFiles(data));
  expect(app.device.temporaryFiles.size).toBe(0);
  return data;
}

describe.each(Object.entries({...WRITE_OPERATIONS, ...PRACTICE_OPERATIONS}))('%s', (operationName, createThunk) => {
  let stepIndexes;
  let commitIndex;
  let newData;

  beforeAll(async () => {
    const {app, methodNames} = await runOperation(createThunk, (stepIndex, write) => write());
    stepIndexes = [...methodNames.keys()];
    commitIndex = methodNames.findIndex((methodName) => WRITE_METHODS.keyValueStorage.includes(methodName));
    newData = maskGeneratedValues(await describeAppData(app));
  });

  it('keeps the old state and reports an error when a step fails up to the commit', async () => {
    expect(commitIndex).toBeGreaterThanOrEqual(0);
    for (const failingIndex of stepIndexes.slice(0, commitIndex + 1)) {
      const {app, oldData, result} = await runOperation(createThunk, (stepIndex, write) =>
        stepIndex === failingIndex ? Promise.reject(new Error('I/O error')) : write(),
      );
      await expect(result.unwrap()).rejects.toMatchObject({code: 'saveFailed'});
      expect(await describeAppData(app)).toEqual(oldData);
      expect(app.device.documents.getKeys()).toHaveLength(countReferencedFiles(oldData));
      expect(await restartAndDescribe(app)).toEqual(oldData);
    }
  });

  it('keeps the new state when every step after the commit fails', async () => {
    const {app, result} = await runOperation(createThunk, (stepIndex, write) =>
      stepIndex > commitIndex ? Promise.reject(new Error('I/O error')) : write(),
    );
    await result.unwrap();
    expect(maskGeneratedValues(await restartAndDescribe(app))).toBe(newData);
  });

  it('leaves the old state or the new one when the app is killed before any step', async () => {
    for (const killIndex of stepIndexes) {
      const {app, oldData} = await runOperation(createThunk, (stepIndex, write) =>
        stepIndex >= killIndex ? new Promise(() => {}) : write(),
      );
      const expectedData = killIndex > commitIndex ? newData : maskGeneratedValues(oldData);
      expect(maskGeneratedValues(oldData)).not.toBe(newData);
      expect(maskGeneratedValues(await restartAndDescribe(app))).toBe(expectedData);
    }
  });
});
