import {sumNumbers} from '../geometry/scalars';

// A high value of these angles is dolichofacial; for the other angles of facial type it is brachyfacial.
const DOLICHOFACIAL_WHEN_HIGH = ['fma', 'lowerFacialHeightAngle'];

/** Returns the deviation of a results `row` in SD, signed so that the brachyfacial direction is positive. */
export function scoreFacialType({measurementId, deviationSd}) {
  return DOLICHOFACIAL_WHEN_HIGH.includes(measurementId) ? -deviationSd : deviationSd;
}

/** Returns the mean facial type score of the rows whose ids are the keys of `values`. */
export function averageFacialTypeScores(values, {getRow}) {
  const scores = Object.keys(values).map((measurementId) => scoreFacialType(getRow(measurementId)));
  return sumNumbers(scores) / scores.length;
}
