import {buildBlendLayers, buildFilters, DEFAULT_ADJUSTMENTS} from '../../../core/viewer/imageAdjustments';

const clampLevel = (level) => Math.min(Math.max(level, 0), 1);

// The formulas of the W3C's Compositing and Blending and Filter Effects specifications.
const BLEND_MODES = {
  normal: (backdrop, gray) => gray,
  multiply: (backdrop, gray) => backdrop * gray,
  difference: (backdrop, gray) => Math.abs(backdrop - gray),
  'color-dodge': (backdrop, gray) => Math.min(1, backdrop / (1 - gray)),
  'color-burn': (backdrop, gray) => 1 - Math.min(1, (1 - backdrop) / gray),
};
const FILTERS = {
  brightness: (level, amount) => level * amount,
  contrast: (level, amount) => (level - 0.5) * amount + 0.5,
  invert: (level, amount) => level + amount * (1 - 2 * level),
};

const applyLayer = (level, {blendMode, gray, opacity}) =>
  level + opacity * (BLEND_MODES[blendMode](level, gray) - level);
const applyFilter = (level, [[name, amount]]) => clampLevel(FILTERS[name](level, amount));

test('the default setting adds no layer', () => {
  expect(buildBlendLayers(DEFAULT_ADJUSTMENTS)).toEqual([]);
});

test.each([
  [60, 0, false],
  [-60, 0, false],
  [0, 100, false],
  [0, -50, false],
  [0, 0, true],
  [30, 70, true],
])('blend layers and filters agree at brightness %d, contrast %d and invert %s', (brightness, contrast, isInverted) => {
  const adjustments = {brightness, contrast, isInverted};
  for (const level of [0, 0.1, 0.35, 0.5, 0.62, 0.9, 1]) {
    const filteredLevel = buildFilters(adjustments).map(Object.entries).reduce(applyFilter, level);
    expect(buildBlendLayers(adjustments).reduce(applyLayer, level)).toBeCloseTo(filteredLevel, 6);
  }
});
