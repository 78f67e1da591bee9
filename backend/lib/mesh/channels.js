/** A channel's place in this list is its number on the wire, so only append. */
const CHANNELS = [
	'padding',
	'link_report',
	'positions',
	'voice',
	'floor',
	'ping',
	'node_status',
	'key_notice',
	'layers',
	'photos',
	'replication',
	'bulk',
	'roaming',
	'goodbye',
]

export function channelNumber(name) {
	const number = CHANNELS.indexOf(name)
	if (number < 0) throw new RangeError(`Unknown mesh channel "${name}"`)
	return number
}

export const channelName = (number) => CHANNELS[number]
