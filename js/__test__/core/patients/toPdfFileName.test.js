import {toPdfFileName} from '../../../core/patients/toPdfFileName';

it.each([
  ['Zoë Иванова Steiner.pdf', 'Zoë Иванова Steiner.pdf'],
  ['Steiner', 'Steiner.pdf'],
  ['Case 12/2026 <b>#1.pdf', 'Case 12-2026 -b--1.pdf'],
  ['SMITH^JOHN [2].pdf', 'SMITH-JOHN -2-.pdf'],
  ['../Steiner.pdf', '-Steiner.pdf'],
  [`${'𠮷'.repeat(60)} Steiner.pdf`, `${'𠮷'.repeat(60)}.pdf`],
])('turns %s into %s', (name, expectedFileName) => {
  expect(toPdfFileName(name)).toBe(expectedFileName);
});
