import { LANES, MAX_LANE_BYTES, MAX_UNRELIABLE_BYTES } from '../limits.js'
import { frameBytes, FRAMES_ROOM } from './datagram.js'
import { ID_WINDOW } from './reassembly.js'

/** A smaller part is not worth its header. */
const MIN_PART_BYTES = 64
const PART_HEADER_BYTES = frameBytes(FRAMES_ROOM, true, true) - FRAMES_ROOM
/** Counts towards a lane's limit, so that empty messages have one too. */
const BOOKKEEPING_BYTES = 64

function queueFor({ lane, bytes, reliable, waitMs }) {
	if (lane === 'bulk') return 'bulk'
	// Long messages are paced apart, so that they never hold up a short one.
	if (reliable && bytes.length > MAX_UNRELIABLE_BYTES) return 'long'
	if (lane === 'voice') return 'voice'
	return waitMs > 0 ? 'patient' : 'short'
}

const isPart = ({ message, length }) => length < message.bytes.length
/** A whole routed message needs no id: the router drops its repeats. */
const hasId = (piece) =>
	piece.message.reliable && (!piece.message.routed || isPart(piece))
const sizeOf = (piece) => frameBytes(piece.length, hasId(piece), isPart(piece))

export function toFrame(piece) {
	const { message, offset, length } = piece
	return {
		channel: message.channel,
		routed: message.routed,
		id: hasId(piece) ? message.id : undefined,
		part: isPart(piece) ? { offset, total: message.bytes.length } : undefined,
		bytes: message.bytes.subarray(offset, offset + length),
	}
}

/** One link's messages, from `add` until they are acked or given up, cut into pieces on demand. */
export class SendQueue {
	#queues = { voice: [], short: [], patient: [], long: [], bulk: [] }
	#laneBytes = Object.fromEntries(LANES.map((lane) => [lane, 0]))
	#unsettled = new Set()
	#replaceable = new Map()
	#lastId = 0
	queuedBytes = 0

	/** Resolves to whether the neighbour got it. */
	add(fields, now) {
		const { bytes, lane, replaces, waitMs = 0, expiresMs = Infinity } = fields
		if (this.#laneBytes[lane] >= MAX_LANE_BYTES) return Promise.resolve(false)
		const older = this.#replaceable.get(replaces)
		const turn = older && !older.hasLeft ? older.dueAt : Infinity
		const queueName = queueFor(fields)
		const message = {
			channel: fields.channel,
			routed: fields.routed,
			reliable: fields.reliable,
			bytes,
			lane,
			replaces,
			queue: queueName,
			dueAt: Math.min(turn, queueName === 'patient' ? now + waitMs : now),
			expiresAt: now + expiresMs,
			unacked: bytes.length,
		}
		if (older) this.#settle(older, false)
		if (replaces !== undefined) this.#replaceable.set(replaces, message)
		this.#unsettled.add(message)
		this.#count(message, 1)
		// Ordered by when they are due, so a replacement keeps the turn of what it replaced.
		const queue = this.#queues[message.queue]
		const before = queue.findLastIndex(
			(other) => other.wasSent || other.message.dueAt <= message.dueAt,
		)
		queue.splice(before + 1, 0, { message, offset: 0, length: bytes.length })
		return new Promise((resolve) => (message.resolve = resolve))
	}

	/** The next piece of a queue that is still wanted. */
	peek(name, now) {
		const queue = this.#queues[name]
		while (queue.length > 0) {
			const { message, acked } = queue[0]
			if (now > message.expiresAt || this.#lastId - message.id >= ID_WINDOW) {
				this.#settle(message, false)
			}
			if (!acked && this.#unsettled.has(message)) return queue[0]
			queue.shift()
		}
		return undefined
	}

	/** Adds to `pieces` from the named queues, in order, until they fill `limit` bytes. */
	take(names, limit, now, pieces = []) {
		let room = pieces.reduce((left, piece) => left - sizeOf(piece), limit)
		for (const name of names) {
			for (let piece; (piece = this.peek(name, now));) {
				if (sizeOf(piece) <= room) this.#queues[name].shift()
				else if (this.#canCut(piece, room)) piece = this.#cut(piece, room)
				// A piece keeps its bounds once sent, even if datagrams have shrunk since.
				else if (pieces.length === 0) this.#queues[name].shift()
				else break
				room -= sizeOf(piece)
				pieces.push(piece)
				piece.message.hasLeft = true
				if (hasId(piece)) piece.message.id ??= ++this.#lastId
				if (!piece.message.reliable) this.#settle(piece.message, true)
			}
		}
		return pieces
	}

	onAcked(piece) {
		if (piece.acked) return
		piece.acked = true
		piece.message.unacked -= piece.length
		if (piece.message.unacked === 0) this.#settle(piece.message, true)
	}

	onLost(piece) {
		const { queue } = piece.message
		piece.wasSent = true
		this.#queues[queue === 'patient' ? 'short' : queue].unshift(piece)
	}

	close() {
		for (const message of this.#unsettled) this.#settle(message, false)
	}

	#canCut({ message, wasSent }, room) {
		const isPaced = message.queue === 'long' || message.queue === 'bulk'
		const fits = room >= PART_HEADER_BYTES + MIN_PART_BYTES
		return isPaced && fits && message.reliable && !wasSent
	}

	#cut(rest, room) {
		const piece = { ...rest, length: room - PART_HEADER_BYTES }
		rest.offset += piece.length
		rest.length -= piece.length
		return piece
	}

	#settle(message, arrived) {
		if (!this.#unsettled.delete(message)) return
		this.#replaceable.delete(message.replaces)
		this.#count(message, -1)
		message.resolve(arrived)
	}

	#count({ lane, bytes }, sign) {
		this.queuedBytes += sign * bytes.length
		this.#laneBytes[lane] += sign * (bytes.length + BOOKKEEPING_BYTES)
	}
}
