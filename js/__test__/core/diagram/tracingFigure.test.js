import {findMeasurementAt} from '../../../core/diagram/findMeasurementAt';
import {getRadiographOpacity} from '../../../core/diagram/tracingFigure';
import {interpolatePoints} from '../../../core/geometry/vectors';
import {lightPalette} from '../../../theme/colors';
import {CLASS_II_CASE, keepLandmarks} from '../../fixtures/syntheticCases';
import {createTracing} from './tracingFixture';

const steiner = createTracing('steiner', CLASS_II_CASE);

const listTexts = ({shapes}) => shapes.filter(({type}) => type === 'text').map(({text}) => text);
const listValueLabels = ({labels}) => labels.filter(({kind}) => kind === 'value');

describe('buildTracingFigure', () => {
  it('labels only the selected measurement and its landmarks', () => {
    const texts = listTexts(steiner.buildFigure({selectedId: 'snb'}));
    expect(texts.sort()).toEqual(['B', 'N', 'S', `SNB ${steiner.analysis.rowsById.snb.valueText}`]);
  });

  it('draws the arc of the selected angle with the measured sweep', () => {
    const {drawings} = steiner.buildFigure({selectedId: 'interincisalAngle'});
    const [arc] = drawings.find(({measurementId}) => measurementId === 'interincisalAngle').arcs;
    expect(Math.abs(arc.sweepAngle)).toBeCloseTo(steiner.analysis.rowsById.interincisalAngle.value, 6);
  });

  it('names every value of the overview', () => {
    const valueLabels = listValueLabels(steiner.buildFigure());
    expect(valueLabels.slice(0, 3).map(({text}) => text.split(' ')[0])).toEqual(['SNA', 'SNB', 'ANB']);
    expect(valueLabels.filter(({text}) => /^[−\d]/.test(text))).toEqual([]);
  });

  it('shows more values of the overview in a larger view', () => {
    const largeFigure = steiner.buildFigure({viewport: {width: 900, height: 900}});
    expect(listValueLabels(largeFigure).length).toBeGreaterThan(listValueLabels(steiner.buildFigure()).length);
  });

  it('draws nothing with every layer off', () => {
    const layers = {outline: false, lines: false, points: false, labels: false};
    expect(steiner.buildFigure({layers}).shapes).toEqual([]);
  });

  it('draws nothing without points', () => {
    expect(createTracing('steiner', keepLandmarks(CLASS_II_CASE, [])).buildFigure().shapes).toEqual([]);
  });

  it('prints no length on an uncalibrated image', () => {
    const {buildFigure} = createTracing('steiner', {...CLASS_II_CASE, mmPerPx: null});
    const texts = [...listTexts(buildFigure()), ...listTexts(buildFigure({selectedId: 'lowerLipToSLine'}))];
    expect(texts.filter((text) => text.includes('mm'))).toEqual([]);
  });

  it('hides the radiograph under a white tracing', () => {
    expect(getRadiographOpacity({radiograph: true}, lightPalette)).toBe(0);
  });
});

describe('findMeasurementAt', () => {
  const figure = steiner.buildFigure();

  it('returns the measurement of a tapped label', () => {
    const label = figure.labels.find(({measurementId}) => measurementId === 'anb');
    expect(findMeasurementAt({x: label.x + label.width / 2, y: label.y + label.height / 2}, figure)).toBe('anb');
  });

  it('moves to the next measurement that shares a tapped line', () => {
    const {points} = figure.drawings.find(({measurementId}) => measurementId === 'sna');
    const [sella, nasion] = ['S', 'N'].map((code) => points.find((point) => point.code === code));
    const pointOnLine = interpolatePoints(sella, nasion, 0.3);
    const unlabeledFigure = {...figure, labels: []};
    expect(findMeasurementAt(pointOnLine, unlabeledFigure)).toBe('sna');
    expect(findMeasurementAt(pointOnLine, unlabeledFigure, 'sna')).toBe('snb');
  });

  it('returns null away from every line', () => {
    expect(findMeasurementAt({x: 2, y: 338}, figure)).toBeNull();
  });
});
