import {getSample} from '../js/catalog/samples';
import {measureDistance} from '../js/core/geometry/vectors';
import {openApp} from './support/browser';
import {getControl, pressControl} from './support/queries';
import {openTracing, readStoredPoints, waitForPrompt} from './support/tracing';
import {offsetPoint} from './support/viewerInput';

const {referencePoints, mmPerPx} = getSample('adam');

/** Places sella 2 screen points off and then nasion, both on the whole image, with `tool`. */
async function placeFirstPoints(page, tool) {
  const input = await openTracing(page, {pointCount: 0});
  await input[tool].tapPoint(offsetPoint(await input.locate(referencePoints.S), 2, 0));
  await waitForPrompt(page, 'N');
  await input[tool].tapPoint(await input.locate(referencePoints.N));
  await waitForPrompt(page, 'A');
  return input;
}

test('a point that was tapped on the whole image can be corrected at the guided zoom', async () => {
  const page = await openApp();
  const {finger, locate, readView} = await placeFirstPoints(page, 'finger');
  await pressControl(page, /^Check Sella up close/);
  await waitForPrompt(page, 'S');
  expect((await readView()).scale / mmPerPx).toBeGreaterThanOrEqual(6);

  await finger.tapPoint(await locate(referencePoints.S));
  expect(measureDistance((await readStoredPoints(page)).S, referencePoints.S)).toBeLessThan(1);
  await getControl(page, /^Check Nasion up close/).waitFor();
});

test('points that were placed under the loupe get no close-up offer', async () => {
  const page = await openApp();
  const {readView} = await placeFirstPoints(page, 'stylus');
  await readView();
  expect(await getControl(page, /up close/).count()).toBe(0);
});
