export const MAX_LEVEL = 100;

/** `brightness` and `contrast` run from −MAX_LEVEL to MAX_LEVEL, which is a factor of 3. */
export const DEFAULT_ADJUSTMENTS = {brightness: 0, contrast: 0, isInverted: false};

const toFactor = (level) => 3 ** (level / MAX_LEVEL);

export function hasAdjustments({brightness, contrast, isInverted}) {
  return brightness !== 0 || contrast !== 0 || isInverted;
}

/** Returns `adjustments` as the value of the `filter` style. */
export function buildFilters({brightness, contrast, isInverted}) {
  return [{brightness: toFactor(brightness)}, {contrast: toFactor(contrast)}, {invert: isInverted ? 1 : 0}];
}

/** Returns the grey layers, `{blendMode, gray, opacity}` from bottom to top, that equal buildFilters(adjustments). */
export function buildBlendLayers({brightness, contrast, isInverted}) {
  const gain = toFactor(brightness);
  const slope = toFactor(contrast);
  const blackLevel = 0.5 - 0.5 / slope;
  const layers = [
    brightness > 0 && {blendMode: 'color-dodge', gray: 1 - 1 / gain},
    brightness < 0 && {blendMode: 'multiply', gray: gain},
    // Dodging stretches the white level to 1, and burning then stretches the black level to 0.
    contrast > 0 && {blendMode: 'color-dodge', gray: blackLevel},
    contrast > 0 && {blendMode: 'color-burn', gray: 1 - blackLevel / (1 - blackLevel)},
    contrast < 0 && {blendMode: 'normal', gray: 0.5, opacity: 1 - slope},
    isInverted && {blendMode: 'difference', gray: 1},
  ];
  return layers.filter(Boolean).map((layer) => ({opacity: 1, ...layer}));
}
