import {createLine, getDirection, intersectLines, measureProjection, projectOntoLine} from '../../geometry/lines';
import {
  addScaledVector,
  findMidpoint,
  interpolatePoints,
  measureLength,
  rotateQuarterTurn,
  subtractVectors,
} from '../../geometry/vectors';
import {buildFaceFigure, findOutlinePoints} from '../faceFigure';
import {buildPolygonData} from '../shapes';
import {getTracingStyles} from '../tracingStyles';
import {buildImageLines, describeRows} from './figureParts';
import {buildValueList, toListItems} from './valueList';

// In lengths of the palate. A frame whose planes meet further back than this is cut off.
const MAX_FRAME_DEPTH = 2.8;
const TICK_LENGTH = 0.05;
const TOOTH_AXIS_CODES = [
  ['U1A', 'U1T'],
  ['L1A', 'L1T'],
  ['U6A', 'U6Mid'],
  ['L6A', 'L6Mid'],
];
const TICK_NAMES = {A: 'A′', U6M: '6′', Tub: 'P′'};
const DRAWN_ANGLE_IDS = ['abToMandibularPlane', 'apdi'];

/** Returns the corners of the frame, the occlusal plane across it, the tooth axes and the ticks, in image pixels. */
function constructFrame(points) {
  const {PNS, ANS, GoInf, Me, A, B, U6C, U1T} = points;
  const palatalPlane = {start: PNS, end: ANS};
  const mandibularPlane = {start: GoInf, end: Me};
  const forward = getDirection(palatalPlane);
  const upperFront = intersectLines(palatalPlane, {start: A, end: B}) ?? ANS;
  const lowerFront = intersectLines(mandibularPlane, {start: A, end: B}) ?? Me;
  const apex = intersectLines(palatalPlane, mandibularPlane);
  const apexDepth = apex ? measureProjection(subtractVectors(upperFront, apex), forward) / measureLength(forward) : 0;
  const depth = apexDepth > 0 ? Math.min(apexDepth, MAX_FRAME_DEPTH) : MAX_FRAME_DEPTH;
  const upperRear = addScaledVector(upperFront, forward, -depth);
  const across = rotateQuarterTurn(forward);
  const lowerRear = intersectLines(mandibularPlane, createLine(upperRear, across)) ?? GoInf;
  const occlusalRear = projectOntoLine(findMidpoint(upperRear, PNS), {start: U6C, end: U1T});
  const ticks = Object.keys(TICK_NAMES)
    .filter((code) => points[code])
    .map((code) => ({text: TICK_NAMES[code], point: projectOntoLine(points[code], palatalPlane)}));
  return {
    palatalPlane,
    corners: [upperRear, upperFront, lowerFront, lowerRear],
    occlusalPlane: [occlusalRear, U1T],
    toothAxes: TOOTH_AXIS_CODES.map((codes) => codes.map((code) => points[code])).filter((ends) => ends.every(Boolean)),
    ticks,
    tickLines: ticks.map(({point}) =>
      [-TICK_LENGTH, TICK_LENGTH].map((factor) => addScaledVector(point, across, factor)),
    ),
  };
}

function drawFrame({corners, occlusalPlane, toothAxes, tickLines}, {toView, palette}) {
  const styles = getTracingStyles(palette);
  const frameStyle = {...styles.line, stroke: palette.primary, strokeWidth: 1.6};
  return [
    {type: 'path', d: buildPolygonData(corners.map(toView)), ...styles.sector, fillOpacity: 0.12},
    ...buildImageLines([corners, ...tickLines], toView, frameStyle),
    ...buildImageLines(toothAxes, toView, {...styles.extension, stroke: palette.textPrimary}),
    ...buildImageLines([occlusalPlane], toView, {...frameStyle, stroke: palette.flagAbove, strokeWidth: 2.4}),
  ];
}

const buildOverlay = ({anatomy}, view) => drawFrame(constructFrame(anatomy.getPoints()), view);

/** Draws the shaded denture frame with the occlusal plane through it, and lists its values. */
function buildFigure({anatomy, rows}, options) {
  const {t} = options;
  const points = anatomy.getPoints();
  const frame = constructFrame(points);
  const [upperRear, upperFront, lowerFront, lowerRear] = frame.corners;
  const items = toListItems(Object.values(rows), 'shortName');
  const face = {
    anatomy,
    levelLine: frame.palatalPlane,
    framePoints: [...frame.corners, ...findOutlinePoints(anatomy, ['Or', 'Po', 'Prn', 'SoftPog', 'Me'])],
    measurements: DRAWN_ANGLE_IDS.map((measurementId) => ({measurementId, label: rows[measurementId].valueText})),
    markers: ['A', 'B'].map((code) => ({text: code, point: points[code]})),
    tags: [
      ...frame.ticks,
      {text: t('figures.dentureFrame.palatalPlane'), point: interpolatePoints(upperRear, upperFront, 0.3)},
      {text: t('figures.dentureFrame.mandibularPlane'), point: interpolatePoints(lowerRear, lowerFront, 0.5)},
      {text: t('figures.dentureFrame.occlusalPlane'), point: interpolatePoints(...frame.occlusalPlane, 0.3)},
    ],
    guides: [frame.corners, frame.occlusalPlane, ...frame.tickLines],
    buildConstruction: (view) => drawFrame(frame, view),
  };
  return {
    ...buildFaceFigure(face, (listFrame) => buildValueList(items, listFrame), options),
    description: t('figures.dentureFrame.description', {rows: describeRows(Object.values(rows), t)}),
    caption: t('figures.dentureFrame.caption'),
  };
}

const listCorners = ({anatomy}) => constructFrame(anatomy.getPoints()).corners;

export const dentureFrame = {buildFigure, buildOverlay, listCorners};
