import {loadScenario, openApp} from './support/browser';
import {buildRoutes} from './support/patients';
import {waitForText} from './support/queries';
import {createResultsScenario} from './support/results';

const PATIENT = {id: 'zoe', label: 'Zoë', takenAt: '2024-03-01', sampleId: 'bianca'};

async function openInLocale(languageTag, scenario) {
  const page = await openApp();
  await loadScenario(page, {...scenario, switches: {languageTag}});
  return page;
}

it.each([
  ['en-US', 'Mar\u00a01,\u00a02024'],
  ['de-DE', '1.\u00a0März\u00a02024'],
])('writes an image date in %s as "%s"', async (languageTag, expectedText) => {
  const routes = buildRoutes(['patientDetail', {patientId: PATIENT.id}]);
  const page = await openInLocale(languageTag, {patients: [PATIENT], routes});
  expect(await waitForText(page, '2024')).toContain(expectedText);
});

it('writes the results with a decimal comma in de-DE', async () => {
  const page = await openInLocale('de-DE', createResultsScenario({systemId: 'steiner'}));
  await waitForText(page, /\d,\d°/);
  expect(await page.getByTestId('resultsScreen').innerText()).not.toMatch(/\d\.\d/);
});
