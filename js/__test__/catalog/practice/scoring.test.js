import {LANDMARKS} from '../../../catalog/landmarks';
import {isFacingLeft} from '../../../catalog/measurements';
import {
  findChangedConclusion,
  getTolerance,
  getTypicalMistake,
  measureEffect,
  scorePoint,
} from '../../../catalog/practice';
import {getSample, SAMPLES} from '../../../catalog/samples';
import {addScaledVector, normalizeVector, subtractVectors} from '../../../core/geometry/vectors';
import {listOffsetParts} from '../../../core/practice/directions';

const CODES = LANDMARKS.map(({code}) => code);
const adam = getSample('adam');
const leila = getSample('leila');

/** Scores a point that lies `x` mm to the right of the reference in the image and `y` mm below it. */
function scoreOffset(sample, code, x, y) {
  return scorePoint(sample, code, addScaledVector(sample.referencePoints[code], {x, y}, 1 / sample.mmPerPx));
}

const getMainDirection = ({offset}) => listOffsetParts(offset)[0].direction;

describe('grades', () => {
  it.each(SAMPLES.map(({id}) => id))('puts every reference point of %s on target', (id) => {
    expect(CODES.filter((code) => scoreOffset(getSample(id), code, 0, 0).grade !== 'onTarget')).toEqual([]);
  });

  it.each([
    [1.9, 'onTarget'],
    [2.1, 'nearMiss'],
    [3.9, 'nearMiss'],
    [4.1, 'offTarget'],
  ])('grades %d mm at nasion as %s', (distanceMm, grade) => {
    expect(scoreOffset(adam, 'N', distanceMm, 0).grade).toBe(grade);
  });

  it('scores the same error better at the lower incisor apex than at sella', () => {
    expect(['L1A', 'S'].map((code) => scoreOffset(adam, code, 0, 1.99).grade)).toEqual(['onTarget', 'nearMiss']);
  });

  it('scores a skipped landmark without a distance', () => {
    expect(scorePoint(adam, 'L1A', null)).toMatchObject({grade: 'skipped', distanceMm: null, offset: null});
  });

  it('measures the distance in millimetres', () => {
    expect(scoreOffset(leila, 'S', 3, 4).distanceMm).toBeCloseTo(5);
  });
});

describe.each([
  ['facing right', adam, 1],
  ['facing left', leila, -1],
])('a sample %s', (name, sample, forwardSign) => {
  it('faces that way', () => {
    expect(isFacingLeft(sample.referencePoints)).toBe(forwardSign < 0);
  });

  it.each([
    ['forward', 3 * forwardSign, 0],
    ['back', -3 * forwardSign, 0],
    ['high', 0, -3],
    ['low', 0, 3],
  ])('names the direction %s', (direction, x, y) => {
    expect(getMainDirection(scoreOffset(sample, 'A', x, y))).toBe(direction);
  });

  it('measures forward along the Frankfort horizontal', () => {
    const {x, y} = normalizeVector(subtractVectors(sample.referencePoints.Or, sample.referencePoints.Po));
    expect(scoreOffset(sample, 'S', x, y).offset).toEqual({forwardMm: expect.closeTo(1), upMm: expect.closeTo(0)});
  });

  it('accepts more along an upright contour than across it', () => {
    expect([scoreOffset(sample, 'B', 0, 2.2).grade, scoreOffset(sample, 'B', 2.2, 0).grade]).toEqual([
      'onTarget',
      'nearMiss',
    ]);
  });

  it('turns a sloping tolerance with the face', () => {
    const along = scoreOffset(sample, 'Cm', 1.7 * forwardSign, -1.5);
    const across = scoreOffset(sample, 'Cm', 1.7 * forwardSign, 1.5);
    expect([along.grade, across.grade]).toEqual(['onTarget', 'nearMiss']);
  });

  it('raises SNA when point A is too far forward', () => {
    const {measurement, value, referenceValue} = measureEffect(sample, scoreOffset(sample, 'A', 2 * forwardSign, 0));
    expect(measurement.id).toBe('sna');
    expect(value - referenceValue).toBeGreaterThan(1.5);
  });
});

describe('feedback', () => {
  const findConclusion = (attempt) => findChangedConclusion(adam, attempt, {decimalSeparator: '.'});

  it('has a sentence on the typical mistake of every landmark', () => {
    expect(CODES.filter((code) => !/^[A-Z].+\.$/.test(getTypicalMistake(code)))).toEqual([]);
  });

  it('names the basis of every tolerance', () => {
    expect(new Set(CODES.map((code) => getTolerance(code).basis))).toEqual(new Set(['observerError', 'design']));
  });

  it.each(CODES)('gives the tolerance of %s a direction only when it is wider along the contour', (code) => {
    const {alongMm, acrossMm, contourDegrees} = getTolerance(code);
    expect(alongMm > acrossMm).toBe(contourDegrees !== undefined);
  });

  it('shows an effect for every landmark that a measurement uses', () => {
    const hasEffect = (sample, code) => {
      const effect = measureEffect(sample, scoreOffset(sample, code, 2, 3));
      return effect !== null && effect.referenceValue !== null && effect.value !== effect.referenceValue;
    };
    const codes = CODES.filter((code) => !SAMPLES.every((sample) => hasEffect(sample, code)));
    expect(codes).toEqual(['Ptm', 'SoftG', 'SoftN', 'SoftB', 'SoftMe']);
  });

  it('names the conclusion that a large error changes', () => {
    expect(findConclusion(scoreOffset(adam, 'A', 9, 0)).id).toBe('skeletalClass');
  });

  it('names no conclusion for the reference point', () => {
    expect(findConclusion(scoreOffset(adam, 'A', 0, 0))).toBeUndefined();
  });
});
