import { MAX_TALK_MS } from '../../../src/voice/limits.js'

/** Leaves room below a fresh draw for the claims that give way to it. */
const MIN_DRAW = 256
const REMEMBERED = 32

export const isSameClaim = (a, b) =>
	a.round === b.round && a.draw === b.draw && a.origin === b.origin

/** The fixed rule, the same on every node: the later round, then the draw, then the node id. */
export function outranks(a, b) {
	if (a.round !== b.round) return a.round > b.round
	return a.draw === b.draw ? a.origin > b.origin : a.draw > b.draw
}

/** Makes this node's claims to the floor, from what it saw become of earlier ones. */
export class Claims {
	#origin
	#clock
	#randomBytes
	#round = 0
	/** A claim that went quiet without ending. Its talker may well be going on. */
	#unfinished
	#ended = []

	constructor({ origin, clock, randomBytes }) {
		this.#clock = clock
		this.#origin = origin
		this.#randomBytes = randomBytes
	}

	next() {
		const origin = this.#origin
		const unfinished = this.#unfinished
		if (unfinished?.draw > 0 && this.#clock.monotonic() < unfinished.until) {
			// A node that has only lost touch must not take the floor from the whole team.
			return { round: unfinished.round, draw: --unfinished.draw, origin }
		}
		const [high, low] = this.#randomBytes(2)
		const draw = Math.max(MIN_DRAW, high * 256 + low)
		return { round: this.#round, draw, origin }
	}

	/** The next claim outranks this one, for the nodes that missed its end. */
	markEnded(claim) {
		this.#round = Math.max(this.#round, Math.min(claim.round + 1, 2 ** 32 - 1))
		if (claim.origin !== this.#origin) this.#unfinished = undefined
		this.#ended = [...this.#ended.slice(1 - REMEMBERED), claim]
	}

	markExpired(claim) {
		this.#unfinished = {
			...claim,
			until: this.#clock.monotonic() + MAX_TALK_MS,
		}
	}

	hasEnded(claim) {
		return this.#ended.some((ended) => isSameClaim(ended, claim))
	}
}
