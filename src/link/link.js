import { EventEmitter } from 'eventemitter3'
import { createStore } from 'zustand/vanilla'
import { UserError } from '../errors.js'
import { notConnected } from '../protocol/channel.js'
import { CLOSE } from '../protocol/close-codes.js'
import { RECONNECT_FIRST_MS, RECONNECT_MAX_MS } from '../protocol/limits.js'
import { AddressBook } from './address-book.js'
import { httpUrlOf, parseAddress } from './address.js'
import { NodeConnection } from './node-connection.js'
import { dialFirst } from './search.js'

const IDLE = { refusal: null, node: null, problem: null }

/**
 * Keeps the phone attached to a node: standalone → connecting → connected or
 * refused → lost → connecting. `events` carries the node's events, and
 * 'connected' and 'disconnected'.
 */
export class Link {
	store = createStore(() => ({ state: 'standalone', ...IDLE }))
	events = new EventEmitter()

	#ports
	#admission
	#book
	#connection
	#token
	#failures = 0
	#cancelRetry
	/** Replaced to abandon the search under way. */
	#search

	/** `admission` decides what to say to a node: see src/team/admission.js. */
	constructor({ ports, admission }) {
		this.#ports = ports
		this.#admission = admission
		this.#book = new AddressBook(ports)
	}

	load(data) {
		return this.#book.load(data)
	}

	get isConnected() {
		return Boolean(this.#token)
	}

	get http() {
		if (!this.#token) return undefined
		return { baseUrl: httpUrlOf(this.#connection.address), token: this.#token }
	}

	/** Searches for a node, or dials the typed address. Throws if that is no address. */
	connect(typedAddress) {
		const typed =
			typedAddress === undefined ? undefined : parseAddress(typedAddress)
		this.#admission.checkReady()
		this.#book.update({ wanted: true, typed })
		this.#failures = 0
		this.#redial()
	}

	/** Carries on from before a restart. */
	resume() {
		if (this.#book.saved.wanted) this.#redial()
	}

	/** Goes to Standalone, and stays there after a restart. */
	disconnect() {
		this.#book.update({ wanted: false })
		this.stop()
	}

	stop() {
		this.#drop()
		this.store.setState({ state: 'standalone', ...IDLE })
	}

	retryNow() {
		const { state } = this.store.getState()
		if (state !== 'standalone' && state !== 'connected') this.redial()
	}

	/** Starts over with the same node, if there is one. */
	redial() {
		this.#failures = 0
		this.#redial(this.#connection?.address)
	}

	/** Changes node only once the other has answered as part of this mesh. */
	moveTo(address) {
		if (address !== this.#connection?.address) this.#roam([address])
	}

	learn(addresses) {
		this.#book.update({ learned: addresses })
	}

	send(event, fields) {
		if (this.#token) this.#connection.channel.send(event, fields)
		return this.isConnected
	}

	async request(event, fields, options) {
		if (!this.#token) throw notConnected()
		return this.#connection.channel.request(event, fields, options)
	}

	/** The one thing that a refused phone may say. */
	sendKeyNotice() {
		if (this.store.getState().refusal !== 'wrong_passphrase') return
		this.#connection.channel.send('key_notice')
	}

	/** The store's state, once the attempt under way has an outcome. */
	outcome() {
		return new Promise((resolve) => {
			const check = (status) => {
				if (status.state === 'connecting') return
				unsubscribe()
				resolve(status)
			}
			const unsubscribe = this.store.subscribe(check)
			check(this.store.getState())
		})
	}

	async #redial(first = this.#book.saved.typed) {
		this.#drop()
		const search = (this.#search = {})
		this.store.setState({ state: 'connecting', refusal: null, node: null })
		let connection
		try {
			connection = await this.#find(first, search)
		} catch (error) {
			if (search === this.#search) this.#lose(error)
			return
		}
		if (search === this.#search) this.#attach(connection)
		else connection.close()
	}

	async #find(first, search) {
		const { fixedAddress } = this.#ports
		if (fixedAddress) return this.#dial([fixedAddress])
		try {
			if (first) return await this.#dial([first])
		} catch (error) {
			if (!this.#admission.acceptsOtherNodes || search !== this.#search)
				throw error
		}
		const candidates = await this.#book.candidates()
		if (search !== this.#search) throw notConnected()
		return this.#dial(candidates.length || !first ? candidates : [first])
	}

	#dial(addresses) {
		return dialFirst({
			addresses,
			clock: this.#ports.clock,
			dial: (address) => new NodeConnection({ ...this.#ports, address }),
			isPreferred: ({ greeting }) => !this.#admission.isOtherMesh(greeting),
		})
	}

	async #roam(addresses) {
		const from = this.#connection
		if (!from || this.#ports.fixedAddress) return
		const next = await this.#dial(await addresses).catch(() => undefined)
		if (!next) return
		const { greeting } = next
		const isBetter =
			from === this.#connection &&
			greeting.nodeId !== from.greeting.nodeId &&
			!this.#admission.isOtherMesh(greeting)
		if (!isBetter) return next.close()
		this.#drop()
		this.store.setState({ state: 'connecting', refusal: null })
		this.#attach(next)
	}

	async #attach(connection) {
		if (connection.channel.closed) return this.#lose()
		this.#connection = connection
		connection.onEvent = (event, fields) => this.#receive(event, fields)
		connection.onClose = ({ code, reason }) => {
			if (code === CLOSE.teamChanged) this.redial()
			else this.#lose({ message: reason })
		}
		try {
			const refusal = await this.#admission.introduce(connection)
			if (refusal && connection === this.#connection) this.#refuse(refusal)
		} catch (error) {
			if (!(error instanceof UserError)) this.#ports.reportError(error)
			if (connection === this.#connection) this.#lose(error)
		}
	}

	#receive(event, fields) {
		if (event === 'welcome') this.#welcome(fields)
		else if (event === 'refused') this.#refuse('wrong_passphrase')
		else if (this.#token || event === 'key_notice') {
			this.events.emit(event, fields)
		}
	}

	#welcome({ token }) {
		// A node's word is not enough: the phone must have matched its signed record.
		if (!this.#admission.admits(this.#connection)) {
			return this.#refuse('wrong_passphrase')
		}
		this.#token = token
		this.#failures = 0
		this.#book.update({ last: this.#connection.address, typed: undefined })
		this.store.setState({ ...IDLE, state: 'connected', node: this.#node })
		this.events.emit('connected')
	}

	#refuse(refusal) {
		this.store.setState({
			...IDLE,
			state: 'refused',
			refusal,
			node: this.#node,
		})
		if (!this.#admission.isOtherMesh(this.#connection.greeting)) return
		// A stranger's node in range must not end the search for our own.
		this.#cancelRetry?.()
		this.#cancelRetry = this.#ports.clock.every(RECONNECT_MAX_MS, () => {
			if (!this.#book.saved.typed) this.#roam(this.#book.candidates())
		})
	}

	get #node() {
		const { address, greeting } = this.#connection
		const { nodeId: id, name, canCreateTeam } = greeting
		return { id, name, address, canCreateTeam }
	}

	#lose({ code, message } = {}) {
		this.#drop()
		const wait = RECONNECT_FIRST_MS * 2 ** this.#failures++
		this.#cancelRetry = this.#ports.clock.after(
			Math.min(wait, RECONNECT_MAX_MS),
			() => this.#redial(),
		)
		this.store.setState({
			...IDLE,
			...(code === 'incompatible'
				? { state: 'refused', refusal: code }
				: { state: 'lost' }),
			problem: message || 'The node closed the connection',
		})
	}

	#drop() {
		const connection = this.#connection
		const wasConnected = this.isConnected
		this.#cancelRetry?.()
		this.#search = this.#connection = this.#token = undefined
		if (connection) {
			connection.onClose = () => {}
			connection.close()
		}
		if (wasConnected) this.events.emit('disconnected')
	}
}
