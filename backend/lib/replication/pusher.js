import { encodeUpdate } from './updates.js'

/** Room for a photo's preview or a long text. More would hold up the next message on a slow link. */
const MIN_BACKLOG_BYTES = 6 * 1024
/** On a fast link, pushes may queue for this long. */
const BACKLOG_MS = 200
/** Longer than it takes to notice a dead link and tell every node. */
const RECENT_MS = 10_000

const toWord = (nodeId) => Number.parseInt(nodeId, 16)
const toNodeId = (word) => word.toString(16).padStart(8, '0')

/**
 * The quick path: a new envelope goes at once along the relay tree, in the chat lane. Where it
 * would clog that lane, or the tree turns out to have been broken, neighbours are told to fetch it.
 */
export class Pusher {
	#channel
	#mesh
	#clock
	#announce
	/** Bytes pushed to each neighbour and not yet acknowledged. */
	#backlog = new Map()
	/** By segment: `{ origin, covered, cancelExpiry }`, where `covered` got all its recent pushes. */
	#recent = new Map()

	constructor({ channel, mesh, clock, announce }) {
		this.#channel = channel
		this.#mesh = mesh
		this.#clock = clock
		this.#announce = announce
		mesh.on('routes', () => this.#coverNewRoutes())
	}

	push(entries) {
		const origin = toWord(this.#mesh.nodeId)
		const update = encodeUpdate(entries)
		this.relay(undefined, { origin, entries: { ...entries, update } })
	}

	/** `store` runs once the push has left, so that the next hop does not wait for this node's disk. */
	relay(from, { origin, entries: { segment, update } }, store) {
		const targets = this.#mesh.relayTargets(toNodeId(origin), from)
		const clear = targets.filter((id) => this.#hasRoom(id, update.length))
		for (const id of clear) this.#send(id, origin, update)
		this.#remember(segment, toNodeId(origin), [from, ...targets])
		store?.()
		if (clear.length === targets.length) return
		// What is fetched leaves the relay tree, so every other neighbour must hear of it.
		for (const { id } of this.#mesh.neighbours()) {
			if (id !== from && !clear.includes(id)) this.#announce(segment, id)
		}
	}

	#remember(segment, origin, reached) {
		const earlier = this.#recent.get(segment)
		earlier?.cancelExpiry()
		const forget = () => this.#recent.delete(segment)
		this.#recent.set(segment, {
			origin,
			covered: reached.filter((id) => earlier?.covered.includes(id) ?? true),
			cancelExpiry: this.#clock.after(RECENT_MS, forget),
		})
	}

	#coverNewRoutes() {
		for (const [segment, { origin, covered }] of this.#recent) {
			for (const id of this.#mesh.relayTargets(origin)) {
				if (covered.includes(id)) continue
				covered.push(id)
				this.#announce(segment, id)
			}
		}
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
