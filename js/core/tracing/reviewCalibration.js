import {measureDistance} from '../geometry/vectors';

const MIN_SPAN_PX = 200;
// A lateral cephalogram shows at least the face, and its largest films are about 30 cm long.
const IMAGE_LENGTH_RANGE_MM = {min: 100, max: 500};

/**
 * Returns what is doubtful about a calibration, or null: `{reason: 'imageSize', imageLengthMm}` when the scale gives
 * the image an implausible size, else `{reason: 'shortSpan', errorPercent}` with the effect of a one-pixel error.
 */
export function reviewCalibration([start, end], mmPerPx, {widthPx, heightPx}) {
  const imageLengthMm = Math.max(widthPx, heightPx) * mmPerPx;
  if (imageLengthMm < IMAGE_LENGTH_RANGE_MM.min || imageLengthMm > IMAGE_LENGTH_RANGE_MM.max) {
    return {reason: 'imageSize', imageLengthMm};
  }
  const spanPx = measureDistance(start, end);
  return spanPx < MIN_SPAN_PX ? {reason: 'shortSpan', errorPercent: 100 / spanPx} : null;
}
