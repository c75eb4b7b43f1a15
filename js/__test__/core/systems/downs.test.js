import {getSystem} from '../../../catalog/systems';
import {analyzeValues} from '../../support/analyzeValues';

const system = getSystem('downs');
// Each entry is the Class II end, the mean and the Class III end of a scale of the polygon.
const SCALES = {
  facialAngle: [82, 87.8, 95],
  convexityAngle: [10, 0, -8.5],
  abPlaneAngle: [-9, -4.6, 0],
  fma: [28, 21.9, 17],
  yAxisAngle: [66, 59.4, 53],
  occlusalPlaneCant: [14, 9.3, 1.5],
  interincisalAngle: [130, 135.4, 150.5],
  l1ToOcclusalPlane: [20, 14.5, 3.5],
  impaDeviation: [7, 1.4, -8.5],
  u1TipToAPog: [5, 2.7, -1],
};

const getValues = (index) => Object.fromEntries(Object.entries(SCALES).map(([id, scale]) => [id, scale[index]]));
const analyzeChanges = (values, patient) => analyzeValues(system, {...getValues(1), ...values}, patient);
const listScales = (analysis) => analysis.signatures[0].sections.flatMap(({scales}) => scales);

it.each([
  ['Class II ends', 0, -1],
  ['means', 1, 0],
  ['Class III ends', 2, 1],
])('positions the %s on one line of the polygon', (_name, index, position) => {
  const positions = listScales(analyzeChanges(getValues(index))).map((scale) => scale.position);
  expect(positions).toEqual(Array(10).fill(expect.closeTo(position)));
});

it.each([
  [{facialAngle: 82}, 'Within Downs’ ranges'],
  [{facialAngle: 81.9}, 'Outside, on the Class II side'],
  [{convexityAngle: -9}, 'Outside, on the Class III side'],
  [{fma: 30, abPlaneAngle: 1}, 'Outside, on both sides'],
])('judges the skeleton with %j as "%s"', (values, title) => {
  expect(analyzeChanges(values).conclusionsById.skeletalBalance.title).toBe(title);
});

it.each([
  [-8.4, 'classII'],
  [-8.3, 'classI'],
  [-0.9, 'classI'],
  [-0.8, 'classIII'],
])('classifies an A–B plane angle of %d as %s', (abPlaneAngle, category) => {
  expect(analyzeChanges({abPlaneAngle}).conclusionsById.skeletalClass.category).toBe(category);
});

it('names a forward chin with a convex profile true prognathism', () => {
  expect(analyzeChanges({facialAngle: 93, convexityAngle: 7}).summary.title).toBe('True prognathism');
});

it.each([
  [9, true],
  [14, false],
  [25, true],
])('at age %d has the note on the sample’s age: %s', (ageYears, hasNote) => {
  expect(analyzeChanges({}, {ageYears}).notes.some(({id}) => id === 'sampleAge')).toBe(hasNote);
});
