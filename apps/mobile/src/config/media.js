const BYTES_PER_MEBIBYTE = 1024 * 1024;

export const PHOTO_LONG_EDGE_PX = 1600;
export const THUMBNAIL_LONG_EDGE_PX = 320;
export const JPEG_QUALITY = 0.7;
export const MAX_VIDEO_DURATION_SECONDS = 30;

/** Keyed by media type. The server enforces the same values. */
export const MAX_MEDIA_BYTES = { photo: 10 * BYTES_PER_MEBIBYTE, video: 50 * BYTES_PER_MEBIBYTE };
