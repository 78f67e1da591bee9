import { BLOCK_MS, MAX_BLOCKS } from '../../../src/voice/limits.js'
import { askEveryMs, isLossy } from './repair-policy.js'

/** Two packets in a row have not come. Asking after one would cost more air than it saves. */
const SILENCE_MS = 2 * BLOCK_MS + 20

/** Asks the neighbour upstream for what did not arrive, until it comes or is too late to play. */
export class Asker {
	#clock
	#frames
	#missing
	#send
	#askedAt = new Map()
	#cancelRetry
	#cancelGuess

	constructor({ clock, frames, missing, send }) {
		this.#clock = clock
		this.#frames = frames
		this.#missing = missing
		this.#send = send
	}

	/** After each packet. `lacking` is what the neighbour has not got either. */
	update({ link, lacking, hasAdvanced }) {
		this.#askForGaps(link, lacking)
		if (!hasAdvanced) return
		this.#cancelGuess?.()
		if (isLossy(link)) this.#guessAfterSilence(link)
	}

	#askForGaps(link, lacking) {
		this.#cancelRetry?.()
		const asked = this.#missing().filter((index) => !lacking.includes(index))
		if (asked.length === 0) return

		const now = this.#clock.monotonic()
		const waitFor = (index) =>
			(this.#askedAt.get(index) ?? -Infinity) + askEveryMs(link) - now
		if (asked.some((index) => waitFor(index) <= 1)) {
			this.#askedAt = new Map(asked.map((index) => [index, now]))
			this.#send(link, asked)
		}
		// The talker's name never grows too old, so it is asked for only as packets come.
		if (asked.at(-1) === 0) return
		this.#cancelRetry = this.#clock.after(Math.min(...asked.map(waitFor)), () =>
			this.#askForGaps(link, lacking),
		)
	}

	/** A gap shows only when a later frame arrives, which a run of losses puts off. */
	#guessAfterSilence(link) {
		const { newest, endIndex } = this.#frames
		if (endIndex !== undefined || newest + 2 > MAX_BLOCKS) return
		const dueAt = this.#frames.madeAt(newest) + SILENCE_MS
		this.#cancelGuess = this.#clock.after(dueAt - this.#clock.monotonic(), () =>
			this.#send(link, [newest + 1, newest + 2]),
		)
	}
}
