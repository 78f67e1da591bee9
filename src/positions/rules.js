const MINUTE_MS = 60_000

export const MOVING_INTERVAL_MS = 5000
export const STILL_INTERVAL_MS = 30_000
export const MOVED_METRES = 5

export const STALE_AFTER_MS = 5 * MINUTE_MS
const HIDDEN_AFTER_MS = 30 * MINUTE_MS
/** TAK and LoRa users come and go, and nobody can remove them from a roster. */
export const FORGET_GUEST_AFTER_MS = 24 * 60 * MINUTE_MS

/** How far a dot can be trusted. An age that is only a floor never counts as live. */
export function statusOf(fixAgeMs, ageIsFloor) {
	if (fixAgeMs === null) return 'no_fix'
	if (fixAgeMs >= HIDDEN_AFTER_MS) return 'hidden'
	return fixAgeMs >= STALE_AFTER_MS || ageIsFloor ? 'stale' : 'live'
}
