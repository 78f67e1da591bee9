import { ProtocolError, UserError } from '../errors.js'
import { NODE_PROOF, startHandshake } from '../keys/handshake.js'
import { verifySignature } from '../keys/signing.js'
import { meshIdOf, readTeamRecord } from '../keys/team-record.js'
import { Channel } from '../protocol/channel.js'
import { CLOSE } from '../protocol/close-codes.js'
import { TO_NODE, TO_PHONE } from '../protocol/events.js'
import { LOST_AFTER_MS, PROTOCOL_VERSION } from '../protocol/limits.js'
import { hostAndPortOf } from './address.js'

/** Enough for a busy Pi to answer over Wi-Fi. */
const DIAL_TIMEOUT_MS = 6000

/** A sealed connection to one node. `greeted` resolves once the node has proved its mesh. */
export class NodeConnection {
	address
	channel
	greeted
	/** The node's verified greeting, with its team record read. */
	greeting
	transcript
	/** Set by whoever takes the connection over. */
	onEvent = () => {}
	onClose = () => {}

	#handshake
	#greet

	constructor({ address, openSocket, crypto, clock, reportError }) {
		this.address = address
		this.greeted = new Promise((resolve, reject) => {
			const socket = openSocket(address)
			const cancelTimer = clock.after(DIAL_TIMEOUT_MS, () => this.close())
			this.#greet = () => {
				cancelTimer()
				resolve(this)
			}
			this.channel = new Channel({
				socket,
				clock,
				crypto,
				incoming: TO_PHONE,
				outgoing: TO_NODE,
				silenceMs: LOST_AFTER_MS,
				onError: reportError,
				onEvent: (event, fields) => this.#receive(event, fields),
				onClose: (cause) => {
					cancelTimer()
					reject(dialError(address, cause))
					this.onClose(cause)
				},
			})
			socket.onopen = () => {
				this.#handshake = startHandshake(crypto, 'phone')
				const key = this.#handshake.publicKey
				this.channel.send('knock', { version: PROTOCOL_VERSION, key })
			}
		})
	}

	close() {
		this.channel?.close()
	}

	#receive(event, fields) {
		if (this.greeting) {
			// Answered rather than timed, since a locked phone may have no timers.
			if (event === 'beat') this.channel.send('beat')
			else this.onEvent(event, fields)
		} else if (event === 'challenge' && !this.transcript) {
			const session = this.#handshake.finish(fields.key)
			this.transcript = session.transcript
			this.channel.secure(session)
		} else if (event === 'greeting' && this.transcript) {
			this.greeting = this.#verify(fields)
			this.#greet()
		} else {
			throw new ProtocolError(`Event ${event} came before the greeting`)
		}
	}

	#verify({ proof, record: recordBytes, ...greeting }) {
		const { meshKey } = greeting
		const record = recordBytes && readTeamRecord(meshKey, recordBytes)
		const proved = verifySignature(meshKey, NODE_PROOF, this.transcript, proof)
		if (!proved || (recordBytes && !record)) {
			throw new ProtocolError('The node could not prove its mesh')
		}
		return { ...greeting, record, meshId: meshIdOf(meshKey) }
	}
}

function dialError(address, { code, reason }) {
	const where = hostAndPortOf(address)
	if (code === CLOSE.incompatible) return new UserError('incompatible', reason)
	return new UserError(
		'unreachable',
		reason ? `${where}: ${reason}` : `No node answered at ${where}`,
	)
}
