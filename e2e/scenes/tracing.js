import {getSample} from '../../js/catalog/samples';
import {pressControl, waitForText} from '../support/queries';
import {createTracingScenario, readPromptCode, waitForPrompt} from '../support/tracing';
import {createViewerInput, offsetPoint} from '../support/viewerInput';

const {referencePoints, calibPoints} = getSample('adam');
const PATIENT = {id: 'p1', label: 'Case 014', sex: 'F', birthDate: '2010-03-02', takenAt: '2026-05-11'};

const PATIENT_WITHOUT_IMAGE = {
  id: 'lost',
  label: 'Case 015',
  sex: 'F',
  birthDate: null,
  createdAt: '2026-05-11T12:00:00.000Z',
  cephalogram: {
    imagePath: 'records/lost_1.png',
    thumbnailPath: 'records/lost_2.png',
    widthPx: 1600,
    heightPx: 2000,
    takenAt: null,
    mmPerPx: null,
    calibPoints: null,
  },
};

function createCalibrationScenario(isCalibrated, scenario) {
  const routes = [{name: 'home'}, {name: 'calibration', params: {patientId: 'p1'}}];
  return {patients: [{...PATIENT, isCalibrated}], routes, ...scenario};
}

async function holdOnNextLandmark(page) {
  const input = await createViewerInput(page);
  const code = await readPromptCode(page);
  await input.finger.startContact(await input.locate(referencePoints[code]));
  await page.waitForTimeout(500);
}

async function tapImageCenter(page) {
  const input = await createViewerInput(page);
  await input.finger.tapPoint(await input.readCenter());
}

async function tapFirstPoints(page) {
  const input = await createViewerInput(page);
  for (const code of ['S', 'N']) {
    await waitForPrompt(page, code);
    await input.finger.tapPoint(await input.locate(referencePoints[code]));
  }
  await waitForText(page, 'Check Sella up close');
  await input.readView();
}

async function markShortSpan(page) {
  const input = await createViewerInput(page);
  await input.finger.tapPoint(await input.locate(calibPoints[0]));
  await waitForText(page, 'Mark a second tick');
  await input.finger.tapPoint(await input.locate(offsetPoint(calibPoints[0], 0, -100)));
}

async function invertImage(page) {
  await pressControl(page, 'Adjust image');
  await pressControl(page, 'Invert', 'switch');
}

async function saveInvalidDistance(page) {
  await page.getByLabel('Distance in mm').fill('1,2,3');
  await pressControl(page, 'Save');
}

export const scenes = [
  {name: 'tracing-first-use', scenario: createTracingScenario({pointCount: 0})},
  {name: 'tracing-close-up', scenario: createTracingScenario({pointCount: 0}), prepare: tapFirstPoints},
  {
    name: 'tracing-loupe',
    scenario: createTracingScenario({pointCount: 11}),
    prepare: holdOnNextLandmark,
    leavesContactDown: true,
  },
  {name: 'tracing-stylus', scenario: createTracingScenario({pointCount: 13}, {settings: {inputMode: 'stylus'}})},
  {
    name: 'tracing-reused-point',
    scenario: createTracingScenario({}, {params: {systemId: 'posture-growth-class', landmarkCode: 'B'}}),
  },
  {
    name: 'tracing-not-visible',
    scenario: createTracingScenario({pointCount: 8, notVisibleCodes: ['A']}, {params: {landmarkCode: 'A'}}),
  },
  {
    name: 'tracing-image-edge',
    scenario: createTracingScenario({}, {params: {landmarkCode: 'SoftPog'}}),
    devices: ['tablet', 'tabletPortrait'],
  },
  {name: 'tracing-long-prompt', scenario: createTracingScenario({}, {params: {landmarkCode: 'GoPost'}})},
  {
    name: 'tracing-calibration-query',
    scenario: createTracingScenario(
      {patientId: 'p1', pointCount: 0, points: {S: referencePoints.S, N: offsetPoint(referencePoints.S, 400, -40)}},
      {patients: [PATIENT]},
    ),
  },
  {name: 'tracing-complete', scenario: createTracingScenario({})},
  {
    name: 'tracing-suspect-points',
    scenario: createTracingScenario({points: {A: referencePoints.B, B: referencePoints.A}}),
  },
  {
    name: 'tracing-landmark-list',
    scenario: createTracingScenario({pointCount: 14, notVisibleCodes: ['Gn']}),
    prepare: (page) => pressControl(page, 'Landmarks'),
    devices: ['smallPhone', 'phone', 'phoneLandscape', 'tabletPortrait', 'phoneLargeText'],
  },
  {name: 'tracing-image-adjustments', scenario: createTracingScenario({pointCount: 9}), prepare: invertImage},
  {
    name: 'tracing-view-only',
    scenario: createTracingScenario({patientId: 'p1', pointCount: 9}, {patients: [PATIENT], isRevoked: true}),
  },
  {
    name: 'tracing-save-failed',
    scenario: createTracingScenario({pointCount: 4}, {switches: {isStorageFull: true}}),
    prepare: tapImageCenter,
  },
  {
    name: 'tracing-unreadable',
    scenario: createTracingScenario({}, {tracings: [], records: {'casework/adam': '{'}}),
  },
  {name: 'calibration-start', scenario: createCalibrationScenario(false)},
  {name: 'calibration-short-span', scenario: createCalibrationScenario(false), prepare: markShortSpan},
  {name: 'calibration-invalid-distance', scenario: createCalibrationScenario(true), prepare: saveInvalidDistance},
  {name: 'calibration-view-only', scenario: createCalibrationScenario(true, {isRevoked: true})},
  {name: 'image-viewer', scenario: {routes: [{name: 'home'}, {name: 'imageViewer', params: {patientId: 'bianca'}}]}},
  {
    name: 'image-viewer-load-failed',
    scenario: {
      records: {'patient/lost': JSON.stringify({formatVersion: 1, value: PATIENT_WITHOUT_IMAGE})},
      routes: [{name: 'home'}, {name: 'imageViewer', params: {patientId: 'lost'}}],
    },
    prepare: (page) => page.getByRole('alert').waitFor(),
    devices: ['smallPhone', 'tablet'],
  },
];
