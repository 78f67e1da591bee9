import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'
import { concatUint8Arrays } from 'uint8array-extras'
import { openBytes, SEAL_OVERHEAD_BYTES, sealBytes } from '../keys/sealing.js'

/** Device id, key id and stamp: what a node needs to order and store a report. */
const HEADER_BYTES = 16
/** Latitude, longitude, heading, accuracy and the fix's age. A guest's source and callsign follow. */
const BODY_BYTES = 13
export const MIN_REPORT_BYTES = HEADER_BYTES + SEAL_OVERHEAD_BYTES + BODY_BYTES
const MAX_REPORT_BYTES = 255
export const MAX_GUEST_CALLSIGN_BYTES = MAX_REPORT_BYTES - MIN_REPORT_BYTES - 1

/** About a centimetre. */
const STEPS_PER_DEGREE = 1e7
const HEADING_STEP = 1.5
const UNKNOWN = 0xff
const NO_FIX = 0xffffff
/** Accuracy is in metres up to this, and in hundreds above it. */
const FINE_ACCURACY_M = 200
const GUEST_SOURCES = ['lora', 'tak']
/** Lets a node, which cannot open reports, shed guests before teammates. */
const GUEST_PREFIX = 'ffffff'

const viewOf = (bytes) =>
	new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)

function packAccuracy(metres) {
	if (metres == null) return UNKNOWN
	if (metres <= FINE_ACCURACY_M) return Math.ceil(metres)
	const hundreds = Math.ceil((metres - FINE_ACCURACY_M) / 100)
	return Math.min(UNKNOWN - 1, FINE_ACCURACY_M + hundreds)
}

function unpackAccuracy(code) {
	if (code === UNKNOWN) return null
	return code + Math.max(0, code - FINE_ACCURACY_M) * 99
}

function packBody({ stamp, fix, source, callsign }) {
	const body = new Uint8Array(BODY_BYTES)
	const view = viewOf(body)
	// A report without a fix has the same length, so nodes cannot tell.
	const age = fix ? Math.min(stamp - fix.time, NO_FIX - 1) : NO_FIX
	view.setUint8(10, age >> 16)
	view.setUint16(11, age & 0xffff)
	if (fix) {
		view.setInt32(0, Math.round(fix.lat * STEPS_PER_DEGREE))
		view.setInt32(4, Math.round(fix.lon * STEPS_PER_DEGREE))
		body[8] =
			fix.heading == null
				? UNKNOWN
				: Math.round(fix.heading / HEADING_STEP) % (360 / HEADING_STEP)
		body[9] = packAccuracy(fix.accuracy)
	}
	if (!GUEST_SOURCES.includes(source)) return body
	return concatUint8Arrays([
		body,
		Uint8Array.of(GUEST_SOURCES.indexOf(source)),
		new TextEncoder().encode(callsign),
	])
}

function unpackFix(body, stamp) {
	const view = viewOf(body)
	const age = (body[10] << 16) | view.getUint16(11)
	const lat = view.getInt32(0) / STEPS_PER_DEGREE
	const lon = view.getInt32(4) / STEPS_PER_DEGREE
	if (age === NO_FIX || Math.abs(lat) > 90 || Math.abs(lon) > 180) return null
	return {
		lat,
		lon,
		heading: body[8] * HEADING_STEP < 360 ? body[8] * HEADING_STEP : null,
		accuracy: unpackAccuracy(body[9]),
		time: stamp - age,
	}
}

/**
 * `stamp` and `fix.time` are whole seconds on the sender's own clock, which
 * never runs backwards. Only the difference between two of them is trusted.
 */
export function sealReport(crypto, { keyId, positionKey }, report) {
	const header = new Uint8Array(HEADER_BYTES)
	header.set(hexToBytes(report.deviceId + keyId))
	viewOf(header).setUint32(12, report.stamp)
	return concatUint8Arrays([
		header,
		sealBytes(crypto, positionKey, packBody(report), header),
	])
}

export const readHeader = (sealed) => ({
	deviceId: bytesToHex(sealed.subarray(0, 8)),
	keyId: bytesToHex(sealed.subarray(8, 12)),
	stamp: viewOf(sealed).getUint32(12),
})

export const isReportSized = ({ length }) =>
	length >= MIN_REPORT_BYTES && length <= MAX_REPORT_BYTES

/** Undefined when the report was changed or sealed under another key. */
export function openReport(crypto, positionKey, sealed) {
	if (!isReportSized(sealed)) return undefined
	const body = openBytes(
		crypto,
		positionKey,
		sealed.subarray(HEADER_BYTES),
		sealed.subarray(0, HEADER_BYTES),
	)
	if (!body) return undefined
	const { deviceId, stamp } = readHeader(sealed)
	const fix = unpackFix(body, stamp)
	const guestSource = isGuest(deviceId) && GUEST_SOURCES[body[BODY_BYTES]]
	return {
		deviceId,
		stamp,
		fix,
		fixAgeMs: fix ? (stamp - fix.time) * 1000 : null,
		source: guestSource || 'mesh',
		callsign: guestSource
			? new TextDecoder().decode(body.subarray(BODY_BYTES + 1))
			: undefined,
	}
}

/** The device id of someone heard through a bridge: the same on every node. */
export function guestId(crypto, source, uid) {
	const hash = crypto.sha256(new TextEncoder().encode(`${source}:${uid}`))
	return GUEST_PREFIX + bytesToHex(hash.subarray(0, 5))
}

export const isGuest = (deviceId) => deviceId.startsWith(GUEST_PREFIX)
