// A line is `{start, end}`. It is infinite, and directed from `start` to `end`.
import {
  EPSILON,
  addScaledVector,
  addVectors,
  computeCrossProduct,
  computeDotProduct,
  measureLength,
  normalizeVector,
  subtractVectors,
} from './vectors';

export function createLine(start, direction) {
  return {start, end: addVectors(start, direction)};
}

/** Returns the vector from the start of `line` to its end. */
export function getDirection(line) {
  return subtractVectors(line.end, line.start);
}

/** Returns the point where two lines cross, or null when they are parallel or either has zero length. */
export function intersectLines(first, second) {
  const firstDirection = getDirection(first);
  const secondDirection = getDirection(second);
  const determinant = computeCrossProduct(firstDirection, secondDirection);
  if (Math.abs(determinant) <= EPSILON * measureLength(firstDirection) * measureLength(secondDirection)) {
    return null;
  }
  const fraction = computeCrossProduct(subtractVectors(second.start, first.start), secondDirection) / determinant;
  return addScaledVector(first.start, firstDirection, fraction);
}

/** Returns the signed length of `vector` along the vector `axis`, or null when `axis` has zero length. */
export function measureProjection(vector, axis) {
  const axisLength = measureLength(axis);
  return axisLength < EPSILON ? null : computeDotProduct(vector, axis) / axisLength;
}

/** Returns the foot of the perpendicular from `point` to `line`, or null when `line` has zero length. */
export function projectOntoLine(point, line) {
  const direction = normalizeVector(getDirection(line));
  if (direction === null) {
    return null;
  }
  return addScaledVector(line.start, direction, computeDotProduct(subtractVectors(point, line.start), direction));
}

/**
 * Returns the perpendicular distance from `line` to `point`, or null when `line` has zero length.
 * It is positive on the +y side of a line that runs along +x.
 */
export function measureSignedDistance(point, line) {
  const direction = getDirection(line);
  const length = measureLength(direction);
  return length < EPSILON ? null : computeCrossProduct(direction, subtractVectors(point, line.start)) / length;
}
