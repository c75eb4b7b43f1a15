import {reviewCalibration} from '../../../core/tracing/reviewCalibration';

const IMAGE_SIZE = {widthPx: 2000, heightPx: 2400};
const createSpan = (spanPx) => [
  {x: 0, y: 0},
  {x: 0, y: spanPx},
];

test('a long span at a usual scale raises no doubt', () => {
  expect(reviewCalibration(createSpan(400), 0.1, IMAGE_SIZE)).toBeNull();
});

test('a span of 100 pixels is short, at 1% for each pixel of error', () => {
  expect(reviewCalibration(createSpan(100), 0.1, IMAGE_SIZE)).toEqual({reason: 'shortSpan', errorPercent: 1});
});

test.each([0.025, 1])('a scale of %d mm per pixel gives an implausible image size', (mmPerPx) => {
  expect(reviewCalibration(createSpan(400), mmPerPx, IMAGE_SIZE).reason).toBe('imageSize');
});
