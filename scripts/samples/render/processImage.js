import {blurGrid} from '../raster/blurGrid';
import {addResampled, addToGrid, createGrid, resampleGrid, sampleGrid} from '../raster/grid';
import {interpolateNumber} from '../raster/profiles';

const BAND_SIGMAS = [0.3, 0.7, 1.5, 3.2, 7, 14];
const CELLS_PER_SIGMA = 2;
const CURVE_SPACING = 0.002;
const CURVE_SMOOTHING = 0.04;

/** Returns input => output along the smoothed polyline `knots`, which are [input, output] pairs. */
function createCurve(knots) {
  const table = createGrid(
    {left: knots[0][0], right: knots.at(-1)[0], top: 0, bottom: 2 * CURVE_SPACING},
    CURVE_SPACING,
  );
  addToGrid(table, (input) => {
    const index = knots.findIndex(([knotInput]) => knotInput >= input);
    const [start, end] = [knots[index - 1], knots[index]];
    return interpolateNumber(start[1], end[1], (input - start[0]) / (end[0] - start[0]));
  });
  const smoothTable = blurGrid(table, CURVE_SMOOTHING);
  return (input) => sampleGrid(smoothTable, input, 0);
}

/** In place, amplifies each frequency band of `signal` from `bandIndex` on; the remainder goes through `baseCurve`. */
function equalizeBands(signal, processing, bandIndex) {
  const {bandGains, bandLimit, baseCurve} = processing;
  if (bandIndex === BAND_SIGMAS.length) {
    signal.values.set(signal.values.map(createCurve(baseCurve)));
    return signal;
  }
  const sigma = BAND_SIGMAS[bandIndex];
  const lowPass = blurGrid(signal, Math.sqrt(sigma ** 2 - (BAND_SIGMAS[bandIndex - 1] ?? 0) ** 2));
  const {values} = signal;
  for (let cell = 0; cell < values.length; cell++) {
    const band = values[cell] - lowPass.values[cell];
    values[cell] = (bandGains[bandIndex] * band) / Math.sqrt(1 + Math.abs(band) / bandLimit);
  }
  const remainder = equalizeBands(resampleGrid(lowPass, sigma / CELLS_PER_SIGMA), processing, bandIndex + 1);
  return addResampled(signal, remainder);
}

/** Returns the 8-bit pixels of `signal` after a unit's multi-band contrast equalisation and tone curve. */
export function processImage(signal, processing) {
  const applyToneCurve = createCurve(processing.toneCurve);
  const {values} = equalizeBands(signal, processing, 0);
  const pixels = new Uint8ClampedArray(values.length);
  for (let cell = 0; cell < values.length; cell++) {
    pixels[cell] = 255 * applyToneCurve(values[cell]);
  }
  return pixels;
}
