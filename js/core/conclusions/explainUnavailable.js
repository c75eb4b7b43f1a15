import {joinNames} from './joinNames';

const MAX_LISTED_CODES = 6;

// In order of precedence: the user is not asked to place points for a value that would stay n/a.
const REASONS = ['headPosition', 'notVisible', 'missing', 'uncalibrated', 'needsInput', 'notSimulated', 'degenerate'];

function describePoints(codes, t) {
  const count = codes.length;
  return count > MAX_LISTED_CODES
    ? t('analysis.pointCount', {count})
    : t('analysis.pointList', {count, codes: joinNames(codes, t)});
}

/** Returns `{unavailable: {reason, landmarkCodes}, text}` for the n/a rows among `rows`, or null if there is none. */
export function explainUnavailable(rows, orderedLandmarkCodes, t) {
  for (const reason of REASONS) {
    const affectedRows = rows.filter((row) => row.unavailable?.reason === reason);
    if (affectedRows.length > 0) {
      const affectedCodes = affectedRows.flatMap((row) => row.unavailable.landmarkCodes ?? []);
      const landmarkCodes = orderedLandmarkCodes.filter((code) => affectedCodes.includes(code));
      const values = landmarkCodes.length > 0 ? {points: describePoints(landmarkCodes, t)} : undefined;
      const text = t(`analysis.unavailable.${reason}`, values);
      return {unavailable: {reason, landmarkCodes}, text};
    }
  }
  return null;
}
