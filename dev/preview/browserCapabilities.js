import {captureRef} from 'react-native-view-shot';
import {fitWithinSide} from '../imageProcessor.fake';

async function readBlob(blob) {
  return new Uint8Array(await blob.arrayBuffer());
}

function createUri(path, bytes = new Uint8Array()) {
  return URL.createObjectURL(new Blob([bytes]));
}

function chooseFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {type: 'file'});
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', async () => {
      const [file] = input.files;
      resolve(file ? {name: file.name, bytes: await readBlob(file)} : null);
    });
    input.click();
  });
}

// Like the phone's image manipulator, a canvas applies the EXIF orientation and writes no metadata.
async function renderBytes(bytes, {maxSidePx, format, quality}) {
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const {widthPx, heightPx} = fitWithinSide(bitmap, maxSidePx);
  const canvas = new OffscreenCanvas(widthPx, heightPx);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, widthPx, heightPx);
  bitmap.close();
  return {bytes: await readBlob(await canvas.convertToBlob({type: `image/${format}`, quality})), widthPx, heightPx};
}

function captureView(ref, {format, quality = 1}) {
  // The browser's capture draws each SVG as an image, in which the page's web fonts are unavailable.
  for (const text of ref.current.querySelectorAll('text')) {
    text.style.font = `600 ${getComputedStyle(text).fontSize} sans-serif`;
  }
  return captureRef(ref, {format: format === 'jpeg' ? 'jpg' : format, quality, result: 'data-uri'});
}

/** The browser's versions of the options of `createFakeServices`. */
export const browserCapabilities = {createUri, chooseFile, renderBytes, captureView};
