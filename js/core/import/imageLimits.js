export const MAX_FILE_BYTES = 20 * 1024 * 1024;

// The image library decodes the whole image before scaling it, at 4 bytes per pixel: 240 MB at this limit.
export const MAX_PIXEL_COUNT = 60_000_000;

// A square image of this side is a 67 MB bitmap, below the 100 MB that Android can draw.
export const MAX_STORED_SIDE_PX = 4096;

export const THUMBNAIL_SIDE_PX = 480;
