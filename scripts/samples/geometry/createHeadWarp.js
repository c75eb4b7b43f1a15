import {warpNodes} from '../../../js/core/anatomy/warpNodes';
import {addScaledVector, interpolatePoints, measureDistance} from '../../../js/core/geometry/vectors';
import {displacePoint, getNoisePhase} from '../raster/noise';
import {getPeak, smoothStep} from '../raster/profiles';
import {NAMED_POINTS} from './parsePath';
import {toPoint} from './points';

const IDENTITY = {cosine: 1, sine: 0, x: 0, y: 0};
const WARP_RADII = [70, 50, 50, 35, 35, 25, 25, 16, 16, 10, 10, 6, 6];
const SKULL_VARIATION = {amplitude: 0.7, size: 30};

/** Applies a trait's local change: a shift by `offset` and a `stretch` about `center`, fading over `radius`. */
function applyBump(point, {center, radius, offset, stretch = [0, 0]}) {
  const origin = toPoint(center);
  const shift = toPoint(offset);
  const change = {x: shift.x + stretch[0] * (point.x - origin.x), y: shift.y + stretch[1] * (point.y - origin.y)};
  return addScaledVector(point, change, getPeak(measureDistance(point, origin), radius));
}

/** Returns the lower jaw's share in the movement of soft tissue. The transition is abrupt only between the lips. */
function getLowerShare({x, y}) {
  const halfHeight = Math.max(0.1, (NAMED_POINTS.lipFold.x + 1 - x) / 4);
  const contactY = (NAMED_POINTS.upperStomion.y + NAMED_POINTS.lowerStomion.y) / 2;
  return smoothStep(contactY - halfHeight, contactY + halfHeight, y);
}

/**
 * Returns (nodes, {part, name}) => the nodes of that layer on the patient. The skull and the mandible have a warp each,
 * because one field would have to shear by several millimetres across the bite. Soft tissue blends two more.
 */
export function createHeadWarp(patientId, controls, bumps) {
  const phase = getNoisePhase(`${patientId} skull`);
  const varySkull = (point) =>
    displacePoint(point, {
      ...SKULL_VARIATION,
      amplitude: SKULL_VARIATION.amplitude * smoothStep(24, 8, point.y),
      phase,
    });
  const applyWarp = (nodes, warpName) =>
    warpNodes(
      nodes,
      IDENTITY,
      controls.filter(({warps}) => warps.includes(warpName)),
      WARP_RADII,
    );

  function warpSoftTissue(nodes, lowerShares) {
    const lowerNodes = applyWarp(nodes, 'lowerSoft');
    return applyWarp(nodes, 'upperSoft').map((node, index) =>
      interpolatePoints(node, lowerNodes[index], lowerShares[index]),
    );
  }

  return (nodes, {part, name}) => {
    const layerBumps = bumps.filter(({layerNames}) => !layerNames || layerNames.includes(name));
    const shapedNodes = nodes.map((node) => varySkull(layerBumps.reduce(applyBump, node)));
    const warpedNodes =
      part === 'softTissue' ? warpSoftTissue(shapedNodes, nodes.map(getLowerShare)) : applyWarp(shapedNodes, part);
    return nodes.map((node, index) => ({...node, x: warpedNodes[index].x, y: warpedNodes[index].y}));
  };
}
