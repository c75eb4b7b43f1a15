import {measureDistance} from '../js/core/geometry/vectors';
import {HOLD_DURATION_MS} from '../js/core/viewer/gestureMachine';
import {openApp, restartApp} from './support/browser';
import {pressControl, waitForText} from './support/queries';
import {openTracing, readLoupeBox, readStoredPoints, waitForPrompt} from './support/tracing';
import {offsetPoint} from './support/viewerInput';

// With the guided view off, only the test's own input can move the image.
async function openTablet(inputMode) {
  const page = await openApp({device: 'tablet'});
  const input = await openTracing(page, {pointCount: 0}, {settings: {inputMode, isGuidedViewEnabled: false}});
  return {page, ...input, palm: offsetPoint(input.center, 150, 200)};
}

const readInputMode = (page) => page.evaluate(() => window.preview.readRecords()['settings/app'].inputMode);

test('acceptance check 6: a finger drag pans and a stylus touch places a point', async () => {
  const {page, finger, stylus, center, view, readView, toImage} = await openTablet('auto');
  await stylus.tapPoint(center);
  await waitForText(page, 'Stylus places points');
  await finger.dragContact(center, offsetPoint(center, -60, 40));

  const pannedView = await readView();
  const points = await readStoredPoints(page);
  expect(measureDistance(pannedView, offsetPoint(view, -60, 40))).toBeLessThan(0.1);
  expect(Object.keys(points)).toEqual(['S']);
  expect(measureDistance(points.S, toImage(center))).toBeLessThan(1);
});

test('the stylus refines the point under the loupe and commits it on lifting', async () => {
  const {page, stylus, center, toImage} = await openTablet('stylus');
  const end = offsetPoint(center, 14, -9);
  await stylus.startContact(center);
  await stylus.moveContact(end);
  await readLoupeBox(page);
  expect(await readStoredPoints(page)).toEqual({});
  await stylus.endContact(end);
  expect(measureDistance((await readStoredPoints(page)).S, toImage(end))).toBeLessThan(1);
});

test('a palm that lands after the stylus shifts neither the point nor the image', async () => {
  const {page, finger, stylus, center, palm, view, readView, toImage} = await openTablet('stylus');
  await stylus.startContact(center);
  await finger.slideContact(palm, offsetPoint(palm, 40, 30));
  await stylus.endContact(center);
  await finger.moveContact(offsetPoint(palm, 90, 30));
  await finger.endContact();

  const points = await readStoredPoints(page);
  expect(Object.keys(points)).toEqual(['S']);
  expect(measureDistance(points.S, toImage(center))).toBeLessThan(1);
  expect(await readView()).toEqual(view);
});

test('with the palm down first, nothing is placed and the image stays still until the palm lifts', async () => {
  const {page, finger, stylus, center, palm, view, readView} = await openTablet('stylus');
  await finger.startContact(palm);
  await page.waitForTimeout(2 * HOLD_DURATION_MS);
  await stylus.dragContact(center, offsetPoint(center, -40, -40));
  await finger.endContact();
  expect(await readStoredPoints(page)).toEqual({});
  expect(await readView()).toEqual(view);

  await stylus.tapPoint(center);
  await waitForPrompt(page, 'N');
});

test('an interrupted gesture places nothing, and the next one works', async () => {
  const {page, finger, stylus, center, palm} = await openTablet('stylus');
  await stylus.startContact(center);
  await finger.startContact(palm);
  await finger.cancelContact();
  await stylus.endContact(center);
  expect(await readStoredPoints(page)).toEqual({});

  await stylus.tapPoint(center);
  await waitForPrompt(page, 'N');
});

test('a hovering stylus previews the position in the loupe and places nothing', async () => {
  const {page, stylus, center} = await openTablet('stylus');
  await stylus.hoverAtPoint(center);
  await stylus.hoverAtPoint(offsetPoint(center, 5, 5));
  await readLoupeBox(page);
  expect(await readStoredPoints(page)).toEqual({});
});

test('a hovering stylus does not turn stylus mode on', async () => {
  const {page, finger, stylus, center} = await openTablet('auto');
  await stylus.hoverAtPoint(center);
  await finger.tapPoint(center);
  await waitForPrompt(page, 'N');
  expect(await readInputMode(page)).toBe('auto');
});

test('a hover that is reported as a mouse does not turn stylus mode off', async () => {
  const {page, finger, center} = await openTablet('stylus');
  await page.mouse.move(center.x, center.y, {steps: 3});
  await finger.tapPoint(center);
  expect(await readStoredPoints(page)).toEqual({});
});

test('a finger places nothing in stylus mode until the switch restores it', async () => {
  const {page, finger, center} = await openTablet('stylus');
  await finger.tapPoint(center);
  expect(await readStoredPoints(page)).toEqual({});
  await pressControl(page, 'Use finger');
  await waitForText(page, 'Finger places points');
  await finger.tapPoint(center);
  await waitForPrompt(page, 'N');
});

test('the choice of finger placement outlasts a stylus contact and a restart', async () => {
  const {page, stylus, center} = await openTablet('stylus');
  await pressControl(page, 'Use finger');
  await stylus.tapPoint(center);
  await waitForPrompt(page, 'N');
  await restartApp(page);
  expect(await readInputMode(page)).toBe('finger');
});
