import {imageDimensionsFromData} from 'image-dimensions';

/** Returns the size of an image scaled down, never up, until neither side exceeds `maxSidePx`. */
export function fitWithinSide({width, height}, maxSidePx) {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  return {widthPx: Math.max(1, Math.round(width * scale)), heightPx: Math.max(1, Math.round(height * scale))};
}

// Node has no decoder, so the default only reports the size that the result would have.
async function copyImage(bytes, {maxSidePx}) {
  return {bytes, ...fitWithinSide(imageDimensionsFromData(bytes), maxSidePx)};
}

/** Fakes the image manipulator. `renderBytes(bytes, options)` resolves to `{bytes, widthPx, heightPx}`. */
export function createFakeImageProcessor(fileSystem, renderBytes = copyImage) {
  return {
    async renderImage(uri, options) {
      const {bytes, widthPx, heightPx} = await renderBytes(await fileSystem.readBytes(uri), options);
      return {uri: fileSystem.writeTemporaryFile(`image.${options.format}`, bytes), widthPx, heightPx};
    },
  };
}
