import {ImageManipulator} from 'expo-image-manipulator';

/** Decodes `uri` upright, limits its longer side to `maxSidePx`, and encodes the pixels into a new temporary file. */
async function renderImage(uri, {maxSidePx, format, quality = 1}) {
  const context = ImageManipulator.manipulate(uri);
  const bitmaps = [];
  try {
    bitmaps.push(await context.renderAsync());
    const {width, height} = bitmaps[0];
    if (Math.max(width, height) > maxSidePx) {
      bitmaps.push(await context.resize(width > height ? {width: maxSidePx} : {height: maxSidePx}).renderAsync());
    }
    const file = await bitmaps.at(-1).saveAsync({format, compress: quality});
    return {uri: file.uri, widthPx: file.width, heightPx: file.height};
  } finally {
    // A decoded radiograph takes hundreds of megabytes of native memory, which the garbage collector does not count.
    [...bitmaps, context].forEach((sharedObject) => sharedObject.release());
  }
}

export const imageProcessor = {renderImage};
