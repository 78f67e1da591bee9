import { channelNumber } from '../channels.js'
import { FORGET_AFTER_MS } from './graph.js'
import { decodeReport, encodeReport, shapeOf } from './report.js'

const CHANNEL = channelNumber('link_report')
/** Links often change together, and one report covers them. */
const GATHER_MS = 25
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

/** Publishes this node's report, and passes on the others'. */
export class LinkReports {
	#clock
	#nodeId
	#neighbours
	#graph
	#describe
	#version = 0
	#isGathering = false

	/** `describe` returns this node's { name, addresses }. */
	constructor({ clock, nodeId, neighbours, graph, describe }) {
		this.#clock = clock
		this.#nodeId = nodeId
		this.#neighbours = neighbours
		this.#graph = graph
		this.#describe = describe
		neighbours.on('up', (id) => {
			this.publish()
			this.#brief(id)
		})
		neighbours.on('down', () => this.publish())
		this.publish()
		this.#review()
	}

	/** Takes effect here at once, and reaches the others promptly. */
	publish() {
		this.#graph.set(this.#ownReport())
		if (this.#isGathering) return
		this.#isGathering = true
		this.#clock.after(GATHER_MS, () => {
			this.#isGathering = false
			this.#send(this.#nodeId, this.#neighbours.ids(), true)
		})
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
			return this.publish()
		}
		if (known?.version >= report.version) return
		const isNewShape = this.#graph.set(report, ageMs)
		// An author sends its report to all of its own neighbours.
		const told = [from]
		if (from === report.id) told.push(...report.links.map(({ to }) => to))
		const targets = this.#neighbours.ids().filter((id) => !told.includes(id))
		this.#send(report.id, targets, isNewShape)
	}

	#ownReport() {
		const old = this.#graph.get(this.#nodeId)?.links ?? []
		const links = this.#neighbours
			.ids()
			.sort()
			.map((to) => {
				const { figures } = this.#neighbours.get(to).link
				const { lossOut: loss, rttMs, throughputKbps } = figures
				const cost = costOf(figures, old.find((link) => link.to === to)?.cost)
				return { to, cost, loss, rttMs, throughputKbps }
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
		if (shapeOf(report) !== shapeOf(old)) return this.publish()
		const isDue = this.#graph.ageOf(this.#nodeId) >= REFRESH_EVERY * intervalMs
		if (isDue || report.links.some((link, i) => hasMoved(link, old.links[i]))) {
			this.#graph.set(report)
			this.#send(this.#nodeId, this.#neighbours.ids(), false)
		}
	}

	/** Tells a new neighbour all that it may have missed, its own last report included. */
	#brief(neighbourId) {
		for (const { id } of this.#graph.reports()) {
			if (id !== this.#nodeId) this.#send(id, [neighbourId], true)
		}
	}

	#send(id, targets, isUrgent) {
		const bytes = encodeReport(this.#graph.get(id), this.#graph.ageOf(id))
		const waitMs = isUrgent ? 0 : 2 * this.#neighbours.probeIntervalMs
		const message = { channel: CHANNEL, lane: 'normal', reliable: true }
		for (const target of targets) {
			this.#neighbours.send(target, { ...message, bytes, waitMs })
		}
	}
}
