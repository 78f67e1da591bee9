import { Contact } from './contact.js'
import { statusOf } from './rules.js'
import { Trail } from './trail.js'

/** All that this phone knows of where one device has been. */
export class Track extends Contact {
	source = 'mesh'
	/** Guests only: teammates are named by the roster. */
	callsign = undefined
	/** `{ lat, lon, heading, accuracy, time }`. It outlives reports that have none. */
	fix = null
	trail = new Trail()

	constructor(deviceId) {
		super()
		this.deviceId = deviceId
	}

	/** An earlier fix never displaces a later one. */
	moveTo(fix) {
		if (!this.fix || fix.time >= this.fix.time) this.fix = fix
	}

	fixAgeMs(now) {
		return this.fix ? this.ageMs(now, this.fix.time) : null
	}

	status(now) {
		return statusOf(this.fixAgeMs(now), this.ageIsFloor)
	}
}
