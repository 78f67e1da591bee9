import * as v from 'valibot'
import { latitudeField, longitudeField } from '../geo/fields.js'

/** Receivers say "unknown" with NaN, -1 or nothing at all. */
const reading = (max) =>
	v.fallback(v.pipe(v.number(), v.minValue(0), v.maxValue(max)), null)

export const fixFields = {
	lat: latitudeField,
	lon: longitudeField,
	heading: reading(360),
	accuracy: reading(Number.MAX_VALUE),
}

export const fixField = v.object(
	{ ...fixFields, ageMs: reading(Number.MAX_SAFE_INTEGER) },
	'A position needs a lat and a lon',
)
