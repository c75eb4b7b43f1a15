// A gesture is converted on both threads: every frame to draw it, and at its end to store it.
import {rotateVector} from '../geometry/vectors';
import {clampMove, isLowerTooth} from './moves';

const DEGREES_PER_RADIAN = 180 / Math.PI;

/** Returns what the worklets below need to know about `segment` as a gesture starts. `setup` must have an axis. */
export function describeGestureStart({axis, mmPerPx, segments}, placements, segment) {
  const {move, pivot} = placements[segment];
  // A lower tooth's move is applied before the mandible's rotation, so its axis is rotated with the mandible.
  const parentDegrees = isLowerTooth(segment) ? axis.rotationSign * placements.mandible.move.rotDeg : 0;
  return {
    move,
    pivot,
    forward: rotateVector(axis.forward, parentDegrees),
    up: rotateVector(axis.up, parentDegrees),
    rotationSign: axis.rotationSign,
    mmPerPx: segments[segment].canTranslate ? mmPerPx : null,
  };
}

/** Converts a drag from image point `from` to `to` into `{move, clampedFields}`. Without a scale nothing moves. */
export function convertDragToMove({move, forward, up, mmPerPx}, from, to) {
  'worklet';
  const measureAlong = (direction) => ((to.x - from.x) * direction.x + (to.y - from.y) * direction.y) * (mmPerPx ?? 0);
  return clampMove({...move, dxMm: move.dxMm + measureAlong(forward), dyMm: move.dyMm + measureAlong(up)});
}

/** Converts a drag around the pivot, from image point `from` to `to`, into `{move, clampedFields}`. */
export function convertRotationToMove({move, pivot, rotationSign}, from, to) {
  'worklet';
  const radians = Math.atan2(to.y - pivot.y, to.x - pivot.x) - Math.atan2(from.y - pivot.y, from.x - pivot.x);
  const shorterRadians = Math.atan2(Math.sin(radians), Math.cos(radians));
  return clampMove({...move, rotDeg: move.rotDeg + rotationSign * shorterRadians * DEGREES_PER_RADIAN});
}

/** Converts the drag of `handle`, one of listHandles, to the image `point` into `{move, clampedFields}`. */
export function convertHandleDrag(start, handle, point) {
  'worklet';
  return (handle.isRotation ? convertRotationToMove : convertDragToMove)(start, handle, point);
}

/** Returns the similarity that takes the segment from where it was at the gesture's `start` to where `move` puts it. */
export function getGestureTransform(start, move) {
  'worklet';
  const {forward, up, mmPerPx, rotationSign} = start;
  const pivot = start.pivot ?? {x: 0, y: 0};
  const radians = (rotationSign * (move.rotDeg - start.move.rotDeg)) / DEGREES_PER_RADIAN;
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  const forwardPx = mmPerPx ? (move.dxMm - start.move.dxMm) / mmPerPx : 0;
  const upPx = mmPerPx ? (move.dyMm - start.move.dyMm) / mmPerPx : 0;
  return {
    cosine,
    sine,
    x: pivot.x - cosine * pivot.x + sine * pivot.y + forwardPx * forward.x + upPx * up.x,
    y: pivot.y - sine * pivot.x - cosine * pivot.y + forwardPx * forward.y + upPx * up.y,
  };
}
