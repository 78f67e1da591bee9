const LANES = ['voice', 'normal', 'bulk']
/** What the socket already holds cannot be overtaken, so it is kept this short. */
const SOCKET_BACKLOG_BYTES = 16 * 1024
/** WebSockets have no drain event. */
const POLL_MS = 10

/** Holds frames while the socket is busy, and releases voice, then chat, then bulk. */
export class SendQueue {
	#socket
	#clock
	#write
	#lanes = Object.fromEntries(LANES.map((lane) => [lane, []]))
	#heldBytes = 0
	#cancelPoll

	constructor({ socket, clock, write }) {
		this.#socket = socket
		this.#clock = clock
		this.#write = write
	}

	get backlog() {
		return this.#heldBytes + this.#socketBacklog
	}

	// React Native's WebSocket does not report it.
	get #socketBacklog() {
		return this.#socket.bufferedAmount ?? 0
	}

	push(frame, lane = 'normal') {
		this.#lanes[lane].push(frame)
		this.#heldBytes += frame.length
		this.#drain()
	}

	clear() {
		this.#cancelPoll?.()
		for (const lane of LANES) this.#lanes[lane] = []
		this.#heldBytes = 0
	}

	#drain() {
		while (this.#heldBytes && this.#socketBacklog < SOCKET_BACKLOG_BYTES) {
			const lane = LANES.find((name) => this.#lanes[name].length)
			const frame = this.#lanes[lane].shift()
			this.#heldBytes -= frame.length
			this.#write(frame)
		}
		if (!this.#heldBytes) return
		this.#cancelPoll ??= this.#clock.after(POLL_MS, () => {
			this.#cancelPoll = undefined
			this.#drain()
		})
	}
}
