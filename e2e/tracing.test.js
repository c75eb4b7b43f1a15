import {getSample} from '../js/catalog/samples';
import {getSystem} from '../js/catalog/systems';
import {measureDistance} from '../js/core/geometry/vectors';
import {openApp} from './support/browser';
import {buildRoutes, OWN_PATIENT} from './support/patients';
import {getControl, getVisibleText, pressControl, waitForText} from './support/queries';
import {openTracing, readPromptCode, readStoredPoints, waitForPrompt} from './support/tracing';
import {offsetPoint} from './support/viewerInput';

const {referencePoints, mmPerPx} = getSample('adam');
const {requiredLandmarkCodes, optionalGroups} = getSystem('steiner');

test.each([
  ['right', 'adam'],
  ['left', 'leila'],
])(
  'a Steiner tracing of a head that faces %s takes one tap per landmark, each within a pixel',
  async (side, patientId) => {
    const page = await openApp();
    const sample = getSample(patientId);
    const {finger, locate} = await openTracing(page, {patientId, pointCount: 0});
    for (const code of requiredLandmarkCodes) {
      await waitForPrompt(page, code);
      await finger.tapPoint(await locate(sample.referencePoints[code]));
    }
    await waitForText(page, 'Tracing complete');

    const points = await readStoredPoints(page, patientId);
    expect(
      requiredLandmarkCodes.filter((code) => measureDistance(points[code], sample.referencePoints[code]) > 1),
    ).toEqual([]);
    expect(page.errorMessages).toEqual([]);
  },
);

test('the guided view shows at least 6 points per mm on a phone', async () => {
  const {view} = await openTracing(await openApp(), {pointCount: 2});
  expect(view.scale / mmPerPx).toBeGreaterThanOrEqual(6);
});

test('a value appears as soon as its points exist, with a haptic for the placement', async () => {
  const page = await openApp();
  const {finger, locate} = await openTracing(page, {pointCount: 2});
  await finger.tapPoint(await locate(referencePoints.A));
  await waitForText(page, 'SNA');
  expect(await page.getByTestId('liveValues').innerText()).toMatch(/^SNA\s+\d\d\.\d°/);
  expect(await page.evaluate(() => window.preview.calls.haptics)).toEqual(['placement']);
});

test('undo and redo treat one drag as one step', async () => {
  const page = await openApp();
  const {finger, center} = await openTracing(page, {pointCount: 3}, {params: {landmarkCode: 'A'}});
  await finger.dragContact(center, offsetPoint(center, 40, 20));
  const movedPoint = (await readStoredPoints(page)).A;
  expect(movedPoint).not.toEqual(referencePoints.A);
  await pressControl(page, 'Undo');
  expect((await readStoredPoints(page)).A).toEqual(referencePoints.A);
  await pressControl(page, 'Redo');
  expect((await readStoredPoints(page)).A).toEqual(movedPoint);
});

test('undoing "Not visible" returns to that prompt', async () => {
  const page = await openApp();
  await openTracing(page, {pointCount: 2});
  await pressControl(page, 'Not visible');
  expect((await readStoredPoints(page)).A).toBeNull();
  await pressControl(page, 'Undo');
  await waitForPrompt(page, 'A');
});

test('an arrow moves the selected point by 0.1 mm', async () => {
  const page = await openApp();
  await openTracing(page, {pointCount: 2}, {params: {landmarkCode: 'N'}});
  await pressControl(page, /^Move Nasion right/);
  expect(((await readStoredPoints(page)).N.x - referencePoints.N.x) * mmPerPx).toBeCloseTo(0.1, 6);
});

test('leaving and returning resumes at the same prompt', async () => {
  const page = await openApp();
  const routes = buildRoutes(
    ['patientDetail', {patientId: 'adam'}],
    ['tracing', {patientId: 'adam', systemId: 'steiner'}],
  );
  await openTracing(page, {pointCount: 2}, {routes});
  await pressControl(page, 'Landmarks');
  await pressControl(page, 'Gonion, not placed');
  await pressControl(page, 'Back');
  await page.getByTestId('tracingScreen').waitFor({state: 'detached'});
  await page
    .getByRole('button', {name: /^Steiner/})
    .first()
    .click();
  expect(await readPromptCode(page)).toBe('Go');
});

test('choosing an optional group prompts for its first landmark', async () => {
  const page = await openApp();
  await openTracing(page, {});
  await pressControl(page, new RegExp(`^${optionalGroups[0].name}`), 'checkbox');
  expect(await readPromptCode(page)).toBe(optionalGroups[0].landmarkCodes[0]);
});

test('an implausible point is named, and the notice opens its prompt', async () => {
  const page = await openApp();
  await openTracing(page, {points: {Go: referencePoints.Or}});
  await pressControl(page, /^Check this point\s+Gonion/);
  expect(await readPromptCode(page)).toBe('Go');
});

test('a point that cannot be saved is reported and prompted again', async () => {
  const page = await openApp();
  const {finger, center} = await openTracing(page, {pointCount: 2}, {switches: {isStorageFull: true}});
  await finger.tapPoint(center);
  await waitForText(page, 'was not saved');
  await waitForPrompt(page, 'A');
  expect(Object.keys(await readStoredPoints(page))).toEqual(['S', 'N']);
});

test('after a revocation the tracing can be viewed but not changed', async () => {
  const page = await openApp();
  const {finger, center} = await openTracing(
    page,
    {patientId: 'p1', pointCount: 2},
    {patients: [OWN_PATIENT], isRevoked: true},
  );
  await finger.tapPoint(center);
  expect(Object.keys(await readStoredPoints(page, page.scenarioIds.p1))).toEqual(['S', 'N']);
  expect([await getVisibleText(page, 'View only').count(), await getControl(page, 'Not visible').count()]).toEqual([
    1, 0,
  ]);
});
