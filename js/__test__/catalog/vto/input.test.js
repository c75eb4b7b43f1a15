import {createVtoSetup} from '../../../catalog/vto';
import {applySimilarity} from '../../../core/anatomy/similarity';
import {addVectors, rotateVector} from '../../../core/geometry/vectors';
import {
  convertDragToMove,
  convertRotationToMove,
  describeGestureStart,
  getGestureTransform,
} from '../../../core/vto/gestures';
import {SEGMENT_IDS, clampMove, setMove} from '../../../core/vto/moves';
import {placeSegments} from '../../../core/vto/transforms';
import {expectCloseValues} from '../../fixtures/expectCloseValues';
import {CLASS_I_CASE, MIRRORED_CASE} from '../../fixtures/syntheticCases';

const ORIGIN = {x: 0, y: 0};

it('clamps a move to its limits and names the clamped fields', () => {
  expect(clampMove({segment: 'mandible', dxMm: -16, dyMm: 15, rotDeg: 25})).toEqual({
    move: {segment: 'mandible', dxMm: -15, dyMm: 15, rotDeg: 20},
    clampedFields: ['dxMm', 'rotDeg'],
  });
});

it('replaces the previous move of a segment', () => {
  const move = {segment: 'mandible', dxMm: 1, dyMm: 0, rotDeg: 0};
  expect(setMove([{...move, dxMm: 4}], move)).toEqual([move]);
});

it('drops a move that is set to zero', () => {
  expect(setMove([{segment: 'mandible', dxMm: 4}], {segment: 'mandible', dxMm: 0})).toEqual([]);
});

describe.each([CLASS_I_CASE, MIRRORED_CASE])('$id', (tracedCase) => {
  const setup = createVtoSetup(tracedCase);
  const getStart = (startMoves, segment) => describeGestureStart(setup, placeSegments(setup, startMoves), segment);
  const moves = [
    {segment: 'mandible', dxMm: 2, rotDeg: -10},
    {segment: 'lowerIncisor', dxMm: 1, rotDeg: 4},
  ];

  it.each(SEGMENT_IDS)('makes the %s follow a drag exactly', (segment) => {
    const to = {x: 20, y: -12};
    const {move} = convertDragToMove(getStart(moves, segment), ORIGIN, to);
    const expectedPivot = addVectors(placeSegments(setup, moves)[segment].pivot, to);
    expectCloseValues(placeSegments(setup, setMove(moves, move))[segment].pivot, expectedPivot);
  });

  it.each(SEGMENT_IDS)('turns the %s with its handle, about its displayed pivot', (segment) => {
    const {pivot, transform} = placeSegments(setup, moves)[segment];
    const handle = {x: 100, y: 0};
    const to = addVectors(pivot, rotateVector(handle, 6));
    const {move} = convertRotationToMove(getStart(moves, segment), addVectors(pivot, handle), to);
    const placement = placeSegments(setup, setMove(moves, move))[segment];
    const {x: cosine, y: sine} = rotateVector({x: transform.cosine, y: transform.sine}, 6);
    expectCloseValues({...placement.transform, ...placement.pivot}, {cosine, sine, ...pivot});
  });

  it.each(SEGMENT_IDS)('draws the %s during a gesture where the finished move puts it', (segment) => {
    const move = {segment, dxMm: -3, dyMm: 2, rotDeg: 7};
    const placePoint = (list) => applySimilarity(placeSegments(setup, list)[segment].transform, tracedCase.points.B);
    const drawnPoint = applySimilarity(getGestureTransform(getStart(moves, segment), move), placePoint(moves));
    expectCloseValues(drawnPoint, placePoint(setMove(moves, move)));
  });

  it('clamps a long drag and reports it', () => {
    const {move, clampedFields} = convertDragToMove(getStart([], 'mandible'), ORIGIN, {x: 0, y: 200});
    expect([move.dyMm, clampedFields]).toEqual([-15, ['dyMm']]);
  });

  it('clamps a move when it is applied', () => {
    expect(placeSegments(setup, [{segment: 'mandible', rotDeg: 25}]).mandible.move.rotDeg).toBe(20);
  });
});
