import {sampleNoise} from './noise';
import {getPeak, smoothStep} from './profiles';

// Each texture has a mean near zero, so it changes the detail of a structure and not its brightness.

/** Returns 1 where `noise` is zero, and less to either side: the faster, the greater `sharpness` is. */
function getSheetProfile(noise, sharpness) {
  return 1 / (1 + sharpness * noise * noise);
}

/** Returns trabecular bone: sheets along the zero contours of noise, over the mottle of marrow spaces. */
export function sampleTrabeculae(x, y) {
  const bend = 0.22 * sampleNoise(x / 3.1 + 11, y / 3.1);
  const fine = sampleNoise(x / 1.3 + bend, y / 1.1 - bend);
  const medium = sampleNoise(x / 2.5 + 57 - bend, y / 2 + bend);
  const sheets = getSheetProfile(fine, 2.5) + getSheetProfile(medium, 4) - 0.95;
  const sheetGain = Math.max(0.2, 1 + 0.44 * sampleNoise(x / 7, y / 7 + 91));
  return sheetGain * sheets + 0.4 * sampleNoise(x / 1.1, y / 1.1 + 19) + 0.25 * sampleNoise(x / 3.7 + 80, y / 3.7);
}

/** Returns soft blotches of about one unit. */
export function sampleMottle(x, y) {
  return sampleNoise(x + 5, y) + 0.6 * sampleNoise(2.3 * x, 2.3 * y + 5);
}

function hashCell(column, row) {
  const mixed = Math.imul(column, 374761393) + Math.imul(row, 668265263);
  const hash = Math.imul(mixed ^ (mixed >>> 13), 1274126177);
  return hash ^ (hash >>> 16);
}

/** Returns air cells of about one unit, from a warped Voronoi diagram: septa are positive and cells negative. */
export function sampleAirCells(x, y) {
  const u = x + 0.16 * sampleNoise(1.1 * x, 1.1 * y + 31) + 0.25 * sampleNoise(0.35 * x, 0.35 * y);
  const v = y + 0.16 * sampleNoise(1.1 * x + 47, 1.1 * y) + 0.25 * sampleNoise(0.35 * x + 9, 0.35 * y + 60);
  let nearestSquared = Infinity;
  let secondSquared = Infinity;
  let cellDepth = 0;
  for (let row = Math.floor(v) - 1; row <= v + 1; row++) {
    for (let column = Math.floor(u) - 1; column <= u + 1; column++) {
      const hash = hashCell(column, row);
      const offsetX = column + (hash & 255) / 255 - u;
      const offsetY = row + ((hash >> 8) & 255) / 255 - v;
      const squared = offsetX * offsetX + offsetY * offsetY;
      secondSquared = Math.min(secondSquared, Math.max(squared, nearestSquared));
      if (squared < nearestSquared) {
        nearestSquared = squared;
        cellDepth = 0.25 + ((hash >> 16) & 255) / 255;
      }
    }
  }
  const septumDistance = Math.sqrt(secondSquared) - Math.sqrt(nearestSquared);
  return 0.45 - cellDepth * smoothStep(0, 0.4, septumDistance) * Math.sqrt(Math.max(0, 1 - 1.3 * nearestSquared));
}

const FOLD_SET_SPREAD_DEGREES = 11;
const GRADIENT_STEP = 0.17;
const FOLD_TAIL = {weight: 0.45, lengthInWidths: 5};
const FOLD_PROFILE_MEAN = 0.22;

/** Returns the brightness at the signed `distance` from a fold: a peak, with a tail on the positive side. */
function getFoldProfile(distance, lineWidth) {
  const peak = getPeak(distance, lineWidth);
  if (distance < 0) {
    return peak;
  }
  const tail = Math.exp(-distance / (FOLD_TAIL.lengthInWidths * lineWidth));
  return peak + FOLD_TAIL.weight * (tail - peak);
}

/**
 * Returns a sampler of thin curved plates seen edge-on. Each zero contour of stretched noise is a line of `lineWidth`
 * with a one-sided tail. `length` and `spacing` are the feature sizes along and across the direction `degrees`.
 */
export function createFoldSampler({length, spacing, degrees = 0, setCount = 3, lineWidth = 0.3}) {
  const angles = Array.from(
    {length: setCount},
    (_, index) => ((degrees + (index - (setCount - 1) / 2) * FOLD_SET_SPREAD_DEGREES) * Math.PI) / 180,
  );
  const cosines = angles.map(Math.cos);
  const sines = angles.map(Math.sin);

  function sampleFoldSet(u, v) {
    const envelope = smoothStep(-0.5, 1.4, sampleNoise(1.1 * u + 77, 0.9 * v + 13));
    if (envelope === 0) {
      return 0;
    }
    const slopeAlong = (sampleNoise(u + GRADIENT_STEP, v) - sampleNoise(u - GRADIENT_STEP, v)) / length;
    const slopeAcross = (sampleNoise(u, v + GRADIENT_STEP) - sampleNoise(u, v - GRADIENT_STEP)) / spacing;
    const gradient = Math.sqrt(slopeAlong * slopeAlong + slopeAcross * slopeAcross) / (2 * GRADIENT_STEP);
    const distance = sampleNoise(u, v) / (gradient + 0.35 / spacing);
    return envelope * (getFoldProfile(distance, lineWidth) - FOLD_PROFILE_MEAN);
  }

  return (x, y) => {
    let sum = 0;
    for (let index = 0; index < setCount; index++) {
      const along = x * cosines[index] + y * sines[index];
      const across = y * cosines[index] - x * sines[index];
      sum += sampleFoldSet(along / length + 23.7 * index, across / spacing + 41.3 * index);
    }
    return sum;
  };
}
