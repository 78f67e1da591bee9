import { FORGET_AFTER_MS } from './graph.js'
import { ReportGossip } from './report-gossip.js'
import { decodeReport, shapeOf } from './report.js'

/** Both in probe intervals: how often figures are looked at, and sent even if unchanged. */
const REVIEW_EVERY = 3
const REFRESH_EVERY = 15
/** A cost follows its link only past this ratio, so that routes do not flap. */
const COST_SLACK = 1.7
const MAX_COST = 100

/** About how many datagrams it takes to get one acked. */
function costOf({ lossOut, lossIn }, previous) {
	const cost = Math.min(MAX_COST, 1 / ((1 - lossOut) * (1 - lossIn)))
	const isNear = cost < previous * COST_SLACK && cost > previous / COST_SLACK
	return isNear ? previous : Math.round(cost)
}

const hasMoved = (link, old) =>
	Math.abs(link.loss - old.loss) > 0.15 ||
	Math.abs(link.throughputKbps - old.throughputKbps) > old.throughputKbps / 2

/** Writes this node's report, and takes in the others'. */
export class LinkReports {
	#clock
	#nodeId
	#neighbours
	#graph
	#describe
	#version = 0
	#gossip

	/** `describe` returns this node's { name, addresses }. */
	constructor({ clock, nodeId, neighbours, graph, describe }) {
		this.#clock = clock
		this.#nodeId = nodeId
		this.#neighbours = neighbours
		this.#graph = graph
		this.#describe = describe
		this.#gossip = new ReportGossip({ clock, neighbours, graph })
		neighbours.on('up', () => this.#publish())
		neighbours.on('down', () => this.#publish())
		this.#publish()
		this.#review()
	}

	receive(bytes, from) {
		const { report, ageMs } = decodeReport(bytes) ?? {}
		if (!report || ageMs >= FORGET_AFTER_MS) return
		const known = this.#graph.get(report.id)
		if (report.id === this.#nodeId) {
			// From before a restart: versions are not stored, so jump past it.
			const isOlder = report.version < known.version
			const isSame =
				report.version === known.version && shapeOf(report) === shapeOf(known)
			if (isOlder || isSame) return
			this.#version = report.version
			this.#publish()
			return this.#gossip.spread(report.id, { isUrgent: true })
		}
		if (known?.version > report.version) return
		if (known?.version !== report.version) this.#adopt(report, ageMs)
		this.#gossip.heardFrom(from, report)
	}

	#adopt(report, ageMs) {
		const isUrgent = this.#graph.set(report, ageMs)
		this.#gossip.spread(report.id, { isUrgent })
	}

	#publish() {
		this.#adopt(this.#ownReport())
	}

	#ownReport() {
		const old = this.#graph.get(this.#nodeId)?.links ?? []
		const links = this.#neighbours
			.ids()
			.sort()
			.map((to) => {
				const { figures, agreedKbps } = this.#neighbours.get(to).link
				const { lossOut: loss, rttMs } = figures
				const cost = costOf(figures, old.find((link) => link.to === to)?.cost)
				return { to, cost, loss, rttMs, throughputKbps: agreedKbps }
			})
		const version = ++this.#version
		return { id: this.#nodeId, version, ...this.#describe(), links }
	}

	#review() {
		const intervalMs = this.#neighbours.probeIntervalMs
		this.#clock.after(REVIEW_EVERY * intervalMs, () => this.#review())
		this.#graph.forgetLongSilent()
		const old = this.#graph.get(this.#nodeId)
		const report = this.#ownReport()
		if (shapeOf(report) !== shapeOf(old)) return this.#adopt(report)
		// Voice moves every link's figures at once, and their reports would crowd it out.
		if (this.#neighbours.isTalking) return
		const isNews =
			this.#graph.ageOf(this.#nodeId) >= REFRESH_EVERY * intervalMs ||
			report.links.some((link, index) => hasMoved(link, old.links[index]))
		if (isNews) this.#adopt(report)
	}
}
