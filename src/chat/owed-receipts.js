import {
	covers,
	encodeReceipt,
	joinRuns,
	MAX_RUNS_PER_RECEIPT,
} from './receipt-runs.js'

const KEY = 'chat/owed-receipts'
/** A burst of messages gets one receipt. */
const MIN_GAP_MS = 1000
/** Each phone waits a random share of this, so that one answers and the others hear it. */
const SPREAD_PER_LISTENER_MS = 400
const MAX_SPREAD_MS = 3000
/** Grows with the team, which holds all its late receipts together to one in this time. */
const PATIENCE_PER_LISTENER_MS = 3000

/**
 * Tells senders what this phone has stored. One receipt is enough for two ticks, so a phone that
 * hears a teammate's receipt keeps its own back, and later sends one for everything since.
 */
export class OwedReceipts {
	#thread
	#outbox
	#clock
	#crypto
	#roster
	/** Messages that nobody is known to have confirmed. */
	#unconfirmed = []
	#sentAt = -Infinity
	#cancelSoon
	#cancelLater

	constructor({ thread, outbox, clock, crypto, roster }) {
		this.#thread = thread
		this.#outbox = outbox
		this.#clock = clock
		this.#crypto = crypto
		this.#roster = roster
	}

	/** Picks up what was owed when the app last closed. */
	async resume() {
		const owed = await this.#thread.run((tx) => tx.get(KEY))
		if (owed?.length) this.#schedule(owed.flat())
	}

	/** Part of the transaction that stores the messages, so nothing unstored is ever confirmed. */
	async owe(tx, ids) {
		if (!ids.length) return
		const owed = (await tx.get(KEY)) ?? []
		tx.set(KEY, joinRuns([...owed, ...ids.map((id) => [id, id])]))
		tx.afterwards(() => this.#schedule(ids))
	}

	overhear(runs) {
		this.#unconfirmed = this.#unconfirmed.filter(
			(id) => !runs.some((run) => covers(run, id)),
		)
	}

	flush() {
		return this.#thread.run(async (tx) => {
			this.#cancelSoon?.()
			this.#cancelLater?.()
			this.#cancelSoon = this.#cancelLater = undefined
			this.#unconfirmed = []
			const owed = (await tx.get(KEY)) ?? []
			if (!owed.length) return
			this.#sentAt = this.#clock.monotonic()
			tx.set(KEY, [])
			for (let at = 0; at < owed.length; at += MAX_RUNS_PER_RECEIPT) {
				const body = encodeReceipt(owed.slice(at, at + MAX_RUNS_PER_RECEIPT))
				tx.alongside(() => this.#outbox.publish('delivered', body))
			}
		})
	}

	#schedule(ids) {
		this.#unconfirmed.push(...ids)
		// Everyone but the sender and this phone.
		const teammates = Object.values(this.#roster.store.getState().members)
		const listeners = Math.max(
			0,
			teammates.filter(({ removed }) => !removed).length - 1,
		)
		const soon =
			Math.max(0, this.#sentAt + MIN_GAP_MS - this.#clock.monotonic()) +
			randomWait(listeners, this.#crypto.randomBytes(1)[0] / 255)
		// On a full phone the receipts stay owed, and go with the next ones.
		const flush = () => this.flush().catch(() => {})

		this.#cancelSoon ??= this.#clock.after(soon, () => {
			this.#cancelSoon = undefined
			if (this.#unconfirmed.length) flush()
		})
		this.#cancelLater ??= this.#clock.after(
			Math.max(1, listeners) * PATIENCE_PER_LISTENER_MS,
			flush,
		)
	}
}

/** Early times are made rare, so that in a team of any size about one phone draws one. */
function randomWait(listeners, random) {
	if (listeners === 0) return 0
	const spread = Math.min(listeners * SPREAD_PER_LISTENER_MS, MAX_SPREAD_MS)
	return (spread * Math.log1p(random * listeners)) / Math.log1p(listeners)
}
