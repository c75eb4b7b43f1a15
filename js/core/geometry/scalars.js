export function clampNumber(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

export function sumNumbers(values) {
  return values.reduce((total, value) => total + value, 0);
}
