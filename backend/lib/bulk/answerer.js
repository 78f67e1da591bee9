import ensureError from 'ensure-error'
import { UserError } from '../../../src/errors.js'
import { MAX_ANSWER_BYTES, PIECE_BYTES, pieceCount } from './messages.js'

/** Outlasts the asker's patience, in case its "done" never comes. */
const KEEP_MS = 20_000

const cannotAnswer = () =>
	new UserError('request_failed', 'The other node could not answer')

/** The serving end of far requests. It holds each answer while the asker pulls its pieces. */
export class Answerer {
	#handlers = new Map()
	/** By asker and request: `{ outcome, cancelExpiry }`. */
	#answers = new Map()
	#send
	#clock
	#crypto
	#log

	constructor({ send, clock, crypto, log }) {
		this.#send = send
		this.#clock = clock
		this.#crypto = crypto
		this.#log = log
	}

	serve(topic, handler) {
		this.#handlers.set(topic, handler)
	}

	async pull(origin, { request, topic, question, pieces }) {
		const key = `${origin}/${request}`
		const answer = this.#answers.get(key) ?? {
			outcome: this.#answer(topic, question, origin),
		}
		this.#answers.set(key, answer)
		answer.cancelExpiry?.()
		answer.cancelExpiry = this.#clock.after(KEEP_MS, () => this.#forget(key))

		const { bytes, edition, error } = await answer.outcome
		// The asker knows the size from the first piece, and says "done" only if there were more.
		if (!bytes || pieceCount(bytes.length) === 1) this.#forget(key)
		if (error) {
			const { code, message: text } = error
			return this.#send(origin, 'failed', { request, code, text })
		}
		if (!bytes) return this.#send(origin, 'nothing', { request })
		for (const index of pieces.filter((at) => at < pieceCount(bytes.length))) {
			const piece = bytes.subarray(index * PIECE_BYTES).subarray(0, PIECE_BYTES)
			const fields = { request, edition, size: bytes.length, index }
			this.#send(origin, 'piece', { ...fields, bytes: piece }, { lane: 'bulk' })
		}
	}

	done(origin, { request }) {
		this.#forget(`${origin}/${request}`)
	}

	#forget(key) {
		this.#answers.get(key)?.cancelExpiry()
		this.#answers.delete(key)
	}

	async #answer(topic, question, origin) {
		try {
			const bytes = await this.#handlers.get(topic)?.(question, { origin })
			if (!bytes) return {}
			if (bytes.length > MAX_ANSWER_BYTES) throw new Error('answer too large')
			const edition = Buffer.from(this.#crypto.sha256(bytes)).readUInt32BE()
			return { bytes, edition }
		} catch (error) {
			if (error instanceof UserError) return { error }
			const cause = ensureError(error).message
			this.#log.error(
				`Could not answer a request from node ${origin}: ${cause}`,
			)
			return { error: cannotAnswer() }
		}
	}
}
