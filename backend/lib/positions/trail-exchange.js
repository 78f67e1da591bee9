import { decode, encode } from '@msgpack/msgpack'
import { concatUint8Arrays } from 'uint8array-extras'
import * as v from 'valibot'
import {
	agedReports,
	MAX_REPORTS_SENT,
	MAX_TRAILS_ASKED,
	wantedTrails,
} from '../../../src/positions/events.js'
import { inBatches } from '../../../src/positions/gaps.js'
import { readHeader } from '../../../src/positions/report.js'
import { toWire } from './aged-reports.js'

const OFFER = 1
const ASK = 2
const TRAIL = 3
const DONE = 4
const BODIES = {
	[OFFER]: agedReports,
	[ASK]: wantedTrails,
	[TRAIL]: agedReports,
	[DONE]: v.null(),
}
/** How long a neighbour may stay silent mid-answer before the next one is asked. */
const ANSWER_TIMEOUT_MS = 30_000

/**
 * Mends trails between neighbours. A node offers its newest reports, and the
 * other asks for the gaps behind them. Whatever a node gains it offers onwards.
 */
export class TrailExchange {
	#context
	#store
	#absorb
	/** Per neighbour, the device ids that it has offered and not yet been asked about. */
	#offered = new Map()
	/** One neighbour at a time, so several never send the same trail. */
	#asking = null

	/** `absorb(reports, neighbourId)` stores what arrives. */
	constructor({ context, store, absorb }) {
		this.#context = context
		this.#store = store
		this.#absorb = absorb
		context.mesh.on('neighbour-up', (id) => this.offer(id, store.deviceIds()))
		context.mesh.on('neighbour-down', (id) => {
			this.#offered.delete(id)
			this.#finishAsking(id)
		})
	}

	async offer(neighbourId, deviceIds) {
		// Ages are read batch by batch, so waiting in the queue does not make them look fresher.
		for (const batch of inBatches(deviceIds, MAX_REPORTS_SENT)) {
			const newest = batch.map((id) => this.#store.newest(id)).filter(Boolean)
			if (!(await this.#sendReports(neighbourId, OFFER, newest))) return
		}
	}

	receive(bytes, neighbourId) {
		const type = bytes[0]
		if (!BODIES[type]) return
		const [teamId, body] = v.parse(
			v.tuple([v.string(), BODIES[type]]),
			decode(bytes.subarray(1)),
		)
		// One team's trails never flow to the next. Both sides offer again once they agree.
		if (teamId !== this.#context.team.record?.teamId) return
		if (type === ASK) this.#answer(neighbourId, body)
		else if (type === DONE) this.#finishAsking(neighbourId)
		else this.#absorb(body, neighbourId)
		if (type === OFFER) this.#noteOffer(neighbourId, body)
		if (type === TRAIL && this.#asking?.neighbourId === neighbourId) {
			this.#awaitAnswer(neighbourId)
		}
	}

	#noteOffer(neighbourId, reports) {
		const deviceIds = this.#offered.get(neighbourId) ?? new Set()
		for (const [sealed] of reports) deviceIds.add(readHeader(sealed).deviceId)
		this.#offered.set(neighbourId, deviceIds)
		this.#askNext()
	}

	#askNext() {
		if (this.#asking) return
		for (const [neighbourId, deviceIds] of this.#offered) {
			const wanted = []
			for (const deviceId of deviceIds) {
				if (wanted.length === MAX_TRAILS_ASKED) break
				deviceIds.delete(deviceId)
				const gaps = this.#store.gaps(deviceId)
				if (gaps.length) wanted.push([deviceId, gaps])
			}
			if (!wanted.length) continue
			this.#awaitAnswer(neighbourId)
			this.#send(neighbourId, ASK, wanted)
			return
		}
	}

	#awaitAnswer(neighbourId) {
		this.#asking?.cancel()
		const cancel = this.#context.clock.after(ANSWER_TIMEOUT_MS, () =>
			this.#finishAsking(neighbourId),
		)
		this.#asking = { neighbourId, cancel }
	}

	#finishAsking(neighbourId) {
		if (this.#asking?.neighbourId !== neighbourId) return
		this.#asking.cancel()
		this.#asking = null
		this.#askNext()
	}

	async #answer(neighbourId, wanted) {
		const reports = wanted.flatMap(([id, gaps]) => this.#store.fill(id, gaps))
		if (await this.#sendReports(neighbourId, TRAIL, reports)) {
			this.#send(neighbourId, DONE, null)
		}
	}

	async #sendReports(neighbourId, type, reports) {
		for (const batch of toWire(reports)) {
			if (!(await this.#send(neighbourId, type, batch))) return false
		}
		return true
	}

	async #send(neighbourId, type, body) {
		const { mesh, team } = this.#context
		if (!team.record) return false
		const bytes = concatUint8Arrays([
			Uint8Array.of(type),
			encode([team.record.teamId, body]),
		])
		return mesh.sendToNeighbour(neighbourId, 'positions', bytes, {
			lane: 'bulk',
		})
	}
}
