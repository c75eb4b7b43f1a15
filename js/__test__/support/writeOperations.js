import {scorePoint} from '../../catalog/practice';
import {getSample} from '../../catalog/samples';
import {markLandmarkNotVisible, placeLandmark, removeLandmark, setTypedValue} from '../../state/landmarkThunks';
import {
  calibratePatient,
  clearCalibration,
  createPatient,
  deletePatient,
  updatePatient,
} from '../../state/patientThunks';
import {resetPractice, saveAttempts} from '../../state/practice';
import {deleteReport} from '../../state/reports';
import {deleteScenario, renameScenario, saveScenario} from '../../state/scenarios';
import {setResumeCode, resetTracing} from '../../state/tracingThunks';
import {MOVES, prepareReport} from './createSeededApp';

const systemId = 'steiner';
const calibPoints = [
  {x: 0, y: 0},
  {x: 0, y: 100},
];

/** Each way to change a user patient's data: a function from a seeded app to the thunk that makes the change. */
export const WRITE_OPERATIONS = {
  'create a patient': async (app) => createPatient({label: 'New', image: await app.prepareImage()}),
  'edit a patient': ({patientId}) => updatePatient({patientId, label: 'Renamed'}),
  'replace the image': async (app) => updatePatient({patientId: app.patientId, image: await app.prepareImage('cyrus')}),
  'delete a patient': ({patientId}) => deletePatient(patientId),
  'set the calibration': ({patientId}) => calibratePatient({patientId, calibPoints, distanceMm: 12}),
  'clear the calibration': ({patientId}) => clearCalibration(patientId),
  'place a point': ({patientId}) => placeLandmark({patientId, systemId, code: 'S', point: {x: 1.25, y: 2.5}}),
  'mark a point not visible': ({patientId}) => markLandmarkNotVisible({patientId, systemId, code: 'N'}),
  'remove a point': ({patientId}) => removeLandmark({patientId, systemId, code: 'A'}),
  'type a value': ({patientId}) => setTypedValue({patientId, id: 'condylarInclination', value: 42}),
  'store the prompt': ({patientId}) => setResumeCode({patientId, systemId, code: 'B'}),
  'reset a tracing': ({patientId}) => resetTracing({patientId, systemId}),
  'save a scenario': ({patientId}) => saveScenario({patientId, systemId, name: 'Second', moves: MOVES}),
  'rename a scenario': ({patientId, scenarioId}) => renameScenario({patientId, scenarioId, name: 'Renamed'}),
  'delete a scenario': ({patientId, scenarioId}) => deleteScenario({patientId, scenarioId}),
  'save a report': (app) => prepareReport(app, app.patientId),
  'delete a report': ({reportId}) => deleteReport(reportId),
};

/** Each way to change the practice progress, in the same form. Practice is free, so these need no unlock. */
export const PRACTICE_OPERATIONS = {
  'save a practice attempt': () =>
    saveAttempts({roundId: 'next', attempts: [scorePoint(getSample('adam'), 'S', {x: 1, y: 2})]}),
  'reset practice': () => resetPractice(),
};
