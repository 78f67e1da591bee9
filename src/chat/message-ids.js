import { bytesToHex } from '@noble/hashes/utils.js'

// A message id is 32 hex digits, and the thread is sorted by it:
//   Lamport counter (12) | start of the device id (8) | random at each start (6) | sequence (6)
// The middle two name a stream, whose messages are numbered without gaps.
const COUNTER_END = 12
const DEVICE_END = 20
const STREAM_END = 26
const ID_END = 32
const MAX_COUNTER = 16 ** COUNTER_END - 1
const STREAM_LENGTH = 16 ** (ID_END - STREAM_END)

const hex = (number, digits) => number.toString(16).padStart(digits, '0')
const counterOf = (id) => (id ? parseInt(id.slice(0, COUNTER_END), 16) : 0)
const counterAfter = (id, atLeast = 0) =>
	hex(Math.min(Math.max(counterOf(id) + 1, atLeast), MAX_COUNTER), COUNTER_END)
const devicePart = (deviceId) => deviceId.slice(0, DEVICE_END - COUNTER_END)

export const streamOf = (id) => id.slice(COUNTER_END, STREAM_END)
export const sequenceOf = (id) => parseInt(id.slice(STREAM_END), 16)
export const isFromDevice = (id, deviceId) =>
	id.startsWith(devicePart(deviceId), COUNTER_END)

/** For a text that a node heard on LoRa. Nodes that hear one packet give it the same ending. */
export function heardMessageId(newestId, packetHash) {
	const ending = bytesToHex(packetHash).slice(0, ID_END - COUNTER_END)
	return counterAfter(newestId) + ending
}
export const packetOf = (id) => id.slice(COUNTER_END)

/**
 * Makes this phone's ids. The counter always passes every message seen, so an answer follows its
 * question whatever the clocks say. It also skips ahead to the wall time, so that a phone that
 * has not caught up yet does not write into the distant past.
 */
export class MessageIds {
	#crypto
	#clock
	#deviceId
	#newest = ''
	#stream
	#count = 0

	constructor({ crypto, clock, deviceId }) {
		this.#crypto = crypto
		this.#clock = clock
		this.#deviceId = deviceId
	}

	observe(id) {
		if (id > this.#newest) this.#newest = id
	}

	next() {
		const sequence = this.#count++ % STREAM_LENGTH
		if (sequence === 0) {
			const random = this.#crypto.randomBytes((STREAM_END - DEVICE_END) / 2)
			this.#stream = devicePart(this.#deviceId) + bytesToHex(random)
		}
		this.#newest =
			counterAfter(this.#newest, Math.floor(this.#clock.now())) +
			this.#stream +
			hex(sequence, ID_END - STREAM_END)
		return this.#newest
	}
}
