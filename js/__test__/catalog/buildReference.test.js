import {buildReference} from '../../catalog/analysis';
import {getSystem} from '../../catalog/systems';
import {buildTestSystem} from '../support/analyzeValues';

const describeNorms = (row) => buildReference(buildTestSystem([row])).groups[0].measurements[0].norms;

it('names the patients whom each norm describes', () => {
  const conditions = [{sex: 'F', fromAge: 18}, {sex: 'M', belowAge: 18}, {}];
  const norms = conditions.map((condition) => ({...condition, mean: 0, sd: 2}));
  expect(describeNorms({id: 'wits', norms}).map((norm) => norm.label)).toEqual([
    'Women',
    'Boys under 18',
    'All patients',
  ]);
});

it('shows an enlarged norm as published and at true size', () => {
  expect(describeNorms({id: 'midfacialLength', norm: {mean: 91, sd: 4.3, enlargement: 1.08}})).toMatchObject([
    {text: '91.0 ± 4.3\u00a0mm', scaledText: '84.3 ± 4.0\u00a0mm', sourceText: 'Paper'},
  ]);
});

it('states a yearly change with its ages', () => {
  const norm = {mean: 87, tolerance: 3, perYear: 0.33, growth: {baseAge: 9, stopAge: {F: 15, M: 18, U: 15}}};
  expect(describeNorms({id: 'facialAngle', norm})[0].note).toBe(
    'Changes by +0.33° a year until age 15 in females and 18 in males.',
  );
});

it('tabulates a norm by age', () => {
  const norm = {byAge: [{age: 9, mean: 85, sd: 2.3}], enlargement: 1.08};
  expect(describeNorms({id: 'midfacialLength', norm})[0].table).toEqual({
    columns: ['Age', 'Published (mm)', 'True size (mm)'],
    rows: [['9', '85.0 ± 2.3', '78.7 ± 2.1']],
  });
});

function listBundledNorms(systemId, measurementId) {
  const measurements = buildReference(getSystem(systemId)).groups.flatMap((group) => group.measurements);
  return measurements.find((measurement) => measurement.measurementId === measurementId).norms;
}

it('labels a norm that changes yearly with the age at which its figure holds', () => {
  expect(listBundledNorms('ricketts', 'facialAngle')).toMatchObject([{label: 'At age 9', text: '87 ± 3°'}]);
});

it('gives the keys of an enlarged table at true size too', () => {
  expect(listBundledNorms('mcnamara', 'mandibularLength')[0].table.rows[0][0]).toBe('80 (74.1)');
});

it('tells a floating norm from an age that has no norm', () => {
  const norms = listBundledNorms('mcnamara', 'maxillomandibularDifferential').filter(({text}) => text === null);
  expect(norms).toMatchObject([
    {label: 'By midfacial length', isFloating: true},
    {label: 'Children under 18', isFloating: false},
  ]);
});
