// Each function returns the image rectangle that the viewer shows at one stage of practice.
import {findPointOnCircle} from '../geometry/angles';
import {createBox} from '../viewer/labelLayout';
import {getBoundingRectangle} from '../viewer/viewTransform';

const SEARCH_SIZE_MM = 72;
const MIN_SEARCH_OFFSET_MM = 8;
const MAX_SEARCH_OFFSET_MM = 22;
const FEEDBACK_MARGIN_MM = 17;
const OVERVIEW_MARGIN_MM = {head: 12, landmarks: 22};
// The legend lies along the top edge of the viewer.
const LEGEND_MARGIN_MM = 20;
const TABLET_FACTOR = 1.5;

/** Frames the region of the landmark `code` off centre, by a random distance and direction, to hide its position. */
export function frameSearch({referencePoints, mmPerPx}, code, random) {
  const offsetMm = MIN_SEARCH_OFFSET_MM + random() * (MAX_SEARCH_OFFSET_MM - MIN_SEARCH_OFFSET_MM);
  const center = findPointOnCircle(referencePoints[code], offsetMm / mmPerPx, random() * 360);
  return createBox(center, SEARCH_SIZE_MM / mmPerPx, SEARCH_SIZE_MM / mmPerPx);
}

/** Widens a close-up `rectangle` on a tablet, where it would otherwise be magnified into a blur. */
export function widenForTablet({x, y, width, height}, isTablet) {
  const factor = isTablet ? TABLET_FACTOR : 1;
  return createBox({x: x + width / 2, y: y + height / 2}, width * factor, height * factor);
}

export function frameAttempt({mmPerPx}, {point, area}) {
  return getBoundingRectangle([area.center, point ?? area.center], FEEDBACK_MARGIN_MM / mmPerPx);
}

export function frameAttempts({mmPerPx}, attempts) {
  const points = attempts.map(({area}) => area.center);
  const rectangle = getBoundingRectangle(points, OVERVIEW_MARGIN_MM.landmarks / mmPerPx);
  const legendPx = LEGEND_MARGIN_MM / mmPerPx;
  return {...rectangle, y: rectangle.y - legendPx, height: rectangle.height + legendPx};
}

export function frameHead({referencePoints, mmPerPx}, codes) {
  const points = codes.map((code) => referencePoints[code]);
  return getBoundingRectangle(points, OVERVIEW_MARGIN_MM.head / mmPerPx);
}
