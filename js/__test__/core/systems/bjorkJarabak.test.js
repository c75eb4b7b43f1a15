import {analyzeCase} from '../../../catalog/analysis';
import {getSystem} from '../../../catalog/systems';
import {CLASS_II_CASE} from '../../fixtures/syntheticCases';
import {analyzeValues} from '../../support/analyzeValues';

const system = getSystem('bjork-jarabak');

it('requires six landmarks', () => {
  expect(system.requiredLandmarkCodes).toHaveLength(6);
});

it.each([
  [58.9, 402.1, 'vertical'],
  [58.9, 402, 'verticalTendency'],
  [59, 402.1, 'verticalTendency'],
  [63, 390, 'average'],
  [63.1, 390, 'horizontalTendency'],
  [63.1, 389.9, 'horizontal'],
  [66, 404, 'mixed'],
  [57, 388, 'mixed'],
])('classifies a height ratio of %d with a sum of %d as %s', (jarabakRatio, bjorkSum, category) => {
  expect(analyzeValues(system, {jarabakRatio, bjorkSum}).conclusionsById.growthPattern.category).toBe(category);
});

it('reports compensation when one angle is large, another is small and the sum is normal', () => {
  const values = {saddleAngle: 131, articularAngle: 135, gonialAngle: 130, bjorkSum: 396};
  expect(analyzeValues(system, values).conclusionsById.posteriorAngles).toMatchObject({
    title: 'The angles compensate',
    text: expect.stringContaining('The saddle angle is large. The articular angle is small.'),
  });
});

it.each([
  ['M', 11, 71],
  ['M', 14, 74],
  ['M', 30, 78],
  ['F', 13, 72.4],
  ['F', 30, 73.8],
])('gives sex %s at age %d an anterior cranial base of %d mm', (sex, ageYears, mean) => {
  expect(analyzeValues(system, {}, {sex, ageYears}).rowsById.anteriorCranialBaseLength.norm.mean).toBe(mean);
});

it('flags none of the lengths, whose film enlargement is unknown', () => {
  const {rows} = analyzeCase(system, CLASS_II_CASE).groups.find(({id}) => id === 'lengths');
  expect(rows.map((row) => row.flag)).toEqual(Array(6).fill('none'));
});
