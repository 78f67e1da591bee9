import { LOW_BATTERY_PCT, LOW_STORAGE_MB, statusFields } from './status.js'

const NO_STATUS = Object.fromEntries(
	Object.keys(statusFields).map((name) => [name, null]),
)

/** A snapshot's entry as the Node that screens and scripts read. Null means unknown. */
export function viewOfNode({ silentMs, status, ...entry }, now) {
	const { gps, halow, ...reported } = status ?? NO_STATUS
	const { batteryPct, charging, loraState, storageFreeMb } = reported
	const storage = storageFreeMb < LOW_STORAGE_MB ? 'low' : 'ok'
	return {
		...entry,
		...reported,
		online: entry.hops !== null,
		lastSeen: now - silentMs,
		lowBattery:
			batteryPct !== null && batteryPct <= LOW_BATTERY_PCT && !charging,
		hwStatus: {
			gps,
			lora: loraState,
			halow,
			storage: storageFreeMb === null ? null : storage,
		},
	}
}

/** The phone's own node, then the nearest, then the silent ones. */
export const byDistance = (a, b) =>
	(a.hops ?? Number.MAX_SAFE_INTEGER) - (b.hops ?? Number.MAX_SAFE_INTEGER) ||
	a.name.localeCompare(b.name)
