import { isDeepStrictEqual } from 'node:util'
import { distance } from '../../../src/geo/sphere.js'
import { LOW_BATTERY_PCT } from '../../../src/nodes/status.js'

/** Each is above the jitter of its reading. */
const WORTH_TELLING = {
	batteryPct: 2,
	batteryVolts: 0.25,
	rssiDbm: 6,
	storageFreeMb: 50,
}
const MOVED_METRES = 25
const STATES = ['gps', 'halow', 'charging']
const COUNTS = ['gpsDropped', 'loraDropped', 'loraUnsent', 'takDropped']
const READINGS = [
	...Object.keys(WORTH_TELLING),
	...STATES,
	...COUNTS,
	'lat',
	'lon',
]

/** Whether a setting or a bridge has changed: someone is waiting to see that. */
export const settingsChanged = (before, after) =>
	Object.keys(after).some(
		(name) =>
			!READINGS.includes(name) && !isDeepStrictEqual(before[name], after[name]),
	)

export function readingsChanged(before, after) {
	const drifted = ([name, step]) =>
		(before[name] === null) !== (after[name] === null) ||
		Math.abs(before[name] - after[name]) >= step
	const isLow = ({ batteryPct }) => batteryPct <= LOW_BATTERY_PCT
	return (
		[...STATES, ...COUNTS].some((name) => before[name] !== after[name]) ||
		Object.entries(WORTH_TELLING).some(drifted) ||
		isLow(before) !== isLow(after) ||
		(after.gps === 'fix' && distance(before, after) >= MOVED_METRES)
	)
}
