// A structure's outline is a cubic spline through its `nodes`, `{x, y, isCorner}`, and may be closed.
import {EPSILON, measureDistance} from '../geometry/vectors';

/** Returns the unit tangent of the circle through node `index` and its neighbours, or null at a corner or an end. */
function findTangent({nodes, isClosed}, index) {
  const node = nodes[index];
  const previous = nodes[isClosed ? (index + nodes.length - 1) % nodes.length : index - 1];
  const next = nodes[isClosed ? (index + 1) % nodes.length : index + 1];
  if (!previous || !next || node.isCorner) {
    return null;
  }
  const incomingX = node.x - previous.x;
  const incomingY = node.y - previous.y;
  const outgoingX = next.x - node.x;
  const outgoingY = next.y - node.y;
  const incomingWeight = outgoingX * outgoingX + outgoingY * outgoingY;
  const outgoingWeight = incomingX * incomingX + incomingY * incomingY;
  const x = incomingX * incomingWeight + outgoingX * outgoingWeight;
  const y = incomingY * incomingWeight + outgoingY * outgoingWeight;
  const length = Math.sqrt(x * x + y * y);
  return length < EPSILON ? null : {x: x / length, y: y / length};
}

function findControlPoint(node, tangent, offset) {
  return tangent ? {x: node.x + tangent.x * offset, y: node.y + tangent.y * offset} : node;
}

function createCurve(start, startTangent, end, endTangent) {
  // A third of the chord keeps a curve from looping, however unevenly the nodes are spaced.
  const offset = measureDistance(start, end) / 3;
  const startControl = findControlPoint(start, startTangent, offset);
  return {start, startControl, endControl: findControlPoint(end, endTangent, -offset), end};
}

/** Returns the Bézier curve `{start, startControl, endControl, end}` of `structure` that starts at node `index`. */
export function getCurve(structure, index) {
  const {nodes} = structure;
  const endIndex = (index + 1) % nodes.length;
  return createCurve(nodes[index], findTangent(structure, index), nodes[endIndex], findTangent(structure, endIndex));
}

/** Returns every curve of `structure`, in the order of its nodes. */
export function getCurves(structure) {
  const {nodes, isClosed} = structure;
  const tangents = nodes.map((node, index) => findTangent(structure, index));
  return (isClosed ? nodes : nodes.slice(0, -1)).map((start, index) => {
    const endIndex = (index + 1) % nodes.length;
    return createCurve(start, tangents[index], nodes[endIndex], tangents[endIndex]);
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
  const samples = [curves[0].start];
  for (const curve of curves) {
    for (let step = 1; step < stepCount; step++) {
      samples.push(evaluateCurve(curve, step / stepCount));
    }
    samples.push(curve.end);
  }
  return samples;
}
