import {formatDate} from '../../../core/format/formatDate';

test('a date has no space at which a line can break', () => {
  expect(formatDate('2026-06-04', 'en-GB', 'long')).toBe('4\u00a0June\u00a02026');
});
