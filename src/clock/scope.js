/** Collects timers and subscriptions so that one call ends them all. */
export class Scope {
	#cleanups = new Set()
	#closed = false

	constructor(clock) {
		/** The same clock, with timers that end with this scope. */
		this.clock = {
			now: () => clock.now(),
			monotonic: () => clock.monotonic(),
			every: (ms, callback) => this.add(clock.every(ms, callback)),
			after: (ms, callback) => {
				const cancel = this.add(
					clock.after(ms, () => {
						cancel()
						callback()
					}),
				)
				return cancel
			},
		}
	}

	get closed() {
		return this.#closed
	}

	/** Returns a function that runs the cleanup early. */
	add(cleanup) {
		const run = () => {
			if (this.#cleanups.delete(run)) cleanup()
		}
		this.#cleanups.add(run)
		if (this.#closed) run()
		return run
	}

	close() {
		this.#closed = true
		for (const run of this.#cleanups) run()
	}
}
