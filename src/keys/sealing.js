import { concatUint8Arrays } from 'uint8array-extras'

export const NONCE_BYTES = 12
/** What sealing adds to a payload: the nonce and the GCM tag. */
export const SEAL_OVERHEAD_BYTES = NONCE_BYTES + 16

/** AES-256-GCM under a random nonce, which leads the result. */
export function sealBytes(crypto, key, plain, associatedData) {
	const nonce = crypto.randomBytes(NONCE_BYTES)
	return concatUint8Arrays([
		nonce,
		crypto.seal(key, nonce, plain, associatedData),
	])
}

/** Undefined when the bytes were changed or sealed under another key. */
export function openBytes(crypto, key, sealed, associatedData) {
	try {
		return crypto.open(
			key,
			sealed.subarray(0, NONCE_BYTES),
			sealed.subarray(NONCE_BYTES),
			associatedData,
		)
	} catch {
		return undefined
	}
}
