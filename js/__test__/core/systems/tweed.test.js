import {getSystem} from '../../../catalog/systems';
import {calculateTarget} from '../../../core/systems/tweed';
import {analyzeValues} from '../../support/analyzeValues';

const system = getSystem('tweed');

const analyzeTriangle = (fma, fmia) => analyzeValues(system, {fma, fmia, impa: 180 - fma - fmia});

it('requires six landmarks', () => {
  expect(system.requiredLandmarkCodes).toHaveLength(6);
});

it('uses 8 mm to reach an IMPA of 83 from FMA 32 and FMIA 55', () => {
  expect(calculateTarget({fma: 32, fmia: 55})).toEqual({fmia: 65, impa: 83, uprighting: 10, correction: -8});
});

it.each([
  [30, 60, 65],
  [29.9, 60, 68],
  [20.1, 60, 68],
  [16, 60, 72],
  [16, 78, 78],
])('sets the target for FMA %d and FMIA %d at an FMIA of %d', (fma, fmia, targetFmia) => {
  expect(calculateTarget({fma, fmia}).fmia).toBe(targetFmia);
});

it.each([20.1, 29.9, 30, 40])('uses the target as the norm of FMIA at an FMA of %d', (fma) => {
  expect(analyzeTriangle(fma, 60).rowsById.fmia.norm.mean).toBe(calculateTarget({fma, fmia: 60}).fmia);
});

it.each([
  [38, 52, 'below', 'above'],
  [25, 68, 'normal', 'normal'],
  [15, 68, 'below', 'above'],
  [15, 85, 'above', 'below'],
])('flags FMIA and IMPA in opposite directions for FMA %d and FMIA %d', (fma, fmia, fmiaFlag, impaFlag) => {
  expect(analyzeTriangle(fma, fmia).rowsById).toMatchObject({fmia: {flag: fmiaFlag}, impa: {flag: impaFlag}});
});

it('adds the weighted distances outside the ranges into the difficulty score', () => {
  const values = {fma: 32, anb: 7, zAngle: 60, occlusalPlaneCant: 10, snb: 76, hornIndex: 63};
  expect(analyzeValues(system, values).conclusionsById.craniofacialDifficulty).toMatchObject({
    title: 'Difficulty score 86',
    text: expect.stringContaining('comes from ANB'),
  });
});
