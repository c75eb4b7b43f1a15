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
import {buildArcData, buildSectorData, findArcPoint, mergePaths} from '../shapes';
import {getTracingStyles} from '../tracingStyles';
import {buildImageLines, describeRows} from './figureParts';
import {createAngleArc} from './polygonParts';
import {buildValueList, toListItems} from './valueList';

// As a fraction of the distance from the hinge axis to orbitale.
const SLOPE_LENGTH = 0.28;
const SLOPE_SECTOR_SHARE = 0.7;
const CURVE_STEP_COUNT = 20;
const FRAME_CODES = ['S', 'N', 'Po', 'Prn', 'SoftPog', 'SoftMe'];

const hasValue = (row) => row.value !== null;

/** Returns the condylar and incisal guidance slopes that are known, each as a wedge below the axis–orbital direction. */
function constructSlopes({anatomy, rows}, {CoC, Or, U1G}) {
  const forward = normalizeVector(subtractVectors(Or, CoC));
  const length = SLOPE_LENGTH * measureDistance(CoC, Or);
  const downwardSign = anatomy.isFacingLeft() ? -1 : 1;
  const slopes = [
    {row: rows.condylarInclination, start: CoC},
    {row: rows.anteriorGuidance, start: U1G},
  ];
  return slopes
    .filter(({row}) => hasValue(row))
    .map(({row, start}) => ({
      row,
      start,
      levelEnd: addScaledVector(start, forward, length),
      end: addScaledVector(start, rotateVector(forward, downwardSign * row.value), length),
    }));
}

function toViewSector({start, levelEnd, end}, toView) {
  const radius = SLOPE_SECTOR_SHARE * measureDistance(toView(start), toView(end));
  return createAngleArc([levelEnd, start, end].map(toView), radius);
}

function drawSlopes(slopes, {toView, palette}) {
  const sectors = slopes.map((slope) => toViewSector(slope, toView));
  const levelLines = slopes.map(({start, levelEnd}) => [start, levelEnd]);
  const slopeLines = slopes.map(({start, end}) => [start, end]);
  const slopeStyle = {...getTracingStyles(palette).line, stroke: palette.flagAbove};
  return [
    ...mergePaths(sectors.map(buildSectorData), {fill: palette.flagAbove, fillOpacity: 0.16}),
    ...mergePaths(sectors.map(buildArcData), slopeStyle),
    ...buildImageLines(levelLines, toView, slopeStyle),
    ...buildImageLines(slopeLines, toView, {...slopeStyle, strokeWidth: 2.4}),
  ];
}

function sampleCurve(arc) {
  return Array.from({length: CURVE_STEP_COUNT + 1}, (unused, index) => findArcPoint(arc, index / CURVE_STEP_COUNT));
}

/** Draws the curve of Spee and the guidance slopes. */
function buildOverlay(signature, view) {
  const {anatomy} = signature;
  const {toView, palette} = view;
  const points = anatomy.getPoints();
  const curves = (anatomy.getGeometry('speeRadius')?.arcs ?? []).map(sampleCurve);
  return [
    ...buildImageLines(curves, toView, {
      ...getTracingStyles(palette).extension,
      stroke: palette.primary,
      strokeWidth: 1.5,
    }),
    ...drawSlopes(constructSlopes(signature, points), view),
  ];
}

/** Draws the tracing with the axis–orbital plane level, and lists the values that relate the teeth to the joint. */
function buildFigure(signature, options) {
  const {anatomy, rows} = signature;
  const {t} = options;
  const points = anatomy.getPoints();
  const {CoC, Or, L6DC, L1T} = points;
  const axisOrbitalPlane = [interpolatePoints(CoC, Or, -0.15), interpolatePoints(CoC, Or, 1.45)];
  const occlusalPlane = [projectOntoLine(CoC, {start: L6DC, end: L1T}), interpolatePoints(L6DC, L1T, 1.3)];
  const slopes = constructSlopes(signature, points);
  const createRowLabel = (measurementId, formatLabel = (value) => value) =>
    hasValue(rows[measurementId]) ? [{measurementId, label: formatLabel(rows[measurementId].valueText)}] : [];
  const drawPlanes = ({toView, palette}) =>
    buildImageLines([axisOrbitalPlane, occlusalPlane], toView, {
      ...getTracingStyles(palette).line,
      stroke: palette.primary,
      strokeWidth: 2,
    });
  const face = {
    anatomy,
    levelLine: {start: CoC, end: Or},
    framePoints: [...axisOrbitalPlane, ...occlusalPlane, ...findOutlinePoints(anatomy, FRAME_CODES)],
    measurements: [
      ...createRowLabel('axisToLowerOcclusalPlane', (value) => t('figures.axisOrbitalView.planeDistance', {value})),
      ...createRowLabel('lowerFacialHeightAngle'),
    ],
    markers: ['CoC', 'Or', 'Xi'].filter((code) => points[code]).map((code) => ({text: code, point: points[code]})),
    tags: [
      ...slopes.map(({row, end}) => ({text: row.valueText, point: end})),
      {text: t('figures.axisOrbitalView.axisOrbitalPlane'), point: interpolatePoints(CoC, Or, 0.65)},
      {
        text: t('figures.axisOrbitalView.occlusalPlane', {value: rows.lowerOcclusalPlaneToAop.valueText}),
        point: interpolatePoints(...occlusalPlane, 0.5),
      },
    ],
    guides: [axisOrbitalPlane, occlusalPlane, ...slopes.map(({start, end}) => [start, end])],
    buildConstruction: (view) => [...drawPlanes(view), ...buildOverlay(signature, view)],
  };
  const items = toListItems(Object.values(rows), 'name');
  const captionSentences = [
    t('figures.axisOrbitalView.caption'),
    hasValue(rows.condylarInclination)
      ? t('figures.axisOrbitalView.condylarPath')
      : t('figures.axisOrbitalView.noCondylarPath'),
    hasValue(rows.anteriorGuidance) && t('figures.axisOrbitalView.guidance'),
  ];
  return {
    ...buildFaceFigure(face, (frame) => buildValueList(items, frame), options),
    description: t('figures.axisOrbitalView.description', {rows: describeRows(Object.values(rows), t)}),
    caption: captionSentences.filter(Boolean).join(' '),
  };
}

export const axisOrbitalView = {buildFigure, buildOverlay};
