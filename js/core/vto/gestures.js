// Both functions take the moves as they were when the gesture began, and return `{move, clampedFields}`.
import {measureSignedAngle} from '../geometry/angles';
import {rotateVector, subtractVectors} from '../geometry/vectors';
import {clampMove, isLowerTooth} from './moves';
import {getAppliedMove, placeSegments, toAxisComponents} from './transforms';

/** Converts a drag of `segment` from image point `from` to image point `to` into its new move. */
export function convertDragToMove(setup, moves, {segment, from, to}) {
  const move = getAppliedMove(setup, moves, segment);
  if (!setup.segments[segment].canTranslate) {
    return clampMove(move);
  }
  // A lower tooth's move is applied before the mandible's rotation, so the drag is rotated back to follow the finger.
  const parentRotDeg = isLowerTooth(segment) ? getAppliedMove(setup, moves, 'mandible').rotDeg : 0;
  const dragVector = rotateVector(subtractVectors(to, from), -setup.axis.rotationSign * parentRotDeg);
  const {dxMm, dyMm} = toAxisComponents(dragVector, setup);
  return clampMove({...move, dxMm: move.dxMm + dxMm, dyMm: move.dyMm + dyMm});
}

/** Converts a drag of the rotation handle of `segment`, from image point `from` to `to`, into its new move. */
export function convertRotationToMove(setup, moves, {segment, from, to}) {
  const {move, pivot} = placeSegments(setup, moves)[segment];
  if (!setup.segments[segment].canRotate) {
    return clampMove(move);
  }
  const degrees = measureSignedAngle(subtractVectors(from, pivot), subtractVectors(to, pivot)) ?? 0;
  return clampMove({...move, rotDeg: move.rotDeg + setup.axis.rotationSign * degrees});
}
