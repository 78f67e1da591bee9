import { formatAge } from '@core/geo/age'

export const UNKNOWN = 'unknown'

export function describeReach({ hops, lastSeen }, now) {
	if (hops === null) return `Last seen ${formatAge(now - lastSeen)}`
	if (hops === 0) return 'Your node'
	return hops === 1 ? '1 hop' : `${hops} hops`
}

export const describeSignal = ({ rssiDbm }) =>
	rssiDbm === null ? UNKNOWN : `${rssiDbm} dBm`

export function describeBattery({ batteryPct, batteryVolts, charging }) {
	const volts = batteryVolts === null ? UNKNOWN : `${batteryVolts.toFixed(1)} V`
	const level = batteryPct === null ? volts : `${batteryPct}%`
	return charging ? `${level}, charging` : level
}

export function describeStorage({ storageFreeMb: mb }) {
	if (mb === null) return UNKNOWN
	return mb < 1000 ? `${mb} MB free` : `${(mb / 1000).toFixed(1)} GB free`
}

const PARTS = {
	halow: {
		name: 'Radio',
		linked: ['linked', 'success'],
		alone: ['alone', 'warning'],
	},
	gps: { name: 'GPS', fix: ['fix', 'success'], no_fix: ['no fix', 'warning'] },
	lora: {
		name: 'LoRa',
		off: ['off', 'neutral'],
		ready: ['on', 'success'],
		dark: ['dark', 'neutral'],
		applying: ['starting', 'neutral'],
		needs_key: ['paused', 'warning'],
		no_radio: ['missing', 'warning'],
		searching: ['missing', 'warning'],
		not_silent: ['not silent', 'warning'],
		no_region: ['fault', 'danger'],
		refused: ['fault', 'danger'],
	},
	storage: { name: 'Disk', ok: ['OK', 'success'], low: ['low', 'danger'] },
}

/** A chip for each part. A silent node's are grey, since they are its last word and no more. */
export function hardwareChips({ hwStatus, privacyMode, online }) {
	const isDark = hwStatus.lora === 'ready' && privacyMode === 'dark'
	const states = isDark ? { ...hwStatus, lora: 'dark' } : hwStatus
	return Object.entries(PARTS).map(([part, { name, ...words }]) => {
		const [word, tone] = words[states[part]] ?? [UNKNOWN, 'neutral']
		return { part, label: `${name} ${word}`, tone: online ? tone : 'neutral' }
	})
}
