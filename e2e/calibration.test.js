import {getSample} from '../js/catalog/samples';
import {measureDistance} from '../js/core/geometry/vectors';
import {openApp} from './support/browser';
import {buildRoutes, OWN_PATIENT} from './support/patients';
import {getControl, pressControl, waitForText} from './support/queries';
import {addPatient, createStripedImage, readCephalogram} from './support/tracing';
import {createViewerInput} from './support/viewerInput';

function openCalibration({isCalibrated = true, tracings} = {}) {
  const routes = buildRoutes(['patientDetail', {patientId: 'p1'}], ['calibration', {patientId: 'p1'}]);
  return openApp({scenario: {patients: [{...OWN_PATIENT, isCalibrated}], tracings, routes}});
}

const fillDistance = (page, text) => getControl(page, 'Distance in mm', 'textbox').fill(text);

async function leaveByControl(page, controlName) {
  await pressControl(page, controlName);
  await page.getByTestId('calibrationScreen').waitFor({state: 'detached'});
}

test('acceptance check 3: a 10 mm ruler over 100 pixels of a PNG gives 0.1 mm per pixel', async () => {
  const page = await openApp({scenario: {isUnlocked: true}});
  await addPatient(page, await createStripedImage(1200, 1500));
  const {finger, locate} = await createViewerInput(page);
  await finger.tapPoint(await locate({x: 500, y: 400}));
  await waitForText(page, 'Mark a second tick');
  await finger.tapPoint(await locate({x: 600, y: 400}));
  await waitForText(page, 'Use a longer span');
  await leaveByControl(page, 'Save');

  expect((await readCephalogram(page)).mmPerPx).toBeCloseTo(0.1, 4);
  expect(await page.getByTestId('patientDetailScreen').isVisible()).toBe(true);
});

test.each(['10,5', '10.5'])('the distance "%s" recalibrates to 10.5 mm', async (text) => {
  const page = await openCalibration();
  await fillDistance(page, text);
  await leaveByControl(page, 'Save');
  expect((await readCephalogram(page)).mmPerPx).toBeCloseTo(
    10.5 / measureDistance(...getSample('adam').calibPoints),
    8,
  );
});

test('a distance that is not one positive number is refused', async () => {
  const page = await openCalibration();
  const cephalogram = await readCephalogram(page);
  for (const text of ['', '0', '-5', '1,2,3']) {
    await fillDistance(page, text);
    await pressControl(page, 'Save');
    await waitForText(page, 'Enter one number above 0');
  }
  expect(await readCephalogram(page)).toEqual(cephalogram);
});

test('a distance that makes S–N implausible is queried', async () => {
  const page = await openCalibration({tracings: [{patientId: 'p1', systemId: 'steiner', pointCount: 2}]});
  await fillDistance(page, String(1.6 * getSample('adam').calibLengthMm));
  expect(await waitForText(page, 'S–N measures')).toContain('unusually long');
});

test('skipping leaves the patient uncalibrated', async () => {
  const page = await openCalibration({isCalibrated: false});
  await leaveByControl(page, 'Skip');
  expect((await readCephalogram(page)).mmPerPx).toBeNull();
});

test('going back with an unsaved distance asks first', async () => {
  const page = await openCalibration();
  await fillDistance(page, '45');
  await pressControl(page, 'Back');
  expect(await page.getByRole('alertdialog').innerText()).toContain('Discard your changes?');
});

test('a calibration can be removed', async () => {
  const page = await openCalibration();
  await pressControl(page, 'Remove');
  await page.getByRole('alertdialog').getByRole('button', {name: 'Remove'}).click();
  await page.getByTestId('calibrationScreen').waitFor({state: 'detached'});
  expect((await readCephalogram(page)).mmPerPx).toBeNull();
});
