import { bytesToHex } from '@noble/hashes/utils.js'
import { ProtocolError } from '../../../src/errors.js'
import {
	NODE_PROOF,
	PHONE_PROOF,
	startHandshake,
} from '../../../src/keys/handshake.js'
import { verifySignature } from '../../../src/keys/signing.js'
import { Channel } from '../../../src/protocol/channel.js'
import { CLOSE } from '../../../src/protocol/close-codes.js'
import { TO_NODE, TO_PHONE } from '../../../src/protocol/events.js'
import { PROTOCOL_VERSION } from '../../../src/protocol/limits.js'
import * as limits from './limits.js'

const HANDSHAKE_EVENTS = new Set([
	'knock',
	'hello',
	'create_team',
	'team_record',
])

/** One phone's socket: new → greeted → admitted or refused → closed. */
export class PhoneConnection {
	state = 'new'
	address
	deviceId
	callsign
	color
	keyId
	/** Opens the HTTP routes for as long as this connection lasts. */
	token

	#context
	#hub
	#channel
	#transcript
	#credit = limits.FRAME_BURST
	#creditAt

	/** `hub` hears `admit`, `receive` and `remove`, each with this connection. */
	constructor({ socket, address, context, hub }) {
		const { clock, crypto, log } = context
		this.address = address
		this.#context = context
		this.#hub = hub
		this.#creditAt = clock.monotonic()
		const cancelTimer = clock.after(limits.KNOCK_TIMEOUT_MS, () => {
			if (this.state === 'new') this.close(CLOSE.silent, 'No handshake came')
		})
		this.#channel = new Channel({
			socket,
			clock,
			crypto,
			incoming: TO_NODE,
			outgoing: TO_PHONE,
			silenceMs: limits.SILENCE_MS,
			onFrame: (size) => this.#charge(size),
			onEvent: (event, fields) => this.#receive(event, fields),
			onError: (error) => log.error(error),
			onClose: (cause) => {
				cancelTimer()
				this.state = 'closed'
				hub.remove(this, cause)
			},
		})
	}

	get isBehind() {
		return this.#channel.backlog > limits.BEHIND_BYTES
	}

	send(event, fields) {
		if (this.isBehind && TO_PHONE.get(event).droppable) return
		this.#channel.send(event, fields)
		this.#checkBacklog()
	}

	close(code, reason) {
		this.#channel.close(code, reason)
	}

	#checkBacklog() {
		if (this.#channel.backlog <= limits.MAX_BACKLOG_BYTES) return
		this.close(CLOSE.overLimit, 'This phone is not reading what it is sent')
	}

	#charge(size) {
		const now = this.#context.clock.monotonic()
		const earned = ((now - this.#creditAt) * limits.FRAMES_PER_SECOND) / 1000
		const cost =
			(this.state === 'admitted' ? 1 : limits.GUEST_FRAME_COST) +
			size / limits.BYTES_PER_FRAME_COST
		this.#credit = Math.min(limits.FRAME_BURST, this.#credit + earned) - cost
		this.#creditAt = now
		if (this.#credit < 0)
			this.close(CLOSE.overLimit, 'Too many frames a second')
		// Replies to its requests pile up too.
		this.#checkBacklog()
	}

	#receive(event, fields) {
		const { team } = this.#context
		switch (`${this.state} ${event}`) {
			case 'new knock':
				return this.#greet(fields)
			case 'greeted hello':
				return this.#hello(fields)
			case 'greeted create_team':
				return team.create(fields)
			case 'greeted team_record':
				return void team.adopt(fields.record)
			case 'greeted beat':
			case 'refused beat':
			case 'admitted beat':
				return undefined
			case 'refused key_notice':
				return this.#hub.receive(this, event, fields)
		}
		if (this.state !== 'admitted' || HANDSHAKE_EVENTS.has(event)) {
			throw new ProtocolError(`Event ${event} is out of order`)
		}
		return this.#hub.receive(this, event, fields)
	}

	#speaks(version) {
		if (version === PROTOCOL_VERSION) return true
		const older = version < PROTOCOL_VERSION ? 'app' : 'node'
		this.close(CLOSE.incompatible, `The ${older} is too old. Update it`)
		return false
	}

	#greet({ version, key }) {
		if (!this.#speaks(version)) return
		const { crypto, identity, team } = this.#context
		const handshake = startHandshake(crypto, 'node')
		const session = handshake.finish(key)
		team.applyRequestedReset()
		this.#transcript = session.transcript
		this.state = 'greeted'
		this.#channel.send('challenge', { key: handshake.publicKey })
		this.#channel.secure(session)
		const { nodeId, name, meshKey, salt, meshSigner } = identity
		this.#channel.send('greeting', {
			nodeId,
			name,
			meshKey,
			salt,
			record: team.record?.bytes,
			canCreateTeam: team.canCreate,
			proof: meshSigner.sign(NODE_PROOF, this.#transcript),
		})
	}

	#hello({ version, proof, deviceId, callsign, color, keyId }) {
		if (!this.#speaks(version)) return
		const { crypto, team, log } = this.#context
		Object.assign(this, { deviceId, callsign, color, keyId })
		const { record } = team
		const isMember =
			keyId === record?.keyId &&
			verifySignature(record.publicKey, PHONE_PROOF, this.#transcript, proof)
		if (isMember) {
			this.token = bytesToHex(crypto.randomBytes(16))
			this.#hub.admit(this)
		} else {
			this.state = 'refused'
			log.warn(`Refused a phone at ${this.address}: wrong team passphrase`)
			this.#channel.send('refused')
		}
	}
}
