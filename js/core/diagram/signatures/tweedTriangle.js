import {findPointOnCircle, toRadians} from '../../geometry/angles';
import {clampNumber} from '../../geometry/scalars';
import {addScaledVector, interpolatePoints, rotateQuarterTurn} from '../../geometry/vectors';
import {buildPolygonData, createText, formatPoint} from '../shapes';
import {buildLegend, buildLines, buildValueTiles, centerColumn, DASHES, describeRows} from './figureParts';
import {buildAngleSectors} from './polygonParts';
import {alignDrawing, buildOverlay, listCorners} from './tweedOverlay';

const MAX_WIDTH = 480;
const MARGINS = {top: 20, side: 4, bottom: 26};
const DEPTH_PER_WIDTH = {min: 0.3, max: 0.5};
// The sketch limits both upper angles, so that a misplaced point cannot stretch it out of the figure.
const DRAWN_FMA = {min: 1, max: 70};
const DRAWN_FMIA = {min: 30, max: 110};
const TOOTH_LENGTH_PER_DEPTH = 0.56;

const getCotangent = (degrees) => 1 / Math.tan(toRadians(degrees));

/** Returns the corners with Frankfort level. A back corner that does not fit is cut off at the column's left edge. */
function layOutTriangle(fma, fmia, {left, width}) {
  const backRun = getCotangent(fma);
  const frontRun = getCotangent(fmia);
  const innerWidth = width - 2 * MARGINS.side;
  const totalRun = backRun + Math.max(0, frontRun);
  const depth = clampNumber(innerWidth / totalRun, DEPTH_PER_WIDTH.min * width, DEPTH_PER_WIDTH.max * width);
  const startX = left + (width - Math.min(innerWidth, depth * totalRun)) / 2;
  const lowerX = 2 * left + width - startX - depth * Math.max(0, frontRun);
  const cutDepth = Math.max(0, depth - (lowerX - startX) / backRun);
  return {
    depth,
    isCut: cutDepth > 0.5,
    backTop: {x: startX, y: MARGINS.top},
    backBottom: {x: startX, y: MARGINS.top + cutDepth},
    front: {x: lowerX + depth * frontRun, y: MARGINS.top},
    lower: {x: lowerX, y: MARGINS.top + depth},
  };
}

/** Returns the outline of an incisor of `length` whose axis leaves `apex` at `angle` degrees above the horizontal. */
function buildIncisorData(apex, angle, length) {
  const axis = findPointOnCircle({x: 0, y: 0}, length, -angle);
  const formatOffset = (along, across) =>
    formatPoint(addScaledVector(addScaledVector(apex, axis, along), rotateQuarterTurn(axis), across));
  const labialSide = `C${formatOffset(0.05, 0.09)} ${formatOffset(0.4, 0.13)} ${formatOffset(0.62, 0.135)}Q${formatOffset(0.85, 0.13)} ${formatOffset(1, 0)}`;
  const lingualSide = `Q${formatOffset(0.8, -0.05)} ${formatOffset(0.64, -0.135)}C${formatOffset(0.4, -0.14)} ${formatOffset(0.05, -0.09)} ${formatOffset(0, 0)}`;
  const neck = `M${formatOffset(0.6, 0.135)}Q${formatOffset(0.7, 0)} ${formatOffset(0.62, -0.135)}`;
  return `M${formatOffset(0, 0)}${labialSide}${lingualSide}Z${neck}`;
}

function buildIncisor({lower, depth}, fmia, uprighting, palette) {
  const length = depth * TOOTH_LENGTH_PER_DEPTH;
  const apex = findPointOnCircle(lower, depth * 0.24, -fmia);
  const targetAngle = clampNumber(fmia + uprighting, DRAWN_FMIA.min, DRAWN_FMIA.max);
  const targetEnd = {x: apex.x + (apex.y - MARGINS.top) * getCotangent(targetAngle), y: MARGINS.top};
  const toothStyle = {fill: palette.surface, fillOpacity: 0.55, stroke: palette.textPrimary, strokeWidth: 1.2};
  return [
    {type: 'path', d: buildIncisorData(apex, fmia, length), strokeLinejoin: 'round', ...toothStyle},
    ...buildLines([[apex, targetEnd]], palette.flagAbove, 1.5, DASHES),
  ];
}

function buildTriangle({backTop, backBottom, front, lower, isCut}, {fma, fmia, impa}, {palette, t}) {
  const nameStyle = {fontSize: 11, fontWeight: 600, fill: palette.primary};
  const captionStyle = {fontSize: 10, fontWeight: 500, textAnchor: 'middle', fill: palette.textSecondary};
  const planePoint = interpolatePoints(backBottom, lower, 0.7);
  const frontAngles = [
    [backTop, front, lower],
    [front, lower, backBottom],
  ];
  return [
    {type: 'path', d: buildPolygonData([backTop, front, lower, backBottom]), fill: palette.primaryContainer},
    ...buildAngleSectors(frontAngles, 18, palette),
    ...buildAngleSectors(isCut ? [] : [[front, backTop, lower]], 42, palette),
    ...buildLines([[backTop, front, lower, backBottom]], palette.primary, 2),
    createText(`FMA ${fma.valueText}`, {x: backTop.x, y: backTop.y - 11}, nameStyle),
    createText(`FMIA ${fmia.valueText}`, {x: front.x, y: front.y - 11}, {...nameStyle, textAnchor: 'end'}),
    createText(`IMPA ${impa.valueText}`, {x: lower.x + 4, y: lower.y + 12}, {...nameStyle, textAnchor: 'end'}),
    createText(t('figures.frankfort'), {x: (backTop.x + front.x) / 2, y: front.y - 11}, captionStyle),
    createText(
      t('figures.tweedTriangle.mandibularPlane'),
      {x: planePoint.x, y: planePoint.y + 13},
      {...captionStyle, textAnchor: 'end'},
    ),
  ];
}

/** Draws the triangle from the patient's angles, with the lower incisor and its target axis. */
function buildFigure({fma, fmia, impa, uprighting, targetText}, {width, palette, t}) {
  const column = centerColumn(width, MAX_WIDTH);
  const drawnFmia = clampNumber(fmia.value, DRAWN_FMIA.min, DRAWN_FMIA.max);
  const triangle = layOutTriangle(clampNumber(fma.value, DRAWN_FMA.min, DRAWN_FMA.max), drawnFmia, column);
  const legendItems = [
    {label: t('figures.tweedTriangle.targetAxis', {target: targetText}), stroke: palette.flagAbove, ...DASHES},
  ];
  const legend = buildLegend(legendItems, {...column, top: triangle.lower.y + MARGINS.bottom, palette});
  const rows = [fma, impa, fmia];
  const tiles = buildValueTiles(rows, {...column, top: legend.bottom + 8, palette});
  return {
    shapes: [
      ...buildTriangle(triangle, {fma, fmia, impa}, {palette, t}),
      ...buildIncisor(triangle, drawnFmia, uprighting, palette),
      ...legend.shapes,
      ...tiles.shapes,
    ],
    height: tiles.bottom,
    description: t('figures.tweedTriangle.description', {rows: describeRows(rows, t), target: targetText}),
    caption: t('figures.tweedTriangle.caption'),
  };
}

export const tweedTriangle = {buildFigure, buildOverlay, listCorners, alignDrawing};
