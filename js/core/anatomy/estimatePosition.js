import {isMobile} from './createAtlas';
import {applySimilarity, fitSimilarity} from './similarity';

const NEIGHBOR_COUNT = 12;
const SOFTENING_MM = 3;
const STIFFNESS_RADIUS_MM = 20;
const OTHER_GROUP_WEIGHT = 0.4;
const UNRELATED_WEIGHT = 0.02;
const IDENTITY = {cosine: 1, sine: 0, x: 0, y: 0};

const neighborsByAnchor = new WeakMap();

function getGroupWeight(anchor, neighbor) {
  if (anchor.group === neighbor.group) {
    return 1;
  }
  // The spine hangs from the cranial base and does not follow the jaws.
  const isUnrelated = isMobile(neighbor) || (anchor.group === 'spine' && neighbor.group !== 'cranialBase');
  return isUnrelated ? UNRELATED_WEIGHT : OTHER_GROUP_WEIGHT;
}

/** Returns the other landmarks as `{code, source, weight}`, those that say most about `anchor` first. */
function getNeighbors(atlas, anchor) {
  if (!neighborsByAnchor.has(anchor)) {
    const neighbors = atlas.codes
      .filter((code) => atlas.anchors[code] !== anchor)
      .map((code) => {
        const source = atlas.anchors[code];
        const x = source.x - anchor.x;
        const y = source.y - anchor.y;
        return {code, source, weight: getGroupWeight(anchor, source) / (x * x + y * y + SOFTENING_MM * SOFTENING_MM)};
      });
    neighbors.sort((first, second) => second.weight - first.weight);
    neighborsByAnchor.set(anchor, neighbors);
  }
  return neighborsByAnchor.get(anchor);
}

/**
 * Returns the similarity that carries the atlas around `anchor`, an `{x, y, group}`, onto the aligned `positions`.
 * The anchor's own position is left out.
 */
function fitLocalSimilarity(atlas, anchor, positions) {
  const pairs = [];
  const neighbors = getNeighbors(atlas, anchor);
  for (let index = 0; index < neighbors.length && pairs.length < NEIGHBOR_COUNT; index++) {
    const neighbor = neighbors[index];
    const target = positions[neighbor.code];
    if (target) {
      pairs.push({source: neighbor.source, target, weight: neighbor.weight});
    }
  }
  return pairs.length > 0 ? fitSimilarity(pairs, STIFFNESS_RADIUS_MM) : IDENTITY;
}

/** Returns where the other aligned `positions` put the landmark or junction `code`. */
export function estimatePosition(atlas, code, positions) {
  const anchor = atlas.anchors[code];
  return applySimilarity(fitLocalSimilarity(atlas, anchor, positions), anchor);
}
