import constructions from '../../../json/measurements/constructions.json';
import {CONSTRUCTED_POINTS} from '../../catalog/landmarks';
import {getAtlasPoint} from '../../catalog/sketches';
import {measureDistanceToSegment} from '../../core/diagram/measureDistanceToSegment';
import {listConstructionLines} from '../../core/sketch/listConstructionLines';

const getFormula = (code) => constructions.find((construction) => construction.code === code).formula;

// The planes only pass near point O.
const EXACT_CODES = CONSTRUCTED_POINTS.map(({code}) => code).filter((code) => code !== 'O');

it.each(EXACT_CODES)('draws a line through %s', (code) => {
  const point = getAtlasPoint(code);
  const lines = listConstructionLines(getFormula(code), point, {getPoint: getAtlasPoint});
  expect(Math.min(...lines.map((line) => measureDistanceToSegment(point, line)))).toBeCloseTo(0);
});

it('extends each plane to where it passes a convergence centre', () => {
  const plane = {start: {x: 10, y: 1}, end: {x: 20, y: 1}};
  expect(listConstructionLines(getFormula('O'), {x: 0, y: 0}, {planes: [plane]})).toEqual([
    plane,
    {start: plane.start, end: {x: 0, y: 1}, kind: 'extension'},
  ]);
});
