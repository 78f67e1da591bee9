import { distance } from '../geo/sphere.js'
import { identify } from '../positions/teammates.js'
import { Glide } from './glide.js'

/** Moves smaller than this cannot be seen, and on a phone each one is a native call. */
const VISIBLE_PIXELS = 0.25

/** One `{ id, track, identity, status, glide, drawn, isOwn }` for everyone who has had a fix. */
export class Dots extends Map {
	#client
	#gliding = new Set()

	constructor(client) {
		super()
		this.#client = client
	}

	get isGliding() {
		return this.#gliding.size > 0
	}

	/** Brings a track's dot up to date. Undefined when it has none: no fix, or removed from the team. */
	follow(track, now) {
		const { positions, profile, roster } = this.#client
		const isOwn = track === positions.ownTrack
		const own = profile.store.getState()
		const identity = isOwn
			? { label: own.callsign, color: own.color }
			: identify(track, roster.store.getState().members)
		if (!track.fix || identity.removed) return undefined

		const dot = this.get(track.deviceId) ?? { id: track.deviceId, track, isOwn }
		// A dot that nobody could see appears in place.
		if (!dot.glide || dot.status === 'hidden') {
			dot.glide = new Glide(track.fix)
			dot.drawn = dot.glide.target
			this.#gliding.add(dot)
		} else if (dot.glide.retarget(track.fix, now)) {
			this.#gliding.add(dot)
		}
		dot.identity = identity
		dot.status = track.status(positions.book.now())
		this.set(dot.id, dot)
		return dot
	}

	/** Advances every glide, and calls `onMove(dot, pixels)` for each dot that visibly moved. */
	step(now, metresPerPixel, onMove) {
		for (const dot of this.#gliding) {
			const point = dot.glide.at(now)
			const hasArrived = point === dot.glide.target
			const pixels = distance(dot.drawn, point) / metresPerPixel
			if (hasArrived) this.#gliding.delete(dot)
			else if (pixels < VISIBLE_PIXELS) continue
			dot.drawn = point
			onMove(dot, pixels)
		}
	}
}
