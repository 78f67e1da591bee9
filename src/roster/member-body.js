import * as v from 'valibot'
import { callsignField, colorField } from '../profile/fields.js'
import { count } from '../protocol/wire-fields.js'

/** The body of a `member` envelope. Of one sender's, the highest revision holds. */
export const memberBodySchema = v.pipe(
	v.tuple([callsignField, colorField, count, v.boolean()]),
	v.transform(([callsign, color, revision, simulated]) => ({
		callsign,
		color,
		revision,
		simulated,
	})),
)

export const writeMemberBody = ({ callsign, color, revision, simulated }) => [
	callsign,
	color,
	revision,
	simulated,
]
