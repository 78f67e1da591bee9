import * as v from 'valibot'
import { latitudeField, longitudeField } from '../geo/fields.js'
import { areaOf, crossesItself } from '../geo/polygon.js'
import { countCharacters } from '../profile/characters.js'
import { colorField } from '../profile/fields.js'
import { deviceIdField, itemIdField } from '../protocol/wire-fields.js'

const MAX_TITLE_CHARACTERS = 40
export const MIN_ZONE_POINTS = 3
export const MAX_ZONE_POINTS = 200
/** One character can stack any number of accents; forty family emoji fit in this. */
const MAX_TITLE_CODE_UNITS = 640

/** An icon that a later release adds is drawn as the first. */
export const MARKER_ICONS = [
	'pin',
	'flag',
	'camp',
	'clue',
	'hazard',
	'medical',
	'water',
	'vehicle',
]

const nameField = (noun) => {
	const tooLong = `A ${noun} has at most ${MAX_TITLE_CHARACTERS} characters`
	return v.pipe(
		v.string(`Enter a ${noun}`),
		v.transform((text) => text.replace(/\s+/g, ' ').trim()),
		v.normalize('NFC'),
		v.nonEmpty(`Enter a ${noun}`),
		v.maxLength(MAX_TITLE_CODE_UNITS, tooLong),
		v.check((text) => countCharacters(text) <= MAX_TITLE_CHARACTERS, tooLong),
	)
}

export const cornersOf = (points) => points.map(([lat, lon]) => ({ lat, lon }))

export const markerTitleField = nameField('title')
export const zoneNameField = nameField('name')

const TOO_FEW_POINTS = `A zone needs at least ${MIN_ZONE_POINTS} corners`
const pointsField = v.pipe(
	v.array(v.tuple([latitudeField, longitudeField]), TOO_FEW_POINTS),
	v.minLength(MIN_ZONE_POINTS, TOO_FEW_POINTS),
	v.maxLength(MAX_ZONE_POINTS, `A zone has at most ${MAX_ZONE_POINTS} corners`),
)

/** Also refuses shapes with no clear inside. Only the author checks those, so rounding cannot split the team. */
export const zonePointsField = v.config(
	v.pipe(
		pointsField,
		v.check(
			(points) => !crossesItself(cornersOf(points)),
			'The edges of a zone cannot cross',
		),
		v.check(
			(points) => areaOf(cornersOf(points)) >= 1,
			'The corners of a zone cannot lie on one line',
		),
	),
	{ abortPipeEarly: true },
)

export const markerFields = {
	title: markerTitleField,
	icon: v.optional(v.pipe(v.string(), v.maxLength(32)), MARKER_ICONS[0]),
	lat: latitudeField,
	lon: longitudeField,
}

const zoneFields = {
	name: zoneNameField,
	points: pointsField,
	color: colorField,
	alertOnExit: v.optional(v.boolean(), false),
}

const time = v.pipe(v.number(), v.safeInteger())
const version = { id: itemIdField, updatedAt: time }

const bodyOf = (fields) =>
	v.variant('deleted', [
		v.object({ ...version, deleted: v.literal(true) }),
		v.object({
			...version,
			...fields,
			deleted: v.literal(false),
			authorId: deviceIdField,
			createdAt: time,
		}),
	])

/** By envelope kind: what a user may enter, and what teammates send. */
export const KINDS = {
	marker: {
		input: v.object(markerFields, 'A marker needs a title, a lat and a lon'),
		body: bodyOf(markerFields),
	},
	geofence: {
		input: v.object(
			{ ...zoneFields, points: zonePointsField },
			'A zone needs a name, corners and a color',
		),
		body: bodyOf(zoneFields),
	},
}
