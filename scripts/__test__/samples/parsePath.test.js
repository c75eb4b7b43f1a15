import {ATLAS} from '../../../js/catalog/anatomy';
import {parsePath} from '../../samples/geometry/parsePath';

it('holds weights until a later node sets them', () => {
  const weights = parsePath('0,0 1,0:0.5:2 2,0 3,0:0.1').map(({weight, edgeWeight}) => [weight, edgeWeight]);
  expect(weights).toEqual([
    [1, 1],
    [0.5, 2],
    [0.5, 2],
    [0.1, 2],
  ]);
});

it('resolves a landmark code that is marked as a corner', () => {
  expect(parsePath('ANS!')).toMatchObject([{...ATLAS.points.ANS, isCorner: true}]);
});

it('lists the junction of two atlas structures once', () => {
  expect(parsePath('@sella_turcica @clivus').filter(({code}) => code === 'posteriorClinoid')).toHaveLength(1);
});

it.each(['absentPoint', '@absentStructure'])('names the unknown token %s', (token) => {
  expect(() => parsePath(`0,0 ${token}`)).toThrow(token);
});
