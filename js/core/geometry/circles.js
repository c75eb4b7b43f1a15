import {createLine, intersectLines} from './lines';
import {findMidpoint, measureDistance, rotateQuarterTurn, subtractVectors} from './vectors';

function createPerpendicularBisector(first, second) {
  return createLine(findMidpoint(first, second), rotateQuarterTurn(subtractVectors(second, first)));
}

/** Returns the `{center, radius}` of the circle through three points, or null when they are collinear. */
export function findCircumcircle(first, second, third) {
  const center = intersectLines(createPerpendicularBisector(first, second), createPerpendicularBisector(second, third));
  return center && {center, radius: measureDistance(center, first)};
}
