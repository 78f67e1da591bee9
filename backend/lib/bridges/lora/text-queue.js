import { splitForRadio } from './split-text.js'

/** A full packet takes about 2 s of a channel that everyone in range shares. */
export const PACKET_GAP_MS = 10_000
/** A text that waited longer would mislead more than it informs. */
const MAX_WAIT_MS = 10 * 60_000
const MAX_WAITING = 60

/** Team messages on their way to a radio, split to fit and paced. */
export class TextQueue {
	#radio
	#clock
	#onGivenUp
	#waiting = []
	#resting = false

	/** `radio()` gives the radio of the moment, if any. */
	constructor({ radio, clock, onGivenUp }) {
		this.#radio = radio
		this.#clock = clock
		this.#onGivenUp = onGivenUp
	}

	add(message, ageMs) {
		const isFull = this.#waiting.length >= MAX_WAITING
		if (isFull || ageMs > MAX_WAIT_MS) return this.#onGivenUp()
		const deadline = this.#clock.monotonic() + MAX_WAIT_MS - ageMs
		this.#waiting.push({ message, deadline })
		this.resume()
	}

	clear() {
		this.#waiting.splice(0).forEach(this.#onGivenUp)
	}

	async resume() {
		const radio = this.#radio()
		if (this.#resting || !radio?.canSend) return
		while (this.#waiting[0]?.deadline < this.#clock.monotonic()) {
			this.#waiting.shift()
			this.#onGivenUp()
		}
		const [next] = this.#waiting
		if (!next) return

		this.#resting = true
		next.parts ??= splitForRadio(next.message, radio.maxTextBytes)
		const sent = await radio.send(next.parts[0])
		this.#clock.after(PACKET_GAP_MS, () => {
			this.#resting = false
			this.resume()
		})
		if (!sent) return
		next.parts.shift()
		if (next.parts.length === 0 && next === this.#waiting[0])
			this.#waiting.shift()
	}
}
