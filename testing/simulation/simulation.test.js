import assert from 'node:assert/strict'
import { test } from 'node:test'
import { simulate } from './simulate.js'

const seeds = process.env.SEED ? [Number(process.env.SEED)] : [1, 2, 3]

for (const seed of seeds) {
	test(`every phone ends with every message once, in one order (seed ${seed})`, async (t) => {
		assert.ok((await simulate(t, seed)) > 0)
	})
}
