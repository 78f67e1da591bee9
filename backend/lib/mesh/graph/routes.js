/** Cheapest paths from `root`: each node's parent. Every node breaks ties alike. */
function shortestPaths(edges, root, costOf) {
	const done = new Map()
	const frontier = new Map([[root, { distance: 0, parent: undefined }]])
	while (frontier.size > 0) {
		const [id, best] = [...frontier].reduce((a, b) =>
			b[1].distance < a[1].distance ? b : a,
		)
		frontier.delete(id)
		done.set(id, best)
		for (const [next, cost] of edges.get(id) ?? []) {
			if (done.has(next)) continue
			const distance = best.distance + costOf(cost)
			const known = frontier.get(next) ?? { distance: Infinity }
			const isTie = distance === known.distance && id < known.parent
			if (distance < known.distance || isTie) {
				frontier.set(next, { distance, parent: id })
			}
		}
	}
	return done
}

/** Of two equal ways, the one with fewer hops is cheaper in air. */
const withHopCharge = (cost) => cost * 64 + 1

/** The ways through one snapshot of the graph, as node `ownId` sees it. */
export class Routes {
	#ownId
	#edges = new Map()
	#hops
	#trees = new Map()
	#children = new Map()

	constructor(ownId, reports) {
		this.#ownId = ownId
		for (const { id, links } of reports.values()) {
			for (const { to, cost } of links) {
				// A dead node's last report still names its neighbours, so both ends must agree.
				const back = reports.get(to)?.links.find((link) => link.to === id)
				if (!back && id !== ownId) continue
				this.#addEdge(id, to, Math.max(cost, back?.cost ?? 0))
			}
		}
		this.#hops = shortestPaths(this.#edges, ownId, () => 1)
	}

	/** Undefined for a node that cannot be reached. */
	hopsTo(id) {
		return this.#hops.get(id)?.distance
	}

	hasEdge(from, to) {
		return this.#edges.get(from)?.has(to) ?? false
	}

	/** Whether a neighbour could also be reached without its direct link. */
	hasDetour(id) {
		const own = new Map(this.#edges.get(this.#ownId))
		own.delete(id)
		const edges = new Map(this.#edges).set(this.#ownId, own)
		return shortestPaths(edges, this.#ownId, () => 1).has(id)
	}

	nextHop(id) {
		if (!this.#hops.has(id)) return undefined
		return this.#tree(id).get(this.#ownId).parent
	}

	/** This node's children in the origin's tree; every neighbour if the origin is not known. */
	relayTargets(origin) {
		const neighbours = [...(this.#edges.get(this.#ownId)?.keys() ?? [])]
		if (!this.#hops.has(origin)) return neighbours
		if (!this.#children.has(origin)) {
			const tree = this.#tree(origin)
			const isChild = (id) => tree.get(id).parent === this.#ownId
			this.#children.set(origin, neighbours.filter(isChild))
		}
		return this.#children.get(origin)
	}

	#tree(root) {
		if (!this.#trees.has(root)) {
			this.#trees.set(root, shortestPaths(this.#edges, root, withHopCharge))
		}
		return this.#trees.get(root)
	}

	#addEdge(a, b, cost) {
		for (const [from, to] of [
			[a, b],
			[b, a],
		]) {
			if (!this.#edges.has(from)) this.#edges.set(from, new Map())
			this.#edges.get(from).set(to, cost)
		}
	}
}
