import assert from 'node:assert/strict'
import { test } from 'node:test'
import { memoryMesh } from '../../../testing/mesh.js'
import { createPing } from './ping.js'

async function setUp(options) {
	const network = await memoryMesh({ size: 3, ...options })
	const { clock, meshes, advanceUntil } = network
	const [ping] = meshes.map((mesh) => createPing({ mesh, clock }))
	async function pingFarthest() {
		let result
		ping(meshes.at(-1).nodeId).then((pong) => (result = pong))
		const tookMs = await advanceUntil(() => result)
		return { ...result, tookMs }
	}
	return { ...network, pingFarthest }
}

test('a ping gives the round trip of the whole path', async () => {
	const { pingFarthest } = await setUp({ conditions: { delayMs: 25 } })
	const { rttMs, qualityPct } = await pingFarthest()
	assert.ok(rttMs >= 100 && rttMs < 110, `${rttMs} ms`)
	assert.equal(qualityPct, 100)
})

test('the quality is the share of probes that came back, with no retries to hide loss', async () => {
	const { pingFarthest } = await setUp({
		conditions: { loss: 0.1, duplicate: 0.2 },
	})
	let total = 0
	for (let count = 0; count < 20; count++)
		total += (await pingFarthest()).qualityPct
	assert.ok(Math.abs(total / 20 - 100 * 0.9 ** 4) < 7, `${total / 20}%`)
})

test('a path that loses nine probes in ten still answers', async () => {
	const { pingFarthest } = await setUp({ size: 4, conditions: { loss: 0.3 } })
	for (let count = 0; count < 20; count++) {
		const { qualityPct } = await pingFarthest()
		assert.ok(qualityPct > 0 && qualityPct < 50, `${qualityPct}%`)
	}
})

test('a link that has just died gives no round trip, in time for the 5 s', async () => {
	const { pingFarthest, link } = await setUp()
	link(1, 2).cut()
	const { rttMs, qualityPct, tookMs } = await pingFarthest()
	assert.deepEqual([rttMs, qualityPct], [null, 0])
	assert.ok(tookMs < 4500)
})
