import {measureProjection, measureSignedDistance, getDirection} from '../../geometry/lines';
import {rotateVector, subtractVectors} from '../../geometry/vectors';
import {getBoundingRectangle} from '../../viewer/viewTransform';

const mapPoints = (points, transform) =>
  Object.fromEntries(Object.entries(points).map(([code, point]) => [code, transform(point)]));

/**
 * Returns image `points`, by code, redrawn facing right and centred in the rectangle `frame`. `axis` is the image line
 * that is to run forward at `axisAngle` degrees below the horizontal, and `lowerPoint` is any point beneath it.
 */
export function fitPoints(points, {axis, axisAngle = 0, lowerPoint, frame}) {
  const downSign = measureSignedDistance(lowerPoint, axis) < 0 ? -1 : 1;
  const alignedPoints = mapPoints(points, (point) => {
    const x = measureProjection(subtractVectors(point, axis.start), getDirection(axis));
    return rotateVector({x, y: downSign * measureSignedDistance(point, axis)}, axisAngle);
  });
  const bounds = getBoundingRectangle(Object.values(alignedPoints));
  const scale = Math.min(frame.width / bounds.width, frame.height / bounds.height);
  return mapPoints(alignedPoints, ({x, y}) => ({
    x: frame.x + frame.width / 2 + (x - bounds.x - bounds.width / 2) * scale,
    y: frame.y + frame.height / 2 + (y - bounds.y - bounds.height / 2) * scale,
  }));
}
