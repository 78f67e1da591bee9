import * as v from 'valibot'
import { UserError } from '../errors.js'
import { countCharacters } from './characters.js'

export const MAX_CALLSIGN_CHARACTERS = 12
export const MIN_PASSPHRASE_CHARACTERS = 8
export const TRAIL_MINUTES_CHOICES = [5, 15, 30, 60, 120]

/** Each carries white text at 4.5:1. None is grey, which marks an old fix. */
export const TEAM_COLORS = [
	{ name: 'Blue', hex: '#1565E0' },
	{ name: 'Red', hex: '#D32330' },
	{ name: 'Green', hex: '#12833F' },
	{ name: 'Orange', hex: '#C2510A' },
	{ name: 'Purple', hex: '#7B3FE4' },
	{ name: 'Teal', hex: '#067F8C' },
	{ name: 'Pink', hex: '#CC1F7D' },
	{ name: 'Olive', hex: '#75750A' },
]

// Control characters, line separators, and marks that reorder the text around them.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\u0000-\u001f\u007f-\u009f\u2028-\u202e\u2066-\u2069]/
const VISIBLE = /[^\s\u200b-\u200f\u2060]/
// One character can stack any number of accents; twelve family emoji fit in this.
const MAX_CALLSIGN_CODE_UNITS = 192
const CALLSIGN_TOO_LONG = `A callsign has at most ${MAX_CALLSIGN_CHARACTERS} characters`

export const callsignField = v.pipe(
	v.string('Enter a callsign'),
	v.trim(),
	v.normalize('NFC'),
	v.regex(VISIBLE, 'Enter a callsign'),
	v.maxLength(MAX_CALLSIGN_CODE_UNITS, CALLSIGN_TOO_LONG),
	v.check(
		(text) => countCharacters(text) <= MAX_CALLSIGN_CHARACTERS,
		CALLSIGN_TOO_LONG,
	),
	v.check(
		(text) => !UNPRINTABLE.test(text),
		'A callsign cannot hold line breaks or control characters',
	),
)

export const colorField = v.pipe(
	v.string('Choose a color'),
	v.regex(/^#[\da-f]{6}$/i, 'A color is written like #1565E0'),
	v.toUpperCase(),
)

export const passphraseField = v.pipe(
	v.string('Enter the team passphrase'),
	v.normalize('NFKC'),
	v.trim(),
	v.check(
		(text) => countCharacters(text) >= MIN_PASSPHRASE_CHARACTERS,
		`The passphrase needs at least ${MIN_PASSPHRASE_CHARACTERS} characters`,
	),
)

export const unitsField = v.picklist(
	['metric', 'imperial'],
	'Units are metric or imperial',
)

const TRAIL_RANGE = `A trail is 1 to ${TRAIL_MINUTES_CHOICES.at(-1)} minutes long`
export const trailMinutesField = v.pipe(
	v.number(TRAIL_RANGE),
	v.integer(TRAIL_RANGE),
	v.minValue(1, TRAIL_RANGE),
	v.maxValue(TRAIL_MINUTES_CHOICES.at(-1), TRAIL_RANGE),
)

/** The message to show beside a field, or undefined when the value is fine. */
export function fieldProblem(field, value) {
	return v.safeParse(field, value).issues?.[0].message
}

/** The cleaned value, or a UserError with the field's message. */
export function parseField(field, value) {
	const { issues, output } = v.safeParse(field, value)
	if (issues) throw new UserError('invalid_field', issues[0].message)
	return output
}
