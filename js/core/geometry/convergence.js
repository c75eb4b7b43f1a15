import {getDirection} from './lines';
import {sumNumbers} from './scalars';
import {
  EPSILON,
  addScaledVector,
  addVectors,
  computeCrossProduct,
  computeDotProduct,
  findCentroid,
  measureLength,
  normalizeVector,
  rotateQuarterTurn,
  subtractVectors,
} from './vectors';

/** Returns `line` as `{x: intercept, y: slope}` in the frame at `origin` whose x axis is the unit vector `axis`. */
function toInterceptAndSlope(line, origin, axis) {
  const direction = getDirection(line);
  const run = computeDotProduct(axis, direction);
  if (Math.abs(run) < EPSILON) {
    return null;
  }
  const slope = computeCrossProduct(axis, direction) / run;
  const start = subtractVectors(line.start, origin);
  return {x: computeCrossProduct(axis, start) - slope * computeDotProduct(axis, start), y: slope};
}

/**
 * Fits a pencil to `lines` by regressing their slopes on their intercepts at the end of `baseline`. The fit is exact
 * for concurrent lines and stays finite for parallel ones. Returns null for degenerate lines, otherwise:
 * - `origin` and `direction`: a point and the direction of the pencil's middle line
 * - `curvature`: positive when the lines converge behind `origin`, zero when they are parallel
 * - `center`: the point of convergence, null when the lines are parallel
 * - `slopeErrors`: each line's slope minus its fitted slope
 */
export function fitConvergence(lines, baseline) {
  const axis = normalizeVector(getDirection(baseline));
  const samples = axis && lines.map((line) => toInterceptAndSlope(line, baseline.end, axis));
  if (samples === null || samples.includes(null)) {
    return null;
  }
  const mean = findCentroid(samples);
  const deviations = samples.map((sample) => subtractVectors(sample, mean));
  const interceptSpread = sumNumbers(deviations.map(({x}) => x * x));
  if (interceptSpread < EPSILON) {
    return null;
  }
  const curvature = sumNumbers(deviations.map(({x, y}) => x * y)) / interceptSpread;
  const normal = rotateQuarterTurn(axis);
  const origin = addScaledVector(baseline.end, normal, mean.x);
  const direction = addScaledVector(axis, normal, mean.y);
  return {
    origin,
    direction,
    curvature,
    center: Math.abs(curvature) < EPSILON ? null : addScaledVector(origin, direction, -1 / curvature),
    slopeErrors: deviations.map(({x, y}) => y - curvature * x),
  };
}

/** Returns the forward direction, not normalised, of the line of the pencil `convergence` through `point`. */
export function getRayDirection(point, {origin, direction, curvature}) {
  return addScaledVector(direction, subtractVectors(point, origin), curvature);
}

/**
 * Returns how far `point` lies in front of the arc through `arcPoint` that is centred on `convergence`. This is the
 * difference of the two radii, in a form that stays accurate as the centre recedes to infinity.
 */
export function measureArcOffset(point, arcPoint, convergence) {
  const pointRay = getRayDirection(point, convergence);
  const arcRay = getRayDirection(arcPoint, convergence);
  const rayLengthSum = measureLength(pointRay) + measureLength(arcRay);
  if (rayLengthSum < EPSILON) {
    return null;
  }
  return computeDotProduct(subtractVectors(point, arcPoint), addVectors(pointRay, arcRay)) / rayLengthSum;
}
