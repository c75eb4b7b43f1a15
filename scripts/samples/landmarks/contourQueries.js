import {measureSignedDistance} from '../../../js/core/geometry/lines';
import {computeDotProduct, findCentroid, measureDistance} from '../../../js/core/geometry/vectors';
import {findBest, findNearestPoint} from '../geometry/points';

export const ANTERIOR = {x: 1, y: 0};
export const POSTERIOR = {x: -1, y: 0};
export const SUPERIOR = {x: 0, y: -1};
export const INFERIOR = {x: 0, y: 1};

const CIRCLE_SEARCH_STEPS = [1, 0.3, 0.1];
const CIRCLE_SEARCH_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];

/** Returns the points of `contour` within `radius` of `center`. */
export function selectNear(contour, center, radius) {
  return contour.filter((point) => measureDistance(point, center) < radius);
}

/** Returns the points of `contour` between those nearest to `start` and `end`, in the contour's order. */
export function selectSection(contour, start, end) {
  const indices = [start, end].map((target) => contour.indexOf(findNearestPoint(contour, target)));
  return contour.slice(Math.min(...indices), Math.max(...indices) + 1);
}

export function findExtreme(contour, direction) {
  return findBest(contour, (point) => computeDotProduct(point, direction));
}

/** Returns the point of `contour` furthest behind the line from `upper` down to `lower`. */
export function findDeepest(contour, upper, lower) {
  return findBest(contour, (point) => measureSignedDistance(point, {start: upper, end: lower}));
}

/** Returns the point of `contour` nearest to the infinite `line`. */
export function findLineCrossing(contour, line) {
  return findBest(contour, (point) => -Math.abs(measureSignedDistance(point, line)));
}

function measureContourDistance(contour, point) {
  return measureDistance(point, findNearestPoint(contour, point));
}

/** Returns the point of `contour` nearest to `otherContour`: their crossing, if they cross. */
export function findClosestApproach(contour, otherContour) {
  return findBest(contour, (point) => -measureContourDistance(otherContour, point));
}

/** Returns the point where a line from `origin` touches `contour` on the side that `direction` points to. */
export function findTangentPoint(contour, origin, direction) {
  const axis = {start: origin, end: findCentroid(contour)};
  const side = Math.sign(measureSignedDistance({x: origin.x + direction.x, y: origin.y + direction.y}, axis));
  return findBest(contour, (point) => (side * measureSignedDistance(point, axis)) / measureDistance(point, origin));
}

/** Returns the centre of the largest circle near `estimate` that does not cross `contour`. */
export function findInscribedCenter(contour, estimate) {
  return CIRCLE_SEARCH_STEPS.reduce((center, step) => {
    const candidates = CIRCLE_SEARCH_OFFSETS.flatMap((column) =>
      CIRCLE_SEARCH_OFFSETS.map((row) => ({x: center.x + column * step, y: center.y + row * step})),
    );
    return findBest(candidates, (candidate) => measureContourDistance(contour, candidate));
  }, estimate);
}
