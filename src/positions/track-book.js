import EventEmitter from 'eventemitter3'
import { FORGET_GUEST_AFTER_MS } from './rules.js'
import { isPlausibleAbsence, SteadyClock } from './steady-clock.js'
import { Track } from './track.js'
import { TrackArchive } from './track-archive.js'

const CLOCK_KEY = 'positions/clock'
/** A node has whatever a crash loses in between. */
const SAVE_EVERY_MS = 15_000
/** Kept whatever the setting, so lengthening the trail shows more at once. */
const KEEP_AT_LEAST_MINUTES = 60

/**
 * Every track, this phone's own included. Emits 'change' (track, timeAdded),
 * the second being the time of a new trail point, and 'forget' (track).
 */
export class TrackBook extends EventEmitter {
	/** By device id. */
	tracks
	/** Seconds by which this phone's stamps run ahead of its steady time. */
	stampShift
	#context
	#archive
	#steady
	#cancelSave

	static async open(context) {
		const archive = new TrackArchive(context.teamData)
		const [tracks, savedClock] = await Promise.all([
			archive.load(),
			context.deviceData.get(CLOCK_KEY),
		])
		return new TrackBook({ context, archive, tracks, savedClock })
	}

	constructor({ context, archive, tracks, savedClock }) {
		super()
		this.#context = context
		this.#archive = archive
		this.#steady = new SteadyClock({
			clock: context.clock,
			saved: savedClock,
			sleeps: true,
		})
		this.tracks = tracks
		this.stampShift = savedClock?.stampShift ?? 0
		for (const track of tracks.values()) {
			track.ageIsFloor ||= this.#steady.lostTime
		}
	}

	now() {
		return this.#steady.now()
	}

	trackOf(deviceId) {
		if (!this.tracks.has(deviceId))
			this.tracks.set(deviceId, new Track(deviceId))
		return this.tracks.get(deviceId)
	}

	/** Files an opened report. True when it is that device's newest. */
	record({ deviceId, stamp, fix, source, callsign }, { ageMs, ageIsFloor }) {
		const track = this.trackOf(deviceId)
		// The node lost count, but two phones' clocks usually agree.
		const byWallClocks = this.#context.clock.now() - stamp * 1000
		const bestAge =
			ageIsFloor && isPlausibleAbsence(byWallClocks - ageMs)
				? byWallClocks
				: ageMs
		const isNewest = track.hear(stamp, this.now() - bestAge, ageIsFloor)
		if (isNewest) Object.assign(track, { source, callsign })
		if (fix) track.moveTo(fix)
		this.extend(track, fix)
		return isNewest
	}

	/** Announces that a track has changed, adding `fix` to its trail if there is one. */
	extend(track, fix) {
		const timeAdded = fix && track.trail.add(fix) ? fix.time : undefined
		const { trailMinutes } = this.#context.profile.store.getState()
		track.trail.keepLast(Math.max(trailMinutes, KEEP_AT_LEAST_MINUTES) * 60)
		this.#archive.touch(track, timeAdded)
		this.#cancelSave ??= this.#context.clock.after(SAVE_EVERY_MS, this.save)
		this.emit('change', track, timeAdded)
	}

	/** Never rejects: on a full phone the map carries on, and the next save tries again. */
	save = async () => {
		if (!this.#cancelSave) return
		this.#cancelSave()
		this.#cancelSave = undefined
		const clock = { ...this.#steady.snapshot(), stampShift: this.stampShift }
		await Promise.allSettled([
			this.#context.deviceData.set(CLOCK_KEY, clock),
			...this.#departedGuests().map((track) => this.#forget(track)),
			this.#archive.save(),
		])
	}

	#departedGuests() {
		const now = this.now()
		return [...this.tracks.values()].filter(
			(track) =>
				track.source !== 'mesh' && track.ageMs(now) > FORGET_GUEST_AFTER_MS,
		)
	}

	#forget(track) {
		this.tracks.delete(track.deviceId)
		this.emit('forget', track)
		return this.#archive.forget(track)
	}
}
