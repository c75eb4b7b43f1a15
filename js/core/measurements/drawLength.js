import {findPointOnCircle, measureFullAngle, measureHeading, measureSignedAngle, toDegrees} from '../geometry/angles';
import {findCircumcircle} from '../geometry/circles';
import {getRayDirection} from '../geometry/convergence';
import {projectOntoLine} from '../geometry/lines';
import {addScaledVector, findMidpoint, measureDistance, normalizeVector, subtractVectors} from '../geometry/vectors';
import {extendSegment} from './segments';

// An arc of a larger radius is drawn as a straight line.
const MAX_CURVE_RADIUS_MM = 2000;
const CURVE_OVERHANG_MM = 6;

export function drawDistance(start, end) {
  return {lines: [{start, end, kind: 'dimension'}], labelAnchor: findMidpoint(start, end)};
}

export function drawPointToLine(point, line) {
  const foot = projectOntoLine(point, line);
  const {lines, labelAnchor} = drawDistance(foot, point);
  return {lines: [...extendSegment(line, foot), ...lines], feet: [foot], labelAnchor};
}

/** Returns the dashed perpendicular from `point` to `line`, with the extension of `line` that meets it. */
export function drawDropLine(point, line) {
  const foot = projectOntoLine(point, line);
  return {lines: [...extendSegment(line, foot), {start: point, end: foot, kind: 'extension'}], feet: [foot]};
}

export function drawProjection(from, to, axis) {
  const dropLines = [drawDropLine(from, axis), drawDropLine(to, axis)];
  const feet = dropLines.flatMap((dropLine) => dropLine.feet);
  const {lines, labelAnchor} = drawDistance(feet[0], feet[1]);
  return {lines: [...dropLines.flatMap((dropLine) => dropLine.lines), ...lines], feet, labelAnchor};
}

/** Returns the arc through `arcPoint` as far as `point`, and the `offset` between the arc and `point`. */
export function drawArcOffset(point, arcPoint, convergence, offset) {
  const ray = normalizeVector(getRayDirection(point, convergence)) ?? convergence.direction;
  const foot = addScaledVector(point, ray, -offset);
  const {lines, labelAnchor} = drawDistance(foot, point);
  const {center} = convergence;
  const radius = center ? measureDistance(center, arcPoint) : Infinity;
  const span = center && measureSignedAngle(subtractVectors(arcPoint, center), subtractVectors(foot, center));
  if (radius > MAX_CURVE_RADIUS_MM || span === null) {
    return {lines: [{start: arcPoint, end: foot, kind: 'segment'}, ...lines], feet: [foot], labelAnchor};
  }
  const overhang = Math.sign(span) * toDegrees(CURVE_OVERHANG_MM / radius);
  const startAngle = measureHeading(subtractVectors(arcPoint, center)) - overhang;
  const arc = {center, radius, startAngle, sweepAngle: span + 2 * overhang, kind: 'curve'};
  return {lines, arcs: [arc], feet: [foot], labelAnchor};
}

/** Returns the arc from `first` through `second` to `third`. */
export function drawCircumcircle(first, second, third) {
  const {center, radius} = findCircumcircle(first, second, third);
  if (radius > MAX_CURVE_RADIUS_MM) {
    return {lines: [{start: first, end: third, kind: 'segment'}], labelAnchor: second};
  }
  const [startRay, middleRay, endRay] = [first, second, third].map((point) => subtractVectors(point, center));
  const span = measureFullAngle(startRay, endRay);
  const sweepAngle = measureFullAngle(startRay, middleRay) < span ? span : span - 360;
  const startAngle = measureHeading(startRay);
  return {
    arcs: [{center, radius, startAngle, sweepAngle, kind: 'curve'}],
    labelAnchor: findPointOnCircle(center, radius, startAngle + sweepAngle / 2),
  };
}
