import {searchPatients} from '../../../core/patients/searchPatients';

const LABELS = ['Zoë Müller', 'İpek Yılmaz', 'Łukasz Sørensen', 'Οδυσσέας', 'Пётр', 'Strauß', 'O’Brien', 'Case (12)'];
const PATIENTS = LABELS.map((label) => ({label}));

it.each([
  ['zoe muller', 'Zoë Müller'],
  ['  MÜLLER zo ', 'Zoë Müller'],
  ['ipek yilmaz', 'İpek Yılmaz'],
  ['lukasz sorensen', 'Łukasz Sørensen'],
  ['ΟΔΥΣ', 'Οδυσσέας'],
  ['петр', 'Пётр'],
  ['strauss', 'Strauß'],
  ["o'brien", 'O’Brien'],
  ['(12', 'Case (12)'],
])('finds only the matching patient for "%s"', (query, expectedLabel) => {
  expect(searchPatients(PATIENTS, query)).toEqual([{label: expectedLabel}]);
});

it('returns every patient for a blank query', () => {
  expect(searchPatients(PATIENTS, ' ')).toEqual(PATIENTS);
});
