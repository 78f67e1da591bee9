import { encodeUpdate } from './updates.js'

/** Room for a photo's preview or a long text. More would hold up the next message on a slow link. */
const MIN_BACKLOG_BYTES = 6 * 1024
/** On a fast link, pushes may queue for this long. */
const BACKLOG_MS = 200

const toWord = (nodeId) => Number.parseInt(nodeId, 16)
const toNodeId = (word) => word.toString(16).padStart(8, '0')

/**
 * The quick path: a new envelope goes at once along the relay tree, in the chat lane. Both methods
 * return the neighbours whose lane it would have clogged: told of it, they fetch it as bulk.
 */
export class Pusher {
	#channel
	#mesh
	/** Bytes pushed to each neighbour and not yet acknowledged. */
	#backlog = new Map()

	constructor({ channel, mesh }) {
		this.#channel = channel
		this.#mesh = mesh
	}

	push(entries) {
		const origin = toWord(this.#mesh.nodeId)
		const update = encodeUpdate(entries)
		return this.relay(undefined, { origin, entries: { ...entries, update } })
	}

	relay(from, { origin, entries: { update } }) {
		const skipped = []
		for (const neighbour of this.#mesh.relayTargets(toNodeId(origin), from)) {
			if (this.#hasRoom(neighbour, update.length)) {
				this.#send(neighbour, origin, update)
			} else {
				skipped.push(neighbour)
			}
		}
		return skipped
	}

	#hasRoom(neighbour, size) {
		const queued = (this.#backlog.get(neighbour) ?? 0) + size
		if (queued <= MIN_BACKLOG_BYTES) return true
		const kbps = this.#mesh.neighbour(neighbour)?.throughputKbps ?? 0
		return queued <= (kbps * BACKLOG_MS) / 8
	}

	async #send(neighbour, origin, update) {
		this.#count(neighbour, update.length)
		await this.#channel.send(neighbour, 'push', { origin, entries: update })
		this.#count(neighbour, -update.length)
	}

	#count(neighbour, bytes) {
		this.#backlog.set(neighbour, (this.#backlog.get(neighbour) ?? 0) + bytes)
	}
}
