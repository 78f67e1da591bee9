import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js'
import * as v from 'valibot'
import { pack, unpack } from '../protocol/codec.js'
import {
	bytesOf,
	bytesUpTo,
	count,
	keyIdField,
} from '../protocol/wire-fields.js'
import { KEY_BYTES, SIGNATURE_BYTES, verifySignature } from './signing.js'

const PURPOSE = 'team record'
/** Room for the keys of 500 passphrase changes. */
export const MAX_EARLIER_KEYS_BYTES = 16 * 1024
export const MAX_RECORD_BYTES = MAX_EARLIER_KEYS_BYTES + 512

/** The key fields are null between a reset and the next Create team. */
const recordSchema = v.object({
	erasures: count,
	resets: count,
	changes: count,
	keyId: v.nullable(keyIdField),
	publicKey: v.nullable(bytesOf(KEY_BYTES)),
	earlierKeys: v.nullable(bytesUpTo(MAX_EARLIER_KEYS_BYTES)),
	createdAt: v.nullable(v.number()),
})

export const meshIdOf = (meshKey) => bytesToHex(sha256(meshKey).subarray(0, 8))

/** The mesh signs each record, so a node can take one from any neighbour or phone. */
export function writeTeamRecord(meshSigner, fields) {
	const body = pack(v.parse(recordSchema, fields))
	return concatBytes(body, meshSigner.sign(PURPOSE, body))
}

/** Undefined unless this mesh signed it. */
export function readTeamRecord(meshKey, bytes) {
	const body = bytes.subarray(0, -SIGNATURE_BYTES)
	const signature = bytes.subarray(-SIGNATURE_BYTES)
	if (!verifySignature(meshKey, PURPOSE, body, signature)) return undefined
	const { success, output } = v.safeParse(recordSchema, unpack(body))
	if (!success) return undefined
	return {
		...output,
		bytes,
		hash: bytesToHex(sha256(body)),
		// Only an erase starts a new team. No other record can make nodes drop data.
		teamId: meshIdOf(concatBytes(meshKey, pack(output.erasures))),
	}
}

/** Every node picks the same winner, in whatever order records arrive. */
export function outranks(record, other) {
	if (!record || !other) return Boolean(record)
	const field = ['erasures', 'resets', 'changes', 'hash'].find(
		(name) => record[name] !== other[name],
	)
	return Boolean(field) && record[field] > other[field]
}

/** What a member signs, with the current key, to replace `record`'s key with another. */
export const changeStatement = (record, { keyId, publicKey, earlierKeys }) => [
	'passphrase change',
	pack([record.hash, keyId, publicKey, earlierKeys]),
]
