import {getSystem} from '../../catalog/systems';
import {selectAnalysis} from '../../state/analysisSelectors';
import {openPatient} from '../../state/casework';
import {selectPoints} from '../../state/landmarkSelectors';
import {markLandmarkNotVisible, placeLandmark} from '../../state/landmarkThunks';
import {saveScenario, selectScenarios} from '../../state/scenarios';
import {updateSettings} from '../../state/settings';
import {selectSharingSystemIds, selectTracing, selectTracings} from '../../state/tracingSelectors';
import {resetTracing, setOptionalGroups, setResumeCode, startTracing} from '../../state/tracingThunks';
import {createTestApp} from '../support/createTestApp';

jest.mock('../../catalog/systems', () => {
  const catalog = jest.requireActual('../../catalog/systems');
  const testSystems = [
    {id: 'first', requiredLandmarkCodes: ['S', 'N', 'A'], optionalGroups: [{id: 'chin', landmarkCodes: ['Me']}]},
    {id: 'second', requiredLandmarkCodes: ['N', 'B'], optionalGroups: []},
  ];
  return {...catalog, getSystem: (id) => testSystems.find((system) => system.id === id) ?? catalog.getSystem(id)};
});

const patientId = 'adam';
const first = {patientId, systemId: 'first'};
const second = {patientId, systemId: 'second'};

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function placePoints(target, codes) {
  for (const code of codes) {
    await app.runThunk(placeLandmark({...target, code, point: {x: 1, y: 2}}));
  }
}

const getPlacedCodes = () => Object.keys(app.select(selectPoints, patientId));

it('counts points that another system placed', async () => {
  await placePoints(first, ['S', 'N']);
  expect(app.select(selectTracing, patientId, 'second')).toMatchObject({
    isStarted: false,
    placedCount: 1,
    requiredCount: 2,
    missingCodes: ['B'],
  });
});

it('is complete when each required landmark is placed or not visible', async () => {
  await placePoints(first, ['S', 'N']);
  expect(app.select(selectTracing, patientId, 'first').status).toBe('in_progress');
  await app.runThunk(markLandmarkNotVisible({...first, code: 'A'}));
  expect(app.select(selectTracing, patientId, 'first').status).toBe('complete');
});

it('prompts for a chosen optional group without requiring it', async () => {
  await placePoints(first, getSystem('first').requiredLandmarkCodes);
  await app.runThunk(setOptionalGroups({...first, optionalGroupIds: ['chin']}));
  expect(app.select(selectTracing, patientId, 'first')).toMatchObject({status: 'complete', missingCodes: ['Me']});
});

it('resumes at the same prompt after a restart', async () => {
  await app.runThunk(setResumeCode({...first, code: 'A'}));
  const {runThunk, select} = await app.restart();
  await runThunk(openPatient(patientId));
  expect(select(selectTracing, patientId, 'first').resumeCode).toBe('A');
});

describe('resetting a tracing that shares a point', () => {
  beforeEach(async () => {
    await placePoints(first, ['S', 'N', 'A', 'Go']);
    await app.runThunk(startTracing(second));
    await placePoints(second, ['B']);
  });

  it('names the sharing system', () => {
    expect(app.select(selectSharingSystemIds, patientId, 'first')).toEqual(['second']);
  });

  it('can keep the shared point', async () => {
    await app.runThunk(resetTracing({...first, keepSharedPoints: true}));
    expect(getPlacedCodes()).toEqual(['N', 'B']);
  });

  it('can remove the shared point', async () => {
    await app.runThunk(resetTracing({...first, keepSharedPoints: false}));
    expect(getPlacedCodes()).toEqual(['B']);
  });

  it("leaves the other system's tracing and scenario only", async () => {
    await app.runThunk(saveScenario({...first, name: 'Removed', moves: []}));
    await app.runThunk(saveScenario({...second, name: 'Kept', moves: []}));
    await app.runThunk(resetTracing(first));
    expect(app.select(selectTracings, patientId)).toMatchObject([{systemId: 'second'}]);
    expect(app.select(selectScenarios, patientId)).toMatchObject([{name: 'Kept'}]);
  });
});

it("analyses a sample's reference points apart from the user's", () => {
  const getSna = (isReference) => app.select(selectAnalysis, patientId, 'steiner', isReference).rowsById.sna.value;
  expect([getSna(true), getSna(false)]).toEqual([expect.any(Number), null]);
});

it('does not recompute an analysis after unrelated changes', async () => {
  await placePoints(first, ['S']);
  const analysis = app.select(selectAnalysis, patientId, 'steiner');
  await app.runThunk(updateSettings({isLeftHanded: true}));
  await app.runThunk(setResumeCode({...first, code: 'A'}));
  expect(app.select(selectAnalysis, patientId, 'steiner')).toBe(analysis);
});
