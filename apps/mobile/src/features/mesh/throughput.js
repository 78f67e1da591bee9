/** Fastest first. Under 150 kbit/s, voice and a photo no longer fit on a link together. */
export const THROUGHPUT_BANDS = [
	{ fromKbps: 1000, color: 'success', label: 'Good: 1 Mbit/s and up' },
	{ fromKbps: 150, color: 'warning', label: 'Fair: 150 kbit/s and up' },
	{ fromKbps: 0, color: 'danger', label: 'Weak: slower' },
	{ color: 'muted', label: 'Not measured' },
]

export const bandOf = (kbps) =>
	kbps === null
		? THROUGHPUT_BANDS.at(-1)
		: THROUGHPUT_BANDS.find(({ fromKbps }) => kbps >= fromKbps)

export function formatThroughput(kbps) {
	if (kbps === null) return 'Not measured'
	return kbps < 1000 ? `${kbps} kbit/s` : `${kbps / 1000} Mbit/s`
}

/** The links whose two ends are among `nodes`, each with those nodes, its colour token and its label. */
export function describeLinks(nodes, links) {
	const byId = new Map(nodes.map((node) => [node.id, node]))
	return links
		.map(({ fromNodeId, toNodeId, throughputKbps }) => ({
			id: `${fromNodeId}-${toNodeId}`,
			from: byId.get(fromNodeId),
			to: byId.get(toNodeId),
			throughputKbps,
			color: bandOf(throughputKbps).color,
			label: formatThroughput(throughputKbps),
		}))
		.filter(({ from, to }) => from && to)
}
