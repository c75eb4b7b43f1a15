import {clampNumber} from '../geometry/scalars';
import {EPSILON, measureDistance, subtractVectors} from '../geometry/vectors';
import {displaceOutline} from './displaceOutline';
import {evaluateCurve, getCurve} from './spline';

// A free node this close to an inserted one, as a share of their chord, would put a kink in the outline.
const MERGE_FRACTION = 0.4;

/** Returns the `{index, fraction}` of the point nearest to `target` on the chords of `structure`. */
function findNearestChord({nodes, isClosed}, target) {
  let nearest = {squaredDistance: Infinity};
  for (let index = 0; index < (isClosed ? nodes.length : nodes.length - 1); index++) {
    const start = nodes[index];
    const end = nodes[(index + 1) % nodes.length];
    const chordX = end.x - start.x;
    const chordY = end.y - start.y;
    const x = target.x - start.x;
    const y = target.y - start.y;
    const fraction = clampNumber((x * chordX + y * chordY) / (chordX * chordX + chordY * chordY + EPSILON), 0, 1);
    const gapX = x - fraction * chordX;
    const gapY = y - fraction * chordY;
    const squaredDistance = gapX * gapX + gapY * gapY;
    if (squaredDistance < nearest.squaredDistance) {
      nearest = {squaredDistance, index, fraction};
    }
  }
  return nearest;
}

/** Returns `structure` with a node for `code` where its outline passes closest to `target`. */
function insertNode(structure, code, target) {
  const {index, fraction} = findNearestChord(structure, target);
  const curve = getCurve(structure, index);
  const inserted = {...evaluateCurve(curve, fraction), isCorner: false, code};
  const mergeDistance = MERGE_FRACTION * measureDistance(curve.start, curve.end);
  const isMerged = (node) =>
    (node === curve.start || node === curve.end) &&
    !node.code &&
    !node.isCorner &&
    measureDistance(node, inserted) < mergeDistance;
  const nodes = [...structure.nodes.slice(0, index + 1), inserted, ...structure.nodes.slice(index + 1)];
  return {...structure, nodes: nodes.filter((node) => !isMerged(node))};
}

/**
 * Bends `structure`, which already lies close to `targets`, to pass exactly through those that are on its outline.
 * A landmark in `slidingCodes` has no fixed position along the outline, so it attaches at the nearest point. That
 * keeps the outline from folding when, for example, R4 lies behind GoInf.
 */
export function pinOutline(structure, targets, slidingCodes) {
  const codes = structure.nodes.map(({code}) => code).filter((code) => slidingCodes.has(code) && targets[code]);
  const nodes = structure.nodes.map((node) => (slidingCodes.has(node.code) ? {...node, code: undefined} : node));
  const attached = codes.reduce((outline, code) => insertNode(outline, code, targets[code]), {...structure, nodes});
  const offsets = {};
  for (const node of attached.nodes) {
    if (node.code && targets[node.code]) {
      offsets[node.code] = subtractVectors(targets[node.code], node);
    }
  }
  return displaceOutline(attached, offsets);
}
