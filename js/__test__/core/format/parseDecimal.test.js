import {parseDecimal} from '../../../core/format/parseDecimal';

it.each(['10.5', '10,5', ' 10.5 ', '+10.5', '10.5 mm', '10,5°', '１０．５', '١٠٫٥'])('reads "%s" as 10.5', (text) => {
  expect(parseDecimal(text)).toBe(10.5);
});

it.each(['-3', '−3', '– 3', '-3.'])('reads "%s" as −3', (text) => {
  expect(parseDecimal(text)).toBe(-3);
});

it.each(['', '-', '1,2,3', '1.2,3', '1 0', 'ten', '1e3', '10 cm'])('rejects "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
