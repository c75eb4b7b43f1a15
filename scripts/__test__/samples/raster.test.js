import {sumNumbers} from '../../../js/core/geometry/scalars';
import {traceLayer} from '../../samples/geometry/sampleContour';
import {blurGrid} from '../../samples/raster/blurGrid';
import {computeDistanceField} from '../../samples/raster/distanceField';
import {addToGrid, createGrid, resampleGrid, sampleGrid} from '../../samples/raster/grid';

const BOUNDS = {left: -10, top: -10, right: 10, bottom: 10};

function measureField(type, path, x, y) {
  const {points} = traceLayer({type, path});
  return sampleGrid(computeDistanceField(points, type === 'solid', BOUNDS, 0.1).distances, x, y);
}

it.each([0.15, 1.2])('blurs an impulse to the variance of sigma %d', (sigma) => {
  const impulse = createGrid(BOUNDS, 0.2);
  impulse.values[50 * impulse.columnCount + 50] = 1;
  const moments = blurGrid(impulse, sigma).values.map((value, cell) => value * (((cell % 100) - 50) * 0.2) ** 2);
  expect(sumNumbers(moments)).toBeCloseTo(sigma ** 2, 4);
});

it('resamples a ramp without shifting it', () => {
  const ramp = addToGrid(createGrid(BOUNDS, 0.8), (x, y) => x + 2 * y);
  expect(sampleGrid(resampleGrid(ramp, 0.1), 1.5, -3)).toBeCloseTo(-4.5, 4);
});

it.each([
  [3, 2],
  [7, -2],
])('gives x = %d the distance %d from a square of half-width 5', (x, expectedDistance) => {
  expect(measureField('solid', '-5,-5! 5,-5! 5,5! -5,5!', x, 0)).toBeCloseTo(expectedDistance, 1);
});

it('gives a positive distance to the right of an open path', () => {
  expect(measureField('plate', '-8,0 8,0', 0, 3)).toBeCloseTo(3, 1);
});
