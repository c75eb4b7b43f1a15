import systemSketches from '../../json/systemSketches.json';
import {ATLAS_CROPS, getCropAround} from '../core/anatomy/sketchView';
import {intersectLines} from '../core/geometry/lines';
import {measureDistance} from '../core/geometry/vectors';
import {ATLAS_CASE} from './anatomy';
import {getConstructedPoint} from './landmarks';
import {getConstructedPoints, getMeasurement, getMeasurementGeometry} from './measurements';

const DEFAULT_MEASUREMENT_COUNT = 3;
const SAME_POINT_TOLERANCE_MM = 0.01;
const SIGNATURE_ANGLE_RADIUS_MM = 25;

const getAtlasGeometry = (measurementId) => getMeasurementGeometry(measurementId, ATLAS_CASE);

/** Returns the atlas position of a placed or constructed point. */
export function getAtlasPoint(code) {
  return ATLAS_CASE.points[code] ?? getConstructedPoints(ATLAS_CASE)[code];
}

/** Returns the atlas position of a `vertex`: a point's code, or the intersection of two lines, each a pair of codes. */
function getVertex(vertex) {
  if (!Array.isArray(vertex)) {
    return getAtlasPoint(vertex);
  }
  return intersectLines(...vertex.map(([from, to]) => ({start: getAtlasPoint(from), end: getAtlasPoint(to)})));
}

function toSegments(polyline, kind) {
  const points = polyline.map(getVertex);
  return points.slice(1).map((end, index) => ({start: points[index], end, kind}));
}

/**
 * Returns the signature sketch of `system`: either `{chart}`, or `{geometry, crop, landmarkCodes}` on the atlas. Its
 * entry in json/systemSketches.json combines whole measurements, the arcs of others, polylines, a polygon and points.
 * A system with no entry is sketched by the first measurements of its diagram.
 */
export function getSystemSketch(system) {
  const defaultSketch = {measurementIds: system.diagram.measurementIds.slice(0, DEFAULT_MEASUREMENT_COUNT)};
  const {chart, crop = 'face', polygon, ...parts} = systemSketches[system.id] ?? defaultSketch;
  if (chart) {
    return {chart};
  }
  const {measurementIds = [], arcMeasurementIds = [], lines = [], dashedLines = [], points = []} = parts;
  const allMeasurementIds = [...measurementIds, ...arcMeasurementIds];
  const arcs = allMeasurementIds.flatMap((id) => getAtlasGeometry(id).arcs);
  return {
    geometry: {
      lines: [
        ...measurementIds.flatMap((id) => getAtlasGeometry(id).lines),
        ...lines.flatMap((polyline) => toSegments(polyline, 'segment')),
        ...dashedLines.flatMap((polyline) => toSegments(polyline, 'extension')),
      ],
      arcs: arcs.map((arc) => (arc.kind === 'angle' ? {...arc, radius: SIGNATURE_ANGLE_RADIUS_MM} : arc)),
      polygons: polygon ? [polygon.map(getVertex)] : [],
      points: points.map(getAtlasPoint),
    },
    crop: ATLAS_CROPS[crop],
    landmarkCodes: allMeasurementIds.flatMap((id) => getMeasurement(id).landmarkCodes),
  };
}

/** Returns `{geometry, crop, landmarkCodes}` for a measurement on the atlas. A typed value has an empty geometry. */
export function getMeasurementSketch(measurementId) {
  const geometry = getAtlasGeometry(measurementId);
  if (!geometry) {
    return {geometry: {}, crop: ATLAS_CROPS.face, landmarkCodes: []};
  }
  const vertices = geometry.arcs.filter(({kind}) => kind === 'angle').map(({center}) => center);
  return {
    geometry,
    crop: getCropAround([...geometry.points, ...geometry.feet, ...vertices], {marginMm: 12, minSizeMm: 60}),
    landmarkCodes: getMeasurement(measurementId).landmarkCodes,
  };
}

/** Returns `{crop, landmarkCodes}` for the constructed point `code` among the landmarks behind it. */
export function getConstructionSketch(code) {
  const {landmarkCodes} = getConstructedPoint(code);
  return {crop: getCropAround([...landmarkCodes, code].map(getAtlasPoint)), landmarkCodes};
}

/** Returns whether the measurement is drawn through the constructed point `code`, or on an arc around it. */
export function usesConstructedPoint(measurementId, code) {
  const {points = [], arcs = []} = getAtlasGeometry(measurementId) ?? {};
  const isCenteredOnPoint = ({kind, center}) =>
    kind === 'curve' && measureDistance(center, getAtlasPoint(code)) < SAME_POINT_TOLERANCE_MM;
  return points.some((point) => point.code === code) || arcs.some(isCenteredOnPoint);
}
