import {sumNumbers} from '../geometry/scalars';
import {GRADES} from './scoreAttempt';

const CREDIT_BY_GRADE = {onTarget: 1, nearMiss: 0.5, offTarget: 0, skipped: 0};
const LANDMARK_MARKS = 80;
const MARKS_PER_CALL = 10;

/** The conclusions that a learner calls in a test, with the categories on offer. */
export const CALL_OPTIONS = {
  skeletalClass: ['classI', 'classII', 'classIII'],
  growthPattern: ['horizontal', 'average', 'vertical'],
};

/** Returns the mean distance of the `attempts` that have an offset, or null when all were skipped. */
export function computeMeanErrorMm(attempts) {
  const distances = attempts.filter(({offset}) => offset).map(({offset}) => Math.hypot(offset.forwardMm, offset.upMm));
  return distances.length > 0 ? sumNumbers(distances) / distances.length : null;
}

export function countGrades(attempts) {
  return Object.fromEntries(GRADES.map((grade) => [grade, attempts.filter((item) => item.grade === grade).length]));
}

/** Returns a whole score from 0 to 100. `calls` and `expectedCalls` hold a category for each key of CALL_OPTIONS. */
export function scoreTest(attempts, calls, expectedCalls) {
  const landmarkCredit = sumNumbers(attempts.map(({grade}) => CREDIT_BY_GRADE[grade])) / attempts.length;
  const correctCount = Object.keys(CALL_OPTIONS).filter((topic) => calls[topic] === expectedCalls[topic]).length;
  return Math.round(LANDMARK_MARKS * landmarkCredit + MARKS_PER_CALL * correctCount);
}
