import {createFoldSampler, sampleAirCells, sampleMottle, sampleTrabeculae} from '../raster/textures';

const SMALL_CELL_SCALE = 1.6;
const SMALL_CELL_GAIN = 0.7;

/** Returns (x, y) => the density of `layer` at full thickness: its base density plus each of its textures. */
export function createInteriorSampler({density = 0, trabeculae, mottle, airCells, folds, phase}) {
  const sampleFolds = folds && createFoldSampler(folds);
  return (x, y) => {
    const u = x + phase;
    const v = y + 0.37 * phase;
    let value = density;
    if (trabeculae) {
      value += trabeculae.density * sampleTrabeculae(u / trabeculae.size, v / trabeculae.size);
    }
    if (mottle) {
      value += mottle.density * sampleMottle(u / mottle.size, v / mottle.size);
    }
    if (airCells) {
      const smallSize = airCells.size / SMALL_CELL_SCALE;
      const smallCells = SMALL_CELL_GAIN * sampleAirCells(u / smallSize + 20, v / smallSize);
      value += airCells.density * (sampleAirCells(u / airCells.size, v / airCells.size) + smallCells);
    }
    if (folds) {
      value += folds.density * sampleFolds(u, v);
    }
    return value;
  };
}
