import sharp from 'sharp';

export const UPRIGHT_SIZE = {width: 120, height: 160};
export const MARKER_CENTER = {x: 28, y: 44};

const MARKER_HALF_SIDE = 4;

// For each EXIF orientation, whether a viewer transposes the stored pixels, and then which axes it reverses.
const ORIENTATIONS = {
  1: {},
  2: {reversesX: true},
  3: {reversesX: true, reversesY: true},
  4: {reversesY: true},
  5: {transposes: true},
  6: {transposes: true, reversesX: true},
  7: {transposes: true, reversesX: true, reversesY: true},
  8: {transposes: true, reversesY: true},
};

/** Returns a sharp pipeline for a black image that, shown with `orientation`, has a white square at MARKER_CENTER. */
export function createMarkedImage(orientation = 1) {
  const {transposes, reversesX, reversesY} = ORIENTATIONS[orientation];
  const x = reversesX ? UPRIGHT_SIZE.width - MARKER_CENTER.x : MARKER_CENTER.x;
  const y = reversesY ? UPRIGHT_SIZE.height - MARKER_CENTER.y : MARKER_CENTER.y;
  const [width, height] = transposes ? [UPRIGHT_SIZE.height, UPRIGHT_SIZE.width] : Object.values(UPRIGHT_SIZE);
  const [centerColumn, centerRow] = transposes ? [y, x] : [x, y];

  const pixels = Buffer.alloc(width * height);
  for (let row = centerRow - MARKER_HALF_SIDE; row < centerRow + MARKER_HALF_SIDE; row += 1) {
    const centerOffset = row * width + centerColumn;
    pixels.fill(255, centerOffset - MARKER_HALF_SIDE, centerOffset + MARKER_HALF_SIDE);
  }
  return sharp(pixels, {raw: {width, height, channels: 1}});
}

/** Returns the centre of the bright pixels in the encoded image `bytes`, as stored, on a black background. */
export async function findMarkerCenter(bytes) {
  const {data, info} = await sharp(bytes).flatten().grayscale().raw().toBuffer({resolveWithObject: true});
  const offsets = [...data.keys()].filter((offset) => data[offset] > 140);
  const getMean = (getCoordinate) => offsets.reduce((sum, offset) => sum + getCoordinate(offset), 0) / offsets.length;
  return {
    x: getMean((offset) => (offset % info.width) + 0.5),
    y: getMean((offset) => Math.floor(offset / info.width) + 0.5),
  };
}
