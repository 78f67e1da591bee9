import assert from 'node:assert/strict'
import test from 'node:test'
import fc from 'fast-check'
import { fuzzOptions } from '../../../../testing/fuzz.js'
import { until } from '../../../../testing/index.js'
import { memoryMesh, startTestMesh } from '../../../../testing/mesh.js'
import { ManualClock } from '../../../../src/clock/manual-clock.js'
import { upTo } from '../test-helpers.js'
import { FORGET_AFTER_MS, Graph } from './graph.js'
import { Routes } from './routes.js'

const hopsOf = (mesh) =>
	Object.fromEntries(mesh.graph().nodes.map(({ name, hops }) => [name, hops]))

test('every node learns the hops to each node, and the figures of far links', async () => {
	const { meshes, link, clock } = await memoryMesh({ size: 4 })
	link(2, 3).set({ kbps: 200, delayMs: 30 })
	await clock.advance(120_000)
	assert.deepEqual(hopsOf(meshes[0]), {
		'node-0': 0,
		'node-1': 1,
		'node-2': 2,
		'node-3': 3,
	})
	const far = meshes[0]
		.graph()
		.links.find(({ from }) => from === meshes[3].nodeId)
	assert.ok(Math.abs(far.throughputKbps - 200) < 10, `${far.throughputKbps}`)
	assert.ok(far.rttMs > 60 && far.rttMs < 85, `${far.rttMs}`)
})

test('nodes beyond a cut stay listed with their silence, and return when it heals', async () => {
	const { meshes, link, clock, advanceUntil } = await memoryMesh({ size: 4 })
	await clock.advance(5000)
	link(1, 2).cut()
	await clock.advance(600_000)
	const { nodes, links } = meshes[0].graph()
	const silent = nodes.filter(({ reachable }) => !reachable)
	assert.deepEqual(silent.map(({ name }) => name).sort(), ['node-2', 'node-3'])
	for (const { silentMs } of silent)
		assert.ok(Math.abs(silentMs - 600_000) < 3000)
	assert.equal(links.length, 2)

	link(1, 2).heal()
	const tookMs = await advanceUntil(() => hopsOf(meshes[0])['node-3'] === 3)
	assert.ok(tookMs < 1000, `${tookMs} ms`)
})

test('the reports of restarted nodes replace the ones from before', async () => {
	const { meshes, start, clock, link } = await memoryMesh({ size: 4 })
	await clock.advance(100_000)
	link(1, 2).cut()
	start(0, { name: 'renamed' })
	start(1)
	await clock.advance(5000)
	link(1, 2).heal()
	await clock.advance(2000)
	assert.deepEqual(hopsOf(meshes[3]), {
		renamed: 3,
		'node-1': 2,
		'node-2': 1,
		'node-3': 0,
	})
})

test('a wiped node is not counted as missing beside its new self', async () => {
	const { meshes, start, clock } = await memoryMesh({ size: 3 })
	start(2, { nodeId: '0000beef' })
	await clock.advance(5000)
	assert.deepEqual(
		meshes[0].graph().nodes.map(({ reachable }) => reachable),
		[true, true, true],
	)
})

test('a node that has been silent for a day is forgotten', async () => {
	const clock = new ManualClock()
	const graph = new Graph({ clock, nodeId: 'a' })
	for (const id of ['a', 'b'])
		graph.set({ id, name: id, addresses: [], links: [] })
	const idsAfter = async (ms) => {
		await clock.advance(ms)
		graph.forgetLongSilent()
		return graph.snapshot().nodes.map(({ id }) => id)
	}
	assert.deepEqual(await idsAfter(FORGET_AFTER_MS - 1), ['a', 'b'])
	assert.deepEqual(await idsAfter(1), ['a'])
})

test('a restarted node still knows which node is missing', async (t) => {
	const { nodes } = await startTestMesh(t, { size: 2 })
	await nodes[1].close()
	await until(() => hopsOf(nodes[0].mesh)['node-1'] === null)
	const { mesh } = await nodes[0].restart()
	assert.deepEqual(hopsOf(mesh), { 'node-0': 0, 'node-1': null })
})

test('in any graph, the nodes’ own relay choices reach each node exactly once', () => {
	const index = fc.nat(9)
	const edge = fc.tuple(index, index, fc.integer({ min: 1, max: 3 }))
	const property = fc.property(
		fc.array(edge, { maxLength: 30, size: 'max' }),
		(edges) => {
			const costs = upTo(10).map(() => new Map())
			for (const [a, b, cost] of edges.filter(([a, b]) => a !== b)) {
				costs[a].set(`${b}`, cost)
				costs[b].set(`${a}`, 1 + (cost % 2))
			}
			const entries = costs.map((own, id) => {
				const links = [...own].map(([to, cost]) => ({ to, cost }))
				return [`${id}`, { id: `${id}`, links }]
			})
			// Each node has heard the reports in an order of its own.
			const views = upTo(10).map(
				(id) =>
					new Routes(
						`${id}`,
						new Map([...entries.slice(id), ...entries.slice(0, id)]),
					),
			)
			const reached = ['0']
			for (const id of reached) reached.push(...views[id].relayTargets('0'))
			const connected = upTo(10)
				.map(String)
				.filter((id) => views[0].hopsTo(id) !== undefined)
			assert.deepEqual(reached.sort(), connected)
		},
	)
	fc.assert(property, fuzzOptions)
})
