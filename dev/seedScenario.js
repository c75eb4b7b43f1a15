import {getSample} from '../js/catalog/samples';
import {startApp} from '../js/state/appSlice';
import {createAppStore} from '../js/state/createAppStore';
import {buyUnlock} from '../js/state/entitlementThunks';
import {markLandmarkNotVisible, placeLandmark} from '../js/state/landmarkThunks';
import {calibratePatient, createPatient} from '../js/state/patientThunks';
import {saveReport} from '../js/state/reports';
import {saveScenario} from '../js/state/scenarios';
import {updateSettings} from '../js/state/settings';
import {selectTracing} from '../js/state/tracingSelectors';
import {setOptionalGroups} from '../js/state/tracingThunks';
import {seedPractice} from './seedPractice';

const DEFAULT_SAMPLE_ID = 'adam';

async function readPlaceholderImages() {
  return {image: Uint8Array.of(1), thumbnail: Uint8Array.of(2)};
}

/** Returns what `pickImage` would for a sample's radiograph. `readSampleImages(sampleId)` supplies the bytes. */
export async function prepareSampleImage(fileSystem, sampleId, readSampleImages = readPlaceholderImages) {
  const {widthPx, heightPx} = getSample(sampleId);
  const {image, thumbnail} = await readSampleImages(sampleId);
  const uri = fileSystem.writeTemporaryFile('image.jpg', image);
  const thumbnailUri = fileSystem.writeTemporaryFile('thumbnail.jpg', thumbnail);
  return {uri, thumbnailUri, widthPx, heightPx, format: 'jpeg', fileName: `${sampleId}.jpg`, isDownsized: false};
}

async function seedPatient({runThunk, services, readSampleImages}, patient) {
  const {id, sampleId = DEFAULT_SAMPLE_ID, isCalibrated = true, ...fields} = patient;
  const image = await prepareSampleImage(services.fileSystem, sampleId, readSampleImages);
  const patientId = await runThunk(createPatient({label: 'Patient', ...fields, image}));
  if (isCalibrated) {
    const {calibPoints, calibLengthMm} = getSample(sampleId);
    await runThunk(calibratePatient({patientId, calibPoints, distanceMm: calibLengthMm}));
  }
  return patientId;
}

async function seedTracing({runThunk, store}, tracing, referencePoints) {
  const {patientId, systemId, optionalGroupIds = [], pointCount, omittedCodes = [], notVisibleCodes = []} = tracing;
  await runThunk(setOptionalGroups({patientId, systemId, optionalGroupIds}));
  const promptedCodes = selectTracing(store.getState(), patientId, systemId).landmarkCodes.slice(0, pointCount);
  const points = {...referencePoints, ...tracing.points};
  const codes = new Set([...promptedCodes, ...notVisibleCodes, ...Object.keys(tracing.points ?? {})]);
  for (const code of codes) {
    if (notVisibleCodes.includes(code)) {
      await runThunk(markLandmarkNotVisible({patientId, systemId, code}));
    } else if (points[code] && !omittedCodes.includes(code)) {
      await runThunk(placeLandmark({patientId, systemId, code, point: points[code]}));
    }
  }
}

async function seedReport({runThunk, services}, {html = '<h1>Report</h1>', fileName = 'Report.pdf', ...report}) {
  const {uri, pageCount} = await services.pdfGenerator.generatePdf({html});
  return runThunk(saveReport({...report, fileName, pageCount, temporaryUri: uri}));
}

/**
 * Fills the storage behind `services` through the app's own thunks; docs/preview.md describes `scenario`. Resolves to
 * the generated id for each `id` that the scenario names.
 */
export async function seedScenario(services, scenario, readSampleImages) {
  const {isUnlocked, isRevoked, settings, patients = [], tracings = [], scenarios = [], reports = []} = scenario;
  const store = createAppStore(services);
  const runThunk = (thunk) => store.dispatch(thunk).unwrap();
  const context = {store, runThunk, services, readSampleImages};
  const ids = {};
  const resolveIds = (item) => ({
    ...item,
    patientId: ids[item.patientId] ?? item.patientId,
    scenarioId: ids[item.scenarioId],
  });

  await runThunk(startApp());
  if (isUnlocked || isRevoked || patients.length > 0) {
    await runThunk(buyUnlock());
  }
  if (settings) {
    await runThunk(updateSettings(settings));
  }
  for (const [index, patient] of patients.entries()) {
    ids[patient.id ?? `patient${index}`] = await seedPatient(context, patient);
  }
  for (const tracing of tracings) {
    const patient = patients.find(({id}) => id === tracing.patientId);
    const sampleId = patient ? (patient.sampleId ?? DEFAULT_SAMPLE_ID) : tracing.patientId;
    await seedTracing(context, resolveIds(tracing), getSample(sampleId).referencePoints);
  }
  for (const [index, vtoScenario] of scenarios.entries()) {
    ids[vtoScenario.id ?? `scenario${index}`] = await runThunk(saveScenario(resolveIds(vtoScenario)));
  }
  for (const [index, report] of reports.entries()) {
    ids[report.id ?? `report${index}`] = await seedReport(context, resolveIds(report));
  }
  if (scenario.practice) {
    await seedPractice(runThunk, scenario.practice);
  }
  if (isRevoked) {
    await services.billing.revokePurchase();
    // Writes are stored in order, so the revocation is stored once a later write is.
    await runThunk(updateSettings({}));
  }
  return ids;
}
