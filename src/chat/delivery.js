const UNKNOWN = { label: 'Unknown teammate', callsign: '?', color: '#555D6B' }

/** Who has an own message and who does not yet, among the roster's members who have not left. */
export function describeDelivery({ deliveredTo }, members) {
	const present = ({ removed }) => !removed
	return {
		have: deliveredTo
			// A receipt can overtake the news of who sent it.
			.map((deviceId) => members[deviceId] ?? { ...UNKNOWN, deviceId })
			.filter(present),
		waiting: Object.values(members).filter(
			(member) => present(member) && !deliveredTo.includes(member.deviceId),
		),
	}
}
