import {toDraftRow, toSelectionEntry, TYPED_NORM, validateDraftRow} from '../../../core/systems/selectionDraft';

const createTypedRow = (meanText, sdText) => ({measurementId: 'wits', choice: TYPED_NORM, meanText, sdText});

it.each([
  [{measurementId: 'sna', systemId: 'steiner'}],
  [{measurementId: 'wits', mean: -1.25, sd: 2}],
  [{measurementId: 'sna'}],
])('returns %j unchanged from an unedited draft', (entry) => {
  expect(toSelectionEntry(toDraftRow(entry, ','))).toEqual(entry);
});

it('reads a decimal comma, a dash and a unit as typed', () => {
  expect(toSelectionEntry(createTypedRow('–1,5 mm', ' 2 '))).toEqual({measurementId: 'wits', mean: -1.5, sd: 2});
});

it.each([
  ['', '2', {mean: 'notNumber', sd: null}],
  ['1.2.3', '2', {mean: 'notNumber', sd: null}],
  ['1000', '2', {mean: 'tooLarge', sd: null}],
  ['1', '0', {mean: null, sd: 'notPositive'}],
  ['1', '-2', {mean: null, sd: 'notPositive'}],
  ['1', '0.001', {mean: null, sd: 'tooPrecise'}],
  ['0', '0.07', {mean: null, sd: null}],
])('validates a mean of "%s" and an SD of "%s"', (meanText, sdText, expectedErrors) => {
  expect(validateDraftRow(createTypedRow(meanText, sdText))).toEqual(expectedErrors);
});
