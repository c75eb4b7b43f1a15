import {clampNumber} from '../../../js/core/geometry/scalars';
import {createGrid} from './grid';

// Distances interpolate well, so a large structure gets a field that is coarser than the image.
const SPACING_PER_FOURTH_ROOT_OF_AREA = 0.042;
const REFINEMENT_RANGE = 2;
const TANGENT_RANGE = 0.15;

/** Returns, per cell of `grid`, the index of the nearest of `points`, by two sweeps that pass candidates on. */
function findNearestIndices(points, {left, top, spacing, columnCount, rowCount}) {
  const columns = Float32Array.from(points, ({x}) => (x - left) / spacing - 0.5);
  const rows = Float32Array.from(points, ({y}) => (y - top) / spacing - 0.5);
  const nearestIndices = new Int32Array(columnCount * rowCount);
  const squaredDistances = new Float32Array(columnCount * rowCount).fill(Infinity);

  function updateNearestPoint(pointIndex, column, row) {
    const cell = row * columnCount + column;
    const offsetX = columns[pointIndex] - column;
    const offsetY = rows[pointIndex] - row;
    const squared = offsetX * offsetX + offsetY * offsetY;
    if (squared < squaredDistances[cell]) {
      squaredDistances[cell] = squared;
      nearestIndices[cell] = pointIndex;
    }
  }

  // A point outside the grid seeds the border cell nearest to it.
  const clampIndex = (position, count) => clampNumber(Math.round(position), 0, count - 1);
  points.forEach((_, index) =>
    updateNearestPoint(index, clampIndex(columns[index], columnCount), clampIndex(rows[index], rowCount)),
  );

  for (const direction of [1, -1]) {
    for (let row = direction > 0 ? 0 : rowCount - 1; row >= 0 && row < rowCount; row += direction) {
      const start = row * columnCount;
      const previousStart = clampIndex(row - direction, rowCount) * columnCount;
      updateNearestPoint(nearestIndices[previousStart], 0, row);
      for (let column = 1; column < columnCount; column++) {
        updateNearestPoint(nearestIndices[previousStart + column], column, row);
        updateNearestPoint(nearestIndices[start + column - 1], column, row);
      }
      for (let column = columnCount - 2; column >= 0; column--) {
        updateNearestPoint(nearestIndices[start + column + 1], column, row);
      }
    }
  }
  return nearestIndices;
}

/** Returns the index nearest to (x, y) along the contour from `startIndex`; the sweeps see only one point per cell. */
function refineNearestIndex(points, startIndex, x, y) {
  const measureSquared = (index) =>
    points[index] ? (points[index].x - x) ** 2 + (points[index].y - y) ** 2 : Infinity;
  if (measureSquared(startIndex) > REFINEMENT_RANGE ** 2) {
    return startIndex;
  }
  const step = measureSquared(startIndex + 1) < measureSquared(startIndex) ? 1 : -1;
  let index = startIndex;
  while (measureSquared(index + step) < measureSquared(index)) {
    index += step;
  }
  return index;
}

/** Returns, per row of `grid`, the ascending x values at which the closed `points` cross the row's centre line. */
function findRowCrossings(points, {top, spacing, rowCount}) {
  const crossings = Array.from({length: rowCount}, () => []);
  points.forEach((start, index) => {
    const end = points[(index + 1) % points.length];
    const startRow = (start.y - top) / spacing - 0.5;
    const endRow = (end.y - top) / spacing - 0.5;
    const rowLimit = Math.min(rowCount, Math.max(startRow, endRow));
    for (let row = Math.max(0, Math.ceil(Math.min(startRow, endRow))); row < rowLimit; row++) {
      crossings[row].push(start.x + ((row - startRow) / (endRow - startRow)) * (end.x - start.x));
    }
  });
  return crossings.map((xValues) => xValues.sort((first, second) => first - second));
}

/** Returns the unit normal of each of `points`, directed to the right of the path as seen on screen. */
function getNormals(points) {
  return points.map((_, index) => {
    const before = points[Math.max(0, index - 1)];
    const after = points[Math.min(points.length - 1, index + 1)];
    const length = Math.hypot(after.x - before.x, after.y - before.y);
    return {x: (before.y - after.y) / length, y: (after.x - before.x) / length};
  });
}

/**
 * Returns the grid of signed `distances` in mm from the dense contour `points`, and the `nearestIndices` of its
 * cells. Distance is positive inside a closed contour, and to the right of an open one.
 */
export function computeDistanceField(points, isClosed, bounds, finestSpacing) {
  const area = (bounds.right - bounds.left) * (bounds.bottom - bounds.top);
  const spacing = Math.max(finestSpacing, SPACING_PER_FOURTH_ROOT_OF_AREA * area ** 0.25);
  const grid = createGrid(bounds, spacing);
  const nearestIndices = findNearestIndices(points, grid);
  const crossings = isClosed ? findRowCrossings(points, grid) : null;
  const normals = getNormals(points);
  for (let row = 0; row < grid.rowCount; row++) {
    const y = grid.top + (row + 0.5) * spacing;
    let crossingCount = 0;
    for (let column = 0; column < grid.columnCount; column++) {
      const x = grid.left + (column + 0.5) * spacing;
      const cell = row * grid.columnCount + column;
      nearestIndices[cell] = refineNearestIndex(points, nearestIndices[cell], x, y);
      const offsetX = x - points[nearestIndices[cell]].x;
      const offsetY = y - points[nearestIndices[cell]].y;
      const normal = normals[nearestIndices[cell]];
      const normalOffset = offsetX * normal.x + offsetY * normal.y;
      while (isClosed && crossingCount < crossings[row].length && crossings[row][crossingCount] < x) {
        crossingCount++;
      }
      const isPositive = isClosed ? crossingCount % 2 === 1 : normalOffset >= 0;
      const pointDistance = Math.sqrt(offsetX * offsetX + offsetY * offsetY);
      // Beside the contour, the distance to its tangent is free of the ripple that the sampling interval causes.
      const distance = pointDistance < TANGENT_RANGE ? Math.abs(normalOffset) : pointDistance;
      grid.values[cell] = isPositive ? distance : -distance;
    }
  }
  return {distances: grid, nearestIndices};
}

/** Returns the index of the contour point that is nearest to (x, y), to within one cell of `field`. */
export function getNearestIndex(field, nearestIndices, x, y) {
  const column = clampNumber((x - field.left) / field.spacing, 0, field.columnCount - 1) | 0;
  const row = clampNumber((y - field.top) / field.spacing, 0, field.rowCount - 1) | 0;
  return nearestIndices[row * field.columnCount + column];
}
