import {buildPathData} from '../../../core/anatomy/buildPathData';
import {displaceOutline} from '../../../core/anatomy/displaceOutline';
import {isSelfCrossing} from '../../../core/anatomy/isSelfCrossing';
import {sampleOutline} from '../../../core/anatomy/spline';
import {findPointOnCircle} from '../../../core/geometry/angles';
import {measureLength} from '../../../core/geometry/vectors';

const createCorners = (...positions) => positions.map(([x, y, code]) => ({x, y, code, isCorner: true}));

it('draws a smooth curve through unevenly spaced points of a circle', () => {
  const nodes = [0, 20, 70, 100, 150, 200, 215, 260, 310].map((degrees) =>
    findPointOnCircle({x: 0, y: 0}, 10, degrees),
  );
  const errors = sampleOutline({nodes, isClosed: true}).map((sample) => Math.abs(measureLength(sample) - 10));
  expect(Math.max(...errors)).toBeLessThan(0.05);
});

it('writes a closed outline of corners as straight curves through the transform', () => {
  const triangle = {nodes: createCorners([0, 0], [1, 0], [0, 1]), isClosed: true};
  expect(buildPathData(triangle, ({x, y}) => ({x: x * 2, y: y + 0.123}))).toBe(
    'M0 0.12C0 0.12 2 0.12 2 0.12C2 0.12 0 1.12 0 1.12C0 1.12 0 0.12 0 0.12Z',
  );
});

it('writes finite path data for coincident nodes', () => {
  expect(buildPathData({nodes: Array(3).fill({x: 1, y: 1}), isClosed: false})).toBe('M1 1C1 1 1 1 1 1C1 1 1 1 1 1');
});

it('finds the crossing of a figure of eight', () => {
  expect(isSelfCrossing({nodes: createCorners([0, 0], [9, 7], [10, 0], [0, 10]), isClosed: true})).toBe(true);
});

it('finds no crossing in a square', () => {
  expect(isSelfCrossing({nodes: createCorners([0, 0], [9, 0], [9, 9], [0, 9]), isClosed: true})).toBe(false);
});

it('interpolates offsets along an open outline and holds them beyond its coded nodes', () => {
  const line = {nodes: createCorners([0, 0], [1, 0, 'A'], [2, 0], [5, 0, 'B'], [6, 0]), isClosed: false};
  const {nodes} = displaceOutline(line, {A: {x: 0, y: 4}, B: {x: 0, y: 8}});
  expect(nodes.map(({y}) => y)).toEqual([4, 4, 5, 8, 8]);
});

it('interpolates offsets across the start of a closed outline', () => {
  const square = {nodes: createCorners([0, 0], [1, 0, 'A'], [1, 1], [0, 1, 'B']), isClosed: true};
  expect(displaceOutline(square, {A: {x: 2, y: 0}, B: {x: 4, y: 0}}).nodes[0].x).toBe(3);
});
