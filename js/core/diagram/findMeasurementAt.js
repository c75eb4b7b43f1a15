import {measureDistance} from '../geometry/vectors';
import {measureDistanceToSegment} from './measureDistanceToSegment';
import {findArcPoint} from './shapes';

const LABEL_HIT_MARGIN = 6;
const LINE_HIT_RADIUS = 18;
const SHARED_LINE_TOLERANCE = 1;

function isInLabel({x, y}, label) {
  const isWithin = (value, start, size) =>
    value >= start - LABEL_HIT_MARGIN && value <= start + size + LABEL_HIT_MARGIN;
  return isWithin(x, label.x, label.width) && isWithin(y, label.y, label.height);
}

function measureDistanceToDrawing(point, {lines, arcs}) {
  return Math.min(
    ...lines.map((line) => measureDistanceToSegment(point, line)),
    ...arcs.map((arc) => measureDistance(point, findArcPoint(arc, 0.5))),
  );
}

/**
 * Returns the id of the measurement whose label or line in `figure` is at `point`, in view units, or null. Where
 * several measurements share the line, it returns the one after `selectedId`, so that repeated taps visit each.
 */
export function findMeasurementAt(point, {labels, drawings}, selectedId = null) {
  const label = labels.find((candidate) => candidate.measurementId && isInLabel(point, candidate));
  if (label) {
    return label.measurementId;
  }
  const distances = drawings.map((drawing) => measureDistanceToDrawing(point, drawing));
  const limit = Math.min(LINE_HIT_RADIUS, Math.min(...distances) + SHARED_LINE_TOLERANCE);
  const ids = drawings.filter((drawing, index) => distances[index] <= limit).map((drawing) => drawing.measurementId);
  return ids.length > 0 ? ids[(ids.indexOf(selectedId) + 1) % ids.length] : null;
}
