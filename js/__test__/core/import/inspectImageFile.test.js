import {inspectImageFile} from '../../../core/import/inspectImageFile';
import {createDicomFile, createGrayImage, createJpegWithDeclaredSize} from '../../support/testImages';

const encodeImage = (format, options) => createGrayImage(300, 200).toFormat(format, options).toBuffer();

function insertExifThumbnail(jpeg, thumbnail) {
  const payload = Buffer.concat([Buffer.from('Exif\0\0'), thumbnail]);
  const marker = Buffer.of(0xff, 0xe1, 0, 0);
  marker.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), marker, payload, jpeg.subarray(2)]);
}

describe.each([
  ['jpeg', {}],
  ['jpeg', {progressive: true}],
  ['png', {}],
])('a %s file with options %j', (format, options) => {
  it('is accepted', async () => {
    expect(inspectImageFile(await encodeImage(format, options))).toEqual({format, longerSidePx: 300});
  });

  it('is accepted with data after its end marker', async () => {
    const bytes = Buffer.concat([await encodeImage(format, options), Buffer.alloc(500, 0xff), Buffer.from('SEFT')]);
    expect(inspectImageFile(bytes).format).toBe(format);
  });

  it('is reported as truncated wherever it is cut after its signature', async () => {
    const bytes = await encodeImage(format, options);
    const lengths = Array.from({length: bytes.length - 4}, (_, index) => index + 4);
    const errorCodes = lengths.map((length) => inspectImageFile(bytes.subarray(0, length)).errorCode);
    expect([...new Set(errorCodes)]).toEqual(['fileTruncated']);
  });
});

it("does not take an EXIF thumbnail's end marker for the image's", async () => {
  const bytes = insertExifThumbnail(await encodeImage('jpeg'), await createGrayImage(8, 8).jpeg().toBuffer());
  expect(inspectImageFile(bytes.subarray(0, -20))).toEqual({errorCode: 'fileTruncated'});
});

it.each(['webp', 'tiff', 'gif', 'avif'])('rejects %s as another format', async (format) => {
  expect(inspectImageFile(await encodeImage(format))).toEqual({errorCode: 'unsupportedFormat'});
});

it('names HEIC', async () => {
  // HEIC and AVIF share a container, and differ in the brand of its first box.
  const bytes = Buffer.from((await encodeImage('avif')).toString('latin1').replaceAll('avif', 'heic'), 'latin1');
  expect(inspectImageFile(bytes)).toEqual({errorCode: 'heicFormat'});
});

it('names DICOM', () => {
  expect(inspectImageFile(createDicomFile())).toEqual({errorCode: 'dicomFormat'});
});

it('names an empty file', () => {
  expect(inspectImageFile(new Uint8Array())).toEqual({errorCode: 'fileEmpty'});
});

it("accepts a 50-megapixel camera's image", async () => {
  expect(inspectImageFile(await createJpegWithDeclaredSize(8160, 6144)).format).toBe('jpeg');
});

it('rejects 95 megapixels from the header alone', async () => {
  expect(inspectImageFile(await createJpegWithDeclaredSize(9500, 10000))).toEqual({errorCode: 'tooManyPixels'});
});
