import {blurGrid} from '../raster/blurGrid';
import {addToGrid, createGrid, resampleGrid} from '../raster/grid';
import {getNoisePhase, sampleNoise} from '../raster/noise';
import {smoothStep} from '../raster/profiles';
import {createRandom, sampleSymmetric} from '../raster/random';

const ABSORPTION = 2;
const SCATTER_FRACTION = 0.04;
const SCATTER_SIGMA = 14;
const SCATTER_SPACING = 2;
const WEDGE_START_X = 25;
const WEDGE_END_X = 100;
const COLLIMATOR_PENUMBRA = 8;
const GRAIN_EXPONENT = 1.4;
const BLURRED_GRAIN_GAIN = 3;
const WHITE_GRAIN_GAIN = 0.15;

/** Adds `getColumnValue(x)` + `getRowValue(y)` to every cell of `grid`. */
function addProfiles({left, top, spacing, columnCount, rowCount, values}, getColumnValue, getRowValue) {
  const columnValues = new Float32Array(columnCount).map((_, column) => getColumnValue(left + column * spacing));
  for (let row = 0; row < rowCount; row++) {
    const rowValue = getRowValue(top + row * spacing);
    for (let column = 0; column < columnCount; column++) {
      values[row * columnCount + column] += rowValue + columnValues[column];
    }
  }
}

/** Adds the soft-tissue wedge filter in front of the face, and the collimator's shadow along the lower edge. */
function addFilters(grid, {wedgeDensity, collimatorDensity}) {
  addProfiles(
    grid,
    (x) => wedgeDensity * smoothStep(WEDGE_START_X, WEDGE_END_X, x),
    (y) => collimatorDensity * smoothStep(grid.bottom - COLLIMATOR_PENUMBRA, grid.bottom, y),
  );
}

/** Veils `grid` with scattered radiation, which lowers the contrast behind dense structures. */
function addScatter(grid) {
  const {values} = grid;
  for (let cell = 0; cell < values.length; cell++) {
    values[cell] = Math.exp(-ABSORPTION * values[cell]);
  }
  const scatter = resampleGrid(blurGrid(resampleGrid(grid, SCATTER_SPACING), SCATTER_SIGMA), grid.spacing).values;
  for (let cell = 0; cell < values.length; cell++) {
    values[cell] = -Math.log((1 - SCATTER_FRACTION) * values[cell] + SCATTER_FRACTION * scatter[cell]) / ABSORPTION;
  }
}

/** Adds quantum noise, which rises with attenuation. */
function addGrain(grid, {grain, grainSigma}, seedText) {
  const random = createRandom(seedText);
  const white = addToGrid(createGrid(grid, grid.spacing), () => sampleSymmetric(random, Math.sqrt(3)));
  const blurred = blurGrid(white, grainSigma);
  const {values} = grid;
  for (let cell = 0; cell < values.length; cell++) {
    const noise = BLURRED_GRAIN_GAIN * blurred.values[cell] + WHITE_GRAIN_GAIN * white.values[cell];
    values[cell] += grain * Math.exp(GRAIN_EXPONENT * (values[cell] - 1)) * noise;
  }
}

/** Adds the streaks that uneven sensor gain leaves along rows and columns. */
function addStreaks(grid, {rowStreak, columnStreak}, seedText) {
  const phase = getNoisePhase(seedText);
  const getStreak = (position) => sampleNoise(position / 0.6, phase) + sampleNoise(phase, position / 5);
  addProfiles(
    grid,
    (x) => columnStreak * getStreak(x + phase),
    (y) => rowStreak * getStreak(y),
  );
}

/** Turns `attenuation`, in place, into the raw signal that `detector` records. */
export function exposeDetector(attenuation, detector, seedText) {
  addFilters(attenuation, detector);
  addScatter(attenuation);
  addGrain(attenuation, detector, seedText);
  addStreaks(attenuation, detector, seedText);
}
