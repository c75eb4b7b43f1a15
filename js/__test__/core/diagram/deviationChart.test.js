import {buildDeviationChart, getChartRows} from '../../../core/diagram/deviationChart';
import {buildGauge} from '../../../core/diagram/gauge';
import {lightPalette as palette} from '../../../theme/colors';
import {CLASS_II_CASE} from '../../fixtures/syntheticCases';
import {createTracing} from './tracingFixture';

const LABELS = {normal: 'Normal', above: 'Above', below: 'Below', sd: 'SD'};

function buildChartOfOneRow(gaugePosition, width = 358) {
  const row = {shortName: 'ANB', flag: 'above', gaugePosition, deviationSd: gaugePosition, deviationText: '+2.0 SD'};
  const {shapes} = buildDeviationChart([row], {width, palette, labels: LABELS});
  return {shapes, outerBand: shapes[0], bar: shapes.find((shape) => shape.stroke === palette.flagAbove)};
}

const listXValues = (path) => [...path.d.matchAll(/[ML](-?[\d.]+)/g)].map((match) => Number(match[1]));

it('ends the bar of +2 SD at the edge of the outer band', () => {
  const {outerBand, bar} = buildChartOfOneRow(2);
  expect(Math.max(...listXValues(bar))).toBeCloseTo(outerBand.x + outerBand.width, 0);
});

it('adds an arrowhead only to a bar beyond the scale', () => {
  const countSubpaths = (position) => buildChartOfOneRow(position).bar.d.match(/M/g).length;
  expect([countSubpaths(3), countSubpaths(3.1)]).toEqual([1, 2]);
});

it('draws every bar beyond the scale at the same length', () => {
  expect(buildChartOfOneRow(40).bar).toEqual(buildChartOfOneRow(4).bar);
});

it('leaves out the flag words when the chart is narrow', () => {
  expect(buildChartOfOneRow(2, 220).shapes.map((shape) => shape.text)).not.toContain('Above');
});

it('charts no length of an uncalibrated image', () => {
  const {analysis} = createTracing('steiner', {...CLASS_II_CASE, mmPerPx: null});
  expect([...new Set(getChartRows(analysis).map((row) => row.unit))]).toEqual(['°']);
});

it('keeps the marker of an extreme value inside the gauge', () => {
  const marker = buildGauge({gaugePosition: 25, flag: 'above'}, {width: 112, palette}).at(-1);
  expect(Math.max(...listXValues(marker))).toBeLessThanOrEqual(112);
});

it('does not head a chart of published ranges with "SD"', () => {
  const row = {shortName: 'Beta', flag: 'below', gaugePosition: -1.5, deviationSd: null, deviationText: '−2.0°'};
  const {axisShapes} = buildDeviationChart([row], {width: 358, palette, labels: LABELS});
  expect(axisShapes.map((shape) => shape.text)).not.toContain('SD');
});

it('prints the unit of every deviation in a chart that mixes SDs and published ranges', () => {
  const rows = [
    {shortName: 'ANB', flag: 'above', gaugePosition: 2, deviationSd: 2, deviationText: '+2.0 SD'},
    {shortName: 'Beta', flag: 'below', gaugePosition: -1.5, deviationSd: null, deviationText: '−2.0°'},
  ];
  const {shapes} = buildDeviationChart(rows, {width: 358, palette, labels: LABELS});
  expect(shapes.map((shape) => shape.text)).toEqual(expect.arrayContaining(['+2.0 SD', '−2.0°']));
});
