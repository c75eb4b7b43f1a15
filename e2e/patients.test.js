import {SAMPLES} from '../js/catalog/samples';
import {openApp, restartApp} from './support/browser';
import {
  buildRoutes,
  chooseDate,
  chooseFile,
  fillLabel,
  fillSearch,
  OWN_PATIENT,
  SAMPLE_IMAGE_PATH,
} from './support/patients';
import {getControl, getVisibleText, pressControl, waitForScreen, waitForText} from './support/queries';

const NEW_EDITOR = {isUnlocked: true, routes: buildRoutes(['patientEditor'])};
const EDITOR = {
  patients: [OWN_PATIENT],
  tracings: [{patientId: 'p1', systemId: 'steiner'}],
  routes: buildRoutes(['patientDetail', {patientId: 'p1'}], ['patientEditor', {patientId: 'p1'}]),
};

const readRecords = (page) => page.evaluate(() => window.preview.readRecords());

it('saves a new patient, leads to Calibration, and lists the patient after a restart', async () => {
  const page = await openApp({scenario: NEW_EDITOR});
  await fillLabel(page, OWN_PATIENT.label);
  await pressControl(page, 'Female', 'radio');
  await chooseDate(page, 'Birth date', OWN_PATIENT.birthDate);
  await chooseDate(page, 'Image date', OWN_PATIENT.takenAt);
  await chooseFile(page, SAMPLE_IMAGE_PATH);
  await pressControl(page, 'Save and calibrate');
  await waitForScreen(page, 'calibration');
  await restartApp(page);
  expect(await page.getByTestId('patientRow').innerText()).toMatch(/^Zoë Müller\s+Female, 15\syears · 18\sSept?\s2026/);
});

it('names the cause of a rejected file and keeps what was typed', async () => {
  const page = await openApp({scenario: NEW_EDITOR});
  await fillLabel(page, 'Omar');
  await chooseFile(page, {name: 'notes.png', mimeType: 'image/png', buffer: Buffer.from('These are notes.')});
  await waitForText(page, 'not a JPEG or PNG');
  expect(await getControl(page, 'Patient label', 'textbox').inputValue()).toBe('Omar');
});

it('offers the files picker when access to photos is denied', async () => {
  const page = await openApp({scenario: {...NEW_EDITOR, switches: {isPermissionDenied: true}}});
  await pressControl(page, 'Photos');
  await chooseFile(page, SAMPLE_IMAGE_PATH, 'Choose from Files');
  expect(await waitForText(page, 'pixels')).toContain('adamThumbnail.jpg');
});

it('asks before it drops unsaved edits', async () => {
  const page = await openApp({scenario: EDITOR});
  await fillLabel(page, 'Changed');
  await pressControl(page, 'Back');
  await pressControl(page, 'Keep editing');
  expect(await getControl(page, 'Patient label', 'textbox').inputValue()).toBe('Changed');
  await pressControl(page, 'Back');
  await pressControl(page, 'Discard');
  await page.getByTestId('patientEditorScreen').waitFor({state: 'detached'});
  expect((await readRecords(page))[`patient/${page.scenarioIds.p1}`].label).toBe(OWN_PATIENT.label);
});

it('shows a saved edit on the patient page and keeps the tracing', async () => {
  const page = await openApp({scenario: EDITOR});
  await pressControl(page, 'Clear birth date');
  await pressControl(page, 'Save');
  await page.getByTestId('patientEditorScreen').waitFor({state: 'detached'});
  expect(await page.getByTestId('patientDetailScreen').innerText()).toMatch(/Female · 18\sSept?\s2026[^]*Complete/);
});

it('warns before an image is replaced, and then clears its points', async () => {
  const page = await openApp({scenario: EDITOR});
  await pressControl(page, 'Files');
  await chooseFile(page, SAMPLE_IMAGE_PATH, 'Replace image');
  await pressControl(page, 'Save and calibrate');
  await waitForScreen(page, 'calibration');
  expect((await readRecords(page))[`casework/${page.scenarioIds.p1}`].landmarks).toEqual({});
});

it('does not give a replacement the date of the previous image', async () => {
  const page = await openApp({scenario: EDITOR});
  await pressControl(page, 'Files');
  await chooseFile(page, SAMPLE_IMAGE_PATH, 'Replace image');
  await pressControl(page, 'Save and calibrate');
  await waitForScreen(page, 'calibration');
  expect((await readRecords(page))[`patient/${page.scenarioIds.p1}`].cephalogram.takenAt).toBeNull();
});

it('acceptance check 10: deleting a patient removes their tracings and reports, and no sample’s', async () => {
  const work = ['p1', 'adam'].map((patientId) => ({id: `${patientId}Report`, patientId, systemId: 'steiner'}));
  const page = await openApp({scenario: {...EDITOR, tracings: work, reports: work}});
  const {p1: patientId, p1Report: reportId} = page.scenarioIds;
  const deletedKeys = [`patient/${patientId}`, `casework/${patientId}`, `report/${reportId}`];
  const recordsBefore = await readRecords(page);
  expect(Object.keys(recordsBefore)).toEqual(expect.arrayContaining(deletedKeys));

  await pressControl(page, 'Delete patient');
  await pressControl(page, 'Delete');
  await page.getByTestId('patientEditorScreen').waitFor({state: 'detached'});
  await waitForText(page, 'No patients of your own yet');

  const recordsAfter = await readRecords(page);
  expect(
    Object.keys(recordsBefore)
      .filter((key) => !(key in recordsAfter))
      .sort(),
  ).toEqual(deletedKeys.sort());
  expect(recordsAfter['casework/adam']).toEqual(recordsBefore['casework/adam']);
  expect(await page.evaluate(() => window.preview.listFiles())).toEqual([expect.stringMatching(/adam.*\.pdf$/)]);
});

it('searches samples and own patients by label, ignoring case and accents', async () => {
  const page = await openApp({scenario: {patients: [OWN_PATIENT, {label: 'Omar Haddad'}]}});
  await fillSearch(page, 'ZOE muller');
  await getVisibleText(page, 'Omar Haddad').waitFor({state: 'detached'});
  expect(await page.getByTestId('patientRow').allInnerTexts()).toEqual([expect.stringContaining(OWN_PATIENT.label)]);
  await fillSearch(page, SAMPLES.at(-1).label);
  await waitForText(page, 'None of your own patients match');
  expect(await page.getByRole('button', {name: /, sample\./}).count()).toBe(1);
});

it('reaches a finished analysis in three taps, without placing points for the user', async () => {
  const page = await openApp();
  await pressControl(page, /^Adam, sample/);
  await pressControl(page, 'Show reference results');
  await page.getByTestId('systemTile-steiner').click();
  await waitForText(page, 'Skeletal Class I');
  expect((await readRecords(page))['casework/adam']?.landmarks ?? {}).toEqual({});
});

it('returns from a new tracing to the patient, where it is listed', async () => {
  const page = await openApp({scenario: {routes: buildRoutes(['patientDetail', {patientId: 'adam'}])}});
  await pressControl(page, 'New analysis');
  await pressControl(page, 'About Steiner');
  await pressControl(page, 'Start this analysis');
  await page.getByTestId('tracingScreen').getByRole('button', {name: 'Back', exact: true}).click();
  await page.getByTestId('tracingScreen').waitFor({state: 'detached'});
  expect(await getControl(page, /In progress/).innerText()).toMatch(/Steiner\s+In progress · 0\/\d+\spoints/);
});

it('keeps the points of another analysis when a tracing is reset', async () => {
  const tracings = ['steiner', 'posture-growth-class'].map((systemId) => ({patientId: 'adam', systemId}));
  const page = await openApp({scenario: {tracings, routes: buildRoutes(['patientDetail', {patientId: 'adam'}])}});
  await pressControl(page, 'Reset Steiner');
  await waitForText(page, 'Also used by: Posture, growth and class');
  await pressControl(page, 'Reset');
  await page.getByTestId('tracingCard-steiner').waitFor({state: 'detached'});
  expect(await page.getByTestId('tracingCard-posture-growth-class').innerText()).toContain('Complete');
});
