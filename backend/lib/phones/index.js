import { EventEmitter } from 'eventemitter3'
import { CLOSE } from '../../../src/protocol/close-codes.js'
import { HEARTBEAT_MS } from '../../../src/protocol/limits.js'
import { MAX_GUESTS, MAX_MEMBERS } from './limits.js'
import { PhoneConnection } from './phone-connection.js'

const FAULTS = new Set([CLOSE.protocolError, CLOSE.overLimit])

/** The phones on this node. Services see only members, through 'admitted' and 'left'. */
export class Phones extends EventEmitter {
	#context
	#handlers = new Map()
	/** By device id. */
	#members = new Map()
	#byToken = new Map()
	/** Oldest first. */
	#guests = new Set()

	constructor(context) {
		super()
		this.#context = context
		context.clock.every(HEARTBEAT_MS, () => {
			for (const phone of this.#all()) {
				if (phone.state !== 'new') phone.send('beat')
			}
		})
		context.team.on('change', () => this.#dismissAll())
		this.handle('profile', (phone, fields) => void Object.assign(phone, fields))
		this.handle('change_passphrase', (_, change) =>
			context.team.changeKey(change),
		)
	}

	/** Takes over an open WebSocket, or anything shaped like one. */
	accept(socket, address) {
		if (this.#guests.size >= MAX_GUESTS) {
			const [oldest] = this.#guests
			oldest.close(CLOSE.overLimit, 'Too many phones are waiting to join')
		}
		const context = this.#context
		const hub = this.#hub
		this.#guests.add(new PhoneConnection({ socket, address, context, hub }))
	}

	/** What the handler returns answers a request; a UserError that it throws fails it. */
	handle(event, handler) {
		this.#handlers.set(event, handler)
	}

	list() {
		return [...this.#members.values()]
	}

	listRefused() {
		return [...this.#guests].filter(({ state }) => state === 'refused')
	}

	broadcast(event, fields, { except } = {}) {
		for (const phone of this.#members.values()) {
			if (phone !== except) phone.send(event, fields)
		}
	}

	/** A Fastify onRequest hook. Map renderers cannot set headers, hence the query. */
	requireToken = async (request, reply) => {
		const bearer = request.headers.authorization?.replace(/^Bearer /, '')
		if (this.#byToken.has(bearer ?? request.query.token)) return
		return reply.code(401).send({ message: 'Only the team may use this' })
	}

	close() {
		for (const phone of this.#all()) {
			phone.close(CLOSE.normal, 'The node is shutting down')
		}
	}

	#all() {
		return [...this.#members.values(), ...this.#guests]
	}

	#dismissAll() {
		const phones = this.#all().filter(({ state }) => state !== 'new')
		// After this tick, so that the phone which made the change gets its reply.
		queueMicrotask(() => {
			for (const phone of phones) {
				phone.close(CLOSE.teamChanged, 'The team’s key changed')
			}
		})
	}

	#hub = {
		admit: (phone) => {
			// The phone is back before its last connection was seen to die.
			const earlier = this.#members.get(phone.deviceId)
			earlier?.close(CLOSE.normal, 'This phone connected again')
			if (this.#members.size >= MAX_MEMBERS) {
				const reason = `This node already has ${MAX_MEMBERS} phones`
				return phone.close(CLOSE.overLimit, reason)
			}
			phone.state = 'admitted'
			this.#guests.delete(phone)
			this.#members.set(phone.deviceId, phone)
			this.#byToken.set(phone.token, phone)
			phone.send('welcome', { token: phone.token })
			this.#context.log.info(`Phone ${phone.deviceId} joined`)
			this.emit('admitted', phone)
		},

		receive: (phone, event, fields) =>
			this.#handlers.get(event)?.(phone, fields),

		remove: (phone, { code, reason }) => {
			const { log } = this.#context
			if (FAULTS.has(code)) log.warn(`Closed ${phone.address}: ${reason}`)
			if (this.#guests.delete(phone)) return
			this.#members.delete(phone.deviceId)
			this.#byToken.delete(phone.token)
			log.info(`Phone ${phone.deviceId} left`)
			this.emit('left', phone)
		},
	}
}
