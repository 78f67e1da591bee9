// What is inside a sealed datagram. The layout is in docs/protocol/links.md.
import { MAX_DATAGRAM_BYTES } from '../limits.js'
import { SEAL_BYTES } from './session.js'

const HEADER_BYTES = 11
export const FRAMES_ROOM = MAX_DATAGRAM_BYTES - SEAL_BYTES - HEADER_BYTES
/** How many datagrams before the largest an ack also covers. */
export const ACK_RANGE = 32
/** Ack numbers, message ids and times are all cut to this many bits. */
export const FIELD_BITS = 16
export const TICKS_PER_MS = 8
/** Stands for any longer time, so it gives no round trip. */
export const MAX_HELD_TICKS = 2 ** FIELD_BITS - 1

const WANTS_ACK = 0x80
const LOSS_STEPS = 0x7f
const CHANNEL_MASK = 0x1f
const ROUTED = 0x20
const HAS_ID = 0x40
const IS_PART = 0x80
const LONG_LENGTH = 0x80
const low = (number) => number % 2 ** FIELD_BITS

export const frameBytes = (length, hasId, isPart) =>
	(length < LONG_LENGTH ? 2 : 3) + (hasId ? 2 : 0) + (isPart ? 6 : 0) + length

export function encodeDatagram({ wantsAck, loss, ack, frames }) {
	const out = Buffer.allocUnsafe(HEADER_BYTES + FRAMES_ROOM)
	out[0] = (wantsAck ? WANTS_ACK : 0) | Math.round(loss * LOSS_STEPS)
	out.writeUInt16BE(low(ack.largest), 1)
	out.writeUInt32BE(ack.earlier, 3)
	out.writeUInt16BE(low(ack.arrivalTicks), 7)
	out.writeUInt16BE(Math.min(ack.heldTicks, MAX_HELD_TICKS), 9)
	let at = HEADER_BYTES
	for (const { channel, routed, id, part, bytes } of frames) {
		out[at++] =
			channel |
			(routed ? ROUTED : 0) |
			(id === undefined ? 0 : HAS_ID) |
			(part ? IS_PART : 0)
		if (bytes.length >= LONG_LENGTH) {
			out[at++] = LONG_LENGTH | (bytes.length >> 8)
		}
		out[at++] = bytes.length
		if (id !== undefined) at = out.writeUInt16BE(low(id), at)
		if (part) {
			at = out.writeUIntBE(part.offset, at, 3)
			at = out.writeUIntBE(part.total, at, 3)
		}
		out.set(bytes, at)
		at += bytes.length
	}
	return out.subarray(0, at)
}

/** Undefined if anything in it is cut off or out of range. */
export function decodeDatagram(plain) {
	let at = 0
	const read = (count) => {
		let value = 0
		while (count-- > 0) value = value * 256 + (plain[at++] ?? 0)
		return value
	}
	const first = read(1)
	const ack = {
		largest: read(2),
		earlier: read(4),
		arrivalTicks: read(2),
		heldTicks: read(2),
	}
	const frames = []
	while (at < plain.length) {
		const flags = read(1)
		let length = read(1)
		if (length & LONG_LENGTH) length = (length ^ LONG_LENGTH) * 256 + read(1)
		const id = flags & HAS_ID ? read(2) : undefined
		const part =
			flags & IS_PART ? { offset: read(3), total: read(3) } : undefined
		if (part && (id === undefined || part.offset + length > part.total)) {
			return undefined
		}
		frames.push({
			channel: flags & CHANNEL_MASK,
			routed: (flags & ROUTED) !== 0,
			id,
			part,
			bytes: plain.slice(at, (at += length)),
		})
	}
	if (at > plain.length) return undefined
	const wantsAck = (first & WANTS_ACK) !== 0
	return { wantsAck, loss: (first & LOSS_STEPS) / LOSS_STEPS, ack, frames }
}
