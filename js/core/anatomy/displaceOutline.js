import {EPSILON, interpolatePoints, measureDistance} from '../geometry/vectors';

/** Returns the distance along the chords from the first node to each node. */
function measureArcLengths(nodes) {
  const arcLengths = [0];
  for (let index = 1; index < nodes.length; index++) {
    arcLengths.push(arcLengths[index - 1] + measureDistance(nodes[index - 1], nodes[index]));
  }
  return arcLengths;
}

/** Returns `{arcLength, offset}` for each node with an offset. A closed outline repeats the last and the first. */
function listKeys({nodes, isClosed}, arcLengths, offsets) {
  const keys = nodes
    .map(({code}, index) => code && offsets[code] && {arcLength: arcLengths[index], offset: offsets[code]})
    .filter(Boolean);
  if (!isClosed || keys.length === 0) {
    return keys;
  }
  const perimeter = arcLengths[nodes.length - 1] + measureDistance(nodes[nodes.length - 1], nodes[0]);
  const shiftKey = (key, distance) => ({arcLength: key.arcLength + distance, offset: key.offset});
  return [shiftKey(keys[keys.length - 1], -perimeter), ...keys, shiftKey(keys[0], perimeter)];
}

/**
 * Returns `structure` with each node whose code is in `offsets` moved by that vector. The nodes between them follow
 * in proportion to their distance along the outline, and those beyond the last one move with it.
 */
export function displaceOutline(structure, offsets) {
  const arcLengths = measureArcLengths(structure.nodes);
  const keys = listKeys(structure, arcLengths, offsets);
  if (keys.length === 0) {
    return structure;
  }
  let nextIndex = 0;
  const nodes = structure.nodes.map((node, index) => {
    while (nextIndex < keys.length && keys[nextIndex].arcLength < arcLengths[index]) {
      nextIndex++;
    }
    const previous = keys[Math.max(nextIndex - 1, 0)];
    const next = keys[Math.min(nextIndex, keys.length - 1)];
    const span = next.arcLength - previous.arcLength;
    const fraction = span < EPSILON ? 0 : (arcLengths[index] - previous.arcLength) / span;
    const offset = (node.code && offsets[node.code]) || interpolatePoints(previous.offset, next.offset, fraction);
    return {x: node.x + offset.x, y: node.y + offset.y, isCorner: node.isCorner, code: node.code};
  });
  return {...structure, nodes};
}
