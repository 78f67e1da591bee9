import * as v from 'valibot'
import { decodeCotProtobuf, isCotProtobuf } from './cot-protobuf.js'
import { decodeCotXml } from './cot-xml.js'

export { encodeCotXml } from './cot-xml.js'

/** A friendly "atom": any unit, vehicle or aircraft, as opposed to a marker or a drawing. */
const FRIENDLY = /^a-f(-|$)/
/** Clients write 999999, 9999999 or -1 for an unknown error. */
const UNKNOWN_FROM = 999999
/** A position is under 2 KB. Drawings run longer, and are not worth parsing. */
const MAX_EVENT_BYTES = 8192

const within = (limit) =>
	v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit))

const cotEvent = v.looseObject({
	uid: v.pipe(v.string(), v.nonEmpty()),
	type: v.pipe(v.string(), v.nonEmpty()),
	time: v.number(),
	stale: v.number(),
	lat: within(90),
	lon: within(180),
})

/**
 * Reads one datagram from the TAK network: `{ unit }` for a friendly position,
 * `{ garbage: true }` for what is no event, and `{}` for any other event.
 */
export function readCot(bytes) {
	if (bytes.length > MAX_EVENT_BYTES) return {}
	let event
	try {
		event = isCotProtobuf(bytes)
			? decodeCotProtobuf(bytes)
			: decodeCotXml(bytes)
	} catch {
		return { garbage: true }
	}
	if (!event) return {}
	if (!v.is(cotEvent, event)) return { garbage: true }

	const { uid, type, time, stale, lat, lon, ce, callsign, course } = event
	const hasFix = lat !== 0 || lon !== 0
	// Stale by the sender's own clock: off-grid, ours says nothing about theirs.
	if (!FRIENDLY.test(type) || !hasFix || stale <= time) return {}
	return {
		unit: {
			uid,
			name: callsign || undefined,
			lat,
			lon,
			heading: course >= 0 && course <= 360 ? course % 360 : undefined,
			accuracy: ce > 0 && ce < UNKNOWN_FROM ? ce : undefined,
		},
	}
}
