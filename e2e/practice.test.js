import {SAMPLES} from '../js/catalog/samples';
import {getSystem} from '../js/catalog/systems';
import {openApp, restartApp} from './support/browser';
import {
  createComparisonScenario,
  createPracticeScenario,
  createRoundScenario,
  offsetReference,
  placePromptedLandmark,
  placeTestLandmarks,
  submitCalls,
} from './support/practice';
import {getControl, getVisibleText, pressControl, waitForText} from './support/queries';
import {createViewerInput} from './support/viewerInput';

const readText = (page, testId) => page.getByTestId(testId).innerText();

async function readSampleId(page) {
  const subtitle = await waitForText(page, /^(Practice|Review) · /);
  return SAMPLES.find(({label}) => subtitle.endsWith(label)).id;
}

it('shows the reference of a guided round only after the learner commits, in anatomical words', async () => {
  const page = await openApp({device: 'tablet', scenario: createRoundScenario('leila', ['A', 'S'])});
  await placePromptedLandmark(page, 'leila', {offsetMm: {x: -5, y: 0}, tool: 'stylus'});
  expect(await getVisibleText(page, 'Reference').count()).toBe(0);

  await pressControl(page, 'Check');
  expect(await readText(page, 'practiceFeedback')).toMatch(/^[45]\.\d\smm too far forward[^]*Off target/);
  expect(await readText(page, 'practiceEffect')).toMatch(/Effect on SNA\s+\+\d\.\d°/);
  expect(page.errorMessages).toEqual([]);
});

it('counts only the first attempt of a round', async () => {
  const page = await openApp({scenario: createRoundScenario('adam', ['N'])});
  await pressControl(page, 'Skip');
  await pressControl(page, 'Try again');
  await placePromptedLandmark(page, 'adam');
  await pressControl(page, 'Check');
  expect(await readText(page, 'practiceFeedback')).toContain('On target');

  await pressControl(page, 'Finish');
  expect(await waitForText(page, / on target$/)).toBe('0 of 1 on target');
});

it('starts a fresh round from the summary', async () => {
  const page = await openApp({scenario: createRoundScenario('adam', ['N'])});
  await pressControl(page, 'Skip');
  await pressControl(page, 'Finish');
  await pressControl(page, 'Next round');
  expect(await waitForText(page, /^1 of \d+$/)).toBe('1 of 10');
});

it('keeps progress over a restart, and reviews the missed landmark on another patient', async () => {
  const page = await openApp();
  await pressControl(page, /^Practice/);
  await pressControl(page, /^Guided round/);
  const sampleId = await readSampleId(page);
  await placePromptedLandmark(page, sampleId);
  await pressControl(page, 'Check');
  await pressControl(page, 'Next landmark');
  const missedCode = await readText(page, 'promptCode');
  await pressControl(page, 'Skip');
  await page.waitForFunction((code) => JSON.stringify(window.preview.readRecords()).includes(`"${code}"`), missedCode);

  await restartApp(page);
  await pressControl(page, /^Practice, 1 of 2 landmarks on target/);
  await pressControl(page, /^Your progress/);
  expect(await readText(page, `progress-${missedCode}`)).toContain('0 of 1 on target');

  await pressControl(page, 'Back');
  await pressControl(page, /^Review/);
  expect(await readText(page, 'promptCode')).toBe(missedCode);
  expect(await readSampleId(page)).not.toBe(sampleId);
});

it('scores a test on its points and calls, and reviews the miss', async () => {
  const params = {systemId: 'tweed', sampleId: 'bianca'};
  const page = await openApp({device: 'tablet', scenario: createPracticeScenario('practiceTest', params)});
  await placeTestLandmarks(page, params, {Po: {x: 0, y: 9}});
  expect(await getControl(page, 'See my score').isDisabled()).toBe(true);

  await submitCalls(page, 'Class II', 'Vertical');
  // Five of six points earn 66.7 marks, and the one correct call 10.
  expect(await readText(page, 'testScore')).toBe('77%');
  await pressControl(page, 'Points', 'tab');
  expect(await readText(page, 'attempt-Po')).toMatch(/\d\smm low/);
  expect(page.errorMessages).toEqual([]);
});

it('shows the teaching note of a finished test only on request', async () => {
  const params = {systemId: 'tweed', sampleId: 'leila'};
  const page = await openApp({scenario: createPracticeScenario('practiceTest', params)});
  await placeTestLandmarks(page, params);
  await submitCalls(page, 'Class I', 'Average');
  await getControl(page, 'Show teaching note').waitFor();
  expect(await getVisibleText(page, /^Leila: /).count()).toBe(0);

  await pressControl(page, 'Show teaching note');
  await waitForText(page, /^Leila: /);
});

it('starts a test on another patient from the score', async () => {
  const page = await openApp({
    scenario: createPracticeScenario('practiceTest', {systemId: 'tweed', sampleId: 'bianca'}),
  });
  for (let index = 0; index < getSystem('tweed').requiredLandmarkCodes.length; index += 1) {
    await pressControl(page, 'Skip');
  }
  await submitCalls(page, 'Class I', 'Average');
  await pressControl(page, 'Test on another patient');
  await waitForText(page, 'Point 1 of 6');
  expect(await getVisibleText(page, 'Female, 15').count()).toBe(0);
});

it('expands the compared point that is tapped on the radiograph', async () => {
  const page = await openApp({scenario: createComparisonScenario({Go: {x: 0, y: -8}})});
  const input = await createViewerInput(page);
  await input.finger.tapPoint(await input.locate(offsetReference('adam', 'Go')));
  await getControl(page, 'Move this point').waitFor();
  expect(await readText(page, 'attempt-Go')).toMatch(/mm high[^]*8\.0\smm/);
});

it('shows which values a misplaced point changes', async () => {
  const page = await openApp({scenario: createComparisonScenario({Go: {x: 0, y: -8}})});
  await pressControl(page, 'Values', 'tab');
  expect(await readText(page, 'comparedValue-goGnToSn')).toMatch(/\+\d\.\d/);
  expect(await readText(page, 'comparedValue-sna')).toMatch(/0\.0$/);
});

it('opens a compared point in the tracing', async () => {
  const page = await openApp({scenario: createComparisonScenario({Go: {x: 0, y: -8}})});
  await pressControl(page, /^Gonion/);
  await pressControl(page, 'Move this point');
  expect(await readText(page, 'promptCode')).toBe('Go');
});

it('resets progress after a confirmation', async () => {
  const scenario = createPracticeScenario('practiceProgress', undefined, {practice: {attemptCount: 130}});
  const page = await openApp({scenario});
  await pressControl(page, 'Reset progress');
  await pressControl(page, 'Reset');
  await waitForText(page, 'No practice yet');
  const keys = Object.keys(await page.evaluate(() => window.preview.readRecords()));
  expect(keys.filter((key) => key.startsWith('practice'))).toEqual([]);
});
