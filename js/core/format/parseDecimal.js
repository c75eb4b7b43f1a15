const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const ARABIC_DIGITS = /[٠-٩۰-۹]/g;

// Both Arabic digit blocks start at a multiple of 16, so the low four bits hold the digit's value.
const convertArabicDigit = (digit) => String(digit.charCodeAt(0) % 16);

/**
 * Parses a number as typed on any keypad: a decimal point or comma, any dash as minus, full-width or Arabic digits,
 * and an optional "mm" or "°" suffix. Returns null when `text` is not exactly one number.
 */
export function parseDecimal(text) {
  const normalizedText = text
    .normalize('NFKC')
    .replace(ARABIC_DIGITS, convertArabicDigit)
    .replace(/[,٫]/g, '.')
    .trim()
    .replace(/^[−–—-]\s*/, '-')
    .replace(/\s*(mm|°)$/i, '');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : null;
}
