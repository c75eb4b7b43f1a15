import {explainUnavailable} from '../../../core/conclusions/explainUnavailable';
import {i18n} from '../../../i18n/i18n';

const CODES = ['S', 'N', 'Or', 'Po', 'A', 'B', 'Me'];

const createRow = (reason, landmarkCodes = []) => ({unavailable: {reason, landmarkCodes}});

it.each([
  ['missing', ['A'], 'Needs point A.'],
  ['missing', ['B', 'S', 'N'], 'Needs points S, N and B.'],
  ['missing', CODES, 'Needs 7 more points.'],
  ['notVisible', ['Po'], 'Needs point Po, marked as not visible on this image.'],
  ['notVisible', ['Po', 'Or'], 'Needs points Or and Po, marked as not visible on this image.'],
  ['notVisible', CODES, 'Needs 7 points that are marked as not visible on this image.'],
])('words the reason %s with the landmarks %j', (reason, landmarkCodes, expectedText) => {
  expect(explainUnavailable([createRow(reason, landmarkCodes)], CODES, i18n.t).text).toBe(expectedText);
});

it('asks for no point while the head position rules the value out', () => {
  const rows = [createRow('missing', ['S']), createRow('headPosition')];
  expect(explainUnavailable(rows, CODES, i18n.t).unavailable).toEqual({reason: 'headPosition', landmarkCodes: []});
});
