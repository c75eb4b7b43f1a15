import {CONTOUR_STEP} from '../geometry/sampleContour';
import {computeDistanceField, getNearestIndex} from '../raster/distanceField';
import {addToBand, getClippedBounds, sampleGrid} from '../raster/grid';
import {sampleNoise} from '../raster/noise';
import {getChordLength, getPeak, smoothStep} from '../raster/profiles';
import {spreadAttribute} from '../raster/spreadAttribute';
import {sampleTrabeculae} from '../raster/textures';

const LINE_REACH_IN_WIDTHS = 1.8;
const STEP_REACH_IN_TAILS = 3;
const STEP_EDGE_RADIUS = 0.5;

/**
 * Adds to `target` a thin plate seen edge-on along the open contour `layer.points`: a line of `density`, and a step of
 * `stepDensity` that decays over `stepTail` to the right of the path (to the left when `stepTail` is negative).
 */
export function drawPlate(target, layer) {
  const {points, density = 0, width = 0.6, stepDensity = 0, stepTail = 3, taper = 3, variation = 0.22} = layer;
  const {granularity = 0, phase} = layer;
  const tailLength = Math.abs(stepTail);
  const stepReach = stepDensity ? STEP_REACH_IN_TAILS * tailLength : 0;
  const lineReach = LINE_REACH_IN_WIDTHS * width;
  const reach = Math.max(lineReach, stepReach);
  const bounds = getClippedBounds(points, reach, target);
  if (!bounds) {
    return;
  }
  const {distances, nearestIndices} = computeDistanceField(points, false, bounds, target.spacing);
  const weights = spreadAttribute(points, 'weight', bounds);

  function getLine(x, y, distance, {weight, edgeWeight}) {
    const localWidth = width * edgeWeight * Math.max(0.4, 1 + 0.7 * variation * sampleNoise(x / 5 + phase, y / 5 + 13));
    const gainNoise = sampleNoise(x / 5, y / 5 + phase) + 0.5 * sampleNoise(x / 1.2 + phase, y / 1.2);
    return density * weight * getPeak(distance, 0.6 * localWidth) * Math.max(0, 1 + variation * gainNoise);
  }

  function getStep(x, y, depth) {
    const decay = Math.exp(-depth / tailLength) * smoothStep(stepReach, tailLength, depth);
    const gain = sampleGrid(weights, x, y) * (1 + 0.5 * variation * sampleNoise(x / 4 + phase, y / 4));
    return stepDensity * getChordLength(depth, STEP_EDGE_RADIUS) * decay * gain;
  }

  function getAttenuation(x, y) {
    const distance = sampleGrid(distances, x, y);
    const depth = distance * Math.sign(stepTail);
    const isOnLine = Math.abs(distance) < lineReach;
    const isOnStep = depth > 0 && depth < stepReach;
    if (!isOnLine && !isOnStep) {
      return 0;
    }
    const index = getNearestIndex(distances, nearestIndices, x, y);
    const endDistance = Math.min(index, points.length - 1 - index) * CONTOUR_STEP;
    const line = isOnLine ? getLine(x, y, distance, points[index]) * smoothStep(0, taper, endDistance) : 0;
    const step = isOnStep ? getStep(x, y, depth) * smoothStep(0, taper + depth, endDistance) : 0;
    return (line + step) * (granularity ? 1 + granularity * sampleTrabeculae(x + phase, y) : 1);
  }

  addToBand(target, getAttenuation, distances, stepTail > 0 ? [-lineReach, reach] : [-reach, lineReach]);
}
