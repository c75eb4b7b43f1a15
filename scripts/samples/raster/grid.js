import {clampNumber} from '../../../js/core/geometry/scalars';

const BLOCK_SIZE = 8;

/**
 * A grid holds one value per square cell of `spacing` mm. Cell (column, row) is centred at
 * (left + (column + 0.5) * spacing, top + (row + 0.5) * spacing).
 */
export function createGrid({left, top, right, bottom}, spacing) {
  const columnCount = Math.max(2, Math.round((right - left) / spacing));
  const rowCount = Math.max(2, Math.round((bottom - top) / spacing));
  return {left, top, right, bottom, spacing, columnCount, rowCount, values: new Float32Array(columnCount * rowCount)};
}

/** Returns the bounding box of `points` grown by `margin` and clipped to `limits`, or null when that is empty. */
export function getClippedBounds(points, margin, limits) {
  const xValues = points.map(({x}) => x);
  const yValues = points.map(({y}) => y);
  const left = Math.max(limits.left, Math.min(...xValues) - margin);
  const top = Math.max(limits.top, Math.min(...yValues) - margin);
  const right = Math.min(limits.right, Math.max(...xValues) + margin);
  const bottom = Math.min(limits.bottom, Math.max(...yValues) + margin);
  return left < right && top < bottom ? {left, top, right, bottom} : null;
}

/** Interpolates `grid` bilinearly at (x, y); positions outside it take the nearest edge value. */
export function sampleGrid(grid, x, y) {
  const {values, columnCount} = grid;
  const u = clampNumber((x - grid.left) / grid.spacing - 0.5, 0, columnCount - 1.001);
  const v = clampNumber((y - grid.top) / grid.spacing - 0.5, 0, grid.rowCount - 1.001);
  const column = u | 0;
  const row = v | 0;
  const index = row * columnCount + column;
  const upper = values[index] + (values[index + 1] - values[index]) * (u - column);
  const lowerLeft = values[index + columnCount];
  const lower = lowerLeft + (values[index + columnCount + 1] - lowerLeft) * (u - column);
  return upper + (lower - upper) * (v - row);
}

function addToCells(grid, getValue, firstColumn, endColumn, firstRow, endRow) {
  const {left, top, spacing, columnCount, values} = grid;
  for (let row = firstRow; row < endRow; row++) {
    const y = top + (row + 0.5) * spacing;
    for (let column = firstColumn; column < endColumn; column++) {
      values[row * columnCount + column] += getValue(left + (column + 0.5) * spacing, y);
    }
  }
}

/** Adds `getValue(x, y)` to every cell of `grid`, and returns `grid`. */
export function addToGrid(grid, getValue) {
  addToCells(grid, getValue, 0, grid.columnCount, 0, grid.rowCount);
  return grid;
}

/**
 * Adds `getValue(x, y)` to the cells of `grid` where the signed distance `field` may lie between `minimum` and
 * `maximum`. Blocks of cells that cannot are skipped; `getValue` must return 0 outside that band.
 */
export function addToBand(grid, getValue, field, [minimum, maximum]) {
  const {left, top, spacing} = grid;
  const endColumn = Math.min(grid.columnCount, Math.round((field.right - left) / spacing));
  const endRow = Math.min(grid.rowCount, Math.round((field.bottom - top) / spacing));
  const blockRadius = 0.75 * BLOCK_SIZE * spacing;
  for (let row = Math.round((field.top - top) / spacing); row < endRow; row += BLOCK_SIZE) {
    for (let column = Math.round((field.left - left) / spacing); column < endColumn; column += BLOCK_SIZE) {
      const distance = sampleGrid(
        field,
        left + (column + BLOCK_SIZE / 2) * spacing,
        top + (row + BLOCK_SIZE / 2) * spacing,
      );
      if (distance > minimum - blockRadius && distance < maximum + blockRadius) {
        addToCells(
          grid,
          getValue,
          column,
          Math.min(endColumn, column + BLOCK_SIZE),
          row,
          Math.min(endRow, row + BLOCK_SIZE),
        );
      }
    }
  }
}

/** Adds the interpolated values of `source` to `target`, which has the same origin, and returns `target`. */
export function addResampled(target, source) {
  const {columnCount, values} = target;
  const ratio = target.spacing / source.spacing;
  const toSourcePosition = (index, count) => clampNumber((index + 0.5) * ratio - 0.5, 0, count - 1.001);
  const sourceColumns = Float64Array.from({length: columnCount}, (_, column) =>
    toSourcePosition(column, source.columnCount),
  );
  const line = new Float32Array(source.columnCount);
  for (let row = 0; row < target.rowCount; row++) {
    const sourceRow = toSourcePosition(row, source.rowCount);
    const start = Math.floor(sourceRow) * source.columnCount;
    const rowFraction = sourceRow % 1;
    for (let column = 0; column < line.length; column++) {
      const upper = source.values[start + column];
      line[column] = upper + (source.values[start + line.length + column] - upper) * rowFraction;
    }
    for (let column = 0; column < columnCount; column++) {
      const index = sourceColumns[column] | 0;
      values[row * columnCount + column] +=
        line[index] + (line[index + 1] - line[index]) * (sourceColumns[column] - index);
    }
  }
  return target;
}

/** Returns `grid` interpolated onto cells of `spacing`. Blur first when `spacing` is coarser. */
export function resampleGrid(grid, spacing) {
  return addResampled(createGrid(grid, spacing), grid);
}
