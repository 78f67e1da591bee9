const fold = (callsign) => callsign.normalize('NFKC').toLowerCase()

/** Gives each member a `label`: the callsign, with the start of the device id where it is shared. */
export class Labeller {
	// Normalising is slow, and every change to the roster labels everyone again.
	#folded = new Map()

	/** Replaces, in `members`, each one whose label changes. */
	label(members, ownCallsign) {
		const list = Object.values(members)
		const holders = new Map([[this.#fold(ownCallsign), 1]])
		for (const { callsign, removed } of list) {
			const name = this.#fold(callsign)
			if (!removed) holders.set(name, (holders.get(name) ?? 0) + 1)
		}
		for (const member of list) {
			const { deviceId, callsign, removed } = member
			const isShared = holders.get(this.#fold(callsign)) > (removed ? 0 : 1)
			const label = isShared
				? `${callsign} #${deviceId.slice(0, 4).toUpperCase()}`
				: callsign
			if (label !== member.label) members[deviceId] = { ...member, label }
		}
	}

	#fold(callsign) {
		if (!this.#folded.has(callsign)) this.#folded.set(callsign, fold(callsign))
		return this.#folded.get(callsign)
	}
}
