import * as v from 'valibot'
import { bytesOf, count, textUpTo } from '../protocol/wire-fields.js'
import { settingFields } from './settings.js'

/** Leaves time to walk to a node with a fresh battery. */
export const LOW_BATTERY_PCT = 20
export const LOW_STORAGE_MB = 100

/** Null means unknown, and so does a value that only a later release understands. */
const reading = (schema) => v.fallback(v.nullable(schema), null)
const between = (min, max) =>
	reading(v.pipe(v.number(), v.minValue(min), v.maxValue(max)))
const oneOf = (...values) => reading(v.picklist(values))
const shortText = reading(textUpTo(64))

/** What a node says of itself. Between nodes the values travel in this order, so add at the end. */
export const statusFields = {
	...settingFields,
	settingsRevision: v.number(),
	grantKey: bytesOf(32),
	simulated: v.boolean(),
	gps: oneOf('fix', 'no_fix'),
	lat: between(-90, 90),
	lon: between(-180, 180),
	halow: oneOf('linked', 'alone'),
	rssiDbm: between(-200, 0),
	batteryPct: between(0, 100),
	batteryVolts: between(0, 100),
	charging: reading(v.boolean()),
	storageFreeMb: reading(count),
	loraState: oneOf(
		'off',
		'no_radio',
		'needs_key',
		'searching',
		'applying',
		'ready',
		'refused',
		'no_region',
		'not_silent',
	),
	radioId: shortText,
	takState: oneOf(
		'off',
		'no_address',
		'needs_key',
		'applying',
		'ready',
		'failed',
	),
	takAddress: shortText,
	gpsDropped: reading(count),
	loraDropped: reading(count),
	loraUnsent: reading(count),
	takDropped: reading(count),
}
