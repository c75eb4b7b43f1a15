// A segment's transform is a similarity of scale 1, in image pixels.
import {applySimilarity} from '../anatomy/similarity';
import {
  addScaledVector,
  addVectors,
  computeDotProduct,
  rotateVector,
  scaleVector,
  subtractVectors,
} from '../geometry/vectors';
import {SEGMENT_IDS, clampMove, getMove, isLowerTooth} from './moves';

const ZERO_VECTOR = {x: 0, y: 0};

/** Returns the move of `segment` within its limits, without the parts for which `setup` lacks a pivot or a scale. */
function getAppliedMove(setup, moves, segment) {
  const {canTranslate, canRotate} = setup.segments[segment];
  const {dxMm, dyMm, rotDeg} = clampMove(getMove(moves, segment)).move;
  return {segment, dxMm: canTranslate ? dxMm : 0, dyMm: canTranslate ? dyMm : 0, rotDeg: canRotate ? rotDeg : 0};
}

/** Returns the image vector that is `dxMm` forward and `dyMm` upward. */
function toImageVector({dxMm, dyMm}, {axis, mmPerPx}) {
  return addScaledVector(scaleVector(axis.forward, dxMm / mmPerPx), axis.up, dyMm / mmPerPx);
}

/** Returns the forward and upward parts of an image `vector` as `{dxMm, dyMm}`. `setup` needs an axis and a scale. */
export function toAxisComponents(vector, {axis, mmPerPx}) {
  return {
    dxMm: computeDotProduct(vector, axis.forward) * mmPerPx,
    dyMm: computeDotProduct(vector, axis.up) * mmPerPx,
  };
}

function createMoveTransform(setup, move) {
  const {pivot, canTranslate, canRotate} = setup.segments[move.segment];
  const degrees = canRotate ? setup.axis.rotationSign * move.rotDeg : 0;
  const {x: cosine, y: sine} = rotateVector({x: 1, y: 0}, degrees);
  const pivotOffset = canRotate ? subtractVectors(pivot, rotateVector(pivot, degrees)) : ZERO_VECTOR;
  return {cosine, sine, ...addVectors(pivotOffset, canTranslate ? toImageVector(move, setup) : ZERO_VECTOR)};
}

/** Returns the transform that applies `inner`, then `outer`. */
function composeTransforms(outer, inner) {
  return {
    cosine: outer.cosine * inner.cosine - outer.sine * inner.sine,
    sine: outer.sine * inner.cosine + outer.cosine * inner.sine,
    ...applySimilarity(outer, inner),
  };
}

/**
 * Returns, by segment, `{move, ownTransform, transform, pivot}`. `ownTransform` is the segment's own move in the
 * original position; `transform` adds the mandible's move for a lower tooth, and `pivot` is where it takes the pivot.
 */
export function placeSegments(setup, moves) {
  const mandibleTransform = createMoveTransform(setup, getAppliedMove(setup, moves, 'mandible'));
  const placeSegment = (segment) => {
    const move = getAppliedMove(setup, moves, segment);
    const ownTransform = createMoveTransform(setup, move);
    const transform = isLowerTooth(segment) ? composeTransforms(mandibleTransform, ownTransform) : ownTransform;
    const {pivot} = setup.segments[segment];
    return {move, ownTransform, transform, pivot: pivot && applySimilarity(transform, pivot)};
  };
  return Object.fromEntries(SEGMENT_IDS.map((segment) => [segment, placeSegment(segment)]));
}

/** Returns the image vector by which `transform` displaces `point`; the zero vector when `point` is null. */
export function measureDisplacement(transform, point) {
  return point ? subtractVectors(applySimilarity(transform, point), point) : ZERO_VECTOR;
}
