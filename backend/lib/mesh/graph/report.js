import * as v from 'valibot'
import { pack, unpack } from '../../../../src/protocol/codec.js'
import { count, textUpTo } from '../../../../src/protocol/wire-fields.js'

const MAX_LINKS = 255
const MAX_ADDRESSES = 8
const text = textUpTo(255)
const nodeId = v.pipe(
	count,
	v.maxValue(0xffffffff),
	v.transform((number) => number.toString(16).padStart(8, '0')),
)
const link = v.pipe(
	v.tuple([
		nodeId,
		v.pipe(count, v.minValue(1)),
		v.pipe(count, v.maxValue(100)),
		count,
		v.nullable(count),
	]),
	v.transform(([to, cost, lossPct, rttMs, throughputKbps]) => ({
		to,
		cost,
		loss: lossPct / 100,
		rttMs,
		throughputKbps,
	})),
)
const schema = v.tuple([
	nodeId,
	count,
	text,
	v.pipe(v.array(text), v.maxLength(MAX_ADDRESSES)),
	v.pipe(v.array(link), v.maxLength(MAX_LINKS)),
	count,
])

/** What a node says of itself and its links. `ageMs` is how long the sender has held it. */
export const encodeReport = ({ id, version, name, addresses, links }, ageMs) =>
	pack([
		parseInt(id, 16),
		version,
		name.slice(0, 255),
		addresses.slice(0, MAX_ADDRESSES),
		links.map(({ to, cost, loss, rttMs, throughputKbps }) => [
			parseInt(to, 16),
			cost,
			Math.round(loss * 100),
			Math.round(rttMs),
			throughputKbps,
		]),
		Math.round(ageMs / 1000),
	])

/** Undefined unless the bytes are a valid report. */
export function decodeReport(bytes) {
	const { success, output } = v.safeParse(schema, unpack(bytes))
	if (!success) return undefined
	const [id, version, name, addresses, links, ageSeconds] = output
	const report = { id, version, name, addresses, links }
	return { report, ageMs: ageSeconds * 1000 }
}

/** Equal for two reports that differ only in their figures. */
export const shapeOf = ({ name, addresses, links }) =>
	JSON.stringify([name, addresses, links.map(({ to, cost }) => [to, cost])])
