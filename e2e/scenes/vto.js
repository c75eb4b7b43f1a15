import {getControl, pressControl} from '../support/queries';
import {showInList} from '../support/results';
import {createViewerInput, offsetPoint} from '../support/viewerInput';
import {createVtoScenario, locateHandle, openValueEntry, typeValue, waitForTable} from '../support/vto';

const OWN_PATIENT = {id: 'own', label: 'Maria Keller', sex: 'F', sampleId: 'bianca', isCalibrated: true};
const ADVANCE = [{segment: 'mandible', dxMm: 5, dyMm: -1, rotDeg: 0}];
const CAMOUFLAGE = [
  {segment: 'upperIncisor', dxMm: -5, dyMm: 1, rotDeg: -9},
  {segment: 'lowerIncisor', dxMm: 0, dyMm: -1.5, rotDeg: 3},
  {segment: 'upperMolar', dxMm: 1.5, dyMm: 0, rotDeg: 2},
];
const LONG_NAME = 'Upper first premolars out, incisors retracted on miniscrews';

/** Returns a scenario with two saved plans, and the one that `scenarioId` names open. */
function createPlannedScenario(scenarioId, {patientId = 'bianca', systemId = 'steiner', isReference = true} = {}) {
  const target = {patientId, systemId, isReference};
  const scenarios = [
    {...target, id: 'advance', name: 'Advance 5 mm', moves: ADVANCE},
    {...target, id: 'camouflage', name: LONG_NAME, moves: CAMOUFLAGE},
  ];
  return {...createVtoScenario({patientId, systemId, params: {scenarioId, isReference}}), scenarios};
}

function pressInOrder(...names) {
  return async (page) => {
    for (const name of names) {
      await pressControl(page, name);
    }
  };
}

async function holdDrag(page) {
  const input = await createViewerInput(page);
  const start = await locateHandle(page, input, 'Translation');
  await input.finger.slideContact(start, offsetPoint(start, 14, 8));
}

async function enterInvalidValue(page) {
  await typeValue(page, 'Forward', '1,2,3');
}

async function failToSave(page) {
  await pressControl(page, 'Increase: Forward');
  await page.evaluate(() => window.preview.setSwitches({isStorageFull: true}));
  await pressInOrder('Save', 'Save')(page);
}

const showNeckRow = (page) => showInList(page, 'vtoTable', 'vtoRow-optCvt');
const original = createVtoScenario();
const advance = createPlannedScenario('advance');

export const scenes = [
  {name: 'vto-original', scenario: original, prepare: waitForTable},
  {name: 'vto-mandible', scenario: advance, prepare: waitForTable},
  {name: 'vto-teeth', scenario: createPlannedScenario('camouflage'), prepare: waitForTable},
  {name: 'vto-molar', scenario: advance, prepare: (page) => pressControl(page, 'Lower molar', 'tab')},
  {name: 'vto-dragging', scenario: original, prepare: holdDrag, leavesContactDown: true},
  {name: 'vto-mirrored', scenario: createPlannedScenario('advance', {patientId: 'leila'}), prepare: waitForTable},
  {name: 'vto-entry', scenario: advance, prepare: (page) => openValueEntry(page, 'Forward')},
  {name: 'vto-entry-invalid', scenario: original, prepare: enterInvalidValue},
  {
    name: 'vto-clamped',
    scenario: createVtoScenario({params: {isReference: true}}),
    prepare: (page) => typeValue(page, 'Rotation', '-25'),
  },
  {name: 'vto-reset', scenario: advance, prepare: pressInOrder('Reset')},
  {
    name: 'vto-not-simulated',
    scenario: createPlannedScenario('advance', {systemId: 'posture-growth-class'}),
    prepare: showNeckRow,
  },
  {name: 'vto-missing-points', scenario: createVtoScenario({pointCount: 4, isFullyTraced: false})},
  {name: 'vto-empty', scenario: createVtoScenario({pointCount: 0})},
  {
    name: 'vto-uncalibrated',
    scenario: {...createVtoScenario({patientId: 'own'}), patients: [{...OWN_PATIENT, isCalibrated: false}]},
  },
  {
    name: 'vto-view-only',
    scenario: {
      ...createPlannedScenario('advance', {patientId: 'own', isReference: false}),
      patients: [OWN_PATIENT],
      isRevoked: true,
    },
  },
  {
    name: 'vto-unreadable',
    scenario: {routes: original.routes, records: {'casework/bianca': '{'}},
    prepare: (page) => getControl(page, 'Try again').waitFor(),
  },
  {name: 'vto-save', scenario: advance, prepare: pressInOrder('Increase: Forward', 'Save')},
  {name: 'vto-saved', scenario: original, prepare: pressInOrder('Increase: Forward', 'Save', 'Save')},
  {name: 'vto-save-failed', scenario: original, prepare: failToSave},
  {name: 'vto-scenarios', scenario: advance, prepare: pressInOrder('Scenarios')},
  {name: 'vto-scenarios-empty', scenario: original, prepare: pressInOrder('Scenarios')},
  {name: 'vto-rename', scenario: advance, prepare: pressInOrder('Scenarios', 'Rename Advance 5 mm')},
  {name: 'vto-delete', scenario: advance, prepare: pressInOrder('Scenarios', `Delete ${LONG_NAME}`)},
  {name: 'vto-discard', scenario: original, prepare: pressInOrder('Increase: Forward', 'Back')},
];
