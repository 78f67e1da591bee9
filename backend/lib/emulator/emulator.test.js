import assert from 'node:assert/strict'
import test from 'node:test'
import { ManualClock } from '../../../src/clock/manual-clock.js'
import { createLossModel } from './loss-model.js'
import { MemoryNetwork } from './memory-network.js'

function setUp(conditions, options) {
	const clock = new ManualClock()
	const network = new MemoryNetwork({ clock, ...options })
	const links = ['b', 'c'].map((to) => network.connect('a', to, conditions))
	const arrivals = []
	for (const at of ['b', 'c']) {
		network
			.transport(at)
			.onDatagram(() => arrivals.push([at, clock.monotonic()]))
	}
	const { send } = network.transport('a')
	// 100 B on the air, with the 88 B of headers.
	return { clock, links, arrivals, send: (to) => send(new Uint8Array(12), to) }
}

const lossesOf = (options) => {
	const isLost = createLossModel(options)
	return Array.from({ length: 100_000 }, (_, step) => isLost(step * 10))
}
const shareOf = (losses) => losses.filter(Boolean).length / losses.length

test('losses have the share asked for, and repeat for a seed', () => {
	const losses = lossesOf({ loss: 0.3, seed: 1 })
	assert.ok(Math.abs(shareOf(losses) - 0.3) < 0.01)
	assert.equal(losses.join(), lossesOf({ loss: 0.3, seed: 1 }).join())
	assert.notEqual(losses.join(), lossesOf({ loss: 0.3, seed: 2 }).join())
})

test('bursts have the share and the length asked for', () => {
	const losses = lossesOf({ loss: 0.3, burstMs: 160 })
	const bursts = losses.filter((isLost, step) => isLost && !losses[step - 1])
	const meanMs = (shareOf(losses) * losses.length * 10) / bursts.length
	assert.ok(Math.abs(shareOf(losses) - 0.3) < 0.02)
	assert.ok(Math.abs(meanMs - 160) < 16, `${meanMs} ms`)
})

test('each link has its own rate, headers included, and then its delay', async () => {
	const { send, clock, arrivals } = setUp({ kbps: 80, delayMs: 5 })
	for (const to of ['b', 'b', 'c']) send(to)
	await clock.advance(100)
	assert.deepEqual(arrivals, [
		['b', 15],
		['c', 15],
		['b', 25],
	])
})

test('links on one channel take turns, and a lost packet uses its airtime', async () => {
	const { send, clock, arrivals, links } = setUp({}, { channelKbps: 80 })
	links[1].set({ loss: 1 })
	for (const to of ['b', 'c', 'b']) send(to)
	await clock.advance(100)
	assert.deepEqual(arrivals, [
		['b', 10],
		['b', 30],
	])
})

test('a cut link and a full queue drop packets, and the counters say so', async () => {
	const { send, clock, arrivals, links } = setUp({ kbps: 8 })
	links[0].cut()
	send('b')
	links[0].heal()
	for (let count = 0; count < 19; count++) send('b')
	await clock.advance(5000)
	assert.equal(arrivals.length, 11)
	assert.deepEqual(links[0].counters.forward, {
		datagrams: 20,
		bytes: 240,
		airBytes: 2000,
		dropped: 9,
	})
})

test('a misspelt condition is refused', () => {
	assert.throws(() => setUp({ rateKbps: 80 }), /Unknown condition "rateKbps"/)
})
