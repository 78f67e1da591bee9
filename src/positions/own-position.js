import { areUint8ArraysEqual } from 'uint8array-extras'
import { bearing, distance } from '../geo/sphere.js'
import { parseField } from '../profile/fields.js'
import { MAX_REPORTS_SENT } from './events.js'
import { fixField } from './fix-fields.js'
import { CATCH_UP_SECONDS, inBatches, thinOut } from './gaps.js'
import { readHeader, sealReport } from './report.js'
import { MOVED_METRES, MOVING_INTERVAL_MS } from './rules.js'
import { SendingRule } from './sending-rule.js'

/** After this long in one spot, the way someone last went says nothing. */
const COURSE_LASTS_SECONDS = 15
/** A dead link swallows reports for up to 10 s before it is noticed. */
const MAYBE_SWALLOWED = Math.ceil(10_000 / MOVING_INTERVAL_MS) + 1

/** Turns GPS fixes into this phone's track and its reports to the team. */
export class OwnPosition {
	track
	#context
	#book
	#rule
	/** Null until the GPS speaks: a fix from an earlier run is drawn, but never reported. */
	#fix = null
	#course
	#reported = { stamp: 0, fix: null, source: null }
	#lastSent
	/** The way walked while out of reach, for the team to see afterwards. */
	#backlog = []

	constructor({ context, book }) {
		this.#context = context
		this.#book = book
		this.track = book.trackOf(context.profile.store.getState().deviceId)
		this.#rule = new SendingRule({
			clock: context.clock,
			report: () => this.#report(),
		})
		context.link.onConnected(() => {
			const backlog = this.#backlog.splice(0)
			this.#rule.reportNow()
			this.#sendBacklog(backlog)
		})
	}

	/** Returns the cleaned fix, or undefined when a later one is already known. */
	takeFix(input) {
		const { ageMs, ...reading } = parseField(fixField, input)
		const time = this.#seconds(ageMs ?? 0)
		if (time < this.#fix?.time) return undefined
		const course = this.#courseTo({ ...reading, time })
		this.#fix = { ...reading, heading: reading.heading ?? course, time }
		this.track.hear(this.#seconds(), this.#book.now(), false)
		this.track.moveTo(this.#fix)
		this.#book.extend(this.track)
		this.#rule.noteFix(this.#fix)
		return this.#fix
	}

	/** A node that holds a later stamp of ours would ignore us, so our stamps leap past it. */
	outrun(sealed) {
		const { stamp } = readHeader(sealed)
		if (stamp < this.#reported.stamp) return
		if (this.#lastSent && areUint8ArraysEqual(sealed, this.#lastSent)) return
		const leap = Math.max(0, stamp + 1 - this.#seconds())
		this.#book.stampShift += leap
		this.#fix &&= { ...this.#fix, time: this.#fix.time + leap }
		this.#rule.reportNow()
	}

	#seconds(agoMs = 0) {
		return Math.floor((this.#book.now() - agoMs) / 1000) + this.#book.stampShift
	}

	/** The heading that the fixes themselves show, for receivers that give none. */
	#courseTo(fix) {
		const from = this.#course?.from
		if (!from) {
			this.#course = { from: fix, heading: null }
		} else if (distance(from, fix) > Math.max(MOVED_METRES, fix.accuracy)) {
			this.#course = { from: fix, heading: bearing(from, fix) }
		} else if (fix.time - from.time > COURSE_LASTS_SECONDS) {
			this.#course.heading = null
		}
		return this.#course.heading
	}

	#report() {
		const { link, team } = this.#context
		const previous = this.#reported
		const stamp = Math.max(this.#seconds(), previous.stamp + 1)
		let fix = this.#fix
		if (fix === previous.source) fix = previous.fix
		// A trail holds one point a second, and two fixes may share one.
		else if (fix.time <= previous.fix?.time)
			fix = { ...fix, time: previous.fix.time + 1 }
		const report = { deviceId: this.track.deviceId, stamp, fix }
		this.#reported = { stamp, fix, source: this.#fix }
		this.#book.extend(this.track, fix)
		if (!team.keys || link.store.getState().state === 'standalone') return

		this.#backlog.push(report)
		if (link.isConnected) {
			this.#lastSent = this.#seal(report)
			link.send('position', { report: this.#lastSent })
			this.#backlog = this.#backlog.slice(-MAYBE_SWALLOWED)
		} else if (stamp - this.#backlog[0].stamp > CATCH_UP_SECONDS) {
			this.#backlog.shift()
		}
	}

	async #sendBacklog(backlog) {
		const aged = thinOut(backlog.filter(({ fix }) => fix)).map((report) => [
			this.#seal(report),
			Math.max(0, this.#seconds() - report.stamp),
			false,
		])
		try {
			for (const reports of inBatches(aged, MAX_REPORTS_SENT)) {
				await this.#context.link.request('position_backlog', { reports })
			}
		} catch {
			this.#backlog.unshift(...backlog)
		}
	}

	#seal(report) {
		return sealReport(this.#context.crypto, this.#context.team.keys, report)
	}
}
