/** Neither is a team color or the grey of an old fix. */
const GUEST_COLORS = { lora: '#8A5A2B', tak: '#34508F' }
const UNNAMED_COLOR = '#3D4656'

/** Who a track belongs to. A position can outrun its sender's roster entry. */
export function identify({ deviceId, source, callsign }, members) {
	if (source !== 'mesh') {
		return { callsign, label: callsign, color: GUEST_COLORS[source] }
	}
	if (members[deviceId]) return members[deviceId]
	const name = `Phone ${deviceId.slice(0, 4).toUpperCase()}`
	return { callsign: name, label: name, color: UNNAMED_COLOR }
}

/** Everyone in the roster or on the map, as of now. Those never heard have no ages. */
export function listTeammates({ book, members, ownId }) {
	const now = book.now()
	const deviceIds = new Set([...Object.keys(members), ...book.tracks.keys()])
	deviceIds.delete(ownId)
	return [...deviceIds]
		.filter((deviceId) => !members[deviceId]?.removed)
		.map((deviceId) => {
			const track = book.tracks.get(deviceId)
			const { callsign, label, color, simulated } = track
				? identify(track, members)
				: members[deviceId]
			return {
				deviceId,
				callsign,
				label,
				color,
				simulated: Boolean(simulated),
				source: track?.source ?? 'mesh',
				fix: track?.fix ?? null,
				fixAgeMs: track?.fixAgeMs(now) ?? null,
				contactAgeMs: track?.ageMs(now) ?? null,
				ageIsFloor: track?.ageIsFloor ?? false,
				status: track?.status(now) ?? 'no_fix',
			}
		})
}
