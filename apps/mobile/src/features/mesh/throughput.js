/** The light theme's warning colour is a brown, too like its red on a thin line. */
const AMBER = '#BF7A00'

/** Fastest first. Under 150 kbit/s, voice and a photo no longer fit on a link together. */
export const THROUGHPUT_BANDS = [
	{
		fromKbps: 1000,
		color: 'success',
		width: 9,
		name: 'Good',
		range: '1 Mbit/s and up',
	},
	{
		fromKbps: 150,
		color: AMBER,
		width: 6,
		name: 'Fair',
		range: '150 kbit/s and up',
	},
	{ fromKbps: 0, color: 'danger', width: 4, name: 'Weak', range: 'slower' },
	{ color: 'muted', width: 4, name: 'Not measured' },
]

export const strokeOf = ({ color, width }, colors) => ({
	color: colors[color] ?? color,
	width,
})

const bandOf = (kbps) =>
	kbps === null
		? THROUGHPUT_BANDS.at(-1)
		: THROUGHPUT_BANDS.find(({ fromKbps }) => kbps >= fromKbps)

function formatThroughput(kbps) {
	if (kbps === null) return 'Not measured'
	return kbps < 1000 ? `${kbps} kbit/s` : `${kbps / 1000} Mbit/s`
}

/** The links whose two ends are among `nodes`, each with those nodes, its stroke and its label. */
export function describeLinks(nodes, links, colors) {
	const byId = new Map(nodes.map((node) => [node.id, node]))
	return links
		.map(({ fromNodeId, toNodeId, throughputKbps }) => ({
			id: `${fromNodeId}-${toNodeId}`,
			from: byId.get(fromNodeId),
			to: byId.get(toNodeId),
			throughputKbps,
			...strokeOf(bandOf(throughputKbps), colors),
			label: formatThroughput(throughputKbps),
		}))
		.filter(({ from, to }) => from && to)
}
