import {getConstructedPoints, measureCase} from '../../../catalog/measurements';
import {expectCloseValues} from '../../fixtures/expectCloseValues';
import {CLASS_I_CASE, SYNTHETIC_CASES, shiftLandmark, toPoints} from '../../fixtures/syntheticCases';

describe.each(SYNTHETIC_CASES)('$id', (tracedCase) => {
  const values = measureCase(tracedCase);

  it('agrees with the independent implementation', () => {
    expectCloseValues(values, tracedCase.expectedValues, 0.001);
  });

  it.each([
    [180, ['anb', 'u1ToNaAngle', 'l1ToNbAngle', 'interincisalAngle']],
    [180, ['fma', 'impa', 'fmia']],
    [180, ['facialAngle', 'fma', 'facialTaper']],
    [180, ['l1ToAPogAngle', 'u1ToAPogAngle', 'interincisalAngle']],
    [180, ['l1ToAbAngle', 'u1ToAbAngle', 'interincisalAngle']],
    [180, ['basalPlaneAngle', 'abToMandibularPlane', 'apdi']],
    [180, ['combinationFactor', 'fma', 'palatalPlaneUpwardTilt', 'palatalPlaneUpwardTilt']],
    [360, ['bjorkSum', '-mandibularPlaneToSn']],
    [360, ['bjorkSumGoMe', '-goMeToSn']],
    [90, ['impa', '-impaDeviation']],
    [0, ['upperGonialAngle', 'lowerGonialAngle', '-gonialAngle']],
    [0, ['l1ToOcclusalPlane', '-impaDeviation', '-fma', 'occlusalPlaneCant']],
    [0, ['mandibularPlaneToSn', '-palatalPlaneToSn', '-basalPlaneAngle']],
    [0, ['facialAngle', 'abPlaneAngle', 'palatalPlaneDownwardTilt', '-apdi']],
    [0, ['nslCvt', '-nslOpt', '-optCvt']],
  ])('gives %d for the sum of %j', (expectedTotal, terms) => {
    const readTerm = (term) => (term.startsWith('-') ? -values[term.slice(1)] : values[term]);
    expect(terms.reduce((total, term) => total + readTerm(term), 0)).toBeCloseTo(expectedTotal, 6);
  });
});

it('gives Björk’s sum without a calibration', () => {
  const {bjorkSum} = measureCase({...CLASS_I_CASE, mmPerPx: null});
  expect(bjorkSum).toBeCloseTo(CLASS_I_CASE.expectedValues.bjorkSum, 2);
});

it('relates the head, the neck and the true vertical', () => {
  const {nslOpt, nslVer, optHor} = measureCase(CLASS_I_CASE);
  expect(nslOpt).toBeCloseTo(nslVer + 90 - optHor, 6);
});

it('keeps IMPA and the interincisal angle obtuse', () => {
  const points = toPoints({
    Me: [572, 1066],
    GoInf: [205, 915],
    U1T: [622, 868],
    U1A: [585, 765],
    L1T: [626, 872],
    L1A: [562, 965],
  });
  expectCloseValues(measureCase({points}), {impa: 102.17, interincisalAngle: 125.71}, 0.01);
});

it('gives a negative ANB when B lies ahead of N–A', () => {
  const fromNasion = (degrees, length) => [
    700 - length * Math.cos((degrees * Math.PI) / 180),
    length * Math.sin((degrees * Math.PI) / 180),
  ];
  const points = toPoints({S: [0, 0], N: [700, 0], A: fromNasion(78, 600), B: fromNasion(82, 1000)});
  expectCloseValues(measureCase({points}), {sna: 78, snb: 82, anb: -4});
});

it.each([
  ['right', 1],
  ['left', -1],
])('gives a positive Wits when A lies ahead of B in a profile facing %s', (facing, sign) => {
  const cusps = {U6C: [0, 0], L6C: [0, 0], U4C: [15 * sign, 0], L4C: [15 * sign, 0]};
  const points = toPoints({...cusps, A: [30 * sign, -18], B: [26 * sign, 20]});
  expect(measureCase({points, mmPerPx: 1}).wits).toBeCloseTo(4);
});

it('gives a negative distance for a lip behind the E-line', () => {
  const points = toPoints({S: [0, 0], N: [70, -9], Prn: [90, 40], SoftPog: [90, 100], Li: [87, 75]});
  expect(measureCase({points, mmPerPx: 1}).lowerLipToELine).toBeCloseTo(-3);
});

it('lowers ODI when the palate tilts up in front', () => {
  expect(measureCase(shiftLandmark(CLASS_I_CASE, 'ANS', {upMm: 2})).odi).toBeLessThan(measureCase(CLASS_I_CASE).odi);
});

it('measures McNamara’s upper incisor from the labial surface, not the tip', () => {
  const tipShiftedCase = shiftLandmark(CLASS_I_CASE, 'U1T', {forwardMm: 1.5});
  expect(measureCase(tipShiftedCase).u1ToAVertical).toBeCloseTo(measureCase(CLASS_I_CASE).u1ToAVertical);
});

it('takes the Z angle from the more prominent lip', () => {
  const lowerLipAheadCase = shiftLandmark(CLASS_I_CASE, 'Li', {forwardMm: 6});
  expect(measureCase(lowerLipAheadCase).zAngle).toBeCloseTo((Math.atan2(240, 120) * 180) / Math.PI);
});

it('lets the intermolar angle exceed 180°', () => {
  expect(measureCase(shiftLandmark(CLASS_I_CASE, 'U6A', {forwardMm: 5})).intermolarAngle).toBeGreaterThan(180);
});

it.each([
  [{condylarInclination: 50}, 30],
  [{condylarInclination: 50, cuspInclination: 25}, 25],
])('computes the disocclusion angle from %j', (typedValues, cuspInclination) => {
  const {disocclusionAngle, lowerOcclusalPlaneToAop} = measureCase({...CLASS_I_CASE, typedValues});
  expect(disocclusionAngle).toBeCloseTo(50 - lowerOcclusalPlaneToAop - cuspInclination);
});

it('returns only the requested ids', () => {
  expect(Object.keys(measureCase(CLASS_I_CASE, ['anb', 'wits']))).toEqual(['anb', 'wits']);
});

it('rejects an unknown id', () => {
  expect(() => measureCase(CLASS_I_CASE, ['S'])).toThrow('Unknown measurement id "S"');
});

it('constructs Xi from the sides of the ramus rectangle, in image pixels', () => {
  expectCloseValues(getConstructedPoints(CLASS_I_CASE).Xi, {x: (1110 + 807) / 2, y: (925 + 1425.5) / 2});
});
