import {estimatePosition} from './estimatePosition';

// 64 mm fills a phone of 390 points at just over 6 points per millimetre.
const REGION_SIZE_MM = 64;
// The atlas is a large adult: the average head in the evaluation data has this share of its size.
const AVERAGE_HEAD_SCALE = 0.94;
const MAX_CALIBRATION_RATIO = 1.5;

/** A calibration that gives the head an impossible size is ignored, so that the region stays useful. */
function getPxPerMm(tracing, mmPerPx) {
  const estimatedPxPerMm = tracing.pxPerMm / AVERAGE_HEAD_SCALE;
  const ratio = estimatedPxPerMm * (mmPerPx ?? 0);
  return ratio > 1 / MAX_CALIBRATION_RATIO && ratio < MAX_CALIBRATION_RATIO ? 1 / mmPerPx : estimatedPxPerMm;
}

/** Returns the image square `{x, y, width, height}` in which the inspected `tracing` puts the landmark `code`. */
export function predictRegion(atlas, tracing, code, mmPerPx) {
  const center = tracing.toImage(estimatePosition(atlas, code, tracing.positions));
  const size = REGION_SIZE_MM * getPxPerMm(tracing, mmPerPx);
  return {x: center.x - size / 2, y: center.y - size / 2, width: size, height: size};
}
