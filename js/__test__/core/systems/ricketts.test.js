import {getSystem} from '../../../catalog/systems';
import {analyzeValues} from '../../support/analyzeValues';

const ricketts = getSystem('ricketts');
const CHILD = {sex: 'M', ageYears: 9};
const NORMS_AT_NINE = {facialAxisAngle: 90, facialAngle: 87, fma: 26, lowerFacialHeightAngle: 47, mandibularArc: 26};

/** Returns the five angles, each `score` clinical deviations in the brachyfacial direction. */
const createAngles = (score) => ({
  facialAxisAngle: 90 + 3 * score,
  facialAngle: 87 + 3 * score,
  fma: 26 - 4 * score,
  lowerFacialHeightAngle: 47 - 4 * score,
  mandibularArc: 26 + 4 * score,
});

const getFacialType = (values, patient = CHILD) =>
  analyzeValues(ricketts, values, patient).conclusionsById.growthPattern;

it('takes 22 points for the summary', () => {
  expect(ricketts.requiredLandmarkCodes).toHaveLength(22);
});

it('has the 33 factors of the comprehensive analysis', () => {
  expect(ricketts.measurementIds).toHaveLength(33);
});

it('gives a VERT of −1 for 87°, 84°, 30°, 51° and 22° at age 9', () => {
  const values = {facialAxisAngle: 87, facialAngle: 84, fma: 30, lowerFacialHeightAngle: 51, mandibularArc: 22};
  expect(getFacialType(values).evidence[0]).toMatchObject({label: 'VERT', valueText: '−1.00'});
});

it.each([
  [-2, 'Severe dolichofacial'],
  [-1.9, 'Dolichofacial'],
  [-1, 'Dolichofacial'],
  [-0.5, 'Mild dolichofacial'],
  [-0.4, 'Mesofacial'],
  [0.4, 'Mesofacial'],
  [0.5, 'Brachyfacial'],
  [1, 'Severe brachyfacial'],
])('reads a VERT of %d as %s', (score, expectedTitle) => {
  expect(getFacialType(createAngles(score)).title).toBe(expectedTitle);
});

it('scores VERT against the norms for the patient’s age', () => {
  expect(getFacialType(NORMS_AT_NINE, {sex: 'M', ageYears: 18}).title).toBe('Mild dolichofacial');
});

it('needs all five angles for VERT', () => {
  expect(getFacialType({...NORMS_AT_NINE, mandibularArc: null}).isAvailable).toBe(false);
});

it.each([
  ['M', 12, {facialAngle: 88, fma: 25, mandibularArc: 27.5, convexityDistance: 1.4, u6ToPtv: 15}],
  ['F', 30, {facialAngle: 89, fma: 24, mandibularArc: 29, convexityDistance: 0.8, u6ToPtv: 18}],
  ['U', null, {facialAngle: 89, fma: 24, mandibularArc: 29, convexityDistance: 0.8, u6ToPtv: 18}],
  ['M', 30, {facialAngle: 90, fma: 23, mandibularArc: 30.5, convexityDistance: 0.2, u6ToPtv: 21}],
])('applies the yearly changes for sex %s at age %s', (sex, ageYears, expectedMeans) => {
  const {rowsById} = analyzeValues(ricketts, {}, {sex, ageYears});
  const means = Object.keys(expectedMeans).map((id) => [id, rowsById[id].norm.mean]);
  expect(Object.fromEntries(means)).toEqual(expectedMeans);
});

it.each([
  [4.1, 'classII'],
  [4, 'classI'],
  [0, 'classI'],
  [-0.1, 'classIII'],
])('reads a convexity of %d mm at age 9 as %s', (convexityDistance, expectedCategory) => {
  expect(analyzeValues(ricketts, {convexityDistance}, CHILD).conclusionsById.skeletalClass.category).toBe(
    expectedCategory,
  );
});

it('counts 2 mm of arch length for each millimetre that the lower incisor moves', () => {
  const {paragraphs} = analyzeValues(ricketts, {convexityDistance: 2, l1TipToAPog: 5}, CHILD).authorAnalysis;
  expect(paragraphs.join(' ')).toMatch(/back by 4\.0\smm.*use about 8\.0\smm/);
});

it('does not blame a short mandible when the maxilla is the jaw out of place', () => {
  const values = {convexityDistance: 7, maxillaryDepth: 95, facialAngle: 87, corpusLength: 58, ramusPosition: 70};
  expect(analyzeValues(ricketts, values, CHILD).conclusionsById.jawPosition).toMatchObject({
    title: 'Maxilla forward',
    text: '',
  });
});
