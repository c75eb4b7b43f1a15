import {clampNumber} from '../../geometry/scalars';
import {buildPolygonData, createText} from '../shapes';
import {buildCasedMark, buildLegend, buildLines, centerColumn, DASHES} from './figureParts';

const MAX_WIDTH = 520;
const LEVELS = {min: 62, max: 103};
const BOX = {top: 40, height: 340, padding: 27};
// Scale figures are whole degrees, about this many levels apart.
const LEVELS_PER_FIGURE = 3.4;
const CLEARANCE = {mark: 12, line: 5.5};

function toY(level) {
  const fraction = (clampNumber(level, LEVELS.min, LEVELS.max) - LEVELS.min) / (LEVELS.max - LEVELS.min);
  return BOX.top + BOX.padding + fraction * (BOX.height - 2 * BOX.padding);
}

/** Returns the y of the frame in a column: its top when `side` is −1, the harmony line at 0, its bottom at 1. */
function getFrameY({tolerance, slope}, level, side) {
  return toY(level + (side * tolerance) / Math.abs(slope));
}

/** Returns the figures of a column's scale, except those that its mark, the frame or the harmony line would cross. */
function buildScaleFigures(column, level, palette) {
  const {x, intercept, slope} = column;
  const lineYs = [-1, 0, 1].map((side) => getFrameY(column, level, side));
  const step = Math.ceil(Math.abs(slope) * LEVELS_PER_FIGURE);
  const endValues = [LEVELS.min, LEVELS.max].map((endLevel) => intercept + slope * endLevel);
  const style = {fontSize: 10, textAnchor: 'middle', fill: palette.textSecondary};
  const shapes = [];
  for (let value = Math.ceil(Math.min(...endValues) / step) * step; value <= Math.max(...endValues); value += step) {
    const y = toY((value - intercept) / slope);
    if (
      Math.abs(y - toY(column.level)) >= CLEARANCE.mark &&
      lineYs.every((lineY) => Math.abs(y - lineY) >= CLEARANCE.line)
    ) {
      shapes.push(createText(String(value), {x, y}, style));
    }
  }
  return shapes;
}

/** Returns the stepped outline that spans each column's tolerance above and below the harmony line. */
function getFrameOutline(columns, level, pitch) {
  const listEdge = (side) =>
    columns.flatMap((column) =>
      [-1, 1].map((end) => ({x: column.x + (end * pitch) / 2, y: getFrameY(column, level, side)})),
    );
  return [...listEdge(-1), ...listEdge(1).reverse()];
}

function buildColumnHeading({x, shortName, valueText}, pitch, palette) {
  const isNarrow = pitch < 50;
  const nameStyle = {fontSize: isNarrow ? 9 : 11, fontWeight: 500, textAnchor: 'middle', fill: palette.textSecondary};
  return [
    createText(shortName, {x, y: 9}, nameStyle),
    createText(
      valueText,
      {x, y: 26},
      {fontSize: isNarrow ? 11 : 13, fontWeight: 600, textAnchor: 'middle', fill: palette.textPrimary},
    ),
  ];
}

function buildBox({orthognathicLevels}, {left, width}, {palette, t}) {
  const zoneStyle = {fontSize: 11, fontWeight: 600, textAnchor: 'middle', fill: palette.primary};
  const zoneTop = toY(orthognathicLevels.min);
  const x = left + width / 2;
  return [
    {type: 'rect', x: left, y: BOX.top, width, height: BOX.height, rx: 14, fill: palette.surfaceVariant},
    {type: 'rect', x: left, y: zoneTop, width, height: toY(orthognathicLevels.max) - zoneTop, fill: palette.divider},
    createText(t('figures.harmonyBox.retrognathic'), {x, y: BOX.top + 13}, zoneStyle),
    createText(t('figures.harmonyBox.prognathic'), {x, y: BOX.top + BOX.height - 13}, zoneStyle),
  ];
}

/** Draws Segner and Hasund's box: six scales, the fitted harmony line in its frame, and the patient's values. */
function buildFigure(signature, {width, palette, t}) {
  const {level, levelText} = signature;
  const box = centerColumn(width, MAX_WIDTH);
  const pitch = (box.width - 2) / signature.columns.length;
  const columns = signature.columns.map((column, index) => ({...column, x: box.left + 1 + (index + 0.5) * pitch}));
  const getPoint = (column) => ({x: column.x, y: toY(column.level)});
  const frameStyle = {fill: palette.brand, fillOpacity: 0.16, stroke: palette.primary};
  const legendItems = [
    {label: t('figures.patient'), stroke: palette.textPrimary, strokeWidth: 2},
    {label: t('figures.harmonyBox.line'), stroke: palette.primary, ...DASHES},
    {label: t('figures.harmonyBox.frame'), ...frameStyle},
    {label: t('figures.harmonyBox.orthognathic'), fill: palette.divider},
  ];
  const legend = buildLegend(legendItems, {...box, top: BOX.top + BOX.height + 8, palette});
  const harmonyLine = [box.left + 1, box.left + box.width - 1].map((x) => ({x, y: toY(level)}));
  const columnTexts = columns.map(({shortName, valueText, flag}) =>
    t(`figures.harmonyBox.columns.${flag}`, {name: shortName, value: valueText}),
  );
  return {
    shapes: [
      ...buildBox(signature, box, {palette, t}),
      {
        type: 'path',
        d: buildPolygonData(getFrameOutline(columns, level, pitch)),
        strokeLinejoin: 'round',
        ...frameStyle,
      },
      ...buildLines([harmonyLine], palette.primary, 1.5, DASHES),
      ...columns.flatMap((column) => [
        ...buildColumnHeading(column, pitch, palette),
        ...buildScaleFigures(column, level, palette),
      ]),
      ...buildLines([columns.map(getPoint)], palette.textPrimary, 2),
      ...columns.flatMap((column) => buildCasedMark(column.flag, {center: getPoint(column), size: 12, palette})),
      ...legend.shapes,
    ],
    height: legend.bottom,
    description: t('figures.harmonyBox.description', {level: levelText, columns: columnTexts.join(' ')}),
    caption: t('figures.harmonyBox.caption'),
  };
}

export const harmonyBox = {buildFigure};
