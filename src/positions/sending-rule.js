import { distance } from '../geo/sphere.js'
import { MOVED_METRES, MOVING_INTERVAL_MS, STILL_INTERVAL_MS } from './rules.js'

/** Calls `report` every 5 s while more than 5 m from the last reported spot, and otherwise every 30 s. */
export class SendingRule {
	#clock
	#report
	#latest = null
	#reported = null
	#reportedAt
	#cancel

	constructor({ clock, report }) {
		this.#clock = clock
		this.#report = report
		this.#reportedAt = clock.monotonic()
		this.#plan()
	}

	noteFix(fix) {
		this.#latest = fix
		this.#plan()
	}

	reportNow = () => {
		this.#reported = this.#latest
		this.#reportedAt = this.#clock.monotonic()
		this.#plan()
		this.#report()
	}

	#interval() {
		if (!this.#latest) return STILL_INTERVAL_MS
		if (!this.#reported) return 0
		return distance(this.#reported, this.#latest) > MOVED_METRES
			? MOVING_INTERVAL_MS
			: STILL_INTERVAL_MS
	}

	#plan() {
		this.#cancel?.()
		const wait = this.#reportedAt + this.#interval() - this.#clock.monotonic()
		// Not left to a timer when due: on a locked phone a fix may be all that wakes us.
		if (wait <= 0) this.reportNow()
		else this.#cancel = this.#clock.after(wait, this.reportNow)
	}
}
