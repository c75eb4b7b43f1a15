// A crop is a rectangle `{x, y, width, height}` of the atlas in millimetres.

export const ATLAS_CROPS = {
  face: {x: -33, y: -20, width: 137, height: 141},
  faceAndNeck: {x: -73, y: -26, width: 177, height: 152},
};

/** Returns the crop that holds `points` with `marginMm` around them and is at least `minSizeMm` wide and high. */
export function getCropAround(points, {marginMm = 12, minSizeMm = 50} = {}) {
  const getRange = (values) => {
    const [min, max] = [Math.min(...values), Math.max(...values)];
    const size = Math.max(max - min + 2 * marginMm, minSizeMm);
    return [(min + max - size) / 2, size];
  };
  const [x, width] = getRange(points.map((point) => point.x));
  const [y, height] = getRange(points.map((point) => point.y));
  return {x, y, width, height};
}

/**
 * Centres `crop` in a drawing of `width` × `height`. Returns `scale` in drawing units per millimetre, `toView` for an
 * atlas point, and the same mapping as an SVG `transform`.
 */
export function createSketchView(crop, {width, height, isMirrored = false}) {
  const scale = Math.min(width / crop.width, height / crop.height);
  const scaleX = isMirrored ? -scale : scale;
  const offsetX = width / 2 - scaleX * (crop.x + crop.width / 2);
  const offsetY = height / 2 - scale * (crop.y + crop.height / 2);
  return {
    scale,
    toView: ({x, y}) => ({x: x * scaleX + offsetX, y: y * scale + offsetY}),
    transform: `matrix(${[scaleX, 0, 0, scale, offsetX, offsetY].map((value) => value.toFixed(4)).join(' ')})`,
  };
}
