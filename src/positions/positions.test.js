import assert from 'node:assert/strict'
import { test } from 'node:test'
import { World } from '../../testing/simulation/world.js'
import { TRAILHEAD } from '../../testing/walkers.js'
import { destination, distance } from '../geo/sphere.js'

const SECOND = 1000
const MINUTE = 60 * SECOND
const YEAR = 365 * 24 * 60 * MINUTE
const CHAIN = [
	[0, 1],
	[1, 2],
]

const east = (metres) => destination(TRAILHEAD, 90, metres)
const idOf = (phone) => phone.client.profile.store.getState().deviceId
const seenBy = (watcher, phone) =>
	watcher.client.positions
		.teammates()
		.find(({ deviceId }) => deviceId === idOf(phone))
const trailSeenBy = (watcher, phone) =>
	watcher.client.positions.book.tracks.get(idOf(phone))?.trail.points ?? []
const longestGap = (points) =>
	Math.max(...points.slice(1).map(({ time }, i) => time - points[i].time))
const assertNear = (actual, expected, tolerance) =>
	assert.ok(
		Math.abs(actual - expected) <= tolerance,
		`${actual} is not ${expected} ± ${tolerance}`,
	)

async function start(t, settings) {
	const world = await World.start(t, settings)
	t.after(() => assert.deepEqual(world.errors, []))
	return world
}

/** Walks east at 1.5 m/s with a fix every five seconds, from where the phone last was. */
async function walk(world, phone, ms) {
	for (let elapsed = 0; elapsed < ms; elapsed += 5 * SECOND) {
		phone.client.positions.reportFix(
			east((phone.walked = (phone.walked ?? 0) + 7.5)),
		)
		await world.clock.advance(5 * SECOND)
	}
}

test('a position goes every 5 s while moving more than 5 m, and otherwise every 30 s', async (t) => {
	const world = await start(t)
	const [walker, watcher] = [await world.addPhone(0), await world.addPhone(0)]
	await world.advanceUntil(
		() => seenBy(watcher, walker)?.callsign === 'Phone 1',
	)
	const began = world.clock.monotonic()
	const heardAt = []
	watcher.client.events.on('position', () =>
		heardAt.push(Math.round((world.clock.monotonic() - began) / SECOND)),
	)

	for (let second = 0; second < 80; second++) {
		const jitter = second % 2 ? 4 : 0
		walker.client.positions.reportFix(
			east(second < 15 ? second * 2 : 28 + jitter),
		)
		await world.clock.advance(SECOND)
	}
	assert.deepEqual(heardAt, [0, 5, 10, 15, 45, 75])
	assertNear(distance(seenBy(watcher, walker).fix, east(28)), 0, 0.02)
})

test('a phone with no fix is listed as such, with no position', async (t) => {
	const world = await start(t)
	const [blind, watcher] = [await world.addPhone(0), await world.addPhone(0)]
	await world.clock.advance(MINUTE)
	const { status, fix, contactAgeMs } = seenBy(watcher, blind)
	assert.deepEqual({ status, fix }, { status: 'no_fix', fix: null })
	assert.ok(contactAgeMs < 31 * SECOND)
})

test('a silent GPS turns a dot grey and then hides it, while the phone is still heard', async (t) => {
	const world = await start(t)
	const [walker, watcher] = [await world.addPhone(0), await world.addPhone(0)]
	await walk(world, walker, MINUTE)
	const statusAfter = async (ms) => {
		await world.clock.advance(ms)
		assert.ok(seenBy(watcher, walker).contactAgeMs < 31 * SECOND)
		return seenBy(watcher, walker).status
	}
	assert.equal(await statusAfter(290 * SECOND), 'live')
	assert.equal(await statusAfter(10 * SECOND), 'stale')
	assert.equal(await statusAfter(25 * MINUTE), 'hidden')
	assert.equal(trailSeenBy(watcher, walker).length, 12)
})

test('a late joiner two hops away gets a lost searcher’s trail with its true age, whatever the clocks say', async (t) => {
	const world = await start(t, { pairs: CHAIN, conditions: { loss: 0.1 } })
	const lost = await world.addPhone(0, { skewMs: 3 * YEAR })
	await walk(world, lost, 3 * MINUTE)
	lost.walkAway()
	await world.clock.advance(6 * MINUTE)

	const late = await world.addPhone(2, { skewMs: -20 * YEAR })
	await world.advanceUntil(() => trailSeenBy(late, lost).length >= 12)
	const { fixAgeMs, status, fix, ageIsFloor } = seenBy(late, lost)
	assert.deepEqual(
		{ status, ageIsFloor },
		{ status: 'stale', ageIsFloor: false },
	)
	assertNear(fixAgeMs, 6 * MINUTE + 5 * SECOND, 3 * SECOND)
	assertNear(distance(fix, east(lost.walked)), 0, 0.02)
	assert.ok(longestGap(trailSeenBy(late, lost)) <= 15)
})

test('a healed partition fills in the trails on the far side', async (t) => {
	const world = await start(t, { pairs: CHAIN })
	const [walker, watcher] = [await world.addPhone(0), await world.addPhone(2)]
	await walk(world, walker, 30 * SECOND)
	world.link(0, 1).cut()
	await walk(world, walker, 3 * MINUTE)
	assert.equal(trailSeenBy(watcher, walker).length, 6)
	world.link(0, 1).heal()
	await walk(world, walker, 20 * SECOND)
	assert.ok(longestGap(trailSeenBy(watcher, walker)) <= 15)
	assert.equal(seenBy(watcher, walker).status, 'live')
})

test('the way walked out of range reaches the team from the next node', async (t) => {
	const world = await start(t, { pairs: CHAIN })
	const [walker, watcher] = [await world.addPhone(0), await world.addPhone(1)]
	await walk(world, walker, 30 * SECOND)
	walker.walkAway()
	await walk(world, walker, 3 * MINUTE)
	walker.roamTo(2)
	await walk(world, walker, 10 * SECOND)
	assert.ok(longestGap(trailSeenBy(watcher, walker)) <= 15)
})

test('where a phone went in Standalone stays on that phone', async (t) => {
	const world = await start(t)
	const [walker, watcher] = [await world.addPhone(0), await world.addPhone(0)]
	walker.client.link.disconnect()
	await walk(world, walker, 2 * MINUTE)
	walker.roamTo(0)
	await world.clock.advance(10 * SECOND)
	assert.equal(trailSeenBy(watcher, walker).length, 1)
})

test('a node that lost power never passes off an old position as fresh', async (t) => {
	const world = await start(t)
	const lost = await world.addPhone(0)
	await walk(world, lost, MINUTE)
	lost.walkAway()
	await world.clock.advance(5 * SECOND)
	await world.stopNode(0)
	await world.clock.advance(2 * 60 * MINUTE)
	// Like a Pi, it wakes at the time it went off.
	await world.startNode(0, { skewMs: -2 * 60 * MINUTE })

	const rightClock = await world.addPhone(0)
	const wrongClock = await world.addPhone(0, { skewMs: -YEAR })
	await world.advanceUntil(() => trailSeenBy(wrongClock, lost).length > 3)
	assertNear(seenBy(rightClock, lost).fixAgeMs, 2 * 60 * MINUTE, 20 * SECOND)
	const { status, ageIsFloor } = seenBy(wrongClock, lost)
	assert.deepEqual(
		{ status, ageIsFloor },
		{ status: 'stale', ageIsFloor: true },
	)
})

test('a restarted node learns true ages from a neighbour that stayed on', async (t) => {
	const world = await start(t, { pairs: [[0, 1]] })
	const lost = await world.addPhone(0)
	await walk(world, lost, 30 * SECOND)
	lost.walkAway()
	await world.stopNode(0)
	await world.clock.advance(3 * MINUTE)
	await world.startNode(0, { skewMs: -40 * YEAR })
	const late = await world.addPhone(0, { skewMs: YEAR })
	await world.advanceUntil(
		() => seenBy(late, lost)?.fix && !seenBy(late, lost).ageIsFloor,
	)
	assertNear(seenBy(late, lost).fixAgeMs, 3 * MINUTE + 5 * SECOND, 10 * SECOND)
})

test('trails and ages survive a restart of the phone, with no node to ask', async (t) => {
	const world = await start(t)
	const [walker, watcher] = [await world.addPhone(0), await world.addPhone(0)]
	await walk(world, walker, 11 * MINUTE)
	watcher.walkAway()
	await world.clock.advance(20 * SECOND)
	const before = structuredClone(trailSeenBy(watcher, walker))
	await watcher.restart()
	assert.deepEqual(trailSeenBy(watcher, walker), before)
	assertNear(seenBy(watcher, walker).fixAgeMs, 25 * SECOND, 2 * SECOND)
})

test('a phone whose clock is set back a year, and that is then killed, is still followed', async (t) => {
	const world = await start(t)
	const [walker, watcher] = [
		await world.addPhone(0, { skewMs: 0 }),
		await world.addPhone(0),
	]
	await walk(world, walker, 25 * SECOND)
	walker.skewMs = -YEAR
	await walker.restart()
	await world.advanceUntil(() => walker.client.link.isConnected)
	await walk(world, walker, 10 * SECOND)
	assertNear(
		distance(seenBy(watcher, walker).fix, east(walker.walked)),
		0,
		0.02,
	)
	assert.equal(seenBy(watcher, walker).status, 'live')
})

test('a guest heard by two bridging nodes is one teammate', async (t) => {
	const world = await start(t, { pairs: [[0, 1]] })
	const { client } = await world.addPhone(0)
	await world.advanceUntil(() => world.nodes[1].team.record)
	const guest = {
		uid: 'ANDROID-1',
		source: 'tak',
		callsign: ' Rescue\nHelicopter 7 ',
	}
	assert.equal(
		world.nodes[1].positions.inject(client.team.keys, { ...guest, ...east(0) }),
		true,
	)
	await world.clock.advance(SECOND)
	assert.equal(
		world.nodes[0].positions.inject(client.team.keys, { ...guest, ...east(0) }),
		false,
	)
	await world.clock.advance(5 * SECOND)
	world.nodes[0].positions.inject(client.team.keys, { ...guest, ...east(90) })
	await world.clock.advance(SECOND)

	const [{ callsign, source, fix }, ...others] = client.positions.teammates()
	assert.deepEqual([callsign, source, others], ['Rescue Helic', 'tak', []])
	assertNear(distance(fix, east(90)), 0, 0.02)
})

test('a fix that is not a place is refused by name', async (t) => {
	const { client } = await (await start(t)).addPhone(0)
	assert.throws(
		() => client.positions.reportFix({ lat: 91, lon: 0 }),
		/latitude/,
	)
	assert.throws(
		() => client.positions.reportFix({ lat: 0, lon: NaN }),
		/longitude/,
	)
	assert.equal(client.positions.store.getState().own, null)
})
