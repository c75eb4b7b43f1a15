import {containsPoint, toScreenPoint} from './viewTransform';

export const LABEL_HEIGHT = 20;

const CHARACTER_WIDTH = 8;
const LABEL_PADDING = 12;
const RING_CLEARANCE = 8;
const GAPS = [10, 18];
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

function createBox(center, width, height) {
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

function findFreeBox(anchor, width, occupiedBoxes, viewport) {
  for (const gap of GAPS) {
    for (const [xSign, ySign] of DIRECTIONS) {
      const center = {x: anchor.x + xSign * (gap + width / 2), y: anchor.y + ySign * (gap + LABEL_HEIGHT / 2)};
      const box = createBox(center, width, LABEL_HEIGHT);
      const corner = {x: box.x + width, y: box.y + LABEL_HEIGHT};
      const isInside = containsPoint(viewport, box) && containsPoint(viewport, corner);
      if (isInside && !occupiedBoxes.some((occupiedBox) => doBoxesOverlap(box, occupiedBox))) {
        return box;
      }
    }
  }
  return null;
}

/**
 * Returns `{[id]: {left, top, width}}`, each label's box relative to its marker, clear of every ring and of the other
 * labels. Active and suspect markers choose first. A marker that is off screen or has no free side gets no label.
 */
export function layOutLabels(markers, view, viewport) {
  const isEmphasized = (marker) => marker.variant === 'active' || marker.variant === 'suspect';
  const anchors = markers
    .map((marker) => ({...marker, ...toScreenPoint(marker, view)}))
    .filter((anchor) => containsPoint(viewport, anchor))
    .sort((first, second) => isEmphasized(second) - isEmphasized(first));
  const occupiedBoxes = anchors.map((anchor) => createBox(anchor, 2 * RING_CLEARANCE, 2 * RING_CLEARANCE));
  const labelBoxes = {};
  for (const anchor of anchors.filter(({label}) => label)) {
    const width = anchor.label.length * CHARACTER_WIDTH + LABEL_PADDING;
    const box = findFreeBox(anchor, width, occupiedBoxes, viewport);
    if (box) {
      occupiedBoxes.push(box);
      labelBoxes[anchor.id] = {left: Math.round(box.x - anchor.x), top: Math.round(box.y - anchor.y), width};
    }
  }
  return labelBoxes;
}
