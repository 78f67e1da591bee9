import { splitGraphemes } from 'unicode-segmenter/grapheme'
import { fixField } from '../../../src/positions/fix-fields.js'
import {
	guestId,
	MAX_GUEST_CALLSIGN_BYTES,
	sealReport,
} from '../../../src/positions/report.js'
import { MOVING_INTERVAL_MS } from '../../../src/positions/rules.js'
import {
	MAX_CALLSIGN_CHARACTERS,
	parseField,
} from '../../../src/profile/fields.js'

const SOURCE_NAMES = { lora: 'LoRa', tak: 'TAK' }
/** A little under the phones' interval, so a source on the same beat never loses every other fix. */
const MIN_INTERVAL_MS = MOVING_INTERVAL_MS - 500

export function cleanCallsign(text) {
	const printable = String(text ?? '')
		.replace(/[\p{Cc}\p{Bidi_Control}\s]+/gu, ' ')
		.normalize('NFC')
		.trim()
	const characters = [...splitGraphemes(printable)].slice(
		0,
		MAX_CALLSIGN_CHARACTERS,
	)
	while (Buffer.byteLength(characters.join('')) > MAX_GUEST_CALLSIGN_BYTES) {
		characters.pop()
	}
	return characters.join('').trim()
}

/** Seals a position heard through a bridge. Undefined when that guest was reported a moment ago. */
export function sealGuest({ crypto, clock, store, keys, guest }) {
	const { ageMs, ...reading } = parseField(fixField, {
		...guest,
		ageMs: guest.fixAgeMs,
	})
	const deviceId = guestId(crypto, guest.source, guest.uid)
	const last = store.newest(deviceId)
	if (last?.ageMs < MIN_INTERVAL_MS) return undefined
	// Carrying on from the last stamp lets nodes with different clocks report one guest.
	const stamp = last
		? last.stamp + Math.round(last.ageMs / 1000)
		: Math.floor(clock.now() / 1000)
	return sealReport(crypto, keys, {
		deviceId,
		stamp,
		fix: { ...reading, time: stamp - Math.round(ageMs / 1000) },
		source: guest.source,
		callsign: cleanCallsign(guest.callsign) || SOURCE_NAMES[guest.source],
	})
}
