import {projectOntoLine} from '../geometry/lines';
import {measureDistance} from '../geometry/vectors';
import {findNearestEnd, measureGap} from '../measurements/segments';

export function measureDistanceToSegment(point, segment) {
  const foot = projectOntoLine(point, segment) ?? segment.start;
  return measureDistance(point, measureGap(foot, segment) > 0 ? findNearestEnd(foot, segment) : foot);
}
