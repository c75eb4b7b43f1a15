import {createRandom, sampleSymmetric} from '../../../../scripts/samples/raster/random';
import {MEASUREMENTS, isFacingLeft, measureCase} from '../../../catalog/measurements';
import {addVectors, rotateVector, scaleVector} from '../../../core/geometry/vectors';
import {expectCloseValues} from '../../fixtures/expectCloseValues';
import {SYNTHETIC_CASES, keepLandmarks, mapPoints, mirrorCase} from '../../fixtures/syntheticCases';

const SEEDS = Array.from({length: 24}, (_, index) => index + 1);

/** Returns a synthetic case with each coordinate moved by up to 2 mm. */
function createRandomCase(seed, random) {
  const baseCase = {...SYNTHETIC_CASES[seed % 3], isNaturalHeadPosition: false};
  const createOffset = () => sampleSymmetric(random, 2) / baseCase.mmPerPx;
  return mapPoints(baseCase, (point) => addVectors(point, {x: createOffset(), y: createOffset()}));
}

describe.each(SEEDS)('seed %d', (seed) => {
  const random = createRandom(`invariance ${seed}`);
  const tracedCase = createRandomCase(seed, random);
  const values = measureCase(tracedCase);
  const degrees = sampleSymmetric(random, 180);
  const factor = 0.2 + 5 * random();
  const subsetCodes = Object.keys(tracedCase.points).filter(() => random() < 0.6);

  it('gives the same values for the mirror image', () => {
    const uprightCase = {...tracedCase, isNaturalHeadPosition: true};
    expectCloseValues(measureCase(mirrorCase(uprightCase)), measureCase(uprightCase));
  });

  it('gives the same values at any rotation', () => {
    expectCloseValues(measureCase(mapPoints(tracedCase, (point) => rotateVector(point, degrees))), values);
  });

  it('gives the same values for a resized and recalibrated image', () => {
    const resizedCase = mapPoints(tracedCase, (point) => scaleVector(point, factor));
    expectCloseValues(measureCase({...resizedCase, mmPerPx: tracedCase.mmPerPx / factor}), values);
  });

  it('gives the same values for a mirrored, rotated subset of the landmarks', () => {
    const subsetCase = mapPoints(mirrorCase(keepLandmarks(tracedCase, subsetCodes)), (point) =>
      rotateVector(point, degrees),
    );
    const isComplete = ({landmarkCodes}) => landmarkCodes.every((code) => subsetCodes.includes(code));
    const expectedEntries = MEASUREMENTS.map((entry) => [entry.id, isComplete(entry) ? values[entry.id] : null]);
    expectCloseValues(measureCase(subsetCase), Object.fromEntries(expectedEntries));
  });

  it('gives ANB = SNA − SNB', () => {
    expect(values.anb).toBeCloseTo(values.sna - values.snb, 9);
  });

  it('gives the right value or none when only a measurement’s own landmarks are placed', () => {
    const tiltedCase = mapPoints(mirrorCase(tracedCase), (point) => rotateVector(point, degrees / 6));
    const entries = MEASUREMENTS.map(({id, landmarkCodes}) => [
      id,
      measureCase(keepLandmarks(tiltedCase, landmarkCodes), [id])[id],
    ]);
    expectCloseValues(values, Object.fromEntries(entries.filter(([, value]) => value !== null)));
  });
});

it.each([15, -15])('changes only the values against true vertical when the head tilts by %d°', (degrees) => {
  const [tracedCase] = SYNTHETIC_CASES;
  const values = measureCase(tracedCase);
  const tiltedValues = measureCase(mapPoints(tracedCase, (point) => rotateVector(point, degrees)));
  const changedIds = Object.keys(values).filter((id) => Math.abs(values[id] - tiltedValues[id]) > 1e-6);
  expect(changedIds.sort()).toEqual(['cvtHor', 'nslVer', 'optHor']);
});

it.each([[['S', 'N']], [['Po', 'Or']], [['PNS', 'ANS']], [['C2lp', 'C2m', 'C2la']]])(
  'reads the facing from %j alone',
  (codes) => {
    const tracedCase = keepLandmarks(SYNTHETIC_CASES[0], codes);
    expect([isFacingLeft(tracedCase.points), isFacingLeft(mirrorCase(tracedCase).points)]).toEqual([false, true]);
  },
);

it('keeps the facing when any two of a short tracing’s landmarks are swapped', () => {
  const codes = ['S', 'N', 'Or', 'Po', 'Ar', 'ANS', 'PNS', 'A', 'B', 'Pog', 'Me', 'Go'];
  const {points} = keepLandmarks(SYNTHETIC_CASES[0], codes);
  const pairs = codes.flatMap((first, index) => codes.slice(index + 1).map((second) => [first, second]));
  const flipsFacing = ([first, second]) => isFacingLeft({...points, [first]: points[second], [second]: points[first]});
  expect(pairs.filter(flipsFacing)).toEqual([]);
});
