import {measureAngle, measureFullAngle, measureSignedAngle} from '../../../core/geometry/angles';
import {findCircumcircle} from '../../../core/geometry/circles';
import {fitConvergence, measureArcOffset} from '../../../core/geometry/convergence';
import {intersectLines, measureSignedDistance, projectOntoLine} from '../../../core/geometry/lines';

const createPoint = (x, y) => ({x, y});
const X_AXIS = {start: createPoint(-50, 0), end: createPoint(0, 0)};

it.each([
  [measureAngle, 135],
  [measureSignedAngle, -135],
  [measureFullAngle, 225],
])('%p gives %d for a clockwise obtuse angle', (measure, expectedAngle) => {
  expect(measure(createPoint(1, 0), createPoint(-1, -1))).toBeCloseTo(expectedAngle);
});

it('has no angle for a zero vector', () => {
  expect(measureAngle(createPoint(0, 0), createPoint(1, 0))).toBeNull();
});

it('has no intersection for parallel lines', () => {
  expect(intersectLines(X_AXIS, {start: createPoint(0, 1), end: createPoint(5, 1)})).toBeNull();
});

it('projects onto the infinite line', () => {
  expect(projectOntoLine(createPoint(30, 4), X_AXIS)).toEqual(createPoint(30, 0));
});

it('gives a negative distance on the −y side of a line along +x', () => {
  expect(measureSignedDistance(createPoint(30, -4), X_AXIS)).toBe(-4);
});

it('finds the circle through three points', () => {
  expect(findCircumcircle(createPoint(5, 0), createPoint(0, 5), createPoint(-3, 4)).radius).toBeCloseTo(5);
});

it('has no circle through collinear points', () => {
  expect(findCircumcircle(createPoint(0, 0), createPoint(1, 1), createPoint(3, 3))).toBeNull();
});

describe('convergence', () => {
  const fitLines = (getStart) =>
    fitConvergence(
      [-70, 0, 28, 68].map((y) => ({start: getStart(y), end: createPoint(0, y)})),
      X_AXIS,
    );
  const concurrentFit = fitLines(() => createPoint(-190, -5));
  const parallelFit = fitLines((y) => createPoint(-190, y));

  it('finds the common point of concurrent lines', () => {
    expect(concurrentFit.center).toEqual({x: expect.closeTo(-190), y: expect.closeTo(-5)});
  });

  it('measures an arc offset as the difference of two radii', () => {
    expect(measureArcOffset(createPoint(-10, 62), createPoint(-6, -52), concurrentFit)).toBeCloseTo(2.157, 3);
  });

  it('measures a straight offset when the lines are parallel', () => {
    expect(measureArcOffset(createPoint(-10, 62), createPoint(-6, -52), parallelFit)).toBeCloseTo(-4);
  });
});
