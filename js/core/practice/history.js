import {updateScheduleEntry} from './schedule';

// Only the latest entries are kept, so the size of a history has a fixed limit.
const MAX_ATTEMPT_COUNT = 8;
const MAX_ROUND_COUNT = 10;
const MAX_TEST_COUNT = 5;

export const EMPTY_HISTORY = {landmarks: {}, rounds: [], tests: []};

const roundToHundredths = (value) => Math.round(value * 100) / 100;

function addToLandmark({attemptCount, recentAttempts} = {attemptCount: 0, recentAttempts: []}, {grade, offset}) {
  const storedOffset = offset && {forwardMm: roundToHundredths(offset.forwardMm), upMm: roundToHundredths(offset.upMm)};
  return {
    attemptCount: attemptCount + 1,
    recentAttempts: [...recentAttempts, {grade, offset: storedOffset}].slice(-MAX_ATTEMPT_COUNT),
  };
}

function addToRounds(rounds, roundId, {distanceMm}) {
  if (distanceMm === null) {
    return rounds;
  }
  const {pointCount = 0, errorSumMm = 0} = rounds.find(({id}) => id === roundId) ?? {};
  const round = {id: roundId, pointCount: pointCount + 1, errorSumMm: roundToHundredths(errorSumMm + distanceMm)};
  return [...rounds.filter(({id}) => id !== roundId), round].slice(-MAX_ROUND_COUNT);
}

/** Returns `{schedule, history}` with the scored `attempt` added, as part of the round `roundId`. */
export function addAttempt({schedule, history}, attempt, {roundId, today}) {
  const {code, sampleId} = attempt;
  const landmark = addToLandmark(history.landmarks[code], attempt);
  const entry = updateScheduleEntry(schedule[code], {recentAttempts: landmark.recentAttempts, sampleId, today});
  return {
    schedule: {...schedule, [code]: entry},
    history: {
      ...history,
      landmarks: {...history.landmarks, [code]: landmark},
      rounds: addToRounds(history.rounds, roundId, attempt),
    },
  };
}

export function addTest(history, test) {
  return {...history, tests: [...history.tests, test].slice(-MAX_TEST_COUNT)};
}
