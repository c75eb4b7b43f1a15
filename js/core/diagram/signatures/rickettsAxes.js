import {formatNumber} from '../../format/formatNumber';
import {createLine, getDirection, projectOntoLine} from '../../geometry/lines';
import {interpolatePoints, rotateQuarterTurn} from '../../geometry/vectors';
import {findRectangleCorners} from '../../sketch/listConstructionLines';
import {buildFaceFigure, findOutlinePoints} from '../faceFigure';
import {getTracingStyles} from '../tracingStyles';
import {buildImageLines} from './figureParts';
import {buildVertChart} from './vertChart';

const MARKER_CODES = ['Xi', 'Pt', 'DC', 'Pm', 'Ba', 'N', 'Po', 'Or'];
const FRAME_CODES = ['N', 'Prn', 'SoftPog', 'Me'];

/** Draws the parts of the tracing that no main measurement draws: PTV, the Xi rectangle and the occlusal plane. */
function buildOverlay({anatomy}, {toView, palette}) {
  const points = anatomy.getPoints();
  const {Po, Or, Pt, Xi, OcM, OcP, Pog, R1, R2, R3, R4} = points;
  const styles = getTracingStyles(palette);
  const frankfort = {start: Po, end: Or};
  const verticalFoot = projectOntoLine(Xi, createLine(Pt, rotateQuarterTurn(getDirection(frankfort))));
  const occlusalEnds = OcM && OcP ? [Xi, Pog].map((point) => projectOntoLine(point, {start: OcM, end: OcP})) : [null];
  const lines = [[interpolatePoints(Pt, verticalFoot, -0.3), interpolatePoints(Pt, verticalFoot, 1.2)], occlusalEnds];
  const corners = findRectangleCorners({front: R1, back: R2, top: R3, bottom: R4}, frankfort);
  const polylines = [...lines.filter((ends) => ends.every(Boolean)), [...corners, corners[0]]];
  return buildImageLines(polylines, toView, styles.extension);
}

function describeFigure({angles, vertText, facialType}, {decimalSeparator, t}) {
  const describeAngle = ({row, score}) =>
    t('figures.rickettsAxes.angle', {
      name: row.name,
      value: row.valueText,
      score: formatNumber(score, {hasPlusSign: true, decimalSeparator}),
    });
  return [t('figures.rickettsAxes.facialType', {facialType, vert: vertText}), ...angles.map(describeAngle)].join(' ');
}

/** Draws the five angles of facial type on the patient's outline, with the chart of their scores. */
function buildFigure(signature, options) {
  const {anatomy, angles} = signature;
  const {decimalSeparator, t} = options;
  const points = anatomy.getPoints();
  const face = {
    anatomy,
    levelLine: {start: points.Po, end: points.Or},
    framePoints: [points.Po, points.Ba, points.GnC, ...findOutlinePoints(anatomy, FRAME_CODES)],
    measurements: angles.map(({row}) => ({measurementId: row.measurementId, label: row.valueText})),
    markers: MARKER_CODES.map((code) => ({text: code, point: points[code]})),
    buildConstruction: (view) => buildOverlay(signature, view),
  };
  return {
    ...buildFaceFigure(face, (frame) => buildVertChart(signature, {...frame, decimalSeparator, t}), options),
    description: describeFigure(signature, options),
    caption: t('figures.rickettsAxes.caption'),
  };
}

export const rickettsAxes = {buildFigure, buildOverlay};
