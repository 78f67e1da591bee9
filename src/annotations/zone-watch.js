import { distanceToEdge, isInside } from '../geo/polygon.js'
import { cornersOf } from './fields.js'

/** A receiver's accuracy is a 68% radius, so one in three fixes strays further. */
const MARGIN_PER_ACCURACY = 2
const MIN_MARGIN_M = 10
/** A crossing counts when a second fix agrees, and no fix disagrees for this long. */
const CONFIRM_MS = 3000

/** Follows own fixes in and out of one zone, and calls `onExit` once for each real exit. */
export class ZoneWatch {
	#clock
	#corners
	#onExit
	#inside
	#crossing = null

	/** `fix` is where the phone is now, if known. Starting outside is no exit. */
	constructor({ clock, points, fix, onExit }) {
		this.#clock = clock
		this.#corners = cornersOf(points)
		this.#onExit = onExit
		this.#inside = fix ? isInside(fix, this.#corners) : undefined
	}

	noteFix(fix) {
		const inside = isInside(fix, this.#corners)
		this.#inside ??= inside
		const margin = Math.max(
			MIN_MARGIN_M,
			MARGIN_PER_ACCURACY * (fix.accuracy ?? 0),
		)
		const hasCrossed = this.#inside
			? !inside && distanceToEdge(fix, this.#corners) > margin
			: inside
		if (!hasCrossed) {
			this.stop()
		} else if (!this.#crossing) {
			this.#crossing = { since: this.#clock.monotonic() }
		} else {
			const wait = this.#crossing.since + CONFIRM_MS - this.#clock.monotonic()
			if (wait <= 0) this.#cross()
			else
				this.#crossing.cancel ??= this.#clock.after(wait, () => this.#cross())
		}
	}

	stop() {
		this.#crossing?.cancel?.()
		this.#crossing = null
	}

	#cross() {
		this.stop()
		this.#inside = !this.#inside
		if (!this.#inside) this.#onExit()
	}
}
