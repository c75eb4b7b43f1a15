const FAULT_PATTERN = /[{}]|\b(undefined|null|NaN|Infinity)\b|\[object| {2}|\.\.(?!\.)|^ | $/;

/** Returns the strings and numbers anywhere in `value` that show an unfilled placeholder or a failed calculation. */
export function findFaultyTexts(value) {
  if (typeof value === 'string') {
    return FAULT_PATTERN.test(value) ? [value] : [];
  }
  if (typeof value === 'number') {
    return Number.isFinite(value) ? [] : [value];
  }
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(findFaultyTexts) : [];
}
