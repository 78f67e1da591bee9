import { timingSafeEqual } from 'node:crypto'
import { hmac } from '@noble/hashes/hmac.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js'
import { TAG_BYTES } from '../mesh-keys.js'
import { NODE_ID_BYTES, readNodeId } from '../node-id.js'

const PORT_AT = TAG_BYTES + NODE_ID_BYTES
const RADIOS_AT = PORT_AT + 2
const MAC_BYTES = 6
const PROOF_BYTES = 12

/** Covers the sender's IP address, so a beacon cannot be replayed from elsewhere. */
const proofOf = (keys, host, body) =>
	hmac(
		sha256,
		keys.beaconKey,
		concatBytes(sha256(utf8ToBytes(host)), body),
	).subarray(0, PROOF_BYTES)

export function encodeBeacon(keys, { host, nodeId, port, radios }) {
	const body = concatBytes(
		keys.tag,
		hexToBytes(nodeId),
		Uint8Array.of(port >> 8, port),
		...radios.map((mac) => hexToBytes(mac.replaceAll(':', ''))),
	)
	return concatBytes(body, proofOf(keys, host, body))
}

/** { nodeId, port, radios }, { isOtherMesh }, or undefined for anything else. */
export function decodeBeacon(keys, bytes, host) {
	if (bytes.length < RADIOS_AT + PROOF_BYTES) return undefined
	const body = Buffer.from(bytes.subarray(0, -PROOF_BYTES))
	if (keys.isForeignTag(body.subarray(0, TAG_BYTES))) {
		return { isOtherMesh: true }
	}
	const proof = bytes.subarray(-PROOF_BYTES)
	if (!timingSafeEqual(proof, proofOf(keys, host, body))) return undefined
	const radios = []
	for (let at = RADIOS_AT; at < body.length; at += MAC_BYTES) {
		radios.push(
			body
				.toString('hex', at, at + MAC_BYTES)
				.match(/../g)
				.join(':'),
		)
	}
	const nodeId = readNodeId(body, TAG_BYTES)
	return { nodeId, port: body.readUInt16BE(PORT_AT), radios }
}
