import { encodeMessage } from '../../../../src/chat/message-body.js'
import { heardMessageId } from '../../../../src/chat/message-ids.js'
import { deriveKey } from '../../../../src/keys/signing.js'
import { guestId } from '../../../../src/positions/report.js'
import { countCharacters } from '../../../../src/profile/characters.js'
import { MAX_CALLSIGN_CHARACTERS } from '../../../../src/profile/fields.js'
import { sealEnvelope } from '../../../../src/protocol/envelope.js'
import { cleanCallsign } from '../../positions/guests.js'
import { createGuestGate } from '../guest-gate.js'

/** None of the team's colours, and dark enough for white text. */
const HANDHELD_COLOR = '#7A5230'

/** The first of a handheld's names that fits, so that two long ones do not end up alike. */
function callsignOf({ names, radioId }) {
	const known = names.filter((name) => cleanCallsign(name))
	const fitting = known.find(
		(name) => countCharacters(name) <= MAX_CALLSIGN_CHARACTERS,
	)
	return cleanCallsign(fitting ?? known[0] ?? radioId)
}

/** Brings in what a radio heard. Each function returns false if it had to drop it. */
export function createHandhelds(context) {
	const { crypto, envelopes, log } = context
	const admit = createGuestGate(context)
	const uidOf = ({ protocol, radioId }) => `${protocol}:${radioId}`
	// What another node's radio sends is the team's own chat coming back.
	const isEcho = ({ radioId }) => context.nodes.isTeamRadio(radioId)

	return {
		position(heard) {
			const { keys, lat, lon, accuracy } = heard
			if (isEcho(heard) || (lat === 0 && lon === 0)) return true
			const guest = { source: 'lora', uid: uidOf(heard), lat, lon, accuracy }
			return admit(keys, { ...guest, callsign: callsignOf(heard) })
		},

		text(heard) {
			if (isEcho(heard)) return true
			const { keys, packetId } = heard
			// Handhelds put a bell or a NUL in their texts.
			const text = heard.text.replace(/[^\P{Cc}\n]/gu, '').trim()
			if (!text) return false
			// Keyed, since an envelope's id is in the clear.
			const packet = `lora packet ${uidOf(heard)} ${packetId} ${text}`
			const envelope = sealEnvelope(crypto, keys, {
				kind: 'lora_text',
				id: heardMessageId(
					envelopes.newestId(['msg', 'lora_text']),
					deriveKey(keys.positionKey, packet),
				),
				sender: guestId(crypto, 'lora', uidOf(heard)),
				body: encodeMessage({
					callsign: callsignOf(heard),
					color: HANDHELD_COLOR,
					text,
					handheld: true,
				}),
			})
			try {
				envelopes.add([envelope])
				return true
			} catch (error) {
				log.error(`Could not store a LoRa text: ${error.message}`)
				return false
			}
		},
	}
}
