import assert from 'node:assert/strict'
import { test } from 'node:test'
import { ManualClock } from '../../../../src/clock/manual-clock.js'
import { deriveMeshKeys } from '../mesh-keys.js'
import { encodeBeacon } from './beacon.js'
import { NeighbourFinder } from './neighbour-finder.js'

const keys = deriveMeshKeys(new Uint8Array(32))
const NEAR = {
	host: 'near',
	nodeId: '00000002',
	port: 1,
	radios: ['02:00:00:00:00:02'],
}
const FAR = {
	host: 'far',
	nodeId: '00000003',
	port: 1,
	radios: ['02:00:00:00:00:03'],
}

/** A node on batman-adv, which hears every beacon and has only NEAR in radio range. */
function startFinder({ isReachable }) {
	const clock = new ManualClock()
	const dialled = []
	const finder = new NeighbourFinder({
		...{ clock, keys, nodeId: '00000001', networks: () => [] },
		batctl: {
			radios: async () => ['02:00:00:00:00:01'],
			neighbours: async () => [{ mac: NEAR.radios[0] }],
		},
		neighbours: {
			dial: (address) => dialled.push(address),
			get() {},
			release() {},
		},
		graph: {
			routes: { nextHop: () => isReachable, hasDetour: () => isReachable },
		},
	})
	const hear = (beacon) =>
		finder.receive(encodeBeacon(keys, beacon), beacon.host)
	return { clock, dialled, hear }
}

test('over batman-adv, only a node in radio range is dialled', async () => {
	const { clock, dialled, hear } = startFinder({ isReachable: true })
	await hear(NEAR)
	await hear(FAR)
	await clock.advance(60_000)
	await hear(FAR)
	assert.deepEqual(dialled, ['near:1'])
})

test('a far node is dialled when no node of ours leads to it', async () => {
	const { clock, dialled, hear } = startFinder({ isReachable: false })
	await hear(FAR)
	assert.deepEqual(dialled, [])
	await clock.advance(15_000)
	await hear(FAR)
	assert.deepEqual(dialled, ['far:1'])
})
