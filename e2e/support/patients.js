import path from 'node:path';
import {getControl, pressControl} from './queries';

export const SAMPLE_IMAGE_PATH = path.resolve(__dirname, '../../js/image/samples/adamThumbnail.jpg');

export const OWN_PATIENT = {id: 'p1', label: 'Zoë Müller', sex: 'F', birthDate: '2011-05-02', takenAt: '2026-09-18'};

/** Returns the stack of Home below the given `[name, params]` routes. */
export function buildRoutes(...routes) {
  return [{name: 'home'}, ...routes.map(([name, params]) => ({name, params}))];
}

export function fillSearch(page, text) {
  return page.getByRole('searchbox').last().fill(text);
}

export function fillLabel(page, text) {
  return getControl(page, 'Patient label', 'textbox').fill(text);
}

/** Chooses `date` (YYYY-MM-DD) in the editor's date field whose name starts with `fieldLabel`. */
export async function chooseDate(page, fieldLabel, date) {
  await pressControl(page, new RegExp(`^${fieldLabel}`));
  await page.getByTestId('datePickerInput').fill(date);
  await page.getByTestId('datePickerConfirm').click();
}

/** Presses the control `controlName` and answers the file chooser with `file`, a path or `{name, mimeType, buffer}`. */
export async function chooseFile(page, file, controlName = 'Files') {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressControl(page, controlName)]);
  await fileChooser.setFiles(file);
}

/** Scrolls a reference's virtualised list until the card of `measurementId` is at its top, and returns the card. */
export async function scrollToMeasurement(page, measurementId) {
  const card = page.getByTestId(`measurement-${measurementId}`);
  await page.waitForFunction((id) => {
    const findCards = (suffix) => [...document.querySelectorAll(`[data-testid^="measurement-${suffix}"]`)];
    const [target] = findCards(id);
    (target ?? findCards('').at(-1))?.scrollIntoView();
    return target;
  }, measurementId);
  return card;
}
