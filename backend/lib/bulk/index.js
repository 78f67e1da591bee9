import { Answerer } from './answerer.js'
import { Asker } from './asker.js'
import { Blobs } from './blobs.js'
import { messages } from './messages.js'

const CHANNEL = 'bulk'

/** Large transfers: blobs, which replication spreads to every node, and requests to one far node. */
export async function createBulk({
	mesh,
	envelopes,
	team,
	clock,
	crypto,
	log,
}) {
	const send = (nodeId, name, fields, options) =>
		mesh.sendTo(nodeId, CHANNEL, messages.encode(name, fields), options)
	const answerer = new Answerer({ send, clock, crypto, log })
	const askers = new Map()
	// A far node may still hold answers to requests from before this start.
	let lastId = Buffer.from(crypto.randomBytes(4)).readUInt32BE()

	function askerOf(nodeId) {
		if (!askers.has(nodeId)) {
			const asker = new Asker({
				send: (name, fields) => send(nodeId, name, fields),
				clock,
				nextId: () => ++lastId,
			})
			askers.set(nodeId, asker)
		}
		return askers.get(nodeId)
	}

	mesh.onMessage(CHANNEL, (bytes, { origin }) => {
		const message = messages.decode(bytes)
		if (message?.name === 'pull') answerer.pull(origin, message)
		else if (message?.name === 'done') answerer.done(origin, message)
		else if (message) askers.get(origin)?.receive(message)
	})

	return {
		blobs: new Blobs({ store: envelopes.history.blobs, team }),
		serve: (topic, handler) => answerer.serve(topic, handler),
		request: (nodeId, ...request) => askerOf(nodeId).request(...request),
		close() {
			for (const asker of askers.values()) asker.failAll()
		},
	}
}
