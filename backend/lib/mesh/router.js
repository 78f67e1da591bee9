import { decodeRouted, encodeRouted, SERIAL_BYTES } from './routed-message.js'

const SERIALS = 2 ** (8 * SERIAL_BYTES)
/** Repeats come within seconds, so this many messages is far more than enough to know them. */
const SEEN_GENERATION = 16_384
/** Covers the time from a link's failure until every node has heard of it. */
const RECENT_MS = 4000
const MAX_RECENT = 1024

/** Carries messages over several hops: broadcasts down the origin's tree, others to one node. */
export class Router {
	#options
	#serial
	#seen = new Set()
	#seenBefore = new Set()
	/** Passed on again when routes change, since the old way may have lost them. */
	#recent = new Map()

	constructor(options) {
		this.#options = options
		// A random start keeps a restarted node's messages from looking like repeats.
		const random = Buffer.from(options.crypto.randomBytes(SERIAL_BYTES))
		this.#serial = random.readUIntBE(0, SERIAL_BYTES)
		options.graph.on('routes', () => {
			this.#dropOld()
			for (const entry of this.#recent.values()) this.#dispatch(entry)
		})
		options.neighbours.on('down', (id) => {
			for (const { sentTo } of this.#recent.values()) sentTo.delete(id)
		})
	}

	send({ channel, waitMs, ...fields }) {
		this.#serial = (this.#serial + 1) % SERIALS
		const origin = this.#options.nodeId
		const message = { ...fields, origin, serial: this.#serial }
		this.#pass({ channel, message, bytes: encodeRouted(message), waitMs })
	}

	receive(channel, bytes, from) {
		const { nodeId, deliver } = this.#options
		const message = decodeRouted(bytes)
		if (!message || message.origin === nodeId) return
		const { origin, serial, target, payload } = message
		if (!this.#isFirstSight(`${origin}${serial}`)) return
		if (target !== nodeId) this.#pass({ channel, message, bytes, from })
		if (target === nodeId || target === undefined) {
			deliver(channel, payload, { origin, from })
		}
	}

	#pass(fields) {
		const { origin, serial, slot, lane, reliable } = fields.message
		const replaces =
			slot === undefined ? undefined : `${origin}/${fields.channel}/${slot}`
		const newer = this.#recent.get(replaces)
		const isOvertaken = newer && isBefore(serial, newer.message.serial)
		const at = this.#options.clock.monotonic()
		const entry = {
			...fields,
			// A retry that arrives late must not push its successor out of a queue.
			replaces: isOvertaken ? undefined : replaces,
			sentTo: new Set(),
			at,
		}
		this.#dispatch(entry)
		if (!reliable || lane !== 'normal' || isOvertaken) return
		this.#recent.delete(replaces)
		this.#recent.set(replaces ?? entry, entry)
		this.#dropOld()
	}

	#dispatch({ channel, message, bytes, from, waitMs, replaces, sentTo }) {
		const { graph, neighbours } = this.#options
		const { origin, target, lane, reliable } = message
		const hops = target
			? [graph.routes.nextHop(target)]
			: graph.routes.relayTargets(origin)
		const fields = { channel, bytes, lane, reliable, waitMs, replaces }
		for (const id of hops) {
			if (id === from || sentTo.has(id) || !neighbours.get(id)) continue
			sentTo.add(id)
			neighbours.send(id, { ...fields, routed: true })
		}
	}

	#dropOld() {
		const oldest = this.#options.clock.monotonic() - RECENT_MS
		for (const [key, { at }] of this.#recent) {
			if (at >= oldest && this.#recent.size <= MAX_RECENT) break
			this.#recent.delete(key)
		}
	}

	#isFirstSight(key) {
		if (this.#seen.has(key) || this.#seenBefore.has(key)) return false
		if (this.#seen.size >= SEEN_GENERATION) {
			this.#seenBefore = this.#seen
			this.#seen = new Set()
		}
		this.#seen.add(key)
		return true
	}
}

const isBefore = (serial, other) =>
	(other - serial + SERIALS) % SERIALS < SEEN_GENERATION
