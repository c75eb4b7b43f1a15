import {analyzeCase} from '../../../catalog/analysis';
import {getSystem} from '../../../catalog/systems';
import {CLASS_II_CASE} from '../../fixtures/syntheticCases';
import {analyzeValues} from '../../support/analyzeValues';

const system = getSystem('mcnamara');
const ADULT_FEMALE = {sex: 'F', ageYears: 27};

const toTrueSize = (filmLength) => filmLength / 1.08;
const getPublishedText = (row) => row.norm.publishedText.replace(/\smm$/, '');

function analyzeChanges(values, patient = ADULT_FEMALE) {
  const {mandibularLength, midfacialLength} = values;
  const maxillomandibularDifferential = mandibularLength && mandibularLength - midfacialLength;
  return analyzeValues(system, {...values, maxillomandibularDifferential}, patient);
}

describe('film enlargement', () => {
  const analysis = analyzeChanges({midfacialLength: toTrueSize(92), mandibularLength: 110});

  it('accepts a life-size mandible of 110 mm, whose published range is 117–120 mm', () => {
    expect(analysis.rowsById.mandibularLength).toMatchObject({flag: 'normal', norm: {min: 108.3, max: 111.1}});
  });

  it('leaves the measured value unscaled', () => {
    expect(analysis.rowsById.mandibularLength.value).toBe(110);
  });

  it('says that the norms are scaled', () => {
    expect(analysis.notes.find(({id}) => id === 'enlargement').text).toMatch(/enlarged by 8%/);
  });
});

it.each([
  [80, '97–100', '57–58'],
  [85, '105–108', '60–62'],
  [94, '121–124', '66–67'],
  [100, '130–133', '70–74'],
  [105, '138–141', '75–79'],
])('matches a midface of %d mm on film with Co–Gn %s and ANS–Me %s', (filmLength, mandibleText, heightText) => {
  const {mandibularLength, lowerAnteriorFacialHeight} = analyzeChanges({
    midfacialLength: toTrueSize(filmLength),
  }).rowsById;
  expect([mandibularLength, lowerAnteriorFacialHeight].map(getPublishedText)).toEqual([mandibleText, heightText]);
});

it.each([
  ['F', 9, '85.0 ± 2.3'],
  ['M', 14, '95.2 ± 3.2'],
  ['F', 10.5, '87.3 ± 2.3'],
  ['F', 27, '91.0 ± 4.3'],
  ['M', 31, '99.8 ± 6.0'],
])('compares the midface of sex %s at age %d with %s mm', (sex, ageYears, text) => {
  expect(getPublishedText(analyzeChanges({}, {sex, ageYears}).rowsById.midfacialLength)).toBe(text);
});

it.each([
  [7, '−7.0 ± 4.5'],
  [13, '−5.0 ± 4.5'],
])('expects pogonion at age %d at %s mm', (ageYears, text) => {
  expect(getPublishedText(analyzeChanges({}, {sex: 'M', ageYears}).rowsById.pogToNasionPerpendicular)).toBe(text);
});

it.each([
  [106.2, 'classII'],
  [106.3, 'borderlineII'],
  [108.3, 'classI'],
  [113.1, 'borderlineIII'],
  [113.2, 'classIII'],
])('classifies a mandible of %d mm against 108.3–111.1 mm as %s', (mandibularLength, category) => {
  const {skeletalClass} = analyzeChanges({midfacialLength: toTrueSize(92), mandibularLength}).conclusionsById;
  expect(skeletalClass.category).toBe(category);
});

it('gives Co–Gn and the jaw difference the same deviation when they round differently', () => {
  const {rowsById} = analyzeChanges({midfacialLength: 85.34, mandibularLength: 122.36});
  expect(rowsById.maxillomandibularDifferential.deviationText).toBe(rowsById.mandibularLength.deviationText);
});

it('names no class when a long lower face masks a long mandible', () => {
  const values = {midfacialLength: toTrueSize(92), mandibularLength: 115, lowerAnteriorFacialHeight: 70};
  expect(analyzeChanges(values).summary.title).toBe('Long mandible, masked by height');
});

describe('a midface outside the table', () => {
  const analysis = analyzeChanges({midfacialLength: toTrueSize(108), mandibularLength: 125});

  it('gives no class', () => {
    expect(analysis.conclusionsById.skeletalClass).toMatchObject({title: 'Midface outside the table', category: null});
  });

  it('compares the mandible with the norm for age and sex', () => {
    expect(getPublishedText(analysis.rowsById.mandibularLength)).toBe('120.2 ± 5.3');
  });
});

it('attributes the discrepancy to a protrusive maxilla when the mandible fits the corrected midface', () => {
  const {paragraphs} = analyzeChanges({
    midfacialLength: 90.2,
    mandibularLength: 110,
    aToNasionPerpendicular: 5.4,
  }).authorAnalysis;
  expect(paragraphs[0]).toMatch(/midface would be 85.2\smm .* the maxilla is the jaw at fault/);
});

it.each([
  [4.6, 12, 'Upper pharynx very narrow'],
  [4.7, 13.9, 'No screening sign'],
  [15, 14, 'Lower pharynx over the screening limit'],
])('screens pharynx widths of %d and %d mm as "%s"', (upperPharynxWidth, lowerPharynxWidth, title) => {
  expect(analyzeChanges({upperPharynxWidth, lowerPharynxWidth}).conclusionsById.airway.title).toBe(title);
});

it('says why the author’s analysis is empty without a calibration', () => {
  const {paragraphs} = analyzeCase(system, {...CLASS_II_CASE, mmPerPx: null}).authorAnalysis;
  expect(paragraphs).toEqual(['Not enough data. Needs a calibrated image.']);
});

it('puts a Class III down to the maxilla when the mandible nearly fits the corrected midface', () => {
  const values = {midfacialLength: 74, mandibularLength: 99.9, aToNasionPerpendicular: -6};
  expect(analyzeChanges(values).authorAnalysis.paragraphs[0]).toContain('lies mainly in the maxilla');
});

it('calls a small mandible long only in relation to a smaller midface', () => {
  const {rowsById} = analyzeChanges({midfacialLength: 74, mandibularLength: 99.9});
  expect(rowsById.mandibularLength.meaning).toBe('The mandible is long for this midface.');
});
