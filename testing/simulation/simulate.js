import assert from 'node:assert/strict'
import { seededRandom } from '../../backend/lib/emulator/seeded-random.js'
import { PASSPHRASE } from '../in-process.js'
import { badLink, EVENTS, retypePassphrase, wrongDate } from './mishaps.js'
import { World } from './world.js'

const STEPS = 120
/** Covers the phones' longest back-off, and the receipts that follow it. */
const SETTLE_WITHIN_MS = 180_000

function createDice(seed) {
	const random = seededRandom(seed)
	const below = (count) => Math.floor(random() * count)
	return {
		below,
		between: (low, high) => low + random() * (high - low),
		pick: (list) => list[below(list.length)],
	}
}

/** A random tree, with a few more links that close loops. */
function randomPairs(dice, size) {
	const pairs = []
	for (let node = 1; node < size; node++) {
		const others = new Set([dice.below(node), dice.below(2 * node)])
		for (const other of others) if (other < node) pairs.push([other, node])
	}
	return pairs
}

async function assertSamePicture({ world, sent }) {
	const ids = [...sent.keys()]
	const markersOf = ({ client }) =>
		client.annotations.store
			.getState()
			.markers.map(({ id, lat, lon }) => ({ id, lat, lon }))
	function assertEachOnce(actual, expected, what) {
		for (const id of expected) {
			const times = actual.filter((each) => each === id).length
			const kind = sent.get(id).isPhoto ? 'photo' : 'text'
			assert.equal(times, 1, `${what} ${kind} ${id} ${times} times`)
		}
		assert.equal(actual.length, expected.length, `${what} more than was sent`)
	}
	let firstOrder
	for (const [index, phone] of world.phones.entries()) {
		const who = `phone ${index}`
		const thread = await phone.client.chat.history()
		const order = thread.map(({ id }) => id)
		assertEachOnce(order, ids, `${who} holds`)
		assert.deepEqual(order, (firstOrder ??= order), `${who} has the same order`)
		const theirs = ids.filter((id) => sent.get(id).phone !== phone)
		assertEachOnce(phone.announced, theirs, `${who} announced`)
		for (const { id, text, own, state } of thread) {
			if (!sent.get(id).isPhoto) assert.equal(text, sent.get(id).text)
			if (own) assert.equal(state, 'delivered', `${who} shows ✓✓ for ${id}`)
		}
		assert.deepEqual(
			markersOf(phone),
			markersOf(world.phones[0]),
			`${who} has the same markers`,
		)
	}
}

async function settle(run) {
	const { world, dice } = run
	for (const link of world.links) {
		link.heal()
		link.set({ loss: dice.pick([0, 0.2]), burstMs: 0 })
	}
	for (const [index, node] of world.nodes.entries()) {
		if (!node) await world.startNode(index)
	}
	for (const phone of world.phones) phone.isAway = false

	const deadline = world.clock.monotonic() + SETTLE_WITHIN_MS
	for (;;) {
		for (const phone of world.phones) await retypePassphrase(run, phone)
		await world.clock.advance(5000)
		try {
			return await assertSamePicture(run)
		} catch (error) {
			if (world.clock.monotonic() > deadline) throw error
		}
	}
}

/**
 * Puts a random mesh and its phones through random mishaps, then mends the links and checks that
 * all phones agree. The same seed gives the same run. Returns the number of messages sent.
 */
export async function simulate(t, seed) {
	const dice = createDice(seed)
	const size = 2 + dice.below(5)
	const world = await World.start(t, { seed, pairs: randomPairs(dice, size) })
	const run = {
		world,
		dice,
		sent: new Map(),
		backups: [],
		passphrases: [PASSPHRASE],
	}
	const lottery = Object.entries(EVENTS).flatMap(([name, [weight]]) =>
		Array(weight).fill(name),
	)
	try {
		await world.addPhone(0)
		await world.advanceUntil(() => world.nodes.every(({ team }) => team.record))
		for (let more = 1 + dice.below(4); more > 0; more--) {
			await world.addPhone(dice.below(size), { skewMs: wrongDate(dice) })
		}
		for (const link of world.links) link.set(badLink(dice))

		for (let step = 0; step < STEPS; step++) {
			const name = dice.pick(lottery)
			const phone = dice.pick(world.phones)
			world.note(`${name} (phone ${world.phones.indexOf(phone)})`)
			await EVENTS[name][1](run, phone)
			// Mostly very short, so that mishaps land in the middle of exchanges.
			await world.clock.advance(dice.pick([0, 3, 10, 40, 200, 1000, 4000]))
		}
		await settle(run)
		assert.deepEqual(world.errors, [])
		return run.sent.size
	} catch (cause) {
		const error = new Error(
			`Seed ${seed} failed. Repeat it with: SEED=${seed} node --test testing/simulation\n${cause.message}`,
			{ cause },
		)
		throw Object.assign(error, { log: world.lines })
	}
}
