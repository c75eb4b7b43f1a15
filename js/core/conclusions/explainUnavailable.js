import {joinNames} from './joinNames';

const MAX_LISTED_CODES = 6;

function describePoints(codes) {
  if (codes.length > MAX_LISTED_CODES) {
    return `${codes.length} more points`;
  }
  return `${codes.length === 1 ? 'point' : 'points'} ${joinNames(codes)}`;
}

// In order of precedence: the user is not asked to place points for a value that would stay n/a.
const EXPLANATIONS = {
  headPosition: () => 'Needs a radiograph taken in natural head position.',
  notVisible: (codes) => `Needs ${describePoints(codes)}, marked as not visible on this image.`,
  missing: (codes) => `Needs ${describePoints(codes)}.`,
  uncalibrated: () => 'Needs a calibrated image.',
  needsInput: () => 'Needs a value that is typed in, because a radiograph cannot show it.',
  notSimulated: () => 'Depends on structures that the simulation does not move.',
  degenerate: () => 'Some points coincide or do not form the lines needed. Check their positions.',
};

/** Returns `{unavailable: {reason, landmarkCodes}, text}` for the n/a rows among `rows`, or null if there is none. */
export function explainUnavailable(rows, orderedLandmarkCodes) {
  for (const reason of Object.keys(EXPLANATIONS)) {
    const affectedRows = rows.filter((row) => row.unavailable?.reason === reason);
    if (affectedRows.length > 0) {
      const affectedCodes = affectedRows.flatMap((row) => row.unavailable.landmarkCodes ?? []);
      const landmarkCodes = orderedLandmarkCodes.filter((code) => affectedCodes.includes(code));
      return {unavailable: {reason, landmarkCodes}, text: EXPLANATIONS[reason](landmarkCodes)};
    }
  }
  return null;
}
