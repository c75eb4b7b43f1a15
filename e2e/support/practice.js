import {getSample} from '../../js/catalog/samples';
import {getSystem} from '../../js/catalog/systems';
import {addScaledVector} from '../../js/core/geometry/vectors';
import {pressControl} from './queries';
import {createViewerInput} from './viewerInput';

const HUB_ROUTES = [{name: 'home'}, {name: 'practice'}];

/** Returns a scenario that opens the screen `name` from the practice hub. */
export function createPracticeScenario(name, params, scenario) {
  return {routes: [...HUB_ROUTES, {name, params}], ...scenario};
}

export function createRoundScenario(sampleId, codes, scenario) {
  const items = codes.map((code) => ({code, sampleId}));
  return createPracticeScenario('practiceRound', {mode: 'guided', items}, scenario);
}

/** Returns the image point that lies `offsetMm`, in image axes, from a sample's reference landmark. */
export function offsetReference(sampleId, code, offsetMm = {x: 0, y: 0}) {
  const {referencePoints, mmPerPx} = getSample(sampleId);
  return addScaledVector(referencePoints[code], offsetMm, 1 / mmPerPx);
}

/** Returns a scenario that opens the comparison of a tracing of Adam with the errors `offsetsMm`, by code. */
export function createComparisonScenario(offsetsMm, tracing, systemId = 'steiner') {
  const params = {patientId: 'adam', systemId};
  const points = Object.fromEntries(
    Object.entries(offsetsMm).map(([code, offsetMm]) => [code, offsetReference('adam', code, offsetMm)]),
  );
  return {tracings: [{...params, points, ...tracing}], routes: [{name: 'home'}, {name: 'comparison', params}]};
}

/** Places the prompted landmark `offsetMm` from its reference. `tool` is "finger" or "stylus". */
export async function placePromptedLandmark(page, sampleId, {offsetMm, tool = 'finger'} = {}) {
  const input = await createViewerInput(page);
  const code = await page.getByTestId('promptCode').innerText();
  await input[tool].tapPoint(await input.locate(offsetReference(sampleId, code, offsetMm)));
  await page.getByTestId(`marker-${code}`).waitFor({state: 'attached'});
}

/** Places every landmark of a test, with the errors `offsetsMm` by code, which leads to the calls. */
export async function placeTestLandmarks(page, {systemId, sampleId}, offsetsMm = {}) {
  for (const code of getSystem(systemId).requiredLandmarkCodes) {
    await placePromptedLandmark(page, sampleId, {offsetMm: offsetsMm[code]});
    await pressControl(page, 'Next');
  }
}

export async function submitCalls(page, skeletalClass, growthPattern) {
  await pressControl(page, skeletalClass, 'radio');
  await pressControl(page, growthPattern, 'radio');
  await pressControl(page, 'See my score');
}
