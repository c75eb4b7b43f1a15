import {analyzeCase} from '../../../catalog/analysis';
import {getSystem} from '../../../catalog/systems';
import {CLASS_I_CASE, omitLandmarks} from '../../fixtures/syntheticCases';
import {analyzeValues} from '../../support/analyzeValues';

const system = getSystem('posture-growth-class');

const CLASS_I_VALUES = {
  ...{sna: 81.73, snb: 79.27, anb: 2.46, individualAnbDeviation: -1.71, abPlaneAngle: -4.61, wits: -0.33},
  ...{betaAngle: 34.65, yenAngle: 120.74, wAngle: 52.99, apdi: 83.96, maxillaryDepth: 89, facialAngle: 87.5},
};
const CLASS_II_VALUES = {
  ...{sna: 83.1, snb: 76.2, anb: 6.9, individualAnbDeviation: 1.5, abPlaneAngle: -10.7, wits: 5.6},
  ...{betaAngle: 26.1, yenAngle: 114.5, wAngle: 48.8, apdi: 74.3, maxillaryDepth: 91.1, facialAngle: 84.6},
};
const GROWTH_VALUES = {
  ...{goGnToSn: 30.23, fmaGoMe: 25.87, yAxisAngle: 60.2, facialAxisAngleAnatomicGn: 89.21, faceHeightRatio: 66.12},
  ...{bjorkSumGoMe: 393.19, gonialAngleGoMe: 125.14, basalPlaneAngleGoMe: 24.79, lowerFaceHeightRatio: 54.69},
};
const STEEP_MANDIBLE_VALUES = {goGnToSn: 40, fmaGoMe: 34, bjorkSumGoMe: 404, faceHeightRatio: 58};

const getConclusions = (values, patient) => analyzeValues(system, values, patient).conclusionsById;

describe('the set', () => {
  it('has 46 rows', () => {
    expect(system.rows).toHaveLength(46);
  });

  it('requires 22 landmarks', () => {
    expect(system.requiredLandmarkCodes).toHaveLength(22);
  });

  it('offers five optional groups and the outline', () => {
    const groupIds = system.optionalGroups.map((group) => group.id);
    expect(groupIds).toEqual(['headPosture', 'rocabado', 'hyoid', 'airway', 'maturation', 'outline']);
  });

  it('loses only the dependent rows to a point that is not visible', () => {
    const {rowsById} = analyzeCase(system, {...omitLandmarks(CLASS_I_CASE, ['C2sp']), notVisibleCodes: ['C2sp']});
    expect(Object.values(rowsById).filter((row) => row.flag === 'n/a')).toMatchObject([
      {measurementId: 'c1C2Space', unavailable: {reason: 'notVisible'}},
    ]);
  });
});

describe('skeletal class', () => {
  it('says when all indicators agree', () => {
    expect(getConclusions(CLASS_I_VALUES).skeletalClass).toMatchObject({
      category: 'classI',
      text: 'All indicators agree.',
    });
  });

  it('tallies the votes, largest first', () => {
    expect(getConclusions(CLASS_II_VALUES).skeletalClass.tally).toEqual([
      {vote: 'high', label: 'Class II', count: 7},
      {vote: 'neutral', label: 'Class I', count: 1},
    ]);
  });

  it('shows each indicator with its flag, vote and weight', () => {
    expect(getConclusions(CLASS_II_VALUES).skeletalClass.evidence).toContainEqual(
      expect.objectContaining({id: 'yenAngle', flag: 'below', vote: 'high', weightText: '1/2'}),
    );
  });

  it('gives the expected ANB when the individual norm disagrees with the fixed one', () => {
    expect(getConclusions(CLASS_II_VALUES).skeletalClass.text).toMatch(/expects an ANB of 5.4°/);
  });

  it('explains a Wits that disagrees', () => {
    expect(getConclusions({...CLASS_II_VALUES, wits: 0}).skeletalClass.text).toMatch(/tilt of the occlusal plane/);
  });

  it('reports a conflict when Class II and Class III each have exactly a fifth', () => {
    expect(getConclusions({...CLASS_I_VALUES, wits: 5, apdi: 90}).skeletalClass.category).toBe('conflict');
  });

  it('is borderline when a class has exactly half', () => {
    const values = {...CLASS_I_VALUES, wits: 5, apdi: 74, yenAngle: 114};
    expect(getConclusions(values).skeletalClass.category).toBe('borderlineII');
  });

  it('has not enough data with two families', () => {
    expect(getConclusions({anb: 6, abPlaneAngle: -10, wits: 5}).skeletalClass.title).toBe('Not enough data');
  });

  it('is decided without calibration', () => {
    expect(analyzeCase(system, {...CLASS_I_CASE, mmPerPx: null}).conclusionsById.skeletalClass.category).toBe('classI');
  });

  it('says when the Frankfort plane does not confirm the jaw', () => {
    expect(getConclusions(CLASS_II_VALUES).jawPosition).toMatchObject({
      title: 'Mainly a retrusive mandible',
      text: expect.stringMatching(/Frankfort plane do not confirm/),
    });
  });
});

describe('growth pattern', () => {
  it.each([
    ['average', {}],
    ['verticalTendency', STEEP_MANDIBLE_VALUES],
    ['vertical', {...STEEP_MANDIBLE_VALUES, basalPlaneAngleGoMe: 35, yAxisAngle: 66}],
    ['mixed', {...STEEP_MANDIBLE_VALUES, gonialAngleGoMe: 118, yAxisAngle: 52}],
  ])('is %s with the changes %j', (category, changes) => {
    expect(getConclusions({...GROWTH_VALUES, ...changes}).growthPattern.category).toBe(category);
  });

  it('has not enough data without a mandibular slope', () => {
    const values = {yAxisAngle: 60, gonialAngleGoMe: 130, basalPlaneAngleGoMe: 27, lowerFaceHeightRatio: 55};
    expect(getConclusions(values).growthPattern.isAvailable).toBe(false);
  });

  it.each([
    ['Po', 'Needs point Go.'],
    ['Me', 'Needs point Me, marked as not visible on this image.'],
  ])('without Go and with %s not visible, says "%s"', (hiddenCode, expectedText) => {
    const tracedCase = {...omitLandmarks(CLASS_I_CASE, ['Go', hiddenCode]), notVisibleCodes: [hiddenCode]};
    expect(analyzeCase(system, tracedCase).conclusionsById.growthPattern.text).toBe(expectedText);
  });
});

describe('posture and airway', () => {
  it.each([
    ['neutral', {nslOpt: 97.33, nslCvt: 101.41, nlOpt: 88.92, craniovertebralAngle: 99.07}],
    ['neutral', {nslOpt: 105, nslCvt: 100}],
    ['extended', {nslOpt: 105, craniovertebralAngle: 90}],
    ['conflict', {nslOpt: 105, nslCvt: 110, craniovertebralAngle: 110}],
    [null, {nslOpt: 105}],
  ])('reads an adult’s head posture as %s from %j', (category, values) => {
    expect(getConclusions(values, {ageYears: 25}).headPosture.category).toBe(category);
  });

  it('asks for natural head position before judging the neck', () => {
    const {conclusionsById} = analyzeCase(system, {...CLASS_I_CASE, isNaturalHeadPosition: false});
    expect(conclusionsById.neckInclination.text).toBe('Needs a radiograph taken in natural head position.');
  });

  it.each([
    [25, 'narrow'],
    [9, 'usual'],
  ])('reads an upper pharynx of 9 mm at age %d as %s', (ageYears, category) => {
    expect(getConclusions({upperPharynxWidth: 9, lowerPharynxWidth: 11}, {ageYears}).airway.category).toBe(category);
  });

  it.each([
    [4.6, 11, 'veryNarrow'],
    [4.7, 11, 'narrow'],
    [17, 13.9, 'usual'],
    [17, 14, 'wideLower'],
  ])('screens widths of %d and %d mm at true size as %s', (upperPharynxWidth, lowerPharynxWidth, category) => {
    expect(getConclusions({upperPharynxWidth, lowerPharynxWidth}, {ageYears: 25}).airway.category).toBe(category);
  });
});

it.each([
  [15, 'none', 'No norm under 18.'],
  [25, 'normal', 'Within the norm.'],
])('gives an upper pharynx of 15 mm at age %d the flag %s', (ageYears, flag, meaning) => {
  const {rowsById} = analyzeValues(system, {upperPharynxWidth: 15}, {sex: 'F', ageYears});
  expect(rowsById.upperPharynxWidth).toMatchObject({flag, meaning});
});
