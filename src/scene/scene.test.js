import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { fuzzOptions } from '../../testing/fuzz.js'
import { defer, memoryPorts, startTestPhone } from '../../testing/index.js'
import { FRAME_MS, PHONE_SCREEN, startScene } from '../../testing/scene.js'
import { hike, TRAILHEAD } from '../../testing/walkers.js'
import { ManualClock } from '../clock/manual-clock.js'
import { destination, distance } from '../geo/sphere.js'
import { overlap } from './box-index.js'
import { WHOLE_TEAM } from './camera.js'
import { STALE_COLOR } from './colors.js'
import { GLIDE_MS } from './glide.js'
import { layOutLabels } from './labels.js'
import { TRAIL_SHARDS } from './trail-shapes.js'
import { metresPerPixel, projectorFor, unproject } from './viewport.js'

const MINUTE = 60_000
const BRAVO = 'b000000000000000'
const east = (metres) => destination(TRAILHEAD, 90, metres)

/** A scene over a real client. `hear` files a teammate's fix as if it had just been opened. */
async function open(t, view = { ...TRAILHEAD, zoom: 16, following: null }) {
	const clock = new ManualClock()
	const client = await startTestPhone(t, null, {
		passphrase: null,
		ports: memoryPorts({ clock }),
	})
	const scene = startScene(client, clock, { savedView: view })
	defer(t, () => scene.stop())

	function hear(point, { ageMs = 0, deviceId = BRAVO } = {}) {
		const stamp = Math.floor((clock.now() - ageMs) / 1000)
		const fix = { heading: null, accuracy: null, ...point, time: stamp }
		client.positions.book.record(
			{ deviceId, stamp, fix, source: 'mesh' },
			{ ageMs, ageIsFloor: false },
		)
	}
	const pins = () => scene.pins.store.getState().pins
	const lines = () =>
		[...TRAIL_SHARDS, 'heads'].flatMap(
			(name) => scene.shapes.getState()[name].features,
		)
	const trailPoints = () =>
		lines().flatMap(({ geometry }) =>
			geometry.coordinates.map(([lon, lat]) => ({ lat, lon })),
		)
	return { clock, client, scene, hear, pins, lines, trailPoints }
}

/** A fix every five seconds, the last one now. */
function hearWalk({ hear }, points) {
	points.forEach(
		(point, i) =>
			point && hear(point, { ageMs: (points.length - 1 - i) * 5000 }),
	)
}
const straight = (count) => Array.from({ length: count }, (_, i) => east(i * 7))

test('a dot never jumps while a hike is replayed, with fixes mid-glide and out of order', async (t) => {
	const { clock, scene, hear } = await open(t)
	const [first, ...rest] = hike(60)
	hear(first)
	await clock.advance(GLIDE_MS)
	let drawn = first
	let leg = 0
	let moves = 0
	scene.pins.watch(BRAVO, (point) => {
		const oneFrame =
			(leg * FRAME_MS) / GLIDE_MS + 0.25 * metresPerPixel(scene.camera.view)
		assert.ok(
			distance(drawn, point) <= oneFrame * 1.01,
			`Jumped ${distance(drawn, point)} m`,
		)
		drawn = point
		moves++
	})
	for (const [i, point] of rest.entries()) {
		// The last frame of one glide may still be on its way.
		leg = Math.max(distance(drawn, point), i % 3 ? leg : 0)
		hear(point)
		if (i % 5 === 0) hear(east(5000), { ageMs: MINUTE })
		await clock.advance([400, 1000, 1100][i % 3])
	}
	await clock.advance(GLIDE_MS + FRAME_MS)
	assert.equal(distance(drawn, rest.at(-1)), 0)
	assert.ok(moves > 500)
})

test('a glide takes one second, and the short way across the antimeridian', async (t) => {
	const { clock, scene, hear, lines } = await open(t, {
		lat: -17,
		lon: 180,
		zoom: 16,
		following: null,
	})
	hear({ lat: -17, lon: 179.9999 })
	await clock.advance(5000)
	hear({ lat: -17, lon: -179.9999 })
	await clock.advance(GLIDE_MS / 2)
	assert.ok(distance(scene.pins.placeOf(BRAVO), { lat: -17, lon: 180 }) < 1)
	await clock.advance(GLIDE_MS / 2 + FRAME_MS)
	assert.equal(scene.pins.placeOf(BRAVO).lon, -179.9999)
	await clock.advance(2000)
	const [[from], [to]] = lines()[0].geometry.coordinates
	assert.ok(Math.abs(to - from) < 0.001)
})

test('a dot turns grey at 5 minutes and goes at 30, and its trail stays', async (t) => {
	const map = await open(t)
	const { clock, scene, pins, trailPoints } = map
	hearWalk(map, straight(15))
	await clock.advance(5 * MINUTE - 2000)
	assert.equal(pins()[0].status, 'live')
	await clock.advance(4000)
	assert.deepEqual(
		[pins()[0].color, pins()[0].label.lines[0].detail],
		[STALE_COLOR, '5 min'],
	)
	const trail = trailPoints()
	await clock.advance(40 * MINUTE)
	assert.deepEqual(pins(), [])
	assert.deepEqual(trailPoints(), trail)

	scene.setLook({ selectedId: BRAVO })
	await clock.advance(100)
	assert.equal(pins()[0].status, 'hidden')
})

test('a trail fades, follows the length setting, breaks at a long gap and skips a wild fix', async (t) => {
	const map = await open(t)
	const { clock, client, lines, trailPoints } = map
	const walk = straight(480)
	walk[400] = destination(walk[400], 0, 200)
	walk.fill(null, 300, 340)
	hearWalk(map, walk)
	await clock.advance(2000)
	const stepOf = (point) => Math.round(distance(TRAILHEAD, point) / 7)
	const steps = () => trailPoints().map(stepOf)

	assert.deepEqual([Math.min(...steps()), Math.max(...steps())], [119, 479])
	assert.ok(
		trailPoints().every(({ lat }) => Math.abs(lat - TRAILHEAD.lat) < 1e-4),
	)
	const spans = lines().map(({ geometry: { coordinates } }) =>
		[coordinates[0], coordinates.at(-1)].map(([lon, lat]) =>
			stepOf({ lat, lon }),
		),
	)
	assert.ok(spans.every(([from, to]) => to < 300 || from >= 340))
	const opacities = lines().map(({ properties }) => properties.opacity)
	assert.deepEqual(opacities, opacities.toSorted())
	assert.ok(opacities[0] < 0.5 && opacities.at(-1) === 1)

	await client.profile.update({ trailMinutes: 5 })
	await clock.advance(1000)
	assert.equal(Math.min(...steps()), 419)
})

test('a wild fix is not drawn into the trail even before the next one shows it up', async (t) => {
	const map = await open(t)
	hearWalk(map, straight(10))
	for (const point of [destination(east(70), 0, 200), east(77)]) {
		await map.clock.advance(5000)
		map.hear(point)
		for (let elapsed = 0; elapsed < 1500; elapsed += 100) {
			await map.clock.advance(100)
			assert.ok(
				map
					.trailPoints()
					.every(({ lat }) => Math.abs(lat - TRAILHEAD.lat) < 1e-4),
			)
		}
	}
})

test('a team that stands together shares one label, and a tap offers all of them', async (t) => {
	const { clock, scene, hear, pins } = await open(t)
	for (let i = 0; i < 12; i++)
		hear(east(i / 2), { deviceId: i.toString(16).repeat(16) })
	await clock.advance(1000)
	const labels = pins().flatMap(({ label }) => label ?? [])
	assert.equal(labels.length, 1)
	assert.equal(labels[0].lines.at(-1).detail, '+9 more')
	assert.equal(scene.pins.pinsAt(east(10), scene.camera.view).length, 12)
	assert.deepEqual(scene.pins.pinsAt(east(-80), scene.camera.view), [])
})

test('no label covers another or leaves the screen', () => {
	const spot = fc.record({
		x: fc.nat(389),
		y: fc.nat(779),
		text: fc.string({ minLength: 1, maxLength: 12 }),
	})
	const property = fc.property(
		fc.array(spot, { maxLength: 100, size: 'max' }),
		(spots) => {
			const items = spots.map(({ x, y, text }, id) => ({
				x,
				y,
				radius: 12,
				huddles: true,
				line: { text },
				pin: { id },
			}))
			const boxes = [...layOutLabels(items, { ...PHONE_SCREEN, hidden: [] })]
				.filter(([, { label }]) => label)
				.map(([id, { label }]) => ({
					...label,
					x: items[id].x + label.x,
					y: items[id].y + label.y,
				}))
			assert.equal(boxes.length > 0, spots.length > 0)
			for (const box of boxes) {
				assert.equal(boxes.filter((other) => overlap(box, other)).length, 1)
				assert.ok(box.x >= 0 && box.x + box.width <= PHONE_SCREEN.width)
			}
		},
	)
	fc.assert(property, fuzzOptions)
})

test('a still map asks for no frames, and a stopped one does nothing until it is started', async (t) => {
	const { clock, scene, hear } = await open(t)
	hear(east(0))
	await clock.advance(5000)
	const { frames } = scene.counts
	await clock.advance(MINUTE)
	assert.equal(scene.counts.frames, frames)

	scene.stop()
	hear(east(50))
	await clock.advance(MINUTE)
	assert.equal(scene.counts.frames, frames)
	scene.start()
	await clock.advance(2000)
	assert.equal(distance(scene.pins.placeOf(BRAVO), east(50)), 0)
})

test('a first map frames the team, leaving out a watcher on another continent', async (t) => {
	const { clock, client, scene, hear } = await open(t, null)
	const isOnScreen = (point) => {
		const { x, y } = projectorFor(scene.camera.view)(point)
		return x > 0 && x < PHONE_SCREEN.width && y > 0 && y < PHONE_SCREEN.height
	}
	client.positions.reportFix({ lat: 40, lon: -105 })
	hear(east(0))
	hear(east(900), { deviceId: 'c'.repeat(16) })
	await clock.advance(2000)
	assert.equal(scene.camera.following, WHOLE_TEAM)
	assert.ok(
		scene.camera.view.zoom > 13 && isOnScreen(east(0)) && isOnScreen(east(900)),
	)
	hear(east(-2000))
	await clock.advance(2000)
	assert.ok(isOnScreen(east(-2000)))
})

test('following survives a pinch but not a drag', async (t) => {
	const { clock, scene, hear } = await open(t)
	const { camera } = scene
	hear(east(0))
	camera.follow(BRAVO)
	await clock.advance(5000)
	hear(east(300))
	assert.ok(distance(camera.view, east(300)) < 0.01)

	camera.touched()
	camera.moved({ ...east(320), zoom: 17.5 }, { resting: true })
	assert.ok(
		camera.view.zoom === 17.5 && distance(camera.view, east(300)) < 0.01,
	)
	camera.touched()
	camera.moved(east(400), { resting: true })
	assert.equal(camera.following, null)
})

test('screen and ground positions convert both ways, however the map is turned', () => {
	const anyView = fc.record({
		lat: fc.integer({ min: -70, max: 70 }),
		lon: fc.integer({ min: -180, max: 180 }),
		zoom: fc.integer({ min: 4, max: 20 }),
		bearing: fc.nat(359),
	})
	const property = fc.property(
		anyView,
		fc.nat(390),
		fc.nat(780),
		(camera, x, y) => {
			const view = { ...camera, ...PHONE_SCREEN }
			const back = projectorFor(view)(unproject(view, { x, y }))
			assert.ok(Math.hypot(back.x - x, back.y - y) < 0.01)
		},
	)
	fc.assert(property, fuzzOptions)
	const facingEast = { ...TRAILHEAD, zoom: 15, bearing: 90, ...PHONE_SCREEN }
	assert.ok(
		projectorFor(facingEast)(east(100)).y < PHONE_SCREEN.height / 2 - 50,
	)
})
