import { channelNumber } from '../channels.js'
import { encodeReport } from './report.js'

const MESSAGE = {
	channel: channelNumber('link_report'),
	lane: 'normal',
	reliable: true,
}
/** Links change together, the more so in a crowd, and only the last report need be sent. */
const GATHER_MS = 10

/** Gets each node's latest report to every neighbour that may lack it. */
export class ReportGossip {
	#clock
	#neighbours
	#graph
	/** By report: the neighbours known to hold its latest version. */
	#holders = new Map()
	#urgent = new Set()
	#isGathering = false

	constructor({ clock, neighbours, graph }) {
		this.#clock = clock
		this.#neighbours = neighbours
		this.#graph = graph
		neighbours.on('up', () => {
			for (const { id } of graph.reports()) this.#urgent.add(id)
			this.#gather()
		})
		neighbours.on('down', (id) => {
			for (const holders of this.#holders.values()) holders.delete(id)
		})
	}

	/** A report that changes only figures waits for datagrams that go anyway. */
	spread(id, { isUrgent }) {
		this.#holders.delete(id)
		if (isUrgent) this.#urgent.add(id)
		this.#gather()
	}

	heardFrom(neighbourId, { id, links }) {
		const holders = this.#holdersOf(id).add(neighbourId)
		// An author sends its report to all of its own neighbours.
		if (neighbourId === id) for (const { to } of links) holders.add(to)
	}

	#holdersOf(id) {
		if (!this.#holders.has(id)) this.#holders.set(id, new Set())
		return this.#holders.get(id)
	}

	#gather() {
		if (this.#isGathering) return
		this.#isGathering = true
		const crowd = this.#neighbours.ids().length
		this.#clock.after(GATHER_MS * Math.min(50, crowd ** 2), () => this.#send())
	}

	#send() {
		this.#isGathering = false
		const neighbourIds = this.#neighbours.ids()
		for (const report of this.#graph.reports()) {
			const holders = this.#holdersOf(report.id)
			const targets = neighbourIds.filter((id) => !holders.has(id))
			if (targets.length === 0) continue
			const bytes = encodeReport(report, this.#graph.ageOf(report.id))
			const waitMs = this.#urgent.has(report.id)
				? GATHER_MS
				: 2 * this.#neighbours.probeIntervalMs
			for (const id of targets) {
				holders.add(id)
				this.#neighbours.send(id, { ...MESSAGE, bytes, waitMs })
			}
		}
		this.#urgent.clear()
	}
}
