import {analyzeCase} from '../../../catalog/analysis';
import {getSystem} from '../../../catalog/systems';
import {CLASS_I_CASE, shiftLandmark} from '../../fixtures/syntheticCases';
import {analyzeValues} from '../../support/analyzeValues';

const sato = getSystem('sato');
const AVERAGE_FRAME = {apdi: 81, odi: 72, basalPlaneAngle: 24.6, occlusalPlaneRatio: 54};
const CROWDED_MOLARS = {maxillaryBaseLength: 44, anteriorBaseRatio: 56, intermolarAngle: 160};

const getCategory = (criterionId, values, patient) =>
  analyzeValues(sato, values, patient).conclusionsById[criterionId].category;

it('shows only the difference from a mean that has no SD', () => {
  expect(analyzeValues(sato, {abToMandibularPlane: 80}).rowsById.abToMandibularPlane).toMatchObject({
    flag: 'none',
    deviationText: '+8.7°',
  });
});

it('names Kim as the source of a borrowed SD', () => {
  expect(analyzeValues(sato, {}).rowsById.fma.norm).toMatchObject({
    sd: 4.91,
    isIndicative: true,
    sourceText: expect.stringContaining('spread: Kim'),
  });
});

it.each([
  [8, 79.32],
  [10, 80.27],
  [12, 81.03],
  [null, 81.03],
])('takes the APDI of Japanese children at age %s', (ageYears, expectedMean) => {
  expect(analyzeValues(sato, {}, {ageYears}).rowsById.apdi.norm.mean).toBe(expectedMean);
});

it.each([
  [39.9, 'steep'],
  [60, 'balanced'],
  [62, 'slightlyFlat'],
  [71, 'flat'],
])('reads an occlusal plane ratio of %d as %s', (occlusalPlaneRatio, expectedCategory) => {
  expect(getCategory('occlusalPlane', {occlusalPlaneRatio})).toBe(expectedCategory);
});

it.each([
  [{occlusalPlaneRatio: 75, apdi: 90}, 'forward'],
  [{occlusalPlaneRatio: 75, basalPlaneAngle: 35}, 'open'],
  [{occlusalPlaneRatio: 35, apdi: 72}, 'back'],
  [{occlusalPlaneRatio: 75, apdi: 72}, 'none'],
])('reads the adaptation of %j as %s', (changes, expectedCategory) => {
  expect(getCategory('adaptation', {...AVERAGE_FRAME, ...changes})).toBe(expectedCategory);
});

it('suggests posterior crowding when all three signs agree', () => {
  expect(getCategory('posteriorDiscrepancy', CROWDED_MOLARS)).toBe('suggested');
});

it('does not judge posterior crowding in a child', () => {
  expect(getCategory('posteriorDiscrepancy', CROWDED_MOLARS, {ageYears: 10})).toBe('growing');
});

it.each(['occlusalPlane', 'adaptation'])(
  'explains that %s is n/a because the jaws are nearly parallel',
  (criterionId) => {
    const {conclusionsById} = analyzeCase(sato, shiftLandmark(CLASS_I_CASE, 'GoInf', {upMm: -26}));
    expect(conclusionsById[criterionId].text).toContain('at least 5° between the palatal and mandibular planes');
  },
);
