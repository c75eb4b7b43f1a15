import sharp from 'sharp';

/** Returns a sharp pipeline for a plain grey image. */
export function createGrayImage(width, height) {
  return sharp({create: {width, height, channels: 3, background: '#808080'}});
}

/** Returns the start of a DICOM file: a 128-byte preamble and the prefix "DICM". */
export function createDicomFile() {
  return Buffer.concat([Buffer.alloc(128), Buffer.from('DICM'), Buffer.alloc(256)]);
}

/** Returns a small JPEG whose frame header declares `width` × `height`, which is all that the size limit reads. */
export async function createJpegWithDeclaredSize(width, height) {
  const bytes = await createGrayImage(16, 16).jpeg().toBuffer();
  const frameOffset = bytes.indexOf(Buffer.of(0xff, 0xc0));
  bytes.writeUInt16BE(height, frameOffset + 5);
  bytes.writeUInt16BE(width, frameOffset + 7);
  return bytes;
}
