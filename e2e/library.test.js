import {buildReference} from '../js/catalog/analysis';
import {getLandmark} from '../js/catalog/landmarks';
import {getMeasurement} from '../js/catalog/measurements';
import {SYSTEMS} from '../js/catalog/systems';
import {loadScenario, openApp, restartApp} from './support/browser';
import {buildRoutes, fillSearch, scrollToMeasurement} from './support/patients';
import {getControl, pressControl} from './support/queries';

const getNormTexts = ({text, table}) => (table ? table.rows.flat() : [text].filter(Boolean));

it('acceptance check 12: the McNamara reference shows definitions and mean ± SD values', async () => {
  const page = await openApp({scenario: {routes: buildRoutes(['systemPicker', {patientId: 'adam'}])}});
  await pressControl(page, 'About McNamara');
  const cardText = await (await scrollToMeasurement(page, 'midfacialLength')).innerText();
  expect(cardText).toContain(getMeasurement('midfacialLength').definition);
  expect(cardText).toMatch(/91(\.0)?\s±\s4\.3/);
});

it('opens the reference of every system from the library, with its definitions and norms', async () => {
  const page = await openApp();
  for (const system of SYSTEMS) {
    await loadScenario(page, {routes: buildRoutes(['library'])});
    await page.getByTestId(`libraryRow-${system.id}`).click();
    const measurements = buildReference(system, {}).groups[0].measurements.slice(0, 3);
    for (const {measurementId, definition, norms} of measurements) {
      const cardText = await page.getByTestId(`measurement-${measurementId}`).innerText();
      [definition, ...norms.flatMap(getNormTexts)].forEach((text) => expect(cardText).toContain(text));
    }
  }
});

it('leads from a landmark code in a reference to its name and definition', async () => {
  const page = await openApp({scenario: {routes: buildRoutes(['systemReference', {systemId: 'steiner'}])}});
  await page.getByTestId('measurement-sna').getByRole('button').click();
  await pressControl(page, 'N Nasion');
  expect(await page.getByTestId('landmarkScreen').innerText()).toContain(getLandmark('N').description);
});

it('finds a landmark in the glossary by its code', async () => {
  const page = await openApp({scenario: {routes: buildRoutes(['glossary'])}});
  await fillSearch(page, 'pog');
  await pressControl(page, 'Pogonion, Pog');
  expect(await page.getByTestId('landmarkScreen').innerText()).toContain(getLandmark('Pog').description);
});

it('keeps a changed setting after a restart', async () => {
  const page = await openApp({scenario: {routes: buildRoutes(['settings'])}});
  await pressControl(page, /Left-handed loupe/, 'switch');
  await page.waitForFunction(() => window.preview.readRecords()['settings/app']?.isLeftHanded);
  await restartApp(page);
  await pressControl(page, 'Settings');
  expect(await getControl(page, /Left-handed loupe/, 'switch').isChecked()).toBe(true);
});
