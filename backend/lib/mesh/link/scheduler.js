import { FRAMES_ROOM } from './datagram.js'

/** Chat and positions may join a backlog this long; behind a longer one they wait and batch. */
const SHORT_BACKLOG_MS = 20
/** And a slice of them goes this often even when voice alone fills the link. */
const MAX_SHORT_WAIT_MS = 250
/** While someone talks, another lane's datagram may hold the link this long. */
const SLICE_MS = 25
const MIN_SLICE_BYTES = 400
const TALKING_MS = 1000

/** Chooses what a link sends next: voice, then chat and positions, then bulk. */
export class Scheduler {
	#queue
	#path
	#shortAt = -Infinity
	/** Until then, more voice is expected. */
	talkEndsAt = -Infinity

	constructor({ queue, path }) {
		this.#queue = queue
		this.#path = path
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
		const pieces = this.#queue.take(['voice'], FRAMES_ROOM, now)
		if (pieces.length > 0) this.talkEndsAt = now + TALKING_MS
		const mayRide =
			(pieces.length > 0 || isLeaving) && this.#shortAllowedAt(now) <= now
		if (mayRide || this.#shortReadyAt(now) <= now) {
			const voiceCount = pieces.length
			this.#queue.take(['short', 'patient'], this.#room(now), now, pieces)
			if (pieces.length > voiceCount) this.#shortAt = now
		}
		if (pieces.length > 0) return pieces
		if (this.#pacedReadyAt(now) <= now) {
			return this.#queue.take(['long', 'bulk'], this.#room(now), now)
		}
		if (this.hasPaced(now) || this.#peek('short', now)) {
			this.#path.pacer.noteLimited(now)
		}
		return pieces
	}

	#room(now) {
		if (now >= this.talkEndsAt) return FRAMES_ROOM
		const slice = this.#path.pacer.bytesIn(SLICE_MS)
		return Math.min(FRAMES_ROOM, Math.max(MIN_SLICE_BYTES, slice))
	}

	#peek(name, now) {
		return this.#queue.peek(name, now)
	}

	#shortAllowedAt(now) {
		const { pacer, windowUse } = this.#path
		const pacedAt = windowUse < 2 ? pacer.freeAt - SHORT_BACKLOG_MS : Infinity
		if (now >= this.talkEndsAt) return pacedAt
		return Math.min(pacedAt, this.#shortAt + MAX_SHORT_WAIT_MS)
	}

	#shortReadyAt(now) {
		const dueAt = this.#peek('short', now)
			? now
			: (this.#peek('patient', now)?.message.dueAt ?? Infinity)
		return Math.max(dueAt, this.#shortAllowedAt(now))
	}

	#pacedReadyAt(now) {
		const { pacer, windowUse } = this.#path
		return this.hasPaced(now) && windowUse < 1 ? pacer.freeAt : Infinity
	}
}
