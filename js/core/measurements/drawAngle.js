import {findPointOnCircle, measureHeading, measureSignedAngle, toRadians} from '../geometry/angles';
import {getDirection, intersectLines, measureProjection} from '../geometry/lines';
import {clampNumber} from '../geometry/scalars';
import {addScaledVector, findMidpoint, normalizeVector, scaleVector, subtractVectors} from '../geometry/vectors';
import {extendSegment, findNearestEnd, measureGap} from './segments';

// A line is prolonged this far to meet the other: up to the maximum at a right angle, less as they become parallel.
const MIN_EXTENSION_LIMIT_MM = 30;
const MAX_EXTENSION_LIMIT_MM = 80;
// A narrow angle gets a larger radius, so that its arc stays visible.
const TARGET_ARC_LENGTH_MM = 8;
const MIN_ARC_RADIUS_MM = 10;
const MAX_ARC_RADIUS_MM = 35;
const ARM_OVERHANG_MM = 3;
const LABEL_OFFSET_MM = 5;

function findNearbyIntersection(from, to, sweepAngle) {
  const vertex = intersectLines(from, to);
  const limit = Math.max(MIN_EXTENSION_LIMIT_MM, MAX_EXTENSION_LIMIT_MM * Math.abs(Math.sin(toRadians(sweepAngle))));
  return vertex && measureGap(vertex, from) <= limit && measureGap(vertex, to) <= limit ? vertex : null;
}

function isBehindVertex(line, vertex) {
  return measureProjection(subtractVectors(findMidpoint(line.start, line.end), vertex), getDirection(line)) < 0;
}

/** Returns the extensions that carry `line` through `vertex` and on to `armEnd`. */
function extendArm(line, vertex, armEnd) {
  const isSameSide = measureGap(vertex, line) > 0 && findNearestEnd(vertex, line) === findNearestEnd(armEnd, line);
  if (isSameSide) {
    return extendSegment(line, measureGap(vertex, line) > measureGap(armEnd, line) ? vertex : armEnd);
  }
  return [...extendSegment(line, vertex), ...extendSegment(line, armEnd)];
}

/**
 * Returns the arc of `sweepAngle` degrees from line `from` to line `to`, with the extensions that it needs. Where the
 * lines meet far away, the arc stands at the start of `from`, against a parallel of `to`.
 */
export function drawAngle(from, to, sweepAngle = measureSignedAngle(getDirection(from), getDirection(to))) {
  const intersection = findNearbyIntersection(from, to, sweepAngle);
  const center = intersection ?? from.start;
  // Of two vertically opposite angles, the one between the landmarks is drawn.
  const armSign = intersection && isBehindVertex(from, center) && isBehindVertex(to, center) ? -1 : 1;
  const radius = clampNumber(
    TARGET_ARC_LENGTH_MM / toRadians(Math.abs(sweepAngle)),
    MIN_ARC_RADIUS_MM,
    MAX_ARC_RADIUS_MM,
  );
  const findArmEnd = (line) =>
    addScaledVector(center, normalizeVector(getDirection(line)), armSign * (radius + ARM_OVERHANG_MM));
  const startAngle = measureHeading(scaleVector(getDirection(from), armSign));
  const secondArm = intersection
    ? extendArm(to, center, findArmEnd(to))
    : [{start: center, end: findArmEnd(to), kind: 'extension'}];
  return {
    lines: [...extendArm(from, center, findArmEnd(from)), ...secondArm],
    arcs: [{center, radius, startAngle, sweepAngle, kind: 'angle'}],
    labelAnchor: findPointOnCircle(center, radius + LABEL_OFFSET_MM, startAngle + sweepAngle / 2),
  };
}
