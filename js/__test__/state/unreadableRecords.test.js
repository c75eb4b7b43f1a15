import {selectAppStatus, selectUnreadableRecords, startApp} from '../../state/appSlice';
import {openPatient, selectCaseworkStatus} from '../../state/casework';
import {selectUserPatients} from '../../state/patientSelectors';
import {deletePatient} from '../../state/patientThunks';
import {updateSettings} from '../../state/settings';
import {createSeededApp} from '../support/createSeededApp';
import {WRITE_OPERATIONS} from '../support/writeOperations';

const UNREADABLE_VALUES = [
  ['{"formatVersion":1,"val', 'damaged'],
  ['', 'damaged'],
  ['null', 'damaged'],
  ['{"formatVersion":1,"value":{}}', 'damaged'],
  ['{"formatVersion":2,"value":{}}', 'newerVersion'],
];

let app;

beforeEach(async () => {
  app = await createSeededApp();
});

async function restartWithRecord(key, text) {
  await app.device.records.setMany([[key, text]]);
  return app.restart();
}

function failReadsOf(key) {
  return ({keyValueStorage}) => {
    const {getMany} = keyValueStorage;
    keyValueStorage.getMany = (keys) => (keys.includes(key) ? Promise.reject(new Error('Row too big')) : getMany(keys));
  };
}

describe.each(UNREADABLE_VALUES)('the stored value %j', (text, expectedReason) => {
  it(`is reported as ${expectedReason} without hiding other patients`, async () => {
    const {select} = await restartWithRecord('patient/other', text);
    expect(select(selectUnreadableRecords)).toEqual([{key: 'patient/other', reason: expectedReason}]);
    expect(select(selectUserPatients)).toHaveLength(1);
  });

  it("keeps its patient's files", async () => {
    await restartWithRecord(`patient/${app.patientId}`, text);
    expect(app.device.documents.getKeys()).toHaveLength(3);
  });

  it.each(['place a point', 'replace the image'])('is not overwritten by an attempt to %s', async (operationName) => {
    const key = `casework/${app.patientId}`;
    const restartedApp = await restartWithRecord(key, text);
    const thunk = await WRITE_OPERATIONS[operationName]({...restartedApp, patientId: app.patientId});
    await expect(restartedApp.runThunk(thunk)).rejects.toMatchObject({code: 'recordUnreadable'});
    expect(app.device.records.get(key)).toBe(text);
  });
});

it.each([{}, {'casework/adam': null}])('takes the storage reply %j for an absent record', async (reply) => {
  jest.spyOn(app.services.keyValueStorage, 'getMany').mockResolvedValueOnce(reply);
  await app.runThunk(openPatient('adam'));
  expect(app.select(selectCaseworkStatus, 'adam')).toBe('ready');
});

it('does not overwrite unreadable settings', async () => {
  const {runThunk} = await restartWithRecord('settings/app', '{');
  await expect(runThunk(updateSettings({isLeftHanded: true}))).rejects.toMatchObject({code: 'recordUnreadable'});
});

it('keeps the records and files of a type that it does not know', async () => {
  await app.device.documents.setMany([['records/photo.jpg', Uint8Array.of(1)]]);
  await restartWithRecord('photo/1', '{}');
  expect([app.device.records.get('photo/1'), app.device.documents.get('records/photo.jpg')]).not.toContain(undefined);
});

it('loads the other records of a batch whose read fails', async () => {
  const key = `report/${app.reportId}`;
  const {select} = await app.restart({configureServices: failReadsOf(key)});
  expect(select(selectUnreadableRecords)).toEqual([{key, reason: 'readFailed'}]);
  expect(select(selectUserPatients)).toHaveLength(1);
  expect(app.device.documents.getKeys()).toHaveLength(3);
});

it('opens a patient on the second attempt after a failed read', async () => {
  jest.spyOn(app.services.keyValueStorage, 'getMany').mockRejectedValueOnce(new Error('Database is locked'));
  await app.runThunk(openPatient(app.patientId));
  expect(app.select(selectCaseworkStatus, app.patientId)).toBe('unreadable');
  await app.runThunk(openPatient(app.patientId));
  expect(app.select(selectCaseworkStatus, app.patientId)).toBe('ready');
});

it('deletes no file when the launch fails, and starts on a retry', async () => {
  const configureServices = ({keyValueStorage}) =>
    jest.spyOn(keyValueStorage, 'getAllKeys').mockRejectedValueOnce(new Error('Database is locked'));
  const {select, runThunk} = await app.restart({configureServices});
  expect([select(selectAppStatus), app.device.documents.getKeys().length]).toEqual(['failed', 3]);
  await runThunk(startApp());
  expect([select(selectAppStatus), select(selectUserPatients).length]).toEqual(['ready', 1]);
});

it('deletes an unreadable report with its patient', async () => {
  const {runThunk} = await restartWithRecord(`report/${app.reportId}`, '{');
  await runThunk(deletePatient(app.patientId));
  expect(app.device.records.getKeys().filter((key) => key.includes(app.patientId))).toEqual([]);
  expect(app.device.documents.getKeys()).toEqual([]);
});
