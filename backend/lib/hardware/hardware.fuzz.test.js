import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { fuzzOptions } from '../../../testing/fuzz.js'
import { parseGpsdLine } from './gpsd.js'
import { parseStationSignals } from './mesh-radio.js'

test('no line from gpsd gives an impossible place', () => {
	const value = fc.oneof(fc.double({ min: -400, max: 400 }), fc.jsonValue())
	const report = fc
		.record({ class: fc.constant('TPV'), mode: value, lat: value, lon: value })
		.map(JSON.stringify)
	fc.assert(
		fc.property(fc.oneof(report, fc.json(), fc.string()), (line) => {
			const { lat = 0, lon = 0 } = parseGpsdLine(line) ?? {}
			assert.ok(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)
		}),
		fuzzOptions,
	)
})

test('no output of iw gives a signal that a radio cannot hear', () => {
	const station = fc
		.tuple(
			fc.string(),
			fc.oneof(fc.integer({ min: -2000, max: 50 }), fc.string()),
		)
		.map(([noise, dbm]) => `Station ${noise}\n\tsignal: ${dbm} dBm\n`)
	fc.assert(
		fc.property(fc.array(station), (stations) => {
			for (const dbm of parseStationSignals(stations.join(''))) {
				assert.ok(dbm < 0 && dbm > -150)
			}
		}),
		fuzzOptions,
	)
})
