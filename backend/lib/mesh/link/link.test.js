import assert from 'node:assert/strict'
import test from 'node:test'
import { memoryMesh } from '../../../../testing/mesh.js'
import { MAX_MESSAGE_BYTES } from '../limits.js'
import {
	collect,
	numbered,
	numberOf,
	patterned,
	sortedNumbers,
	upTo,
} from '../test-helpers.js'
import { Reassembly } from './reassembly.js'

const VOICE = { lane: 'voice', reliable: false }

/** Two nodes, past their first probes. `send` goes the link's 'forward' way. */
async function pair(conditions, options) {
	const world = await memoryMesh({
		conditions: { delayMs: 5, ...conditions },
		...options,
	})
	await world.clock.advance(5000)
	const [to, from] = world.meshes
	return {
		...world,
		from,
		to,
		link: world.links[0],
		send: (...message) => from.sendToNeighbour(to.nodeId, ...message),
		arrivals: (channel) => collect(to, channel, world.clock),
	}
}

/** Sends a 300 KB file in the bulk lane, with a message every `everyMs` meanwhile. */
async function transfer(world, { channel, everyMs, options }) {
	const { clock, send, arrivals, advanceUntil } = world
	const parts = arrivals('bulk')
	const messages = arrivals(channel)
	const sentAt = []
	for (const part of upTo(30))
		send('bulk', patterned(10_000, part), { lane: 'bulk' })
	clock.every(everyMs, () => {
		send(channel, numbered(sentAt.length, 130), options)
		sentAt.push(clock.monotonic())
	})
	const tookMs = await advanceUntil(() => parts.length === 30)
	const delays = messages.map(({ bytes, at }) => at - sentAt[numberOf(bytes)])
	return { tookMs, longestDelayMs: Math.max(...delays) }
}

test('messages of any size arrive whole and once through loss, repeats and reordering', async () => {
	const { send, arrivals, link, advanceUntil, clock } = await pair({
		loss: 0.3,
		duplicate: 0.2,
		jitterMs: 30,
	})
	let largest = 0
	link.on('datagram', ({ length }) => (largest = Math.max(largest, length)))
	const received = arrivals('photos')
	const sizes = [0, 1, 127, 128, 1100, 1101, 1170, 5000, MAX_MESSAGE_BYTES]
	const results = ['voice', 'normal', 'bulk'].flatMap((lane) =>
		sizes.map((size) => send('photos', patterned(size), { lane })),
	)
	await advanceUntil(() => received.length === results.length)
	await clock.advance(3000)

	assert.deepEqual(
		received.map(({ bytes }) => bytes).sort((a, b) => a.length - b.length),
		sizes.flatMap((size) => Array(3).fill(patterned(size))),
	)
	assert.ok((await Promise.all(results)).every(Boolean))
	assert.ok(largest < 1200, `${largest} B`)
})

test('message numbers carry on past their 16 bits', () => {
	const reassembly = new Reassembly()
	const accept = (id) =>
		reassembly.accept({ id: id % 2 ** 16, bytes: numbered(id) })
	for (let id = 2; id < 2 ** 18; id += 1024) {
		assert.deepEqual([id, id - 1, id].map(accept), [
			numbered(id),
			numbered(id - 1),
			undefined,
		])
	}
})

test('a position fits 100 B of UDP payload, and a short message 200 B', async () => {
	const { from, send, link, clock } = await pair()
	const sizes = []
	link.on('datagram', ({ length }) => sizes.push(length))
	from.broadcast('positions', patterned(59), { replaces: 1 })
	send('replication', patterned(166))
	await clock.advance(0)
	assert.deepEqual(sizes, [99, 200])
})

test('a lost message is sent again after about one round trip', async () => {
	const { send, arrivals, link, clock } = await pair({ kbps: 1000 })
	const received = arrivals('ping')
	link.cut()
	send('ping', numbered(1))
	link.heal()
	await clock.advance(30)
	assert.equal(received.length, 1)
})

test('an unreliable message is sent once, and an expired one is given up', async () => {
	const { send, arrivals, link, clock } = await pair()
	const received = arrivals('voice')
	link.cut()
	send('voice', numbered(1), VOICE)
	const expiring = send('voice', numbered(2), { lane: 'voice', expiresMs: 150 })
	await clock.advance(400)
	link.heal()
	await clock.advance(2000)
	assert.equal(await expiring, false)
	assert.deepEqual(received, [])
})

test('bulk fills a thin link while text passes it', async () => {
	const world = await pair({ kbps: 150 })
	const result = await transfer(world, { channel: 'ping', everyMs: 1000 })
	assert.ok(result.tookMs < 1.2 * 16_000, `${result.tookMs} ms`)
	assert.ok(result.longestDelayMs < 150, `${result.longestDelayMs} ms`)
})

test('voice passes bulk on a thin link', async () => {
	const world = await pair({ kbps: 150 })
	const traffic = { channel: 'voice', everyMs: 60, options: VOICE }
	const { longestDelayMs } = await transfer(world, traffic)
	assert.ok(longestDelayMs < 120, `${longestDelayMs} ms`)
})

test('random loss is not taken for congestion', async () => {
	const world = await pair({ kbps: 1000, loss: 0.3 })
	const { tookMs } = await transfer(world, { channel: 'ping', everyMs: 1000 })
	assert.ok(tookMs < (1.35 * 2400) / 0.7, `${tookMs} ms`)
})

test('a link that has become slow is not flooded at its old rate', async () => {
	const world = await pair({ kbps: 20_000 })
	await transfer(world, { channel: 'floor', everyMs: 60_000 })
	await world.clock.advance(6000)
	world.link.set({ kbps: 150 })
	const result = await transfer(world, { channel: 'ping', everyMs: 200 })
	assert.ok(result.longestDelayMs < 700, `${result.longestDelayMs} ms`)
})

test('under load, positions share datagrams and only the newest are sent', async () => {
	const { from, arrivals, clock } = await pair({ kbps: 30 })
	const received = arrivals('positions')
	for (const round of upTo(50)) {
		for (const phone of upTo(20)) {
			const position = numbered(round * 100 + phone, 58)
			from.broadcast('positions', position, { replaces: phone })
		}
		await clock.advance(100)
	}
	await clock.advance(1500)
	assert.deepEqual(
		sortedNumbers(received).slice(-20),
		upTo(20).map((phone) => 4900 + phone),
	)
	assert.ok(received.length < 400, `${received.length} positions`)
	assert.ok(from.stats().positions.datagrams < received.length / 3)
})

test('a patient message rides on a probe, and waits no longer than it was allowed', async () => {
	const count = async (act) => {
		const world = await pair()
		world.link.resetCounters()
		const received = world.arrivals('node_status')
		act(world)
		await world.clock.advance(1000)
		const { forward, back } = world.link.counters
		return { datagrams: forward.datagrams + back.datagrams, received }
	}
	const idle = await count(() => {})
	const riding = await count(({ send }) =>
		send('node_status', numbered(1), { waitMs: 5000 }),
	)
	assert.equal(riding.received.length, 1)
	assert.equal(riding.datagrams, idle.datagrams)

	const { send, arrivals, clock } = await pair()
	const received = arrivals('node_status')
	send('node_status', numbered(1), { waitMs: 20 })
	await clock.advance(26)
	assert.equal(received.length, 1)
})

test('an idle link measures its loss each way, its round trip and its capacity', async () => {
	const { from, to, link, clock } = await pair({ kbps: 400, delayMs: 20 })
	link.set({ loss: 0.4 }, 'forward')
	await clock.advance(60_000)
	const { lossOut, lossIn, rttMs, throughputKbps } = from.neighbour(to.nodeId)
	assert.ok(Math.abs(lossOut - 0.4) < 0.15, `${lossOut}`)
	assert.equal(lossIn, 0)
	assert.ok(rttMs > 40 && rttMs < 55, `${rttMs} ms`)
	assert.ok(Math.abs(throughputKbps - 400) < 20, `${throughputKbps} kbit/s`)
})

test('a very lossy link stays up', async () => {
	for (const conditions of [{ loss: 0.8 }, { loss: 0.3, burstMs: 160 }]) {
		const { from, clock } = await pair(conditions)
		from.on('neighbour-down', () => (from.wentDown = true))
		await clock.advance(120_000)
		assert.ok(!from.wentDown, JSON.stringify(conditions))
	}
})

test('a link that works one way only goes down at both ends, and its sends fail', async () => {
	const { from, to, send, link, clock } = await pair()
	link.set({ loss: 1 }, 'forward')
	const result = send('ping', numbered(1))
	await clock.advance(4000)
	assert.equal(await result, false)
	assert.deepEqual([from.neighbours(), to.neighbours()], [[], []])
	assert.equal(await send('ping', numbered(2)), false)
})

test('a full lane refuses more and leaves the others open', async () => {
	const { send, arrivals, clock, from, to } = await pair({ kbps: 150 })
	const received = arrivals('ping')
	const large = patterned(MAX_MESSAGE_BYTES)
	const results = upTo(17).map(() => send('bulk', large, { lane: 'bulk' }))
	assert.equal(await results.at(-1), false)
	assert.ok(from.neighbour(to.nodeId).queuedBytes < 17 * MAX_MESSAGE_BYTES)
	send('ping', numbered(1))
	await clock.advance(200)
	assert.equal(received.length, 1)
	assert.throws(() => send('bulk', patterned(MAX_MESSAGE_BYTES + 1)), /limit/)
	assert.throws(() => send('voice', patterned(1101), VOICE), /limit/)
})
