import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { fuzzOptions } from '../../../../testing/fuzz.js'
import { encodeCotXml } from './cot-xml.js'
import { readCot } from './cot.js'

const degrees = (limit) =>
	fc.integer({ min: 1, max: limit * 1e7 }).map((value) => value / 1e7)

const events = fc.record({
	uid: fc.string({ minLength: 1 }),
	callsign: fc.oneof(
		fc.string({ minLength: 1 }),
		fc.string({ minLength: 1, unit: 'grapheme' }),
	),
	teamColor: fc.constant('Blue'),
	lat: degrees(90),
	lon: degrees(180),
	time: fc.constant(0),
	stale: fc.constant(1000),
})

test('any callsign and place survive being written and read', () => {
	fc.assert(
		fc.property(events, (event) => {
			const { uid, name, lat, lon } = readCot(encodeCotXml(event)).unit
			assert.deepEqual(
				[uid, name, lat, lon],
				[event.uid, event.callsign, event.lat, event.lon],
			)
		}),
		fuzzOptions,
	)
})

test('damaged events and random bytes never throw, and never give an impossible place', () => {
	const damaged = fc
		.tuple(events, fc.nat(), fc.uint8Array({ maxLength: 4 }))
		.map(([event, at, patch]) => {
			const bytes = encodeCotXml(event)
			Buffer.from(patch).copy(bytes, at % bytes.length)
			return bytes
		})
	const protobuf = fc.uint8Array().map((b) => Buffer.of(0xbf, 1, 0xbf, ...b))
	fc.assert(
		fc.property(fc.oneof(damaged, protobuf, fc.uint8Array()), (bytes) => {
			const { lat = 0, lon = 0 } = readCot(bytes).unit ?? {}
			assert.ok(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)
		}),
		fuzzOptions,
	)
})
