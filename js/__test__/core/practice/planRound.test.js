import {measureDistance} from '../../../core/geometry/vectors';
import {frameSearch} from '../../../core/practice/framing';
import {chooseRoundCodes, planDrill, planGuidedRound, planMixedRound} from '../../../core/practice/planRound';

const RANDOM_VALUES = [0, 0.25, 0.5, 0.999];
const sampleIds = ['a', 'b', 'c', 'd', 'e', 'f'];
const samples = sampleIds.map((id) => ({id, unscoredCodes: id === 'f' ? [] : ['U3C']}));
const createEntry = (isOnTarget, fields) => ({isOnTarget, sampleId: 'a', practicedOn: '2026-01-02', ...fields});
const context = {schedule: {S: createEntry(false), N: createEntry(false, {sampleId: 'b'})}, samples, random: () => 0};

describe('chooseRoundCodes', () => {
  it('starts a newcomer on the first ten landmarks', () => {
    expect(chooseRoundCodes([...'ABCDEFGHIJKL'], {}).join('')).toBe('ABCDEFGHIJ');
  });

  it('puts three weak landmarks before new ones, and known ones last', () => {
    const weak = createEntry(false);
    const schedule = {A: createEntry(true), B: weak, C: weak, D: weak, E: weak};
    expect(chooseRoundCodes([...'ABCDEFG'], schedule).join('')).toBe('BCDFGEA');
  });

  it('returns to the least recently practised landmark first', () => {
    const schedule = {A: createEntry(true), B: createEntry(true, {practicedOn: '2026-01-01'})};
    expect(chooseRoundCodes(['A', 'B'], schedule)).toEqual(['B', 'A']);
  });
});

it('plans a guided round on one patient on whom no landmark was last tried', () => {
  expect(planGuidedRound(['S', 'N'], context).map(({sampleId}) => sampleId)).toEqual(['c', 'c']);
});

it('plans a guided round when every patient has been used', () => {
  expect(planGuidedRound(['S'], {...context, samples: samples.slice(0, 1)})).toEqual([{code: 'S', sampleId: 'a'}]);
});

it.each(RANDOM_VALUES)('reviews a landmark on another patient when random returns %d', (value) => {
  expect(sampleIds.slice(1)).toContain(planMixedRound(['S'], {...context, random: () => value})[0].sampleId);
});

it.each([
  ['guided round', planGuidedRound],
  ['mixed round', planMixedRound],
  ['drill', planDrill],
])('plans a landmark of a %s only on a patient where it is scored', (name, planRound) => {
  const items = planRound(['S', 'U3C'], context).filter(({code}) => code === 'U3C');
  expect(new Set(items.map(({sampleId}) => sampleId))).toEqual(new Set(['f']));
});

it('drills one landmark on five different patients', () => {
  expect(planDrill(['S'], context).map(({sampleId}) => sampleId)).toEqual(['b', 'c', 'd', 'e', 'f']);
});

it('interleaves the landmarks of a drill', () => {
  expect(planDrill(['S', 'N', 'A'], context).map(({code}) => code)).toEqual([...'SNASNASNA']);
});

describe.each(RANDOM_VALUES)('the search view when random returns %d', (value) => {
  const point = {x: 900, y: 900};
  const {x, y, width, height} = frameSearch({referencePoints: {S: point}, mmPerPx: 0.1}, 'S', () => value);
  const offsetPx = measureDistance(point, {x: x + width / 2, y: y + height / 2});

  it('is centred more than 7 mm from the answer', () => {
    expect(offsetPx).toBeGreaterThan(70);
  });

  it('shows the answer at least 10 mm from its edge', () => {
    expect(width / 2 - offsetPx).toBeGreaterThan(100);
  });
});
