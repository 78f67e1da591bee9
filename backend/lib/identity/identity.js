import { bytesToHex } from '@noble/hashes/utils.js'
import {
	createSigner,
	deriveKey,
	KEY_BYTES,
} from '../../../src/keys/signing.js'
import { meshIdOf } from '../../../src/keys/team-record.js'

/** All that follows from the mesh file's secret. */
export function describeMesh(meshSecret) {
	const meshSigner = createSigner(deriveKey(meshSecret, 'mesh signing'))
	const meshKey = meshSigner.getPublicKey()
	const salt = deriveKey(meshSecret, 'team salt')
	return { meshSecret, meshSigner, meshKey, salt, meshId: meshIdOf(meshKey) }
}

/** A node's id lives with its data, so a wiped node comes back as a new one. */
export function loadIdentity({ meshSecret, name, meta, crypto }) {
	let nodeSecret = meta.get('nodeSecret')
	if (!nodeSecret) {
		nodeSecret = crypto.randomBytes(KEY_BYTES)
		meta.set('nodeSecret', nodeSecret)
	}
	const nodeId = bytesToHex(deriveKey(nodeSecret, 'node id').subarray(0, 4))
	return { ...describeMesh(meshSecret), nodeSecret, nodeId, name }
}
