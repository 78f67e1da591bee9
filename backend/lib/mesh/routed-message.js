import { hexToBytes } from '@noble/hashes/utils.js'
import { LANES } from './limits.js'
import { NODE_ID_BYTES, readNodeId } from './node-id.js'

const LANE_MASK = 0x03
const RELIABLE = 0x04
const HAS_SLOT = 0x08
const HAS_TARGET = 0x10
export const SERIAL_BYTES = 3
const FIXED_BYTES = 1 + NODE_ID_BYTES + SERIAL_BYTES

const headerBytes = (flags) =>
	FIXED_BYTES +
	(flags & HAS_SLOT ? 1 : 0) +
	(flags & HAS_TARGET ? NODE_ID_BYTES : 0)

/** A message for more than one hop. Without a target, it is for every node. */
export function encodeRouted(message) {
	const { lane, reliable, origin, serial, slot, target, payload } = message
	const flags =
		LANES.indexOf(lane) |
		(reliable ? RELIABLE : 0) |
		(slot === undefined ? 0 : HAS_SLOT) |
		(target === undefined ? 0 : HAS_TARGET)
	const out = Buffer.alloc(headerBytes(flags) + payload.length)
	out[0] = flags
	out.set(hexToBytes(origin), 1)
	let at = out.writeUIntBE(serial, 1 + NODE_ID_BYTES, SERIAL_BYTES)
	if (slot !== undefined) at = out.writeUInt8(slot, at)
	if (target !== undefined) out.set(hexToBytes(target), at)
	out.set(payload, headerBytes(flags))
	return out
}

/** Undefined if the header is cut off or out of range. */
export function decodeRouted(bytes) {
	const flags = bytes[0]
	const size = headerBytes(flags)
	const lane = LANES[flags & LANE_MASK]
	if (!lane || bytes.length < size) return undefined
	const header = Buffer.from(bytes.subarray(0, size))
	return {
		lane,
		reliable: (flags & RELIABLE) !== 0,
		origin: readNodeId(header, 1),
		serial: header.readUIntBE(1 + NODE_ID_BYTES, SERIAL_BYTES),
		slot: flags & HAS_SLOT ? header[FIXED_BYTES] : undefined,
		target:
			flags & HAS_TARGET ? readNodeId(header, size - NODE_ID_BYTES) : undefined,
		payload: new Uint8Array(bytes.subarray(size)),
	}
}
