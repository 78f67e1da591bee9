import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as v from 'valibot'
import { ManualClock } from '../clock/manual-clock.js'
import { MessageIds } from './message-ids.js'
import { OwedReceipts } from './owed-receipts.js'
import { covers, receiptBody } from './receipt-runs.js'
import { Transactions } from './transactions.js'

const LATENCY_MS = 100

/** One sender and some listeners, who hear each other's receipts a little later. */
function createTeam(size) {
	const clock = new ManualClock()
	let seed = 1
	const nextByte = () => (seed = (seed * 48271) % 0x7fffffff) % 256
	const crypto = {
		randomBytes: (length) => Uint8Array.from({ length }, nextByte),
	}
	const roster = {
		store: { getState: () => ({ members: Array(size - 1).fill({}) }) },
	}
	const sent = []
	const start = (index, data = new Map()) => {
		const thread = new Transactions(data)
		const publish = (kind, body) => {
			const runs = v.parse(receiptBody, body)
			sent.push({ index, runs, at: clock.monotonic() })
			clock.after(LATENCY_MS, () => {
				for (const { receipts } of listeners) receipts.overhear(runs)
			})
		}
		const parts = { thread, clock, crypto, roster, outbox: { publish } }
		return { data, thread, receipts: new OwedReceipts(parts) }
	}
	const listeners = Array.from({ length: size - 1 }, (_, index) => start(index))
	const ids = new MessageIds({ crypto, clock, deviceId: 'a'.repeat(16) })
	async function say() {
		const id = ids.next()
		for (const { thread, receipts } of listeners) {
			await thread.run((tx) => receipts.owe(tx, [id]))
		}
		return { id, at: clock.monotonic() }
	}
	const receiptsFor = ({ id }) =>
		sent.filter(({ runs }) => runs.some((run) => covers(run, id)))
	return { clock, sent, listeners, start, say, receiptsFor }
}

for (const size of [5, 50]) {
	test(`among ${size} phones a message costs under four receipts, is confirmed soon, and in the end by all`, async () => {
		const { clock, sent, say, receiptsFor } = createTeam(size)
		const messages = []
		while (messages.length < 60) {
			messages.push(await say())
			await clock.advance(2000)
		}
		await clock.advance(size * 3000)

		assert.ok(sent.length < 4 * messages.length, `${sent.length} receipts`)
		assert.ok(sent.every(({ runs }) => runs.length === 1))
		for (const message of messages) {
			const receipts = receiptsFor(message)
			assert.ok(receipts[0].at - message.at <= 2000)
			assert.equal(new Set(receipts.map(({ index }) => index)).size, size - 1)
		}
	})
}

test('a burst of a thousand messages gets one receipt of one run', async () => {
	const { clock, sent, say, receiptsFor } = createTeam(2)
	const messages = []
	while (messages.length < 1000) messages.push(await say())
	await clock.advance(10_000)

	assert.deepEqual(
		sent.map(({ runs }) => runs.length),
		[1],
	)
	assert.ok(messages.every((message) => receiptsFor(message).length === 1))
})

test('a receipt that was owed when the app closed goes out after it starts', async () => {
	const before = createTeam(2)
	const message = await before.say()

	const after = createTeam(2)
	await after.start(0, before.listeners[0].data).receipts.resume()
	await after.clock.advance(1000)
	assert.equal(after.receiptsFor(message).length, 1)
})
