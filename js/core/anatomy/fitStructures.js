import {estimatePosition} from './estimatePosition';
import {pinOutline} from './pinOutline';
import {applySimilarity, fitSimilarity} from './similarity';
import {warpNodes} from './warpNodes';

const WARP_RADII_MM = [20, 10];
const BONE_STIFFNESS_RADIUS_MM = 15;
const TOOTH_STIFFNESS_RADIUS_MM = 1;
const ESTIMATED_TOOTH_WEIGHT = 0.03;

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

function fitTooth(atlas, tooth, placed, similarity) {
  return pinOutline({...tooth, nodes: warpNodes(tooth.nodes, similarity, [], [])}, placed, atlas.slidingCodes);
}

/** Fits a bone or a soft-tissue outline to its landmarks and junctions, whether placed or estimated. */
function fitFlexibleStructure(atlas, structure, placed, getPosition) {
  const nodeCodes = structure.nodes.map(({code}) => code).filter(Boolean);
  const codes = [...new Set([...nodeCodes, ...structure.landmarkCodes, ...structure.neighbourCodes])];
  const controls = codes.map((code) => ({source: atlas.anchors[code], target: getPosition(code), weight: 1}));
  const nodes = warpNodes(structure.nodes, fitSimilarity(controls, BONE_STIFFNESS_RADIUS_MM), controls, WARP_RADII_MM);
  const pinnedCodes = nodeCodes.filter((code) => placed[code] || !atlas.slidingCodes.has(code));
  const targets = Object.fromEntries(pinnedCodes.map((code) => [code, getPosition(code)]));
  return pinOutline({...structure, nodes}, targets, atlas.slidingCodes);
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
    const fitted = isTooth
      ? fitTooth(atlas, structure, placed, toothSimilarities.get(id))
      : fitFlexibleStructure(atlas, structure, placed, getPosition);
    const nodes = fitted.nodes.map((node) => {
      const {x, y} = tracing.toImage(node);
      return {x, y, isCorner: node.isCorner, code: node.code};
    });
    return {id, group, segment, isClosed, isTooth, isMinor, isEstimated: !isAnyPlaced(structure, placed), nodes};
  });
}
