import {estimateTextWidth} from '../diagram/estimateTextWidth';
import {containsPoint, getCenter, toScreenPoint} from './viewTransform';

export const LABEL_HEIGHT = 20;

const LABEL_FONT_SIZE = 12;
const LABEL_PADDING = 12;
const RING_SIZE = 16;
const CLEAR_CENTER_SIZE = 64;
// The bottom right corner of the viewer, which the scale bar covers.
const SCALE_BAR_AREA = {width: 110, height: 48};
const DEFAULT_GAPS = [10, 18];
const DIRECTIONS = [
  [1, 0],
  [-1, 0],
  [1, -1],
  [-1, -1],
  [1, 1],
  [-1, 1],
  [0, -1],
  [0, 1],
];

export function createBox(center, width, height) {
  return {x: center.x - width / 2, y: center.y - height / 2, width, height};
}

export function doBoxesOverlap(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function measureBoxDistance(box, point) {
  return Math.hypot(
    Math.max(box.x - point.x, 0, point.x - box.x - box.width),
    Math.max(box.y - point.y, 0, point.y - box.y - box.height),
  );
}

/** Returns whether a label in `box` would read as that of one of `otherAnchors`, which is nearer than its `anchor`. */
function isBoxAmbiguous(box, anchor, otherAnchors) {
  const distance = measureBoxDistance(box, anchor);
  return otherAnchors.some((otherAnchor) => measureBoxDistance(box, otherAnchor) < distance);
}

function findFreeBox({anchor, width, height, gaps = DEFAULT_GAPS, otherAnchors = []}, occupiedBoxes, viewport) {
  const isFree = (box) =>
    containsPoint(viewport, box) &&
    containsPoint(viewport, {x: box.x + width, y: box.y + height}) &&
    !occupiedBoxes.some((occupiedBox) => doBoxesOverlap(box, occupiedBox)) &&
    !isBoxAmbiguous(box, anchor, otherAnchors);
  for (const gap of gaps) {
    for (const [xSign, ySign] of gap === null ? [[0, 0]] : DIRECTIONS) {
      const center = {x: anchor.x + xSign * (gap + width / 2), y: anchor.y + ySign * (gap + height / 2)};
      const box = createBox(center, width, height);
      if (isFree(box)) {
        return box;
      }
    }
  }
  return null;
}

/**
 * Finds a box in `viewport` for each of `labels`, `{anchor, width, height, gaps?, otherAnchors?}` in order of priority,
 * that is clear of the rings at `ringCenters`, of the `obstacles` boxes and of earlier labels, and no nearer to any of
 * `otherAnchors` than to its anchor. `gaps` are the distances from the anchor to try; null means centred on it.
 * Returns the labels that fit, each with its `box`.
 */
export function placeLabels(labels, {viewport, ringCenters = [], obstacles = []}) {
  const occupiedBoxes = [...obstacles, ...ringCenters.map((center) => createBox(center, RING_SIZE, RING_SIZE))];
  const placedLabels = [];
  for (const label of labels) {
    const box = findFreeBox(label, occupiedBoxes, viewport);
    if (box) {
      occupiedBoxes.push(box);
      placedLabels.push({...label, box});
    }
  }
  return placedLabels;
}

/**
 * Returns `{[id]: {left, top, width}}`: the label box of each marker that is in view, relative to that marker.
 * `keepsCenterClear` leaves the middle of the viewport uncovered, where the guided view puts the next landmark,
 * unless an active marker is already there.
 */
export function layOutMarkerLabels(markers, view, viewport, keepsCenterClear) {
  const isEmphasized = (marker) => marker.variant === 'active' || marker.variant === 'suspect';
  const visibleMarkers = markers
    .map((marker) => ({...marker, anchor: toScreenPoint(marker, view)}))
    .filter(({anchor}) => containsPoint(viewport, anchor));
  const ringCenters = visibleMarkers.map(({anchor}) => anchor);
  const labels = visibleMarkers
    .filter(({label}) => label)
    .sort((first, second) => isEmphasized(second) - isEmphasized(first))
    .map(({id, anchor, label}) => ({
      id,
      anchor,
      otherAnchors: ringCenters.filter((center) => center !== anchor),
      width: Math.ceil(estimateTextWidth(label, LABEL_FONT_SIZE)) + LABEL_PADDING,
      height: LABEL_HEIGHT,
    }));
  const isCenterClear = keepsCenterClear && !markers.some(({variant}) => variant === 'active');
  const scaleBarBox = {
    ...SCALE_BAR_AREA,
    x: viewport.width - SCALE_BAR_AREA.width,
    y: viewport.height - SCALE_BAR_AREA.height,
  };
  const centerBox = createBox(getCenter(viewport), CLEAR_CENTER_SIZE, CLEAR_CENTER_SIZE);
  const obstacles = isCenterClear ? [scaleBarBox, centerBox] : [scaleBarBox];
  return Object.fromEntries(
    placeLabels(labels, {viewport, ringCenters, obstacles}).map(({id, anchor, box}) => [
      id,
      {left: Math.round(box.x - anchor.x), top: Math.round(box.y - anchor.y), width: box.width},
    ]),
  );
}
