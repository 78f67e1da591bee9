import { UserError } from '../../../src/errors.js'
import { PIECE_BYTES, pieceCount, WINDOW_PIECES } from './messages.js'

/** Keeps the link busy with small tiles, yet queues only seconds of work on a slow one. */
const MAX_AT_ONCE = 3
/** Hops retry by themselves, so silence means that a route changed or a node restarted. */
const ASK_AGAIN_MS = 3000
const GIVE_UP_MS = 15_000

/** The asking end of requests to one far node. It pulls pieces as they come, which paces the sender. */
export class Asker {
	#send
	#clock
	#nextId
	/** By id, in order. The first few are under way. */
	#requests = new Map()
	#cancelSilence

	constructor({ send, clock, nextId }) {
		this.#send = send
		this.#clock = clock
		this.#nextId = nextId
	}

	request(topic, question, { signal } = {}) {
		return new Promise((resolve, reject) => {
			signal?.throwIfAborted()
			const id = this.#nextId()
			const abort = () => this.#finish(request, { error: signal.reason })
			const settle = ({ error, bytes }) => {
				signal?.removeEventListener('abort', abort)
				if (error) reject(error)
				else resolve(bytes)
			}
			const request = { id, topic, question, settle }
			signal?.addEventListener('abort', abort)
			if (!this.#requests.size) this.#awaitProgress()
			this.#requests.set(id, request)
			this.#startWaiting()
		})
	}

	receive({ name, request: id, ...fields }) {
		const request = this.#requests.get(id)
		if (!request?.awaited) return
		this.#awaitProgress()
		if (name === 'piece') return this.#receivePiece(request, fields)
		const error = name === 'failed' && new UserError(fields.code, fields.text)
		this.#finish(request, { error })
	}

	failAll() {
		const error = new UserError('node_unreachable', 'That node is out of reach')
		const requests = [...this.#requests.values()]
		this.#requests.clear()
		this.#cancelSilence?.()
		for (const { settle } of requests) settle({ error })
	}

	#receivePiece(request, { edition, size, index, bytes }) {
		const count = pieceCount(size)
		if (request.bytes && request.edition !== edition)
			return this.#start(request)
		if (!request.bytes) {
			Object.assign(request, { edition, bytes: new Uint8Array(size) })
			for (let past = count; past < WINDOW_PIECES; past++) {
				request.awaited.delete(past)
			}
		}
		const offset = index * PIECE_BYTES
		const expected = Math.min(PIECE_BYTES, request.bytes.length - offset)
		if (bytes.length !== expected || !request.awaited.delete(index)) return
		request.bytes.set(bytes, offset)

		if (request.next < count) {
			request.awaited.add(request.next)
			this.#pull(request, [request.next++])
		} else if (!request.awaited.size) {
			if (count > 1) this.#send('done', { request: request.id })
			this.#finish(request, { bytes: request.bytes })
		}
	}

	#finish(request, outcome) {
		this.#requests.delete(request.id)
		request.settle(outcome)
		if (this.#requests.size) this.#startWaiting()
		else this.#cancelSilence()
	}

	*#underWay() {
		let count = 0
		for (const request of this.#requests.values()) {
			if (count++ === MAX_AT_ONCE) return
			yield request
		}
	}

	#startWaiting() {
		for (const request of this.#underWay()) {
			if (!request.awaited) this.#start(request)
		}
	}

	#start(request) {
		request.bytes = undefined
		request.awaited = new Set(new Array(WINDOW_PIECES).keys())
		request.next = WINDOW_PIECES
		this.#pull(request, [...request.awaited])
	}

	/** Each pull repeats the question, so a node that restarted meanwhile can answer it. */
	#pull({ id, topic, question }, pieces) {
		this.#send('pull', { request: id, topic, question, pieces })
	}

	#awaitProgress(silentMs = 0) {
		this.#cancelSilence?.()
		if (silentMs >= GIVE_UP_MS) return this.failAll()
		this.#cancelSilence = this.#clock.after(ASK_AGAIN_MS, () => {
			for (const request of this.#underWay()) {
				this.#pull(request, [...request.awaited])
			}
			this.#awaitProgress(silentMs + ASK_AGAIN_MS)
		})
	}
}
