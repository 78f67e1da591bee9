import EventEmitter from 'eventemitter3'
import { shapeOf } from './report.js'
import { Routes } from './routes.js'

/** Of running time. A node that is silent for longer is taken to have left for good. */
export const FORGET_AFTER_MS = 24 * 60 * 60 * 1000

/** Every node's latest report. Emits 'change', and 'routes' when more than figures changed. */
export class Graph extends EventEmitter {
	#clock
	#ownId
	#reports = new Map()
	#reportedAt = new Map()
	#silentSince = new Map()
	routes

	constructor({ clock, nodeId }) {
		super()
		this.#clock = clock
		this.#ownId = nodeId
		this.routes = new Routes(nodeId, this.#reports)
	}

	get(id) {
		return this.#reports.get(id)
	}

	reports() {
		return [...this.#reports.values()]
	}

	ageOf(id) {
		const since = this.#silentSince.get(id) ?? this.#reportedAt.get(id)
		return this.#clock.monotonic() - since
	}

	/** Returns whether the shape of the mesh changed. */
	set(report, ageMs = 0) {
		const { id } = report
		const previous = this.#reports.get(id)
		const reportedAt = this.#clock.monotonic() - ageMs
		this.#reports.set(id, report)
		this.#reportedAt.set(id, reportedAt)
		if (!previous || this.#silentSince.get(id) < reportedAt) {
			this.#silentSince.set(id, reportedAt)
		}
		const isNewShape = !previous || shapeOf(previous) !== shapeOf(report)
		if (isNewShape) this.#reroute()
		this.emit('change')
		return isNewShape
	}

	forgetLongSilent() {
		for (const id of this.#silentSince.keys()) {
			if (this.ageOf(id) < FORGET_AFTER_MS) continue
			this.#reports.delete(id)
			this.#reportedAt.delete(id)
			this.#silentSince.delete(id)
			this.emit('change')
		}
	}

	snapshot() {
		const now = this.#clock.monotonic()
		const all = this.reports().map(({ id, name, addresses }) => {
			const hops = this.routes.hopsTo(id) ?? null
			const reachable = hops !== null
			const silentMs = reachable ? 0 : this.ageOf(id)
			return { id, name, hops, reachable, silentMs, addresses }
		})
		const links = this.reports()
			.filter(({ id }) => !this.#silentSince.has(id))
			.flatMap(({ id: from, links }) =>
				links
					.filter(({ to }) => this.routes.hasEdge(from, to) && this.get(to))
					.map(({ to, loss, rttMs, throughputKbps }) => {
						const ageMs = now - this.#reportedAt.get(from)
						return { from, to, loss, rttMs, throughputKbps, ageMs }
					}),
			)
		const nodes = all.filter(
			(node) => !all.some((other) => isSuccessor(other, node)),
		)
		return { nodes, links }
	}

	#reroute() {
		this.routes = new Routes(this.#ownId, this.#reports)
		for (const id of this.#reports.keys()) {
			if (this.routes.hopsTo(id) !== undefined) this.#silentSince.delete(id)
			else if (!this.#silentSince.has(id)) {
				this.#silentSince.set(id, this.#clock.monotonic())
			}
		}
		this.emit('routes')
	}
}

/** A wiped node comes back under a new id, and its old one is not missing. */
const isSuccessor = (node, old) =>
	!old.reachable &&
	(node.reachable || node.silentMs < old.silentMs) &&
	node.name === old.name &&
	node.addresses.some((address) => old.addresses.includes(address))
