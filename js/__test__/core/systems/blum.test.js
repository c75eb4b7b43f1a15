import {analyzeCase, buildReference} from '../../../catalog/analysis';
import {listNormChoices, searchSelectableMeasurements} from '../../../catalog/blumSelection';
import {buildBlumSystem, DEFAULT_BLUM_SELECTION, getSystem, resolveBlumSelection} from '../../../catalog/systems';
import {CLASS_II_CASE} from '../../fixtures/syntheticCases';
import {analyzeValues} from '../../support/analyzeValues';
import {findFaultyTexts} from '../../support/findFaultyTexts';

const blum = getSystem('blum');
const TYPED_SNA = {measurementId: 'sna', mean: 80, sd: 3};

const listAllChoices = () =>
  searchSelectableMeasurements('').flatMap(({id}) =>
    listNormChoices(id).map(({system}) => ({measurementId: id, systemId: system.id})),
  );

it('says in its results that the selection is not Blum’s protocol', () => {
  const {notes} = analyzeCase(blum, CLASS_II_CASE);
  expect(notes).toContainEqual({id: 'provisional', text: expect.stringContaining('not Blum’s published protocol')});
});

it('credits no source to Blum', () => {
  expect(JSON.stringify(buildReference(blum).sources)).not.toContain('Blum');
});

it('borrows every default norm from an author’s system', () => {
  expect(listAllChoices()).toEqual(expect.arrayContaining(DEFAULT_BLUM_SELECTION));
});

it('asks only for the points of the selection', () => {
  expect(buildBlumSystem([TYPED_SNA]).requiredLandmarkCodes).toEqual(['S', 'N', 'A']);
});

it('flags a value against a typed norm', () => {
  expect(analyzeValues(buildBlumSystem([TYPED_SNA]), {sna: 86}).rowsById.sna).toMatchObject({
    flag: 'above',
    deviationSd: 2,
    norm: {sourceText: 'Typed by you'},
  });
});

it('keeps the yearly change of a borrowed norm', () => {
  const system = buildBlumSystem([{measurementId: 'u6ToPtv', systemId: 'ricketts'}]);
  expect(analyzeValues(system, {}, {sex: 'F', ageYears: 11}).rowsById.u6ToPtv.norm.mean).toBe(14);
});

it.each([
  [{anb: 7}, /^ANB is 7\.0°, above .* \(Steiner\)\. .*Class II\.$/],
  [{wits: 7}, /\(Jacobson 1975\)/],
  [{u1ToSn: 120}, /\(Björk–Jarabak; indicative\)/],
])('credits the meaning of %j to the author of its norm', (values, expectedPattern) => {
  expect(analyzeValues(blum, values).authorAnalysis.paragraphs.at(-1)).toMatch(expectedPattern);
});

it('keeps a row whose norm is no longer in the catalog, without a flag', () => {
  const system = buildBlumSystem([{measurementId: 'sna', systemId: 'removed'}]);
  expect(analyzeValues(system, {sna: 90}).rowsById.sna.flag).toBe('none');
});

it('leaves out a stored measurement that the catalog lacks', () => {
  expect(resolveBlumSelection([{measurementId: 'removed'}, TYPED_SNA])).toEqual([TYPED_SNA]);
});

it('analyses a case without a faulty text for every norm on offer', () => {
  const analyses = listAllChoices().map((entry) => analyzeCase(buildBlumSystem([entry]), CLASS_II_CASE));
  expect(findFaultyTexts(analyses)).toEqual([]);
});

it('finds a measurement by its short name typed with a hyphen', () => {
  expect(searchSelectableMeasurements(' u1-SN ').map(({id}) => id)).toContain('u1ToSn');
});

it('names calibration as the reason when a group has only lengths', () => {
  const {conclusionsById} = analyzeCase(blum, {...CLASS_II_CASE, mmPerPx: null});
  expect(conclusionsById.rickettsFindings.text).toBe('Needs a calibrated image.');
});
