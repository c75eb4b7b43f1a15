/** Lengths and sines below this are rounding error and count as zero. */
export const EPSILON = 1e-9;

export function addVectors(first, second) {
  return {x: first.x + second.x, y: first.y + second.y};
}

/** Returns `first` − `second`, the vector from `second` to `first`. */
export function subtractVectors(first, second) {
  return {x: first.x - second.x, y: first.y - second.y};
}

export function scaleVector(vector, factor) {
  return {x: vector.x * factor, y: vector.y * factor};
}

/** Returns `point` + `factor` × `vector`. */
export function addScaledVector(point, vector, factor) {
  return {x: point.x + vector.x * factor, y: point.y + vector.y * factor};
}

export function computeDotProduct(first, second) {
  return first.x * second.x + first.y * second.y;
}

export function computeCrossProduct(first, second) {
  return first.x * second.y - first.y * second.x;
}

export function measureLength(vector) {
  return Math.sqrt(vector.x * vector.x + vector.y * vector.y);
}

/** Returns `vector` scaled to length 1, or null when its length is zero. */
export function normalizeVector(vector) {
  const length = measureLength(vector);
  return length < EPSILON ? null : scaleVector(vector, 1 / length);
}

export function measureDistance(first, second) {
  return measureLength(subtractVectors(first, second));
}

/** Returns `start` at `fraction` 0 and `end` at `fraction` 1. */
export function interpolatePoints(start, end, fraction) {
  return {x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction};
}

export function findMidpoint(first, second) {
  return interpolatePoints(first, second, 0.5);
}

/** Returns the mean of `points`, which must not be empty. */
export function findCentroid(points) {
  return scaleVector(points.reduce(addVectors), 1 / points.length);
}

/** Rotates `vector` by `degrees` from +x towards +y. */
export function rotateVector(vector, degrees) {
  const radians = (degrees * Math.PI) / 180;
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return {x: vector.x * cosine - vector.y * sine, y: vector.x * sine + vector.y * cosine};
}

/** Rotates `vector` by exactly 90° from +x towards +y. */
export function rotateQuarterTurn(vector) {
  return {x: -vector.y, y: vector.x};
}
