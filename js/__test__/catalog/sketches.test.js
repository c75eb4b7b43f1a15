import systemSketches from '../../../json/systemSketches.json';
import {MEASUREMENTS} from '../../catalog/measurements';
import {getMeasurementSketch, getSystemSketch} from '../../catalog/sketches';
import {SYSTEMS} from '../../catalog/systems';
import {createSketchView} from '../../core/anatomy/sketchView';
import {buildChartGlyph} from '../../core/sketch/buildChartGlyph';
import {buildGeometryShapes} from '../../core/sketch/buildGeometryShapes';
import {lightPalette} from '../../theme/colors';

const SIZE = {width: 80, height: 80};
const FINITE_PATH = /^M[\d\s.MLAZa-]+$/;

function buildPathData({chart, geometry, crop}) {
  const shapes = chart
    ? buildChartGlyph(chart, SIZE, lightPalette)
    : buildGeometryShapes(geometry, createSketchView(crop, SIZE), lightPalette);
  return shapes.map(({d}) => d).join('');
}

const buildSystemPathData = (id) => buildPathData(getSystemSketch({id, diagram: {measurementIds: []}}));

it('defines a sketch for every bundled system', () => {
  expect(Object.keys(systemSketches)).toEqual(expect.arrayContaining(SYSTEMS.map(({id}) => id)));
});

it.each(Object.keys(systemSketches))('draws the sketch of %s with finite coordinates', (id) => {
  expect(buildSystemPathData(id)).toMatch(FINITE_PATH);
});

it('draws a different sketch for each system', () => {
  const ids = Object.keys(systemSketches);
  expect(new Set(ids.map(buildSystemPathData)).size).toBe(ids.length);
});

it('draws every measurement that is not a typed value', () => {
  const undrawn = MEASUREMENTS.filter(({id}) => !FINITE_PATH.test(buildPathData(getMeasurementSketch(id))));
  expect(undrawn.map(({id}) => id)).toEqual(['condylarInclination']);
});
