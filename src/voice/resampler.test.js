import assert from 'node:assert/strict'
import { test } from 'node:test'
import { Resampler } from './resampler.js'

const tone = (hz, rate, length) =>
	new Float32Array(length).map((_, at) =>
		Math.sin((2 * Math.PI * hz * at) / rate),
	)

function resampleInPieces(floats, rates) {
	const resampler = new Resampler(rates)
	const output = []
	for (let at = 0, size = 1; at < floats.length; at += size++) {
		output.push(...resampler.push(floats.subarray(at, at + size)))
	}
	return output
}

for (const [from, to] of [
	[48_000, 16_000],
	[44_100, 16_000],
	[16_000, 44_100],
	[8000, 16_000],
]) {
	test(`${from} to ${to} Hz keeps a tone, however the stream is cut`, () => {
		const output = resampleInPieces(tone(2500, from, from / 4), { from, to })
		assert.ok(to / 4 - output.length < to / 400)
		const expected = tone(2500, to, output.length)
		const errors = output.map((value, at) => Math.abs(value - expected[at]))
		assert.ok(Math.max(...errors.slice(100)) < 0.001)
	})
}

test('a sound too high for 16 kHz is removed, and does not fold into the speech', () => {
	const rates = { from: 48_000, to: 16_000 }
	const output = resampleInPieces(tone(11_000, 48_000, 12_000), rates)
	assert.ok(Math.max(...output.slice(100)) < 0.001)
})
