import {measureDistance} from '../geometry/vectors';
import {estimatePosition} from './estimatePosition';
import {isSelfCrossing} from './isSelfCrossing';
import {pinOutline} from './pinOutline';
import {applySimilarity, fitSimilarity} from './similarity';
import {warpNodes} from './warpNodes';

const BONE_WARP_RADII_MM = [30];
const FINE_WARP_RADII_MM = [20, 10, 6, 4, 3];
const BONE_STIFFNESS_RADIUS_MM = 15;
const TOOTH_STIFFNESS_RADIUS_MM = 1;
const ESTIMATED_TOOTH_WEIGHT = 0.03;
// Pinning by less than this cannot make the sides of a structure cross, so the costly test for it is skipped.
const MAX_SAFE_PIN_MM = 0.25;

function isAnyPlaced(structure, placed) {
  return structure.landmarkCodes.some((code) => placed[code]);
}

/** A tooth moves as a whole. Its unplaced landmarks matter only where the placed ones leave its axis open. */
function fitToothSimilarity(atlas, tooth, placed) {
  const pairs = tooth.landmarkCodes.map((code) => ({
    source: atlas.points[code],
    target: placed[code] ?? estimatePosition(atlas, code, placed),
    weight: placed[code] ? 1 : ESTIMATED_TOOTH_WEIGHT,
  }));
  return fitSimilarity(pairs, TOOTH_STIFFNESS_RADIUS_MM);
}

function listControls(atlas, targets) {
  return Object.entries(targets).map(([code, target]) => ({source: atlas.anchors[code], target, weight: 1}));
}

/** Returns the positions, placed or estimated, that shape `structure`. A tooth follows its placed landmarks alone. */
function getTargets(atlas, structure, placed, getPosition) {
  const placedCodes = structure.landmarkCodes.filter((code) => placed[code]);
  const nodeCodes = structure.nodes.map(({code}) => code).filter((code) => code && !atlas.slidingCodes.has(code));
  const codes = structure.isTooth ? placedCodes : [...placedCodes, ...nodeCodes, ...structure.neighborCodes];
  return Object.fromEntries(codes.map((code) => [code, getPosition(code)]));
}

function isNearTargets({nodes}, targets) {
  return nodes.every(
    (node) => !node.code || !targets[node.code] || measureDistance(node, targets[node.code]) < MAX_SAFE_PIN_MM,
  );
}

/**
 * Returns `structure` bent through `targets`. Pinning moves the two sides of a thin part separately; where that makes
 * them cross, a finer warp carries them together. Targets that still make it cross contradict each other, and the
 * outline then passes near them instead.
 */
function fitStructure(atlas, structure, targets, toothSimilarity) {
  const controls = listControls(atlas, targets);
  const similarity = toothSimilarity ?? fitSimilarity(controls, BONE_STIFFNESS_RADIUS_MM);
  const warpStructure = (radii) => ({...structure, nodes: warpNodes(structure.nodes, similarity, controls, radii)});
  const smooth = warpStructure(structure.isTooth ? [] : BONE_WARP_RADII_MM);
  const pinned = pinOutline(smooth, targets, atlas.slidingCodes);
  if (isNearTargets(smooth, targets) || !isSelfCrossing(pinned)) {
    return pinned;
  }
  const finelyPinned = pinOutline(warpStructure(FINE_WARP_RADII_MM), targets, atlas.slidingCodes);
  return isSelfCrossing(finelyPinned) ? smooth : finelyPinned;
}

/**
 * Returns the structures of `atlas` fitted to the inspected `tracing`, in image pixels and in drawing order. An
 * optional structure is included only when one of its landmarks is placed.
 */
export function fitStructures(atlas, tracing) {
  const placed = tracing.positions;
  const structures = atlas.structures.filter((structure) => !structure.isOptional || isAnyPlaced(structure, placed));
  const teeth = structures.filter(({isTooth}) => isTooth);
  const toothSimilarities = new Map(teeth.map((tooth) => [tooth.id, fitToothSimilarity(atlas, tooth, placed)]));

  const positions = {...placed};
  const getPosition = (code) => {
    const anchor = atlas.anchors[code];
    positions[code] ??= anchor.toothId
      ? applySimilarity(toothSimilarities.get(anchor.toothId), anchor)
      : estimatePosition(atlas, code, placed);
    return positions[code];
  };

  return structures.map((structure) => {
    const {id, group, segment, isClosed, isTooth, isMinor} = structure;
    const targets = getTargets(atlas, structure, placed, getPosition);
    const nodes = fitStructure(atlas, structure, targets, toothSimilarities.get(id)).nodes.map((node) => {
      const {x, y} = tracing.toImage(node);
      return {x, y, isCorner: node.isCorner, code: node.code};
    });
    return {id, group, segment, isClosed, isTooth, isMinor, isEstimated: !isAnyPlaced(structure, placed), nodes};
  });
}
