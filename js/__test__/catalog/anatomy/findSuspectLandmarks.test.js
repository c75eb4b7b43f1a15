import {checkShifts, checkSwaps, hasWarningWhileTracing} from '../../../../scripts/guidance/evaluateCases';
import {findSuspectLandmarks} from '../../../catalog/anatomy';
import {getLandmark} from '../../../catalog/landmarks';
import {SYSTEMS, getSystem} from '../../../catalog/systems';
import {addVectors, rotateVector, scaleVector, subtractVectors} from '../../../core/geometry/vectors';
import {
  CLASS_I_CASE,
  MIRRORED_CASE,
  SYNTHETIC_CASES,
  keepLandmarks,
  mapPoints,
  shiftLandmark,
} from '../../fixtures/syntheticCases';

const steinerCase = keepLandmarks(CLASS_I_CASE, getSystem('steiner').requiredLandmarkCodes);

function swapLandmarks({points}, first, second) {
  return {...points, [first]: points[second], [second]: points[first]};
}

function bendNeck({points}, degrees) {
  const bendPoint = (point) => addVectors(points.C2ap, rotateVector(subtractVectors(point, points.C2ap), degrees));
  const isNeck = (code) => getLandmark(code).group === 'spine' && code !== 'C0';
  return Object.fromEntries(
    Object.entries(points).map(([code, point]) => [code, isNeck(code) ? bendPoint(point) : point]),
  );
}

describe.each(SYNTHETIC_CASES)('$id', (tracedCase) => {
  it('gets no warning after any prompt', () => {
    expect(hasWarningWhileTracing(tracedCase.points)).toBe(false);
  });

  it.each(SYSTEMS)('gets no warning after any prompt of $id', ({requiredLandmarkCodes}) => {
    expect(hasWarningWhileTracing(keepLandmarks(tracedCase, requiredLandmarkCodes).points)).toBe(false);
  });
});

it.each([-20, 20])('accepts a neck bent by %d°', (degrees) => {
  expect(findSuspectLandmarks(bendNeck(CLASS_I_CASE, degrees))).toEqual([]);
});

it('accepts a tracing at any size and rotation', () => {
  const {points} = mapPoints(CLASS_I_CASE, (point) => scaleVector(rotateVector(point, 90), 0.2));
  expect(findSuspectLandmarks(points)).toEqual([]);
});

describe.each([CLASS_I_CASE, MIRRORED_CASE])('swaps in $id', (tracedCase) => {
  it.each([
    ['S', 'N'],
    ['Or', 'Po'],
    ['PNS', 'ANS'],
    ['Pt', 'Ptm'],
    ['U1T', 'U1A'],
    ['Pog', 'Gn'],
    ['C3ua', 'C3up'],
  ])('names %s and %s', (first, second) => {
    expect(findSuspectLandmarks(swapLandmarks(tracedCase, first, second))).toEqual([first, second]);
  });
});

it("names both points of every distant swap in Steiner's analysis", () => {
  expect(new Set(checkSwaps(steinerCase.points, steinerCase.mmPerPx))).toEqual(new Set([true]));
});

it.each([1, 2])('warns when the points run %d prompts ahead, from whichever prompt', (stepCount) => {
  expect(new Set(checkShifts(steinerCase.points, stepCount))).toEqual(new Set([true]));
});

it('names only the point that lies far from its region', () => {
  expect(findSuspectLandmarks(shiftLandmark(steinerCase, 'A', {upMm: 25}).points)).toEqual(['A']);
});

it('names a stray third point rather than sella or nasion', () => {
  const {S, N, Me} = CLASS_I_CASE.points;
  expect(findSuspectLandmarks({S, N, Or: Me})).toEqual(['Or']);
});

it('names points that all coincide', () => {
  expect(findSuspectLandmarks({S: {x: 5, y: 5}, N: {x: 5, y: 5}})).toEqual(['S', 'N']);
});

it('accepts a single point', () => {
  expect(findSuspectLandmarks({S: {x: 5, y: 5}})).toEqual([]);
});
