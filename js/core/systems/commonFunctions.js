// The named functions that every system may use. Each reads the rows whose ids are the keys of `values`.
import {sumNumbers} from '../geometry/scalars';
import {measureExcess} from '../norms/compareWithNorm';

// A high value of these angles is dolichofacial; for the other angles of facial type it is brachyfacial.
const DOLICHOFACIAL_WHEN_HIGH = ['fma', 'lowerFacialHeightAngle'];

/** Returns the deviation of a results `row` in SD, signed so that the brachyfacial direction is positive. */
export function scoreFacialType({measurementId, deviationSd}) {
  return DOLICHOFACIAL_WHEN_HIGH.includes(measurementId) ? -deviationSd : deviationSd;
}

function averageFacialTypeScores(values, {getRow}) {
  const scores = Object.keys(values).map((measurementId) => scoreFacialType(getRow(measurementId)));
  return sumNumbers(scores) / scores.length;
}

function readSingleInput(values, {getRow}) {
  const measurementId = Object.keys(values)[0];
  return {value: values[measurementId], norm: getRow(measurementId).norm};
}

/** Returns the signed difference of the one input from the mean of its norm. */
function measureMeanOffset(values, facts) {
  const {value, norm} = readSingleInput(values, facts);
  return value - norm.mean;
}

/** Returns the signed distance of the one input beyond its norm, and 0 within it. */
function measureNormExcess(values, facts) {
  const {value, norm} = readSingleInput(values, facts);
  return measureExcess(value, norm);
}

/** Returns the distance of the one input from the nearer limit of its norm, on either side of that limit. */
function measureLimitDistance(values, facts) {
  const {value, norm} = readSingleInput(values, facts);
  return Math.min(Math.abs(value - norm.min), Math.abs(value - norm.max));
}

/** Returns the data of a figure: the patient's `anatomy`, and `rows` by id for `rowIds`, which default to the inputs. */
function collectFigureRows(values, {anatomy, getRow}, {rowIds = Object.keys(values)} = {}) {
  const rows = {};
  for (const rowId of rowIds) {
    rows[rowId] = getRow(rowId);
  }
  return {anatomy, rows};
}

export const COMMON_FUNCTIONS = {
  averageFacialTypeScores,
  collectFigureRows,
  measureLimitDistance,
  measureMeanOffset,
  measureNormExcess,
};
