import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import * as Y from 'yjs'
import { fuzzOptions } from '../../../testing/fuzz.js'
import { World } from '../../../testing/simulation/world.js'
import { messages as bulkMessages } from '../bulk/messages.js'
import { MAX_SEGMENT_ID } from '../store/segments.js'
import { blob, envelope, envelopes, sorted } from '../store/test-helpers.js'
import { messages } from './messages.js'
import { decodeUpdate, encodeUpdate } from './updates.js'

const runs = fc.array(
	fc.array(fc.uint8Array(), { minLength: 1, maxLength: 5 }),
	{
		minLength: 1,
		maxLength: 5,
	},
)

test('a segment’s updates, in any order, give a plain Yjs document the same envelopes', () => {
	const segments = fc.integer({ min: 0, max: MAX_SEGMENT_ID })
	const property = fc.property(segments, runs, (segment, lists) => {
		let position = 0
		const updates = lists.map((list) => {
			const entries = { segment, position, envelopes: list }
			position += list.length
			assert.deepEqual(decodeUpdate(encodeUpdate(entries)), entries)
			return encodeUpdate(entries)
		})
		const doc = new Y.Doc()
		for (const update of updates.reverse()) Y.applyUpdate(doc, update)
		assert.deepEqual(doc.getArray('').toArray(), lists.flat())
	})
	fc.assert(property, fuzzOptions)
})

test('any bytes decode to a message or to nothing', () => {
	const property = fc.property(fc.uint8Array(), (bytes) => {
		for (const table of [messages, bulkMessages]) {
			const message = table.decode(bytes)
			assert.ok(message === undefined || typeof message.name === 'string')
		}
	})
	fc.assert(property, fuzzOptions)
})

test('real messages, damaged or replayed, raise no error and stop nothing', async (t) => {
	const world = await World.start(t, { pairs: [[0, 1]] })
	const [near, far] = world.nodes
	const { sendToNeighbour } = near.mesh
	const captured = []
	for (const { mesh } of world.nodes) {
		mesh.sendToNeighbour = (...message) => {
			if (message[1] === 'replication') captured.push(message[2])
			return sendToNeighbour.apply(mesh, message)
		}
	}
	for (const { envelopes: store, bulk } of world.nodes) {
		store.add(envelopes(3))
		bulk.blobs.write(blob(4100))
	}
	await world.clock.advance(6000)
	near.envelopes.add([envelope()])
	const samples = captured.splice(0)

	const damage = fc.array(fc.tuple(fc.nat(70), fc.nat(255)), { maxLength: 3 })
	const property = fc.asyncProperty(
		fc.constantFrom(...samples),
		damage,
		async (sample, changes) => {
			const bytes = Uint8Array.from(sample)
			for (const [at, value] of changes) bytes[at % bytes.length] = value
			near.mesh.sendToNeighbour(far.mesh.nodeId, 'replication', bytes)
			await world.clock.advance(20)
			assert.deepEqual(world.errors, [])
		},
	)
	await fc.assert(property, fuzzOptions)

	const marker = envelope({ kind: 'marker' })
	const [{ key }] = near.envelopes.add([marker])
	await world.advanceUntil(() => far.envelopes.has(key))
	const last = far.envelopes.ofKind('marker').at(-1)
	assert.deepEqual(sorted([last.bytes]), sorted([marker]))
})
