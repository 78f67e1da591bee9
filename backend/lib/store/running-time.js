const META_KEY = 'runningMs'

/**
 * How long this node has been switched on, over all its starts. History ages by this and never by
 * the date, which is wrong off-grid. A power cut loses the time since the last save.
 */
export class RunningTime {
	#clock
	#meta
	#offset

	constructor({ clock, meta }) {
		this.#clock = clock
		this.#meta = meta
		this.#offset = Number(meta.get(META_KEY) ?? 0) - clock.monotonic()
	}

	now() {
		return Math.round(this.#offset + this.#clock.monotonic())
	}

	save() {
		this.#meta.set(META_KEY, this.now())
	}
}
