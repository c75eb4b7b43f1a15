import {
  buildRoutes,
  chooseDate,
  chooseFile,
  fillLabel,
  fillSearch,
  OWN_PATIENT,
  SAMPLE_IMAGE_PATH,
} from '../support/patients';
import {getVisibleText, pressControl, waitForText} from '../support/queries';

const LONG_LABEL = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff 2026/004817';
const PATIENTS = [
  OWN_PATIENT,
  {id: 'p2', label: LONG_LABEL, sampleId: 'cyrus', isCalibrated: false},
  {id: 'p3', label: 'Omar Haddad', sex: 'M', birthDate: '2004-01-20', takenAt: '2026-11-03', sampleId: 'bianca'},
];
const EMPTY_FILE = {name: 'empty.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(0)};

const buildCasework = (patientId) => ({
  tracings: [
    {patientId, systemId: 'steiner', notVisibleCodes: ['D']},
    {patientId, systemId: 'posture-growth-class', pointCount: 3},
  ],
  reports: [{patientId, systemId: 'steiner'}],
});
const showDetail = (patientId, ...routes) => ({routes: buildRoutes(['patientDetail', {patientId}], ...routes)});
const showUnlock = (switches) => ({switches, routes: buildRoutes(['unlock'])});
const showNewEditor = (switches) => ({isUnlocked: true, switches, routes: buildRoutes(['patientEditor'])});
const EDITOR = {patients: [OWN_PATIENT], ...showDetail('p1', ['patientEditor', {patientId: 'p1'}])};

const createPressStep = (name) => (page) => pressControl(page, name);
const pressAndWait = (name, text) => async (page) => {
  await pressControl(page, name);
  await getVisibleText(page, text).last().scrollIntoViewIfNeeded();
};

async function fillEditor(page) {
  await fillLabel(page, OWN_PATIENT.label);
  await pressControl(page, 'Female', 'radio');
  await chooseDate(page, 'Birth date', OWN_PATIENT.birthDate);
  await chooseDate(page, 'Image date', OWN_PATIENT.takenAt);
  await chooseFile(page, SAMPLE_IMAGE_PATH);
  await waitForText(page, 'pixels');
}

export const scenes = [
  {name: 'home-empty'},
  {name: 'home-patients', scenario: {patients: PATIENTS}},
  {name: 'home-all-samples', prepare: createPressStep(/^See all/), devices: ['smallPhone', 'phone', 'phoneLargeText']},
  {name: 'home-no-match', scenario: {patients: PATIENTS}, prepare: (page) => fillSearch(page, 'xyz')},
  {name: 'home-notices', scenario: {patients: PATIENTS, isRevoked: true, records: {'patient/damaged': '{'}}},

  {name: 'unlock-offer', scenario: showUnlock()},
  {name: 'unlock-loading', scenario: showUnlock({billingDelayMs: 60000})},
  {name: 'unlock-offline', scenario: showUnlock({isOffline: true})},
  {name: 'unlock-pending', scenario: showUnlock({purchaseOutcome: 'pending'}), prepare: createPressStep(/^Buy for/)},
  {name: 'unlock-failed', scenario: showUnlock({purchaseOutcome: 'failed'}), prepare: createPressStep(/^Buy for/)},
  {name: 'unlock-nothing-to-restore', scenario: showUnlock(), prepare: createPressStep('Restore purchase')},

  {name: 'editor-new', scenario: showNewEditor()},
  {name: 'editor-invalid', scenario: showNewEditor(), prepare: createPressStep('Save')},
  {
    name: 'editor-permission-denied',
    scenario: showNewEditor({isPermissionDenied: true}),
    prepare: pressAndWait('Photos', 'not allowed'),
  },
  {
    name: 'editor-rejected-file',
    scenario: showNewEditor(),
    prepare: async (page) => {
      await chooseFile(page, EMPTY_FILE);
      await getVisibleText(page, 'file is empty').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'editor-storage-full',
    scenario: showNewEditor(),
    prepare: async (page) => {
      await fillEditor(page);
      await page.evaluate(() => window.preview.setSwitches({isStorageFull: true}));
      await pressAndWait('Save and calibrate', 'storage is full')(page);
    },
  },
  {name: 'editor-existing', scenario: EDITOR},
  {name: 'editor-replace-image', scenario: EDITOR, prepare: createPressStep('Files')},
  {
    name: 'editor-replacement-chosen',
    scenario: EDITOR,
    prepare: async (page) => {
      await pressControl(page, 'Files');
      await chooseFile(page, SAMPLE_IMAGE_PATH, 'Replace image');
      await getVisibleText(page, 'Undo replacement').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'editor-date-error',
    scenario: EDITOR,
    prepare: async (page) => {
      await chooseDate(page, 'Image date', '2010-01-01');
      await pressControl(page, 'Save');
    },
  },
  {name: 'editor-delete', scenario: EDITOR, prepare: createPressStep('Delete patient')},
  {
    name: 'editor-discard',
    scenario: EDITOR,
    prepare: async (page) => {
      await fillLabel(page, 'Zoë M.');
      await pressControl(page, 'Back');
    },
  },

  {name: 'detail-sample', scenario: showDetail('adam')},
  {name: 'detail-sample-traced', scenario: {...buildCasework('bianca'), ...showDetail('bianca')}},
  {name: 'detail-teaching-note', scenario: showDetail('cyrus'), prepare: pressAndWait('Teaching note', 'Reports')},
  {name: 'detail-own', scenario: {patients: PATIENTS, ...buildCasework('p1'), ...showDetail('p1')}},
  {name: 'detail-uncalibrated', scenario: {patients: PATIENTS, ...showDetail('p2')}},
  {
    name: 'detail-view-only',
    scenario: {patients: PATIENTS, isRevoked: true, ...buildCasework('p1'), ...showDetail('p1')},
  },
  {name: 'detail-unreadable', scenario: {records: {'casework/adam': '{'}, ...showDetail('adam')}},
  {
    name: 'detail-reset',
    scenario: {...buildCasework('bianca'), ...showDetail('bianca')},
    prepare: createPressStep('Reset Steiner'),
  },

  {
    name: 'picker-traced',
    scenario: {...buildCasework('bianca'), ...showDetail('bianca', ['systemPicker', {patientId: 'bianca'}])},
  },
  {name: 'picker-reference', scenario: showDetail('adam', ['systemPicker', {patientId: 'adam', isReference: true}])},
];
