import {openPatient, selectCasework} from '../../state/casework';
import {selectIsUnlocked} from '../../state/entitlementSlice';
import {selectSamplePatients, selectUserPatients} from '../../state/patientSelectors';
import {openPractice, selectPracticeProgress, selectPracticeSchedule} from '../../state/practice';
import {selectPatientReports} from '../../state/reports';
import {selectSettings} from '../../state/settings';

async function describePatient({runThunk, select, services}, {imageUri, thumbnailUri, referencePoints, ...patient}) {
  const readFile = async (uri) => uri && [...(await services.fileSystem.readBytes(uri))].join();
  await runThunk(openPatient(patient.id));
  const {undoSteps, redoSteps, ...casework} = select(selectCasework, patient.id);
  const reports = {};
  for (const {uri, ...report} of select(selectPatientReports, patient.id)) {
    reports[report.id] = {...report, file: await readFile(uri)};
  }
  return {...patient, image: await readFile(imageUri), thumbnail: await readFile(thumbnailUri), casework, reports};
}

/** Returns all that a user can open in a test app, with file contents in place of URIs. Rejects on a missing file. */
export async function describeAppData(app) {
  const patients = {};
  for (const patient of [...app.select(selectSamplePatients), ...app.select(selectUserPatients)]) {
    patients[patient.id] = await describePatient(app, patient);
  }
  await app.runThunk(openPractice());
  const practice = {schedule: app.select(selectPracticeSchedule), progress: app.select(selectPracticeProgress)};
  return {patients, practice, settings: app.select(selectSettings), isUnlocked: app.select(selectIsUnlocked)};
}

/** Returns the number of stored files that the result of `describeAppData` refers to. */
export function countReferencedFiles({patients}) {
  const countFiles = ({isSample, reports}) => (isSample ? 0 : 2) + Object.keys(reports).length;
  return Object.values(patients).reduce((total, patient) => total + countFiles(patient), 0);
}
