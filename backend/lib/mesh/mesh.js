import ensureError from 'ensure-error'
import EventEmitter from 'eventemitter3'
import { splitAddress } from './address.js'
import { channelName, channelNumber } from './channels.js'
import { LinkReports } from './graph/link-reports.js'
import { LANES, MAX_MESSAGE_BYTES, MAX_UNRELIABLE_BYTES } from './limits.js'
import { logMeshEvents } from './mesh-log.js'
import { Router } from './router.js'
import { Strangers } from './strangers.js'

function sendingFields(channel, bytes, { lane = 'normal', reliable = true }) {
	const limit = reliable ? MAX_MESSAGE_BYTES : MAX_UNRELIABLE_BYTES
	if (bytes.length > limit) {
		throw new RangeError(
			`${bytes.length} B is over the mesh's ${limit} B limit`,
		)
	}
	if (!LANES.includes(lane)) throw new RangeError(`Unknown lane "${lane}"`)
	return { channel: channelNumber(channel), lane, reliable }
}

/**
 * What the node's services see of the mesh. Emits 'neighbour-up' and 'neighbour-down' (id),
 * 'routes', 'graph' and 'other-mesh'.
 */
export class Mesh extends EventEmitter {
	#log
	#neighbours
	#graph
	#reports
	#router
	#otherMeshes
	#handlers = new Map()
	#sent = {}
	maxUnreliableBytes = MAX_UNRELIABLE_BYTES
	nodeId

	constructor({ clock, crypto, log, nodeId, neighbours, graph, describe }) {
		super()
		this.nodeId = nodeId
		this.#log = log
		this.#neighbours = neighbours
		this.#graph = graph
		const parts = { clock, crypto, nodeId, neighbours, graph }
		const deliver = (...message) => this.#deliver(...message)
		this.#router = new Router({ ...parts, deliver })
		this.#reports = new LinkReports({ ...parts, describe })
		this.onMessage('link_report', (bytes, { from }) =>
			this.#reports.receive(bytes, from),
		)

		neighbours.on('message', ({ channel, routed, bytes }, from) => {
			if (routed) this.#router.receive(channel, bytes, from)
			else deliver(channel, bytes, { origin: from, from })
		})
		neighbours.on('sent', (datagram, frames) => this.#count(datagram, frames))
		for (const state of ['up', 'down']) {
			neighbours.on(state, (id) => this.#announce(`neighbour-${state}`, id))
		}
		graph.on('routes', () => this.#announce('routes'))
		graph.on('change', () => this.#announce('graph'))
		this.#otherMeshes = new Strangers(clock)
		this.#otherMeshes.on('change', () => this.#announce('other-mesh'))
		neighbours.on('other-mesh', (from) => this.#otherMeshes.heard(from))
		logMeshEvents({ ...parts, log, otherMeshes: this.#otherMeshes })
	}

	/** To every other node. A newer message with the same `replaces` (0–255) takes its place. */
	broadcast(channel, bytes, options = {}) {
		this.#router.send({
			...sendingFields(channel, bytes, options),
			payload: bytes,
			slot: options.replaces,
			waitMs: options.waitMs,
		})
	}

	/** False if there is no route now. */
	sendTo(nodeId, channel, bytes, options = {}) {
		const fields = sendingFields(channel, bytes, options)
		if (!this.nextHop(nodeId)) return false
		this.#router.send({ ...fields, payload: bytes, target: nodeId })
		return true
	}

	/** One hop. Resolves to whether it arrived, or for an unreliable one, whether it left. */
	sendToNeighbour(nodeId, channel, bytes, options = {}) {
		const { waitMs, expiresMs } = options
		const fields = sendingFields(channel, bytes, options)
		return this.#neighbours.send(nodeId, {
			...fields,
			bytes,
			waitMs,
			expiresMs,
		})
	}

	onMessage(channel, handler) {
		this.#handlers.set(channelNumber(channel), handler)
	}

	neighbours() {
		return this.#neighbours.ids().map((id) => this.neighbour(id))
	}

	neighbour(id) {
		const { address, link } = this.#neighbours.get(id) ?? {}
		if (!link) return undefined
		const name = this.#graph.get(id)?.name ?? id
		return { id, name, host: splitAddress(address).host, ...link.figures }
	}

	/** The neighbours to which this node passes on what began at `origin`. */
	relayTargets(origin, from) {
		const targets = this.#graph.routes.relayTargets(origin)
		return targets.filter((id) => id !== from && id !== origin)
	}

	nextHop(nodeId) {
		return this.#graph.routes.nextHop(nodeId)
	}

	graph() {
		return this.#graph.snapshot()
	}

	otherMeshes() {
		return this.#otherMeshes.hosts().map((host) => ({ host }))
	}

	addPeer(address) {
		this.#neighbours.dial(address)
	}

	/** By channel, the datagrams that carried some of it, and their UDP payload. */
	stats() {
		return structuredClone(this.#sent)
	}

	#deliver(channel, bytes, source) {
		this.#guard(`a ${channelName(channel)} message`, () =>
			this.#handlers.get(channel)?.(bytes, source),
		)
	}

	#announce(event, ...details) {
		this.#guard(`the ${event} event`, () => this.emit(event, ...details))
	}

	/** One service's fault must not take the links down. */
	#guard(what, run) {
		const report = (error) =>
			this.#log.error(`Could not handle ${what}: ${ensureError(error).stack}`)
		try {
			run()?.catch?.(report)
		} catch (error) {
			report(error)
		}
	}

	#count(datagram, frames) {
		for (const channel of new Set(frames.map((frame) => frame.channel))) {
			const name = channelName(channel)
			const sent = (this.#sent[name] ??= { datagrams: 0, bytes: 0 })
			sent.datagrams++
			sent.bytes += datagram.length
		}
	}
}
