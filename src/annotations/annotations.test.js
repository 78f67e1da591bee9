import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { seededRandom } from '../../backend/lib/emulator/seeded-random.js'
import { fuzzOptions } from '../../testing/fuzz.js'
import {
	memoryPorts,
	startTestNode,
	startTestPhone,
	until,
	untilLink,
} from '../../testing/index.js'
import { World } from '../../testing/simulation/world.js'
import { TRAILHEAD } from '../../testing/walkers.js'
import { ManualClock } from '../clock/manual-clock.js'
import { destination } from '../geo/sphere.js'
import { supersedes } from './versions.js'

const YEAR = 365 * 24 * 3600_000
const CAMP = { title: 'Camp', ...TRAILHEAD }
const east = (metres) => destination(TRAILHEAD, 90, metres)
const pair = ({ lat, lon }) => [lat, lon]
/** Its edges are 100 m from the trailhead. */
const SQUARE = {
	name: 'Sector A',
	color: '#C2510A',
	alertOnExit: true,
	points: [45, 135, 225, 315].map((degrees) =>
		pair(destination(TRAILHEAD, degrees, 100 * Math.SQRT2)),
	),
}
const titles = (client) =>
	client.annotations.store.getState().markers.map(({ title }) => title)

test('a clock that is a year ahead cannot freeze a marker', async (t) => {
	const world = await World.start(t, { pairs: [[0, 1]] })
	const { client: ahead } = await world.addPhone(0, { skewMs: YEAR })
	const { client: right } = await world.addPhone(1)
	const id = await ahead.annotations.saveMarker(CAMP)
	await world.advanceUntil(() => titles(right).length)
	await right.annotations.saveMarker({ id, title: 'New camp' })
	await world.advanceUntil(() => titles(ahead)[0] === 'New camp')
	assert.deepEqual(titles(right), ['New camp'])
})

test('a phone that was away gets what it missed, and cannot bring a deleted marker back', async (t) => {
	const world = await World.start(t, { pairs: [[0, 1]] })
	const [stayed, away] = [
		await world.addPhone(0),
		await world.addPhone(1, { skewMs: YEAR }),
	]
	const id = await stayed.client.annotations.saveMarker(CAMP)
	await world.advanceUntil(() => titles(away.client).length)
	away.walkAway()
	await stayed.client.annotations.remove(id)
	await stayed.client.annotations.saveZone(SQUARE)
	await away.client.annotations.saveMarker({ id, title: 'Edited while away' })
	await away.restart()
	assert.deepEqual(titles(away.client), ['Edited while away'])

	away.roamTo(1)
	await world.clock.advance(5000)
	assert.deepEqual([titles(stayed.client), titles(away.client)], [[], []])
	assert.deepEqual(
		away.client.annotations.store.getState().zones[0].points,
		SQUARE.points,
	)
	await assert.rejects(
		away.client.annotations.saveMarker({ id, title: 'Again' }),
		/has been deleted/,
	)
})

test('every order of the same edits ends in the same version', () => {
	const edit = fc.record({
		updatedAt: fc.nat(4),
		editorId: fc.constantFrom('a', 'b', 'c'),
		deleted: fc.nat(9).map((n) => !n),
	})
	const winner = (edits) => {
		const last = edits.reduce((held, next) =>
			supersedes(next, held) ? next : held,
		)
		return last.deleted ? 'deleted' : `${last.updatedAt} ${last.editorId}`
	}
	const property = fc.property(fc.array(edit, { minLength: 1 }), (edits) => {
		assert.deepEqual(winner(edits.toReversed()), winner(edits))
	})
	fc.assert(property, fuzzOptions)
})

test('what was made in Standalone reaches the team only once it is shared', async (t) => {
	const node = await startTestNode(t)
	const teammate = await startTestPhone(t, node)
	const solo = await startTestPhone(t, null, { callsign: 'Solo' })
	await solo.annotations.saveMarker({ ...CAMP, title: 'Home' })
	const id = await solo.annotations.saveMarker(CAMP)
	solo.link.connect(node.address)
	await untilLink(solo, 'connected')
	await solo.annotations.decideSharing([id], true)
	await until(() => titles(teammate).length)
	assert.deepEqual(
		[titles(teammate), titles(solo).sort()],
		[['Camp'], ['Camp', 'Home']],
	)
})

async function standalone(t) {
	const clock = new ManualClock()
	const client = await startTestPhone(t, null, {
		passphrase: null,
		ports: memoryPorts({ clock }),
	})
	const exits = []
	client.events.on('zone_exit', ({ name }) => exits.push(name))
	async function walk(...stops) {
		for (const metres of stops) {
			client.positions.reportFix({ ...east(metres), accuracy: 8 })
			await clock.advance(2000)
		}
	}
	return { client, annotations: client.annotations, exits, walk }
}

test('bad markers and zones are refused by cause, and nothing is stored', async (t) => {
	const { annotations } = await standalone(t)
	const withPoints = (...order) =>
		annotations.saveZone({
			...SQUARE,
			points: order.map((i) => SQUARE.points[i]),
		})
	await assert.rejects(withPoints(0, 1), /at least 3 corners/)
	await assert.rejects(withPoints(0, 2, 1, 3), /cannot cross/)
	await assert.rejects(withPoints(0, 1, 1), /one line/)
	await assert.rejects(
		annotations.saveMarker({ ...CAMP, title: 'x'.repeat(41) }),
		/at most 40/,
	)
	await assert.rejects(
		annotations.saveMarker({ ...CAMP, title: ' \n' }),
		/Enter a title/,
	)
	await assert.rejects(
		annotations.saveMarker({ ...CAMP, lat: 100 }),
		/latitude/,
	)
	assert.deepEqual(annotations.store.getState(), { markers: [], zones: [] })
	await annotations.saveMarker({ ...CAMP, title: '👨‍👩‍👧'.repeat(40) })
})

test('a zone alerts once for each real exit', async (t) => {
	const { client, annotations, exits, walk } = await standalone(t)
	await annotations.saveZone(SQUARE)
	await walk(0, 60, 110, 130, 150, 170, 200, 250)
	assert.deepEqual(exits, ['Sector A'])
	assert.equal(client.notices.at(-1).text, 'You left Sector A')
	await walk(90, 70, 50, 130, 150, 170)
	assert.equal(exits.length, 2)
})

test('jitter on the edge, one 200 m jump, or starting outside raises no alert', async (t) => {
	const { annotations, exits, walk } = await standalone(t)
	const id = await annotations.saveZone(SQUARE)
	await walk(300, 280, 80, 260, 240, 220)
	const random = seededRandom(4)
	await walk(
		50,
		50,
		50,
		250,
		50,
		...Array.from({ length: 300 }, () => 85 + random() * 30),
		0,
		0,
		0,
	)
	// Nor does moving the zone away from someone.
	await annotations.saveZone({
		id,
		points: SQUARE.points.map(([lat, lon]) => [lat + 0.1, lon]),
	})
	await walk(0, 0, 0)
	assert.deepEqual(exits, [])
})
