import assert from 'node:assert/strict'
import test from 'node:test'
import { memoryMesh } from '../../../../testing/mesh.js'
import { NeighbourFinder } from './neighbour-finder.js'

const macOf = (index) => `0c:bf:74:00:00:0${index}`

/** Three nodes on one flat network, where `inRange` lists the pairs that batctl calls neighbours. */
async function startField(inRange) {
	const world = await memoryMesh({ shape: 'clique', size: 3, dial: false })
	const field = { ...world, inRange }
	const finders = world.parts.map(
		(parts, index) =>
			new NeighbourFinder({
				...parts,
				nodeId: parts.mesh.nodeId,
				meshPort: 1,
				networks: () => [{ address: `node-${index}` }],
				send: (bytes) =>
					finders.forEach((finder) => finder.receive(bytes, `node-${index}`)),
				batctl: {
					radios: async () => field.inRange && [macOf(index)],
					neighbours: async () =>
						field.inRange
							?.filter((pair) => pair.includes(index))
							.map(([a, b]) => ({ mac: macOf(a + b - index) })),
				},
			}),
	)
	for (const finder of finders) finder.start()
	field.degrees = () => world.meshes.map((mesh) => mesh.neighbours().length)
	return field
}

test('without batman-adv, every node that is heard is a neighbour', async () => {
	const { clock, degrees } = await startField(undefined)
	await clock.advance(1000)
	assert.deepEqual(degrees(), [2, 2, 2])
})

test('over batman-adv, links follow radio range as nodes move', async () => {
	const field = await startField([
		[0, 1],
		[1, 2],
	])
	await field.clock.advance(40_000)
	assert.deepEqual(field.degrees(), [1, 2, 1])

	field.inRange = [
		[0, 2],
		[1, 2],
	]
	await field.clock.advance(40_000)
	assert.deepEqual(field.degrees(), [1, 1, 2])
})

test('a node behind radios that run no node is still linked', async () => {
	const { clock, meshes, lines } = await startField([[0, 1]])
	await clock.advance(60_000)
	lines.length = 0
	await clock.advance(60_000)
	const reached = meshes[2].graph().nodes.filter(({ reachable }) => reachable)
	assert.equal(reached.length, 3)
	assert.deepEqual(lines, [])
})
