/** A radio with a full node list takes several seconds to send it over serial. */
const REPLY_TIMEOUT_MS = 20_000

/** Matches what a radio says to the one question that is open. */
export class Replies {
	#clock
	#waiting

	constructor(clock) {
		this.#clock = clock
	}

	/** Resolves with the first message for which `isReply` holds. */
	next(isReply) {
		return new Promise((resolve, reject) => {
			const cancel = this.#clock.after(REPLY_TIMEOUT_MS, () =>
				this.abandon(new Error('the radio does not answer')),
			)
			this.#waiting = { isReply, resolve, reject, cancel }
		})
	}

	/** Returns true if the message was the awaited reply. */
	offer(message) {
		if (!this.#waiting?.isReply(message)) return false
		this.#take().resolve(message)
		return true
	}

	abandon(error) {
		this.#take()?.reject(error)
	}

	#take() {
		const waiting = this.#waiting
		this.#waiting = undefined
		waiting?.cancel()
		return waiting
	}
}
