/** When a device's newest report was made, in the holder's own steady time. */
export class Contact {
	stamp = -1
	heardAt = 0
	/** Set when whoever held the report was switched off for an unknown time. */
	ageIsFloor = false

	/** Takes in a report's stamp and age. True when it is the newest so far. */
	hear(stamp, heardAt, ageIsFloor) {
		if (stamp < this.stamp) return false
		const isNewest = stamp > this.stamp
		// A known age beats a floor. Otherwise the older claim wins, so a replay never looks fresh.
		const isBetter =
			ageIsFloor === this.ageIsFloor ? heardAt < this.heardAt : !ageIsFloor
		if (isNewest || isBetter) {
			this.stamp = stamp
			this.heardAt = heardAt
			this.ageIsFloor = ageIsFloor
		}
		return isNewest
	}

	/** The age of the moment `stamp` on that device's clock. */
	ageMs(now, stamp = this.stamp) {
		return Math.max(0, now - this.heardAt) + (this.stamp - stamp) * 1000
	}
}
