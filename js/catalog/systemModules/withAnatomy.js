import {fitOutline} from '../anatomy';
import {getConstructedLines, getConstructedPoints, getMeasurementGeometry, isFacingLeft} from '../measurements';

function createAnatomy(tracedCase) {
  return {
    getOutline: () => fitOutline(tracedCase.points),
    getPoints: () => ({...tracedCase.points, ...getConstructedPoints(tracedCase)}),
    getLines: () => getConstructedLines(tracedCase),
    getGeometry: (measurementId) => getMeasurementGeometry(measurementId, tracedCase),
    isFacingLeft: () => isFacingLeft(tracedCase.points),
  };
}

/**
 * Returns a named function that calls `namedFunction(values, facts, anatomy)`. `anatomy` gives the case's outline,
 * points, lines and measurement geometry in image pixels. It is lazy, so an analysis pays nothing for unseen figures.
 */
export function withAnatomy(namedFunction) {
  return (values, facts) => namedFunction(values, facts, createAnatomy(facts.tracedCase));
}
