import { UserError } from '../../../src/errors.js'
import { STALE_AFTER_MS } from '../../../src/positions/rules.js'

/** Each costs as much airtime as a teammate, and anyone can make them up. */
export const MAX_GUESTS = 100

/**
 * Returns `admit(keys, guest)`, which puts a position heard by one bridge on the
 * team's map. It gives false for an impossible place or a guest too many.
 */
export function createGuestGate({ clock, positions }) {
	/** When each was last heard, the longest ago first. */
	const heardAt = new Map()

	return (keys, guest) => {
		const now = clock.monotonic()
		heardAt.delete(guest.uid)
		for (const [uid, time] of heardAt) {
			if (now - time < STALE_AFTER_MS) break
			heardAt.delete(uid)
		}
		if (heardAt.size >= MAX_GUESTS) return false
		try {
			positions.inject(keys, guest)
		} catch (error) {
			if (error instanceof UserError) return false
			throw error
		}
		heardAt.set(guest.uid, now)
		return true
	}
}
