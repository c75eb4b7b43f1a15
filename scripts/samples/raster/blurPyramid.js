import {clampNumber} from '../../../js/core/geometry/scalars';
import {blurGrid} from './blurGrid';
import {addResampled, createGrid} from './grid';

const LEVEL_COUNT = 6;
const SIGMA_IN_CELLS = 0.85;

/**
 * Returns grids over `bounds` whose spacing doubles from `pixelSpacing`. A layer is drawn once, into the level that
 * matches its blur, so soft layers cost few cells and no layer needs a blur of its own.
 */
export function createPyramid(bounds, pixelSpacing) {
  return Array.from({length: LEVEL_COUNT}, (_, level) => createGrid(bounds, pixelSpacing * 2 ** level));
}

/** Returns the level of `pyramid` whose blur is nearest to `sigma` mm. */
export function selectLevel(pyramid, sigma) {
  const level = Math.round(Math.log2(sigma / (SIGMA_IN_CELLS * pyramid[0].spacing)));
  return pyramid[clampNumber(level, 0, LEVEL_COUNT - 1)];
}

/** Blurs each level of `pyramid` and returns their sum at the finest spacing. */
export function collapsePyramid(pyramid) {
  const blurLevel = (grid) => blurGrid(grid, SIGMA_IN_CELLS * grid.spacing);
  return pyramid.map(blurLevel).reduceRight((coarser, finer) => addResampled(finer, coarser));
}
