import { formatAge, formatDuration } from '@core/geo/age'
import { STILL_INTERVAL_MS } from '@core/positions/rules'
import { SOURCE_NAMES } from '@core/scene/dot-looks'

const ageText = (ms, isFloor) =>
	isFloor ? `at least ${formatDuration(ms)} ago` : formatAge(ms)

/** How far a teammate's dot can be trusted, in one line, or in two once the fix is older than the contact. */
export function describeAges({ fixAgeMs, contactAgeMs, ageIsFloor }) {
	if (contactAgeMs === null) return ['No position yet']
	const heard = `Phone heard ${ageText(contactAgeMs, ageIsFloor)}`
	if (fixAgeMs === null) return ['No GPS fix', heard]
	const seen = `Last seen ${ageText(fixAgeMs, ageIsFloor)}`
	return fixAgeMs - contactAgeMs > STILL_INTERVAL_MS ? [seen, heard] : [seen]
}

export const originOf = ({ simulated, source }) =>
	simulated ? 'Simulated' : SOURCE_NAMES[source]
