import { ProtocolError } from '../errors.js'
import { NONCE_BYTES } from './sealing.js'

function nonceOf(counter) {
	const nonce = new Uint8Array(NONCE_BYTES)
	for (let at = NONCE_BYTES - 1, rest = counter; rest > 0; at--) {
		nonce[at] = rest % 256
		rest = Math.floor(rest / 256)
	}
	return nonce
}

/** Counter nonces that are never sent: a replayed, dropped or reordered frame cannot open. */
export class FrameCipher {
	#crypto
	#keys
	#sent = 0
	#received = 0

	constructor(crypto, keys) {
		this.#crypto = crypto
		this.#keys = keys
	}

	seal(plain) {
		return this.#crypto.seal(this.#keys.sendKey, nonceOf(this.#sent++), plain)
	}

	open(sealed) {
		const nonce = nonceOf(this.#received++)
		try {
			return this.#crypto.open(this.#keys.receiveKey, nonce, sealed)
		} catch {
			throw new ProtocolError('A frame was damaged, repeated or out of order')
		}
	}
}
