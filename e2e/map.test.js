import assert from 'node:assert/strict'
import { test } from 'node:test'
import { destination, distance } from '../src/geo/sphere.js'
import { startTestPhone, until } from '../testing/index.js'
import { hike, TRAILHEAD } from '../testing/walkers.js'
import { settle } from './lib/inspect.js'
import {
	openJoinedPhone,
	openStandalonePhone,
	startWebNode,
} from './lib/index.js'

const geolocationOf = ({ lat, lon }) => ({
	latitude: lat,
	longitude: lon,
	accuracy: 5,
})
const moveTo = (page, point) =>
	page.context().setGeolocation(geolocationOf(point))

/** The middle of a pin, once it and any sheet have come to rest. */
async function restingSpot(page, testID) {
	await settle(page)
	return page.getByTestId(testID).evaluate(async (pin) => {
		const spot = () => {
			const { x, y, width, height } = pin.getBoundingClientRect()
			return [x + width / 2, y + height / 2]
		}
		for (
			let since = performance.now(), last;
			;
			await new Promise(requestAnimationFrame)
		) {
			if (String(spot()) !== last) since = performance.now()
			last = String(spot())
			if (performance.now() - since > 300) return spot()
		}
	})
}

const tap = async (page, testID) =>
	page.mouse.click(...(await restingSpot(page, testID)))

async function startTool(page, name) {
	await page.getByTestId('map-tools').click()
	await page.getByTestId(`tool-${name}`).click()
	await page.getByTestId('tool-sheet').waitFor()
	await settle(page)
}

test('check 10: two points 1.000 km apart due east measure 1.00 km at 90°', async (t) => {
	const node = await startWebNode(t)
	const teammate = await startTestPhone(t, node, { callsign: 'Bravo' })
	teammate.positions.reportFix(destination(TRAILHEAD, 90, 1000))
	const page = await openJoinedPhone(t, node, {
		geolocation: geolocationOf(TRAILHEAD),
	})
	await page.getByTestId('dot-own').waitFor()
	await page.getByTestId('dot-Bravo').waitFor()
	await startTool(page, 'measure')
	await tap(page, 'dot-own')
	await tap(page, 'dot-Bravo')
	await page.getByTestId('measure-distance').getByText('1.00 km').waitFor()
	assert.equal(await page.getByTestId('measure-bearing').innerText(), '90° E')
	await page.getByTestId('sheet-close').click()

	await t.test(
		'tapping the teammate shows their age and coordinates',
		async () => {
			await tap(page, 'dot-Bravo')
			assert.match(
				await page.getByTestId('teammate-age').innerText(),
				/^Last seen /,
			)
			assert.equal(
				await page.getByTestId('coordinates').innerText(),
				'46.28360, 13.89971',
			)
			await page.getByTestId('sheet-close').click()
		},
	)

	await t.test(
		'a marker reaches the teammate, and its deletion comes back',
		async () => {
			await page.mouse.click(200, 200, { button: 'right' })
			await page.getByTestId('marker-title').fill('Red <glove>')
			await page.getByTestId('annotation-save').click()
			const markers = () => teammate.annotations.store.getState().markers
			await until(() => markers()[0]?.title === 'Red <glove>')
			await page.getByTestId('marker-Red <glove>').waitFor()
			await teammate.annotations.remove(markers()[0].id)
			await page
				.getByTestId('marker-Red <glove>')
				.waitFor({ state: 'detached' })
		},
	)
})

test('check 12: walking out of a zone raises a notification', async (t) => {
	const page = await openStandalonePhone(t, await startWebNode(t), {
		geolocation: geolocationOf(TRAILHEAD),
		// Headless Chromium shows no notifications, and so always denies them.
		beforeLoad: (page) =>
			page.addInitScript(() => {
				window.notified = []
				window.Notification = class {
					static permission = 'granted'
					static requestPermission = async () => 'granted'
					constructor(title) {
						window.notified.push(title)
					}
				}
			}),
	})
	await page.getByTestId('map-scale').getByText('200 m').waitFor()
	await startTool(page, 'zone')
	const [x, y] = await restingSpot(page, 'dot-own')
	await page.mouse.click(x - 100, y - 60)
	await page.mouse.click(x + 100, y - 60)
	await page.getByTestId('vertex-1').waitFor()
	await page.getByTestId('tool-done').click()
	await page.getByText('A zone needs at least 3 corners').waitFor()
	await page.mouse.click(x, y + 80)
	await page.getByTestId('vertex-2').waitFor()
	await page.getByTestId('tool-done').click()
	await page.getByTestId('zone-name').fill('Sector A')
	await page.getByTestId('zone-alert').click()
	await page.getByTestId('annotation-save').click()
	await page.getByTestId('zone-alert-on').waitFor()

	let metres = 0
	await until(
		async () => {
			await moveTo(page, destination(TRAILHEAD, 0, (metres += 2)))
			return page.evaluate(() => window.notified.length)
		},
		{ timeoutMs: 60_000 },
	)
	await page.getByTestId('toast').getByText('You left Sector A').waitFor()
	assert.deepEqual(await page.evaluate(() => window.notified), [
		'You left Sector A',
	])
})

test('a dot is drawn without a jump on every frame of a replayed hike, and the view is restored', async (t) => {
	const [start, ...walk] = hike(9)
	const page = await openStandalonePhone(t, await startWebNode(t), {
		geolocation: geolocationOf(start),
	})
	await page.getByTestId('map-scale').getByText('200 m').waitFor()
	await page.getByTestId('map-zoom-in').click()
	await page.getByTestId('map-scale').getByText('100 m').waitFor()
	await restingSpot(page, 'dot-own')
	const barPixels = await page
		.getByTestId('map-scale')
		.evaluate((plate) => plate.lastChild.offsetWidth)
	await page.getByTestId('dot-own').evaluate((dot) => {
		window.samples = []
		// An observer sees each frame's position as it is drawn, however slow the frame.
		new MutationObserver(() => {
			const { x, y } = dot.getBoundingClientRect()
			window.samples.push({ x, y, at: performance.now() })
		}).observe(dot.parentNode, { attributeFilter: ['style'] })
	})

	for (const point of walk) {
		const seen = await page.evaluate(() => window.samples.length)
		await moveTo(page, point)
		// The next fix comes mid-glide.
		await page.waitForFunction((count) => window.samples.length > count, seen)
		await page.waitForTimeout(400)
	}
	const end = await restingSpot(page, 'dot-own')
	const samples = await page.evaluate(() => window.samples)

	// A dot that glides is never further from its fix than the last few legs, and covers that in a second.
	const legs = walk.map((point, i) => distance(walk[i - 1] ?? start, point))
	const topSpeed = (3 * Math.max(...legs) * barPixels) / 100 / 1000
	assert.ok(samples.length > walk.length)
	samples.slice(2).forEach(({ x, y, at }, i) => {
		const pixels = Math.hypot(x - samples[i + 1].x, y - samples[i + 1].y)
		// Two frames' time, since a busy machine may stall between drawing a frame and sampling it.
		assert.ok(
			pixels <= topSpeed * (at - samples[i].at) + 0.5,
			`Jumped ${pixels} px`,
		)
	})

	await page.reload()
	await page.getByTestId('map-scale').getByText('100 m').waitFor()
	const restored = await restingSpot(page, 'dot-own')
	assert.ok(Math.hypot(restored[0] - end[0], restored[1] - end[1]) < 1)
})
