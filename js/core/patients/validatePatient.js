import {getToday, isCalendarDate} from './calendarDates';

export const MAX_LABEL_LENGTH = 60;
export const SEXES = ['F', 'M', 'U'];

/** Returns `label` as it is stored: composed characters, single spaces and no surrounding white space. */
export function normalizeLabel(label = '') {
  return label.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Returns the length of the stored label in code points, so that a character outside the BMP counts once. */
export function getLabelLength(label) {
  return [...normalizeLabel(label)].length;
}

function validateLabel(label) {
  const labelLength = getLabelLength(label);
  if (labelLength === 0) {
    return 'labelRequired';
  }
  return labelLength > MAX_LABEL_LENGTH ? 'labelTooLong' : null;
}

function validateBirthDate(birthDate, today) {
  if (!birthDate) {
    return null;
  }
  if (!isCalendarDate(birthDate)) {
    return 'dateInvalid';
  }
  return birthDate > today ? 'birthDateInFuture' : null;
}

function validateImageDate(takenAt, birthDate, today) {
  if (!takenAt) {
    return null;
  }
  if (!isCalendarDate(takenAt)) {
    return 'dateInvalid';
  }
  if (takenAt > today) {
    return 'imageDateInFuture';
  }
  return isCalendarDate(birthDate) && takenAt < birthDate ? 'imageDateBeforeBirth' : null;
}

/** Returns an error code for each invalid field, and an empty object when the patient is valid. */
export function validatePatient({label, sex = 'U', birthDate, takenAt}, today = getToday()) {
  const errorCodes = {
    label: validateLabel(label),
    sex: SEXES.includes(sex) ? null : 'sexInvalid',
    birthDate: validateBirthDate(birthDate, today),
    takenAt: validateImageDate(takenAt, birthDate, today),
  };
  return Object.fromEntries(Object.entries(errorCodes).filter(([, code]) => code !== null));
}
