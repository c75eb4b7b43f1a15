import sharp from 'sharp';
import {toImagePoint} from '../../js/core/viewer/viewTransform';
import {loadScenario} from './browser';
import {buildRoutes, chooseFile, fillLabel} from './patients';
import {pressControl} from './queries';
import {createViewerInput} from './viewerInput';

/** Returns a scenario that opens Tracing on `tracing`, by default Adam's Steiner analysis. */
export function createTracingScenario(tracing, {params, ...scenario} = {}) {
  const target = {patientId: tracing.patientId ?? 'adam', systemId: 'steiner'};
  return {tracings: [{...target, ...tracing}], routes: buildRoutes(['tracing', {...target, ...params}]), ...scenario};
}

/** Waits for two frames, in which input is handled and drawn. */
function waitForFrames(page) {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/** Runs in the page. A read of the preview's IndexedDB store completes after every write that has started. */
async function waitForWrites() {
  const awaitRequest = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await awaitRequest(indexedDB.open('turcica-preview-records'));
  await awaitRequest(database.transaction('records').objectStore('records').count());
  database.close();
}

export function readPromptCode(page) {
  return page.getByTestId('promptCode').innerText();
}

export function waitForPrompt(page, code) {
  return page.getByTestId('promptCode').getByText(code, {exact: true}).waitFor();
}

/** Returns the stored points by code, once the page has handled all input. A point that is not visible is null. */
export async function readStoredPoints(page, patientId = 'adam') {
  await waitForFrames(page);
  await page.evaluate(waitForWrites);
  const records = await page.evaluate(() => window.preview.readRecords());
  const {landmarks} = records[`casework/${patientId}`];
  return Object.fromEntries(Object.entries(landmarks).map(([code, {point}]) => [code, point]));
}

/** Loads createTracingScenario(tracing, options). Returns the viewer's input with its opening `view` and `center`. */
export async function openTracing(page, tracing, options) {
  page.scenarioIds = await loadScenario(page, createTracingScenario(tracing, options));
  const input = await createViewerInput(page);
  const center = await input.readCenter();
  const view = await input.readView();
  return {...input, view, center, toImage: (pagePoint) => toImagePoint(pagePoint, view)};
}

/** Returns the box of the loupe once it has faded in. */
export async function readLoupeBox(page) {
  const loupe = page.getByTestId('loupe');
  await page.waitForFunction((element) => getComputedStyle(element).opacity === '1', await loupe.elementHandle());
  await waitForFrames(page);
  return loupe.boundingBox();
}

/** Returns a PNG of alternating black and white columns, each one pixel wide. */
export function createStripedImage(width, height) {
  const pixels = Buffer.alloc(width * height, Buffer.from([0, 255]));
  return sharp(pixels, {raw: {width, height, channels: 1}})
    .png()
    .toBuffer();
}

/** Adds a patient from Home through the editor, which leaves Calibration open. */
export async function addPatient(page, buffer, mimeType = 'image/png') {
  await pressControl(page, 'Add patient');
  await fillLabel(page, 'New patient');
  await chooseFile(page, {name: 'cephalogram', mimeType, buffer});
  await pressControl(page, 'Save and calibrate');
  await page.getByTestId('calibrationScreen').waitFor();
}

export async function readCephalogram(page) {
  const records = await page.evaluate(() => window.preview.readRecords());
  return Object.values(records).find((record) => record.cephalogram).cephalogram;
}
