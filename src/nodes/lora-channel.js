import { bytesToHex } from '@noble/hashes/utils.js'
import { uint8ArrayToBase64 } from 'uint8array-extras'
import { deriveKey } from '../keys/signing.js'

/** The only key length that both Meshtastic and MeshCore take. */
const KEY_BYTES = 16

/** The team's private LoRa channel. A lost handheld gives away this key and no other. */
export function privateLoraChannel(positionKey) {
	return {
		name: 'MeshTeam',
		key: deriveKey(positionKey, 'lora channel').slice(0, KEY_BYTES),
	}
}

/** The channel with its key as text, the way that protocol's apps take it. */
export const spellChannel = ({ name, key }, protocol) => ({
	name,
	key: protocol === 'meshtastic' ? uint8ArrayToBase64(key) : bytesToHex(key),
})
