import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js'
import { areUint8ArraysEqual } from 'uint8array-extras'
import { Session } from './link/session.js'
import { TAG_BYTES } from './mesh-keys.js'
import { readNodeId } from './node-id.js'
import { createNoise } from './noise.js'

const INITIATION = 1
const REPLY = 2
const OTHER_MESH = 3
/** An answer repeats the start of the caller's key, since it may come from another address. */
const CALL_ID_BYTES = 4
const PROLOGUE = utf8ToBytes('mesh-team link 1')
/** A replayed initiation costs two curve operations and a little memory; these bound both. */
const MAX_PENDING = 64
const MAX_REPLIES_PER_SECOND = 50

const callIdOf = (message) => message.subarray(0, CALL_ID_BYTES)

/** Makes sessions with nodes that hold the mesh secret. */
export class Handshakes {
	#options
	#noise
	#ownId
	#calls = new Set()
	/** Answered but unproven: an initiation alone could be a replay. One address may have several. */
	#pending = []
	#replies = { second: 0, count: 0 }

	constructor(options) {
		const { crypto, keys, nodeId } = options
		this.#options = options
		this.#noise = createNoise({ crypto, psk: keys.linkKey, prologue: PROLOGUE })
		this.#ownId = hexToBytes(nodeId)
	}

	/** `onAnswer` gets { nodeId, address, session }, or { isOtherMesh }. */
	call(onAnswer) {
		const call = { ...this.#noise.initiate(this.#ownId), onAnswer }
		this.#calls.add(call)
		const { tag } = this.#options.keys
		return {
			datagram: concatBytes(Uint8Array.of(INITIATION), tag, call.message),
			end: () => this.#calls.delete(call),
		}
	}

	receive(datagram, address) {
		const body = datagram.subarray(1)
		if (datagram[0] === INITIATION) this.#onInitiation(body, address)
		else if (datagram[0] === REPLY) this.#onReply(body, address)
		else if (datagram[0] === OTHER_MESH) this.#onOtherMesh(body, address)
	}

	/** The first sealed datagram proves that the caller is really there. */
	confirm(datagram, address) {
		for (const [index, pending] of this.#pending.entries()) {
			const opened =
				pending.address === address && pending.session.open(datagram)
			if (!opened) continue
			this.#pending.splice(index, 1)
			return { nodeId: pending.nodeId, session: pending.session, opened }
		}
		return undefined
	}

	abandon(nodeId) {
		this.#pending = this.#pending.filter((pending) => pending.nodeId !== nodeId)
	}

	#onInitiation(body, address) {
		const { keys, send, onOtherMesh, crypto } = this.#options
		const message = body.subarray(TAG_BYTES)
		const answer = (type, bytes) =>
			concatBytes(Uint8Array.of(type), callIdOf(message), bytes)
		if (keys.isForeignTag(body.subarray(0, TAG_BYTES))) {
			onOtherMesh(address)
			if (message.length > 0) send(answer(OTHER_MESH, keys.tag), address)
			return
		}
		const earlier = this.#pending.find(
			(pending) =>
				pending.address === address &&
				areUint8ArraysEqual(pending.message, message),
		)
		if (earlier) return send(earlier.reply, address)
		const initiation = attempt(() => this.#noise.readInitiation(message))
		if (!initiation || !this.#mayReply()) return
		const nodeId = readNodeId(initiation.payload)
		if (nodeId === this.#options.nodeId) {
			if (!this.#findCall(message)) this.#options.onOwnId(address)
			return
		}
		const made = attempt(() => initiation.reply(this.#ownId))
		if (!made) return
		const reply = answer(REPLY, made.message)
		const session = new Session({ crypto, ...made })
		this.#pending.push({ address, message, reply, session, nodeId })
		if (this.#pending.length > MAX_PENDING) this.#pending.shift()
		send(reply, address)
	}

	#onReply(body, address) {
		const call = this.#findCall(body)
		const read = attempt(() => call?.readReply(body.subarray(CALL_ID_BYTES)))
		if (!read) return
		this.#calls.delete(call)
		const session = new Session({ crypto: this.#options.crypto, ...read })
		call.onAnswer({ nodeId: readNodeId(read.payload), address, session })
	}

	#onOtherMesh(body, address) {
		const { keys, onOtherMesh } = this.#options
		const call = this.#findCall(body)
		if (!call || !keys.isForeignTag(body.subarray(CALL_ID_BYTES))) return
		onOtherMesh(address)
		call.onAnswer({ isOtherMesh: true })
	}

	#findCall(bytes) {
		return [...this.#calls].find(({ message }) =>
			areUint8ArraysEqual(callIdOf(message), callIdOf(bytes)),
		)
	}

	#mayReply() {
		const second = Math.floor(this.#options.clock.monotonic() / 1000)
		if (second !== this.#replies.second) this.#replies = { second, count: 0 }
		return ++this.#replies.count <= MAX_REPLIES_PER_SECOND
	}
}

function attempt(read) {
	try {
		return read()
	} catch {
		return undefined
	}
}
