import {analyzeCase} from '../../../catalog/analysis';
import {SAMPLES} from '../../../catalog/samples';
import {getSystem} from '../../../catalog/systems';
import {CLASS_I_CASE} from '../../fixtures/syntheticCases';
import {analyzeValues} from '../../support/analyzeValues';

const CAUTION_PATTERN = /close to (a|the) limit/;

describe.each([
  ['downs', 'abPlaneAngle', 'III'],
  ['kim', 'apdi', 'III'],
  ['ricketts', 'convexityDistance', 'II'],
  ['sassouni-plus', 'bToBasalArc', 'III'],
  ['sato', 'apdi', 'III'],
  ['slavicek', 'convexityDistance', 'II'],
])('%s', (systemId, measurementId, highClass) => {
  const system = getSystem(systemId);
  const {max} = analyzeValues(system, {}).rowsById[measurementId].norm;
  const concludeAt = (offset) =>
    analyzeValues(system, {[measurementId]: max + offset}, {points: CLASS_I_CASE.points}).conclusionsById.skeletalClass;

  it('calls the class borderline just outside the norm', () => {
    expect(concludeAt(0.5).title).toBe(`Borderline Class ${highClass}`);
  });

  it('names the class plainly further out', () => {
    expect(concludeAt(1.2).title).toBe(`Skeletal Class ${highClass}`);
  });

  it('cautions that a Class I just inside the norm is close to the limit', () => {
    expect(concludeAt(-0.5)).toMatchObject({category: 'classI', text: expect.stringMatching(CAUTION_PATTERN)});
  });
});

it('gives Sato no treatment for a frame that is only borderline', () => {
  const values = {apdi: 85.1, odi: 72, basalPlaneAngle: 24.6, occlusalPlaneRatio: 65};
  expect(analyzeValues(getSystem('sato'), values).authorAnalysis.paragraphs.join(' ')).not.toContain('treatment');
});

it('explains why Sassouni’s arcs read a long Class II face as Class I', () => {
  const {referencePoints, mmPerPx} = SAMPLES.find(({id}) => id === 'jonas');
  const analysis = analyzeCase(getSystem('sassouni-plus'), {points: referencePoints, mmPerPx});
  expect(analysis.conclusionsById.skeletalClass.text).toContain('a Class II by ANB can read as Class I');
});
