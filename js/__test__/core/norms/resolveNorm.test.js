import {translateText} from '../../../catalog/translateText';
import {resolveAdultNorm} from '../../../core/norms/resolveNorm';
import {analyzeValues, buildTestSystem} from '../../support/analyzeValues';

const GROWTH = {baseAge: 9, stopAge: {F: 15, M: 18, U: 15}};

function analyzeRow(row, patient, otherValues = {}) {
  const system = buildTestSystem([row, ...Object.keys(otherValues).map((id) => ({id}))]);
  const analysis = analyzeValues(system, {[row.id]: 110, ...otherValues}, patient);
  return {...analysis.rowsById[row.id], notes: analysis.notes};
}

const findNoteText = ({notes}, id) => notes.find((note) => note.id === id)?.text;

describe('norms by sex', () => {
  const row = {
    id: 'wits',
    norms: [
      {sex: 'F', mean: 0, sd: 1.8},
      {sex: 'M', mean: -1, sd: 1.9},
    ],
  };

  it.each([
    ['F', 0, 1.8],
    ['M', -1, 1.9],
    ['U', -0.5, 1.9],
  ])('gives sex %s a mean of %d and an SD of %d', (sex, mean, sd) => {
    expect(analyzeRow(row, {sex}).norm).toMatchObject({mean, sd});
  });

  it('names the fallback for an unknown sex', () => {
    expect(findNoteText(analyzeRow(row, {sex: 'U'}), 'unknownSex')).toBe(
      'Sex not recorded: the midpoint of the female and male norms is used for Wits.',
    );
  });

  it('prefers a norm for both sexes to the midpoint', () => {
    expect(analyzeRow({...row, norms: [...row.norms, {mean: 3, sd: 2}]}, {sex: 'U'}).norm.mean).toBe(3);
  });
});

describe('norms by age', () => {
  const row = {
    id: 'nslOpt',
    norms: [
      {belowAge: 18, mean: 102, sd: 8},
      {fromAge: 18, mean: 92, sd: 6},
    ],
  };

  it.each([
    [0, 102],
    [17.9, 102],
    [18, 92],
    [null, 92],
  ])('gives age %s a mean of %d', (ageYears, mean) => {
    expect(analyzeRow(row, {ageYears}).norm.mean).toBe(mean);
  });

  it('names the fallback for an unknown age', () => {
    expect(findNoteText(analyzeRow(row, {ageYears: null}), 'unknownAge')).toBe(
      'Age not recorded: adult norms are used.',
    );
  });

  it('gives the reason and no flag where an age has no norm', () => {
    const adultRow = {id: 'mpH', norms: [{belowAge: 18, note: 'Adults only.'}]};
    expect(analyzeRow(adultRow, {ageYears: 10})).toMatchObject({norm: null, flag: 'none', note: 'Adults only.'});
  });

  it.each([
    ['F', 7, 25],
    ['F', 12, 27.5],
    ['F', 30, 29],
    ['M', 30, 30.5],
    ['U', null, 29],
  ])('applies a yearly change for sex %s at age %s', (sex, ageYears, mean) => {
    const growingRow = {id: 'mandibularArc', norm: {mean: 26, tolerance: 4, perYear: 0.5, growth: GROWTH}};
    expect(analyzeRow(growingRow, {sex, ageYears}).norm).toMatchObject({mean, sd: 4});
  });

  it.each([
    [4, 80, 2],
    [7.5, 83, 2.5],
    [null, 86, 3],
  ])('interpolates a table at age %s', (ageYears, mean, sd) => {
    const byAge = [
      {age: 6, mean: 80, sd: 2},
      {age: 9, mean: 86, sd: 3},
    ];
    expect(analyzeRow({id: 'midfacialLength', norm: {byAge}}, {ageYears}).norm).toMatchObject({mean, sd});
  });
});

describe('film enlargement', () => {
  const row = {id: 'mandibularLength', norm: {mean: 120.2, sd: 5.3, enlargement: 1.08}};

  it('reads a true-size 110 mm as normal against 120.2 mm on film enlarged by 8%', () => {
    expect(analyzeRow(row)).toMatchObject({value: 110, flag: 'normal', norm: {mean: 111.3, sd: 4.9}});
  });

  it('says that the norm was scaled', () => {
    expect(findNoteText(analyzeRow(row), 'enlargement')).toMatch(/enlarged by 8% and are scaled to true size/);
  });

  it('leaves an angle unscaled', () => {
    expect(analyzeRow({id: 'sna', norm: {mean: 82, sd: 3, enlargement: 1.08}}).norm.mean).toBe(82);
  });
});

describe('norms that depend on another value', () => {
  const table = {input: 'midfacialLength', rows: [{at: 92, min: 117, max: 120}]};
  const tableRow = {
    id: 'mandibularLength',
    norms: [
      {table, enlargement: 1.08},
      {mean: 100, sd: 5},
    ],
  };

  it('looks up an enlarged table with the enlarged input', () => {
    expect(analyzeRow(tableRow, {}, {midfacialLength: 85}).norm).toMatchObject({min: 108.3, max: 111.1});
  });

  it('uses the next norm outside the table', () => {
    expect(analyzeRow(tableRow, {}, {midfacialLength: 60}).norm.mean).toBe(100);
  });

  it('uses the next norm for an adult lookup without a tracing', () => {
    const [{norms}] = buildTestSystem([tableRow]).rows;
    expect(resolveAdultNorm(norms, {t: translateText}).mean).toBe(100);
  });

  it('centres a floating norm on a derived value', () => {
    const system = buildTestSystem([{id: 'anb'}, {id: 'l1ToNbAngle', norm: {mean: 'target', tolerance: 4}}], {
      derived: [{id: 'target', unit: '°', linear: {constant: 22.4, anb: 1.51}}],
    });
    expect(analyzeValues(system, {anb: 4, l1ToNbAngle: 30}).rowsById.l1ToNbAngle.norm.text).toBe('28.4 ± 4°');
  });

  it.each([
    [32, 65],
    [25, 68],
  ])('selects the norm by a condition, for an FMA of %d', (fma, mean) => {
    const norms = [{when: {fma: {gte: 30}}, label: 'High angle', mean: 65}, {mean: 68}];
    expect(analyzeRow({id: 'fmia', norms}, {}, {fma}).norm.mean).toBe(mean);
  });
});
