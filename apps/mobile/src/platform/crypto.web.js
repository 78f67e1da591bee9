import { gcm } from '@noble/ciphers/aes.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { randomBytes } from '@noble/hashes/utils.js'

// WebCrypto is asynchronous, so it does only the one slow job.
async function pbkdf2(password, salt, iterations, length) {
	const { subtle } = globalThis.crypto
	const key = await subtle.importKey('raw', password, 'PBKDF2', false, [
		'deriveBits',
	])
	const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt, iterations }
	return new Uint8Array(await subtle.deriveBits(algorithm, key, length * 8))
}

export const crypto = {
	randomBytes,
	sha256,
	pbkdf2,
	seal: (key, nonce, plain, associatedData) =>
		gcm(key, nonce, associatedData).encrypt(plain),
	open: (key, nonce, sealed, associatedData) =>
		gcm(key, nonce, associatedData).decrypt(sealed),
}
