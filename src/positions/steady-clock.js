/** A longer leap of the wall clock is somebody setting it, not time passing. */
const LONGEST_ABSENCE_MS = 300 * 24 * 60 * 60 * 1000
/** The two clocks differ by less than this unless the device slept. */
const SLEEP_THRESHOLD_MS = 2000
/** Stamps are 32-bit seconds, so a clock set past 2096 starts there. */
const LATEST_START_MS = 4e12

export const isPlausibleAbsence = (ms) => ms >= 0 && ms < LONGEST_ABSENCE_MS

/**
 * Time that starts as the wall clock and never runs backwards, across restarts
 * too. The monotonic clock alone stops while a phone sleeps, which would make
 * old positions look fresh.
 */
export class SteadyClock {
	#clock
	#sleeps
	#time
	#wall
	#monotonic

	/** `saved` is an earlier `snapshot()`. A node never sleeps, so it ignores leaps while it runs. */
	constructor({ clock, saved, sleeps }) {
		this.#clock = clock
		this.#sleeps = sleeps
		this.#wall = clock.now()
		this.#monotonic = clock.monotonic()
		const away = saved ? this.#wall - saved.wall : 0
		/** True when there is no telling how long the device was off. */
		this.lostTime = !isPlausibleAbsence(away)
		this.#time = saved
			? saved.time + (this.lostTime ? 0 : away)
			: Math.max(0, Math.min(this.#wall, LATEST_START_MS))
	}

	now() {
		const wall = this.#clock.now()
		const monotonic = this.#clock.monotonic()
		const awake = monotonic - this.#monotonic
		const asleep = wall - this.#wall - awake
		const slept =
			this.#sleeps && asleep > SLEEP_THRESHOLD_MS && isPlausibleAbsence(asleep)
		this.#time += awake + (slept ? asleep : 0)
		this.#wall = wall
		this.#monotonic = monotonic
		return this.#time
	}

	snapshot() {
		return { time: this.now(), wall: this.#wall }
	}
}
