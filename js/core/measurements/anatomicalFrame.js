// The anatomical frame has x anterior, y superior and millimetres as its unit, whichever way the image faces.
import {fitMeanShape} from './fitMeanShape';

function toAnatomicalPoint(imagePoint, frame) {
  return {x: imagePoint.x * frame.scaleX, y: imagePoint.y * frame.scaleY};
}

export function toImagePoint(anatomicalPoint, frame) {
  return {x: anatomicalPoint.x / frame.scaleX, y: anatomicalPoint.y / frame.scaleY};
}

/** Returns the placed landmark `code` in anatomical coordinates, or null when it has no usable position. */
export function readLandmark(code, frame) {
  const point = frame.imagePoints[code];
  const isUsable = point && Number.isFinite(point.x + point.y) && !frame.notVisibleCodes.includes(code);
  return isUsable ? toAnatomicalPoint(point, frame) : null;
}

/** Returns the constructed point `code` as a simulation has moved it, in anatomical coordinates, or null. */
export function readCarriedPoint(code, frame) {
  const point = frame.carriedPoints[code];
  return point ? toAnatomicalPoint(point, frame) : null;
}

/**
 * Returns the frame in which the formulas of `tracedCase` are evaluated. An uncalibrated case gets an estimated scale,
 * which serves its ratios and drawings. For a simulated case, `original` is the frame of the points before the moves,
 * and `carriedPoints` replace their constructions.
 */
export function createAnatomicalFrame(tracedCase, meanShape) {
  const {points, originalPoints, carriedPoints = {}, mmPerPx} = tracedCase;
  const {facingSign, estimatedMmPerPx} = fitMeanShape(originalPoints ?? points, meanShape);
  const isCalibrated = Number.isFinite(mmPerPx) && mmPerPx > 0;
  const scale = isCalibrated ? mmPerPx : estimatedMmPerPx;
  const frame = {
    imagePoints: points,
    carriedPoints,
    notVisibleCodes: tracedCase.notVisibleCodes ?? [],
    typedValues: tracedCase.typedValues ?? {},
    isNaturalHeadPosition: Boolean(tracedCase.isNaturalHeadPosition),
    isCalibrated,
    isFacingKnown: facingSign !== 0,
    scaleX: facingSign < 0 ? -scale : scale,
    scaleY: -scale,
    original: null,
  };
  if (originalPoints) {
    frame.original = {...frame, imagePoints: originalPoints, carriedPoints: {}};
  }
  return frame;
}
