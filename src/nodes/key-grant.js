import { x25519 } from '@noble/curves/ed25519.js'
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js'
import { openBytes, sealBytes } from '../keys/sealing.js'
import { deriveKey, KEY_BYTES } from '../keys/signing.js'

// A grant is the position key sealed to one node's X25519 "grant key" (ECIES):
//   ephemeral public key (32) | nonce | sealed key | tag

export const newGrantSecret = (crypto) => crypto.randomBytes(KEY_BYTES)
export const grantKeyOf = (secret) => x25519.getPublicKey(secret)

const wrappingKey = (shared, ephemeral, grantKey) =>
	deriveKey(shared, 'bridge key grant', concatBytes(ephemeral, grantKey))

export function sealGrant(crypto, grantKey, { keyId, positionKey }) {
	const secret = newGrantSecret(crypto)
	const ephemeral = grantKeyOf(secret)
	const shared = x25519.getSharedSecret(secret, grantKey)
	const key = wrappingKey(shared, ephemeral, grantKey)
	return concatBytes(
		ephemeral,
		sealBytes(crypto, key, positionKey, utf8ToBytes(keyId)),
	)
}

/** The position key, or undefined if the grant is for another grant key or passphrase. */
export function openGrant(crypto, secret, keyId, grant) {
	const ephemeral = grant.subarray(0, KEY_BYTES)
	let shared
	try {
		shared = x25519.getSharedSecret(secret, ephemeral)
	} catch {
		return undefined
	}
	const key = wrappingKey(shared, ephemeral, grantKeyOf(secret))
	return openBytes(crypto, key, grant.subarray(KEY_BYTES), utf8ToBytes(keyId))
}
