import {resolveAdultNorm} from '../core/norms/resolveNorm';
import {listBorrowableNorms} from '../core/systems/blum';
import {MEASUREMENTS} from './measurements';
import {SYSTEMS} from './systems';
import {translateText} from './translateText';

const splitWords = (text) =>
  text
    .toLowerCase()
    .split(/[\s–-]+/)
    .filter(Boolean);

/**
 * Returns the measurements whose names contain every word of `query`, ignoring case and dashes, sorted by name. A
 * value that is only typed in is left out, because it has nothing to trace.
 */
export function searchSelectableMeasurements(query) {
  const words = splitWords(query);
  const matchesQuery = ({name, shortName}) =>
    words.every((word) => `${name} ${shortName}`.toLowerCase().includes(word));
  return MEASUREMENTS.filter((measurement) => matchesQuery(measurement) && measurement.landmarkCodes.length > 0).sort(
    (first, second) => (first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1),
  );
}

/** Returns `{system, norm}` for each author's adult norm that a selection can borrow, confirmed norms first. */
export function listNormChoices(measurementId, decimalSeparator) {
  const options = {decimalSeparator, t: translateText};
  const choices = SYSTEMS.filter((system) => !system.isProvisional)
    .map((system) => ({system, norm: resolveAdultNorm(listBorrowableNorms(system, measurementId), options)}))
    .filter(({norm}) => norm !== null);
  return [...choices.filter(({norm}) => !norm.isIndicative), ...choices.filter(({norm}) => norm.isIndicative)];
}
