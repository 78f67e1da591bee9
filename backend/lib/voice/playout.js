import { MIN_MARGIN_MS } from '../../../src/voice/limits.js'

/**
 * Decodes a far talker's frames in order. A block goes out as soon as it can, with
 * the time that phones should hold it; only a gap makes the blocks behind it wait.
 */
export class Playout {
	#relay
	#codec
	#clock
	#audience
	#next
	#cancelWait

	constructor({ relay, codec, clock, audience }) {
		this.#relay = relay
		this.#codec = codec
		this.#clock = clock
		this.#audience = audience
	}

	/** With `flush`, nothing more is waited for. */
	advance({ flush = false } = {}) {
		const { frames } = this.#relay
		this.#cancelWait?.()
		this.#next ??= this.#firstPlayable()
		for (; this.#next <= frames.newest; this.#next++) {
			if (this.#next >= frames.endIndex) return this.#audience.end()
			const opus = frames.get(this.#next)?.body
			const waitMs = this.#waitMs(this.#next)
			if (!opus && waitMs > 0 && !flush) {
				this.#cancelWait = this.#clock.after(waitMs, () => this.advance())
				return
			}
			if (!opus) this.#relay.widenWindow()
			// Speech is worth playing late. A stand-in for it is not.
			const isWanted = opus || waitMs > -MIN_MARGIN_MS
			if (!isWanted || this.#audience.isEmpty) continue
			const samples = opus ? this.#codec.decode(opus) : this.#codec.conceal()
			this.#audience.play({ index: this.#next, samples, waitMs })
		}
	}

	/** A node that joins late starts with what is being said now. */
	#firstPlayable() {
		const { frames } = this.#relay
		let index = frames.oldest
		const isPast = () => !frames.get(index) && this.#waitMs(index) <= 0
		while (index < frames.newest && isPast()) index++
		return index
	}

	#waitMs(index) {
		const dueAt = this.#relay.frames.madeAt(index) + this.#relay.windowMs
		return Math.round(dueAt - this.#clock.monotonic())
	}
}
