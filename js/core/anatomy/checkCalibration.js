import {measureDistance} from '../geometry/vectors';

const SELLA_NASION_RANGE_MM = {min: 50, max: 90};

/**
 * Returns `{sellaNasionMm, reason: 'tooShort' | 'tooLong'}` when `mmPerPx` gives S–N an implausible length.
 * Returns null when the length is plausible or unknown.
 */
export function checkCalibration(points, mmPerPx) {
  if (!points.S || !points.N || !mmPerPx) {
    return null;
  }
  const sellaNasionMm = measureDistance(points.S, points.N) * mmPerPx;
  if (sellaNasionMm < SELLA_NASION_RANGE_MM.min) {
    return {sellaNasionMm, reason: 'tooShort'};
  }
  return sellaNasionMm > SELLA_NASION_RANGE_MM.max ? {sellaNasionMm, reason: 'tooLong'} : null;
}
