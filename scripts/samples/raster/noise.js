import {blurGrid} from './blurGrid';
import {addToGrid, createGrid} from './grid';
import {createRandom, sampleGaussian} from './random';

const CELLS_PER_FEATURE = 6;
const TILE_SIZE = 512;
const TILE_MASK = TILE_SIZE - 1;
// A multiple of TILE_SIZE that makes every coordinate positive, so that truncation equals floor.
const COORDINATE_BIAS = 256 * TILE_SIZE;

function createBandPassTile(seedText) {
  const random = createRandom(seedText);
  const white = createGrid({left: 0, top: 0, right: TILE_SIZE, bottom: TILE_SIZE}, 1);
  addToGrid(white, () => sampleGaussian(random));
  const coarse = blurGrid(white, 6, {isPeriodic: true}).values;
  const tile = blurGrid(white, 2, {isPeriodic: true}).values.map((value, index) => value - coarse[index]);
  const deviation = Math.sqrt(tile.reduce((sum, value) => sum + value * value, 0) / tile.length);
  return tile.map((value) => value / deviation);
}

const TILE = createBandPassTile('noise');

/** Returns band-pass noise with variance 1 and features of about one unit. Add a phase for an independent field. */
export function sampleNoise(x, y) {
  const u = x * CELLS_PER_FEATURE + COORDINATE_BIAS;
  const v = y * CELLS_PER_FEATURE + COORDINATE_BIAS;
  const column = u | 0;
  const row = v | 0;
  const left = column & TILE_MASK;
  const right = (column + 1) & TILE_MASK;
  const top = (row & TILE_MASK) * TILE_SIZE;
  const bottom = ((row + 1) & TILE_MASK) * TILE_SIZE;
  const upper = TILE[top + left] + (TILE[top + right] - TILE[top + left]) * (u - column);
  const lower = TILE[bottom + left] + (TILE[bottom + right] - TILE[bottom + left]) * (u - column);
  return upper + (lower - upper) * (v - row);
}

/** Returns a coordinate offset that selects a noise field of its own for `seedText`. */
export function getNoisePhase(seedText) {
  return 400 * createRandom(seedText)();
}

/** Returns `point` displaced by a smooth random field with features of `size` mm and an SD of `amplitude` mm. */
export function displacePoint(point, {amplitude, size, phase}) {
  const u = point.x / size;
  const v = point.y / size;
  return {
    x: point.x + amplitude * sampleNoise(u + phase, v),
    y: point.y + amplitude * sampleNoise(u, v + phase + 40),
  };
}
