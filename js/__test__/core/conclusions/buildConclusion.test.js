import {analyzeValues, buildTestSystem} from '../../support/analyzeValues';

const ROWS = [
  {id: 'anb', norm: {mean: 2, sd: 2}},
  {id: 'snb', norm: {mean: 80, sd: 2}},
];

function getConclusion(criterion, values) {
  const system = buildTestSystem(ROWS, {criteria: [{id: 'criterion', topic: 'Topic', ...criterion}]});
  return analyzeValues(system, values).conclusions[0];
}

const RULES = [
  {when: {anb: {gt: 4}, snb: 'below'}, title: 'First'},
  {when: {anb: {gt: 4}}, title: 'Second'},
  {title: 'Last'},
];

it('uses the first rule that holds', () => {
  expect(getConclusion({rules: RULES}, {anb: 6, snb: 75}).title).toBe('First');
});

it('judges the value as it is shown', () => {
  expect(getConclusion({rules: RULES}, {anb: 4.04, snb: 80}).title).toBe('Last');
});

it('has not enough data when any input is n/a, and names the points', () => {
  expect(getConclusion({rules: RULES}, {anb: 1})).toMatchObject({
    isAvailable: false,
    category: null,
    title: 'Not enough data',
    text: 'Needs points S, N and B.',
    unavailable: {reason: 'missing', landmarkCodes: ['S', 'N', 'B']},
  });
});

it('decides without an optional input', () => {
  expect(getConclusion({rules: RULES, optionalInputs: ['snb']}, {anb: 6}).title).toBe('Second');
});

it('leaves out a remark that quotes an n/a value', () => {
  const criterion = {rules: [{title: 'Title'}], remarks: ['ANB is {anb}.', 'SNB is {snb}.']};
  expect(getConclusion(criterion, {anb: 6}).text).toBe('ANB is 6.0°.');
});

it.each([
  ['{anb}', '−3.0°'],
  ['{anb:abs}', '3.0°'],
  ['{snb:signed}', '+83.5°'],
  ['{snb:norm}', '80 ± 2°'],
  ['{snb:mean}', '80.0°'],
  ['{snb:excess}', '1.5°'],
])('fills %s with %s', (text, expectedText) => {
  expect(getConclusion({rules: [{title: 'Title', text}]}, {anb: -3, snb: 83.5}).text).toBe(expectedText);
});

it('rejects an unknown operator', () => {
  expect(() => getConclusion({rules: [{when: {anb: {over: 4}}}]}, {})).toThrow('Unknown operator "over"');
});

it('rejects an unknown fact', () => {
  expect(() => getConclusion({rules: [{when: {abn: 'above'}}]}, {})).toThrow('has no fact "abn"');
});
