import {ATLAS} from '../../../catalog/anatomy';
import {createBox, doBoxesOverlap, LABEL_HEIGHT, layOutMarkerLabels} from '../../../core/viewer/labelLayout';
import {toScreenPoint} from '../../../core/viewer/viewTransform';

const VIEWPORT = {width: 756, height: 820};
const VIEW = {scale: 4, x: 300, y: 150};
const MARKERS = Object.entries(ATLAS.points).map(([id, point]) => ({id, label: id, ...point}));

function listLabelBoxes(markers, keepsCenterClear) {
  const labels = layOutMarkerLabels(markers, VIEW, VIEWPORT, keepsCenterClear);
  return markers
    .filter(({id}) => labels[id])
    .map((marker) => {
      const {x, y} = toScreenPoint(marker, VIEW);
      const {left, top, width} = labels[marker.id];
      // Rounding moves a box by up to half a point.
      return {id: marker.id, x: x + left + 0.5, y: y + top + 0.5, width: width - 1, height: LABEL_HEIGHT - 1};
    });
}

test('most of the landmarks get a label', () => {
  expect(listLabelBoxes(MARKERS).length).toBeGreaterThan(MARKERS.length / 2);
});

test('no two labels overlap', () => {
  const boxes = listLabelBoxes(MARKERS);
  expect(boxes.filter((box) => boxes.some((other) => other !== box && doBoxesOverlap(box, other)))).toEqual([]);
});

test('no label covers a ring', () => {
  const rings = MARKERS.map((marker) => createBox(toScreenPoint(marker, VIEW), 14, 14));
  expect(listLabelBoxes(MARKERS).filter((box) => rings.some((ring) => doBoxesOverlap(box, ring)))).toEqual([]);
});

test('a label moves aside from the centre, where the next landmark is expected', () => {
  const [box] = listLabelBoxes([{id: 'B', label: 'B', x: 10, y: 65}], true);
  expect(box.x + box.width).toBeLessThan(340);
});

test('a label is not placed where another ring is nearer than its own', () => {
  // The viewport's edge blocks the right of Pog, and D is nearer to every box on its left.
  const markers = [
    {id: 'Pog', label: 'Pog', x: 300, y: 100},
    {id: 'D', x: 280, y: 100},
  ];
  const {Pog: box} = layOutMarkerLabels(markers, {scale: 1, x: 0, y: 0}, {width: 320, height: 300}, false);
  expect(box.left + box.width / 2).toBeCloseTo(0, -1);
});

test('a label stays off the scale bar in the bottom right corner', () => {
  const marker = {id: 'SoftPog', label: 'SoftPog', x: 200, y: 270};
  const {SoftPog: box} = layOutMarkerLabels([marker], {scale: 1, x: 0, y: 0}, {width: 320, height: 300}, false);
  expect(box.left).toBeLessThan(0);
});
