import {imageDimensionsFromData} from 'image-dimensions';
import {MAX_PIXEL_COUNT} from './imageLimits';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_MARKER = [0xff, 0xd9];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];
const PNG_END_CHUNK = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const DICOM_SIGNATURE = [0x44, 0x49, 0x43, 0x4d];
const DICOM_SIGNATURE_OFFSET = 128;

function matchesAt(bytes, sequence, offset) {
  return sequence.every((byte, index) => bytes[offset + index] === byte);
}

function findLastOffset(bytes, sequence) {
  let offset = bytes.lastIndexOf(sequence[0]);
  while (offset > 0 && !matchesAt(bytes, sequence, offset)) {
    offset = bytes.lastIndexOf(sequence[0], offset - 1);
  }
  return offset;
}

/** Returns the offset past a JPEG's header segments, which may hold an EXIF thumbnail with its own end marker. */
function findJpegScanOffset(bytes) {
  let offset = 2;
  while (bytes[offset] === 0xff && bytes[offset + 1] !== JPEG_START_OF_SCAN) {
    const isFillByte = bytes[offset + 1] === 0xff;
    offset += isFillByte ? 1 : 2 + bytes[offset + 2] * 256 + bytes[offset + 3];
  }
  return offset;
}

// The phones' decoders accept a truncated file and leave the missing rows blank, so they cannot make this check.
// Cameras append data after the end marker, so it need not be the last bytes.
function hasEndMarker(bytes, format) {
  if (format === 'png') {
    return findLastOffset(bytes, PNG_END_CHUNK) > 0;
  }
  return findLastOffset(bytes, JPEG_END_MARKER) > findJpegScanOffset(bytes);
}

function getUnreadableHeaderCause(bytes) {
  if (matchesAt(bytes, DICOM_SIGNATURE, DICOM_SIGNATURE_OFFSET)) {
    return 'dicomFormat';
  }
  const isJpegOrPng = matchesAt(bytes, JPEG_SIGNATURE, 0) || matchesAt(bytes, PNG_SIGNATURE, 0);
  return isJpegOrPng ? 'fileTruncated' : 'unsupportedFormat';
}

/**
 * Checks a file's `bytes` without decoding them. Returns `{format: 'jpeg'|'png', longerSidePx}` for an importable
 * image, and otherwise `{errorCode}` naming the cause.
 */
export function inspectImageFile(bytes) {
  if (bytes.length === 0) {
    return {errorCode: 'fileEmpty'};
  }
  const header = imageDimensionsFromData(bytes);
  if (!header) {
    return {errorCode: getUnreadableHeaderCause(bytes)};
  }
  if (header.type === 'heic') {
    return {errorCode: 'heicFormat'};
  }
  if (header.type !== 'jpeg' && header.type !== 'png') {
    return {errorCode: 'unsupportedFormat'};
  }
  if (header.width * header.height > MAX_PIXEL_COUNT) {
    return {errorCode: 'tooManyPixels'};
  }
  if (!hasEndMarker(bytes, header.type)) {
    return {errorCode: 'fileTruncated'};
  }
  return {format: header.type, longerSidePx: Math.max(header.width, header.height)};
}
