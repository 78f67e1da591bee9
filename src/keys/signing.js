import { ed25519 } from '@noble/curves/ed25519.js'
import { hkdf } from '@noble/hashes/hkdf.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js'

export const KEY_BYTES = 32
export const SIGNATURE_BYTES = 64

const label = (purpose) => utf8ToBytes(`mesh-team/1 ${purpose}\0`)

/** HKDF-SHA256: one independent key for each purpose. */
export const deriveKey = (secret, purpose, salt) =>
	hkdf(sha256, secret, salt, label(purpose), KEY_BYTES)

/** Ed25519. A signature names its purpose, so it cannot be replayed for another. */
export function createSigner(seed) {
	let publicKey
	return {
		// Lazy, since a phone holds earlier keys that it may never need.
		getPublicKey: () => (publicKey ??= ed25519.getPublicKey(seed)),
		sign: (purpose, bytes) =>
			ed25519.sign(concatBytes(label(purpose), bytes), seed),
	}
}

export function verifySignature(publicKey, purpose, bytes, signature) {
	try {
		const message = concatBytes(label(purpose), bytes)
		return ed25519.verify(signature, message, publicKey, { zip215: false })
	} catch {
		return false
	}
}
