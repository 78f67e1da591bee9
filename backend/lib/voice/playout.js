import { MAX_BLOCKS, MIN_MARGIN_MS } from '../../../src/voice/limits.js'

/** A missing frame is waited for well into the phone's own margin. */
const GRACE_MS = MIN_MARGIN_MS / 2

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
		const { frames, path } = this.#relay
		this.#cancelWait?.()
		this.#next ??= this.#firstPlayable()
		// Where silence is likely a fade, one concealed block softens its edge. Elsewhere it is
		// the talker's phone running late, and the speech is still to come.
		const last =
			frames.newest + (path.isLossy && !flush && frames.newest > 0 ? 1 : 0)
		for (; this.#next <= Math.min(last, MAX_BLOCKS + 1); this.#next++) {
			if (this.#next >= frames.endIndex) return this.#audience.end()
			const opus = frames.get(this.#next)?.body
			const waitMs = this.#waitMs(this.#next)
			const patienceMs = waitMs + GRACE_MS
			if (!opus && patienceMs > 0 && !flush) {
				this.#cancelWait = this.#clock.after(patienceMs, () => this.advance())
				return
			}
			this.#play(opus, waitMs)
		}
	}

	#play(opus, waitMs) {
		if (!opus) this.#relay.widenWindow()
		// Speech is worth playing late. A stand-in for it is not.
		const isWanted = opus || waitMs > -MIN_MARGIN_MS
		if (!isWanted || this.#next > MAX_BLOCKS || this.#audience.isEmpty) return
		const samples = opus ? this.#codec.decode(opus) : this.#codec.conceal()
		this.#audience.play({ index: this.#next, samples, waitMs })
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
