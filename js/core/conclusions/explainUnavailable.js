const MAX_LISTED_CODES = 6;

// In order of precedence: the user is not asked to place points for a value that would stay n/a.
const REASONS = ['headPosition', 'notVisible', 'missing', 'uncalibrated', 'needsInput', 'notSimulated', 'degenerate'];
const REASONS_WITH_POINTS = ['notVisible', 'missing'];

/** Each text is one whole sentence, so that it costs one call of `t`. */
function describeReason(reason, codes, t) {
  const key = `analysis.unavailable.${reason}`;
  if (!REASONS_WITH_POINTS.includes(reason)) {
    return t(key);
  }
  if (codes.length > MAX_LISTED_CODES) {
    return t(`${key}.many`, {pointCount: codes.length});
  }
  return codes.length === 1
    ? t(`${key}.one`, {code: codes[0]})
    : t(`${key}.few`, {others: codes.slice(0, -1).join(', '), last: codes.at(-1)});
}

/** Returns `{unavailable: {reason, landmarkCodes}, text}` for the n/a rows among `rows`, or null if there is none. */
export function explainUnavailable(rows, orderedLandmarkCodes, t) {
  const rowReasons = rows.map((row) => row.unavailable?.reason);
  const reason = REASONS.find((candidate) => rowReasons.includes(candidate));
  if (reason === undefined) {
    return null;
  }
  const affectedRows = rows.filter((row) => row.unavailable?.reason === reason);
  const affectedCodes = [].concat(...affectedRows.map((row) => row.unavailable.landmarkCodes));
  const landmarkCodes = orderedLandmarkCodes.filter((code) => affectedCodes.includes(code));
  return {unavailable: {reason, landmarkCodes}, text: describeReason(reason, landmarkCodes, t)};
}
