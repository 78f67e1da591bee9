import EventEmitter from 'eventemitter3'
import { channelNumber } from './channels.js'
import { Dialler } from './dialler.js'
import { Handshakes } from './handshakes.js'
import { Link } from './link/link.js'
import { isSealed } from './link/session.js'

/** With two neighbours a dead link is a cut, so it must be noticed within about 2 s. */
const PROBE_MS = 700
/** With more, they share one channel's air and there are other ways round. */
const CROWDING = 1.75
const MAX_PROBE_MS = 7000
/** The called side probes only when the caller's probes stop. */
const CALLED_SIDE_SLACK = 1.15
/** Spares the neighbour its wait. If this is lost, the silence tells it. */
const GOODBYE = {
	channel: channelNumber('goodbye'),
	bytes: new Uint8Array(),
	lane: 'voice',
}

/**
 * The links to other nodes. Emits 'up' and 'down' (id), 'message' (message, id),
 * 'sent' (datagram, frames), 'other-mesh' and 'own-id' (address).
 */
export class Neighbours extends EventEmitter {
	#clock
	#nodeId
	#transport
	#handshakes
	#dialler
	#byId = new Map()
	#byAddress = new Map()

	constructor({ clock, crypto, keys, nodeId, transport }) {
		super()
		this.#clock = clock
		this.#nodeId = nodeId
		this.#transport = transport
		const send = (datagram, address) => transport.send(datagram, address)
		this.#handshakes = new Handshakes({
			clock,
			crypto,
			keys,
			nodeId,
			send,
			onOtherMesh: (address) => this.emit('other-mesh', address),
			onOwnId: (address) => this.emit('own-id', address),
		})
		this.#dialler = new Dialler({
			clock,
			send,
			handshakes: this.#handshakes,
			isLinked: (id) => this.#byId.has(id),
			onSession: (answer) => {
				if (this.#byId.has(answer.nodeId)) return
				this.#open({ ...answer, isCaller: true }).link.flush()
			},
		})
		transport.onDatagram((bytes, address) => this.#receive(bytes, address))
	}

	get probeIntervalMs() {
		const crowd = Math.max(1, this.#byId.size / 2)
		return Math.min(MAX_PROBE_MS, PROBE_MS * crowd ** CROWDING)
	}

	get isTalking() {
		return [...this.#byId.values()].some(({ link }) => link.isTalking)
	}

	ids() {
		return [...this.#byId.keys()].filter((id) => this.get(id))
	}

	/** { nodeId, address, link }, if the link is up. */
	get(id) {
		const neighbour = this.#byId.get(id)
		return neighbour?.isUp ? neighbour : undefined
	}

	send(id, message) {
		return this.get(id)?.link.send(message) ?? Promise.resolve(false)
	}

	dial(address, options) {
		this.#dialler.add(address, options)
	}

	/** Stops calling a discovered address. With `hangUp`, also ends the link that this made. */
	release(address, { nodeId, hangUp }) {
		this.#dialler.remove(address)
		const neighbour = this.get(nodeId)
		if (!hangUp || !neighbour?.isCaller || this.#dialler.wants(nodeId)) return
		neighbour.link.send(GOODBYE)
		this.#drop(neighbour)
	}

	close() {
		for (const { link } of this.#byId.values()) {
			link.send(GOODBYE)
			link.close()
		}
		this.#byId.clear()
		this.#byAddress.clear()
	}

	#receive(datagram, address) {
		if (!isSealed(datagram)) return this.#handshakes.receive(datagram, address)
		const neighbour = this.#byAddress.get(address)
		const opened = neighbour?.session.open(datagram)
		if (opened) return neighbour.link.receive(opened)

		const confirmed = this.#handshakes.confirm(datagram, address)
		if (!confirmed) return
		const rival = this.#byId.get(confirmed.nodeId)
		// When two nodes call each other at once, both keep the call of the lower id.
		if (rival && !rival.isUp && this.#nodeId < rival.nodeId) return
		if (rival) this.#drop(rival)
		const { nodeId, session } = confirmed
		this.#open({ nodeId, session, address }).link.receive(confirmed.opened)
	}

	#onHeard(neighbour) {
		if (neighbour.isUp) return
		neighbour.isUp = true
		this.#handshakes.abandon(neighbour.nodeId)
		this.emit('up', neighbour.nodeId)
	}

	#open({ nodeId, address, session, isCaller }) {
		const previous = this.#byAddress.get(address)
		if (previous) this.#drop(previous)
		const neighbour = { nodeId, address, session, isCaller, isUp: false }
		const slack = isCaller ? 1 : CALLED_SIDE_SLACK
		const onDead = () => {
			this.#drop(neighbour)
			this.#dialler.redial()
		}
		neighbour.link = new Link({
			clock: this.#clock,
			session,
			host: {
				transmit: (datagram, frames) => {
					this.#transport.send(datagram, address)
					this.emit('sent', datagram, frames)
				},
				deliver: (message) => {
					if (message.channel === GOODBYE.channel) onDead()
					else this.emit('message', message, nodeId)
				},
				probing: () => ({
					intervalMs: this.probeIntervalMs * slack,
					neighbours: this.#byId.size,
				}),
				onHeard: () => this.#onHeard(neighbour),
				onDead,
			},
		})
		this.#byId.set(nodeId, neighbour)
		this.#byAddress.set(address, neighbour)
		if (previous) this.#dialler.redial()
		return neighbour
	}

	#drop({ nodeId, address, link, isUp }) {
		if (this.#byId.get(nodeId)?.link !== link) return
		link.close()
		this.#byId.delete(nodeId)
		this.#byAddress.delete(address)
		if (isUp) this.emit('down', nodeId)
	}
}
