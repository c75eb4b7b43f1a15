// Operations that yield a number. compileFormula.js describes the fields of an operation.
import {measureAngle, measureFullAngle, measureSignedAngle} from '../geometry/angles';
import {findCircumcircle} from '../geometry/circles';
import {measureArcOffset} from '../geometry/convergence';
import {getDirection, measureProjection, measureSignedDistance} from '../geometry/lines';
import {EPSILON, measureDistance, subtractVectors} from '../geometry/vectors';

// These signs hold for a line that is written from superior to inferior, or from posterior to anterior.
const SIDE_SIGNS = {anterior: 1, superior: 1, posterior: -1, inferior: -1};

function defineAngleOperation(measureVectorAngle, needsFacing) {
  return {
    needsFacing,
    getInputs: ({from, to}) => [from, to],
    compute: (from, to) => measureVectorAngle(getDirection(from), getDirection(to)),
  };
}

function measureSeparation(first, second) {
  const distance = measureDistance(first, second);
  return distance < EPSILON ? null : distance;
}

function createPointToLine({positiveSide}) {
  const sign = SIDE_SIGNS[positiveSide];
  return (point, line) => {
    const distance = measureSignedDistance(point, line);
    return distance === null ? null : distance * sign;
  };
}

function createWeightedSum({weights, constant = 0}) {
  return (...terms) => terms.reduce((total, term, index) => total + term * (weights?.[index] ?? 1), constant);
}

function createRatio({factor = 1, minDenominator = -Infinity}) {
  return (numerator, denominator) =>
    Math.abs(denominator) < EPSILON || denominator < minDenominator ? null : (factor * numerator) / denominator;
}

export const VALUE_OPERATIONS = {
  angle: defineAngleOperation(measureAngle, false),
  signedAngle: defineAngleOperation(measureSignedAngle, true),
  fullAngle: defineAngleOperation(measureFullAngle, true),
  distance: {
    needsCalibration: true,
    getInputs: ({points}) => points,
    compute: measureSeparation,
  },
  pointToLine: {
    needsCalibration: true,
    needsFacing: true,
    getInputs: ({point, line}) => [point, line],
    createCompute: createPointToLine,
  },
  projection: {
    needsCalibration: true,
    getInputs: ({from, to, axis}) => [from, to, axis],
    compute: (from, to, axis) => measureProjection(subtractVectors(to, from), getDirection(axis)),
  },
  circumradius: {
    needsCalibration: true,
    getInputs: ({points}) => points,
    compute: (first, second, third) => findCircumcircle(first, second, third)?.radius ?? null,
  },
  arcOffset: {
    needsCalibration: true,
    getInputs: ({point, arcThrough, convergence}) => [point, arcThrough, convergence],
    compute: measureArcOffset,
  },
  sum: {
    getInputs: ({terms}) => terms,
    createCompute: createWeightedSum,
  },
  difference: {
    getInputs: ({terms}) => terms,
    compute: (minuend, subtrahend) => minuend - subtrahend,
  },
  ratio: {
    // The scale cancels, so a ratio of two lengths needs no calibration.
    needsCalibration: false,
    getInputs: ({numerator, denominator}) => [numerator, denominator],
    createCompute: createRatio,
  },
  minimum: {
    getInputs: ({terms}) => terms,
    compute: Math.min,
  },
};
