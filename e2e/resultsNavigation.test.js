import {openApp} from './support/browser';
import {getControl, pressControl, waitForScreen} from './support/queries';
import {createResultsScenario, showInList} from './support/results';
import {waitForPrompt} from './support/tracing';

/** Opens Results on a patient of the user's, above that patient's details. */
function openOwnResults(patient, tracing) {
  const scenario = createResultsScenario({patientId: 'own', ...tracing});
  const [homeRoute, resultsRoute] = scenario.routes;
  const routes = [homeRoute, {name: 'patientDetail', params: {patientId: 'own'}}, resultsRoute];
  const patients = [{id: 'own', label: 'Maria', sampleId: 'bianca', isCalibrated: true, ...patient}];
  return openApp({scenario: {...scenario, routes, patients, isUnlocked: true}, reducedMotion: 'reduce'});
}

async function leaveScreen(page, routeName) {
  const screen = page.getByTestId(`${routeName}Screen`);
  await screen
    .getByRole('button', {name: /^(Back|Close)$/})
    .first()
    .click();
  await screen.waitFor({state: 'detached'});
}

async function pressRemedy(page, measurementId, name) {
  const row = await showInList(page, 'resultsTable', `resultRow-${measurementId}`);
  await row.getByRole('button', {name}).click();
}

it('returns to Results from VTO, Export, the comparison and the reference', async () => {
  const scenario = {...createResultsScenario({systemId: 'steiner'}), isUnlocked: true};
  const page = await openApp({scenario, reducedMotion: 'reduce'});
  const routeNames = {
    VTO: 'vto',
    'Export PDF': 'export',
    'Compare with the reference': 'comparison',
    Reference: 'systemReference',
  };
  for (const [label, routeName] of Object.entries(routeNames)) {
    await pressControl(page, label);
    await leaveScreen(page, routeName);
    await waitForScreen(page, 'results');
  }
  expect(page.errorMessages).toEqual([]);
});

it('returns to Results from the calibration that an uncalibrated row opens', async () => {
  const page = await openOwnResults({isCalibrated: false}, {systemId: 'steiner'});
  await pressRemedy(page, 'u1ToNaDistance', /^Calibrate/);
  await leaveScreen(page, 'calibration');
  expect(await page.getByTestId('resultRow-u1ToNaDistance').innerText()).toContain('uncalibrated');
});

it('shows the angles to the true vertical after the head position is switched on', async () => {
  const page = await openOwnResults(
    {isNaturalHeadPosition: false},
    {systemId: 'posture-growth-class', isFullyTraced: true},
  );
  await pressRemedy(page, 'cvtHor', /^Head position/);
  await getControl(page, /natural head position/i, 'switch').click();
  await pressControl(page, /^Save/);
  await page.getByTestId('patientEditorScreen').waitFor({state: 'detached'});
  expect(await page.getByTestId('resultRow-cvtHor').innerText()).toMatch(/\d\.\d°[^]*Normal/);
});

it('prompts for the same missing point each time that its row is followed', async () => {
  const page = await openOwnResults({}, {systemId: 'steiner', omittedCodes: ['A']});
  await pressRemedy(page, 'sna', /^Place the point/);
  await waitForPrompt(page, 'A');
  await pressControl(page, /^Previous/);
  await pressControl(page, 'Preview results');
  await pressRemedy(page, 'sna', /^Place the point/);
  await waitForPrompt(page, 'A');
  await leaveScreen(page, 'tracing');
  expect(await page.getByTestId('patientDetailScreen').isVisible()).toBe(true);
});
