import * as v from 'valibot'
import { pack, unpack } from '../../../src/protocol/codec.js'
import { count } from '../../../src/protocol/wire-fields.js'

export const countUpTo = (max) => v.pipe(count, v.maxValue(max))

/**
 * A codec for `{ name: { field: schema } }`. Names do not travel: a message is a MessagePack array
 * of its index in the table and its fields in order, so both may only ever be appended to.
 */
export function messageTable(table) {
	const names = Object.keys(table)
	const schemas = names.map((name) => v.object(table[name]))
	return {
		encode(name, fields) {
			const values = Object.keys(table[name]).map((field) => fields[field])
			return pack([names.indexOf(name), ...values])
		},

		/** Returns `{ name, ...fields }`, or undefined for a message that is damaged or unknown. */
		decode(message) {
			try {
				const [index, ...values] = unpack(message)
				const name = names[index]
				const entries = Object.keys(table[name]).map((field, at) => [
					field,
					values[at],
				])
				return { ...v.parse(schemas[index], Object.fromEntries(entries)), name }
			} catch {
				return undefined
			}
		},
	}
}
