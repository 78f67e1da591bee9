import { concatBytes } from '@noble/hashes/utils.js'
import { counterNonce } from '../noise.js'
import { expandNumber, SequenceWindow } from './sequence-window.js'

/** The top bit tells a sealed datagram from a handshake; the rest are the counter's low bits. */
const SEALED_FLAG = 0x80
const COUNTER_BITS = 15
const COUNTER_BYTES = 2
const REPLAY_WINDOW = 1024

export const SEAL_BYTES = COUNTER_BYTES + 16

export const isSealed = (datagram) => (datagram[0] & SEALED_FLAG) !== 0

/** The keys of one handshake: one per direction, with counter nonces and a replay window. */
export class Session {
	#crypto
	#sendKey
	#receiveKey
	lastSent = 0
	received = new SequenceWindow(REPLAY_WINDOW)

	constructor({ crypto, sendKey, receiveKey }) {
		this.#crypto = crypto
		this.#sendKey = sendKey
		this.#receiveKey = receiveKey
	}

	seal(plain) {
		const number = ++this.lastSent
		return concatBytes(
			Uint8Array.of(SEALED_FLAG | (number >> 8), number),
			this.#crypto.seal(this.#sendKey, counterNonce(number), plain),
		)
	}

	/** Undefined for a datagram that is forged, damaged or replayed. */
	open(datagram) {
		if (datagram.length < SEAL_BYTES) return undefined
		const truncated = ((datagram[0] ^ SEALED_FLAG) << 8) | datagram[1]
		const number = expandNumber(truncated, COUNTER_BITS, this.received.largest)
		if (!this.received.isNew(number)) return undefined
		try {
			const sealed = datagram.subarray(COUNTER_BYTES)
			const nonce = counterNonce(number)
			const plain = this.#crypto.open(this.#receiveKey, nonce, sealed)
			this.received.add(number)
			return { number, plain }
		} catch {
			return undefined
		}
	}
}
