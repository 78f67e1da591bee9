import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js'
import { parseField, passphraseField } from '../profile/fields.js'
import { openBytes, sealBytes } from './sealing.js'
import { createSigner, deriveKey, KEY_BYTES } from './signing.js'

export const PBKDF2_ITERATIONS = 200_000

/** The mesh's public key is part of the salt, so no other mesh can borrow it. */
export async function deriveTeamKeys(crypto, passphrase, { salt, meshKey }) {
	const teamKey = await crypto.pbkdf2(
		utf8ToBytes(parseField(passphraseField, passphrase)),
		concatBytes(salt, meshKey),
		PBKDF2_ITERATIONS,
		KEY_BYTES,
	)
	return expandTeamKey(teamKey)
}

export function expandTeamKey(teamKey) {
	const passphraseHash = bytesToHex(sha256(teamKey))
	const signer = createSigner(deriveKey(teamKey, 'membership'))
	return {
		teamKey,
		keyId: passphraseHash.slice(0, 8),
		chatKey: deriveKey(teamKey, 'chat'),
		positionKey: deriveKey(teamKey, 'positions'),
		sign: signer.sign,
		get publicKey() {
			return signer.getPublicKey()
		},
	}
}

export const joinTeamKeys = (list) =>
	concatBytes(...list.map(({ teamKey }) => teamKey))

export const splitTeamKeys = (bytes) =>
	Array.from({ length: Math.floor(bytes.length / KEY_BYTES) }, (_, index) =>
		expandTeamKey(bytes.slice(index * KEY_BYTES, (index + 1) * KEY_BYTES)),
	)

const wrappingKey = ({ teamKey }) => deriveKey(teamKey, 'earlier keys')

export const sealEarlierKeys = (crypto, keys, earlier) =>
	sealBytes(crypto, wrappingKey(keys), joinTeamKeys(earlier))

export function openEarlierKeys(crypto, keys, sealed) {
	const joined = sealed && openBytes(crypto, wrappingKey(keys), sealed)
	return joined ? splitTeamKeys(joined) : []
}
