import {findPointOnCircle, measureHeading} from '../geometry/angles';
import {toImagePoint} from './anatomicalFrame';
import {drawAngle} from './drawAngle';
import {
  drawArcOffset,
  drawCircumcircle,
  drawDistance,
  drawDropLine,
  drawPointToLine,
  drawProjection,
} from './drawLength';

const drawSegment = (inputValues, line) => ({lines: [{...line, kind: 'segment'}]});

// Each function takes a node's input values and its own value, and returns the part of the drawing that the node adds.
const DRAW_FUNCTIONS = {
  line: drawSegment,
  parallel: drawSegment,
  meanLine: drawSegment,
  imageAxis: drawSegment,
  perpendicular: ([point, base], line) => ({lines: [...drawDropLine(point, base).lines, {...line, kind: 'segment'}]}),
  angle: ([from, to]) => drawAngle(from, to),
  signedAngle: ([from, to]) => drawAngle(from, to),
  fullAngle: ([from, to], angle) => drawAngle(from, to, angle),
  distance: ([start, end]) => drawDistance(start, end),
  pointToLine: ([point, line]) => drawPointToLine(point, line),
  projection: ([from, to, axis]) => drawProjection(from, to, axis),
  arcOffset: ([point, arcPoint, convergence], offset) => drawArcOffset(point, arcPoint, convergence, offset),
  circumradius: ([first, second, third]) => drawCircumcircle(first, second, third),
};

/** Returns the parts that `node` and its inputs draw. Of a point's construction, only the points are drawn. */
function collectParts(node, frame, isInConstruction) {
  const value = node.evaluateFormula(frame);
  const isPoint = node.yields === 'point';
  const inputFrame = node.type === 'original' ? (frame.original ?? frame) : frame;
  const inputValues = node.inputs.map((input) => input.evaluateFormula(inputFrame));
  const drawnInputs = node.type === 'minimum' ? [node.inputs[inputValues.indexOf(value)]] : node.inputs;
  const inputParts = drawnInputs.flatMap((input) => collectParts(input, inputFrame, isInConstruction || isPoint));
  if (isPoint && node.name) {
    return [...inputParts, {points: [{code: node.name, ...value, isConstructed: node.type !== 'landmark'}]}];
  }
  const draw = isInConstruction ? undefined : DRAW_FUNCTIONS[node.type];
  return draw ? [...inputParts, draw(inputValues, value)] : inputParts;
}

/** Returns whether every geometric part of `node` has a value. A typed value has no part in the drawing. */
export function isDrawable(node, frame) {
  return node.typedValueNames.length > 0
    ? node.inputs.every((input) => isDrawable(input, frame))
    : node.evaluateFormula(frame) !== null;
}

function removeDuplicates(items, getKey) {
  return [...new Map(items.map((item) => [getKey(item), item])).values()];
}

function toImageArc({center, radius, startAngle, sweepAngle, kind}, frame) {
  return {
    center: toImagePoint(center, frame),
    radius: radius / Math.abs(frame.scaleX),
    startAngle: measureHeading(toImagePoint(findPointOnCircle({x: 0, y: 0}, 1, startAngle), frame)),
    sweepAngle: sweepAngle * Math.sign(frame.scaleX * frame.scaleY),
    kind,
  };
}

export function toImageLine(line, frame) {
  return {...line, start: toImagePoint(line.start, frame), end: toImagePoint(line.end, frame)};
}

const getLineKey = ({start, end, kind}) => [kind, ...[`${start.x} ${start.y}`, `${end.x} ${end.y}`].sort()].join();

/**
 * Returns `{lines, arcs, points, feet, labelAnchor}` in image pixels for the drawable measurement `node`, or null when
 * it has nothing to draw in `frame`. Arc angles are degrees from the image's +x towards its +y.
 */
export function drawMeasurement(node, frame) {
  if (node.needsFacing && !frame.isFacingKnown) {
    return null;
  }
  const parts = collectParts(node, frame, false);
  const labelAnchor = parts.find((part) => part.labelAnchor)?.labelAnchor;
  if (!labelAnchor) {
    return null;
  }
  const collectField = (key) => parts.flatMap((part) => part[key] ?? []);
  const points = removeDuplicates(collectField('points'), ({code}) => code);
  return {
    lines: removeDuplicates(collectField('lines'), getLineKey).map((line) => toImageLine(line, frame)),
    arcs: collectField('arcs').map((arc) => toImageArc(arc, frame)),
    points: points.map((point) => ({...point, ...toImagePoint(point, frame)})),
    feet: collectField('feet').map((foot) => toImagePoint(foot, frame)),
    labelAnchor: toImagePoint(labelAnchor, frame),
  };
}
