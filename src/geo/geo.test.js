import assert from 'node:assert/strict'
import { test } from 'node:test'
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon'
import fc from 'fast-check'
import LatLon from 'geodesy/latlon-spherical.js'
import Mgrs from 'geodesy/mgrs.js'
import Utm from 'geodesy/utm.js'
import { fuzzOptions } from '../../testing/fuzz.js'
import { formatAge } from './age.js'
import { boundsOf, boundsOverlap } from './bounds.js'
import { formatCoordinates } from './coordinates.js'
import { fromWorld, toWorld } from './mercator.js'
import { areaOf, crossesItself, distanceToEdge, isInside } from './polygon.js'
import { bearing, destination, distance, EARTH_RADIUS_M } from './sphere.js'
import { formatBearing, formatDistance, roundLength } from './units.js'

const within = (limit) =>
	fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((n) => n / 1e6)
const anywhere = (maxLat) =>
	fc.record({ lat: within(maxLat), lon: within(180) })
const check = (...args) => fc.assert(fc.property(...args), fuzzOptions)
const near = (actual, expected, tolerance) =>
	assert.ok(
		Math.abs(actual - expected) <= tolerance,
		`${actual} is not within ${tolerance} of ${expected}`,
	)

test('distance and bearing agree with an independent library', () => {
	check(anywhere(89), anywhere(89), (a, b) => {
		const [from, to] = [a, b].map(({ lat, lon }) => new LatLon(lat, lon))
		const metres = from.distanceTo(to, EARTH_RADIUS_M)
		fc.pre(metres > 1 && metres < 20_000_000)
		near(distance(a, b), metres, 0.001)
		const turn = bearing(a, b) - from.initialBearingTo(to)
		near(((turn + 540) % 360) - 180, 0, 1e-5)
	})
})

test('a destination lies at the distance and bearing asked for', () => {
	const leg = [
		fc.integer({ min: 1, max: 359 }),
		fc.integer({ min: 1, max: 5e6 }),
	]
	check(anywhere(85), ...leg, (from, degrees, metres) => {
		const to = destination(from, degrees, metres)
		near(distance(from, to), metres, 0.001)
		near(bearing(from, to), degrees, 1e-3)
	})
})

test('the Mercator projection can be undone', () => {
	check(anywhere(85), (point) => {
		near(distance(point, fromWorld(toWorld(point))), 0, 0.001)
	})
})

test('point-in-polygon agrees with an independent library, across the antimeridian too', () => {
	const offset = fc.record({ x: within(1), y: within(1) })
	const ring = fc.array(offset, { minLength: 3, maxLength: 12 })
	const lon = fc.oneof(within(180), fc.constant(180))
	check(within(70), lon, ring, offset, (lat, lon, offsets, probe) => {
		const origin = toWorld({ lat, lon })
		const place = ({ x, y }) =>
			fromWorld({ x: origin.x + x / 1000, y: origin.y + y / 1000 })
		const corners = offsets.map(place)
		fc.pre(distanceToEdge(place(probe), corners) > 0.01)
		const expected = booleanPointInPolygon([probe.x, probe.y], {
			type: 'Polygon',
			coordinates: [[...offsets, offsets[0]].map(({ x, y }) => [x, y])],
		})
		assert.equal(isInside(place(probe), corners), expected)
	})
})

test('a square has its edges, its area and no crossing', () => {
	const centre = { lat: 46, lon: 180 }
	const corners = [45, 135, 225, 315].map((degrees) =>
		destination(centre, degrees, 100 * Math.SQRT2),
	)
	near(distanceToEdge(centre, corners), 100, 0.1)
	near(distanceToEdge(destination(centre, 90, 130), corners), 30, 0.1)
	near(areaOf(corners), 40_000, 10)
	assert.equal(isInside({ lat: 46, lon: 0 }, corners), false)
	assert.equal(crossesItself(corners), false)
	assert.equal(crossesItself([0, 2, 1, 3].map((i) => corners[i])), true)
})

test('bounds take the short way across the antimeridian', () => {
	const box = boundsOf([
		{ lat: -17, lon: 179 },
		{ lat: -16, lon: -179.5 },
	])
	assert.deepEqual(box, [179, -17, -179.5, -16])
	assert.equal(boundsOverlap(box, [-179.8, -20, -170, 0]), true)
	assert.equal(boundsOverlap(box, [-180, -90, 180, 90]), true)
	assert.equal(boundsOverlap(box, [0, -20, 170, 0]), false)
})

test('UTM and MGRS are read back to the same spot by an independent library', () => {
	check(anywhere(79), (point) => {
		const grid = Mgrs.parse(formatCoordinates(point, 'mgrs').padStart(18, '0'))
		near(distance(point, grid.toUtm().toLatLon()), 0, 2)
		const [, zone, band, east, north] = formatCoordinates(point, 'utm').match(
			/^(\d+)(\D) (\d+)E (\d+)N$/,
		)
		const utm = new Utm(zone, band < 'N' ? 'S' : 'N', east, north)
		near(distance(point, utm.toLatLon()), 0, 2)
	})
})

test('coordinates round without impossible digits', () => {
	const point = { lat: 45.9999999, lon: -0.0000001 }
	assert.equal(formatCoordinates(point, 'dd'), '46.00000, 0.00000')
	assert.equal(formatCoordinates(point, 'ddm'), `46° 00.000' N, 0° 00.000' E`)
	assert.equal(
		formatCoordinates({ lat: -33.8568, lon: -70.05 }, 'ddm'),
		`33° 51.408' S, 70° 03.000' W`,
	)
	assert.match(formatCoordinates({ lat: 10, lon: 180 }, 'utm'), /^1P /)
	assert.equal(
		formatCoordinates({ lat: 88, lon: 1 }, 'mgrs'),
		'88.00000, 1.00000',
	)
})

test('a bearing of 359.7° reads 0°', () => {
	assert.deepEqual([359.7, 359.4, 0].map(formatBearing), ['0°', '359°', '0°'])
})

test('distances change unit where the rounded value does', () => {
	const read = (units, ...lengths) =>
		lengths.map((m) => formatDistance(m, units))
	assert.deepEqual(read('metric', 0, 999.4, 999.6, 9996, 123_456), [
		'0 m',
		'999 m',
		'1.00 km',
		'10.0 km',
		'123 km',
	])
	assert.deepEqual(read('imperial', 100, 1609.344), ['328 ft', '1.00 mi'])
	assert.equal(roundLength(480, 'metric').label, '200 m')
	assert.equal(roundLength(480, 'imperial').label, '1000 ft')
	assert.equal(roundLength(9000, 'imperial').label, '5 mi')
})

test('ages are rounded down to the unit that matters', () => {
	assert.deepEqual(
		[2, 42, 359, 7500, 7200, 300_000].map((s) => formatAge(s * 1000)),
		[
			'just now',
			'42 s ago',
			'5 min ago',
			'2 h 5 min ago',
			'2 h ago',
			'3 d ago',
		],
	)
})
