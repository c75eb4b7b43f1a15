import {findBias} from './directions';
import {computeMeanErrorMm} from './summarizeAttempts';

const MAX_NEXT_COUNT = 3;

function summarizeLandmark(code, {attemptCount, recentAttempts}, isOnTarget) {
  return {
    code,
    isOnTarget,
    attemptCount,
    recentCount: recentAttempts.length,
    onTargetCount: recentAttempts.filter(({grade}) => grade === 'onTarget').length,
    meanErrorMm: computeMeanErrorMm(recentAttempts),
    biasDirections: findBias(recentAttempts.map(({offset}) => offset).filter(Boolean)),
  };
}

function compareWeakestFirst(first, second) {
  return (
    first.isOnTarget - second.isOnTarget ||
    first.onTargetCount / first.recentCount - second.onTargetCount / second.recentCount ||
    second.meanErrorMm - first.meanErrorMm
  );
}

/**
 * Returns what the progress screen shows: `landmarks`, weakest first; `nextLandmarks`, the ones to practise;
 * `trendMm`, the mean error of each recent round; and `tests`, newest first.
 */
export function summarizeProgress(schedule, history) {
  const landmarks = Object.entries(history.landmarks)
    .map(([code, landmark]) => summarizeLandmark(code, landmark, Boolean(schedule[code]?.isOnTarget)))
    .sort(compareWeakestFirst);
  return {
    landmarks,
    nextLandmarks: landmarks.filter(({isOnTarget}) => !isOnTarget).slice(0, MAX_NEXT_COUNT),
    trendMm: history.rounds.map(({errorSumMm, pointCount}) => errorSumMm / pointCount),
    tests: [...history.tests].reverse(),
  };
}
