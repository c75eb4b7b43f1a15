import {normalizeLabel, validatePatient} from '../../../core/patients/validatePatient';

const TODAY = '2026-06-15';

it.each(['A', 'Иванова Мария', 'محمد', '山田 太郎', '<b>&', 'x'.repeat(60), '𠮷'.repeat(60), 'e\u0301'.repeat(60)])(
  'accepts the label %s',
  (label) => {
    expect(validatePatient({label}, TODAY)).toEqual({});
  },
);

it.each([
  [{label: undefined}, {label: 'labelRequired'}],
  [{label: ' \t\u00a0'}, {label: 'labelRequired'}],
  [{label: 'x'.repeat(61)}, {label: 'labelTooLong'}],
  [{sex: 'female'}, {sex: 'sexInvalid'}],
  [{birthDate: '2023-02-29'}, {birthDate: 'dateInvalid'}],
  [{takenAt: '15/06/2026'}, {takenAt: 'dateInvalid'}],
  [{birthDate: '2026-06-16'}, {birthDate: 'birthDateInFuture'}],
  [{takenAt: '2026-06-16'}, {takenAt: 'imageDateInFuture'}],
  [{birthDate: '2010-05-02', takenAt: '2010-05-01'}, {takenAt: 'imageDateBeforeBirth'}],
])('rejects %j with %j', (fields, expectedErrors) => {
  expect(validatePatient({label: 'A', ...fields}, TODAY)).toEqual(expectedErrors);
});

it('accepts an image taken today', () => {
  expect(validatePatient({label: 'A', birthDate: '2012-02-29', takenAt: TODAY}, TODAY)).toEqual({});
});

it('stores a pasted label without its line break and repeated spaces', () => {
  expect(normalizeLabel(' Ana  María\n')).toBe('Ana María');
});
