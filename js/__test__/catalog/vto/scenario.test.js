import {SYSTEMS, getSystem} from '../../../catalog/systems';
import {compareScenario, createVtoSetup} from '../../../catalog/vto';
import {getFrame} from '../../../core/vto/createSetup';
import {placeSegments} from '../../../core/vto/transforms';
import {buildVtoFigure} from '../../../core/vto/vtoFigure';
import {lightPalette} from '../../../theme/colors';
import {expectCloseValues} from '../../fixtures/expectCloseValues';
import {CLASS_II_CASE, keepLandmarks, omitLandmarks} from '../../fixtures/syntheticCases';

const ADVANCE = [{segment: 'mandible', dxMm: 3, dyMm: 0, rotDeg: 0}];

function buildComparison(moves, systemId = 'steiner', tracedCase = CLASS_II_CASE) {
  return compareScenario(getSystem(systemId), tracedCase, {moves, frame: null}, {decimalSeparator: '.'});
}

const findRow = (comparison, id) => comparison.rows.find((row) => row.id === id);

describe('a saved frame', () => {
  const earlyCase = keepLandmarks(CLASS_II_CASE, ['S', 'N', 'A', 'B', 'Co', 'Me', 'U6C']);

  it.each(['mandible', 'upperMolar'])('moves the %s as before, after more landmarks are placed', (segment) => {
    const moves = [{segment, dxMm: 4, dyMm: -1, rotDeg: -6}];
    const earlySetup = createVtoSetup(earlyCase);
    const laterSetup = createVtoSetup(CLASS_II_CASE, getFrame(earlySetup, moves));
    expectCloseValues(
      placeSegments(laterSetup, moves)[segment].transform,
      placeSegments(earlySetup, moves)[segment].transform,
    );
  });

  it('lets a segment that was not rotated take a better pivot', () => {
    const setup = createVtoSetup(CLASS_II_CASE, getFrame(createVtoSetup(earlyCase), ADVANCE));
    expect(setup.segments.mandible.pivot).toEqual(CLASS_II_CASE.points.CoC);
  });

  it('gives way to another axis once its landmarks are removed', () => {
    const frame = getFrame(createVtoSetup(CLASS_II_CASE), ADVANCE);
    expect(createVtoSetup(earlyCase, frame).axis.id).toBe('constructedHorizontal');
  });
});

describe('the comparison rows', () => {
  it('lists the changed rows first and those that are not simulated last', () => {
    const statuses = buildComparison(ADVANCE, 'posture-growth-class').rows.map(({status}) => status);
    const runs = statuses.filter((status, index) => status !== statuses[index - 1]);
    expect(runs).toEqual(['changed', 'unchanged', 'notSimulated']);
  });

  it('changes no row without a move', () => {
    expect(new Set(buildComparison([]).rows.map(({status}) => status))).toEqual(new Set(['unchanged']));
  });

  it('reduces the overjet by the advance of the mandible', () => {
    expect(findRow(buildComparison(ADVANCE), 'overjet').changeText).toBe('−3.0\u00a0mm');
  });

  it('shows the space that retracting the upper incisor uses', () => {
    const comparison = buildComparison([{segment: 'upperIncisor', dxMm: -2, dyMm: 0, rotDeg: 0}]);
    expect(findRow(comparison, 'upperArchSpace').after.valueText).toBe('−4.0\u00a0mm');
  });

  it('has no row for a measurement without its landmarks', () => {
    expect(findRow(buildComparison(ADVANCE, 'steiner', omitLandmarks(CLASS_II_CASE, ['A'])), 'sna')).toBeUndefined();
  });
});

describe('with only the required landmarks', () => {
  const listChangedIds = (moves, system) =>
    buildComparison(moves, system.id, keepLandmarks(CLASS_II_CASE, system.requiredLandmarkCodes))
      .rows.filter(({status, isOutcome}) => status === 'changed' && !isOutcome)
      .map(({id}) => id);

  it.each(SYSTEMS)('changes a value of $id', (system) => {
    const moves = [...ADVANCE, {segment: 'lowerIncisor', dxMm: 0, dyMm: 0, rotDeg: 5}];
    expect(listChangedIds(moves, system)).not.toEqual([]);
  });

  it('leaves Tweed’s angles alone when the mandible is only translated', () => {
    expect(listChangedIds(ADVANCE, getSystem('tweed'))).toEqual([]);
  });
});

describe('the figure', () => {
  const options = {viewport: {width: 300, height: 300}, palette: lightPalette};
  const countDashedShapes = (moves) =>
    buildVtoFigure(buildComparison(moves), options).shapes.filter((shape) => shape.strokeDasharray).length;

  it('estimates the profile after a move of the mandible', () => {
    expect(countDashedShapes(ADVANCE)).toBe(1);
  });

  it('leaves the profile alone after a move of a molar', () => {
    expect(countDashedShapes([{segment: 'upperMolar', dxMm: 2, dyMm: 0, rotDeg: 0}])).toBe(0);
  });
});
