// A schedule holds `{isOnTarget, sampleId, practicedOn, review}` for each practised landmark code. `review` is
// `{step, dueOn}`, or null when none is needed. Dates are `YYYY-MM-DD`.
import dayjs from 'dayjs';

const REVIEW_INTERVALS_DAYS = [0, 1, 3, 7, 21];
const JUDGED_ATTEMPT_COUNT = 3;

function createReview(step, today) {
  const intervalDays = REVIEW_INTERVALS_DAYS[step];
  return intervalDays === undefined ? null : {step, dueOn: dayjs(today).add(intervalDays, 'day').format('YYYY-MM-DD')};
}

const isDue = (review, today) => Boolean(review) && review.dueOn <= today;

function advanceReview(review, grade, today) {
  if (grade !== 'onTarget') {
    return createReview(0, today);
  }
  // A success before the due date does not lengthen the interval.
  return isDue(review, today) ? createReview(review.step + 1, today) : review;
}

/** Returns a landmark's schedule entry after an attempt on `sampleId`, which is the last of `recentAttempts`. */
export function updateScheduleEntry(entry, {recentAttempts, sampleId, today}) {
  const judgedAttempts = recentAttempts.slice(-JUDGED_ATTEMPT_COUNT);
  const onTargetCount = judgedAttempts.filter(({grade}) => grade === 'onTarget').length;
  return {
    isOnTarget: onTargetCount > judgedAttempts.length / 2,
    sampleId,
    practicedOn: today,
    review: advanceReview(entry?.review ?? null, recentAttempts.at(-1).grade, today),
  };
}

/** Returns the codes whose review is due, the longest overdue first. */
export function listDueCodes(schedule, today) {
  return Object.keys(schedule)
    .filter((code) => isDue(schedule[code].review, today))
    .sort((first, second) => schedule[first].review.dueOn.localeCompare(schedule[second].review.dueOn));
}

/** Returns the date of the earliest review, or null when none is scheduled. */
export function findNextReviewDate(schedule) {
  const dates = Object.values(schedule).flatMap(({review}) => (review ? [review.dueOn] : []));
  return dates.sort()[0] ?? null;
}

export function countOnTarget(schedule, codes = Object.keys(schedule)) {
  return codes.filter((code) => schedule[code]?.isOnTarget).length;
}
