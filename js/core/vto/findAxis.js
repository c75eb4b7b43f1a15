import {normalizeVector, rotateQuarterTurn, rotateVector, scaleVector, subtractVectors} from '../geometry/vectors';

// The first that the tracing has is used. S–N rises about 7° above the Frankfort horizontal.
const AXIS_CANDIDATES = [
  {id: 'functionalOcclusalPlane', codes: ['OcM', 'OcP'], rotDeg: 0},
  {id: 'frankfortHorizontal', codes: ['Po', 'Or'], rotDeg: 0},
  {id: 'bisectedOcclusalPlane', codes: ['OcM', 'OcI'], rotDeg: 0},
  {id: 'constructedHorizontal', codes: ['S', 'N'], rotDeg: -7},
];

/** Returns the unit vector between the two `points` named by `codes`, or null when either is absent or they coincide. */
export function findDirection(points, [startCode, endCode]) {
  const isPlaced = points[startCode] && points[endCode];
  return isPlaced ? normalizeVector(subtractVectors(points[endCode], points[startCode])) : null;
}

/**
 * Returns the axis of the moves, `{id, forward, up, rotationSign}`, or null when `points` give none. `forward` and `up`
 * are unit vectors in the image, and `rotationSign` converts a move's `rotDeg` to degrees in the image. `preferredId`
 * comes before the other candidates.
 */
export function findAxis(points, isFacingLeft, preferredId) {
  const candidates = AXIS_CANDIDATES.filter(({codes}) => findDirection(points, codes));
  const candidate = candidates.find(({id}) => id === preferredId) ?? candidates[0];
  if (!candidate) {
    return null;
  }
  const rotationSign = isFacingLeft ? 1 : -1;
  const forward = rotateVector(findDirection(points, candidate.codes), rotationSign * candidate.rotDeg);
  return {id: candidate.id, forward, up: scaleVector(rotateQuarterTurn(forward), rotationSign), rotationSign};
}
