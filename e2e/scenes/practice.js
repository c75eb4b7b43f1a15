import {
  createComparisonScenario,
  createPracticeScenario,
  createRoundScenario,
  placePromptedLandmark,
  placeTestLandmarks,
  submitCalls,
} from '../support/practice';
import {pressControl} from '../support/queries';
import {createViewerInput} from '../support/viewerInput';

const TESTS = [
  {systemId: 'steiner', score: 64, durationSeconds: 412},
  {systemId: 'posture-growth-class', score: 82, durationSeconds: 305},
];
const PRACTICE = {attemptCount: 130, tests: TESTS};
const HUB_ROUTES = [{name: 'home'}, {name: 'practice'}];
const ROUND_CODES = ['A', 'S', 'N', 'Or', 'Po', 'B', 'Pog', 'Me', 'Go', 'U1T'];
const TEST_PARAMS = {systemId: 'tweed', sampleId: 'bianca'};
const TEST_SCENARIO = createPracticeScenario('practiceTest', TEST_PARAMS);
const CALLS_PARAMS = {systemId: 'bjork-jarabak', sampleId: 'bianca'};
const TRACING_ERRORS = {
  A: {x: 2.4, y: 2.8},
  Go: {x: 6, y: 4},
  L1A: {x: -2, y: -1},
  S: {x: 0.4, y: 1.3},
  B: {x: 0.3, y: -2},
};
const COMPARISON_SCENARIO = createComparisonScenario(TRACING_ERRORS, {notVisibleCodes: ['D']});

const showProgress = (scenario) => createPracticeScenario('practiceProgress', undefined, scenario);
const createPressStep = (name, role) => (page) => pressControl(page, name, role);

async function pressAndSettle(page, name) {
  await pressControl(page, name);
  await page.waitForTimeout(400);
  await (await createViewerInput(page)).readView();
}

const checkPoint = (sampleId, offsetMm) => async (page) => {
  await placePromptedLandmark(page, sampleId, {offsetMm});
  await pressAndSettle(page, 'Check');
};

async function finishRound(page) {
  await checkPoint('adam', {x: 1.2, y: 2.8})(page);
  await pressControl(page, /^Next/);
  await checkPoint('adam', {x: 0.4, y: 0})(page);
  await pressControl(page, /^Next/);
  await pressControl(page, 'Skip');
  await pressControl(page, 'Finish');
}

async function placeSecondPointWithStylus(page) {
  await checkPoint('adam', {x: 1.2, y: 2.8})(page);
  await pressAndSettle(page, /^Next/);
  await placePromptedLandmark(page, 'adam', {tool: 'stylus'});
}

async function finishTest(page) {
  await placeTestLandmarks(page, TEST_PARAMS, {Po: {x: 2, y: 8}, Me: {x: -4, y: 0}});
  await submitCalls(page, 'Class II', 'Vertical');
}

async function leaveTest(page) {
  await placePromptedLandmark(page, 'bianca');
  await pressControl(page, 'Close');
}

async function showConclusions(page) {
  await pressControl(page, 'Values', 'tab');
  await page
    .getByText(/^(Same as the reference|Yours): /)
    .last()
    .scrollIntoViewIfNeeded();
}

export const scenes = [
  {name: 'practice-home', scenario: {practice: PRACTICE}},
  {name: 'practice-hub-new', scenario: {routes: HUB_ROUTES}},
  {name: 'practice-hub-started', scenario: {routes: HUB_ROUTES, practice: PRACTICE}},
  {name: 'practice-hub-systems', scenario: {routes: HUB_ROUTES}, prepare: createPressStep(/^Timed test/)},

  {name: 'practice-round-prompt', scenario: createRoundScenario('adam', ROUND_CODES)},
  {
    name: 'practice-round-long-name',
    scenario: createRoundScenario('adam', ['GoPost']),
    devices: ['smallPhone', 'phoneLargeText'],
  },
  {
    name: 'practice-round-recall',
    scenario: createRoundScenario('cyrus', ['Go', 'S'], {practice: PRACTICE}),
    prepare: (page) => placePromptedLandmark(page, 'cyrus'),
  },
  {
    name: 'practice-round-stylus',
    scenario: createRoundScenario('adam', ROUND_CODES),
    devices: ['tablet', 'tabletPortrait'],
    prepare: placeSecondPointWithStylus,
  },
  {
    name: 'practice-round-near',
    scenario: createRoundScenario('adam', ROUND_CODES),
    prepare: checkPoint('adam', {x: 1.2, y: 2.8}),
  },
  {
    name: 'practice-round-hit',
    scenario: createRoundScenario('leila', ['Me']),
    prepare: checkPoint('leila', {x: 0.8, y: 0.2}),
  },
  {
    name: 'practice-round-off',
    scenario: createRoundScenario('emil', ['C3m', 'S']),
    prepare: checkPoint('emil', {x: 0.5, y: -3}),
  },
  {
    name: 'practice-round-skipped',
    scenario: createRoundScenario('hana', ['U7C', 'S']),
    prepare: (page) => pressAndSettle(page, 'Skip'),
  },
  {name: 'practice-round-summary', scenario: createRoundScenario('adam', ['A', 'S', 'L1A']), prepare: finishRound},

  {name: 'practice-test-prompt', scenario: TEST_SCENARIO, prepare: (page) => placePromptedLandmark(page, 'bianca')},
  {name: 'practice-test-leave', scenario: TEST_SCENARIO, prepare: leaveTest},
  {
    name: 'practice-test-calls',
    scenario: createPracticeScenario('practiceTest', CALLS_PARAMS),
    prepare: (page) => placeTestLandmarks(page, CALLS_PARAMS),
  },
  {name: 'practice-test-score', scenario: TEST_SCENARIO, prepare: finishTest},

  {name: 'practice-progress-empty', scenario: showProgress()},
  {name: 'practice-progress-first', scenario: showProgress({practice: {attemptCount: 10}})},
  {name: 'practice-progress-trend', scenario: showProgress({practice: PRACTICE})},
  {name: 'practice-progress-all', scenario: showProgress({practice: {attemptCount: 480, landmarkCount: 95}})},
  {
    name: 'practice-progress-reset',
    scenario: showProgress({practice: PRACTICE}),
    prepare: createPressStep('Reset progress'),
  },
  {name: 'practice-progress-unreadable', scenario: showProgress({records: {'practiceHistory/learner': '{'}})},

  {name: 'comparison-points', scenario: COMPARISON_SCENARIO},
  {name: 'comparison-point', scenario: COMPARISON_SCENARIO, prepare: (page) => pressAndSettle(page, /^Gonion/)},
  {name: 'comparison-values', scenario: COMPARISON_SCENARIO, prepare: createPressStep('Values', 'tab')},
  {name: 'comparison-conclusions', scenario: COMPARISON_SCENARIO, prepare: showConclusions},
  {
    name: 'comparison-unscored',
    scenario: createComparisonScenario({}, {}, 'ricketts'),
    prepare: (page) => page.getByText(/not scored/).scrollIntoViewIfNeeded(),
  },
  {name: 'comparison-incomplete', scenario: createComparisonScenario({}, {pointCount: 3})},
];
