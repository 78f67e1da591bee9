export const PHOTO_EDGE_PIXELS = 1280
export const PHOTO_QUALITY = 0.6
export const MAX_PHOTO_BYTES = 300 * 1024

/** About 2 KB: a tenth of a second on a 150 kbit/s link, and enough to tell what it shows. */
export const PREVIEW_EDGE_PIXELS = 80
export const PREVIEW_QUALITY = 0.5
export const MAX_PREVIEW_BYTES = 8 * 1024

/** A small file can claim a huge picture, and decoding that would exhaust a phone's memory. */
export const MAX_PHOTO_PIXELS = 25_000_000

export const MIN_CHUNK_BYTES = 2 * 1024
export const MAX_CHUNK_BYTES = 8 * 1024
export const MAX_STATUS_IDS = 200
