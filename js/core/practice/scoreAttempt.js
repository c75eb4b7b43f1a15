import {
  addScaledVector,
  computeDotProduct,
  measureDistance,
  normalizeVector,
  rotateQuarterTurn,
  rotateVector,
  scaleVector,
  subtractVectors,
} from '../geometry/vectors';

export const GRADES = ['onTarget', 'nearMiss', 'offTarget', 'skipped'];

const NEAR_MISS_FACTOR = 2;

/** Returns the image unit vectors `forward` and `down` of the Frankfort horizontal, for either facing. */
function findHeadAxes({Po, Or}) {
  const forward = normalizeVector(subtractVectors(Or, Po));
  return {forward, down: scaleVector(rotateQuarterTurn(forward), Math.sign(forward.x))};
}

/**
 * Returns the accepted ellipse of a landmark in image pixels: `{center, axis, alongPx, acrossPx}`. `axis` is the unit
 * vector along the contour, which `contourDegrees` measures from forward towards down.
 */
function findAcceptedArea({referencePoints, mmPerPx}, code, {alongMm, acrossMm, contourDegrees = 0}) {
  const {forward, down} = findHeadAxes(referencePoints);
  const contour = rotateVector({x: 1, y: 0}, contourDegrees);
  return {
    center: referencePoints[code],
    axis: addScaledVector(scaleVector(forward, contour.x), down, contour.y),
    alongPx: alongMm / mmPerPx,
    acrossPx: acrossMm / mmPerPx,
  };
}

function gradePoint(point, {center, axis, alongPx, acrossPx}) {
  const error = subtractVectors(point, center);
  const relativeError = Math.hypot(
    computeDotProduct(error, axis) / alongPx,
    computeDotProduct(error, rotateQuarterTurn(axis)) / acrossPx,
  );
  if (relativeError <= 1) {
    return 'onTarget';
  }
  return relativeError <= NEAR_MISS_FACTOR ? 'nearMiss' : 'offTarget';
}

function measureOffset({referencePoints, mmPerPx}, code, point) {
  const {forward, down} = findHeadAxes(referencePoints);
  const errorMm = scaleVector(subtractVectors(point, referencePoints[code]), mmPerPx);
  return {forwardMm: computeDotProduct(errorMm, forward), upMm: -computeDotProduct(errorMm, down)};
}

/**
 * Scores the image `point` as the landmark `code` of `sample`. Returns the attempt `{code, sampleId, point, area, grade,
 * distanceMm, offset: {forwardMm, upMm}}`. A null `point` is a skip, with a null distance and offset.
 */
export function scoreAttempt(sample, code, point, tolerance) {
  const area = findAcceptedArea(sample, code, tolerance);
  const attempt = {code, sampleId: sample.id, point, area};
  if (!point) {
    return {...attempt, grade: 'skipped', distanceMm: null, offset: null};
  }
  return {
    ...attempt,
    grade: gradePoint(point, area),
    distanceMm: measureDistance(point, area.center) * sample.mmPerPx,
    offset: measureOffset(sample, code, point),
  };
}
