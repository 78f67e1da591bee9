import { FRAMES_ROOM } from './datagram.js'

/** Chat and positions may join a backlog this long; behind a longer one they wait and batch. */
const SHORT_BACKLOG_MS = 20
/** And they go this often even when voice alone fills the link. */
const MAX_SHORT_WAIT_MS = 250
/** While someone talks, a bulk datagram may hold the link this long. */
const SLICE_MS = 25
const MIN_SLICE_BYTES = 256
const TALKING_MS = 1000

/** Chooses what a link sends next: voice, then chat and positions, then bulk. */
export class Scheduler {
	#queue
	#path
	#voiceAt = -Infinity
	#shortAt = -Infinity

	constructor({ queue, path }) {
		this.#queue = queue
		this.#path = path
	}

	isTalking(now) {
		return now - this.#voiceAt < TALKING_MS
	}

	/** When something will next be ready, unless an ack comes first. */
	nextAt(now) {
		return Math.min(this.#shortReadyAt(now), this.#pacedReadyAt(now))
	}

	hasPaced(now) {
		return Boolean(this.#peek('long', now) ?? this.#peek('bulk', now))
	}

	/** The pieces for one datagram. With `isLeaving`, one is going anyway and they ride along. */
	take(now, isLeaving) {
		const hasVoice = Boolean(this.#peek('voice', now))
		const mayRide = (hasVoice || isLeaving) && this.#shortAllowedAt() <= now
		const hasShort = mayRide || this.#shortReadyAt(now) <= now
		if (hasVoice || hasShort) {
			const names = hasShort ? ['voice', 'short', 'patient'] : ['voice']
			const pieces = this.#queue.take(names, FRAMES_ROOM, now)
			if (hasVoice) this.#voiceAt = now
			if (pieces.some(({ message }) => message.queue !== 'voice')) {
				this.#shortAt = now
			}
			if (pieces.length > 0) return pieces
		}
		const { pacer } = this.#path
		if (this.#pacedReadyAt(now) <= now) {
			const slice = Math.max(MIN_SLICE_BYTES, pacer.bytesIn(SLICE_MS))
			const room = Math.min(FRAMES_ROOM, this.isTalking(now) ? slice : Infinity)
			return this.#queue.take(['long', 'bulk'], room, now)
		}
		if (this.hasPaced(now) || this.#peek('short', now)) pacer.noteLimited(now)
		return []
	}

	#peek(name, now) {
		return this.#queue.peek(name, now)
	}

	#shortAllowedAt() {
		const { pacer, windowUse } = this.#path
		const pacedAt = windowUse < 2 ? pacer.freeAt - SHORT_BACKLOG_MS : Infinity
		return Math.min(pacedAt, this.#shortAt + MAX_SHORT_WAIT_MS)
	}

	#shortReadyAt(now) {
		const dueAt = this.#peek('short', now)
			? now
			: (this.#peek('patient', now)?.message.dueAt ?? Infinity)
		return Math.max(dueAt, this.#shortAllowedAt())
	}

	#pacedReadyAt(now) {
		const { pacer, windowUse } = this.#path
		return this.hasPaced(now) && windowUse < 1 ? pacer.freeAt : Infinity
	}
}
