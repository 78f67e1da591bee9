import * as v from 'valibot'
import { ProtocolError } from '../errors.js'
import { unpack } from './codec.js'
import { count, textUpTo } from './wire-fields.js'

/** A frame is `[event, fields]`, with a third number on a request and on its answer. */
const frameSchema = v.tuple([textUpTo(40), v.unknown(), v.optional(count)])

export const failureSchema = v.object({ code: v.string(), message: v.string() })

export function readFrame(bytes) {
	const { success, output } = v.safeParse(frameSchema, unpack(bytes))
	if (!success) throw new ProtocolError('A frame is malformed')
	return output
}

/** Names the field and never its value, which may be private. */
export function readFields(schema, event, fields) {
	const { issues, output } = v.safeParse(schema, fields, { abortEarly: true })
	if (!issues) return output
	const field = issues[0].path?.[0].key ?? 'fields'
	throw new ProtocolError(`Event ${event} has a bad value for ${field}`)
}
