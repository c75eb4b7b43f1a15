import {alignViewInBounds, toImagePoint, toScreenPoint} from './viewTransform';

export function measureScreenDistance(first, second) {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Returns the item of `targets` (image pixels) that is nearest to `touch` within `radius` screen points, or null. */
export function findNearestTarget(targets, touch, radius, view) {
  'worklet';
  let nearestTarget = null;
  let nearestDistance = radius;
  for (const target of targets) {
    const distance = measureScreenDistance(toScreenPoint(target, view), touch);
    if (distance <= nearestDistance) {
      nearestTarget = target;
      nearestDistance = distance;
    }
  }
  return nearestTarget;
}

function describeTouches(touches) {
  'worklet';
  const first = touches[0];
  const second = touches[1] ?? first;
  return {x: (first.x + second.x) / 2, y: (first.y + second.y) / 2, span: measureScreenDistance(first, second)};
}

/** Returns `view` panned by one touch, or panned and zoomed so that the image stays under the first two. */
export function followTouches(view, previousTouches, touches, bounds) {
  'worklet';
  const previous = describeTouches(previousTouches);
  const current = describeTouches(touches);
  const factor = previous.span > 0 && current.span > 0 ? current.span / previous.span : 1;
  return alignViewInBounds(toImagePoint(previous, view), current, view.scale * factor, bounds);
}
