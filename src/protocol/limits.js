export const PROTOCOL_VERSION = 1
export const DEFAULT_PORT = 4780

/** Holds 1,000 of the longest emoji, or a photo's preview. */
export const MAX_ENVELOPE_BYTES = 64 * 1024
/** One envelope of the largest size, with room to spare. */
export const MAX_FRAME_BYTES = 128 * 1024
/** Envelopes travel in batches of about this size, so voice never waits long behind one. */
export const BATCH_BYTES = 32 * 1024

/** Under the 3 s that the protocol promises, so a late timer still keeps the promise. */
export const HEARTBEAT_MS = 2500
export const LOST_AFTER_MS = 10_000
export const RECONNECT_FIRST_MS = 2000
export const RECONNECT_MAX_MS = 30_000
export const ACK_TIMEOUT_MS = 60_000
export const HISTORY_MS = 30 * 24 * 60 * 60 * 1000
/** Envelope keys in one `offer`. */
export const MAX_OFFER_KEYS = 250
