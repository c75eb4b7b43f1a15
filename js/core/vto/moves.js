// A move is `{segment, dxMm, dyMm, rotDeg}`: forward and upward along the VTO axis, and counter-clockwise about the
// segment's pivot with the face to the right. A list of moves holds at most one per segment.
import {clampNumber} from '../geometry/scalars';

export const SEGMENT_IDS = ['mandible', 'upperIncisor', 'lowerIncisor', 'upperMolar', 'lowerMolar'];
export const MOVE_LIMITS = {dxMm: 15, dyMm: 15, rotDeg: 20};
export const MOVE_FIELDS = Object.keys(MOVE_LIMITS);

export function isLowerTooth(segment) {
  return segment === 'lowerIncisor' || segment === 'lowerMolar';
}

/** Returns the move of `segment` in `moves`, with 0 for whatever is not given. */
export function getMove(moves, segment) {
  const {dxMm = 0, dyMm = 0, rotDeg = 0} = moves.find((move) => move.segment === segment) ?? {};
  return {segment, dxMm, dyMm, rotDeg};
}

export function isZeroMove(move) {
  return MOVE_FIELDS.every((field) => move[field] === 0);
}

/** Returns `moves` with `move` in place of its segment's previous one, in segment order and without zero moves. */
export function setMove(moves, move) {
  return SEGMENT_IDS.map((segment) => getMove([move, ...moves], segment)).filter((entry) => !isZeroMove(entry));
}

/** Returns `{move, clampedFields}`: `move` within MOVE_LIMITS, and the names of the fields that exceeded them. */
export function clampMove(move) {
  const clampedFields = MOVE_FIELDS.filter((field) => Math.abs(move[field]) > MOVE_LIMITS[field]);
  const limits = clampedFields.map((field) => [
    field,
    clampNumber(move[field], -MOVE_LIMITS[field], MOVE_LIMITS[field]),
  ]);
  return {move: {...move, ...Object.fromEntries(limits)}, clampedFields};
}
