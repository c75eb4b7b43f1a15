import {findMidpoint} from '../../geometry/vectors';
import {createText} from '../shapes';
import {buildLines, buildRowLabel, buildValueTiles, centerColumn, DASHES, describeRows} from './figureParts';
import {
  buildBoneBackdrop,
  buildCornerRings,
  buildPolygonShape,
  buildPolygonTint,
  createBackdropFrame,
} from './polygonParts';

const MAX_WIDTH = 440;
const SIDE_LABELS_MIN_WIDTH = 300;
const MARGINS = {top: 0, right: 76, bottom: 18, left: 0};
const HEIGHT_PER_WIDTH = 0.95;
const POINT_CODES = ['Po', 'N', 'Co', 'A', 'ANS', 'Pog', 'Gn', 'Me'];

/** Draws Frankfort and the perpendicular, with the offsets of A and Pog from it labelled in the right margin. */
function buildPerpendicular({Po, N, A, ANS, Pog, Me}, rows, {palette, t}) {
  const labelX = Math.max(N.x, A.x, ANS.x, Pog.x) + 12;
  const captionStyle = {fontSize: 10, fontWeight: 500, fill: palette.textSecondary};
  const offsets = [A, Pog].map((point) => [point, {x: N.x, y: point.y}]);
  return [
    ...buildLines([[Po, {x: N.x + 8, y: Po.y}]], palette.textSecondary, 1),
    ...buildLines([[N, {x: N.x, y: Me.y + 2}]], palette.textPrimary, 1.3, DASHES),
    ...buildLines(offsets, palette.textPrimary, 2.5),
    createText(t('figures.frankfort'), {x: (Po.x + N.x) / 2, y: Po.y - 9}, {...captionStyle, textAnchor: 'middle'}),
    ...buildRowLabel(rows.aToNasionPerpendicular, {x: labelX, y: A.y + 14}, {textAnchor: 'start', palette}),
    ...buildRowLabel(rows.pogToNasionPerpendicular, {x: labelX, y: Pog.y}, {textAnchor: 'start', palette}),
  ];
}

function buildTriangle({N, Co, A, ANS, Pog, Gn, Me}, palette) {
  const codeStyle = {fontSize: 11, fontWeight: 600, textAnchor: 'middle', fill: palette.primary};
  const buildCode = (code, {x, y}, dx, dy) => createText(code, {x: x + dx, y: y + dy}, codeStyle);
  return [
    ...buildLines([[ANS, Me]], palette.textSecondary, 2),
    ...buildCornerRings([N, Co, A, ANS, Pog, Gn, Me], palette),
    buildCode('N', N, -12, 0),
    buildCode('Co', Co, -5, 15),
    buildCode('A', A, -13, 7),
    buildCode('ANS', {x: Math.max(ANS.x, N.x), y: ANS.y}, 19, -8),
    buildCode('Gn', Gn, 3, 17),
    buildCode('Me', Me, -17, 4),
  ];
}

function buildSideLabels({Po, N, Co, A, Gn}, rows, palette) {
  const mandiblePoint = findMidpoint(Co, Gn);
  return [
    ...buildRowLabel(
      {...rows.midfacialLength, flag: 'none'},
      {x: Math.min(N.x, A.x) - 7, y: Po.y + (A.y - Po.y) * 0.36},
      {textAnchor: 'end', palette},
    ),
    ...buildRowLabel(
      {...rows.mandibularLength, flag: 'none'},
      {x: mandiblePoint.x - 4, y: mandiblePoint.y + 18},
      {textAnchor: 'end', palette},
    ),
  ];
}

/** Draws the patient's jaw lengths and nasion perpendicular with Frankfort level, above the ranges of the lengths. */
function buildFigure({anatomy, rows}, {width, palette, t}) {
  const column = centerColumn(width, MAX_WIDTH);
  const frame = createBackdropFrame(column, MARGINS, HEIGHT_PER_WIDTH);
  const {Po, Or} = anatomy.getPoints();
  const backdrop = buildBoneBackdrop(anatomy, {codes: POINT_CODES, levelLine: {start: Po, end: Or}, frame, palette});
  const {points} = backdrop;
  const lengthRows = [rows.midfacialLength, rows.mandibularLength, rows.lowerAnteriorFacialHeight];
  const tiles = buildValueTiles(lengthRows, {...column, top: backdrop.bottom + MARGINS.bottom, palette});
  return {
    shapes: [
      ...backdrop.shapes,
      buildPolygonShape([points.Co, points.A, points.Gn], palette),
      ...buildPerpendicular(points, rows, {palette, t}),
      ...buildTriangle(points, palette),
      ...(column.width >= SIDE_LABELS_MIN_WIDTH ? buildSideLabels(points, rows, palette) : []),
      ...tiles.shapes,
    ],
    height: tiles.bottom,
    description: describeRows(Object.values(rows), t),
    caption: t('figures.mcnamaraTriangle.caption'),
  };
}

function buildOverlay({anatomy}, {toView, palette}) {
  const {Co, A, Gn} = anatomy.getPoints();
  return [buildPolygonTint([Co, A, Gn].map(toView), palette)];
}

export const mcnamaraTriangle = {buildFigure, buildOverlay};
