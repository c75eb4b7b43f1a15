import {fitOutline} from './anatomy';
import {getConstructedLines, getConstructedPoints, getMeasurementGeometry, isFacingLeft} from './measurements';

/**
 * Returns the outline, points, lines and measurement geometry of `tracedCase` in image pixels. Each is a function, so
 * an analysis pays nothing for figures that are not drawn.
 */
export function createCaseAnatomy(tracedCase) {
  return {
    getOutline: () => fitOutline(tracedCase.points),
    getPoints: () => ({...tracedCase.points, ...getConstructedPoints(tracedCase)}),
    getLines: () => getConstructedLines(tracedCase),
    getGeometry: (measurementId) => getMeasurementGeometry(measurementId, tracedCase),
    isFacingLeft: () => isFacingLeft(tracedCase.points),
  };
}
