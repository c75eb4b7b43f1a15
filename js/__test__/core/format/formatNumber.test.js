import {formatNumber, formatQuantity, localizeDecimals} from '../../../core/format/formatNumber';

it('writes a negative value with a typographic minus', () => {
  expect(formatNumber(-1.94)).toBe('−1.9');
});

it('writes no sign for a value that rounds to zero', () => {
  expect(formatNumber(-0.04, {hasPlusSign: true})).toBe('0.0');
});

it('uses the given decimal separator', () => {
  expect(formatNumber(10.5, {decimalSeparator: ','})).toBe('10,5');
});

it('drops trailing zeros on request', () => {
  expect(formatNumber(82, {trimsZeros: true})).toBe('82');
});

it('joins millimetres to their number with a no-break space', () => {
  expect(formatQuantity(7.26, 'mm')).toBe('7.3\u00a0mm');
});

it('replaces the decimal points of a text, and not its full stops', () => {
  expect(localizeDecimals('From 0.9 to 1.15. 3 signs agree.', ',')).toBe('From 0,9 to 1,15. 3 signs agree.');
});
