// A move is `{segment, dxMm, dyMm, rotDeg}`: forward and upward along the VTO axis, and counter-clockwise about the
// segment's pivot with the face to the right. A list of moves holds at most one per segment.
import {roundToDigits} from '../norms/rounding';

const FRACTION_DIGITS = 1;

export const SEGMENT_IDS = ['mandible', 'upperIncisor', 'lowerIncisor', 'upperMolar', 'lowerMolar'];
export const MOVE_LIMITS = {dxMm: 15, dyMm: 15, rotDeg: 20};
export const MOVE_FIELDS = Object.keys(MOVE_LIMITS);

export function isLowerTooth(segment) {
  'worklet';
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
  'worklet';
  const clampedFields = MOVE_FIELDS.filter((field) => Math.abs(move[field]) > MOVE_LIMITS[field]);
  const limits = clampedFields.map((field) => [field, Math.sign(move[field]) * MOVE_LIMITS[field]]);
  return {move: {...move, ...Object.fromEntries(limits)}, clampedFields};
}

/** Returns `move` at the precision at which it is shown. */
export function roundMove(move) {
  return {
    ...move,
    ...Object.fromEntries(MOVE_FIELDS.map((field) => [field, roundToDigits(move[field], FRACTION_DIGITS)])),
  };
}

export function areMovesEqual(first, second) {
  return SEGMENT_IDS.every((id) =>
    MOVE_FIELDS.every((field) => getMove(first, id)[field] === getMove(second, id)[field]),
  );
}
