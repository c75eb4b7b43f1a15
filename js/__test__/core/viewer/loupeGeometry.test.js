import {measureDistance} from '../../../core/geometry/vectors';
import {getLoupeCenter, getLoupeSize} from '../../../core/viewer/loupeGeometry';

const IMAGE = {width: 2000, height: 2400};
const PHONE = {width: 390, height: 450};
const FINGER_RADIUS = 22;

function listTouches({width, height}) {
  const fractions = Array.from({length: 21}, (_, index) => index / 20);
  return fractions.flatMap((row) => fractions.map((column) => ({x: column * width, y: row * height})));
}

describe.each([
  ['small phone', {width: 320, height: 240}, false],
  ['phone', PHONE, false],
  ['tablet', {width: 756, height: 820}, true],
])('on a %s, wherever the contact is', (name, viewport, isTablet) => {
  const radius = getLoupeSize({scale: 1}, {image: IMAGE, viewport}, isTablet).diameter / 2;
  const loupes = [false, true].flatMap((isLeftHanded) =>
    listTouches(viewport).map((touch) => ({touch, center: getLoupeCenter(touch, radius, viewport, isLeftHanded)})),
  );

  test('the loupe stays inside the viewport', () => {
    const margins = loupes.map(({center: {x, y}}) => Math.min(x, y, viewport.width - x, viewport.height - y));
    expect(Math.min(...margins)).toBeGreaterThanOrEqual(radius);
  });

  test('the loupe is clear of the finger', () => {
    const distances = loupes.map(({touch, center}) => measureDistance(touch, center));
    expect(Math.min(...distances)).toBeGreaterThan(radius + FINGER_RADIUS);
  });
});

test.each([
  ['right', false, -1],
  ['left', true, 1],
])('the loupe lies above the contact and away from a %s hand', (hand, isLeftHanded, xSign) => {
  const center = getLoupeCenter({x: 195, y: 300}, 68, PHONE, isLeftHanded);
  expect([Math.sign(center.x - 195), Math.sign(center.y - 300)]).toEqual([xSign, -1]);
});

test('the loupe magnifies more while the whole image is in view', () => {
  const getMagnification = (scale) => getLoupeSize({scale}, {image: IMAGE, viewport: PHONE}, false).magnification;
  expect([getMagnification(0.19), getMagnification(0.6)]).toEqual([4, 2]);
});
