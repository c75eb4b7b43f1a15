import {createFakeDevice} from '../../../dev/createFakeDevice';
import {createFakeServices} from '../../../dev/createFakeServices';
import {seedScenario} from '../../../dev/seedScenario';
import {saveReport} from '../../state/reports';
import {createTestApp} from './createTestApp';

export const MOVES = [{segment: 'mandible', dxMm: 3, dyMm: 0, rotDeg: 0}];

const SCENARIO = {
  patients: [{id: 'patientId', label: 'Zoë', sex: 'F', birthDate: '2010-05-17', takenAt: '2022-11-17'}],
  tracings: [{patientId: 'patientId', systemId: 'steiner'}],
  scenarios: [{id: 'scenarioId', patientId: 'patientId', systemId: 'steiner', name: 'Advance', moves: MOVES}],
  reports: [{id: 'reportId', patientId: 'patientId', systemId: 'steiner'}],
};

/**
 * Starts an unlocked test app that holds one calibrated user patient with a complete Steiner tracing, a scenario and a
 * report, and any `practice` of a scenario. The result also has `patientId`, `scenarioId` and `reportId`.
 */
export async function createSeededApp({practice, ...options} = {}) {
  const device = createFakeDevice();
  const ids = await seedScenario(createFakeServices({device}), {...SCENARIO, practice});
  return {...(await createTestApp({device, ...options})), ...ids};
}

/** Generates a PDF, and returns the thunk that saves it as a report of `patientId`. */
export async function prepareReport({services}, patientId) {
  const {uri} = await services.pdfGenerator.generatePdf({html: '<p>Report</p>'});
  return saveReport({patientId, systemId: 'steiner', temporaryUri: uri, fileName: 'Report.pdf'});
}
