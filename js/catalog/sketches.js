import systemSketches from '../../json/systemSketches.json';
import {ATLAS_CROPS, getCropAround} from '../core/anatomy/sketchView';
import {ATLAS_CASE} from './anatomy';
import {getConstructedPoint} from './landmarks';
import {getConstructedPoints, getMeasurement, getMeasurementGeometry} from './measurements';

const DEFAULT_MEASUREMENT_COUNT = 3;

const getAtlasGeometry = (measurementId) => getMeasurementGeometry(measurementId, ATLAS_CASE);

function getAtlasPoint(code) {
  return ATLAS_CASE.points[code] ?? getConstructedPoints(ATLAS_CASE)[code];
}

/**
 * Returns the signature sketch of `system`: either `{chart}`, or `{geometry, crop, landmarkCodes}` on the atlas. A system
 * with no entry in json/systemSketches.json is sketched by the first measurements of its diagram.
 */
export function getSystemSketch(system) {
  const defaultSketch = {measurementIds: system.diagram.measurementIds.slice(0, DEFAULT_MEASUREMENT_COUNT)};
  const sketch = systemSketches[system.id] ?? defaultSketch;
  const {chart, measurementIds = [], polygonCodes, lineCodes = [], crop = 'face'} = sketch;
  if (chart) {
    return {chart};
  }
  const parts = measurementIds.map(getAtlasGeometry).filter(Boolean);
  const extraLines = lineCodes.map(([from, to]) => ({start: getAtlasPoint(from), end: getAtlasPoint(to)}));
  return {
    geometry: {
      lines: [...parts.flatMap(({lines}) => lines), ...extraLines],
      arcs: parts.flatMap(({arcs}) => arcs),
      polygons: polygonCodes ? [polygonCodes.map(getAtlasPoint)] : [],
    },
    crop: ATLAS_CROPS[crop],
    landmarkCodes: measurementIds.flatMap((id) => getMeasurement(id).landmarkCodes),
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

/** Returns `{geometry, crop, landmarkCodes, point}` for the constructed point `code` among the landmarks behind it. */
export function getConstructionSketch(code) {
  const {landmarkCodes} = getConstructedPoint(code);
  const points = landmarkCodes.map(getAtlasPoint);
  const point = getAtlasPoint(code);
  return {geometry: {points}, crop: getCropAround([...points, point]), landmarkCodes, point};
}

/** Returns whether the measurement is drawn through the constructed point `code`. */
export function usesConstructedPoint(measurementId, code) {
  return getAtlasGeometry(measurementId)?.points.some((point) => point.code === code) ?? false;
}
