import {addScaledVector} from '../geometry/vectors';
import {clampPoint} from './viewTransform';

export const NUDGE_STEP_MM = 0.1;

const DIRECTION_VECTORS = {left: {x: -1, y: 0}, right: {x: 1, y: 0}, up: {x: 0, y: -1}, down: {x: 0, y: 1}};

/** Moves `point` on screen by NUDGE_STEP_MM, or by one pixel when `mmPerPx` is null, and keeps it on the image. */
export function nudgePoint(point, direction, mmPerPx, {widthPx, heightPx}) {
  const movedPoint = addScaledVector(point, DIRECTION_VECTORS[direction], mmPerPx ? NUDGE_STEP_MM / mmPerPx : 1);
  return clampPoint(movedPoint, {width: widthPx, height: heightPx}, 0);
}
