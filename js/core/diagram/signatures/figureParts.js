import {estimateTextWidth} from '../estimateTextWidth';
import {buildMark, hasMark} from '../marks';
import {buildPolylineData, createText, mergePaths} from '../shapes';

export const DASHES = {strokeDasharray: '4 4'};

const TILE_HEIGHT = 62;
const TILE_GAP = 4;
const MARK_SIZE = 8;
const MARK_GAP = 4;
const LEGEND_FONT_SIZE = 11;
const LEGEND_LINE_HEIGHT = 19;
const SWATCH_WIDTH = 16;

/** Returns the `{left, width}` of a column of at most `maxWidth` in the middle of `figureWidth`. */
export function centerColumn(figureWidth, maxWidth) {
  const width = Math.min(figureWidth, maxWidth);
  return {left: (figureWidth - width) / 2, width};
}

/** Returns one stroked path through each list of points in `polylines`. */
export function buildLines(polylines, stroke, strokeWidth, attributes) {
  const style = {stroke, strokeWidth, strokeLinecap: 'round', strokeLinejoin: 'round', ...attributes};
  return mergePaths(polylines.map(buildPolylineData), style);
}

/** Returns one path in `style` through each of `polylines`, whose points `toView` maps from image pixels. */
export function buildImageLines(polylines, toView, style) {
  return mergePaths(
    polylines.map((points) => buildPolylineData(points.map(toView))),
    style,
  );
}

/** Returns the mark of `flag` on a casing of the page colour, which keeps it clear of the lines beneath. */
export function buildCasedMark(flag, {center, size, palette}) {
  const mark = buildMark(flag, {center, size, palette});
  return [{...mark, stroke: palette.surface, strokeWidth: 3, strokeLinejoin: 'round'}, mark];
}

/** Returns the value of `row` after the mark of its flag. `textAnchor` aligns the two together on `x`. */
export function buildFlaggedValue({valueText, flag}, {x, y}, {fontSize = 12, textAnchor = 'middle', palette}) {
  const markWidth = hasMark(flag) ? MARK_SIZE + MARK_GAP : 0;
  const width = markWidth + estimateTextWidth(valueText, fontSize);
  const left = x - width * {start: 0, middle: 0.5, end: 1}[textAnchor];
  return [
    ...(hasMark(flag) ? [buildMark(flag, {center: {x: left + MARK_SIZE / 2, y}, size: MARK_SIZE, palette})] : []),
    createText(valueText, {x: left + markWidth, y}, {fontSize, fontWeight: 600, fill: palette.textPrimary}),
  ];
}

/** Returns the short name of `row` above its flagged value, centred vertically on the position. */
export function buildRowLabel(row, {x, y}, {textAnchor = 'middle', palette}) {
  return [
    createText(row.shortName, {x, y: y - 7}, {fontSize: 10, fontWeight: 500, textAnchor, fill: palette.textSecondary}),
    ...buildFlaggedValue(row, {x, y: y + 7}, {textAnchor, palette}),
  ];
}

/** Returns `{shapes, bottom}` for `rows` side by side, each with its short name, its value and its norm. */
export function buildValueTiles(rows, {left, width, top, palette}) {
  const pitch = (width + TILE_GAP) / rows.length;
  const isNarrow = pitch < 100;
  const captionStyle = {fontSize: isNarrow ? 10 : 11, textAnchor: 'middle', fill: palette.textSecondary};
  const shapes = rows.flatMap((row, index) => {
    const tile = {x: left + index * pitch, y: top, width: pitch - TILE_GAP, height: TILE_HEIGHT};
    const x = tile.x + tile.width / 2;
    return [
      {type: 'rect', ...tile, rx: 12, fill: palette.surfaceVariant},
      createText(row.shortName, {x, y: top + 14}, {...captionStyle, fontWeight: 600}),
      ...buildFlaggedValue(row, {x, y: top + 31}, {fontSize: isNarrow ? 12 : 14, palette}),
      createText(row.norm.text, {x, y: top + 48}, {...captionStyle, fontSize: isNarrow ? 9 : 11}),
    ];
  });
  return {shapes, bottom: top + TILE_HEIGHT};
}

function buildSwatch({fill, stroke, ...attributes}, {x, y}) {
  return fill
    ? {type: 'rect', x, y: y - 5, width: SWATCH_WIDTH, height: 10, rx: 3, fill, ...(stroke && {stroke}), ...attributes}
    : {type: 'line', x1: x, x2: x + SWATCH_WIDTH, y1: y, y2: y, stroke, strokeWidth: 1.5, ...attributes};
}

/** Returns `{shapes, bottom}` for a wrapping legend. An item is a `label` with the SVG attributes of its area or line. */
export function buildLegend(items, {left, width, top, palette}) {
  const textStyle = {fontSize: LEGEND_FONT_SIZE, fill: palette.textSecondary};
  const shapes = [];
  let position = {x: left, y: top + LEGEND_LINE_HEIGHT / 2};
  for (const {label, ...attributes} of items) {
    const itemWidth = SWATCH_WIDTH + 6 + estimateTextWidth(label, LEGEND_FONT_SIZE);
    if (position.x + itemWidth > left + width) {
      position = {x: left, y: position.y + LEGEND_LINE_HEIGHT};
    }
    const {x, y} = position;
    shapes.push(buildSwatch(attributes, position), createText(label, {x: x + SWATCH_WIDTH + 6, y}, textStyle));
    position = {x: x + itemWidth + 10, y};
  }
  return {shapes, bottom: position.y + LEGEND_LINE_HEIGHT / 2};
}

/** Returns one sentence for each of `rows` that has a value: its name, its value and how it compares with its norm. */
export function describeRows(rows, t) {
  const describeRow = ({name, valueText, flag, norm}) =>
    t(`figures.rows.${flag}`, {name, value: valueText, norm: norm?.text});
  return rows
    .filter((row) => row.value !== null)
    .map(describeRow)
    .join(' ');
}
