import {analyzeCase} from '../../catalog/analysis';
import {checkCalibration, findSuspectLandmarks} from '../../catalog/anatomy';
import {LANDMARKS} from '../../catalog/landmarks';
import {MEASUREMENTS, isFacingLeft, measureCase} from '../../catalog/measurements';
import {SAMPLES, getSample} from '../../catalog/samples';
import {getSystem} from '../../catalog/systems';
import {measureDistance} from '../../core/geometry/vectors';

const toCase = (sample) => ({...sample, points: sample.referencePoints});

describe.each(SAMPLES)('sample $id', (sample) => {
  it('has a reference point for every landmark', () => {
    expect(Object.keys(sample.referencePoints)).toEqual(LANDMARKS.map(({code}) => code));
  });

  it('names only landmarks as unscored', () => {
    expect(LANDMARKS.map(({code}) => code)).toEqual(expect.arrayContaining(sample.unscoredCodes));
  });

  it('has its reference and calibration points inside the image', () => {
    const isOutside = ({x, y}) => x < 0 || x > sample.widthPx || y < 0 || y > sample.heightPx;
    expect([...Object.values(sample.referencePoints), ...sample.calibPoints].filter(isOutside)).toEqual([]);
  });

  it('has the scale that its calibration points give', () => {
    expect(sample.calibLengthMm / measureDistance(...sample.calibPoints)).toBeCloseTo(sample.mmPerPx, 5);
  });

  it('passes the calibration check', () => {
    expect(checkCalibration(sample.referencePoints, sample.mmPerPx)).toBeNull();
  });

  it('has no suspect landmark', () => {
    expect(findSuspectLandmarks(sample.referencePoints)).toEqual([]);
  });

  it('has a value for every measurement that needs no typed value', () => {
    const values = measureCase(toCase(sample));
    const imageMeasurements = MEASUREMENTS.filter(({typedValueNames}) => typedValueNames.length === 0);
    expect(imageMeasurements.map(({id}) => id).filter((id) => !Number.isFinite(values[id]))).toEqual([]);
  });

  it('gives the class, growth pattern, posture and stage of its teaching note', () => {
    const {conclusionsById} = analyzeCase(getSystem('posture-growth-class'), toCase(sample), {decimalSeparator: '.'});
    expect(sample.teachingNote).toMatchObject({
      skeletalClass: conclusionsById.skeletalClass.category,
      growthPattern: conclusionsById.growthPattern.category,
      headPosture: conclusionsById.headPosture.category,
      maturationStage: conclusionsById.maturation.category,
    });
  });
});

it.each([
  ['bianca', 'overjet', 7, 12],
  ['bianca', 'snb', 70, 77],
  ['cyrus', 'overjet', -6, -1],
  ['cyrus', 'snb', 82, 88],
  ['daria', 'interincisalAngle', 145, 170],
  ['daria', 'overbite', 5, 9],
  ['emil', 'sna', 70, 78],
  ['emil', 'snb', 77, 83],
  ['farah', 'overbite', -7, -2],
  ['gustav', 'overbite', 5, 9],
  ['hana', 'interincisalAngle', 95, 115],
  ['hana', 'upperLipToELine', 1, 8],
  ['jonas', 'upperPharynxWidth', 1, 5],
  ['keiko', 'sna', 85, 90],
  ['keiko', 'snb', 77, 83],
])('measures the finding in the note of %s: %s between %d and %d', (sampleId, measurementId, minimum, maximum) => {
  const value = measureCase(toCase(getSample(sampleId)), [measurementId])[measurementId];
  expect(value).toBeGreaterThan(minimum);
  expect(value).toBeLessThan(maximum);
});

it('covers every maturation stage', () => {
  const stages = new Set(SAMPLES.map(({teachingNote}) => teachingNote.maturationStage));
  expect([...stages].sort()).toEqual(['CS1', 'CS2', 'CS3', 'CS4', 'CS5', 'CS6']);
});

it('has more than one sample on which any round or test can be scored', () => {
  expect(SAMPLES.filter(({unscoredCodes}) => unscoredCodes.length === 0).length).toBeGreaterThan(1);
});

it('has one sample that faces left', () => {
  expect(SAMPLES.filter(({referencePoints}) => isFacingLeft(referencePoints)).map(({id}) => id)).toEqual(['leila']);
});

it('returns undefined for an id that is not a sample', () => {
  expect(getSample('unknown')).toBeUndefined();
});
