// Each function takes a `point` that lies on the infinite line through the drawn `segment`.
import {measureDistance} from '../geometry/vectors';

const MIN_GAP_MM = 1e-6;

export function findNearestEnd(point, segment) {
  return measureDistance(point, segment.start) < measureDistance(point, segment.end) ? segment.start : segment.end;
}

/** Returns how far `point` lies beyond the ends of `segment`, or 0 when it lies between them. */
export function measureGap(point, {start, end}) {
  const gap = (measureDistance(point, start) + measureDistance(point, end) - measureDistance(start, end)) / 2;
  return gap < MIN_GAP_MM ? 0 : gap;
}

/** Returns the extension lines, none or one, that prolong `segment` to `point`. */
export function extendSegment(segment, point) {
  return measureGap(point, segment) > 0 ? [{start: findNearestEnd(point, segment), end: point, kind: 'extension'}] : [];
}
