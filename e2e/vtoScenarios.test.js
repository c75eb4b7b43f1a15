import {openApp, restartApp} from './support/browser';
import {getControl, pressControl, waitForText} from './support/queries';
import {createVtoScenario, readField, typeValue} from './support/vto';

const MOVES = [{segment: 'mandible', dxMm: 3, dyMm: 0, rotDeg: 0}];
const OWN_PATIENT = {id: 'own', label: 'Maria Keller', sampleId: 'bianca', isCalibrated: true};

function openSavedScenario({patientId = 'bianca', params = {scenarioId: 'saved'}, ...scenario} = {}) {
  const scenarios = [{id: 'saved', patientId, systemId: 'steiner', name: 'Advance', moves: MOVES}];
  return openApp({scenario: {...createVtoScenario({patientId, params}), scenarios, ...scenario}});
}

const readCasework = (page) => page.evaluate(async () => (await window.preview.readRecords())['casework/bianca']);

async function readScenarios(page) {
  return Object.values((await readCasework(page)).scenarios).map(({name, moves}) => [name, moves[0].dxMm]);
}

async function submitName(page, name) {
  await getControl(page, 'Name', 'textbox').fill(name);
  await pressControl(page, 'Save');
}

async function saveAs(page, name) {
  await pressControl(page, 'Save');
  await submitName(page, name);
  await waitForText(page, 'Scenario saved');
}

it('reopens a saved scenario after a restart', async () => {
  const page = await openApp({scenario: createVtoScenario()});
  await typeValue(page, 'Forward', '4,5');
  await saveAs(page, 'Twin block');
  await restartApp(page);
  await pressControl(page, /^Bianca/);
  await pressControl(page, /^Steiner/);
  await pressControl(page, 'VTO');
  await pressControl(page, 'Scenarios');
  await pressControl(page, 'Open Twin block');
  expect(await readField(page, 'dxMm')).toBe(4.5);
});

it('leaves the original landmarks untouched', async () => {
  const page = await openApp({scenario: createVtoScenario()});
  const {landmarks} = await readCasework(page);
  await typeValue(page, 'Forward', '6');
  await saveAs(page, 'Advance');
  expect((await readCasework(page)).landmarks).toEqual(landmarks);
});

it('replaces the open scenario under the same name', async () => {
  const page = await openSavedScenario();
  await pressControl(page, 'Increase: Forward');
  await saveAs(page, 'Advance');
  expect(await readScenarios(page)).toEqual([['Advance', 3.5]]);
});

it('saves beside the open scenario under another name', async () => {
  const page = await openSavedScenario();
  await pressControl(page, 'Increase: Forward');
  await saveAs(page, 'Further');
  expect(await readScenarios(page)).toEqual([
    ['Advance', 3],
    ['Further', 3.5],
  ]);
});

it('renames a scenario', async () => {
  const page = await openSavedScenario();
  await pressControl(page, 'Scenarios');
  await pressControl(page, 'Rename Advance');
  await submitName(page, 'Surgery');
  await getControl(page, 'Open Surgery').waitFor();
  expect(await readScenarios(page)).toEqual([['Surgery', 3]]);
});

it('deletes a scenario after a confirmation', async () => {
  const page = await openSavedScenario();
  await pressControl(page, 'Scenarios');
  await pressControl(page, 'Delete Advance');
  await pressControl(page, 'Delete');
  await waitForText(page, 'No saved scenarios');
  expect(await readScenarios(page)).toEqual([]);
});

it('keeps the name and the moves when storage is full', async () => {
  const page = await openApp({scenario: {...createVtoScenario(), switches: {isStorageFull: true}}});
  await pressControl(page, 'Increase: Forward');
  await pressControl(page, 'Save');
  await submitName(page, 'Advance');
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await page.evaluate(() => window.preview.setSwitches({isStorageFull: false}));
  await pressControl(page, 'Save');
  await waitForText(page, 'Scenario saved');
  expect(await readScenarios(page)).toEqual([['Advance', 0.5]]);
});

it('asks before leaving with unsaved moves', async () => {
  const page = await openApp({scenario: createVtoScenario()});
  await pressControl(page, 'Increase: Forward');
  await pressControl(page, 'Back');
  await pressControl(page, 'Keep editing');
  expect(await readField(page, 'dxMm')).toBe(0.5);
  await pressControl(page, 'Back');
  await pressControl(page, 'Discard');
  await page.getByTestId('vtoScreen').waitFor({state: 'detached'});
});

it('marks the open scenario as edited when its only move is set to zero', async () => {
  const page = await openSavedScenario();
  await typeValue(page, 'Forward', '0');
  expect(await waitForText(page, /^Advance/)).toBe('Advance (edited)');
});

it('undoes a reset', async () => {
  const page = await openSavedScenario();
  await pressControl(page, 'Reset');
  await pressControl(page, 'Undo');
  expect(await readField(page, 'dxMm')).toBe(3);
});

it('keeps the scenarios of the user’s points apart from the reference points', async () => {
  const page = await openSavedScenario({params: {isReference: true}});
  await pressControl(page, 'Scenarios');
  expect(await page.getByTestId('vtoScenarios').innerText()).toContain('No saved scenarios');
});

it('lets a view-only patient’s moves be tried but not saved', async () => {
  const page = await openSavedScenario({patientId: 'own', patients: [OWN_PATIENT], isRevoked: true});
  await pressControl(page, 'Increase: Forward');
  expect([await readField(page, 'dxMm'), await getControl(page, 'Save').count()]).toEqual([3.5, 0]);
});

it('hands a scenario to Export', async () => {
  const page = await openSavedScenario();
  await pressControl(page, 'Scenarios');
  await pressControl(page, 'Export Advance');
  expect(await page.getByTestId('exportScreen').innerText()).toContain('Advance');
});
