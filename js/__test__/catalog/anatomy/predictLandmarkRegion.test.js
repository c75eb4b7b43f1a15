import {checkRegions} from '../../../../scripts/guidance/evaluateCases';
import {isTracingMirrored, predictLandmarkRegion} from '../../../catalog/anatomy';
import {SYSTEMS} from '../../../catalog/systems';
import {rotateVector} from '../../../core/geometry/vectors';
import {CLASS_I_CASE, SYNTHETIC_CASES, keepLandmarks, mapPoints, mirrorCase} from '../../fixtures/syntheticCases';

const {points, mmPerPx} = CLASS_I_CASE;
const sellaNasionCase = keepLandmarks(CLASS_I_CASE, ['S', 'N']);

describe.each(SYNTHETIC_CASES)('$id', (tracedCase) => {
  it('has each next landmark inside its region', () => {
    expect(checkRegions(tracedCase.points, tracedCase.mmPerPx)).toEqual(Array(93).fill(true));
  });

  it('has each next landmark inside its region when uncalibrated', () => {
    expect(checkRegions(tracedCase.points, null)).toEqual(Array(93).fill(true));
  });

  it.each(SYSTEMS)('has each next landmark of $id inside its region', ({requiredLandmarkCodes}) => {
    expect(checkRegions(keepLandmarks(tracedCase, requiredLandmarkCodes).points, null)).not.toContain(false);
  });
});

it.each([-40, 40])('follows a head tilted by %d°', (degrees) => {
  const tiltedCase = mapPoints(CLASS_I_CASE, (point) => rotateVector(point, degrees));
  expect(checkRegions(tiltedCase.points, mmPerPx)).not.toContain(false);
});

it('suggests a region that a 390-point phone shows at 6 points per millimetre or more', () => {
  const {width} = predictLandmarkRegion('A', sellaNasionCase.points, mmPerPx);
  expect(390 / (width * mmPerPx)).toBeGreaterThanOrEqual(6);
});

it('ignores a calibration that is ten times off', () => {
  expect(predictLandmarkRegion('A', points, mmPerPx * 10)).toEqual(predictLandmarkRegion('A', points, null));
});

it('is not led astray by a misplaced neighbour', () => {
  const region = predictLandmarkRegion('Gn', {...points, Pog: points.Po}, mmPerPx);
  expect(Math.abs(region.x + region.width / 2 - points.Gn.x) * mmPerPx).toBeLessThan(2);
});

it.each([
  ['no points', {}],
  ['one point', {S: points.S}],
  ['two coincident points', {S: points.S, N: points.S}],
])('predicts nothing from %s', (_, placedPoints) => {
  expect(predictLandmarkRegion('A', placedPoints, mmPerPx)).toBeNull();
});

it('tells the facing from sella and nasion alone', () => {
  expect(isTracingMirrored(sellaNasionCase.points)).toBe(false);
  expect(isTracingMirrored(mirrorCase(sellaNasionCase).points)).toBe(true);
});

it('tells the facing of an upside-down tracing from its shape', () => {
  expect(isTracingMirrored(mapPoints(CLASS_I_CASE, (point) => rotateVector(point, 180)).points)).toBe(false);
});
