const DELAY_MS = 2
const ABNORMAL = 1006

/** One end of a WebSocket in memory: ordered, a little late, and silent once severed. */
class MemorySocket {
	bufferedAmount = 0
	peer
	#clock
	#isOpen = true
	#isSevered = false

	constructor(clock) {
		this.#clock = clock
	}

	send(bytes) {
		const data = Uint8Array.from(bytes).buffer
		this.#toPeer((peer) => peer.#isOpen && peer.onmessage?.({ data }))
	}

	close(code, reason) {
		this.#toPeer((peer) => peer.end({ code, reason }))
		this.#isOpen = false
	}

	end(cause) {
		if (this.#isOpen) this.onclose?.(cause)
		this.#isOpen = false
	}

	/** Loses what is under way and tells neither end, like walking out of range. */
	sever() {
		this.#isSevered = true
	}

	#toPeer(deliver) {
		if (!this.#isOpen) return
		this.#clock.after(DELAY_MS, () => {
			const { peer } = this
			if (peer && !this.#isSevered && !peer.#isSevered) deliver(peer)
		})
	}
}

/** The phones' side of a simulation. `findNode(url)` gives the running node at an address. */
export class Wifi {
	#clock
	#findNode
	#connections = new Set()

	constructor({ clock, findNode }) {
		this.#clock = clock
		this.#findNode = findNode
	}

	open(phone, url) {
		const socket = new MemorySocket(this.#clock)
		const connection = { phone, socket }
		this.#connections.add(connection)
		this.#clock.after(DELAY_MS, () => {
			if (!this.#connections.has(connection)) return
			const node = this.#findNode(url)
			if (!node || phone.isAway) return socket.end({ code: ABNORMAL })
			connection.node = node
			socket.peer = new MemorySocket(this.#clock)
			socket.peer.peer = socket
			node.phones.accept(socket.peer, '10.0.0.2')
			socket.onopen?.()
		})
		return socket
	}

	/** Severs every connection of a phone, or of a node. */
	sever(party) {
		for (const connection of this.#connections) {
			if (connection.phone !== party && connection.node !== party) continue
			connection.socket.sever()
			this.#connections.delete(connection)
		}
	}
}
