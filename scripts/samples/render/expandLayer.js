import {measureDistance} from '../../../js/core/geometry/vectors';
import {moveLayer} from '../geometry/points';
import {getClippedBounds} from '../raster/grid';
import {displacePoint, getNoisePhase} from '../raster/noise';
import {smoothStep} from '../raster/profiles';

const MAGNIFICATION_DIFFERENCE = 0.012;
const MIDLINE_FADE_LENGTH = 35;
const CLEARANCE_LIMIT = 6;

/** Returns the distance from each of `points` to the nearest landmark, at most CLEARANCE_LIMIT. */
function measureClearances(points, {landmarks, bounds}) {
  const reach = getClippedBounds(points, CLEARANCE_LIMIT, bounds);
  const isInReach = ({x, y}) => reach && x > reach.left && x < reach.right && y > reach.top && y < reach.bottom;
  const nearLandmarks = Object.values(landmarks).filter(isInReach);
  return points.map((point) =>
    nearLandmarks.reduce((least, landmark) => Math.min(least, measureDistance(landmark, point)), CLEARANCE_LIMIT),
  );
}

/** Makes a contour irregular, except near landmarks, so that each reference point stays on its edge. */
function roughenLayer(layer, clearances) {
  const {roughness = 0.1, phase} = layer;
  return moveLayer(layer, (point, index) => {
    const amplitude = roughness * smoothStep(1, 4, clearances[index]);
    const waved = displacePoint(point, {amplitude, size: 7, phase});
    return displacePoint(waved, {amplitude: 0.3 * amplitude, size: 2.2, phase: phase + 70});
  });
}

/**
 * Moves `layer` to one `side` (-0.5 or 0.5) of a paired structure. Head rotation gives the constant `sideOffset`, and
 * unequal magnification a radial term about the ear rods. The two sides straddle the contour, so a bilateral landmark
 * is their midpoint.
 */
function offsetToSide(layer, side, {sideOffset, landmarks}) {
  const {points, sideSeparation = 0, meetsAtMidline} = layer;
  const midlineX = Math.max(...points.map(({x}) => x));
  return moveLayer(layer, ({x, y}) => {
    const gain = side * sideSeparation * (meetsAtMidline ? smoothStep(midlineX, midlineX - MIDLINE_FADE_LENGTH, x) : 1);
    return {
      x: x + gain * (sideOffset.x + MAGNIFICATION_DIFFERENCE * (x - landmarks.Po.x)),
      y: y + gain * (sideOffset.y + MAGNIFICATION_DIFFERENCE * (y - landmarks.Po.y)),
    };
  });
}

/** Returns a faint, divergent copy of `layer`: a corrugated surface is tangent to the beam along several curves. */
function createStrand(layer, clearances, phase) {
  const {type, points, density = 0, rimDensity = 0, edgeRadius, width = 0.6, blur, strandSpread = 0.8} = layer;
  const appearance =
    type === 'solid'
      ? {rimDensity: 0.3 * rimDensity, edgeRadius, variation: 0.7}
      : {width: 0.8 * width, taper: 7, variation: 0.6};
  return moveLayer({type, points, phase, blur, density: 0.43 * density, ...appearance}, (point, index) =>
    displacePoint(point, {
      amplitude: strandSpread * smoothStep(0, CLEARANCE_LIMIT, clearances[index]),
      size: 20,
      phase,
    }),
  );
}

/** Returns the drawings that make up `layer`: one per side of a paired structure, and the strands of each. */
export function expandLayer(layer, scene) {
  const clearances = measureClearances(layer.points, scene);
  return (layer.sideSeparation ? [-0.5, 0.5] : [0]).flatMap((side) => {
    const phase = getNoisePhase(`${scene.id} ${layer.name} ${side}`);
    const drawing = offsetToSide(roughenLayer({...layer, phase}, clearances), side, scene);
    const strands = Array.from({length: layer.strandCount ?? 0}, (_, index) =>
      createStrand(drawing, clearances, phase + 29.3 * (index + 1)),
    );
    return [drawing, ...strands];
  });
}
