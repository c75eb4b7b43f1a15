import {findPointOnCircle, measureHeading, measureSignedAngle} from '../../geometry/angles';
import {createLine, getDirection, intersectLines, measureProjection} from '../../geometry/lines';
import {addScaledVector, measureLength, rotateQuarterTurn, subtractVectors} from '../../geometry/vectors';
import {getTracingStyles} from '../tracingStyles';
import {buildImageLines} from './figureParts';
import {buildPolygonTint} from './polygonParts';

// Distances behind porion, in lengths of Po–Or. A low FMA puts the back corner beyond the first, where showing it would
// shrink the face too far, and the triangle is then cut off at the second.
const MAX_CORNER_DEPTH = 1.6;
const CUT_DEPTH = 0.4;
const LABEL_RADIUS_FACTOR = 1.3;

/**
 * Returns the corners in image pixels from the back along Frankfort, then down the incisor and back along the mandible.
 * The first and last coincide unless the triangle is cut off. Returns none when the incisor's axis misses a plane.
 */
export function listCorners({points: {Po, Or, GoInf, Me, L1A, L1T}}) {
  const frankfort = {start: Po, end: Or};
  const mandibularPlane = {start: GoInf, end: Me};
  const incisorAxis = {start: L1A, end: L1T};
  const forward = getDirection(frankfort);
  const back = intersectLines(frankfort, mandibularPlane);
  const depth = back ? measureProjection(subtractVectors(Po, back), forward) / measureLength(forward) : Infinity;
  // At a negative FMA the planes meet in front of the face.
  const isCut = depth > MAX_CORNER_DEPTH || depth < -1;
  const cutLine = createLine(addScaledVector(Po, forward, -CUT_DEPTH), rotateQuarterTurn(forward));
  const corners = [
    isCut ? cutLine.start : back,
    intersectLines(frankfort, incisorAxis),
    intersectLines(mandibularPlane, incisorAxis),
    isCut ? intersectLines(mandibularPlane, cutLine) : back,
  ];
  return corners.includes(null) ? [] : corners;
}

/** Tints the triangle on the tracing. A cut end has no stroke, so that it is not read as a side. */
export function buildOverlay(signature, {toView, palette}) {
  const corners = listCorners(signature);
  if (corners.length === 0) {
    return [];
  }
  return [
    {...buildPolygonTint(corners.map(toView), palette), stroke: 'none'},
    ...buildImageLines([corners], toView, getTracingStyles(palette).line),
  ];
}

/** Returns FMA's `drawing` with its arc and label in the triangle's back corner, unless that corner is cut off. */
export function alignDrawing(signature, drawing) {
  if (drawing.measurementId !== signature.fma.measurementId) {
    return drawing;
  }
  const [back, front, lower, lowerBack] = listCorners(signature);
  if (!back || back !== lowerBack) {
    return drawing;
  }
  const [frankfortRay, mandibularRay] = [front, lower].map((corner) => subtractVectors(corner, back));
  const startAngle = measureHeading(frankfortRay);
  const sweepAngle = measureSignedAngle(frankfortRay, mandibularRay);
  const [arc] = drawing.arcs;
  return {
    ...drawing,
    lines: drawing.lines.filter(({kind}) => kind !== 'extension'),
    arcs: [{...arc, center: back, startAngle, sweepAngle}],
    labelAnchor: findPointOnCircle(back, LABEL_RADIUS_FACTOR * arc.radius, startAngle + sweepAngle / 2),
  };
}
