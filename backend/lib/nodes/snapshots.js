import { isDeepStrictEqual } from 'node:util'

/** Two digits: the third is noise, and each change is sent to every phone. */
const roughly = (kbps) => (kbps === null ? null : Number(kbps.toPrecision(2)))

/** One link for each pair of nodes in reach, as fast as its slower direction. */
export function linksOf({ nodes, links }) {
	const inReach = new Set(nodes.filter((n) => n.reachable).map((n) => n.id))
	const pairs = new Map()
	for (const { from, to, throughputKbps, ageMs } of links) {
		if (!inReach.has(from) || !inReach.has(to)) continue
		const [fromNodeId, toNodeId] = [from, to].sort()
		const other = pairs.get(fromNodeId + toNodeId)
		const rates = [roughly(throughputKbps), other?.throughputKbps]
		const known = rates.filter(Number.isFinite)
		pairs.set(fromNodeId + toNodeId, {
			fromNodeId,
			toNodeId,
			throughputKbps: known.length > 0 ? Math.min(...known) : null,
			ageMs: Math.min(ageMs, other?.ageMs ?? Infinity),
		})
	}
	return [...pairs.values()]
}

const withoutAges = (list) => list.map(({ silentMs, ageMs, ...rest }) => rest)

/** Sends phones a list when they are admitted, and again when more than its ages has changed. */
export class Snapshot {
	#options
	#sent
	#resting = false
	#due = false

	constructor(options) {
		const { phones, name, take } = (this.#options = options)
		phones.on('admitted', (phone) => {
			const list = take()
			phone.send(name, { [name]: list })
			if (phones.list().length === 1) this.#sent = withoutAges(list)
			else if (!isDeepStrictEqual(withoutAges(list), this.#sent)) {
				// The phones now hold different lists, so the next one goes to all.
				this.#sent = undefined
				this.refresh()
			}
		})
	}

	/** Changes that come within `gapMs` of each other go out together. */
	refresh() {
		const { phones, clock, name, take, gapMs } = this.#options
		this.#due = this.#resting
		if (this.#resting || phones.list().length === 0) return
		const list = take()
		const content = withoutAges(list)
		if (isDeepStrictEqual(content, this.#sent)) return
		this.#sent = content
		phones.broadcast(name, { [name]: list })
		this.#resting = true
		clock.after(gapMs, () => {
			this.#resting = false
			if (this.#due) this.refresh()
		})
	}
}
