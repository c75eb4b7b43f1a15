import {EPSILON} from '../geometry/vectors';
import {sampleOutline} from './spline';

function getSide({start, end}, point) {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

function isStraddling(segment, other) {
  return getSide(segment, other.start) * getSide(segment, other.end) < -EPSILON;
}

/** Returns whether the outline of `structure`, sampled with `stepCount` steps per curve, crosses itself. */
export function isSelfCrossing(structure, stepCount = 4) {
  const samples = sampleOutline(structure, stepCount);
  const segments = samples.slice(1).map((end, index) => {
    const start = samples[index];
    return start.y < end.y ? {start, end} : {start: end, end: start};
  });
  // Sorted from the top, a segment can cross only those that start above its end.
  segments.sort((first, second) => first.start.y - second.start.y);
  return segments.some((segment, index) => {
    for (let next = index + 1; next < segments.length && segments[next].start.y < segment.end.y; next++) {
      if (isStraddling(segment, segments[next]) && isStraddling(segments[next], segment)) {
        return true;
      }
    }
    return false;
  });
}
