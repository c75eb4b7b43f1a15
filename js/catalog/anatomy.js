import atlasDefinition from '../../json/anatomy/atlas.json';
import {createAtlas} from '../core/anatomy/createAtlas';
import {fitStructures} from '../core/anatomy/fitStructures';
import {inspectTracing} from '../core/anatomy/inspectTracing';
import {predictRegion} from '../core/anatomy/predictRegion';
import {LANDMARKS} from './landmarks';

export {checkCalibration} from '../core/anatomy/checkCalibration';

export const ATLAS = createAtlas(atlasDefinition, LANDMARKS);

/** The atlas as a case that the measurement engine accepts. One pixel is one millimetre. */
export const ATLAS_CASE = {points: ATLAS.points, mmPerPx: 1, isNaturalHeadPosition: true};

// A screen asks several questions about the same `points`, which are never changed in place.
const tracingByPoints = new WeakMap();
const outlineByPoints = new WeakMap();

function getTracing(points) {
  if (!tracingByPoints.has(points)) {
    tracingByPoints.set(points, inspectTracing(ATLAS, points));
  }
  return tracingByPoints.get(points);
}

/**
 * Returns the image square `{x, y, width, height}`, 64 mm wide, around the expected position of the landmark `code`.
 * Returns null with fewer than two distinct points. `mmPerPx` may be null.
 */
export function predictLandmarkRegion(code, points, mmPerPx) {
  const tracing = getTracing(points);
  return tracing && predictRegion(ATLAS, tracing, code, mmPerPx);
}

/** Returns the codes of the anatomically implausible `points` in prompt order. The head's size does not matter. */
export function findSuspectLandmarks(points) {
  const tracing = getTracing(points);
  if (tracing) {
    return tracing.suspectCodes;
  }
  const coincidentCodes = ATLAS.codes.filter((code) => points[code]);
  return coincidentCodes.length > 1 ? coincidentCodes : [];
}

/** Returns whether `points` face left. Two points are enough, on the assumption that the head is upright. */
export function isTracingMirrored(points) {
  return getTracing(points)?.isMirrored ?? false;
}

/**
 * Returns the atlas's structures fitted to `points`, in image pixels and in drawing order; none with fewer than two
 * distinct points. The outline passes through every point that is not suspect.
 */
export function fitOutline(points) {
  if (!outlineByPoints.has(points)) {
    const tracing = getTracing(points);
    outlineByPoints.set(points, tracing ? fitStructures(ATLAS, tracing) : []);
  }
  return outlineByPoints.get(points);
}
