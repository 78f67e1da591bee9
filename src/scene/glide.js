import { wrapLongitude } from '../geo/sphere.js'

export const GLIDE_MS = 1000

/**
 * Where a dot is drawn. Its speed is even, so fixes a second apart join into
 * one movement, and a camera that follows it stays level with it.
 */
export class Glide {
	#from
	#startedAt = -Infinity

	constructor({ lat, lon }) {
		this.target = this.#from = { lat, lon }
	}

	/** Starts from wherever the dot is drawn at `now`. False if it is already bound there. */
	retarget({ lat, lon }, now) {
		if (lat === this.target.lat && lon === this.target.lon) return false
		this.#from = this.at(now)
		this.#startedAt = now
		this.target = { lat, lon }
		return true
	}

	at(now) {
		const progress = (now - this.#startedAt) / GLIDE_MS
		if (progress >= 1) return this.target
		const { lat, lon } = this.#from
		return {
			lat: lat + (this.target.lat - lat) * progress,
			lon: wrapLongitude(lon + wrapLongitude(this.target.lon - lon) * progress),
		}
	}
}
