const settle = () => new Promise((resolve) => setImmediate(resolve))

/** A clock that moves only when told to, for tests and simulations. */
export class ManualClock {
	#elapsed = 0
	#epoch
	/** Soonest last, so the next timer pops off the end. */
	#timers = []

	constructor({ now = Date.UTC(2027, 0, 1) } = {}) {
		this.#epoch = now
	}

	now = () => this.#epoch + this.#elapsed
	monotonic = () => this.#elapsed
	after = (ms, callback) => this.#start({ callback }, ms)
	every = (ms, callback) => this.#start({ callback, period: ms }, ms)

	/** Steps the wall time alone, as a GPS fix or a user would. */
	setNow(now) {
		this.#epoch = now - this.#elapsed
	}

	/** Runs each timer that falls due, letting promises settle after every instant. */
	async advance(ms) {
		const end = this.#elapsed + ms
		await settle()
		while (this.#timers.at(-1)?.due <= end) {
			this.#elapsed = this.#timers.at(-1).due
			while (this.#timers.at(-1)?.due <= this.#elapsed) this.#fireNext()
			await settle()
		}
		this.#elapsed = end
	}

	#fireNext() {
		const timer = this.#timers.pop()
		if (timer.period) this.#start(timer, timer.period)
		timer.callback()
	}

	#start(timer, ms) {
		timer.due = this.#elapsed + Math.max(0, ms)
		const index = this.#timers.findLastIndex(({ due }) => due > timer.due)
		this.#timers.splice(index + 1, 0, timer)
		return () => {
			const position = this.#timers.lastIndexOf(timer)
			if (position >= 0) this.#timers.splice(position, 1)
		}
	}
}
