import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { fuzzOptions } from '../../testing/fuzz.js'
import { layOutNodes } from './topology-layout.js'

const SIZE = { width: 328, height: 400 }
const NO_GPS = { lat: null, lon: null }

const layOut = (places) =>
	layOutNodes(
		places.map((place, index) => ({ id: `n${index}`, ...place })),
		SIZE,
	)

test('nodes are drawn to scale with north up, across the antimeridian too', () => {
	const { points, dividerY } = layOut([
		{ lat: 60, lon: 179.99 },
		{ lat: 60, lon: -179.99 },
		{ lat: 60.01, lon: 179.99 },
	])
	const { n0: origin, n1: east, n2: north } = points
	assert.equal(dividerY, null)
	assert.deepEqual([east.y, north.x], [origin.y, origin.x])
	// At 60°, two hundredths of a degree east are as far as one north.
	assert.ok(Math.abs((east.x - origin.x) / (origin.y - north.y) - 1) < 0.01)
})

test('nodes on one mast can each be tapped', () => {
	const { n0, n1, n2 } = layOut(Array(3).fill({ lat: 46, lon: 14 })).points
	for (const [a, b] of [
		[n0, n1],
		[n1, n2],
		[n0, n2],
	]) {
		assert.ok(Math.hypot(a.x - b.x, a.y - b.y) >= 48)
	}
})

test('every node is inside the picture, and those without GPS are below the divider', () => {
	const degrees = (limit) => fc.double({ min: -limit, max: limit, noNaN: true })
	const place = fc.oneof(
		fc.constant(NO_GPS),
		fc.record({ lat: degrees(90), lon: degrees(180) }),
	)
	fc.assert(
		fc.property(fc.array(place, { minLength: 1, maxLength: 20 }), (places) => {
			const { points, dividerY } = layOut(places)
			places.forEach(({ lat }, index) => {
				const { x, y } = points[`n${index}`]
				assert.ok(x > 0 && x < SIZE.width && y > 0 && y < SIZE.height)
				assert.equal(y > (dividerY ?? Infinity), lat === null)
			})
		}),
		fuzzOptions,
	)
})
