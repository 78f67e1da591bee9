import { UserError } from '../errors.js'
import { batchEnvelopes } from '../protocol/batches.js'
import { ENVELOPE_KINDS, envelopeKey } from '../protocol/envelope.js'
import { HISTORY_MS, MAX_OFFER_KEYS } from '../protocol/limits.js'

const PREFIX = 'sent/'

const storageKey = (item) => PREFIX + (item.slot ?? item.id)

/**
 * This phone's items that a node has acked. They are offered to each node that
 * it meets, so a node that dies before passing them on loses nothing.
 */
export class SentItems {
	#context

	constructor(context) {
		this.#context = context
	}

	save(item) {
		return this.#context.teamData.set(storageKey(item), item)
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
		const { link, membership, clock, teamData, seal } = this.#context
		const readable = new Set(membership.chain.map(({ keyId }) => keyId))
		const offered = new Map()
		const writes = []
		for (const item of items) {
			const age = clock.now() - item.createdAt
			if (ENVELOPE_KINDS[item.kind].expires && age > HISTORY_MS) {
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

	/** A link that dropped or a full phone is no fault: the next connection offers again. */
	#report = (error) => {
		if (!(error instanceof UserError)) this.#context.ports.reportError(error)
	}
}
