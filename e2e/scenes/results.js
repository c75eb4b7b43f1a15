import {getSample} from '../../js/catalog/samples';
import {SYSTEMS} from '../../js/catalog/systems';
import {getControl, pressControl} from '../support/queries';
import {createResultsScenario, openTab, openTypedValues, showInList} from '../support/results';

const POSTURE_SET = 'posture-growth-class';
const PHONES = ['smallPhone', 'phone', 'phoneLargeText'];
const OWN_PATIENT = {id: 'own', label: 'Maria Keller', sex: 'F', birthDate: '2010-03-02', takenAt: '2025-06-04'};

function createOwnScenario(patient, tracing, scenario) {
  const patients = [{...OWN_PATIENT, sampleId: 'bianca', isCalibrated: true, ...patient}];
  return {...createResultsScenario({patientId: 'own', ...tracing}), isUnlocked: true, patients, ...scenario};
}

function halveDistances(points) {
  return Object.fromEntries(Object.entries(points).map(([code, {x, y}]) => [code, {x: x / 2, y: y / 2}]));
}

const showTab = (name) => (page) => openTab(page, name);

async function selectSecondMeasurement(page) {
  await openTab(page, 'Diagram');
  await pressControl(page, 'Next measurement');
  await pressControl(page, 'Next measurement');
}

async function openDetails(page, device, measurementId = 'snb') {
  const row = await showInList(page, 'resultsTable', `resultRow-${measurementId}`);
  await row
    .getByRole('button')
    .first()
    .click({clickCount: PHONES.includes(device) ? 1 : 2, delay: 100});
}

async function openLayers(page) {
  await openTab(page, 'Diagram');
  await pressControl(page, 'Layers and legend');
}

async function showWhiteTracing(page) {
  await openLayers(page);
  await getControl(page, 'White tracing', 'switch').click();
  await pressControl(page, 'Close');
}

const showConclusion = (testId) => async (page) => {
  await openTab(page, 'Conclusions');
  await showInList(page, 'conclusionList', testId);
};

const steiner = createResultsScenario({systemId: 'steiner'});
const postureSet = createResultsScenario({systemId: POSTURE_SET});
const incomplete = createResultsScenario({systemId: 'steiner', omittedCodes: ['A'], notVisibleCodes: ['D']});
const {referencePoints} = getSample('bianca');
const pointA = referencePoints.A;

const stateScenes = [
  {name: 'results-table', scenario: steiner},
  {name: 'results-diagram', scenario: steiner, prepare: showTab('Diagram')},
  {name: 'results-diagram-selected', scenario: steiner, prepare: selectSecondMeasurement},
  {name: 'results-conclusions', scenario: postureSet, prepare: showTab('Conclusions')},
  {name: 'results-details', scenario: steiner, prepare: openDetails},
  {name: 'results-layers', scenario: steiner, prepare: openLayers},
  {name: 'results-white-tracing', scenario: steiner, prepare: showWhiteTracing},
  {
    name: 'results-votes',
    scenario: postureSet,
    prepare: async (page) => {
      await openTab(page, 'Conclusions');
      await pressControl(page, 'Votes: Skeletal class');
    },
  },
  {
    name: 'results-optional-groups',
    scenario: postureSet,
    prepare: (page) => showInList(page, 'resultsTable', 'invitation-maturation'),
  },
  {name: 'results-chevron', scenario: steiner, prepare: showConclusion('signature-chevron')},
  {
    name: 'results-maturation',
    scenario: createResultsScenario({systemId: POSTURE_SET, isFullyTraced: true}),
    prepare: showConclusion('signature-maturation'),
  },
  {name: 'results-incomplete', scenario: incomplete},
  {name: 'results-incomplete-conclusions', scenario: incomplete, prepare: showConclusion('conclusion-skeletalClass')},
  {
    name: 'results-no-points',
    scenario: createResultsScenario({systemId: 'steiner', pointCount: 0}),
    prepare: showTab('Diagram'),
  },
  {
    name: 'results-suspect-point',
    scenario: createResultsScenario({systemId: 'steiner', points: {B: {x: pointA.x / 2, y: pointA.y}}}),
  },
  {
    name: 'results-uncalibrated',
    scenario: createOwnScenario(
      {
        label: 'Maria-Alexandra Keller-Papadopoulou, second opinion 2025',
        isCalibrated: false,
        sex: 'U',
        birthDate: null,
      },
      {systemId: 'steiner'},
    ),
  },
  {
    name: 'results-view-only',
    scenario: createOwnScenario({}, {systemId: 'steiner'}, {isUnlocked: false, isRevoked: true}),
  },
  {
    name: 'results-head-position',
    scenario: createOwnScenario({isNaturalHeadPosition: false}, {systemId: POSTURE_SET, isFullyTraced: true}),
    prepare: (page) => showInList(page, 'resultsTable', 'resultRow-cvtHor'),
  },
  {
    name: 'results-calibration-query',
    scenario: createOwnScenario({}, {systemId: 'steiner', points: halveDistances(referencePoints)}),
  },
  {
    name: 'results-typed-value',
    scenario: createResultsScenario({systemId: 'slavicek'}),
    prepare: async (page) => {
      await openTypedValues(page);
      await page.getByLabel('Condylar inclination (°)').fill('140');
      await pressControl(page, 'Save');
    },
  },
  {name: 'results-unreadable', scenario: {routes: steiner.routes, records: {'casework/bianca': '{'}}},
  {name: 'results-reference', scenario: createResultsScenario({systemId: 'steiner', pointCount: 0, isReference: true})},
];

const systemScenes = SYSTEMS.flatMap(({id}) =>
  ['Table', 'Diagram', 'Conclusions'].map((tab) => ({
    name: `results-system-${id}-${tab.toLowerCase()}`,
    scenario: createResultsScenario({systemId: id, isFullyTraced: true}),
    prepare: showTab(tab),
    devices: ['phone', 'tablet'],
  })),
);

export const scenes = [...stateScenes, ...systemScenes];
