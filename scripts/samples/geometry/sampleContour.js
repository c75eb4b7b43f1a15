import {evaluateCurve, getCurves} from '../../../js/core/anatomy/spline';
import {measureDistance} from '../../../js/core/geometry/vectors';
import {interpolateNumber, smoothStep} from '../raster/profiles';
import {parsePath} from './parsePath';

/** The approximate distance in mm between consecutive points of a contour. */
export const CONTOUR_STEP = 0.1;
const OVERSAMPLING = 3;

function sampleCurve(curve) {
  const {start, end} = curve;
  const stepCount = Math.ceil((OVERSAMPLING * measureDistance(start, end)) / CONTOUR_STEP);
  const points = [];
  for (let step = 0; step < stepCount; step++) {
    const {x, y} = evaluateCurve(curve, step / stepCount);
    // A Bézier curve does not advance at constant speed, so points are chosen by distance.
    if (step === 0 || measureDistance({x, y}, points.at(-1)) > 0.85 * CONTOUR_STEP) {
      const blend = smoothStep(0, stepCount, step);
      const weight = interpolateNumber(start.weight, end.weight, blend);
      points.push({x, y, weight, edgeWeight: interpolateNumber(start.edgeWeight, end.edgeWeight, blend)});
    }
  }
  return points;
}

/** Returns `layer` with `points`: the dense contour of its path, whose nodes `moveNodes` may move first. */
export function traceLayer(layer, moveNodes = (nodes) => nodes) {
  const nodes = moveNodes(parsePath(layer.path, layer));
  const isClosed = layer.type === 'solid';
  const points = getCurves({nodes, isClosed}).flatMap(sampleCurve);
  return {...layer, points: isClosed ? points : [...points, nodes.at(-1)]};
}
