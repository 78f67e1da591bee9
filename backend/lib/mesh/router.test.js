import assert from 'node:assert/strict'
import test from 'node:test'
import { memoryMesh } from '../../../testing/mesh.js'
import { collect, numbered, sortedNumbers, upTo } from './test-helpers.js'

const datagramsOf = (meshes, channel) =>
	meshes.reduce((sum, mesh) => sum + (mesh.stats()[channel]?.datagrams ?? 0), 0)

test('a broadcast reaches every other node once, over lossy hops', async () => {
	const { meshes, clock } = await memoryMesh({
		shape: [
			[0, 1],
			[0, 2],
			[1, 2],
			[2, 3],
			[3, 4],
			[3, 5],
			[4, 5],
		],
		size: 6,
		conditions: { loss: 0.3, duplicate: 0.1, delayMs: 5, jitterMs: 10 },
	})
	const [own, ...others] = meshes.map((mesh) => collect(mesh, 'positions'))
	for (const number of upTo(100)) {
		meshes[0].broadcast('positions', numbered(number))
		await clock.advance(100)
	}
	await clock.advance(3000)
	assert.deepEqual(own, [])
	for (const received of others) {
		assert.deepEqual(sortedNumbers(received), upTo(100))
		assert.equal(received[0].origin, meshes[0].nodeId)
	}
})

test('among 8 nodes in range of each other, a position takes 7 datagrams', async () => {
	const { meshes, clock } = await memoryMesh({ shape: 'clique', size: 8 })
	const received = meshes.map((mesh) => collect(mesh, 'positions'))
	for (const mesh of meshes) mesh.broadcast('positions', numbered(1))
	await clock.advance(1000)
	assert.deepEqual(
		received.map(({ length }) => length),
		Array(8).fill(7),
	)
	assert.equal(datagramsOf(meshes, 'positions'), 8 * 7)
})

test('a message for one node takes the shortest way and reaches only that node', async () => {
	const { meshes, clock } = await memoryMesh({ shape: 'ring', size: 5 })
	const received = meshes.map((mesh) => collect(mesh, 'ping'))
	assert.equal(meshes[0].sendTo(meshes[3].nodeId, 'ping', numbered(1)), true)
	assert.equal(meshes[0].sendTo('00000000', 'ping', numbered(2)), false)
	await clock.advance(100)
	assert.deepEqual(
		received.map(({ length }) => length),
		[0, 0, 0, 1, 0],
	)
	assert.equal(received[3][0].from, meshes[4].nodeId)
	assert.equal(datagramsOf(meshes, 'ping'), 2)
})

test('two good hops are preferred to one very lossy one', async () => {
	const { meshes, link, clock } = await memoryMesh({ shape: 'ring', size: 3 })
	const [a, b, c] = meshes
	link(0, 2).set({ loss: 0.6 })
	await clock.advance(60_000)
	assert.equal(a.nextHop(c.nodeId), b.nodeId)
	assert.deepEqual(a.relayTargets(a.nodeId), [b.nodeId])
	assert.deepEqual(b.relayTargets(a.nodeId, a.nodeId), [c.nodeId])
	link(0, 2).set({ loss: 0 })
	await clock.advance(60_000)
	assert.equal(a.nextHop(c.nodeId), c.nodeId)
})

const FAILURES = {
	link: ({ link }) => link(1, 2).cut(),
	node: ({ meshes }) => meshes[1].powerOff(),
}
for (const [what, fail] of Object.entries(FAILURES)) {
	test(`a ring that loses a ${what} flows again within 3 s, and loses nothing`, async () => {
		const conditions = { delayMs: 5, loss: 0.2 }
		const world = await memoryMesh({ shape: 'ring', size: 6, conditions })
		const { meshes, clock } = world
		await clock.advance(5000)
		const received = ['positions', 'ping'].map((channel) =>
			collect(meshes[2], channel, clock),
		)
		fail(world)
		const failedAt = clock.monotonic()
		for (const number of upTo(20)) {
			meshes[0].broadcast('positions', numbered(number))
			meshes[0].sendTo(meshes[2].nodeId, 'ping', numbered(number))
			await clock.advance(250)
		}
		await clock.advance(1000)
		for (const messages of received) {
			assert.deepEqual(sortedNumbers(messages), upTo(20))
			assert.ok(messages[0].at - failedAt < 3000)
		}
	})
}

test('a handler that fails is logged, and later messages still arrive', async () => {
	const { meshes, clock, lines } = await memoryMesh()
	let calls = 0
	meshes[1].onMessage('ping', () => {
		if (++calls === 1) throw new Error('first')
		return Promise.reject(new Error('second'))
	})
	meshes[0].broadcast('ping', numbered(1))
	meshes[0].broadcast('ping', numbered(2))
	await clock.advance(100)
	assert.equal(
		lines.filter((line) => /ping message.*(first|second)/.test(line)).length,
		2,
	)
})
