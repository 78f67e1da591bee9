import * as Y from 'yjs'

/*
 * Each segment of envelopes is a Yjs document with one array and one writer, whose client id is the
 * segment's id. Such a document is fully determined by its rows in SQLite, so it is built only for
 * as long as it takes to encode an update, and history takes no memory.
 */
const ARRAY = ''

/** The Yjs update that appends `envelopes` at `position` of a segment. */
export function encodeUpdate({ segment, position, envelopes }) {
	const doc = new Y.Doc({ guid: ARRAY })
	doc.clientID = segment
	// The receiver's state vector cuts off the earlier positions, so their content does not matter.
	const earlier = new Array(position).fill(null)
	// Yjs takes a plain Uint8Array, but not a Buffer.
	const added = envelopes.map((bytes) => new Uint8Array(bytes))
	doc.getArray(ARRAY).push([...earlier, ...added])
	return Y.encodeStateAsUpdate(doc, encodeStateVector([[segment, position]]))
}

/**
 * Reads the envelopes out of an update without applying it: a document would hide them until all
 * earlier ones had arrived.
 */
export function decodeUpdate(update) {
	const { structs } = Y.decodeUpdate(update)
	const { client: segment, clock: position } = structs[0]?.id ?? {}
	const isRun = structs.every(
		({ id, content }, index) =>
			content instanceof Y.ContentBinary &&
			id.client === segment &&
			id.clock === position + index,
	)
	if (!isRun) throw new Error('not a run of envelopes')
	const envelopes = structs.map(({ content }) => content.content)
	return { segment, position, envelopes }
}

/** Takes [segment, length] pairs. */
export const encodeStateVector = (pairs) => Y.encodeStateVector(new Map(pairs))
export const decodeStateVector = Y.decodeStateVector
