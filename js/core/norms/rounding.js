const POWERS_OF_TEN = [1, 10, 100, 1000, 10000, 100000, 1000000];
const NOISE_FRACTION_DIGITS = 6;

/** Returns the number of decimals with which values of `unit` are shown and judged. */
export function getFractionDigits(unit) {
  return unit === 'ratio' ? 2 : 1;
}

/** Rounds half away from zero, so that opposite values round to opposite results. Never returns −0. */
export function roundToDigits(value, fractionDigits) {
  const factor = POWERS_OF_TEN[fractionDigits];
  const magnitude = Math.round((value < 0 ? -value : value) * factor) / factor;
  return value < 0 && magnitude !== 0 ? -magnitude : magnitude;
}

/** Rounds `value` to the precision at which `unit` is shown. */
export function roundForUnit(value, unit) {
  return roundToDigits(value, getFractionDigits(unit));
}

/** Removes binary floating-point error from a sum of decimals, so that it compares equal to the decimal result. */
export function removeFloatError(value) {
  return roundToDigits(value, NOISE_FRACTION_DIGITS);
}
