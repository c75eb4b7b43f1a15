import {clampNumber} from '../../../js/core/geometry/scalars';
import {createGrid} from './grid';

const PASS_COUNT = 3;

const getBoxVariance = (radius) => (radius * (radius + 1)) / 3;

/** Returns the box filter with `variance`, in cells: `whole` cells each side of the centre, and a `fraction` more. */
function createBox(variance) {
  let whole = 0;
  while (getBoxVariance(whole + 1) <= variance) {
    whole += 1;
  }
  // The two outer cells, at a distance of `whole` + 1, take the weight that supplies the missing variance.
  const innerCellCount = 2 * whole + 1;
  const missingVariance = variance - getBoxVariance(whole);
  const fraction = (innerCellCount * missingVariance) / (2 * ((whole + 1) ** 2 - variance));
  return {whole, fraction, gain: 1 / (innerCellCount + 2 * fraction)};
}

/** Returns the source indices of a line of `count` cells padded by `padding` on each side. */
function padIndices(count, padding, isPeriodic) {
  const getIndex = (position) => (isPeriodic ? (position + count) % count : clampNumber(position, 0, count - 1));
  return new Int32Array(count + 2 * padding).map((_, index) => getIndex(index - padding));
}

function filterRows(source, target, columns, {whole, fraction, gain}) {
  const span = 2 * whole + 2;
  const columnCount = columns.length - span;
  for (let start = 0; start < source.length; start += columnCount) {
    let sum = 0;
    for (let index = 1; index < span; index++) {
      sum += source[start + columns[index]];
    }
    for (let column = 0; column < columnCount; column++) {
      const entering = source[start + columns[column + span]];
      target[start + column] = (sum + fraction * (source[start + columns[column]] + entering)) * gain;
      sum += entering - source[start + columns[column + 1]];
    }
  }
}

// All columns advance together, so that memory is read in order.
function filterColumns(source, target, rows, {whole, fraction, gain}) {
  const span = 2 * whole + 2;
  const rowCount = rows.length - span;
  const columnCount = (source.length / rowCount) | 0;
  const sums = new Float64Array(columnCount);
  for (let index = 1; index < span; index++) {
    for (let column = 0; column < columnCount; column++) {
      sums[column] += source[rows[index] * columnCount + column];
    }
  }
  for (let row = 0; row < rowCount; row++) {
    const trailingStart = rows[row] * columnCount;
    const leavingStart = rows[row + 1] * columnCount;
    const enteringStart = rows[row + span] * columnCount;
    for (let column = 0; column < columnCount; column++) {
      const entering = source[enteringStart + column];
      target[row * columnCount + column] =
        (sums[column] + fraction * (source[trailingStart + column] + entering)) * gain;
      sums[column] += entering - source[leavingStart + column];
    }
  }
}

/** Returns `grid` under an approximately Gaussian blur of `sigma` mm, made of box filters along each axis. */
export function blurGrid(grid, sigma, {isPeriodic = false} = {}) {
  const variance = (sigma / grid.spacing) ** 2;
  // Below a variance of 0.75, one three-cell filter is close enough to a Gaussian.
  const passCount = variance < 0.75 ? 1 : PASS_COUNT;
  const box = createBox(variance / passCount);
  const columns = padIndices(grid.columnCount, box.whole + 1, isPeriodic);
  const rows = padIndices(grid.rowCount, box.whole + 1, isPeriodic);
  const result = createGrid(grid, grid.spacing);
  const buffer = new Float32Array(grid.values.length);
  for (let pass = 0; pass < passCount; pass++) {
    filterRows(pass === 0 ? grid.values : result.values, buffer, columns, box);
    filterColumns(buffer, result.values, rows, box);
  }
  return result;
}
