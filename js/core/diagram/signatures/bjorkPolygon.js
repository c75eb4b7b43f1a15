import {createLine} from '../../geometry/lines';
import {clampNumber} from '../../geometry/scalars';
import {findMidpoint, interpolatePoints, rotateVector, subtractVectors} from '../../geometry/vectors';
import {createText, formatPoint} from '../shapes';
import {
  buildCasedMark,
  buildFlaggedValue,
  buildLines,
  buildRowLabel,
  centerColumn,
  DASHES,
  describeRows,
} from './figureParts';
import {
  buildAngleSectors,
  buildBoneBackdrop,
  createBackdropFrame,
  buildCornerRings,
  buildPolygonShape,
  buildPolygonTint,
} from './polygonParts';

const MAX_WIDTH = 440;
const MARGINS = {top: 12, right: 42, bottom: 14, left: 54};
const HEIGHT_PER_WIDTH = 0.9;
// S–N rises towards the front by about this much when the head is level.
const CRANIAL_BASE_ANGLE = 7;
const CORNER_CODES = ['N', 'S', 'Ar', 'GoC', 'Me'];
const RATIO_SCALE = {min: 50, max: 76, height: 84};

function getLevelLine(anatomy) {
  const {S, N} = anatomy.getPoints();
  const rotation = anatomy.isFacingLeft() ? -CRANIAL_BASE_ANGLE : CRANIAL_BASE_ANGLE;
  return createLine(S, rotateVector(subtractVectors(N, S), rotation));
}

function buildLengthLabels({N, S, Ar, GoC, Me}, rows, palette) {
  const buildLabel = ({value, valueText}, side, [dx, dy], textAnchor) => {
    const {x, y} = findMidpoint(...side);
    const style = {fontSize: 10, fontWeight: 500, textAnchor, fill: palette.textSecondary};
    return value === null ? [] : [createText(valueText, {x: x + dx, y: y + dy}, style)];
  };
  return [
    ...buildLabel(rows.anteriorCranialBaseLength, [S, N], [0, -12], 'middle'),
    ...buildLabel(rows.posteriorCranialBaseLength, [S, Ar], [-8, 2], 'end'),
    ...buildLabel(rows.ramusHeight, [Ar, GoC], [-7, 2], 'end'),
    ...buildLabel(rows.mandibularBodyLength, [GoC, Me], [0, 15], 'end'),
    ...buildLabel(rows.anteriorFacialHeight, [N, Me], [6, 0], 'start'),
  ];
}

function buildPolygon(corners, rows, {palette, t}) {
  const {N, S, Ar, GoC, Me} = corners;
  const cornerList = Object.values(corners);
  const angles = [0, 1, 2].map((index) => cornerList.slice(index, index + 3));
  const buildAngleLabel = (row, {x, y}, dy) => buildRowLabel(row, {x: x - 9, y: y + dy}, {textAnchor: 'end', palette});
  const codeStyle = {fontSize: 11, fontWeight: 600, fill: palette.primary};
  return [
    buildPolygonShape(cornerList, palette),
    ...buildAngleSectors(angles, 18, palette),
    ...buildLines([[S, GoC, N]], palette.primary, 1, {...DASHES, strokeOpacity: 0.7}),
    ...buildCornerRings(cornerList, palette),
    ...buildAngleLabel({...rows.saddleAngle, shortName: t('figures.bjorkPolygon.saddle')}, S, -12),
    ...buildAngleLabel(
      {...rows.articularAngle, shortName: t('figures.bjorkPolygon.articular')},
      {x: Ar.x + 3, y: Ar.y},
      3,
    ),
    ...buildAngleLabel({...rows.gonialAngle, shortName: t('figures.bjorkPolygon.gonial')}, GoC, 12),
    createText('N', {x: N.x + 8, y: N.y - 5}, codeStyle),
    createText('Me', {x: Me.x + 8, y: Me.y + 5}, codeStyle),
    ...buildLengthLabels(corners, rows, palette),
    ...buildRowLabel(
      {...rows.bjorkSum, shortName: t('figures.bjorkPolygon.sum')},
      interpolatePoints(findMidpoint(N, Me), GoC, 0.3),
      {palette},
    ),
  ];
}

/** Returns the path of the chin from `start`: down and back when `side` is −1, and down and forward when it is 1. */
function buildGrowthArrow(start, side, palette) {
  const formatOffset = (dx, dy) => formatPoint({x: start.x + side * dx, y: start.y + dy});
  const d = `M${formatOffset(-4, 0)}Q${formatOffset(-4, 9)} ${formatOffset(9, 9)}M${formatOffset(5, 5.5)}L${formatOffset(9, 9)}L${formatOffset(5, 12.5)}`;
  return [{type: 'path', d, stroke: palette.textSecondary, strokeWidth: 1.3, strokeLinecap: 'round'}];
}

/** Draws the height ratio on a scale whose three zones are the directions of growth. */
function buildRatioScale(row, {left, width, top, palette, t}) {
  const {min, max} = RATIO_SCALE;
  const toX = (ratio) => left + ((clampNumber(ratio, min, max) - min) / (max - min)) * width;
  const y = top + 44;
  const markX = clampNumber(toX(row.value), left + 7, left + width - 7);
  const captionStyle = {fontSize: 10, fontWeight: 500, fill: palette.textSecondary};
  const neutralX = toX(row.norm.mean);
  return [
    createText(
      t('figures.bjorkPolygon.heightRatio'),
      {x: left, y: top + 6},
      {...captionStyle, fontSize: 11, fontWeight: 600},
    ),
    {type: 'rect', x: left, y: y - 5, width, height: 10, rx: 5, fill: palette.outerBand},
    {
      type: 'rect',
      x: toX(row.norm.min),
      y: y - 5,
      width: toX(row.norm.max) - toX(row.norm.min),
      height: 10,
      fill: palette.innerBand,
    },
    ...buildCasedMark(row.flag, {center: {x: markX, y}, size: 13, palette}),
    ...buildFlaggedValue(
      {...row, flag: 'none'},
      {x: clampNumber(markX, left + 22, left + width - 22), y: y - 18},
      {palette},
    ),
    ...buildGrowthArrow({x: left + 26, y: y + 26}, -1, palette),
    ...buildGrowthArrow({x: left + width - 34, y: y + 26}, 1, palette),
    createText(t('figures.bjorkPolygon.clockwise'), {x: left, y: y + 17}, captionStyle),
    createText(t('figures.bjorkPolygon.neutral'), {x: neutralX, y: y + 17}, {...captionStyle, textAnchor: 'middle'}),
    createText(row.norm.text, {x: neutralX, y: y + 31}, {...captionStyle, fontWeight: 400, textAnchor: 'middle'}),
    createText(
      t('figures.bjorkPolygon.anticlockwise'),
      {x: left + width, y: y + 17},
      {...captionStyle, textAnchor: 'end'},
    ),
  ];
}

/** Draws the patient's polygon facing right, with its angles and sides, above the scale of the height ratio. */
function buildFigure({anatomy, rows}, {width, palette, t}) {
  const column = centerColumn(width, MAX_WIDTH);
  const frame = createBackdropFrame(column, MARGINS, HEIGHT_PER_WIDTH);
  const backdrop = buildBoneBackdrop(anatomy, {codes: CORNER_CODES, levelLine: getLevelLine(anatomy), frame, palette});
  const scaleTop = backdrop.bottom + MARGINS.bottom;
  return {
    shapes: [
      ...backdrop.shapes,
      ...buildPolygon(backdrop.points, rows, {palette, t}),
      ...buildRatioScale(rows.jarabakRatio, {...column, top: scaleTop, palette, t}),
    ],
    height: scaleTop + RATIO_SCALE.height,
    description: describeRows(Object.values(rows), t),
    caption: t('figures.bjorkPolygon.caption'),
  };
}

function buildOverlay({anatomy}, {toView, palette}) {
  const points = anatomy.getPoints();
  return [
    buildPolygonTint(
      CORNER_CODES.map((code) => toView(points[code])),
      palette,
    ),
  ];
}

export const bjorkPolygon = {buildFigure, buildOverlay};
