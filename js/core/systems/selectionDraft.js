// A draft row is a selection entry as it is edited: `{measurementId, choice, meanText, sdText}`. Its `choice` is the id
// of the system whose norm it borrows, TYPED_NORM or NO_NORM.
import {parseDecimal} from '../format/parseDecimal';
import {formatFigure} from '../norms/formatNorm';
import {roundToDigits} from '../norms/rounding';

export const TYPED_NORM = 'typed';
export const NO_NORM = 'none';
export const MAX_FIGURE = 999;

const MAX_FRACTION_DIGITS = 2;

export function toDraftRow({measurementId, systemId = NO_NORM, mean, sd}, decimalSeparator) {
  if (sd === undefined) {
    return {measurementId, choice: systemId, meanText: '', sdText: ''};
  }
  const [meanText, sdText] = [mean, sd].map((figure) => formatFigure(figure, decimalSeparator));
  return {measurementId, choice: TYPED_NORM, meanText, sdText};
}

function findFigureError(text) {
  const figure = parseDecimal(text);
  if (figure === null) {
    return 'notNumber';
  }
  if (Math.abs(figure) > MAX_FIGURE) {
    return 'tooLarge';
  }
  return roundToDigits(figure, MAX_FRACTION_DIGITS) === figure ? null : 'tooPrecise';
}

/** Returns the error codes of a draft row as `{mean, sd}`, each null when that field is valid or not in use. */
export function validateDraftRow({choice, meanText, sdText}) {
  if (choice !== TYPED_NORM) {
    return {mean: null, sd: null};
  }
  return {
    mean: findFigureError(meanText),
    sd: findFigureError(sdText) ?? (parseDecimal(sdText) > 0 ? null : 'notPositive'),
  };
}

export const isDraftRowValid = (row) => !Object.values(validateDraftRow(row)).some(Boolean);

/** Returns the selection entry of a draft row. A typed figure that is not a number becomes null. */
export function toSelectionEntry({measurementId, choice, meanText, sdText}) {
  if (choice === TYPED_NORM) {
    return {measurementId, mean: parseDecimal(meanText), sd: parseDecimal(sdText)};
  }
  return choice === NO_NORM ? {measurementId} : {measurementId, systemId: choice};
}
