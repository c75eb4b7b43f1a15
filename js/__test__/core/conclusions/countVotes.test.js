import {countVotes} from '../../../core/conclusions/countVotes';
import {i18n} from '../../../i18n/i18n';

function countFlags(vote, flags) {
  const getRow = (id) => ({measurementId: id, shortName: id, flag: flags[id] ?? 'n/a'});
  return countVotes({quorum: 1, ...vote}, {getRow, t: i18n.t});
}

const FAMILIES = [{members: ['a', 'b', 'c']}, {members: ['d']}];

it('splits a family’s weight among its members', () => {
  expect(countFlags({families: FAMILIES}, {a: 'above', b: 'normal', c: 'normal', d: 'normal'}).highShare).toBe(1 / 6);
});

it('gives a family’s whole weight to its available members', () => {
  expect(countFlags({families: FAMILIES}, {a: 'above', d: 'normal'}).highShare).toBe(1 / 2);
});

it('gives a share that equals its fraction exactly', () => {
  const families = [{members: ['a', 'b', 'c']}, ...['d', 'e', 'f', 'g'].map((id) => ({members: [id]}))];
  const flags = {a: 'above', b: 'above', c: 'above', d: 'normal', e: 'normal', f: 'normal', g: 'normal'};
  expect(countFlags({families}, flags).highShare).toBe(1 / 5);
});

it('reverses the vote of an inverted member', () => {
  expect(countFlags({families: FAMILIES, inverted: ['d']}, {d: 'above'}).d).toBe('low');
});

it('gives no vote to a row without a flag', () => {
  expect(countFlags({families: FAMILIES}, {a: 'none', d: 'above'}).ballots).toHaveLength(1);
});

it('is n/a with fewer families than the quorum', () => {
  expect(countFlags({families: FAMILIES, quorum: 2}, {a: 'above', b: 'above', c: 'above'})).toBeNull();
});

it('is n/a without a required family', () => {
  expect(countFlags({families: [{members: ['a'], isRequired: true}, {members: ['d']}]}, {d: 'above'})).toBeNull();
});
