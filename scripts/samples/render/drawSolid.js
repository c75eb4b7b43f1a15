import {blurGrid} from '../raster/blurGrid';
import {computeDistanceField} from '../raster/distanceField';
import {addToBand, getClippedBounds, sampleGrid} from '../raster/grid';
import {sampleNoise} from '../raster/noise';
import {getChordLength, getPeak, getShellProfile, smoothStep} from '../raster/profiles';
import {spreadAttribute} from '../raster/spreadAttribute';
import {createInteriorSampler} from './createInteriorSampler';

const WALL_REACH_IN_WIDTHS = 6;
const RIM_REACH_IN_TAILS = 8;
const MAXIMUM_CREASE_BLUR = 3;

function getWallProfile(depth, wallWidth) {
  const offset = depth + wallWidth / 2;
  return offset > 0 ? getPeak(offset, 0.6 * wallWidth) : Math.exp(offset / wallWidth);
}

/** Returns a sampler of the cortical rim inside the contour and of the wall outside it. */
function createEdgeSampler(layer, bounds) {
  const {rimDensity = 0, rimWidth = 0.6, rimTail = 1.2, wallDensity = 0, wallWidth = 0.4, variation = 0.2} = layer;
  if (!rimDensity && !wallDensity) {
    return () => 0;
  }
  const edgeWeights = spreadAttribute(layer.points, 'edgeWeight', bounds);
  const reach = rimDensity ? rimWidth + RIM_REACH_IN_TAILS * rimTail : 2 * wallWidth;
  const {phase} = layer;
  return (x, y, depth) => {
    if (depth > reach) {
      return 0;
    }
    const edgeWeight = sampleGrid(edgeWeights, x, y);
    const gainNoise = sampleNoise(x / 6 + phase, y / 6) + 0.5 * sampleNoise(x / 1.5, y / 1.5 + phase);
    const thickness = rimWidth * (0.25 + 0.75 * edgeWeight) * (1 + 0.6 * variation * sampleNoise(x / 8, y / 8 + phase));
    const rim = rimDensity * getShellProfile(depth, Math.max(0.05, thickness), rimTail);
    const wall = wallDensity && wallDensity * getWallProfile(depth, wallWidth);
    return edgeWeight * Math.max(0, 1 + variation * gainNoise) * (rim + wall);
  };
}

/** Adds to `target` the attenuation of a rounded body with the closed contour `layer.points`. */
export function drawSolid(target, layer) {
  const {points, edgeRadius = 3, isFeathered = false, wallDensity = 0, wallWidth = 0.4} = layer;
  const outerReach = wallDensity ? WALL_REACH_IN_WIDTHS * wallWidth : 0;
  const bounds = getClippedBounds(points, outerReach + 0.5, target);
  if (!bounds) {
    return;
  }
  const {distances: depths} = computeDistanceField(points, true, bounds, target.spacing);
  const smoothDepths = blurGrid(depths, Math.min(0.22 * edgeRadius, MAXIMUM_CREASE_BLUR));
  const weights = spreadAttribute(points, 'weight', bounds);
  const sampleInterior = createInteriorSampler(layer);
  const sampleEdge = createEdgeSampler(layer, bounds);

  function getThickness(x, y, exactDepth) {
    // The blurred depth removes the crease that a distance field has along the medial axis.
    const smoothDepth = Math.max(sampleGrid(smoothDepths, x, y), exactDepth / 2);
    const depth = exactDepth + (smoothDepth - exactDepth) * smoothStep(0, 0.4 * edgeRadius, exactDepth);
    const profile = isFeathered ? smoothStep(0, edgeRadius, depth) : getChordLength(depth, edgeRadius);
    return profile * sampleGrid(weights, x, y);
  }

  function getAttenuation(x, y) {
    const depth = sampleGrid(depths, x, y);
    if (depth <= -outerReach) {
      return 0;
    }
    const body = depth > 0 ? getThickness(x, y, depth) * sampleInterior(x, y) : 0;
    return body + sampleEdge(x, y, depth);
  }

  addToBand(target, getAttenuation, depths, [-outerReach, Infinity]);
}
