import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MAX_ENVELOPE_BYTES } from '../../../src/protocol/limits.js'
import { World } from '../../../testing/simulation/world.js'
import { envelope, envelopes, heldBy, sorted } from '../store/test-helpers.js'
import { requestReset } from '../team/index.js'
import { messages } from './messages.js'

const PAIR = [[0, 1]]
const CHAIN = [...PAIR, [1, 2]]
const RING = [...CHAIN, [2, 3], [0, 3]]
const SLOW = { kbps: 150, delayMs: 5 }

async function linked(t, settings) {
	const world = await World.start(t, settings)
	await world.clock.advance(6000)
	return world
}

async function untilAllHold(world, list, limitMs) {
	const nodes = world.nodes.filter(Boolean)
	const took = await world.advanceUntil(
		() => nodes.every((node) => node.envelopes.head >= list.length),
		limitMs,
	)
	for (const node of nodes) assert.deepEqual(heldBy(node), sorted(list))
	assert.deepEqual(world.errors, [])
	return took
}

async function cutOff(world, ...links) {
	for (const link of links) link.cut()
	await world.clock.advance(5000)
}

test('envelopes of every size cross lossy hops, and are announced once', async (t) => {
	const conditions = { loss: 0.3, duplicate: 0.1, delayMs: 5, jitterMs: 20 }
	const world = await linked(t, { pairs: RING, conditions })
	const announced = []
	world.nodes[2].envelopes.on('added', (rows) => announced.push(...rows))
	const sent = [...envelopes(40), envelope({ size: MAX_ENVELOPE_BYTES })]
	for (const [index, bytes] of sent.entries()) {
		world.nodes[index % 2].envelopes.add([bytes])
		await world.clock.advance(20)
	}
	await untilAllHold(world, sent)
	assert.deepEqual(sorted(announced.map(({ bytes }) => bytes)), sorted(sent))
})

test('a healed partition trades both sides’ history, and a new message overtakes it', async (t) => {
	const world = await linked(t, { pairs: CHAIN, conditions: SLOW })
	const [near, , far] = world.nodes
	await cutOff(world, world.link(0, 1))
	const [missed, answers] = [envelopes(700), envelopes(5, { kind: 'marker' })]
	near.envelopes.add(missed)
	far.envelopes.add(answers)
	world.link(0, 1).heal()
	await world.advanceUntil(() => far.envelopes.head > 100)

	const news = envelope()
	const [{ key }] = near.envelopes.add([news])
	await world.advanceUntil(() => far.envelopes.has(key))
	assert.ok(far.envelopes.head < 400, 'the catch-up was still under way')
	await untilAllHold(world, [...missed, ...answers, news])
})

test('a burst from one phone does not hold up the next message', async (t) => {
	const world = await linked(t, { pairs: PAIR, conditions: SLOW })
	const [near, far] = world.nodes
	const burst = envelopes(500)
	for (const bytes of burst) near.envelopes.add([bytes])
	await world.clock.advance(1000)
	const news = envelope()
	const [{ key }] = near.envelopes.add([news])
	await world.advanceUntil(() => far.envelopes.has(key))
	assert.ok(far.envelopes.head < 300)
	await untilAllHold(world, [...burst, news])
})

test('missed history crosses a link once, though two neighbours offer it', async (t) => {
	const world = await linked(t, { pairs: [...CHAIN, [0, 2]], conditions: SLOW })
	const links = [world.link(0, 2), world.link(1, 2)]
	await cutOff(world, ...links)
	const missed = envelopes(600)
	world.nodes[0].envelopes.add(missed)
	await world.advanceUntil(() => world.nodes[1].envelopes.head === 600)
	for (const link of links) link.resetCounters()
	for (const link of links) link.heal()
	await untilAllHold(world, missed)
	const sent = links.reduce(
		(sum, { counters }) => sum + counters.forward.bytes,
		0,
	)
	assert.ok(sent > 600 * 100 && sent < 600 * 150 * 1.2, `${sent} B`)
})

test('a wiped or rolled-back node gets everything back, and what it writes next forks nothing', async (t) => {
	const world = await linked(t, { pairs: PAIR })
	const sent = []
	async function write() {
		sent.push(envelope())
		world.nodes[0].envelopes.add([sent.at(-1)])
		await untilAllHold(world, sent)
	}
	await write()
	const backup = world.diskOf(0)
	await write()
	for (const disk of [backup, null]) {
		await world.stopNode(0)
		await world.startNode(0, { disk })
		await write()
	}
})

test('what came ahead of a gap still spreads when its writer is gone for good', async (t) => {
	const world = await linked(t, { pairs: CHAIN })
	await cutOff(world, world.link(1, 2))
	// Too large to push, so the next one leaves first.
	world.nodes[0].envelopes.add([envelope({ size: MAX_ENVELOPE_BYTES })])
	world.link(0, 1).set(SLOW)
	const survivor = envelope()
	world.nodes[0].envelopes.add([survivor])
	await world.advanceUntil(() => world.nodes[1].envelopes.head === 1)
	await world.stopNode(0)
	world.link(1, 2).heal()
	await untilAllHold(world, [survivor])
})

test('a node that holds many segments lists them in parts', async (t) => {
	const world = await linked(t, { pairs: PAIR })
	await cutOff(world, world.link(0, 1))
	const sent = envelopes(300)
	for (const [index, bytes] of sent.entries()) {
		const entries = {
			segment: (index + 1) * 4,
			position: 0,
			envelopes: [bytes],
		}
		world.nodes[0].envelopes.history.log.receive({ ...entries, age: 0 })
	}
	world.link(0, 1).heal()
	await untilAllHold(world, sent, 15_000)
})

test('an envelope of a later release is passed on, and shown to no service', async (t) => {
	const world = await linked(t, { pairs: CHAIN })
	world.nodes[1].envelopes.on('added', () => world.errors.push('announced'))
	const unknown = envelope().fill(200, 0, 1)
	const entries = { segment: 4, position: 0, envelopes: [unknown], age: 0 }
	world.nodes[0].envelopes.history.log.receive(entries)
	await untilAllHold(world, [unknown])
})

test('the team record reaches every node, and nothing of an erased team flows back', async (t) => {
	const world = await linked(t, { pairs: CHAIN })
	const [first, , stale] = world.nodes
	const phone = await world.addPhone(0)
	await world.advanceUntil(() => stale.envelopes.head > 0)
	assert.equal(stale.team.record.keyId, phone.client.team.keys.keyId)

	phone.walkAway()
	await cutOff(world, world.link(1, 2))
	stale.envelopes.add(envelopes(3))
	requestReset(first.meta, { erase: true })
	await world.advanceUntil(() => first.team.record.erasures === 1)
	const fresh = envelope()
	const [{ key }] = first.envelopes.add([fresh])
	world.link(1, 2).heal()
	await world.advanceUntil(() => stale.envelopes.has(key))
	await world.clock.advance(30_000)
	for (const node of world.nodes) {
		assert.equal(node.team.record.teamId, first.team.record.teamId)
		assert.deepEqual(heldBy(node), sorted([fresh]))
	}
})

test('a push that went down a dying link comes round the other way', async (t) => {
	const world = await linked(t, { pairs: RING, conditions: SLOW })
	world.link(0, 1).cut()
	const sent = envelopes(2)
	for (const [index, bytes] of sent.entries()) {
		world.nodes[index].envelopes.add([bytes])
	}
	// Well before the routine digest would bring it.
	await untilAllHold(world, sent, 5000)
})

test('in a dense mesh a message is sent once to each node, and digests settle without a list', async (t) => {
	const pairs = [...RING, [0, 2], [1, 3]]
	const world = await linked(t, { pairs, conditions: SLOW })
	const counts = {}
	for (const { mesh } of world.nodes) {
		const { sendToNeighbour } = mesh
		mesh.sendToNeighbour = (...message) => {
			const { name } =
				message[1] === 'replication' && messages.decode(message[2])
			if (name) counts[name] = (counts[name] ?? 0) + 1
			return sendToNeighbour.apply(mesh, message)
		}
	}
	const sent = envelopes(25)
	for (const [index, bytes] of sent.entries()) {
		world.nodes[index % 4].envelopes.add([bytes])
		await world.clock.advance(1000)
	}
	await untilAllHold(world, sent)
	assert.deepEqual(counts, { push: 3 * sent.length, digest: 12 })
})
