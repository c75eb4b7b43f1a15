import {createText} from '../shapes';
import {buildLegend, buildLines, buildValueTiles, centerColumn, DASHES, describeRows} from './figureParts';

const MAX_WIDTH = 480;
const MARGINS = {top: 20, left: 24, bottom: 34};
const HEIGHT_PER_WIDTH = 0.8;
const MIN_HALF_SPANS = {apdi: 17, odi: 20};
// The patient stays this many degrees inside the plot, clear of the zone names at its edges.
const PATIENT_CLEARANCE = 6;
const BORDERLINE_FACTORS = [150, 155];
const TICK_STEP = 10;

/** Returns an axis that is centred on the mean of `row` and holds its value. `start` and `end` are in figure units. */
function createAxis({value, norm}, minHalfSpan, start, end) {
  const halfSpan = Math.max(minHalfSpan, Math.abs(value - norm.mean) + PATIENT_CLEARANCE);
  const min = norm.mean - halfSpan;
  const max = norm.mean + halfSpan;
  const firstTick = Math.ceil(min / TICK_STEP);
  const tickCount = Math.floor(max / TICK_STEP) - firstTick + 1;
  const ticks = Array.from({length: tickCount}, (_, index) => (firstTick + index) * TICK_STEP);
  return {min, max, ticks, project: (degrees) => start + ((degrees - min) / (max - min)) * (end - start)};
}

/** Returns the ends of the diagonal on which ODI + APDI equals `factor`, within the plot. */
function getDiagonal(factor, xAxis, yAxis) {
  const apdiEnds = [Math.max(xAxis.min, factor - yAxis.max), Math.min(xAxis.max, factor - yAxis.min)];
  return apdiEnds.map((apdi) => ({x: xAxis.project(apdi), y: yAxis.project(factor - apdi)}));
}

function buildBands({odi, apdi}, {xAxis, yAxis, plot}, palette) {
  const columnBand = {
    x: xAxis.project(apdi.norm.min),
    width: xAxis.project(apdi.norm.max) - xAxis.project(apdi.norm.min),
  };
  const rowBand = {y: yAxis.project(odi.norm.max), height: yAxis.project(odi.norm.min) - yAxis.project(odi.norm.max)};
  return [
    {type: 'rect', ...plot, rx: 12, fill: palette.surfaceVariant},
    {type: 'rect', ...plot, ...columnBand, fill: palette.outerBand, fillOpacity: 0.7},
    {type: 'rect', ...plot, ...rowBand, fill: palette.outerBand, fillOpacity: 0.7},
    {type: 'rect', ...columnBand, ...rowBand, fill: palette.innerBand},
  ];
}

function buildAxisTexts({xAxis, yAxis, plot}, {palette, t}) {
  const {x: left, y: top} = plot;
  const [right, bottom] = [left + plot.width, top + plot.height];
  const tickStyle = {fontSize: 10, fill: palette.textSecondary};
  const nameStyle = {fontSize: 11, fontWeight: 600, fill: palette.primary};
  const zoneStyle = {fontSize: 11, fontWeight: 500, fill: palette.textSecondary};
  const xTicks = xAxis.ticks.filter((tick) => xAxis.project(tick) < right - 10);
  return [
    ...xTicks.map((tick) =>
      createText(String(tick), {x: xAxis.project(tick), y: bottom + 9}, {...tickStyle, textAnchor: 'middle'}),
    ),
    ...yAxis.ticks.map((tick) =>
      createText(String(tick), {x: left - 4, y: yAxis.project(tick)}, {...tickStyle, textAnchor: 'end'}),
    ),
    createText('ODI', {x: left - MARGINS.left, y: 7}, nameStyle),
    createText('APDI', {x: left + plot.width / 2, y: bottom + 24}, {...nameStyle, textAnchor: 'middle'}),
    createText(t('figures.classII'), {x: left, y: bottom + 24}, zoneStyle),
    createText(t('figures.classIII'), {x: right, y: bottom + 24}, {...zoneStyle, textAnchor: 'end'}),
    createText(t('figures.kimChart.deepBite'), {x: right - 10, y: top + 14}, {...zoneStyle, textAnchor: 'end'}),
    createText(t('figures.kimChart.openBite'), {x: left + 10, y: bottom - 14}, zoneStyle),
  ];
}

function buildPatientMark({odi, apdi}, {xAxis, yAxis, plot}, palette) {
  const center = {x: xAxis.project(apdi.value), y: yAxis.project(odi.value)};
  const dropLine = [{x: plot.x, y: center.y}, center, {x: center.x, y: plot.y + plot.height}];
  return [
    ...buildLines([dropLine], palette.textPrimary, 1, {strokeOpacity: 0.35}),
    {
      type: 'circle',
      cx: center.x,
      cy: center.y,
      r: 6.5,
      fill: palette.textPrimary,
      stroke: palette.surface,
      strokeWidth: 2.5,
    },
  ];
}

/** Plots the patient's ODI against APDI, over the bands of one SD and the borderline diagonals of their sum. */
function buildFigure({rows: rowsById}, {width, palette, t}) {
  const {odi, apdi, combinationFactor} = rowsById;
  const column = centerColumn(width, MAX_WIDTH);
  const plotWidth = column.width - MARGINS.left;
  const plot = {x: column.left + MARGINS.left, y: MARGINS.top, width: plotWidth, height: plotWidth * HEIGHT_PER_WIDTH};
  const xAxis = createAxis(apdi, MIN_HALF_SPANS.apdi, plot.x, plot.x + plot.width);
  const yAxis = createAxis(odi, MIN_HALF_SPANS.odi, plot.y + plot.height, plot.y);
  const chart = {xAxis, yAxis, plot};
  const [lower, upper] = BORDERLINE_FACTORS;
  const legendItems = [
    {label: t('figures.kimChart.innerBand'), fill: palette.innerBand},
    {label: t('figures.kimChart.diagonals', {lower, upper}), stroke: palette.primary, ...DASHES},
  ];
  const legend = buildLegend(legendItems, {...column, top: plot.y + plot.height + MARGINS.bottom + 2, palette});
  const rows = [odi, apdi, combinationFactor];
  const tiles = buildValueTiles(rows, {...column, top: legend.bottom + 8, palette});
  const diagonals = BORDERLINE_FACTORS.map((factor) => getDiagonal(factor, xAxis, yAxis));
  return {
    shapes: [
      ...buildBands(rowsById, chart, palette),
      ...buildLines(diagonals, palette.primary, 1.2, DASHES),
      ...buildAxisTexts(chart, {palette, t}),
      ...buildPatientMark(rowsById, chart, palette),
      ...legend.shapes,
      ...tiles.shapes,
    ],
    height: tiles.bottom,
    description: describeRows(rows, t),
    caption: t('figures.kimChart.caption'),
  };
}

export const kimChart = {buildFigure};
