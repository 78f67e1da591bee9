/** Above the 200 phones that a whole mesh is measured with. */
export const MAX_MEMBERS = 256
/** Connections that are not admitted. The oldest gives way, so strangers cannot lock the team out. */
export const MAX_GUESTS = 256
/** A connection must open the handshake this soon. */
export const KNOCK_TIMEOUT_MS = 10_000
/** Three times the phone's own limit, as a locked phone can be slow to answer. */
export const SILENCE_MS = 30_000

/** A talker sends 50 frames and 32 KB a second. */
export const FRAMES_PER_SECOND = 2000
/** Frames that may come at once, as when a phone catches up. */
export const FRAME_BURST = 10_000
/** A frame costs one more for each of these, which allows 8 MB a second. */
export const BYTES_PER_FRAME_COST = 4096
/** A guest's frames cost signature checks, so it gets 10 a second. */
export const GUEST_FRAME_COST = 200

/** Past this much unread data, voice and positions are skipped and envelopes wait on disk. */
export const BEHIND_BYTES = 256 * 1024
/** Past this much, the phone has stopped reading and is closed. */
export const MAX_BACKLOG_BYTES = 2 * 1024 * 1024
