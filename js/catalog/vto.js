import {createSetup} from '../core/vto/createSetup';
import {LANDMARKS, getLandmark} from './landmarks';
import {getConstructedPoints, getMeasurement, isFacingLeft} from './measurements';

/** Returns the setup of `originalCase` that the functions of core/vto take. It does not depend on the moves. */
export function createVtoSetup(originalCase) {
  return createSetup(originalCase, {
    landmarks: LANDMARKS,
    constructedPoints: getConstructedPoints(originalCase),
    isFacingLeft: isFacingLeft(originalCase.points),
  });
}

/** Returns whether the simulated value of measurement `id` rests on the estimated position of a lip. */
export function isSoftTissueEstimate(id) {
  return getMeasurement(id).landmarkCodes.some((code) => getLandmark(code).segment === 'profile');
}
