import * as v from 'valibot'
import { statusFields } from '../../../src/nodes/status.js'
import { pack, unpack } from '../../../src/protocol/codec.js'

const NAMES = Object.keys(statusFields)
const message = v.tupleWithRest([v.number(), v.number()], v.unknown())
const status = v.object(statusFields)

/** Asks a node for its status. */
export const QUESTION = pack([])
export const isQuestion = (bytes) => Buffer.compare(bytes, QUESTION) === 0

/** `run` tells one start of a node from the next; `serial` orders the statuses of a run. */
export const encodeStatus = ({ run, serial, status }) =>
	pack([run, serial, ...NAMES.map((name) => status[name])])

/** Undefined when the bytes are no status. */
export function decodeStatus(bytes) {
	try {
		const [run, serial, ...values] = v.parse(message, unpack(bytes))
		const named = NAMES.map((name, index) => [name, values[index]])
		return { run, serial, status: v.parse(status, Object.fromEntries(named)) }
	} catch {
		return undefined
	}
}
