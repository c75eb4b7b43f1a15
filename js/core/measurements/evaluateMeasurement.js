import {readLandmark} from './anatomicalFrame';

// With both of these placed, the facing direction is always known.
const FACING_LANDMARK_CODES = ['S', 'N'];

/** Returns the value of the compiled measurement `node` in `frame`, or null when it is unavailable. */
export function evaluateMeasurement(node, frame) {
  const isBlocked =
    (node.needsCalibration && !frame.isCalibrated) ||
    (node.needsFacing && !frame.isFacingKnown) ||
    (node.needsNaturalHeadPosition && !frame.isNaturalHeadPosition);
  const value = isBlocked ? null : node.evaluateFormula(frame);
  // Adding zero turns −0 into 0.
  return Number.isFinite(value) ? value + 0 : null;
}

function hasMissingTypedValue(node, frame) {
  return node.type === 'typedValue'
    ? node.evaluateFormula(frame) === null
    : node.inputs.some((input) => hasMissingTypedValue(input, frame));
}

/** Returns why `node` has no value, as `{reason, landmarkCodes}`, or null when it has one. */
export function findUnavailableReason(node, frame, notSimulatedCodes = []) {
  if (evaluateMeasurement(node, frame) !== null) {
    return null;
  }
  const isMissing = (code) => readLandmark(code, frame) === null;
  const missingCodes = node.landmarkCodes.filter(isMissing);
  const landmarkReasons = [
    {reason: 'notSimulated', landmarkCodes: missingCodes.filter((code) => notSimulatedCodes.includes(code))},
    {reason: 'notVisible', landmarkCodes: missingCodes.filter((code) => frame.notVisibleCodes.includes(code))},
    {reason: 'missing', landmarkCodes: missingCodes},
    {
      reason: 'missing',
      landmarkCodes: node.needsFacing && !frame.isFacingKnown ? FACING_LANDMARK_CODES.filter(isMissing) : [],
    },
  ];
  const landmarkReason = landmarkReasons.find(({landmarkCodes}) => landmarkCodes.length > 0);
  if (landmarkReason) {
    return landmarkReason;
  }
  if (node.needsNaturalHeadPosition && !frame.isNaturalHeadPosition) {
    return {reason: 'headPosition', landmarkCodes: []};
  }
  if (node.needsCalibration && !frame.isCalibrated) {
    return {reason: 'uncalibrated', landmarkCodes: []};
  }
  if (hasMissingTypedValue(node, frame)) {
    return {reason: 'needsInput', landmarkCodes: []};
  }
  return {reason: 'degenerate', landmarkCodes: node.landmarkCodes};
}
