import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { DEFAULT_SETTINGS } from '../../../src/nodes/settings.js'
import { pack, unpack } from '../../../src/protocol/codec.js'
import { fuzzOptions } from '../../../testing/fuzz.js'
import { decodeStatus, encodeStatus } from './status-message.js'
import { readingsChanged, settingsChanged } from './status-news.js'

const { status } = decodeStatus(
	encodeStatus({
		run: 1,
		serial: 1,
		status: {
			...DEFAULT_SETTINGS,
			...{
				settingsRevision: 0,
				grantKey: new Uint8Array(32),
				simulated: false,
			},
			...{ gps: 'fix', lat: 46.36, lon: 14.09, rssiDbm: -70, batteryPct: 21 },
		},
	}),
)
const bytes = encodeStatus({ run: 1, serial: 2, status })

test('a damaged status is dropped or stays within range', () => {
	fc.assert(
		fc.property(
			fc.nat(bytes.length - 1),
			fc.uint8Array({ maxLength: 3 }),
			(at, patch) => {
				const damaged = Buffer.from(bytes)
				Buffer.from(patch).copy(damaged, at)
				const { lat, batteryPct } = decodeStatus(damaged)?.status ?? status
				assert.ok(Math.abs(lat) <= 90 && batteryPct <= 100)
			},
		),
		fuzzOptions,
	)
})

test('values that a later release adds are passed over', () => {
	assert.deepEqual(
		decodeStatus(pack([...unpack(bytes), 'new', 1])).status,
		status,
	)
})

test('jitter is no news; a move, a low battery and a setting are', () => {
	const after = (changes) => [status, { ...status, ...changes }]
	assert.equal(readingsChanged(...after({ lat: 46.3601, rssiDbm: -72 })), false)
	assert.equal(readingsChanged(...after({ lat: 46.361 })), true)
	assert.equal(readingsChanged(...after({ batteryPct: 20 })), true)
	assert.equal(settingsChanged(...after({ batteryPct: 5 })), false)
	assert.equal(settingsChanged(...after({ takState: 'ready' })), true)
})
