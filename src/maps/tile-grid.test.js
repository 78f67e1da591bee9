import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { fuzzOptions } from '../../testing/fuzz.js'
import { toWorld } from '../geo/mercator.js'
import { formatSize } from './format-size.js'
import { rangeHolds, rangesOfBox } from './tile-grid.js'

const degrees = (limit) =>
	fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((n) => n / 1e4 + 1e-7)

test('each corner of a box lies in exactly one of its ranges, across the antimeridian too', () => {
	fc.assert(
		fc.property(
			degrees(179),
			degrees(179),
			degrees(84),
			degrees(84),
			fc.nat(20),
			(west, east, a, b, z) => {
				const ranges = rangesOfBox(
					[west, Math.min(a, b), east, Math.max(a, b)],
					z,
				)
				for (const corner of [
					{ lon: west, lat: a },
					{ lon: east, lat: b },
				]) {
					const { x, y } = toWorld(corner)
					const tile = {
						z,
						x: Math.floor(x * 2 ** z),
						y: Math.floor(y * 2 ** z),
					}
					assert.equal(
						ranges.filter((range) => rangeHolds(range, tile)).length,
						1,
					)
				}
			},
		),
		fuzzOptions,
	)
})

test('sizes are short, in powers of 1,000', () => {
	assert.deepEqual(
		[10, 49_152, 999_700, 1_377_280, 52e6, 2.05e9].map(formatSize),
		['1 kB', '49 kB', '1.0 MB', '1.4 MB', '52 MB', '2.0 GB'],
	)
})
