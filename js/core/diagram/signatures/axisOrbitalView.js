import {findPointOnCircle, measureHeading} from '../../geometry/angles';
import {projectOntoLine} from '../../geometry/lines';
import {
  addScaledVector,
  interpolatePoints,
  measureDistance,
  normalizeVector,
  rotateVector,
  subtractVectors,
} from '../../geometry/vectors';
import {buildFaceFigure, findOutlinePoints} from '../faceFigure';
import {buildArcData, buildPolylineData, buildSectorData, mergePaths} from '../shapes';
import {getTracingStyles} from '../tracingStyles';
import {buildValueList, describeValueList, toListItem} from '../valueList';

// As a fraction of the distance from the hinge axis to orbitale.
const SLOPE_LENGTH = 0.28;
const SLOPE_SECTOR_SHARE = 0.7;
const CURVE_STEP_COUNT = 20;
const FRAME_CODES = ['S', 'N', 'Po', 'Prn', 'SoftPog', 'SoftMe'];

const findRow = (rows, measurementId) => rows.find((row) => row.measurementId === measurementId);

/** Returns the condylar and incisal guidance slopes that are known, each as a wedge below the axis–orbital direction. */
function constructSlopes({anatomy, rows}, {CoC, Or, U1G}) {
  const forward = normalizeVector(subtractVectors(Or, CoC));
  const length = SLOPE_LENGTH * measureDistance(CoC, Or);
  const downwardSign = anatomy.isFacingLeft() ? -1 : 1;
  const slopes = [
    {row: findRow(rows, 'condylarInclination'), start: CoC},
    {row: findRow(rows, 'anteriorGuidance'), start: U1G},
  ];
  return slopes
    .filter(({row}) => row)
    .map(({row, start}) => ({
      row,
      start,
      levelEnd: addScaledVector(start, forward, length),
      end: addScaledVector(start, rotateVector(forward, downwardSign * row.value), length),
    }));
}

function toViewSector({start, levelEnd, end}, toView) {
  const center = toView(start);
  const [startAngle, endAngle] = [levelEnd, end].map((point) => measureHeading(subtractVectors(toView(point), center)));
  const sweepAngle = ((endAngle - startAngle + 540) % 360) - 180;
  return {center, radius: SLOPE_SECTOR_SHARE * measureDistance(center, toView(end)), startAngle, sweepAngle};
}

function drawSlopes(slopes, {toView, palette}) {
  const {line} = getTracingStyles(palette);
  const sectors = slopes.map((slope) => toViewSector(slope, toView));
  const listData = (getEnd) => slopes.map((slope) => buildPolylineData([slope.start, getEnd(slope)].map(toView)));
  const slopeStyle = {...line, stroke: palette.flagAbove};
  return [
    ...mergePaths(sectors.map(buildSectorData), {fill: palette.flagAbove, fillOpacity: 0.16}),
    ...mergePaths([...sectors.map(buildArcData), ...listData((slope) => slope.levelEnd)], slopeStyle),
    ...mergePaths(
      listData((slope) => slope.end),
      {...slopeStyle, strokeWidth: 2.4},
    ),
  ];
}

function sampleCurve({center, radius, startAngle, sweepAngle}) {
  const findPoint = (unused, index) =>
    findPointOnCircle(center, radius, startAngle + (sweepAngle * index) / CURVE_STEP_COUNT);
  return Array.from({length: CURVE_STEP_COUNT + 1}, findPoint);
}

/** Draws the curve of Spee and the guidance slopes. */
function buildOverlay(signature, view) {
  const {anatomy} = signature;
  const {toView, palette} = view;
  const points = anatomy.getPoints();
  const curveData = (anatomy.getGeometry('speeRadius')?.arcs ?? []).map((arc) =>
    buildPolylineData(sampleCurve(arc).map(toView)),
  );
  return [
    ...mergePaths(curveData, {...getTracingStyles(palette).extension, stroke: palette.primary, strokeWidth: 1.5}),
    ...drawSlopes(constructSlopes(signature, points), view),
  ];
}

/** Draws the tracing with the axis–orbital plane level, and lists the values that relate the teeth to the joint. */
function buildFigure(signature, options) {
  const {anatomy, rows} = signature;
  const points = anatomy.getPoints();
  const {CoC, Or, L6DC, L1T} = points;
  const axisOrbitalPlane = [interpolatePoints(CoC, Or, -0.15), interpolatePoints(CoC, Or, 1.45)];
  const occlusalPlane = [projectOntoLine(CoC, {start: L6DC, end: L1T}), interpolatePoints(L6DC, L1T, 1.3)];
  const slopes = constructSlopes(signature, points);
  const labelRow = (measurementId, prefix = '') => {
    const row = findRow(rows, measurementId);
    return row ? [{measurementId, label: prefix + row.valueText}] : [];
  };
  const drawPlanes = ({toView, palette}) =>
    mergePaths(
      [axisOrbitalPlane, occlusalPlane].map((ends) => buildPolylineData(ends.map(toView))),
      {...getTracingStyles(palette).line, stroke: palette.primary, strokeWidth: 2},
    );
  const face = {
    anatomy,
    levelLine: {start: CoC, end: Or},
    framePoints: [...axisOrbitalPlane, ...occlusalPlane, ...findOutlinePoints(anatomy, FRAME_CODES)],
    measurements: [...labelRow('axisToLowerOcclusalPlane', 'DPO '), ...labelRow('lowerFacialHeightAngle')],
    markers: ['CoC', 'Or', 'Xi'].filter((code) => points[code]).map((code) => ({text: code, point: points[code]})),
    tags: [
      ...slopes.map(({row, end}) => ({text: row.valueText, point: end})),
      {text: 'AOP', point: interpolatePoints(CoC, Or, 0.65)},
      {
        text: `OP ${findRow(rows, 'lowerOcclusalPlaneToAop').valueText}`,
        point: interpolatePoints(...occlusalPlane, 0.5),
      },
    ],
    guides: [axisOrbitalPlane, occlusalPlane, ...slopes.map(({start, end}) => [start, end])],
    buildConstruction: (view) => [...drawPlanes(view), ...buildOverlay(signature, view)],
  };
  const items = rows.map(toListItem);
  const slopeCaption = findRow(rows, 'condylarInclination')
    ? 'The wedge at the joint is the recorded condylar path.'
    : 'No condylar path has been entered.';
  const guidanceCaption = findRow(rows, 'anteriorGuidance') ? ' The wedge at the incisor is its guidance.' : '';
  return {
    ...buildFaceFigure(face, (frame) => buildValueList(items, frame), options),
    description: `The tracing with the axis–orbital plane level. ${describeValueList(items)}`,
    caption: `The head is turned so that the axis–orbital plane (AOP) is level. The dashed curve is the curve of Spee. ${slopeCaption}${guidanceCaption}`,
  };
}

export const axisOrbitalView = {buildFigure, buildOverlay};
