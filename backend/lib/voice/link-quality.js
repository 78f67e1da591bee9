import { residualLoss } from './repair-policy.js'

/** Shares of frames still missing after repair. Each state is left well below where it is entered. */
const UNUSABLE = { from: 0.25, until: 0.15 }
const WEAK = { from: 0.12, until: 0.05 }
/** A dead link counts as no worse than this, so that its return is felt within seconds. */
const HOPELESS = 0.4
/** A few seconds of samples, since probes are few and their loss is noisy. */
const SMOOTHING = 0.15

/** Whether speech would get off this node, judged by its best link. */
export class LinkQuality {
	/** good, weak or unusable. */
	state = 'good'
	#missing

	sample(links) {
		// A node that has never had a neighbour serves a team of its own.
		if (links.length === 0 && this.#missing === undefined) return
		const best = Math.min(HOPELESS, ...links.map(residualLoss))
		this.#missing ??= best
		this.#missing += SMOOTHING * (best - this.#missing)

		const isPast = ({ from, until }, isAlready) =>
			this.#missing >= (isAlready ? until : from)
		if (isPast(UNUSABLE, this.state === 'unusable')) this.state = 'unusable'
		else this.state = isPast(WEAK, this.state !== 'good') ? 'weak' : 'good'
	}
}
