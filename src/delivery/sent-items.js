import { UserError } from '../errors.js'
import { batchEnvelopes } from '../protocol/batches.js'
import { ENVELOPE_KINDS, envelopeKey } from '../protocol/envelope.js'
import { HISTORY_MS, MAX_OFFER_KEYS } from '../protocol/limits.js'

const PREFIX = 'sent/'
const MINUTES_KEY = 'connected-minutes'
/** A date can leap by years, so an item must also have been on offer this long to expire. */
const MIN_MINUTES_OFFERED = 24 * 60

const storageKey = (item) => PREFIX + (item.slot ?? item.id)

/**
 * This phone's items that a node has acked. They are offered to each node that
 * it meets, so a node that dies before passing them on loses nothing.
 */
export class SentItems {
	#context
	#minutes

	constructor(context) {
		this.#context = context
	}

	async load() {
		const { teamData, clock, link } = this.#context
		this.#minutes = (await teamData.get(MINUTES_KEY)) ?? 0
		clock.every(60_000, () => {
			if (!link.isConnected) return
			teamData.set(MINUTES_KEY, ++this.#minutes).catch(this.#report)
		})
	}

	save(item) {
		const saved = { sentAtMinute: this.#minutes, ...item }
		return this.#context.teamData.set(storageKey(item), saved)
	}

	async has(id) {
		const item = await this.#context.teamData.get(PREFIX + id)
		return Boolean(item) && !this.#hasExpired(item)
	}

	delete(id) {
		return this.#context.teamData.delete(PREFIX + id)
	}

	async settle(id) {
		const item = await this.#context.teamData.get(PREFIX + id)
		if (!item || item.settled) return
		await this.save({ ...item, settled: true }).catch(this.#report)
	}

	async offer() {
		const { teamData, link } = this.#context
		const { token } = link.http
		try {
			const keys = await teamData.keys(PREFIX)
			for (let at = 0; at < keys.length; at += MAX_OFFER_KEYS) {
				const page = await teamData.getMany(keys.slice(at, at + MAX_OFFER_KEYS))
				// A later connection makes its own offer.
				if (link.http?.token !== token) return
				await this.#offerPage(page.filter(Boolean))
			}
		} catch (error) {
			this.#report(error)
		}
	}

	async #offerPage(items) {
		const { link, membership, teamData, seal } = this.#context
		const readable = new Set(membership.chain.map(({ keyId }) => keyId))
		const offered = new Map()
		const writes = []
		for (const item of items) {
			if (this.#hasExpired(item)) {
				writes.push(teamData.delete(storageKey(item)))
			} else if (readable.has(item.keyId)) {
				offered.set(envelopeKey(item.id, item.keyId), item)
			} else if (!item.settled || item.resets === membership.record.resets) {
				// Its key was lost to a reset, or to a rival change across a partition.
				offered.set(envelopeKey(item.id, membership.keys.keyId), item)
			}
		}
		const [{ missing }] = await Promise.all([
			link.request('offer', { keys: [...offered.keys()] }),
			...writes,
		])

		const envelopes = missing
			.filter((key) => offered.has(key))
			.map((key) => seal(offered.get(key)))
		for (const { kind, ...fields } of batchEnvelopes(envelopes)) {
			link.send(kind, fields)
		}
	}

	#hasExpired({ kind, createdAt, sentAtMinute }) {
		return (
			ENVELOPE_KINDS[kind].expires &&
			this.#context.clock.now() - createdAt > HISTORY_MS &&
			this.#minutes - sentAtMinute >= MIN_MINUTES_OFFERED
		)
	}

	/** A link that dropped or a full phone is no fault: the next connection offers again. */
	#report = (error) => {
		if (!(error instanceof UserError)) this.#context.ports.reportError(error)
	}
}
