// Each function returns the image rectangle that the viewer shows at one stage of practice.
import {findPointOnCircle} from '../geometry/angles';
import {createBox} from '../viewer/labelLayout';
import {getBoundingRectangle} from '../viewer/viewTransform';

const SEARCH_SIZE_MM = 72;
const MIN_SEARCH_OFFSET_MM = 8;
const MAX_SEARCH_OFFSET_MM = 22;
const FEEDBACK_MARGIN_MM = 17;
const OVERVIEW_MARGIN_MM = 12;

/** Frames the region of the landmark `code` off centre, by a random distance and direction, to hide its position. */
export function frameSearch({referencePoints, mmPerPx}, code, random) {
  const offsetMm = MIN_SEARCH_OFFSET_MM + random() * (MAX_SEARCH_OFFSET_MM - MIN_SEARCH_OFFSET_MM);
  const center = findPointOnCircle(referencePoints[code], offsetMm / mmPerPx, random() * 360);
  return createBox(center, SEARCH_SIZE_MM / mmPerPx, SEARCH_SIZE_MM / mmPerPx);
}

export function frameAttempt({mmPerPx}, {point, area}) {
  return getBoundingRectangle([area.center, point ?? area.center], FEEDBACK_MARGIN_MM / mmPerPx);
}

/** Frames the landmarks `codes` together, by default all of them. */
export function frameOverview({referencePoints, mmPerPx}, codes = Object.keys(referencePoints)) {
  const points = codes.map((code) => referencePoints[code]);
  return getBoundingRectangle(points, OVERVIEW_MARGIN_MM / mmPerPx);
}
