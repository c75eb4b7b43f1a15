import {formatQuantity} from '../format/formatNumber';
import {clampNumber} from '../geometry/scalars';
import {getFractionDigits, removeFloatError, roundToDigits} from './rounding';

const MAX_FRACTION_DIGITS = 4;
const NOT_COMPARED = {flag: 'none', deviationSd: null, gaugePosition: null, deviationText: ''};

function getFlag(value, {min, max}) {
  if (value > max) {
    return 'above';
  }
  return value < min ? 'below' : 'normal';
}

/** Formats `deviation` with as many decimals as keep its magnitude above `limit`. A null `limit` adds none. */
function formatDeviation(deviation, unit, limit, decimalSeparator) {
  const magnitude = Math.abs(deviation);
  let fractionDigits = getFractionDigits(unit);
  while (limit !== null && fractionDigits < MAX_FRACTION_DIGITS && roundToDigits(magnitude, fractionDigits) <= limit) {
    fractionDigits += 1;
  }
  const roundedDeviation = roundToDigits(deviation, fractionDigits);
  return formatQuantity(roundedDeviation, unit, {fractionDigits, decimalSeparator, hasPlusSign: true});
}

/** Returns the signed distance of `value` beyond the nearer limit of `norm`, and 0 between the limits. */
export function measureExcess(value, {min, max}) {
  return removeFloatError(value - clampNumber(value, min, max));
}

/**
 * Returns the flag and the deviation of `value`, which is already rounded as shown. The limits count as normal.
 * `gaugePosition` is ±1 at the limits, for a range as for an SD.
 */
export function compareWithNorm(value, norm, unit, {decimalSeparator, t}) {
  if (norm === null) {
    return NOT_COMPARED;
  }
  if (norm.spreadType === 'none') {
    const deviationText = formatDeviation(removeFloatError(value - norm.mean), unit, null, decimalSeparator);
    return {flag: 'none', deviationSd: null, gaugePosition: null, deviationText};
  }
  const flag = getFlag(value, norm);
  const gaugePosition = removeFloatError((2 * value - norm.min - norm.max) / (norm.max - norm.min));
  if (norm.spreadType === 'range') {
    const deviationText =
      flag === 'normal'
        ? t('analysis.row.inRange')
        : formatDeviation(measureExcess(value, norm), unit, 0, decimalSeparator);
    return {flag, deviationSd: null, gaugePosition, deviationText};
  }
  const deviationText = formatDeviation(gaugePosition, 'SD', flag === 'normal' ? null : 1, decimalSeparator);
  return {flag, deviationSd: gaugePosition, gaugePosition, deviationText};
}
