import { sha256 } from '@noble/hashes/sha2.js'
import { concatBytes } from '@noble/hashes/utils.js'
import { areUint8ArraysEqual } from 'uint8array-extras'
import { deriveKey } from '../../../src/keys/signing.js'

const NAME_BYTES = 6
const CHECK_BYTES = 4
export const TAG_BYTES = NAME_BYTES + CHECK_BYTES

const withCheck = (name) =>
	concatBytes(name, sha256(name).subarray(0, CHECK_BYTES))

/** The mesh secret's uses. The tag is public: it only tells one mesh from another. */
export function deriveMeshKeys(meshSecret) {
	const tag = withCheck(
		deriveKey(meshSecret, 'mesh tag').subarray(0, NAME_BYTES),
	)
	return {
		linkKey: deriveKey(meshSecret, 'node link'),
		beaconKey: deriveKey(meshSecret, 'beacon'),
		tag,
		/** The check keeps garbage from being reported as another mesh. */
		isForeignTag: (heard) =>
			!areUint8ArraysEqual(heard, tag) &&
			areUint8ArraysEqual(heard, withCheck(heard.subarray(0, NAME_BYTES))),
	}
}
