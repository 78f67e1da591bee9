import assert from 'node:assert/strict'
import * as nodeCrypto from 'node:crypto'
import { test } from 'node:test'
import fc from 'fast-check'
import { fuzzOptions } from '../../testing/fuzz.js'
import { distance } from '../geo/sphere.js'
import { createCryptoPort } from '../keys/crypto-port.js'
import { sealBytes } from '../keys/sealing.js'
import { findGaps, thinOut } from './gaps.js'
import { openReport, sealReport } from './report.js'
import { Trail } from './trail.js'

const crypto = createCryptoPort(nodeCrypto)
const keys = { keyId: '0a1b2c3d', positionKey: crypto.randomBytes(32) }
const deviceId = '0123456789abcdef'
const check = (...args) => fc.assert(fc.property(...args), fuzzOptions)
const between = (min, max) => fc.double({ min, max, noNaN: true })

const anyReport = fc
	.record({
		stamp: fc.nat(2 ** 31 - 1),
		age: fc.nat(1e6),
		lat: between(-90, 90),
		lon: between(-180, 180),
		heading: fc.option(between(0, 360)),
		accuracy: fc.option(between(0, 5000)),
	})
	.map(({ stamp, age, ...fix }) => ({
		deviceId,
		stamp,
		fix: { ...fix, time: stamp - age },
	}))

test('a report is 57 bytes, and opens to the same place and time', () => {
	check(anyReport, (report) => {
		const sealed = sealReport(crypto, keys, report)
		assert.equal(sealed.length, 57)
		const { fix, stamp } = openReport(crypto, keys.positionKey, sealed)
		assert.deepEqual([stamp, fix.time], [report.stamp, report.fix.time])
		assert.ok(distance(fix, report.fix) < 0.01)
		assert.equal(fix.heading === null, report.fix.heading === null)
		assert.ok(
			Math.abs(((fix.heading - report.fix.heading + 540) % 360) - 180) <= 0.76,
		)
		// It may claim less accuracy than the receiver did, but never more.
		assert.ok(
			fix.accuracy >= report.fix.accuracy &&
				fix.accuracy <= report.fix.accuracy + 100,
		)
	})
})

test('a report with any bit changed does not open', () => {
	check(anyReport, fc.nat(57 * 8 - 1), (report, bit) => {
		const sealed = sealReport(crypto, keys, report)
		sealed[bit >> 3] ^= 1 << (bit & 7)
		assert.equal(openReport(crypto, keys.positionKey, sealed), undefined)
	})
})

test('any sealed body gives a place on Earth or none', () => {
	check(
		fc.uint8Array({ minLength: 16, maxLength: 16 }),
		fc.uint8Array({ maxLength: 40, size: 'max' }),
		(header, body) => {
			const sealed = Uint8Array.of(
				...header,
				...sealBytes(crypto, keys.positionKey, body, header),
			)
			const fix = openReport(crypto, keys.positionKey, sealed)?.fix
			assert.ok(!fix || (Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180))
		},
	)
})

test('thinning a trail opens no gap that would be asked for again', () => {
	check(
		fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 1, maxLength: 60 }),
		(steps) => {
			let stamp = 0
			const stamps = steps.map((step) => (stamp += step))
			const thinned = thinOut(stamps.map((each) => ({ stamp: each }))).map(
				(each) => each.stamp,
			)
			assert.deepEqual(findGaps(thinned, 0), findGaps(stamps, 0))
			assert.equal(thinned.at(-1), stamps.at(-1))
		},
	)
})

test('a trail is the same in whatever order its fixes arrive', () => {
	const fixes = fc.uniqueArray(
		fc.record({
			time: fc.nat(200),
			lat: between(0, 0.003),
			lon: between(0, 0.003),
		}),
		{
			selector: ({ time }) => time,
			maxLength: 30,
		},
	)
	check(fixes, (shuffled) => {
		const [inOrder, anyOrder] = [new Trail(), new Trail()]
		for (const fix of [...shuffled].sort((a, b) => a.time - b.time))
			inOrder.add(fix)
		for (const fix of [...shuffled, ...shuffled]) anyOrder.add(fix)
		assert.deepEqual(anyOrder.points, inOrder.points)
	})
})
