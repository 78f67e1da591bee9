import * as v from 'valibot'
import { countCharacters } from '../profile/characters.js'

export const MAX_MESSAGE_CHARACTERS = 1000
export const MAX_QUICK_REPLY_CHARACTERS = 60
/** One character can stack any number of accents. The longest emoji takes 15 code units. */
const CODE_UNITS_PER_CHARACTER = 16
export const MAX_MESSAGE_CODE_UNITS =
	MAX_MESSAGE_CHARACTERS * CODE_UNITS_PER_CHARACTER

function limitedText(what, limit) {
	const tooLong = `A ${what} has at most ${limit.toLocaleString('en-US')} characters`
	return v.pipe(
		v.string(`A ${what} is text`),
		v.maxLength(limit * CODE_UNITS_PER_CHARACTER, tooLong),
		v.check(
			(text) => text.length <= limit || countCharacters(text) <= limit,
			tooLong,
		),
	)
}

export const captionField = limitedText('message', MAX_MESSAGE_CHARACTERS)

export const messageField = v.pipe(
	captionField,
	v.regex(/\S/, 'A message cannot be empty'),
)

export const quickReplyField = v.pipe(
	v.string('Enter the reply'),
	v.trim(),
	v.nonEmpty('Enter the reply'),
	limitedText('quick reply', MAX_QUICK_REPLY_CHARACTERS),
)
