import {analyzeSample, scoreTracing} from '../../../catalog/practice';
import {getSample} from '../../../catalog/samples';
import {getSystem} from '../../../catalog/systems';
import {addVectors, rotateVector, subtractVectors} from '../../../core/geometry/vectors';
import {compareConclusions, compareValues} from '../../../core/practice/compareAnalyses';

const sample = getSample('adam');
const {A, N} = sample.referencePoints;
const analyzeChanges = (changes) =>
  analyzeSample(getSystem('steiner'), sample, {...sample.referencePoints, ...changes}, {decimalSeparator: '.'});
const reference = analyzeChanges();
// Turning A about N changes SNA by exactly that angle.
const protruded = analyzeChanges({A: addVectors(N, rotateVector(subtractVectors(A, N), -8))});

const findValue = (analysis, id) => compareValues(analysis, reference).find(({row}) => row.measurementId === id);

it('gives the signed difference from the reference', () => {
  expect(findValue(protruded, 'sna')).toMatchObject({difference: expect.closeTo(8), isFlagChanged: true});
});

it('leaves a value that does not use the point unchanged', () => {
  expect(findValue(protruded, 'snb')).toMatchObject({difference: 0, isFlagChanged: false});
});

it('gives no difference for a value that the tracing lacks', () => {
  expect(findValue(analyzeChanges({A: undefined}), 'sna')).toMatchObject({difference: null, isFlagChanged: false});
});

it('leaves a landmark that the sample hides out of the attempts', () => {
  const bianca = getSample('bianca');
  const landmarks = {N: {point: bianca.referencePoints.N}, U3C: {point: null}};
  expect(scoreTracing(getSystem('ricketts'), bianca, landmarks)).toEqual({
    attempts: [expect.objectContaining({code: 'N'})],
    unscoredCodes: ['U3C'],
  });
});

it('reports the conclusion that differs', () => {
  const isSameById = Object.fromEntries(compareConclusions(protruded, reference).map(({id, isSame}) => [id, isSame]));
  expect(isSameById).toMatchObject({skeletalClass: false, growthPattern: true});
});
