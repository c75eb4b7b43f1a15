// A structure's outline is a cubic spline through its `nodes`, `{x, y, isCorner}`, and may be closed.
import {EPSILON, measureDistance} from '../geometry/vectors';

/** Returns the unit tangent at `node` of the circle through three nodes, or null where the outline has no tangent. */
function findTangent(previous, node, next) {
  if (!previous || !next || node.isCorner) {
    return null;
  }
  const incomingWeight = (next.x - node.x) ** 2 + (next.y - node.y) ** 2;
  const outgoingWeight = (node.x - previous.x) ** 2 + (node.y - previous.y) ** 2;
  const x = (node.x - previous.x) * incomingWeight + (next.x - node.x) * outgoingWeight;
  const y = (node.y - previous.y) * incomingWeight + (next.y - node.y) * outgoingWeight;
  const length = Math.sqrt(x * x + y * y);
  return length < EPSILON ? null : {x: x / length, y: y / length};
}

function findControlPoint(node, tangent, offset) {
  return tangent ? {x: node.x + tangent.x * offset, y: node.y + tangent.y * offset} : node;
}

/** Returns the outline as Bézier curves `{start, startControl, endControl, end}`; curve i starts at node i. */
export function getCurves({nodes, isClosed}) {
  const getNode = (index) => nodes[isClosed ? (index + nodes.length) % nodes.length : index];
  const tangents = nodes.map((node, index) => findTangent(getNode(index - 1), node, getNode(index + 1)));
  return (isClosed ? nodes : nodes.slice(0, -1)).map((start, index) => {
    const endIndex = (index + 1) % nodes.length;
    const end = nodes[endIndex];
    // A third of the chord keeps a curve from looping, however unevenly the nodes are spaced.
    const offset = measureDistance(start, end) / 3;
    const startControl = findControlPoint(start, tangents[index], offset);
    return {start, startControl, endControl: findControlPoint(end, tangents[endIndex], -offset), end};
  });
}

/** Returns the point of `curve` at `fraction`, 0 to 1. */
export function evaluateCurve({start, startControl, endControl, end}, fraction) {
  const rest = 1 - fraction;
  const startWeight = rest * rest * rest;
  const startControlWeight = 3 * rest * rest * fraction;
  const endControlWeight = 3 * rest * fraction * fraction;
  const endWeight = fraction * fraction * fraction;
  return {
    x:
      start.x * startWeight + startControl.x * startControlWeight + endControl.x * endControlWeight + end.x * endWeight,
    y:
      start.y * startWeight + startControl.y * startControlWeight + endControl.y * endControlWeight + end.y * endWeight,
  };
}

/** Returns the outline as a polyline with `stepCount` steps per curve. A closed one repeats its first point. */
export function sampleOutline(structure, stepCount = 8) {
  const curves = getCurves(structure);
  const fractions = Array.from({length: stepCount}, (_, index) => (index + 1) / stepCount);
  return [curves[0].start, ...curves.flatMap((curve) => fractions.map((fraction) => evaluateCurve(curve, fraction)))];
}
