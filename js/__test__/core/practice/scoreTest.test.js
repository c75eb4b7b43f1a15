import {listAcceptedCalls, scoreTest} from '../../../core/practice/summarizeAttempts';

const EXPECTED_CALLS = {skeletalClass: 'classII', growthPattern: 'average'};
const ACCEPTED_CALLS = {skeletalClass: ['classII'], growthPattern: ['average']};

it.each([
  [['onTarget', 'onTarget'], EXPECTED_CALLS, 100],
  [['onTarget', 'nearMiss'], EXPECTED_CALLS, 80],
  [['onTarget', 'onTarget'], {skeletalClass: 'classI', growthPattern: 'average'}, 90],
  [['offTarget', 'skipped'], {skeletalClass: 'classI', growthPattern: 'vertical'}, 0],
])('scores the grades %j and the calls %j as %d', (grades, calls, score) => {
  const attempts = grades.map((grade) => ({grade}));
  expect(scoreTest(attempts, calls, ACCEPTED_CALLS)).toBe(score);
});

it.each([
  ['average', ['average']],
  ['horizontal', ['horizontal', 'average']],
  ['verticalTendency', ['average', 'vertical']],
  ['mixed', ['average']],
  [null, ['average']],
])('accepts the teaching note and the growth pattern %s of the tested system', (category, acceptedCalls) => {
  const analysis = {conclusionsById: {growthPattern: {category}}};
  expect(listAcceptedCalls(EXPECTED_CALLS, analysis)).toEqual({
    skeletalClass: ['classII'],
    growthPattern: acceptedCalls,
  });
});

it('rejects an average call when the note is vertical and the system tends that way', () => {
  const analysis = {conclusionsById: {growthPattern: {category: 'verticalTendency'}}};
  const teachingNote = {...EXPECTED_CALLS, growthPattern: 'vertical'};
  expect(listAcceptedCalls(teachingNote, analysis).growthPattern).toEqual(['vertical']);
});
