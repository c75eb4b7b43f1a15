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

// A conclusion that lies between two options supports the one that it tends towards.
const OPTION_BY_CATEGORY = {
  borderlineII: 'classII',
  borderlineIII: 'classIII',
  verticalTendency: 'vertical',
  horizontalTendency: 'horizontal',
};

/**
 * Returns the correct calls for each topic: that of the sample's `teachingNote`, and any other that the tested system
 * itself reaches in `referenceAnalysis`, because the learner sees only that system's values.
 */
export function listAcceptedCalls(teachingNote, referenceAnalysis) {
  const listCalls = ([topic, options]) => {
    const category = referenceAnalysis.conclusionsById[topic]?.category;
    const categories = [teachingNote[topic], OPTION_BY_CATEGORY[category] ?? category];
    return [topic, options.filter((option) => categories.includes(option))];
  };
  return Object.fromEntries(Object.entries(CALL_OPTIONS).map(listCalls));
}

/** Returns the mean distance of the `attempts` that have an offset, or null when all were skipped. */
export function computeMeanErrorMm(attempts) {
  const distances = attempts.filter(({offset}) => offset).map(({offset}) => Math.hypot(offset.forwardMm, offset.upMm));
  return distances.length > 0 ? sumNumbers(distances) / distances.length : null;
}

export function countGrades(attempts) {
  return Object.fromEntries(GRADES.map((grade) => [grade, attempts.filter((item) => item.grade === grade).length]));
}

/** Returns a whole score from 0 to 100. `calls` holds the learner's option for each topic. */
export function scoreTest(attempts, calls, acceptedCalls) {
  const landmarkCredit = sumNumbers(attempts.map(({grade}) => CREDIT_BY_GRADE[grade])) / attempts.length;
  const correctCount = Object.keys(CALL_OPTIONS).filter((topic) => acceptedCalls[topic].includes(calls[topic])).length;
  return Math.round(LANDMARK_MARKS * landmarkCredit + MARKS_PER_CALL * correctCount);
}
