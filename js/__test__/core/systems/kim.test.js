import {analyzeCase} from '../../../catalog/analysis';
import {getSystem} from '../../../catalog/systems';
import {CLASS_II_CASE} from '../../fixtures/syntheticCases';
import {analyzeValues} from '../../support/analyzeValues';

const system = getSystem('kim');

it.each([
  [68.4, 85.2, 'Borderline Class III', 'Open-bite pattern'],
  [68.5, 85.1, 'Skeletal Class I', 'Normal vertical pattern'],
  [80.5, 77.7, 'Skeletal Class I', 'Normal vertical pattern'],
  [80.6, 77.6, 'Borderline Class II', 'Deep-bite pattern'],
])('summarises ODI %d and APDI %d as "%s: %s"', (odi, apdi, title, detail) => {
  expect(analyzeValues(system, {odi, apdi}).summary).toMatchObject({title, detail});
});

it.each([
  [149.9, 'Leans towards extraction'],
  [150, 'Borderline for extraction'],
  [155, 'Borderline for extraction'],
  [155.1, 'Leans against extraction'],
])('reads an extraction index of %d as "%s"', (extractionIndex, title) => {
  expect(analyzeValues(system, {extractionIndex}).conclusionsById.extraction.title).toBe(title);
});

it.each([
  [-2, 62, 'Skeletal open bite'],
  [-2, 74, 'Mainly a dental open bite'],
  [6, 84, 'Skeletal deep bite'],
  [3, 62, 'The teeth compensate'],
])('reads an overbite of %d mm with ODI %d as "%s"', (overbiteKimPlane, odi, title) => {
  expect(analyzeValues(system, {overbiteKimPlane, odi}).conclusionsById.overbite.title).toBe(title);
});

it('gives no extraction tendency without calibration', () => {
  const {extraction} = analyzeCase(system, {...CLASS_II_CASE, mmPerPx: null}).conclusionsById;
  expect(extraction.unavailable.reason).toBe('uncalibrated');
});

it('does not attribute a low ODI to the mandible, which APDI cannot tell from the maxilla', () => {
  const {growthPattern} = analyzeValues(system, {odi: 65, apdi: 91, fma: 24}).conclusionsById;
  expect(growthPattern.text).toContain('it is the Class III relation that lowers ODI');
});
