/**
 * The neighbours that must hear from this node of what it got from `source`. Those in range of the
 * source hear from the source itself, which saves most announcements in a dense mesh. With no
 * source, it is all of them.
 */
export function audienceAfter(mesh, source) {
	const inRange = mesh
		.graph()
		.links.filter(({ from }) => from === source)
		.map(({ to }) => to)
	const relayed = source ? mesh.relayTargets(source) : []
	return mesh
		.neighbours()
		.map(({ id }) => id)
		.filter((id) => id !== source)
		.filter((id) => relayed.includes(id) || !inRange.includes(id))
}
