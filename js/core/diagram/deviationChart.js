import {clampNumber} from '../geometry/scalars';
import {buildScaleLabels, createDeviationScale, SCALE_LIMIT} from './deviationScale';
import {estimateTextWidth, truncateText} from './estimateTextWidth';
import {buildMarkData, FLAGS, getMarkColorRole} from './marks';
import {buildPolygonData, createText, mergePaths} from './shapes';

const COLUMN_GAP = 8;
const MAX_NAME_SHARE = 0.36;
const MIN_SCALE_WIDTH = 110;
const MIN_BAR_WIDTH = 2;
const MARK_SIZE = 9;
const ARROW_LENGTH = 7;
const ARROW_OVERHANG = 3;

/** Returns the rows of `analysis` that can be charted: those with a value and a norm with a spread. */
export function getChartRows(analysis) {
  return analysis.groups.flatMap((group) => group.rows).filter((row) => row.gaugePosition !== null);
}

const removeSdUnit = (row) => ({...row, deviationText: row.deviationText.replace(/\sSD$/, '')});

/** Divides `width` among the name, scale, deviation and flag. A narrow chart keeps the flag's shape without its word. */
function layOutColumns(rows, {width, fontSize, labels}) {
  const measureWidest = (texts) => Math.max(...texts.map((text) => estimateTextWidth(text, fontSize)));
  const nameWidth = Math.min(measureWidest(rows.map((row) => row.shortName)), width * MAX_NAME_SHARE);
  const deviationWidth = measureWidest([labels.sd, ...rows.map((row) => row.deviationText)]);
  const wordWidth = 4 + measureWidest(FLAGS.map((flag) => labels[flag]));
  const freeWidth = width - nameWidth - deviationWidth - MARK_SIZE - 3 * COLUMN_GAP;
  const hasFlagWords = freeWidth - wordWidth >= MIN_SCALE_WIDTH;
  const scaleWidth = freeWidth - (hasFlagWords ? wordWidth : 0);
  const deviationRight = nameWidth + scaleWidth + deviationWidth + 2 * COLUMN_GAP;
  const toX = createDeviationScale({left: nameWidth + COLUMN_GAP, width: scaleWidth});
  return {nameWidth, toX, deviationRight, markX: deviationRight + COLUMN_GAP + MARK_SIZE / 2, hasFlagWords};
}

/** Returns a bar from the mean to `position`. Beyond the scale, it ends in an arrowhead. */
function buildBarData(position, {toX, y, barHeight}) {
  const direction = position < 0 ? -1 : 1;
  const startX = toX(0);
  const length = Math.abs(toX(clampNumber(position, -SCALE_LIMIT, SCALE_LIMIT)) - startX);
  const endX = startX + direction * Math.max(length, MIN_BAR_WIDTH);
  const halfHeight = barHeight / 2;
  const buildRectangle = (toEndX) =>
    buildPolygonData([
      {x: startX, y: y - halfHeight},
      {x: toEndX, y: y - halfHeight},
      {x: toEndX, y: y + halfHeight},
      {x: startX, y: y + halfHeight},
    ]);
  if (Math.abs(position) <= SCALE_LIMIT) {
    return buildRectangle(endX);
  }
  const baseX = endX - direction * ARROW_LENGTH;
  const arrowhead = buildPolygonData([
    {x: baseX, y: y - halfHeight - ARROW_OVERHANG},
    {x: endX + direction * 2, y},
    {x: baseX, y: y + halfHeight + ARROW_OVERHANG},
  ]);
  return buildRectangle(baseX - direction * 4) + arrowhead;
}

function buildBands(toX, height, palette) {
  const buildBand = (limit, fill) => ({
    type: 'rect',
    x: toX(-limit),
    y: 0,
    width: toX(limit) - toX(-limit),
    height,
    fill,
  });
  return [
    {...buildBand(2, palette.outerBand), fillOpacity: palette.isDark ? 1 : 0.55},
    {...buildBand(1, palette.innerBand), fillOpacity: palette.isDark ? 1 : 0.5},
    {type: 'line', x1: toX(0), x2: toX(0), y1: 0, y2: height, stroke: palette.textSecondary, strokeOpacity: 0.7},
  ];
}

function buildRowTexts(row, y, columns, {palette, fontSize, labels}) {
  const name = truncateText(row.shortName, fontSize, columns.nameWidth);
  const textStyle = {fontSize, fill: palette.textPrimary};
  const flagStyle = {fontSize, fontWeight: 600, fill: palette[getMarkColorRole(row.flag)]};
  return [
    createText(name, {x: 0, y}, {...textStyle, fontWeight: 500}),
    createText(row.deviationText, {x: columns.deviationRight, y}, {...textStyle, textAnchor: 'end'}),
    columns.hasFlagWords && createText(labels[row.flag], {x: columns.markX + MARK_SIZE / 2 + 4, y}, flagStyle),
  ].filter(Boolean);
}

/**
 * Returns `{shapes, height, rowHeight, axisShapes, axisHeight}`: a bar for each of `rows` (from getChartRows) over the
 * 1 and 2 SD bands, and the axis as a separate figure of the same width. `labels` is `{normal, above, below, sd}`.
 * The axis names the unit SD when every row has it; among rows with a published range, each deviation keeps its unit.
 */
export function buildDeviationChart(rows, {width, palette, labels, rowHeight = 24, fontSize = 12}) {
  const isAllSd = rows.every((row) => row.deviationSd !== null);
  const printedRows = isAllSd ? rows.map(removeSdUnit) : rows;
  const columns = layOutColumns(printedRows, {width, fontSize, labels});
  const {toX} = columns;
  const height = rows.length * rowHeight;
  const barHeight = Math.round(rowHeight * 0.36);
  const placedRows = printedRows.map((row, index) => ({row, y: (index + 0.5) * rowHeight}));
  const buildFlagShapes = (flag) => {
    const flaggedRows = placedRows.filter(({row}) => row.flag === flag);
    const color = palette[getMarkColorRole(flag)];
    const bars = flaggedRows.map(({row, y}) => buildBarData(row.gaugePosition, {toX, y, barHeight}));
    const marks = flaggedRows.map(({y}) => buildMarkData(flag, {x: columns.markX, y}, MARK_SIZE));
    return [
      ...mergePaths(bars, {fill: color, stroke: color, strokeWidth: 2, strokeLinejoin: 'round'}),
      ...mergePaths(marks, {fill: color}),
    ];
  };
  const axisHeight = 2 * fontSize;
  const axisStyle = {fontSize: fontSize - 1, textAnchor: 'end', fill: palette.textSecondary};
  return {
    shapes: [
      ...buildBands(toX, height, palette),
      ...FLAGS.flatMap(buildFlagShapes),
      ...placedRows.flatMap(({row, y}) => buildRowTexts(row, y, columns, {palette, fontSize, labels})),
    ],
    height,
    rowHeight,
    axisShapes: [
      ...buildScaleLabels(toX, {y: axisHeight / 2, fontSize: Math.min(fontSize - 1, 12), palette}),
      ...(isAllSd ? [createText(labels.sd, {x: columns.deviationRight, y: axisHeight / 2}, axisStyle)] : []),
    ],
    axisHeight,
  };
}
