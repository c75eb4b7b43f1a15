import {CURRICULUM_CODES, scorePoint} from '../js/catalog/practice';
import {SAMPLES} from '../js/catalog/samples';
import {findPointOnCircle} from '../js/core/geometry/angles';
import {ROUND_LENGTH} from '../js/core/practice/planRound';
import {saveAttempts} from '../js/state/practice';

const GOLDEN_ANGLE = 137.5;
const LOW_CODES = ['Po', 'A'];
const LOW_OFFSET_MM = 5;

/** Returns a repeatable attempt of a learner whose error shrinks with `progress`, and who marks LOW_CODES too low. */
function createAttempt(code, index, progress) {
  const sample = SAMPLES[Math.floor(index / ROUND_LENGTH) % SAMPLES.length];
  const errorMm = (3.6 - 2.6 * progress) * (0.5 + (index % 7) / 6);
  const {x, y} = findPointOnCircle(sample.referencePoints[code], errorMm / sample.mmPerPx, index * GOLDEN_ANGLE);
  return scorePoint(sample, code, {x, y: y + (LOW_CODES.includes(code) ? LOW_OFFSET_MM / sample.mmPerPx : 0)});
}

/** Stores `attemptCount` attempts, in rounds, at the first `landmarkCount` landmarks of the curriculum, and `tests`. */
export async function seedPractice(runThunk, {attemptCount, landmarkCount = 22, tests = []}) {
  const attempts = Array.from({length: attemptCount}, (_, index) =>
    createAttempt(CURRICULUM_CODES[index % landmarkCount], index, index / attemptCount),
  );
  for (let start = 0; start < attemptCount; start += ROUND_LENGTH) {
    await runThunk(saveAttempts({roundId: `round${start}`, attempts: attempts.slice(start, start + ROUND_LENGTH)}));
  }
  for (const test of tests) {
    await runThunk(saveAttempts({attempts: [], test}));
  }
}
