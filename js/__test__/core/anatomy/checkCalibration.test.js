import {checkCalibration} from '../../../core/anatomy/checkCalibration';

const points = {S: {x: 0, y: 0}, N: {x: 600, y: 800}};

it.each([0.05, 0.07, 0.09])('accepts %d mm per pixel for an S–N of 1000 pixels', (mmPerPx) => {
  expect(checkCalibration(points, mmPerPx)).toBeNull();
});

it('queries an S–N shorter than 50 mm', () => {
  expect(checkCalibration(points, 0.049)).toEqual({sellaNasionMm: 49, reason: 'tooShort'});
});

it('queries an S–N longer than 90 mm', () => {
  expect(checkCalibration(points, 0.091)).toEqual({sellaNasionMm: 91, reason: 'tooLong'});
});

it('has no query without a calibration', () => {
  expect(checkCalibration(points, null)).toBeNull();
});

it('has no query before nasion is placed', () => {
  expect(checkCalibration({S: points.S}, 1)).toBeNull();
});
