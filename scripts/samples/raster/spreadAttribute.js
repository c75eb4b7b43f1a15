import {addToGrid, createGrid} from './grid';

const MAXIMUM_SOURCE_COUNT = 80;
const MAXIMUM_CELL_COUNT = 2000;
const MINIMUM_SPACING = 0.9;

/** Returns a grid over `bounds` of the contour attribute `key` of `points`, by inverse distance weighting. */
export function spreadAttribute(points, key, bounds) {
  const area = (bounds.right - bounds.left) * (bounds.bottom - bounds.top);
  const grid = createGrid(bounds, Math.max(MINIMUM_SPACING, Math.sqrt(area / MAXIMUM_CELL_COUNT)));
  if (points.every((point) => point[key] === points[0][key])) {
    grid.values.fill(points[0][key]);
    return grid;
  }
  const stride = Math.max(4, Math.ceil(points.length / MAXIMUM_SOURCE_COUNT));
  const sources = points
    .filter((_, index) => index % stride === 0)
    .map((point) => Float64Array.of(point.x, point.y, point[key]));
  const softening = (points[stride].x - points[0].x) ** 2 + (points[stride].y - points[0].y) ** 2;
  return addToGrid(grid, (x, y) => {
    let weightedSum = 0;
    let totalWeight = 0;
    for (const source of sources) {
      const squared = (source[0] - x) * (source[0] - x) + (source[1] - y) * (source[1] - y) + softening;
      const weight = 1 / (squared * Math.sqrt(squared));
      weightedSum += weight * source[2];
      totalWeight += weight;
    }
    return weightedSum / totalWeight;
  });
}
