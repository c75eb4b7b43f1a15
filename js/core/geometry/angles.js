import {EPSILON, computeCrossProduct, computeDotProduct} from './vectors';

export function toDegrees(radians) {
  return (radians * 180) / Math.PI;
}

export function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the rotation in degrees from +x to `vector`, positive towards +y. */
export function measureHeading(vector) {
  return toDegrees(Math.atan2(vector.y, vector.x));
}

/**
 * Returns the rotation from vector `from` to vector `to` in degrees, −180 to 180, positive from +x towards +y.
 * Returns null when either has zero length.
 */
export function measureSignedAngle(from, to) {
  const crossProduct = computeCrossProduct(from, to);
  const dotProduct = computeDotProduct(from, to);
  const squaredLengthProduct = crossProduct * crossProduct + dotProduct * dotProduct;
  return squaredLengthProduct < EPSILON ? null : toDegrees(Math.atan2(crossProduct, dotProduct));
}

/** Returns the angle between two vectors in degrees, 0 to 180, or null when either has zero length. */
export function measureAngle(from, to) {
  const angle = measureSignedAngle(from, to);
  return angle === null ? null : Math.abs(angle);
}

/** Returns the positive rotation from `from` to `to` in degrees, 0 to 360, or null when either has zero length. */
export function measureFullAngle(from, to) {
  const angle = measureSignedAngle(from, to);
  return angle === null ? null : (angle + 360) % 360;
}

/** Returns the point at `radius` from `center` whose heading is `degrees`. */
export function findPointOnCircle(center, radius, degrees) {
  const radians = toRadians(degrees);
  return {x: center.x + radius * Math.cos(radians), y: center.y + radius * Math.sin(radians)};
}
