import {MEASUREMENTS, getMeasurementGeometry, getUnavailableReason, measureCase} from '../../../catalog/measurements';
import {expectCloseValues} from '../../fixtures/expectCloseValues';
import {CLASS_I_CASE, keepLandmarks, mapPoints, omitLandmarks, shiftLandmark} from '../../fixtures/syntheticCases';

const COMPLETE_CASE = {...CLASS_I_CASE, typedValues: {condylarInclination: 45}};
const completeValues = measureCase(COMPLETE_CASE);

/** Returns the complete case's values, with null for each measurement that `isUnavailable` accepts. */
function createExpectedValues(isUnavailable) {
  return Object.fromEntries(
    MEASUREMENTS.map((entry) => [entry.id, isUnavailable(entry) ? null : completeValues[entry.id]]),
  );
}

function mergeLandmarks(firstCode, secondCode) {
  return {...COMPLETE_CASE, points: {...COMPLETE_CASE.points, [firstCode]: COMPLETE_CASE.points[secondCode]}};
}

it.each(Object.keys(COMPLETE_CASE.points))('loses exactly the values that need a missing %s', (code) => {
  const expectedValues = createExpectedValues(({landmarkCodes}) => landmarkCodes.includes(code));
  expectCloseValues(measureCase(omitLandmarks(COMPLETE_CASE, [code])), expectedValues);
});

it.each([null, undefined, 0, NaN])('keeps angles and ratios, and no length, when mmPerPx is %s', (mmPerPx) => {
  const expectedValues = createExpectedValues(({unit}) => unit === 'mm' || unit === 'index');
  expectCloseValues(measureCase({...COMPLETE_CASE, mmPerPx}), expectedValues);
});

it('gives no value when every landmark is at one position', () => {
  const collapsedCase = mapPoints(CLASS_I_CASE, () => ({x: 5, y: 5}));
  expect(Object.values(measureCase(collapsedCase)).filter((value) => value !== null)).toEqual([]);
});

it.each(MEASUREMENTS)('$id has a finite drawing or none when two of its landmarks coincide', ({id, landmarkCodes}) => {
  const pairs = landmarkCodes.flatMap((first, index) =>
    landmarkCodes.slice(index + 1).map((second) => [first, second]),
  );
  const nonFiniteKeys = [];
  const recordNonFinite = (key, value) => {
    if (key !== '' && (value === null || (typeof value === 'number' && !Number.isFinite(value)))) {
      nonFiniteKeys.push(key);
    }
    return value;
  };
  pairs.forEach((pair) => JSON.stringify(getMeasurementGeometry(id, mergeLandmarks(...pair)), recordNonFinite));
  expect(nonFiniteKeys).toEqual([]);
});

it('gives an overjet of zero for edge-to-edge incisors', () => {
  expect(measureCase(mergeLandmarks('U1T', 'L1T')).overjet).toBe(0);
});

it('withholds the occlusal plane ratio when the jaws are nearly parallel', () => {
  expect(measureCase(shiftLandmark(CLASS_I_CASE, 'GoInf', {upMm: -26})).occlusalPlaneRatio).toBeNull();
});

it.each([
  ['a missing landmark', 'anb', omitLandmarks(CLASS_I_CASE, ['B']), 'missing', ['B']],
  [
    'a hidden landmark',
    'c3H',
    {...omitLandmarks(CLASS_I_CASE, ['H', 'C3la']), notVisibleCodes: ['H']},
    'notVisible',
    ['H'],
  ],
  ['an unknown facing', 'pogToNb', keepLandmarks(CLASS_I_CASE, ['N', 'B', 'Pog']), 'missing', ['S']],
  ['no calibration', 'wits', {...CLASS_I_CASE, mmPerPx: null}, 'uncalibrated', []],
  ['no natural head position', 'nslVer', {...CLASS_I_CASE, isNaturalHeadPosition: false}, 'headPosition', []],
  ['no typed value', 'disocclusionAngle', CLASS_I_CASE, 'needsInput', []],
  ['coincident landmarks', 'sna', mergeLandmarks('S', 'N'), 'degenerate', ['N', 'S', 'A']],
])('explains %s', (cause, id, tracedCase, reason, landmarkCodes) => {
  expect(getUnavailableReason(id, tracedCase)).toEqual({reason, landmarkCodes});
});

it('has no reason for an available value', () => {
  expect(getUnavailableReason('sna', CLASS_I_CASE)).toBeNull();
});
