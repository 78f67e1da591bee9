import { x25519 } from '@noble/curves/ed25519.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { ProtocolError } from '../errors.js'
import { pack } from '../protocol/codec.js'
import { PROTOCOL_VERSION } from '../protocol/limits.js'
import { deriveKey, KEY_BYTES } from './signing.js'

// SIGMA-I: agree on keys first, then each side signs the transcript inside the
// sealed channel. The node signs with the mesh key, the phone with the team's.
export const NODE_PROOF = 'node proof'
export const PHONE_PROOF = 'phone proof'

/** `side` is 'phone' or 'node'. The key pair lives for one connection. */
export function startHandshake(crypto, side) {
	const secretKey = crypto.randomBytes(KEY_BYTES)
	const publicKey = x25519.getPublicKey(secretKey)
	const peer = side === 'phone' ? 'node' : 'phone'

	function finish(peerKey) {
		const keys = { [side]: publicKey, [peer]: peerKey }
		const transcript = sha256(pack([PROTOCOL_VERSION, keys.phone, keys.node]))
		const shared = agree(secretKey, peerKey)
		return {
			transcript,
			sendKey: deriveKey(shared, `frames from ${side}`, transcript),
			receiveKey: deriveKey(shared, `frames from ${peer}`, transcript),
		}
	}

	return { publicKey, finish }
}

function agree(secretKey, peerKey) {
	try {
		return x25519.getSharedSecret(secretKey, peerKey)
	} catch {
		throw new ProtocolError('The handshake key is not valid')
	}
}
