import {formatNumber, getUnitSuffix} from '../format/formatNumber';
import {roundToDigits} from './rounding';

/** Formats a published figure with all of its decimals, up to two, and at least `minimumDigits`. */
export function formatFigure(figure, decimalSeparator, minimumDigits = 0) {
  let fractionDigits = minimumDigits;
  while (fractionDigits < 2 && roundToDigits(figure, fractionDigits) !== figure) {
    fractionDigits += 1;
  }
  return formatNumber(figure, {fractionDigits, decimalSeparator});
}

/** Formats figures as "82 ± 2°", "4–9 mm", "−8 to −6 mm" or "27 mm". Returns null when there is no figure. */
export function formatNorm({mean, sd, tolerance, min, max}, unit, {decimalSeparator, t}) {
  const suffix = getUnitSuffix(unit);
  if (min !== undefined) {
    const digits = Number.isInteger(min) && Number.isInteger(max) ? 0 : 1;
    const [from, to] = [min, max].map((figure) => formatFigure(figure, decimalSeparator, digits));
    return (min < 0 ? t('analysis.norm.signedRange', {from, to}) : `${from}–${to}`) + suffix;
  }
  if (mean === undefined) {
    return null;
  }
  const digits = sd === undefined || (Number.isInteger(mean) && Number.isInteger(sd)) ? 0 : 1;
  const spread = sd ?? tolerance;
  const spreadText = spread === undefined ? '' : ` ± ${formatFigure(spread, decimalSeparator, digits)}`;
  return formatFigure(mean, decimalSeparator, digits) + spreadText + suffix;
}
