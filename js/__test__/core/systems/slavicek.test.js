import {analyzeCase} from '../../../catalog/analysis';
import {getSystem} from '../../../catalog/systems';
import {CLASS_I_CASE} from '../../fixtures/syntheticCases';
import {analyzeValues} from '../../support/analyzeValues';

const slavicek = getSystem('slavicek');

const analyzeRecording = (typedValues) => analyzeCase(slavicek, {...CLASS_I_CASE, typedValues});

it.each([
  [9, {facialAngle: 85, fma: 26, convexityDistance: 3.1, u6ToPtv: 12}],
  [18, {facialAngle: 88, fma: 23, mandibularArc: 28, convexityDistance: 1, interincisalAngle: 128, u6ToPtv: 21}],
  [40, {facialAngle: 90, fma: 21, mandibularArc: 28, interincisalAngle: 130, lowerLipToELine: -3.8}],
])('gives Ricketts’ 1981 norms for a male of %d', (ageYears, expectedMeans) => {
  const {rowsById} = analyzeValues(slavicek, {}, {sex: 'M', ageYears});
  const means = Object.keys(expectedMeans).map((id) => [id, rowsById[id].norm.mean]);
  expect(Object.fromEntries(means)).toEqual(expectedMeans);
});

it.each([
  [{facialAxisAngle: 93, facialAngle: 91, facialTaper: 71.5, fma: 19}, 'Mesofacial skull'],
  [{facialAxisAngle: 94, facialAngle: 92, facialTaper: 72, fma: 16}, 'Brachyfacial skull'],
  [{facialAxisAngle: 85, facialAngle: 84, facialTaper: 64, fma: 32}, 'Dolichofacial skull'],
])('reads %j in a male of 18 as %s', (values, expectedTitle) => {
  expect(analyzeValues(slavicek, values, {sex: 'M', ageYears: 18}).conclusionsById.growthPattern.title).toBe(
    expectedTitle,
  );
});

it('draws no conclusion on function without a condylar recording', () => {
  expect(analyzeRecording({}).conclusionsById.disocclusion.unavailable.reason).toBe('needsInput');
});

it.each([
  [35, 'low'],
  [40, 'normal'],
  [45, 'high'],
])('reads a relative condylar inclination of %d° as %s disocclusion', (relativeInclination, expectedCategory) => {
  const condylarInclination = relativeInclination + CLASS_I_CASE.expectedValues.lowerOcclusalPlaneToAop;
  expect(analyzeRecording({condylarInclination}).conclusionsById.disocclusion.category).toBe(expectedCategory);
});

it('expects the incisal guidance to be 9.8° steeper than the condylar path', () => {
  expect(analyzeRecording({condylarInclination: 45}).rowsById.anteriorGuidance.norm.mean).toBe(54.8);
});
