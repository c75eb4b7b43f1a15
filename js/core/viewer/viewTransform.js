import {clampNumber} from '../geometry/scalars';

// A view is `{scale, x, y}`: screen point = image pixel × scale + (x, y). `bounds` is `{image, viewport}`, two sizes.

const MAX_SCALE = 8;
const MAX_OVERVIEW_ZOOM = 1.5;

export function toScreenPoint(point, view) {
  'worklet';
  return {x: point.x * view.scale + view.x, y: point.y * view.scale + view.y};
}

export function toImagePoint(point, view) {
  'worklet';
  return {x: (point.x - view.x) / view.scale, y: (point.y - view.y) / view.scale};
}

export function getCenter(size) {
  'worklet';
  return {x: size.width / 2, y: size.height / 2};
}

/** Returns the nearest point to `point` that is at least `inset` from each edge of `size`. */
export function clampPoint(point, size, inset) {
  'worklet';
  return {
    x: Math.min(Math.max(point.x, inset), size.width - inset),
    y: Math.min(Math.max(point.y, inset), size.height - inset),
  };
}

export function containsPoint(size, point) {
  'worklet';
  return point.x >= 0 && point.y >= 0 && point.x <= size.width && point.y <= size.height;
}

/** Returns the view of `scale` that shows `imagePoint` at `screenPoint`. */
export function alignView(imagePoint, screenPoint, scale) {
  'worklet';
  return {scale, x: screenPoint.x - imagePoint.x * scale, y: screenPoint.y - imagePoint.y * scale};
}

function getFitScale(size, viewport) {
  'worklet';
  return Math.min(viewport.width / size.width, viewport.height / size.height);
}

/** Returns whether `view` shows the whole image, or nearly. */
export function isOverview(view, bounds) {
  return view.scale < getFitScale(bounds.image, bounds.viewport) * MAX_OVERVIEW_ZOOM;
}

/** Like alignView, with the scale limited and the image kept under the viewport's centre. */
export function alignViewInBounds(imagePoint, screenPoint, scale, bounds) {
  'worklet';
  const limitedScale = Math.max(Math.min(scale, MAX_SCALE), getFitScale(bounds.image, bounds.viewport));
  const center = getCenter(bounds.viewport);
  const centeredPoint = toImagePoint(center, alignView(imagePoint, screenPoint, limitedScale));
  return alignView(clampPoint(centeredPoint, bounds.image, 0), center, limitedScale);
}

/** Returns the `transform` style that applies `view` to a layer of `size`, which scales about its own centre. */
export function getLayerTransform(view, size) {
  'worklet';
  return [
    {translateX: view.x + ((view.scale - 1) * size.width) / 2},
    {translateY: view.y + ((view.scale - 1) * size.height) / 2},
    {scale: view.scale},
  ];
}

/** Returns the view that centres `rectangle`, or without one the whole image, in the viewport. */
export function fitRectangle(rectangle, bounds) {
  const {x = 0, y = 0, ...size} = rectangle ?? bounds.image;
  const center = {x: x + size.width / 2, y: y + size.height / 2};
  return alignView(center, getCenter(bounds.viewport), Math.min(getFitScale(size, bounds.viewport), MAX_SCALE));
}

/** Like fitRectangle, then shifted so that the image fills the viewport, as far as `rectangle` stays in view. */
export function frameRectangle(rectangle, bounds) {
  const view = fitRectangle(rectangle, bounds);
  if (!rectangle) {
    return view;
  }
  const shiftOffset = (axis, dimension) => {
    const overflow = bounds.image[dimension] * view.scale - bounds.viewport[dimension];
    const maxShift = (bounds.viewport[dimension] - rectangle[dimension] * view.scale) / 2;
    const fillingOffset = overflow < 0 ? view[axis] : clampNumber(view[axis], -overflow, 0);
    return clampNumber(fillingOffset, view[axis] - maxShift, view[axis] + maxShift);
  };
  return {scale: view.scale, x: shiftOffset('x', 'width'), y: shiftOffset('y', 'height')};
}

/** Returns the part of `rectangle` that lies on an image of `size`, or null when no part does. */
export function clipRectangle({x, y, width, height}, size) {
  const corners = [
    {x, y},
    {x: x + width, y: y + height},
  ];
  const clipped = getBoundingRectangle(corners.map((corner) => clampPoint(corner, size, 0)));
  return clipped.width > 0 && clipped.height > 0 ? clipped : null;
}

/** Scales `view` by `factor` and moves what was at the centre of `previousViewport` to the viewport's centre. */
export function zoomAboutCenter(view, factor, bounds, previousViewport) {
  const centeredPoint = toImagePoint(getCenter(previousViewport), view);
  return alignViewInBounds(centeredPoint, getCenter(bounds.viewport), view.scale * factor, bounds);
}

export function invertView(view) {
  return alignView(view, {x: 0, y: 0}, 1 / view.scale);
}

/** Returns the smallest rectangle that holds the array `points`, grown by `padding` on each side. */
export function getBoundingRectangle(points, padding = 0) {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues) - padding;
  const y = Math.min(...yValues) - padding;
  return {x, y, width: Math.max(...xValues) + padding - x, height: Math.max(...yValues) + padding - y};
}
