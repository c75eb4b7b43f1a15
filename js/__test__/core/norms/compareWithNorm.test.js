import {formatNorm} from '../../../core/norms/formatNorm';
import {i18n} from '../../../i18n/i18n';
import {analyzeValues, buildTestSystem} from '../../support/analyzeValues';

const analyzeAngle = (norm, value) => analyzeValues(buildTestSystem([{id: 'sna', norm}]), {sna: value}).rowsById.sna;

describe('a mean and an SD', () => {
  it.each([
    [84, 'normal'],
    [80, 'normal'],
    [84.1, 'above'],
    [79.9, 'below'],
  ])('flags %d against 82 ± 2 as %s', (value, flag) => {
    expect(analyzeAngle({mean: 82, sd: 2}, value).flag).toBe(flag);
  });

  it('gives the deviation in SD', () => {
    expect(analyzeAngle({mean: 80, sd: 2}, 76.2)).toMatchObject({deviationSd: -1.9, deviationText: '−1.9\u00a0SD'});
  });

  it('does not flag a value that is shown as the limit', () => {
    expect(analyzeAngle({mean: 82, sd: 2}, 84.04)).toMatchObject({value: 84.04, valueText: '84.0°', flag: 'normal'});
  });

  it('counts a limit as normal when its sum is inexact in binary', () => {
    expect(analyzeAngle({mean: -4.6, sd: 3.7}, -0.9).flag).toBe('normal');
  });

  it('does not show the deviation of a flagged value as 1.0 SD', () => {
    expect(analyzeAngle({mean: 22, sd: 6}, 28.1)).toMatchObject({flag: 'above', deviationText: '+1.02\u00a0SD'});
  });

  it('tells a tolerance from an SD', () => {
    expect(analyzeAngle({mean: 82, tolerance: 2}, 83).norm.spreadType).toBe('tolerance');
  });
});

describe('a range', () => {
  it('has a gauge position but no SD score', () => {
    expect(analyzeAngle({min: 27, max: 35}, 33)).toMatchObject({
      deviationSd: null,
      gaugePosition: 0.5,
      deviationText: 'In range',
    });
  });

  it('gives the distance beyond the nearer limit', () => {
    expect(analyzeAngle({min: 27, max: 35}, 26.1)).toMatchObject({flag: 'below', deviationText: '−0.9°'});
  });
});

it('gives only the difference from a mean without a spread', () => {
  expect(analyzeAngle({mean: 58}, 70)).toMatchObject({
    flag: 'none',
    deviationSd: null,
    gaugePosition: null,
    deviationText: '+12.0°',
  });
});

it.each([
  [{mean: 82, tolerance: 2}, '82 ± 2°'],
  [{mean: 91, sd: 4.3}, '91.0 ± 4.3°'],
  [{mean: 74.5, sd: 6.07}, '74.5 ± 6.07°'],
  [{min: 4, max: 9}, '4–9°'],
  [{min: -8, max: -6}, '−8 to −6°'],
  [{mean: 27}, '27°'],
])('formats %j as %s', (figures, expectedText) => {
  expect(formatNorm(figures, '°', {decimalSeparator: '.', t: i18n.t})).toBe(expectedText);
});
