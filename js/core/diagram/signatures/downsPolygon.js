import {formatNumber} from '../../format/formatNumber';
import {clampNumber} from '../../geometry/scalars';
import {buildCircleData, buildPolygonData, createText, mergePaths} from '../shapes';
import {buildLegend, buildLines, centerColumn} from './figureParts';

const MAX_WIDTH = 560;
const LABEL_WIDTH = 66;
const ROW_HEIGHT = 47;
const HEADING_HEIGHT = 26;
// The half-width of a scale in its own unit. It holds every observed range with room to spare.
const HALF_SPANS = {'°': 22, mm: 11};
const EDGE_INSET = 6;

/** Returns the x of `value` on the scale of `row`, which runs from its Class II side to its Class III side. */
function getX(value, {row, range}, {centerX, halfWidth}) {
  const direction = Math.sign(range.classIIILimit - range.classIILimit);
  return centerX + halfWidth * clampNumber((direction * (value - row.norm.mean)) / HALF_SPANS[row.unit], -1, 1);
}

function layOutScale(scale, y, plot) {
  return {
    ...scale,
    y,
    leftEnd: {x: getX(scale.range.classIILimit, scale, plot), y},
    rightEnd: {x: getX(scale.range.classIIILimit, scale, plot), y},
    point: scale.position === null ? null : {x: getX(scale.row.value, scale, plot), y},
  };
}

function buildScaleTexts({row, range, y, isOutside}, {left, palette, decimalSeparator, t}) {
  const [from, to] = [range.classIILimit, range.classIIILimit].map((limit) =>
    formatNumber(limit, {trimsZeros: true, decimalSeparator}),
  );
  const valueStyle = {fontWeight: isOutside ? 700 : 600, fill: isOutside ? palette.flagAbove : palette.textPrimary};
  return [
    createText(row.shortName, {x: left, y: y - 12}, {fontSize: 10, fontWeight: 500, fill: palette.textPrimary}),
    createText(row.valueText, {x: left, y}, valueStyle),
    createText(
      t('figures.downsPolygon.limits', {from, to}),
      {x: left, y: y + 12},
      {fontSize: 9, fill: palette.textSecondary},
    ),
  ];
}

function buildSection({name, scales}, top, options) {
  const {left, plot, palette} = options;
  const rows = scales.map((scale, index) =>
    layOutScale(scale, top + HEADING_HEIGHT + (index + 0.5) * ROW_HEIGHT, plot),
  );
  const topTip = {x: plot.centerX, y: top + HEADING_HEIGHT - 4};
  const bottomTip = {x: plot.centerX, y: rows.at(-1).y + ROW_HEIGHT / 2 + 4};
  const outline = [topTip, ...rows.map((row) => row.rightEnd), bottomTip, ...rows.map((row) => row.leftEnd).reverse()];
  const measuredRows = rows.filter((row) => row.point);
  const listDots = (isOutside, radius) =>
    measuredRows.filter((row) => row.isOutside === isOutside).map((row) => buildCircleData(row.point, radius));
  const scaleLines = rows.map(({y}) => [-1, 1].map((side) => ({x: plot.centerX + side * plot.halfWidth, y})));
  return [
    createText(name, {x: left, y: top + 12}, {fontWeight: 600, fill: palette.primary}),
    {
      type: 'path',
      d: buildPolygonData(outline),
      fill: palette.outerBand,
      stroke: palette.brand,
      strokeLinejoin: 'round',
    },
    ...buildLines(scaleLines, palette.textSecondary, 1, {strokeOpacity: 0.22}),
    ...buildLines([[topTip, bottomTip]], palette.primary, 1, {strokeOpacity: 0.5}),
    ...rows.flatMap((row) => buildScaleTexts(row, options)),
    ...buildLines([measuredRows.map((row) => row.point)], palette.textPrimary, 2),
    ...mergePaths(listDots(false, 4), {fill: palette.textPrimary, stroke: palette.surface, strokeWidth: 1}),
    ...mergePaths(listDots(true, 4.5), {fill: palette.surface, stroke: palette.flagAbove, strokeWidth: 2.5}),
  ];
}

function describeScale({row, position, isOutside}, t) {
  const outsideKey = position < 0 ? 'outsideClassII' : 'outsideClassIII';
  return t(`figures.downsPolygon.${isOutside ? outsideKey : 'inside'}`, {name: row.name, value: row.valueText});
}

/** Draws the skeletal polygon above the dental one, with the patient's values joined across each. */
function buildFigure({sections}, {width, palette, decimalSeparator, t}) {
  const column = centerColumn(width, MAX_WIDTH);
  const halfWidth = (column.width - LABEL_WIDTH) / 2 - EDGE_INSET;
  const plot = {centerX: column.left + LABEL_WIDTH + EDGE_INSET + halfWidth, halfWidth};
  const sectionHeight = HEADING_HEIGHT + sections[0].scales.length * ROW_HEIGHT + 4;
  const options = {left: column.left, plot, palette, decimalSeparator, t};
  const sideStyle = {fontSize: 11, fontWeight: 500, fill: palette.textSecondary};
  const legendItems = [
    {label: t('figures.downsPolygon.range'), fill: palette.outerBand, stroke: palette.brand},
    {label: t('figures.patient'), stroke: palette.textPrimary, strokeWidth: 2},
  ];
  const legend = buildLegend(legendItems, {...column, top: sections.length * sectionHeight + 6, palette});
  const measuredScales = sections.flatMap(({scales}) => scales).filter(({position}) => position !== null);
  return {
    shapes: [
      createText(t('figures.classII'), {x: plot.centerX - halfWidth, y: 12}, sideStyle),
      createText(t('figures.classIII'), {x: plot.centerX + halfWidth, y: 12}, {...sideStyle, textAnchor: 'end'}),
      ...sections.flatMap((section, index) => buildSection(section, index * sectionHeight, options)),
      ...legend.shapes,
    ],
    height: legend.bottom,
    description: measuredScales.map((scale) => describeScale(scale, t)).join(' '),
    caption: t('figures.downsPolygon.caption'),
  };
}

export const downsPolygon = {buildFigure};
