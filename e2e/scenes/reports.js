import {pressControl, waitForText} from '../support/queries';
import {createExportScenario, exportReport, MIXED_SCRIPT_LABEL} from '../support/reports';

const REPORTS = ['steiner', 'posture-growth-class'].map((systemId, index) => ({
  id: `report${index}`,
  patientId: 'own',
  systemId,
  fileName: 'Maria Keller – Steiner report',
}));

const REPORT_WITHOUT_FILE = {
  id: 'adam_1',
  patientId: 'adam',
  systemId: 'steiner',
  fileName: 'Adam.pdf',
  filePath: 'records/adam_1.pdf',
  createdAt: '2027-01-08T12:00:00.000Z',
};

function createReportsScenario(overrides) {
  const routes = [{name: 'home'}, {name: 'reports', params: {patientId: 'own'}}];
  return createExportScenario({tracings: [], scenarios: [], reports: REPORTS, routes, ...overrides});
}

async function startExport(page, expectedText) {
  await pressControl(page, 'Save and share');
  await waitForText(page, expectedText);
}

async function clearSections(page) {
  for (const name of [/^Patient/, /^Image/, /^Table/, /^Diagram/, /^Conclusions/]) {
    await pressControl(page, name, 'checkbox');
  }
}

async function mailWithoutAccount(page) {
  await exportReport(page);
  await pressControl(page, 'Mail this report');
}

export const scenes = [
  {name: 'export', scenario: createExportScenario()},
  {
    name: 'export-long-text',
    scenario: createExportScenario({
      systemId: 'posture-growth-class',
      patient: {label: MIXED_SCRIPT_LABEL},
      scenarioNames: ['Extractions', 'Mandibular advancement after alignment'],
    }),
  },
  {name: 'export-untraced', scenario: createExportScenario({tracing: {pointCount: 0}, scenarioNames: []})},
  {name: 'export-no-section', scenario: createExportScenario({scenarioNames: []}), prepare: clearSections},
  {
    name: 'export-progress',
    scenario: createExportScenario({switches: {isPdfStalled: true}}),
    prepare: (page) => startExport(page, 'Writing the PDF'),
  },
  {
    name: 'export-storage-full',
    scenario: createExportScenario({switches: {isStorageFull: true}}),
    prepare: (page) => startExport(page, 'Free some space'),
  },
  {name: 'export-view-only', scenario: createExportScenario({isUnlocked: false, isRevoked: true})},
  {name: 'report-viewer', scenario: createExportScenario(), prepare: exportReport},
  {
    name: 'report-no-mail-account',
    scenario: createExportScenario({switches: {hasMailAccount: false}}),
    prepare: mailWithoutAccount,
  },
  {
    name: 'report-unreadable',
    scenario: {
      records: {'report/adam_1': JSON.stringify({formatVersion: 1, value: REPORT_WITHOUT_FILE})},
      routes: [{name: 'home'}, {name: 'reportViewer', params: {reportId: 'adam_1'}}],
    },
    prepare: (page) => waitForText(page, 'This report cannot be opened'),
  },
  {name: 'reports', scenario: createReportsScenario()},
  {name: 'reports-empty', scenario: createReportsScenario({reports: []})},
  {
    name: 'reports-delete',
    scenario: createReportsScenario(),
    prepare: (page) => pressControl(page, 'Delete Steiner report'),
  },
];
