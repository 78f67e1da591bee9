import { Scope } from '../clock/scope.js'
import { ProtocolError, UserError } from '../errors.js'
import { FrameCipher } from '../keys/frame-cipher.js'
import { TEXTS } from '../texts.js'
import { CLOSE } from './close-codes.js'
import { pack } from './codec.js'
import { failureSchema, readFields, readFrame } from './frames.js'
import { SendQueue } from './send-queue.js'

const REQUEST_TIMEOUT_MS = 15_000

export const notConnected = () => new UserError('no_node', TEXTS.noNode)

/** One end of the phone's socket: validated, sealed and prioritised events, and requests. */
export class Channel {
	#options
	#scope
	#queue
	#cipher
	#requests = new Map()
	#lastRequestId = 0
	#heardAt

	/**
	 * `incoming` and `outgoing` are the event tables. What `onEvent` returns answers
	 * a request. `onFrame` sees the size of each frame before any work is spent on it.
	 */
	constructor(options) {
		const { socket, clock } = options
		this.#options = options
		this.#scope = new Scope(clock)
		this.#queue = new SendQueue({
			socket,
			clock,
			write: (frame) => socket.send(this.#cipher?.seal(frame) ?? frame),
		})
		this.#heardAt = clock.monotonic()
		this.#watchSilence()

		socket.binaryType = 'arraybuffer'
		socket.onmessage = ({ data }) => this.#receive(data)
		socket.onclose = ({ code, reason }) => this.#end({ code, reason })
		// A close event always follows.
		socket.onerror = () => {}
	}

	get closed() {
		return this.#scope.closed
	}

	/** Bytes sent that the other end has not taken yet. */
	get backlog() {
		return this.#queue.backlog
	}

	/** Seals every later frame. */
	secure(keys) {
		this.#cipher = new FrameCipher(this.#options.crypto, keys)
	}

	send(event, fields = {}) {
		this.#push([event, fields], this.#options.outgoing.get(event).lane)
	}

	request(event, fields = {}, { timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
		if (this.closed) return Promise.reject(notConnected())
		const { lane, reply } = this.#options.outgoing.get(event)
		const id = ++this.#lastRequestId
		return new Promise((resolve, reject) => {
			const cancelTimer = this.#scope.clock.after(timeoutMs, () => {
				this.#requests.delete(id)
				reject(new UserError('no_reply', TEXTS.noReply))
			})
			this.#requests.set(id, { event, reply, resolve, reject, cancelTimer })
			this.#push([event, fields, id], lane)
		})
	}

	close(code = CLOSE.normal, reason = '') {
		if (this.closed) return
		this.#end({ code, reason })
		this.#options.socket.close(code, reason)
	}

	#push(frame, lane) {
		if (!this.closed) this.#queue.push(pack(frame), lane)
	}

	#end(cause) {
		if (this.closed) return
		this.#scope.close()
		this.#queue.clear()
		for (const { reject } of this.#requests.values()) reject(notConnected())
		this.#requests.clear()
		this.#options.onClose(cause)
	}

	#watchSilence() {
		const { clock, silenceMs } = this.#options
		const remaining = this.#heardAt + silenceMs - clock.monotonic()
		if (remaining > 0) {
			this.#scope.clock.after(Math.ceil(remaining), () => this.#watchSilence())
		} else {
			this.close(CLOSE.silent, `Nothing heard for ${silenceMs / 1000} s`)
		}
	}

	#receive(data) {
		if (this.closed) return
		this.#heardAt = this.#options.clock.monotonic()
		try {
			if (typeof data === 'string') {
				throw new ProtocolError('Frames must be binary')
			}
			const bytes = new Uint8Array(data)
			this.#options.onFrame?.(bytes.length)
			if (this.closed) return
			const [event, fields, id] = readFrame(this.#cipher?.open(bytes) ?? bytes)
			if (event === 'reply' || event === 'failure') {
				this.#settle(id, event, fields)
			} else {
				this.#dispatch(event, fields, id)
			}
		} catch (error) {
			this.#fail(error)
		}
	}

	#settle(id, outcome, fields) {
		const request = this.#requests.get(id)
		if (!request) return
		const schema = outcome === 'reply' ? request.reply : failureSchema
		const answer = readFields(schema, request.event, fields)
		this.#requests.delete(id)
		request.cancelTimer()
		if (outcome === 'reply') request.resolve(answer)
		else request.reject(new UserError(answer.code, answer.message))
	}

	#dispatch(event, rawFields, id) {
		const declared = this.#options.incoming.get(event)
		// A newer release may send events that this one does not know.
		if (!declared) return
		const answer = (fields) => {
			if (id !== undefined)
				this.#push(['reply', fields ?? {}, id], declared.lane)
		}
		const fields = readFields(declared.fields, event, rawFields)
		try {
			const result = this.#options.onEvent(event, fields)
			if (result?.then) result.then(answer, (error) => this.#fail(error, id))
			else answer(result)
		} catch (error) {
			this.#fail(error, id)
		}
	}

	#fail(error, id) {
		if (error instanceof ProtocolError) {
			return this.close(CLOSE.protocolError, error.message)
		}
		const expected = error instanceof UserError
		if (!expected) this.#options.onError(error)
		if (id === undefined) return
		const { code, message } = expected
			? error
			: { code: 'internal', message: 'The node failed. Its log has the cause' }
		this.#push(['failure', { code, message }, id])
	}
}
