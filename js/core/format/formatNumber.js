const MINUS_SIGN = '−';
const NO_BREAK_SPACE = '\u00a0';
const ZERO_TEXTS = ['0', '0.0', '0.00', '0.000', '0.0000', '0.00000', '0.000000'];
const UNIT_SUFFIXES = {'°': '°', '%': '%', mm: `${NO_BREAK_SPACE}mm`, SD: `${NO_BREAK_SPACE}SD`};

/**
 * Formats `value` with a typographic minus. A value that rounds to zero has no sign.
 * `hasPlusSign` prefixes positive values; `trimsZeros` drops trailing zeros, so that 82.0 reads "82".
 */
export function formatNumber(value, options = {}) {
  const {fractionDigits = 1, decimalSeparator = '.', hasPlusSign = false, trimsZeros = false} = options;
  const fixedText = Math.abs(value).toFixed(fractionDigits);
  const pointText = trimsZeros ? String(Number(fixedText)) : fixedText;
  const digits = decimalSeparator === '.' ? pointText : pointText.replace('.', decimalSeparator);
  if (fixedText === ZERO_TEXTS[fractionDigits]) {
    return digits;
  }
  if (value < 0) {
    return MINUS_SIGN + digits;
  }
  return hasPlusSign ? `+${digits}` : digits;
}

/** Returns the text that follows a number of `unit`. Dimensionless units ("ratio", "index") have none. */
export function getUnitSuffix(unit) {
  return UNIT_SUFFIXES[unit] ?? '';
}

/** Formats `value` with its `unit`, such as "76.2°" or "7.3 mm". `options` are those of formatNumber. */
export function formatQuantity(value, unit, options) {
  return formatNumber(value, options) + getUnitSuffix(unit);
}

/** Returns the prose `text`, which may be absent, with each decimal point replaced by `decimalSeparator`. */
export function localizeDecimals(text, decimalSeparator) {
  return text && decimalSeparator !== '.' ? text.replace(/(\d)\.(?=\d)/g, `$1${decimalSeparator}`) : text;
}
