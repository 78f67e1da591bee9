import { BLOCK_MS } from '../../../src/voice/limits.js'
import { Asker } from './asker.js'
import { FrameStore } from './frame-store.js'
import { Hop } from './hop.js'
import { MAX_ASKED, encodeAsk, encodeFrames } from './packets.js'
import {
	carriesBulk,
	isCrowded,
	extendPath,
	repairWindowMs,
} from './repair-policy.js'

const SEND_OPTIONS = { lane: 'voice', reliable: false }
/** No later packet will show that the last one was lost, so it is sent again. */
const END_REPEAT_MS = BLOCK_MS / 2
const END_MAY_BE_MISSED = 0.002
const MAX_END_REPEATS = 10

/**
 * Carries one transmission through this node. Each hop mends its own losses, so
 * they do not add up, and a frame is passed on at once, in whatever order it comes.
 */
export class Relay {
	frames = new FrameStore()
	/** What is known of the way from the talker's node to this one. */
	path = { isLossy: false, isCrowded: false, delayMs: 0 }

	#claim
	#mesh
	#clock
	#hops = new Map()
	#unsent = []
	#upstream
	#asker

	constructor({ claim, mesh, clock }) {
		this.#claim = claim
		this.#mesh = mesh
		this.#clock = clock
		this.#asker = new Asker({
			clock,
			frames: this.frames,
			missing: () => this.#missing(),
			send: ({ id }, asked) => this.#sendTo(id, encodeAsk({ claim, asked })),
		})
	}

	/** How long after it was made a frame is due at this node's phones. */
	get windowMs() {
		return repairWindowMs(this.path)
	}

	/** The links on which this node passes the transmission on. */
	get links() {
		return this.#mesh
			.relayTargets(this.#claim.origin, this.#upstream)
			.map((id) => this.#mesh.neighbour(id))
			.filter(Boolean)
	}

	/** Adds a frame made on this node. */
	originate(body, madeAt = this.#clock.monotonic()) {
		const index = this.frames.newest + 1
		this.frames.add({ index, body, madeAt })
		if (index === 0) {
			const { nodes } = this.#mesh.graph()
			const otherNodes = nodes.filter(({ hops }) => hops > 0).length
			this.path.isCrowded = isCrowded({ otherNodes, links: this.links })
		}
		this.#unsent.push(index)
		// On a crowded channel frames go in pairs, which saves half of the headers.
		if (this.path.isCrowded && body && index % 2 === 1) return
		this.#forward(this.#unsent.splice(0))
	}

	/** Returns whether the packet held anything new. */
	receive({ path, lacking, frames }, link) {
		const now = this.#clock.monotonic()
		const fresh = frames
			.filter(({ index, body, ageMs }) =>
				this.frames.add({ index, body, madeAt: now - ageMs }),
			)
			.map(({ index }) => index)
		if (fresh.length === 0 && link.id !== this.#upstream) return false

		// The window never narrows within a transmission, since listeners would hear it move.
		const { isLossy, delayMs } = extendPath(path, link)
		this.path = {
			isCrowded: path.isCrowded,
			isLossy: isLossy || this.path.isLossy,
			delayMs: this.#upstream ? this.path.delayMs : delayMs,
		}
		this.#upstream = link.id
		if (fresh.length > 0) this.#forward(fresh)
		const hasAdvanced = fresh.includes(this.frames.newest)
		this.#asker.update({ link, lacking, hasAdvanced })
		return fresh.length > 0
	}

	answer(asked, link) {
		this.#hopTo(link).repeat(asked, link)
	}

	/** The path is worse than its probes said. */
	widenWindow() {
		this.path = { ...this.path, isLossy: true }
	}

	#forward(fresh) {
		for (const link of this.links) {
			this.#hopTo(link).forward(fresh, link)
			if (fresh.includes(this.frames.endIndex)) this.#repeatEnd(link)
		}
	}

	#repeatEnd(link) {
		const needed = Math.log(END_MAY_BE_MISSED) / Math.log(link.lossOut)
		const repeats = Math.min(MAX_END_REPEATS, Math.max(2, Math.abs(needed)))
		for (let repeat = 1; repeat <= repeats; repeat++) {
			this.#clock.after(repeat * END_REPEAT_MS, () =>
				this.#hopTo(link).forward([this.frames.endIndex], link),
			)
		}
	}

	/** Nodes further on may have longer to wait than this one, so the widest window counts. */
	#missing() {
		const widestMs = repairWindowMs({ ...this.path, isLossy: true })
		const missing = this.frames.missing(this.#clock.monotonic() - widestMs)
		return missing.slice(0, MAX_ASKED)
	}

	#hopTo(link) {
		const { id } = link
		if (!this.#hops.has(id)) {
			const isBusy = carriesBulk(link)
			const send = (frames) => this.#sendTo(id, this.#pack(frames, isBusy))
			const hop = new Hop({ clock: this.#clock, frames: this.frames, send })
			this.#hops.set(id, hop)
		}
		return this.#hops.get(id)
	}

	#pack(frames, isBusy) {
		const now = this.#clock.monotonic()
		return encodeFrames({
			claim: this.#claim,
			path: { ...this.path, isLossy: this.path.isLossy || isBusy },
			lacking: this.#missing(),
			frames: frames.map((frame) => ({ ...frame, ageMs: now - frame.madeAt })),
		})
	}

	#sendTo(id, bytes) {
		this.#mesh.sendToNeighbour(id, 'voice', bytes, SEND_OPTIONS)
		return bytes.length
	}
}
