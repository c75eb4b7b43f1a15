import {estimateTextWidth} from '../diagram/estimateTextWidth';
import {buildCircleData, buildPolylineData, createText, mergePaths} from '../diagram/shapes';
import {placeLabels} from '../viewer/labelLayout';
import {buildDiamondData} from './attemptShapes';

/** The customary limit of a clinically acceptable landmark error. */
export const ACCEPTABLE_ERROR_MM = 2;

const FONT_SIZE = 12;
const MAP_LABEL_HEIGHT = 14;
const MAP_LABEL_GAP = 9;
const CHART_INSET = 8;
const LIMIT_LABEL_WIDTH = 42;
const BAND_LABEL_HEIGHT = 20;

/** Draws `marks`, each `{center, isOnTarget}`, as discs for landmarks on target and diamonds for the others. */
export function buildStatusShapes(marks, size, palette) {
  const discs = marks.filter(({isOnTarget}) => isOnTarget).map(({center}) => buildCircleData(center, size * 0.33));
  const diamonds = marks.filter(({isOnTarget}) => !isOnTarget).map(({center}) => buildDiamondData(center, size));
  return [
    ...mergePaths(discs, {fill: palette.primary, stroke: palette.surface, strokeWidth: 1}),
    ...mergePaths(diamonds, {fill: palette.accent, stroke: palette.warning, strokeWidth: 1, strokeLinejoin: 'round'}),
  ];
}

/** Names each of `marks`, `{code, center}`, that is among `codes` and has room for its label. */
export function buildMapLabelShapes(marks, codes, {viewport, palette}) {
  const labels = marks
    .filter(({code}) => codes.includes(code))
    .map(({code, center}) => ({
      code,
      anchor: center,
      width: estimateTextWidth(code, FONT_SIZE),
      height: MAP_LABEL_HEIGHT,
      gaps: [MAP_LABEL_GAP],
    }));
  const style = {fontSize: FONT_SIZE, fontWeight: 700, fill: palette.warning};
  return placeLabels(labels, {viewport, ringCenters: marks.map(({center}) => center)}).map(({code, box}) =>
    createText(code, {x: box.x, y: box.y + box.height / 2}, style),
  );
}

/** Draws `errorsMm`, two or more, as a line over the band of acceptable error. `labels` is `{limit, band}`. */
export function buildTrendShapes(errorsMm, {width, height, palette, labels}) {
  const plotWidth = width - LIMIT_LABEL_WIDTH;
  const maxMm = Math.max(...errorsMm, 1.5 * ACCEPTABLE_ERROR_MM);
  const toY = (errorMm) => CHART_INSET + (1 - errorMm / maxMm) * (height - 2 * CHART_INSET);
  const pitch = (plotWidth - 2 * CHART_INSET) / (errorsMm.length - 1);
  const points = errorsMm.map((errorMm, index) => ({x: CHART_INSET + index * pitch, y: toY(errorMm)}));
  const limitY = toY(ACCEPTABLE_ERROR_MM);
  const earlierDots = points.slice(0, -1).map((point) => buildCircleData(point, 3));
  const labelStyle = {fontSize: FONT_SIZE, fill: palette.primary};
  const bandLabel = createText(labels.band, {x: CHART_INSET, y: toY(0) - BAND_LABEL_HEIGHT / 2}, labelStyle);
  // The label needs a strip at the bottom of the band that the line does not enter.
  const hasRoomForLabel = toY(0) - toY(Math.min(...errorsMm, ACCEPTABLE_ERROR_MM)) >= BAND_LABEL_HEIGHT;
  return [
    {type: 'rect', x: 0, y: limitY, width: plotWidth, height: toY(0) - limitY, fill: palette.primaryContainer},
    {type: 'line', x1: 0, y1: limitY, x2: plotWidth, y2: limitY, stroke: palette.brand, strokeDasharray: '3 3'},
    createText(labels.limit, {x: width, y: limitY}, {...labelStyle, textAnchor: 'end'}),
    ...(hasRoomForLabel ? [bandLabel] : []),
    ...mergePaths([buildPolylineData(points)], {stroke: palette.primary, strokeWidth: 2, strokeLinejoin: 'round'}),
    ...mergePaths(earlierDots, {fill: palette.surface, stroke: palette.primary, strokeWidth: 1.5}),
    ...mergePaths([buildCircleData(points.at(-1), 5)], {fill: palette.primary, stroke: palette.surface}),
  ];
}
