const fold = (callsign) => callsign.normalize('NFKC').toLowerCase()

/** Gives each member a `label`: the callsign, with the start of the device id where it is shared. */
export function withLabels(members, ownCallsign) {
	const holders = new Map([[fold(ownCallsign), 1]])
	for (const { callsign, removed } of Object.values(members)) {
		if (removed) continue
		holders.set(fold(callsign), (holders.get(fold(callsign)) ?? 0) + 1)
	}
	return Object.fromEntries(
		Object.entries(members).map(([deviceId, member]) => {
			const { callsign, removed } = member
			const others = (holders.get(fold(callsign)) ?? 0) - (removed ? 0 : 1)
			const label = others
				? `${callsign} #${deviceId.slice(0, 4).toUpperCase()}`
				: callsign
			return [deviceId, label === member.label ? member : { ...member, label }]
		}),
	)
}
