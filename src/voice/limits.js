export const MAX_TALK_MS = 60_000
/** A floor with no audio for this long is free again. */
export const FLOOR_EXPIRY_MS = 1500

/** What a node handles at a time. A packet's headers outweigh any less speech than this. */
export const BLOCK_MS = 60
export const MAX_BLOCKS = MAX_TALK_MS / BLOCK_MS

/** The least that a phone holds audio past its node's request, against Wi-Fi jitter. */
export const MIN_MARGIN_MS = 40
