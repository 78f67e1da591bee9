import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js'
import { openBytes, SEAL_OVERHEAD_BYTES, sealBytes } from '../keys/sealing.js'
import { SIGNATURE_BYTES, verifySignature } from '../keys/signing.js'
import { pack, unpack } from './codec.js'
import { MAX_ENVELOPE_BYTES } from './limits.js'

/**
 * Codes are stored on nodes, so they never change. A kind with no key is signed
 * instead of sealed, because nodes must read it. Phones handle a batch in this
 * order: who is on the team, what they said, then its receipts.
 */
export const ENVELOPE_KINDS = Object.freeze({
	member: { code: 3, key: 'positionKey', expires: false },
	msg: { code: 1, key: 'chatKey', expires: true },
	lora_text: { code: 7, key: 'positionKey', expires: true },
	delivered: { code: 2, key: 'chatKey', expires: true },
	marker: { code: 4, key: 'chatKey', expires: false },
	geofence: { code: 5, key: 'chatKey', expires: false },
	node_settings: { code: 6, expires: false },
})

const KIND_BY_CODE = new Map(
	Object.entries(ENVELOPE_KINDS).map(([kind, { code }]) => [code, kind]),
)

// kind (1) | id (16) | key id (4) | sender (8) | sealed or signed body
const ID_AT = 1
const KEY_ID_AT = 17
const SENDER_AT = 21
const HEADER_BYTES = 29
const SIGNING_PURPOSE = 'envelope'

export const MAX_BODY_BYTES =
	MAX_ENVELOPE_BYTES - HEADER_BYTES - SIGNATURE_BYTES

/** An item that is sealed again under another team key keeps its id, and gets a new envelope key. */
export const envelopeKey = (id, keyId) => id + keyId

export function sealEnvelope(crypto, keys, { kind, id, sender, body }) {
	const { code, key } = ENVELOPE_KINDS[kind]
	const header = concatBytes(
		Uint8Array.of(code),
		hexToBytes(id + keys.keyId + sender),
	)
	if (key) {
		return concatBytes(header, sealBytes(crypto, keys[key], pack(body), header))
	}
	const signed = concatBytes(header, pack(body))
	return concatBytes(signed, keys.sign(SIGNING_PURPOSE, signed))
}

/** The routing fields, which anyone can read. Undefined when the bytes are no envelope. */
export function readEnvelopeHeader(bytes) {
	const kind = KIND_BY_CODE.get(bytes[0])
	const fits =
		bytes.length > HEADER_BYTES + SEAL_OVERHEAD_BYTES &&
		bytes.length <= MAX_ENVELOPE_BYTES
	if (!kind || !fits) return undefined
	const id = bytesToHex(bytes.subarray(ID_AT, KEY_ID_AT))
	const keyId = bytesToHex(bytes.subarray(KEY_ID_AT, SENDER_AT))
	const sender = bytesToHex(bytes.subarray(SENDER_AT, HEADER_BYTES))
	return { kind, id, keyId, sender, key: envelopeKey(id, keyId) }
}

/**
 * The body of an envelope whose header was read, or undefined when it does not
 * open. `keys` needs only its kind's key, or `publicKey` for a signed kind.
 */
export function openEnvelope(crypto, keys, bytes) {
	const { key } = ENVELOPE_KINDS[KIND_BY_CODE.get(bytes[0])]
	if (key) {
		const header = bytes.subarray(0, HEADER_BYTES)
		const sealed = bytes.subarray(HEADER_BYTES)
		const plain = openBytes(crypto, keys[key], sealed, header)
		return plain && unpack(plain)
	}
	const signed = bytes.subarray(0, -SIGNATURE_BYTES)
	const signature = bytes.subarray(-SIGNATURE_BYTES)
	return verifySignature(keys.publicKey, SIGNING_PURPOSE, signed, signature)
		? unpack(signed.subarray(HEADER_BYTES))
		: undefined
}
