import assert from 'node:assert/strict'
import test from 'node:test'
import { CapacityGauge } from './capacity-gauge.js'

test('a capacity is agreed only when two samples are close, and outlasts later outliers', () => {
	const gauge = new CapacityGauge(0)
	const agreed = [100, 0.5, 2, 2.5, 100].map((spacingMs, pair) => {
		gauge.start(2 * pair, 0)
		gauge.onArrival({ number: 2 * pair, airBytes: 117 }, 0)
		gauge.onArrival({ number: 2 * pair + 1, airBytes: 500 }, spacingMs)
		return gauge.agreedRate
	})
	assert.deepEqual(agreed, [null, null, null, 250, 200])
})
