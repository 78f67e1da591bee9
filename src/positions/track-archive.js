import { Track } from './track.js'

const HEAD = 'positions/head/'
const TRAIL = 'positions/trail/'
/** Trails are stored in slices, so a new fix rewrites one small value. */
const SLICE_SECONDS = 600

const sliceOf = (time) => Math.floor(time / SLICE_SECONDS)

/** Keeps tracks in the phone's sealed store, writing only what has changed. */
export class TrackArchive {
	#data
	/** Per track, the slices that must be written. */
	#changed = new Map()
	/** Per device id, the slices that are in the store. */
	#stored = new Map()

	constructor(data) {
		this.#data = data
	}

	async load() {
		const tracks = new Map()
		for (const [deviceId, head] of await this.#read(HEAD)) {
			tracks.set(deviceId, Object.assign(new Track(deviceId), head))
		}
		for (const [name, points] of await this.#read(TRAIL)) {
			const [deviceId, slice] = name.split('/')
			this.#slicesOf(deviceId).add(Number(slice))
			for (const [time, lat, lon] of points) {
				tracks.get(deviceId)?.trail.add({ time, lat, lon })
			}
		}
		return tracks
	}

	/** `time` is that of a point that was added to the trail, if any. */
	touch(track, time) {
		const slices = this.#changed.get(track) ?? new Set()
		if (time !== undefined) slices.add(sliceOf(time))
		this.#changed.set(track, slices)
	}

	async save() {
		const changed = this.#changed
		this.#changed = new Map()
		try {
			await Promise.all(
				[...changed].flatMap(([track, slices]) => this.#write(track, slices)),
			)
		} catch (error) {
			for (const [track, slices] of changed) {
				this.touch(track)
				for (const slice of slices) this.touch(track, slice * SLICE_SECONDS)
			}
			throw error
		}
	}

	forget(track) {
		const { deviceId } = track
		const keys = [...this.#slicesOf(deviceId)].map(
			(slice) => `${TRAIL}${deviceId}/${slice}`,
		)
		this.#changed.delete(track)
		this.#stored.delete(deviceId)
		return Promise.all(
			[HEAD + deviceId, ...keys].map((key) => this.#data.delete(key)),
		)
	}

	#write({ deviceId, trail, ...head }, slices) {
		const writes = [this.#data.set(HEAD + deviceId, head)]
		const stored = this.#slicesOf(deviceId)
		for (const slice of slices) {
			const start = slice * SLICE_SECONDS - 1
			const points = trail.points
				.slice(trail.indexAfter(start), trail.indexAfter(start + SLICE_SECONDS))
				.map(({ time, lat, lon }) => [time, lat, lon])
			stored.add(slice)
			writes.push(this.#data.set(`${TRAIL}${deviceId}/${slice}`, points))
		}
		const oldest = sliceOf(trail.points[0]?.time ?? 0)
		for (const slice of stored) {
			if (slice >= oldest) continue
			stored.delete(slice)
			writes.push(this.#data.delete(`${TRAIL}${deviceId}/${slice}`))
		}
		return writes
	}

	#slicesOf(deviceId) {
		if (!this.#stored.has(deviceId)) this.#stored.set(deviceId, new Set())
		return this.#stored.get(deviceId)
	}

	async #read(prefix) {
		const keys = await this.#data.keys(prefix)
		const values = await this.#data.getMany(keys)
		return keys
			.map((key, i) => [key.slice(prefix.length), values[i]])
			.filter(([, value]) => value)
	}
}
