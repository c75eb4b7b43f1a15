import {measureScreenDistance} from './touchGeometry';
import {clampPoint, isOverview} from './viewTransform';

const EDGE_MARGIN = 10;
const PREFERRED_GAP = 56;
const MIN_GAP = 32;
const OVERVIEW_MAGNIFICATION = 4;
const DIAGONAL = Math.SQRT1_2;

// In order of preference for a right hand, which covers the screen below and to the right of the contact.
const DIRECTIONS = [
  {x: -DIAGONAL, y: -DIAGONAL},
  {x: -1, y: 0},
  {x: 0, y: -1},
  {x: DIAGONAL, y: -DIAGONAL},
  {x: -DIAGONAL, y: DIAGONAL},
  {x: 1, y: 0},
];

/** Returns a loupe centre that is inside `viewport` and clear of `touch`; failing that, the farthest from it. */
export function getLoupeCenter(touch, radius, viewport, isLeftHanded) {
  'worklet';
  const offset = radius + PREFERRED_GAP;
  let farthestCenter = touch;
  for (const direction of DIRECTIONS) {
    const x = touch.x + offset * (isLeftHanded ? -direction.x : direction.x);
    const center = clampPoint({x, y: touch.y + offset * direction.y}, viewport, radius + EDGE_MARGIN);
    const distance = measureScreenDistance(center, touch);
    const isUnderHand = center.y > touch.y + radius && (isLeftHanded ? center.x < touch.x : center.x > touch.x);
    if (distance >= radius + MIN_GAP && !(isUnderHand && direction.y !== 0)) {
      return center;
    }
    if (distance > measureScreenDistance(farthestCenter, touch)) {
      farthestCenter = center;
    }
  }
  return farthestCenter;
}

/** Returns `{diameter, magnification}`. The loupe magnifies more while the whole image is in view. */
export function getLoupeSize(view, bounds, isTablet) {
  const {width, height} = bounds.viewport;
  const size = isTablet ? {diameter: 168, magnification: 2.5} : {diameter: 136, magnification: 2};
  return {
    diameter: Math.min(size.diameter, 2 * Math.round(Math.min(width, height) / 4)),
    magnification: isOverview(view, bounds) ? OVERVIEW_MAGNIFICATION : size.magnification,
  };
}
