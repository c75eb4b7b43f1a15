import {selectUnreadableRecords} from '../../state/appSlice';
import {openPatient, selectCaseworkStatus} from '../../state/casework';
import {selectUserPatients} from '../../state/patientSelectors';
import {selectPracticeStatus} from '../../state/practice';
import {selectSettings, updateSettings} from '../../state/settings';
import {
  deleteUnreadableRecord,
  retryUnreadableRecord,
  selectUnreadableRecordDetails,
} from '../../state/unreadableRecords';
import {createSeededApp} from '../support/createSeededApp';
import {createTestApp} from '../support/createTestApp';

const DAMAGED_TEXT = '{';
const NEWER_TEXT = '{"formatVersion":2,"value":{}}';

let app;

beforeEach(async () => {
  app = await createSeededApp();
});

async function restartWithRecord({device, restart}, key, text = DAMAGED_TEXT) {
  await device.records.setMany([[key, text]]);
  return restart();
}

it('lets settings be saved again', async () => {
  const {runThunk, select} = await restartWithRecord(app, 'settings/app');
  await runThunk(deleteUnreadableRecord('settings/app'));
  await runThunk(updateSettings({isLeftHanded: true}));
  expect(select(selectSettings).isLeftHanded).toBe(true);
});

it('lets a sample be traced again, without the unlock', async () => {
  const {runThunk, select} = await restartWithRecord(await createTestApp(), 'casework/adam');
  await runThunk(openPatient('adam'));
  await runThunk(deleteUnreadableRecord('casework/adam'));
  expect(select(selectCaseworkStatus, 'adam')).toBe('ready');
});

it('lets practice start again', async () => {
  const {runThunk, select} = await restartWithRecord(app, 'practiceSchedule/learner');
  await runThunk(deleteUnreadableRecord('practiceSchedule/learner'));
  expect(select(selectPracticeStatus)).toBe('ready');
});

it("keeps the patient's image and reports when their casework is deleted", async () => {
  const key = `casework/${app.patientId}`;
  const {runThunk} = await restartWithRecord(app, key);
  await runThunk(deleteUnreadableRecord(key));
  expect([app.device.records.get(key), app.device.documents.getKeys().length]).toEqual([undefined, 3]);
});

it('deletes every record and file of an unreadable patient', async () => {
  const key = `patient/${app.patientId}`;
  const {runThunk} = await restartWithRecord(app, key);
  await runThunk(deleteUnreadableRecord(key));
  expect(app.device.records.getKeys().filter((storedKey) => storedKey.includes(app.patientId))).toEqual([]);
  expect(app.device.documents.getKeys()).toEqual([]);
});

it('deletes only the PDF of an unreadable report', async () => {
  const key = `report/${app.reportId}`;
  const {runThunk} = await restartWithRecord(app, key);
  await runThunk(deleteUnreadableRecord(key));
  expect(app.device.documents.getKeys().map((path) => path.split('.').pop())).toEqual(['jpg', 'jpg']);
});

it("names a report's patient", async () => {
  const {select} = await restartWithRecord(app, `report/${app.reportId}`);
  expect(select(selectUnreadableRecordDetails)).toMatchObject([{type: 'report', patientLabel: 'Zoë'}]);
});

it.each([
  ['a retry', retryUnreadableRecord],
  ['a deletion', deleteUnreadableRecord],
])('opens and keeps a record that has become readable by the time of %s', async (description, createThunk) => {
  const key = `patient/${app.patientId}`;
  const readableText = app.device.records.get(key);
  const {runThunk, select} = await restartWithRecord(app, key);
  await app.device.records.setMany([[key, readableText]]);
  await runThunk(createThunk(key));
  expect([select(selectUserPatients).length, app.device.records.get(key)]).toEqual([1, readableText]);
});

it('refuses to delete a record of a newer format version', async () => {
  const {runThunk} = await restartWithRecord(app, 'settings/app', NEWER_TEXT);
  await expect(runThunk(deleteUnreadableRecord('settings/app'))).rejects.toMatchObject({code: 'recordUnreadable'});
  expect(app.device.records.get('settings/app')).toBe(NEWER_TEXT);
});

it("refuses to delete a user patient's record without the unlock", async () => {
  const {runThunk} = await restartWithRecord(await createTestApp(), 'patient/other');
  await expect(runThunk(deleteUnreadableRecord('patient/other'))).rejects.toMatchObject({code: 'locked'});
});

it('still lists the record when its deletion fails', async () => {
  const {runThunk, select, services} = await restartWithRecord(app, 'settings/app');
  jest.spyOn(services.keyValueStorage, 'removeMany').mockRejectedValueOnce(new Error('I/O error'));
  await expect(runThunk(deleteUnreadableRecord('settings/app'))).rejects.toMatchObject({code: 'saveFailed'});
  expect(select(selectUnreadableRecords)).toEqual([{key: 'settings/app', reason: 'damaged'}]);
});
