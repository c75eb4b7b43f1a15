import {measureDistance} from '../../../js/core/geometry/vectors';

export function toPoint([x, y] = [0, 0]) {
  return {x, y};
}

/** Returns the item of `items` with the highest `getScore(item)`. */
export function findBest(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

export function findNearestPoint(points, target) {
  return findBest(points, (point) => -measureDistance(point, target));
}

/** Returns `object` with each value replaced by `mapValue(value, key)`. */
export function mapValues(object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]));
}

/** Returns `layer` with its contour moved by `mapPoint(point, index)`; the points keep their weights. */
export function moveLayer(layer, mapPoint) {
  const movePoint = (point, index) => {
    const {x, y} = mapPoint(point, index);
    return {x, y, weight: point.weight, edgeWeight: point.edgeWeight};
  };
  return {...layer, points: layer.points.map(movePoint)};
}
