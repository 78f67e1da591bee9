import assert from 'node:assert/strict'
import test from 'node:test'
import { startTestNode, until } from '../../../testing/index.js'
import { memoryMesh } from '../../../testing/mesh.js'
import { collect, numbered, sortedNumbers, upTo } from './test-helpers.js'

const isLinked = (mesh) => mesh.neighbours().length === 1

test('two nodes that call each other at once keep one link', async () => {
	for (const seed of upTo(12)) {
		const conditions = { delayMs: 5, jitterMs: 20, loss: (seed % 3) / 8 }
		const { start, clock, lines, meshes } = await memoryMesh({
			seed,
			conditions,
		})
		lines.length = 0
		start(1)
		start(0).addPeer('node-1:1')
		await clock.advance(15_000)
		assert.ok(meshes.every(isLinked), `seed ${seed}`)
		assert.equal(
			lines.filter((line) => /Link to/.test(line)).length,
			2,
			`seed ${seed}`,
		)
	}
})

for (const [index, side] of ['called', 'calling'].entries()) {
	test(`the link returns by itself after a power cut at the ${side} end`, async () => {
		const { start, clock, meshes } = await memoryMesh()
		await clock.advance(5000)
		const events = []
		const survivor = meshes[1 - index]
		for (const event of ['neighbour-down', 'neighbour-up']) {
			survivor.on(event, () => events.push(event))
		}
		const received = collect(survivor, 'ping')
		meshes[index].broadcast('ping', numbered(0))
		await clock.advance(100)
		const restarted = start(index)
		await clock.advance(3000)
		restarted.broadcast('ping', numbered(1))
		await clock.advance(100)
		assert.deepEqual(events, ['neighbour-down', 'neighbour-up'])
		assert.deepEqual(sortedNumbers(received), [0, 1])
	})
}

test('a node that shuts down tells its neighbours', async () => {
	const { clock, meshes } = await memoryMesh()
	meshes[0].close()
	await clock.advance(1)
	assert.deepEqual(meshes[1].neighbours(), [])
})

test('a node from another mesh gets no link, and the warning ends when it leaves', async () => {
	const { start, clock, meshes } = await memoryMesh()
	start(1, { meshSecret: new Uint8Array(32) })
	await clock.advance(120_000)
	assert.deepEqual(
		meshes.map((mesh) => mesh.neighbours()),
		[[], []],
	)
	assert.deepEqual(
		meshes.map((mesh) => mesh.otherMeshes()),
		[[{ host: 'node-1' }], [{ host: 'node-0' }]],
	)

	start(1)
	await clock.advance(60_000)
	assert.ok(meshes.every(isLinked))
	assert.deepEqual(meshes[0].otherMeshes(), [])
})

test('a copy of a node’s data folder is named in the log', async () => {
	const { start, clock, meshes, lines } = await memoryMesh()
	start(1, { nodeId: meshes[0].nodeId })
	await clock.advance(15_000)
	assert.equal(
		lines.filter((line) => /has this node’s identity/.test(line)).length,
		1,
	)
	assert.deepEqual(meshes[0].neighbours(), [])
})

test('a peer may be named twice, by name, or be the node itself', async (t) => {
	const base = await startTestNode(t)
	const { port } = base.mesh
	base.mesh.addPeer(`127.0.0.1:${port}`)
	const ridge = await startTestNode(t, {
		meshFile: base.meshFile,
		peers: [`localhost:${port}`, `127.0.0.1:${port}`],
	})
	await until(() => isLinked(base.mesh) && isLinked(ridge.mesh))
	assert.deepEqual(
		base.lines.filter((line) => /warn/.test(line)),
		[],
	)
})

test('a mesh port in use is one clear error', async (t) => {
	const { port } = (await startTestNode(t)).mesh
	await assert.rejects(startTestNode(t, { meshPort: port }), {
		name: 'UserError',
		message: `Mesh port ${port} is in use. Stop what is using it, or choose another with --mesh-port`,
	})
})
