import {getMeasurementGeometry, getUnavailableReason, measureCase} from '../../../catalog/measurements';
import {createVtoSetup} from '../../../catalog/vto';
import {simulateMoves} from '../../../core/vto/simulateMoves';
import {expectCloseValues} from '../../fixtures/expectCloseValues';
import {CLASS_I_CASE, SYNTHETIC_CASES, mirrorCase, omitLandmarks, toPoints} from '../../fixtures/syntheticCases';

// One pixel is one millimetre.
// prettier-ignore
const WORKED_CASE = {
  mmPerPx: 1,
  points: toPoints({
    S: [0, 0], N: [70, -9], Po: [-24, 21], Or: [54, 21], Ba: [-25, 38], Ar: [-16, 31], A: [69, 52], B: [64, 92],
    Pog: [65, 105], Me: [58, 112], Go: [-8, 80], CoC: [-11, 25], U6C: [41, 69], L6C: [43, 68], U4C: [56, 71], L4C: [58, 70],
  }),
};
const COMBINED_MOVE = {dxMm: 5, dyMm: -2, rotDeg: -4};

const moveMandible = (tracedCase, amounts) =>
  simulateMoves(createVtoSetup(tracedCase), [{segment: 'mandible', ...amounts}]).simulatedCase;

function measureChanges(tracedCase, amounts, ids) {
  const before = measureCase(tracedCase, ids);
  const after = measureCase(moveMandible(tracedCase, amounts), ids);
  return Object.fromEntries(
    ids.map((id) => [id, before[id] === null || after[id] === null ? null : after[id] - before[id]]),
  );
}

function expectChanges(tracedCase, amounts, expectedChanges, tolerance) {
  expectCloseValues(measureChanges(tracedCase, amounts, Object.keys(expectedChanges)), expectedChanges, tolerance);
}

describe.each([
  ['right', WORKED_CASE, 1],
  ['left', mirrorCase(WORKED_CASE), -1],
])('facing %s', (facing, tracedCase, forwardSign) => {
  it('changes the jaw relation when the mandible advances 3 mm', () => {
    expectChanges(tracedCase, {dxMm: 3}, {snb: 1.7, anb: -1.7, wits: -3, sna: 0, fmaGoMe: 0}, 0.05);
  });

  it('flattens the mandibular plane when the mandible closes 1°', () => {
    expectChanges(tracedCase, {rotDeg: 1}, {fmaGoMe: -1, snb: 0.6}, 0.05);
  });

  it('carries the chin forward and up when the mandible closes 1°', () => {
    const {x, y} = tracedCase.points.Pog;
    expectCloseValues(moveMandible(tracedCase, {rotDeg: 1}).points.Pog, {x: x + 1.4 * forwardSign, y: y - 1.3}, 0.05);
  });

  it('keeps the gonial angle at Go when GoPost is not placed', () => {
    expectChanges(tracedCase, COMBINED_MOVE, {gonialAngleGoMe: 0});
  });
});

describe.each([...SYNTHETIC_CASES, {...mirrorCase(CLASS_I_CASE), id: 'mirrored Class I'}])('$id', (tracedCase) => {
  it('keeps the shape of the mandible and the position of its teeth', () => {
    const ids = ['impa', 'gonialAngle', 'mandibularLength', 'corpusLength', 'mandibularArc', 'speeRadius'];
    expectChanges(tracedCase, COMBINED_MOVE, Object.fromEntries(ids.map((id) => [id, 0])));
  });

  it('keeps the length from Go to Me', () => {
    const measureBody = ({points: {Go, Me}}) => Math.hypot(Go.x - Me.x, Go.y - Me.y);
    expect(measureBody(moveMandible(tracedCase, COMBINED_MOVE))).toBeCloseTo(measureBody(tracedCase));
  });

  it('keeps the midface and the cranial references', () => {
    expectChanges(tracedCase, COMBINED_MOVE, {midfacialLength: 0, sna: 0, u1ToSn: 0, anteriorGuidance: 0});
  });
});

it('slides articulare parallel to Ba–N', () => {
  const {Ar, Ba, N} = CLASS_I_CASE.points;
  const movedAr = moveMandible(CLASS_I_CASE, {dxMm: 4}).points.Ar;
  expect((movedAr.y - Ar.y) / (movedAr.x - Ar.x)).toBeCloseTo((N.y - Ba.y) / (N.x - Ba.x));
});

it('keeps the gonial angle with neither Ba nor the Frankfort horizontal', () => {
  expectChanges(omitLandmarks(CLASS_I_CASE, ['Ba', 'Po', 'Or']), COMBINED_MOVE, {gonialAngle: 0});
});

it('draws the midfacial length from the original condyle', () => {
  const {lines} = getMeasurementGeometry('midfacialLength', moveMandible(CLASS_I_CASE, COMBINED_MOVE));
  expectCloseValues(lines[0].start, CLASS_I_CASE.points.Co);
});

it.each(['mpH', 'upperPharynxWidth', 'nslOpt'])('reports %s as not simulated', (id) => {
  expect(getUnavailableReason(id, moveMandible(CLASS_I_CASE, {dxMm: 3})).reason).toBe('notSimulated');
});
