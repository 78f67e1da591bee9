/** Silence must last this long, however clean the link has been. */
const MIN_SILENCE_MS = 1500
const MAX_SILENCE_MS = 10_000
/** How unlikely it must be that loss alone explains the silence. */
const CHANCE = 1e-8
const MIN_TRIES = 8
/** Datagrams this close together meet the same fate, so they count as one try. */
const TRY_SPACING_MS = 20
/** The first few retries go at the round trip's pace; later ones slow to this. */
export const PROBE_RETRY_MS = 80
const QUICK_TRIES = 3

/** Decides when a link is dead: when the neighbour stops confirming that it hears us. */
export class Liveness {
	#tries = 0
	#firstTryAt = 0
	#lastTryAt = -Infinity
	confirmedAt

	constructor(now) {
		this.confirmedAt = now
	}

	get isWaiting() {
		return this.#tries > 0
	}

	/** The least wait before asking again. */
	get retryMs() {
		const slowTries = Math.max(0, this.#tries - QUICK_TRIES)
		return Math.min(PROBE_RETRY_MS, slowTries * TRY_SPACING_MS)
	}

	onAsked(now) {
		if (this.#tries === 0) this.#firstTryAt = now
		else if (now - this.#lastTryAt < TRY_SPACING_MS) return
		this.#lastTryAt = now
		this.#tries++
	}

	onConfirmed(now) {
		this.#tries = 0
		this.confirmedAt = now
	}

	/** Counts tries as well as time, so that a stall of this node kills no link. */
	isDead({ now, heardAt, roundTripLoss }) {
		if (this.#tries < MIN_TRIES) return false
		// While the neighbour is still heard, a fade is likelier than a failure.
		const patience = heardAt > this.#firstTryAt + MIN_SILENCE_MS / 2 ? 2 : 1
		const silence = (now - this.#firstTryAt) / patience
		if (silence > MAX_SILENCE_MS) return true
		return silence > MIN_SILENCE_MS && roundTripLoss ** this.#tries < CHANCE
	}
}
