export const MAX_FILE_BYTES = 20 * 1024 * 1024;

// The image library decodes the whole image before scaling it: 208 MB at this limit, and twice that while it rotates.
// The largest images of "50-megapixel" cameras have 50.3 million pixels.
export const MAX_PIXEL_COUNT = 52_000_000;

// Android cannot draw a bitmap over 100 MiB. It decodes a JPEG at 4 bytes per pixel, and a 16-bit PNG at 8.
export const MAX_STORED_SIDE_PX_BY_FORMAT = {jpeg: 4096, png: 3584};

export const THUMBNAIL_SIDE_PX = 480;
