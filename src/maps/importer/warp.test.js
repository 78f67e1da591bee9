import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { fuzzOptions } from '../../../testing/fuzz.js'
import { worldY } from '../../geo/mercator.js'
import { wrapLongitude } from '../../geo/sphere.js'
import { cornersOfBox } from '../boxes.js'
import { BLUE, GREEN, quarteredPng, RED, YELLOW } from '../test-helpers.js'
import { decodeImage } from './decode-image.js'
import { drawsAsItIs, planPieces, warpPiece } from './warp.js'

const image = {
	type: 'png',
	width: 64,
	height: 64,
	read: () => quarteredPng(64),
}
const overlayAt = (corners, fields) => ({
	corners,
	image,
	opacity: 1,
	...fields,
})

/** The colour that a renderer shows at a place, given north-up pieces. */
function colorAt(overlay, picture, [lon, lat]) {
	for (const piece of planPieces(overlay)) {
		const [[west, north], , [east, south]] = piece.corners
		assert.ok(west >= -180 && west < east && east <= 180)
		const across = (wrapLongitude(lon) - west) / (east - west)
		const down = (worldY(lat) - worldY(north)) / (worldY(south) - worldY(north))
		if (Math.min(across, down) < 0 || Math.max(across, down) >= 1) continue
		const { width, height, data } = warpPiece(overlay, picture, piece)
		const at =
			(Math.floor(down * height) * width + Math.floor(across * width)) * 4
		return [...data.subarray(at, at + 4)]
	}
}

test('each part of an image lands where KML puts it, on any quad', async () => {
	const picture = await decodeImage(image)
	const between = (min, max) =>
		fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100)
	const place = fc.record({
		lon: fc.oneof(between(-170, 170), fc.constant(179.99)),
		lat: between(-60, 60),
		angle: between(0, 6.28),
		radius: between(0.01, 15),
		reaches: fc.array(between(0.5, 1), { minLength: 4, maxLength: 4 }),
	})
	const quarters = [
		[0.47, 0.47, RED],
		[0.53, 0.03, GREEN],
		[0.97, 0.97, BLUE],
		[0.03, 0.53, YELLOW],
	]
	fc.assert(
		fc.property(
			place,
			fc.constantFrom(...quarters),
			({ lon, lat, angle, radius, reaches }, [u, v, color]) => {
				const corners = reaches.map((reach, i) => [
					lon + radius * reach * Math.sin(angle + (i * Math.PI) / 2),
					lat + radius * reach * Math.cos(angle + (i * Math.PI) / 2),
				])
				const weights = [(1 - u) * (1 - v), u * (1 - v), u * v, (1 - u) * v]
				const spot = [0, 1].map((axis) =>
					corners.reduce(
						(sum, corner, i) => sum + corner[axis] * weights[i],
						0,
					),
				)
				assert.deepEqual(colorAt(overlayAt(corners), picture, spot), color)
			},
		),
		{ ...fuzzOptions, numRuns: fuzzOptions.numRuns / 5 },
	)
})

test('a picture of the whole world is warped to the edges of the map, and fades', async () => {
	const world = overlayAt(cornersOfBox([-180, -90, 180, 90]), { opacity: 0.2 })
	const picture = await decodeImage(image)
	assert.deepEqual(colorAt(world, picture, [179, -84]), [
		...BLUE.slice(0, 3),
		51,
	])
	assert.deepEqual(colorAt(world, picture, [-1, 2]), [...RED.slice(0, 3), 51])
})

test('an image is left as it is only where the renderer would draw it right', () => {
	const upright = cornersOfBox([14, 46, 14.1, 46.1])
	const turned = [
		[14, 46.05],
		[14.05, 46.1],
		[14.1, 46.05],
		[14.05, 46],
	]
	const cases = [
		[overlayAt(upright), true, true],
		[overlayAt(turned), true, false],
		[overlayAt([...upright.slice(2), ...upright.slice(0, 2)]), true, false],
		[overlayAt(upright, { opacity: 0.5 }), true, false],
		[overlayAt(upright, { image: { ...image, type: 'gif' } }), false, false],
		[overlayAt(upright.with(1, [14.05, 46.1])), false, false],
		[overlayAt(cornersOfBox([-125, 24, -70, 50])), false, false],
		[overlayAt(cornersOfBox([179.9, 0, 180.1, 0.1])), false, false],
	]
	for (const [overlay, ...expected] of cases) {
		assert.deepEqual(
			[false, true].map((flat) => drawsAsItIs(overlay, { flat })),
			expected,
		)
	}
})
