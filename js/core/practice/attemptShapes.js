import {estimateTextWidth} from '../diagram/estimateTextWidth';
import {buildMarkData} from '../diagram/marks';
import {buildCircleData, buildPolylineData, createText, mergePaths} from '../diagram/shapes';
import {measureHeading} from '../geometry/angles';
import {clampNumber} from '../geometry/scalars';
import {containsPoint, toScreenPoint} from '../viewer/viewTransform';

const CASING = {stroke: '#000000', strokeOpacity: 0.6, strokeWidth: 3.5};
const MARK_SIZES = {single: 14, several: 10};
const RING_RADIUS_FRACTION = 0.36;
// The zoom buttons lie along the right edge of the viewer.
const RIGHT_INSET = 52;
const LABEL = {fontSize: 13, height: 26, padding: 24, gap: 24, rise: 26, edgeMargin: 8};

export const buildDiamondData = (center, size) => buildMarkData('high', center, size);

function buildCasedPaths(pathData, stroke, strokeWidth = 1.5) {
  return [...mergePaths(pathData, CASING), ...mergePaths(pathData, {stroke, strokeWidth})];
}

/** Draws each attempt as the reference's ring, the learner's diamond and the line between them. */
export function buildPairShapes(attempts, view, palette) {
  const toScreen = (point) => toScreenPoint(point, view);
  const size = MARK_SIZES[attempts.length > 1 ? 'several' : 'single'];
  const placedAttempts = attempts.filter(({point}) => point);
  const lines = placedAttempts.map(({point, area}) => buildPolylineData([area.center, point].map(toScreen)));
  const rings = attempts.map(({area}) => buildCircleData(toScreen(area.center), size * RING_RADIUS_FRACTION));
  const diamonds = placedAttempts.map(({point}) => buildDiamondData(toScreen(point), size));
  return [
    ...mergePaths(lines, {stroke: palette.textPrimary, strokeWidth: 1.25}),
    ...buildCasedPaths(rings, palette.primary),
    ...buildCasedPaths(diamonds, palette.highlight),
  ];
}

function buildAreaShapes({center, axis, alongPx, acrossPx}, view, palette) {
  const {x, y} = toScreenPoint(center, view);
  const ellipse = {
    type: 'ellipse',
    cx: x,
    cy: y,
    rx: alongPx * view.scale,
    ry: acrossPx * view.scale,
    transform: `rotate(${measureHeading(axis).toFixed(1)} ${x.toFixed(1)} ${y.toFixed(1)})`,
  };
  const style = {stroke: palette.primary, strokeWidth: 1.5, strokeDasharray: '4 3'};
  return [
    {...ellipse, ...CASING, strokeOpacity: 0.35},
    {...ellipse, ...style, fill: palette.primary, fillOpacity: 0.14},
  ];
}

function buildLabelShapes({text, anchor, color, xSign, ySign}, {clearance, viewport, palette}) {
  const width = estimateTextWidth(text, LABEL.fontSize) + LABEL.padding;
  const fitCenter = (value, size, limit) =>
    clampNumber(value, size / 2 + LABEL.edgeMargin, limit - size / 2 - LABEL.edgeMargin);
  const x = fitCenter(anchor.x + xSign * (clearance + width / 2), width, viewport.width - RIGHT_INSET);
  const y = fitCenter(anchor.y + ySign * LABEL.rise, LABEL.height, viewport.height);
  const leaderStart = {x: anchor.x + xSign * (MARK_SIZES.single / 2), y: anchor.y};
  const {height, fontSize} = LABEL;
  return [
    ...mergePaths([buildPolylineData([leaderStart, {x: x - (xSign * (width - height)) / 2, y}])], {
      stroke: color,
      strokeWidth: 1,
    }),
    {type: 'rect', x: x - width / 2, y: y - height / 2, width, height, rx: height / 2, fill: color},
    createText(text, {x, y}, {fontSize, fontWeight: 600, textAnchor: 'middle', fill: palette.onPrimary}),
  ];
}

/** Draws one attempt with its accepted area. Its two `labels`, `{reference, learner}`, point away from each other. */
export function buildAttemptShapes(attempt, {view, viewport, palette, labels}) {
  const reference = toScreenPoint(attempt.area.center, view);
  const learner = attempt.point && toScreenPoint(attempt.point, view);
  const xSign = learner?.x > reference.x ? 1 : -1;
  const ySign = learner?.y < reference.y ? -1 : 1;
  const layout = {clearance: attempt.area.acrossPx * view.scale + LABEL.gap, viewport, palette};
  const labelShapes = [
    {text: labels.reference, anchor: reference, color: palette.primary, xSign: -xSign, ySign: -ySign},
    {text: labels.learner, anchor: learner, color: palette.highlight, xSign, ySign},
  ]
    .filter(({anchor}) => anchor && containsPoint(viewport, anchor))
    .flatMap((label) => buildLabelShapes(label, layout));
  return [
    ...buildAreaShapes(attempt.area, view, palette),
    ...labelShapes,
    ...buildPairShapes([attempt], view, palette),
  ];
}
