export const MEGABYTE = 1_000_000

/** A .kmz is read in memory, on a phone or a Raspberry Pi. */
export const MAX_KMZ_BYTES = 250 * MEGABYTE
export const MAX_EXPANDED_BYTES = 500 * MEGABYTE
export const MAX_KML_BYTES = 64 * MEGABYTE
export const MAX_ENTRIES = 50_000
/** Four bytes each, once decoded. */
export const MAX_IMAGE_PIXELS = 64_000_000
/** Of elements, and of links. Real files stay under 30. */
export const MAX_NESTING = 200
