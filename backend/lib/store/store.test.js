import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HISTORY_MS } from '../../../src/protocol/limits.js'
import { World } from '../../../testing/simulation/world.js'
import {
	blob,
	envelope,
	envelopes,
	heldBy,
	SENDER,
	sorted,
} from './test-helpers.js'

const DAY_MS = 24 * 60 * 60 * 1000
const SWEEP_MS = 61_000
const READER = 'b2'.repeat(8)
const CAP = 1024 * 1024
const capped = { options: { maxStoreBytes: CAP } }

/** Restarts a node as if it had been running for `ms` more, and lets it sweep. */
async function runFor(world, index, ms) {
	const { meta } = world.nodes[index]
	meta.set('runningMs', (meta.get('runningMs') ?? 0) + ms)
	await world.stopNode(index)
	await world.startNode(index)
	await world.clock.advance(SWEEP_MS)
	return world.nodes[index]
}

/** Adds large envelopes until the node refuses one. Returns those it took. */
function fill(node) {
	const taken = []
	assert.throws(
		() => {
			while (taken.length < 1000) {
				const bytes = envelope({ size: 20_000 })
				node.envelopes.add([bytes])
				taken.push(bytes)
			}
		},
		{ code: 'node_full' },
	)
	return taken
}

const usedBytes = ({ db }) => {
	const read = (name) => db.pragma(name, { simple: true })
	return (read('page_count') - read('freelist_count')) * read('page_size')
}

test('envelopes are kept once each, and can be found by kind', async (t) => {
	const { envelopes: store } = (await World.start(t)).nodes[0]
	const [first, second] = envelopes(2)
	const member = envelope({ kind: 'member' })
	const rows = store.add([first, first, member, second, Uint8Array.of(1, 2)])
	assert.deepEqual(
		rows.map(({ bytes }) => bytes),
		[first, member, second],
	)
	assert.deepEqual(store.add([second]), [])
	assert.deepEqual(store.ofKind('member'), [rows[1]])
	assert.equal(store.newestId(['msg', 'lora_text']), rows[2].id)
	assert.equal(store.newestId(['marker']), undefined)
})

test('messages and photos last 30 days of running time, whatever the date, and markers stay', async (t) => {
	const world = await World.start(t)
	const [message, marker] = [envelope(), envelope({ kind: 'marker' })]
	const photo = blob(9000)
	world.nodes[0].envelopes.add([message, marker])
	world.nodes[0].bulk.blobs.write(photo)

	world.clock.setNow(world.clock.now() + 100 * HISTORY_MS)
	let node = await runFor(world, 0, HISTORY_MS - DAY_MS)
	assert.deepEqual(heldBy(node), sorted([message, marker]))
	assert.equal(node.bulk.blobs.status(photo.id).complete, true)

	node = await runFor(world, 0, DAY_MS)
	assert.deepEqual(heldBy(node), sorted([marker]))
	assert.equal(node.bulk.blobs.status(photo.id), undefined)
})

test('what has expired does not come back from a neighbour or a phone', async (t) => {
	const world = await World.start(t, { pairs: [[0, 1]] })
	const [message, photo] = [envelope(), blob(9000)]
	world.nodes[0].envelopes.add([message])
	world.nodes[0].bulk.blobs.write(photo)
	await world.advanceUntil(
		() => world.nodes[1].bulk.blobs.status(photo.id)?.complete,
	)
	await runFor(world, 0, HISTORY_MS)
	const node = await runFor(world, 0, 0)
	assert.deepEqual(node.envelopes.add([message]), [])
	assert.equal(node.bulk.blobs.write(photo).complete, true)
	assert.deepEqual(heldBy(node), [])
	assert.equal(node.bulk.blobs.status(photo.id), undefined)
	assert.deepEqual(heldBy(world.nodes[1]), sorted([message]))
})

test('history that reaches a node late keeps its age', async (t) => {
	const world = await World.start(t, { pairs: [[0, 1]] })
	await world.stopNode(1)
	world.nodes[0].envelopes.add([envelope()])
	await runFor(world, 0, HISTORY_MS - DAY_MS)
	const late = await world.startNode(1)
	await world.advanceUntil(() => heldBy(late).length === 1)
	assert.deepEqual(heldBy(await runFor(world, 1, DAY_MS)), [])
})

test('the cap refuses new items rather than evict what no one else has', async (t) => {
	const [node] = (await World.start(t, capped)).nodes
	const photo = blob(100_000)
	node.bulk.blobs.write(photo)
	const taken = fill(node)
	node.envelopes.markReceived(SENDER, node.envelopes.head)
	node.bulk.blobs.markReceived(photo.id, SENDER)

	assert.deepEqual(fill(node), [])
	assert.throws(() => node.bulk.blobs.write(blob(50_000)), {
		code: 'node_full',
	})
	assert.deepEqual(heldBy(node), sorted(taken))
	assert.equal(node.bulk.blobs.status(photo.id).complete, true)
})

test('the cap evicts just what a teammate has stored, and no marker', async (t) => {
	const [node] = (await World.start(t, capped)).nodes
	const marker = envelope({ kind: 'marker' })
	const photo = blob(100_000)
	node.envelopes.add([marker])
	node.bulk.blobs.write(photo)
	const early = fill(node)
	node.envelopes.markReceived(READER, 1 + 10)
	node.bulk.blobs.markReceived(photo.id, READER)

	const late = fill(node)
	assert.deepEqual(heldBy(node), sorted([marker, ...early.slice(10), ...late]))
	assert.equal(node.bulk.blobs.status(photo.id), undefined)
	assert.ok(late.length >= 10)
})

test('a capped node keeps working once a neighbour has its history, and a late one gets the rest', async (t) => {
	const pairs = [
		[0, 1],
		[0, 2],
	]
	const world = await World.start(t, { pairs })
	await world.stopNode(2)
	await world.stopNode(0)
	const node = await world.startNode(0, capped)
	const sent = []
	while (sent.length < 150) {
		sent.push(envelope({ size: 20_000 }))
		const [{ key }] = node.envelopes.add([sent.at(-1)])
		await world.advanceUntil(() => world.nodes[1].envelopes.has(key))
	}
	assert.deepEqual(heldBy(world.nodes[1]), sorted(sent))
	assert.ok(usedBytes(node) <= CAP + 8192)
	const kept = heldBy(node)
	assert.deepEqual(kept, sorted(sent.slice(-kept.length)))

	const late = await world.startNode(2)
	await world.advanceUntil(() => late.envelopes.head === kept.length)
	assert.deepEqual(heldBy(late), kept)
	assert.deepEqual(world.errors, [])
})

test('a segment whose start every neighbour has evicted still yields its end', async (t) => {
	const world = await World.start(t, { pairs: [[0, 1]] })
	await world.stopNode(1)
	const { envelopes: store } = world.nodes[0]
	const [evicted, kept] = [envelopes(3), envelopes(2)]
	store.add([...evicted, ...kept])
	store.history.log.drop(store.history.segments.oldestFirst()[0], 3)
	const late = await world.startNode(1)
	await world.advanceUntil(() => late.envelopes.head === 2)
	assert.deepEqual(heldBy(late), sorted(kept))
})

test('a full disk refuses a message without a tick, and takes it once there is room', async (t) => {
	const world = await World.start(t)
	const [node] = world.nodes
	const { client } = await world.addPhone(0)
	const notices = []
	client.events.on('notice', ({ text }) => notices.push(text))
	await world.clock.advance(2000)
	node.db.pragma('max_page_count = 1')
	const stateOf = async (id) => (await client.chat.get(id)).state

	const id = await client.chat.send('👩‍🚒'.repeat(1000))
	await world.advanceUntil(async () => (await stateOf(id)) !== 'queued')
	assert.equal(await stateOf(id), 'failed')
	assert.deepEqual(notices, ['Node node-0 is full: its disk is full'])
	assert.deepEqual(node.envelopes.ofKind('msg'), [])

	node.db.pragma('max_page_count = 100000')
	await world.advanceUntil(async () => (await stateOf(id)) === 'sent')
	assert.equal(node.envelopes.ofKind('msg').length, 1)
})

test('a write that failed is not taken for something that a neighbour has', async (t) => {
	const [{ envelopes: store, db }] = (await World.start(t)).nodes
	const { segments } = store.history
	store.add([envelope()])
	const atNeighbour = segments.digests.current
	store.add([envelope()])
	const held = segments.digests.current
	// Fails at the commit, as a full disk does.
	db.exec(`CREATE TABLE doomed (id REFERENCES segments DEFERRABLE INITIALLY DEFERRED);
		CREATE TRIGGER doom AFTER INSERT ON entries BEGIN INSERT INTO doomed VALUES (-1); END`)
	assert.throws(() => store.add([envelope()]))

	assert.equal(segments.digests.current, held)
	segments.markAllShared(segments.digests.versionOf(atNeighbour) ?? 0)
	assert.notEqual(segments.oldestFirst()[0].unshared, null)
})

test('a full node still relays new messages, and fetches them when it has room', async (t) => {
	const pairs = [
		[0, 1],
		[1, 2],
	]
	const world = await World.start(t, { pairs })
	await world.stopNode(1)
	await world.startNode(1, { options: { maxStoreBytes: 1 } })
	await world.clock.advance(6000)
	const message = envelope()
	world.nodes[0].envelopes.add([message])
	await world.advanceUntil(() => world.nodes[2].envelopes.head === 1)
	assert.deepEqual(heldBy(world.nodes[1]), [])

	await world.stopNode(1)
	const relay = await world.startNode(1)
	await world.advanceUntil(() => relay.envelopes.head === 1)
	assert.deepEqual(heldBy(relay), sorted([message]))
})
