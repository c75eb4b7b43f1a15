import {selectAutosaveError} from '../../state/appSlice';
import {openPatient} from '../../state/casework';
import {selectLandmarks, selectPoints, selectRedoCode, selectUndoCode} from '../../state/landmarkSelectors';
import {markLandmarkNotVisible, placeLandmark, redoLandmark, undoLandmark} from '../../state/landmarkThunks';
import {createTestApp} from '../support/createTestApp';

const patientId = 'adam';
const createPlacement = (code, x, systemId = 'steiner') => placeLandmark({patientId, systemId, code, point: {x, y: 0}});

let app;

beforeEach(async () => {
  app = await createTestApp();
  await app.runThunk(openPatient(patientId));
});

it('shows a point before it is stored', () => {
  app.store.dispatch(createPlacement('S', 1.5));
  expect(app.select(selectPoints, patientId)).toEqual({S: {x: 1.5, y: 0}});
});

it('keeps stored points when several are placed before the patient has been opened', async () => {
  await app.runThunk(createPlacement('S', 1));
  const {runThunk, select} = await app.restart();
  await Promise.all([runThunk(createPlacement('N', 2)), runThunk(createPlacement('A', 3))]);
  expect(Object.keys(select(selectPoints, patientId))).toEqual(['S', 'N', 'A']);
});

it('remembers the system that first placed a point', async () => {
  await app.runThunk(createPlacement('S', 1, 'steiner'));
  await app.runThunk(createPlacement('S', 2, 'downs'));
  expect(app.select(selectLandmarks, patientId).S).toMatchObject({point: {x: 2}, systemId: 'steiner'});
});

it('undoes a move, then the placement', async () => {
  await app.runThunk(createPlacement('S', 1));
  await app.runThunk(createPlacement('S', 2));
  await app.runThunk(undoLandmark(patientId));
  expect(app.select(selectPoints, patientId)).toEqual({S: {x: 1, y: 0}});
  await app.runThunk(undoLandmark(patientId));
  expect([app.select(selectPoints, patientId), app.select(selectUndoCode, patientId)]).toEqual([{}, null]);
});

it('redoes an undone step and names its landmark', async () => {
  await app.runThunk(createPlacement('S', 1));
  await app.runThunk(undoLandmark(patientId));
  expect(await app.runThunk(redoLandmark(patientId))).toBe('S');
  expect(app.select(selectPoints, patientId)).toEqual({S: {x: 1, y: 0}});
});

it('cannot redo after a new edit', async () => {
  await app.runThunk(createPlacement('S', 1));
  await app.runThunk(undoLandmark(patientId));
  await app.runThunk(createPlacement('N', 2));
  expect(app.select(selectRedoCode, patientId)).toBeNull();
});

it('restores a point when "not visible" is undone', async () => {
  await app.runThunk(createPlacement('S', 1));
  await app.runThunk(markLandmarkNotVisible({patientId, systemId: 'steiner', code: 'S'}));
  expect(app.select(selectPoints, patientId)).toEqual({});
  await app.runThunk(undoLandmark(patientId));
  expect(app.select(selectPoints, patientId)).toEqual({S: {x: 1, y: 0}});
});

it('rolls back every unsaved point and its undo step when storage is full', async () => {
  app.services.setSwitches({isStorageFull: true});
  await Promise.all([app.store.dispatch(createPlacement('S', 1)), app.store.dispatch(createPlacement('N', 2))]);
  expect(app.select(selectPoints, patientId)).toEqual({});
  expect(app.select(selectUndoCode, patientId)).toBeNull();
  expect(app.select(selectAutosaveError)).toBe('storageFull');
});

it('refuses a coordinate that JSON cannot hold', async () => {
  await expect(app.runThunk(createPlacement('S', NaN))).rejects.toMatchObject({code: 'valueInvalid'});
});
