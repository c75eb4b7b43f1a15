import {findBias, listOffsetParts} from '../../../core/practice/directions';

const toVerticalOffsets = (values) => values.map((upMm) => ({forwardMm: 0, upMm}));

describe('listOffsetParts', () => {
  it('names the larger part first', () => {
    expect(listOffsetParts({forwardMm: 1.2, upMm: -2.8})).toEqual([
      {direction: 'low', distanceMm: 2.8},
      {direction: 'forward', distanceMm: 1.2},
    ]);
  });

  it('leaves out a negligible part', () => {
    expect(listOffsetParts({forwardMm: -3, upMm: 0.1})).toEqual([{direction: 'back', distanceMm: 3}]);
  });
});

describe('findBias', () => {
  it('finds a direction that four of five attempts share', () => {
    expect(findBias(toVerticalOffsets([-2, -3, 0.5, -1.5, -2]))).toEqual(['low']);
  });

  it('finds a vertical and a horizontal bias together', () => {
    expect(findBias(Array(5).fill({forwardMm: -2, upMm: 2}))).toEqual(['high', 'back']);
  });

  it.each([
    ['too few attempts', [-3, -3, -3, -3]],
    ['scattered attempts', [-3, 3, -3, 3, -3, 3]],
    ['errors under a millimetre', [-0.5, -0.9, -0.6, -0.8, -0.7]],
    ['one gross error', [-40, 0, 0.2, -0.3, 0.1]],
  ])('finds none in %s', (name, values) => {
    expect(findBias(toVerticalOffsets(values))).toEqual([]);
  });
});
