import {measureCase} from '../../../catalog/measurements';
import {createVtoSetup, isSoftTissueEstimate} from '../../../catalog/vto';
import {subtractVectors} from '../../../core/geometry/vectors';
import {simulateMoves} from '../../../core/vto/simulateMoves';
import {toAxisComponents} from '../../../core/vto/transforms';
import {expectCloseValues} from '../../fixtures/expectCloseValues';
import {CLASS_II_CASE, MIRRORED_CASE} from '../../fixtures/syntheticCases';

describe.each([CLASS_II_CASE, MIRRORED_CASE])('$id', (tracedCase) => {
  const setup = createVtoSetup(tracedCase);
  const runSimulation = (...moves) => simulateMoves(setup, moves);
  const measureChange = (id, ...moves) =>
    measureCase(runSimulation(...moves).simulatedCase)[id] - measureCase(tracedCase)[id];
  const measureShift = (code, ...moves) =>
    toAxisComponents(
      subtractVectors(runSimulation(...moves).simulatedCase.points[code], tracedCase.points[code]),
      setup,
    );

  it.each([
    ['upperIncisor', 'u1ToSn', 5],
    ['lowerIncisor', 'impa', -5],
    ['upperMolar', 'intermolarAngle', -5],
    ['lowerMolar', 'intermolarAngle', 5],
  ])('rotating the %s by 5° changes %s by %d', (segment, id, expectedChange) => {
    expect(measureChange(id, {segment, rotDeg: 5})).toBeCloseTo(expectedChange);
  });

  it('keeps a lower incisor’s own inclination when the mandible moves too', () => {
    const moves = [
      {segment: 'lowerIncisor', rotDeg: 5},
      {segment: 'mandible', dxMm: 4, rotDeg: -6},
    ];
    expect(measureChange('impa', ...moves)).toBeCloseTo(-5);
  });

  it('measures Wits on the original occlusal plane', () => {
    expect(measureChange('wits', {segment: 'lowerMolar', dyMm: 3})).toBeCloseTo(0);
  });

  it('gives the same result in any order', () => {
    const moves = [
      {segment: 'lowerMolar', dxMm: 2, rotDeg: 8},
      {segment: 'mandible', dxMm: 4, rotDeg: -6},
    ];
    expect(runSimulation(...moves)).toEqual(runSimulation(moves[1], moves[0]));
  });

  it('leaves the original case untouched', () => {
    const serializedCase = JSON.stringify(tracedCase);
    runSimulation({segment: 'mandible', dxMm: 4, rotDeg: 3}, {segment: 'upperIncisor', dxMm: -3});
    expect(JSON.stringify(tracedCase)).toBe(serializedCase);
  });

  it('returns the original case when nothing moves', () => {
    expect(runSimulation({segment: 'mandible', dxMm: 0}).simulatedCase).toBe(tracedCase);
  });

  it.each([
    ['Ls', [{segment: 'upperIncisor', dxMm: -4}], -2],
    ['Ls', [{segment: 'upperIncisor', dyMm: 3}], 0],
    ['Sto', [{segment: 'upperIncisor', dxMm: -4}], -1],
    ['Li', [{segment: 'lowerIncisor', dxMm: -2}], -1.6],
    ['Li', [{segment: 'mandible', dxMm: 4}], 2],
    ['Li', [{segment: 'mandible', dxMm: -4}], -2.8],
    [
      'Li',
      [
        {segment: 'mandible', dxMm: 4},
        {segment: 'lowerIncisor', dxMm: -2},
      ],
      0.4,
    ],
    ['SoftPog', [{segment: 'mandible', dxMm: 4}], 4],
    ['Sn', [{segment: 'upperIncisor', dxMm: -4}], 0],
  ])('moves %s after %j by %d mm', (code, moves, dxMm) => {
    expectCloseValues(measureShift(code, ...moves), {dxMm, dyMm: 0});
  });

  it('reports the overjet and overbite of the measurement table', () => {
    const {outcome, simulatedCase} = runSimulation({segment: 'upperIncisor', dxMm: -3, dyMm: 1, rotDeg: -5});
    const [before, after] = [measureCase(tracedCase), measureCase(simulatedCase)];
    expectCloseValues(outcome.overjet, {before: before.overjet, after: after.overjet});
    expectCloseValues(outcome.overbite, {before: before.overbite, after: after.overbite});
  });

  it.each([
    [{segment: 'upperIncisor', dxMm: -3}, -6, 0],
    [{segment: 'upperMolar', dxMm: -1}, 2, 0],
    [{segment: 'lowerIncisor', dxMm: 1}, 0, 2],
    [{segment: 'lowerMolar', dxMm: 2}, 0, -4],
    [{segment: 'mandible', dxMm: 5, rotDeg: -3}, 0, 0],
  ])('gives arch spaces for %j of %d and %d mm', (move, upperArchSpace, lowerArchSpace) => {
    expectCloseValues(runSimulation(move).outcome, {upperArchSpace, lowerArchSpace});
  });

  it.each([
    [{segment: 'upperIncisor', dxMm: -7}, []],
    [{segment: 'upperIncisor', dxMm: -8}, ['retractionLimit']],
    [{segment: 'upperIncisor', rotDeg: 15}, ['advancementLimit']],
    [{segment: 'lowerIncisor', dxMm: -4}, ['retractionLimit']],
    [{segment: 'lowerIncisor', dxMm: 5}, []],
    [{segment: 'mandible', dxMm: 3}, ['jawTranslation']],
    [{segment: 'mandible', rotDeg: 3}, ['teethOverlap']],
    [{segment: 'mandible', rotDeg: -3}, []],
    [{segment: 'upperMolar', dyMm: -2}, ['teethOverlap']],
    [{segment: 'upperMolar', dyMm: 2}, ['autorotation']],
  ])('notes for %j: %j', (move, expectedIds) => {
    expect(runSimulation(move).notes.map(({id}) => id)).toEqual(expectedIds);
  });

  it('suggests the autorotation that closes the molar gap', () => {
    const intrusion = {segment: 'upperMolar', dyMm: 2};
    const [{rotDeg}] = runSimulation(intrusion).notes;
    expect(measureShift('L6C', intrusion, {segment: 'mandible', rotDeg}).dyMm).toBeCloseTo(2, 1);
  });
});

it('marks only values that rest on a lip as estimates', () => {
  expect(['lowerLipToELine', 'extractionIndex', 'snb'].filter(isSoftTissueEstimate)).toEqual([
    'lowerLipToELine',
    'extractionIndex',
  ]);
});
