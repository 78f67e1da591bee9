import assert from 'node:assert/strict'
import { test } from 'node:test'
import { DEMO_NODES } from '../../../cli/demo/hardware.js'
import { missingNodes } from '../../../src/nodes/selectors.js'
import { startTestPhone, until } from '../../../testing/index.js'
import { startTestMesh } from '../../../testing/mesh.js'
import { untilListed } from '../bridges/test-helpers.js'

test('a phone lists every node with its hops and readings, and unknowns as null', async (t) => {
	const { nodes } = await startTestMesh(t, {
		size: 3,
		conditions: { delayMs: 10 },
		nodeOptions: (index) => (index === 2 ? DEMO_NODES[2] : {}),
	})
	const phone = await startTestPhone(t, nodes[0])
	const lake = await untilListed(phone, nodes[2], { name: 'lake', hops: 2 })
	assert.deepEqual(
		[lake.batteryPct, lake.lowBattery, lake.rssiDbm, lake.lat, lake.simulated],
		[18, true, -83, 46.3596, true],
	)
	const bare = await untilListed(phone, nodes[1], { hops: 1 })
	assert.deepEqual(
		[bare.batteryPct, bare.lowBattery, bare.rssiDbm, bare.lat, bare.simulated],
		[null, false, null, null, false],
	)
	assert.deepEqual(bare.hwStatus, {
		gps: null,
		lora: 'off',
		halow: null,
		storage: null,
	})
	await until(() => phone.nodes.store.getState().links.length === 2)

	const { rttMs, qualityPct } = await phone.nodes.ping(lake.id)
	assert.ok(rttMs >= 36, `four crossings of 10 ms took ${rttMs} ms`)
	assert.ok(qualityPct > 0)
})

test('a node that goes silent stays listed with its last readings, across a restart too', async (t) => {
	const { nodes } = await startTestMesh(t, {
		nodeOptions: (index) => DEMO_NODES[index],
	})
	const phone = await startTestPhone(t, nodes[0])
	await untilListed(phone, nodes[1], { batteryPct: 72 })
	await nodes[1].close()
	const silent = await untilListed(phone, nodes[1], {
		online: false,
		hops: null,
	})
	assert.ok(silent.lastSeen <= Date.now())
	assert.equal(missingNodes(phone.nodes.store.getState()), '1 of 2 nodes')
	assert.deepEqual(await phone.nodes.ping(silent.id), { error: 'No reply' })
	await until(() => phone.nodes.store.getState().links.length === 0)

	const later = await startTestPhone(t, await nodes[0].restart(), {
		callsign: 'Bravo',
	})
	await untilListed(later, nodes[1], { online: false, batteryPct: 72 })
})
