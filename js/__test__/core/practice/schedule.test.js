import {addAttempt, EMPTY_HISTORY} from '../../../core/practice/history';
import {findNextReviewDate, listDueCodes} from '../../../core/practice/schedule';

const ATTEMPT = {code: 'Po', sampleId: 'adam', distanceMm: 1, offset: {forwardMm: 1, upMm: 0}};

/** Returns the schedule after `steps`, each `[grade, date, code?]`. */
function runSteps(...steps) {
  return steps.reduce(
    (progress, [grade, today, code = 'Po']) => addAttempt(progress, {...ATTEMPT, code, grade}, {roundId: 'r', today}),
    {schedule: {}, history: EMPTY_HISTORY},
  ).schedule;
}

const MISS = ['offTarget', '2026-01-30'];
const DUE_DATE_SUCCESSES = ['2026-01-30', '2026-01-31', '2026-02-03', '2026-02-10', '2026-03-03'].map((date) => [
  'onTarget',
  date,
]);

it('schedules no review of a landmark that was never missed', () => {
  expect(findNextReviewDate(runSteps(['onTarget', '2026-01-30']))).toBeNull();
});

it.each(['nearMiss', 'offTarget', 'skipped'])('makes a landmark due at once after the grade %s', (grade) => {
  expect(listDueCodes(runSteps([grade, '2026-01-30']), '2026-01-30')).toEqual(['Po']);
});

it('lengthens the interval to 1, 3, 7 and 21 days, and then ends the review', () => {
  const dates = DUE_DATE_SUCCESSES.map((_, index) =>
    findNextReviewDate(runSteps(MISS, ...DUE_DATE_SUCCESSES.slice(0, index + 1))),
  );
  expect(dates).toEqual(['2026-01-31', '2026-02-03', '2026-02-10', '2026-03-03', null]);
});

it('does not lengthen the interval for a success before the due date', () => {
  expect(findNextReviewDate(runSteps(MISS, DUE_DATE_SUCCESSES[0], DUE_DATE_SUCCESSES[0]))).toBe('2026-01-31');
});

it('starts the intervals again after a miss', () => {
  const schedule = runSteps(
    MISS,
    ...DUE_DATE_SUCCESSES.slice(0, 3),
    ['nearMiss', '2026-02-10'],
    ['onTarget', '2026-02-10'],
  );
  expect(findNextReviewDate(schedule)).toBe('2026-02-11');
});

it('lists only the due landmarks, the longest overdue first', () => {
  const schedule = runSteps(
    ['offTarget', '2026-01-30', 'A'],
    ['offTarget', '2026-01-20', 'B'],
    MISS,
    DUE_DATE_SUCCESSES[0],
  );
  expect(listDueCodes(schedule, '2026-01-30')).toEqual(['B', 'A']);
});

it.each([
  [['onTarget'], true],
  [['nearMiss', 'onTarget'], false],
  [['nearMiss', 'nearMiss', 'onTarget', 'onTarget'], true],
  [['onTarget', 'onTarget', 'skipped', 'offTarget'], false],
])('judges the grades %j as on target: %s', (grades, isOnTarget) => {
  expect(runSteps(...grades.map((grade) => [grade, '2026-01-30'])).Po.isOnTarget).toBe(isOnTarget);
});
