import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { test } from 'node:test'
import { UserError } from '../../../src/errors.js'
import { World } from '../../../testing/simulation/world.js'
import { blob } from '../store/test-helpers.js'

const CHAIN = [
	[0, 1],
	[1, 2],
]
const SLOW = { kbps: 150, delayMs: 5 }

async function linked(t, conditions) {
	const world = await World.start(t, { pairs: CHAIN, conditions })
	await world.clock.advance(6000)
	return world
}

const haveAt = (node, { id }) => node.bulk.blobs.status(id)?.have ?? 0

async function untilWhole(world, index, photo) {
	const node = world.nodes[index]
	await world.advanceUntil(() => haveAt(node, photo) === photo.size)
	assert.ok(photo.bytes.equals(node.bulk.blobs.read(photo.id, 0, Infinity)))
	assert.deepEqual(world.errors, [])
}

async function settled(world, promise) {
	let outcome
	promise.then(
		(bytes) => (outcome = { bytes }),
		(error) => (outcome = { error }),
	)
	await world.advanceUntil(() => outcome)
	return outcome
}

test('an upload resumes from what the node has, and can be read as it grows', async (t) => {
	const { blobs } = (await World.start(t)).nodes[0].bulk
	const photo = blob(10_000)
	const part = (from, to) =>
		blobs.write({
			...photo,
			offset: from,
			bytes: photo.bytes.subarray(from, to),
		})
	const progress = []
	blobs.on('progress', ({ have, complete }) => progress.push([have, complete]))

	assert.equal(blobs.status(photo.id), undefined)
	assert.equal(part(0, 3000).have, 3000)
	assert.equal(part(5000, 6000).have, 3000)
	assert.equal(blobs.read(photo.id, 2000, 5000).length, 1000)
	assert.deepEqual(part(2000), { size: 10_000, have: 10_000, complete: true })
	assert.deepEqual(progress, [
		[3000, false],
		[10_000, true],
	])
	const range = blobs.read(photo.id, 3999, 4002)
	assert.ok(photo.bytes.subarray(3999, 8001).equals(range))
})

test('a damaged or oversized upload is refused, and nothing of it spreads', async (t) => {
	const world = await linked(t)
	const { blobs } = world.nodes[0].bulk
	const photo = blob(20_000)
	blobs.write({ ...photo, bytes: randomBytes(12_000) })
	await world.clock.advance(1000)
	const rest = { ...photo, offset: 12_000, bytes: photo.bytes.subarray(12_000) }
	assert.throws(() => blobs.write(rest), { code: 'blob_damaged' })
	assert.throws(() => blobs.write(blob(400_001)), { code: 'blob_too_large' })
	assert.deepEqual(
		world.nodes.map((node) => haveAt(node, photo)),
		[0, 0, 0],
	)
	blobs.write(photo)
	await untilWhole(world, 2, photo)
})

test('a blob is passed on while it arrives, and resumes after a power cut', async (t) => {
	const world = await linked(t, SLOW)
	const photo = blob(100_000)
	world.nodes[0].bulk.blobs.write(photo)
	await world.advanceUntil(() => haveAt(world.nodes[2], photo) > 40_000)
	const atRelay = haveAt(world.nodes[1], photo)
	assert.ok(atRelay < photo.size)

	await world.stopNode(1)
	await world.clock.advance(3000)
	world.link(0, 1).resetCounters()
	await world.startNode(1)
	await untilWhole(world, 2, photo)
	const sentAgain = world.link(0, 1).counters.forward.bytes
	assert.ok(sentAgain < (photo.size - atRelay) * 1.3, `${sentAgain} B`)
})

test('a node that was off gets a blob after its first node has gone', async (t) => {
	const world = await linked(t, { loss: 0.2, delayMs: 5, jitterMs: 20 })
	await world.stopNode(2)
	const photo = blob(60_000)
	world.nodes[0].bulk.blobs.write(photo)
	await untilWhole(world, 1, photo)
	await world.stopNode(0)
	await world.startNode(2)
	await untilWhole(world, 2, photo)
})

test('a copy that rotted on one disk is not taken for the blob', async (t) => {
	const world = await linked(t)
	await world.stopNode(2)
	const photo = blob(20_000)
	world.nodes[0].bulk.blobs.write(photo)
	await untilWhole(world, 1, photo)
	world.nodes[1].db.exec('UPDATE blob_chunks SET bytes = zeroblob(4000)')
	const { bulk } = await world.startNode(2)
	const completions = []
	bulk.blobs.on('progress', ({ complete }) => completions.push(complete))
	await world.clock.advance(30_000)
	assert.ok(completions.length > 0 && !completions.includes(true))
	assert.equal(haveAt(world.nodes[2], photo), 0)
})

test('far requests of every size are answered over lossy hops', async (t) => {
	const world = await linked(t, { loss: 0.2, delayMs: 5, jitterMs: 20 })
	const [near, , far] = world.nodes
	const file = randomBytes(70_000)
	far.bulk.serve('range', async ({ length }) => file.subarray(0, length))
	const lengths = [0, 1, 4000, 4001, 16_000, 70_000]
	const { bytes } = await settled(
		world,
		Promise.all(
			lengths.map((length) =>
				near.bulk.request(far.mesh.nodeId, 'range', { length }),
			),
		),
	)
	assert.deepEqual(
		bytes.map((answer) => Buffer.from(answer)),
		lengths.map((length) => file.subarray(0, length)),
	)
})

test('a far request ends with nothing, a refusal, an abort or a silence', async (t) => {
	const world = await linked(t)
	const [near, , far] = world.nodes
	const ask = (topic, options) =>
		settled(world, near.bulk.request(far.mesh.nodeId, topic, null, options))
	far.bulk.serve('refused', () => {
		throw new UserError('no_layer', 'No such layer')
	})

	assert.deepEqual(await ask('unknown'), { bytes: undefined })
	const { error } = await ask('refused')
	assert.deepEqual([error.code, error.message], ['no_layer', 'No such layer'])
	const controller = new AbortController()
	const aborted = ask('refused', { signal: controller.signal })
	controller.abort()
	assert.equal((await aborted).error.name, 'AbortError')
	await world.stopNode(1)
	assert.equal((await ask('refused')).error.code, 'node_unreachable')
})

test('a far request starts over when the node restarts with another answer', async (t) => {
	const world = await linked(t, SLOW)
	const [before, after] = [randomBytes(80_000), randomBytes(60_000)]
	world.nodes[2].bulk.serve('file', () => before)
	const { nodeId } = world.nodes[2].mesh
	const answer = world.nodes[0].bulk.request(nodeId, 'file', null)
	await world.clock.advance(2000)
	await world.stopNode(2)
	const { bulk } = await world.startNode(2)
	bulk.serve('file', () => after)
	assert.ok(after.equals((await settled(world, answer)).bytes))
})

test('a new photo overtakes the old ones that a late node is still fetching', async (t) => {
	const world = await linked(t, SLOW)
	const { meta, bulk } = world.nodes[1]
	await world.stopNode(0)
	await world.stopNode(2)
	const old = Array.from({ length: 12 }, () => blob(40_000))
	for (const photo of old) bulk.blobs.write(photo)
	meta.set('runningMs', 60 * 60_000)
	await world.stopNode(1)
	const [source, late] = [await world.startNode(1), await world.startNode(2)]
	const countOld = () => old.filter((each) => haveAt(late, each)).length
	await world.advanceUntil(countOld)

	const fresh = blob(40_000)
	source.bulk.blobs.write(fresh)
	await untilWhole(world, 2, fresh)
	assert.ok(countOld() <= 3, `${countOld()} old photos went first`)
})
