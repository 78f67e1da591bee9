import assert from 'node:assert/strict'
import { test } from 'node:test'
import { decode, encode } from '@msgpack/msgpack'
import fc from 'fast-check'
import * as v from 'valibot'
import { fuzzOptions } from '../../testing/fuzz.js'
import { encodeMessage, messageBody } from './message-body.js'
import { MessageIds } from './message-ids.js'
import { covers, encodeReceipt, joinRuns, receiptBody } from './receipt-runs.js'

const throughWire = (schema, body) => v.parse(schema, decode(encode(body)))
const check = (...parts) => fc.assert(fc.property(...parts), fuzzOptions)

function idsOf(device, now = () => 0) {
	const crypto = { randomBytes: (length) => new Uint8Array(length) }
	return new MessageIds({
		crypto,
		clock: { now },
		deviceId: String(device).repeat(16),
	})
}

test('any text and callsign come back from a message body as they went in', () => {
	const words = (maxLength) => fc.string({ unit: 'grapheme', maxLength })
	check(words(12), words(300), (callsign, text) => {
		const message = {
			sentAt: 1_800_000_000_000,
			callsign,
			color: '#067F8C',
			text,
		}
		assert.deepEqual(throughWire(messageBody, encodeMessage(message)), {
			...message,
			handheld: false,
			open: false,
		})
	})
})

test('a 20-character message from the longest plain callsign takes 45 bytes', () => {
	const body = encodeMessage({
		sentAt: 1_800_000_000_000,
		callsign: 'Search Lead1',
		color: '#D32330',
		text: 'Meet at the trailhea',
	})
	assert.equal(encode(body).length, 45)
})

test('a body from a later release opens without the parts that it added', () => {
	const body = [1, 'Alpha', 0, 'hello', { reaction: 1 }, 'more']
	assert.equal(throughWire(messageBody, body).text, 'hello')
})

test('any other value is refused without an exception', () => {
	const anything = fc.anything({ withTypedArray: true, withDate: true })
	const almost = fc.oneof(
		anything,
		anything.map((photo) => [1, 'Alpha', 0, '', { photo }]),
		fc.array(
			fc.array(
				fc.oneof(anything, fc.uint8Array({ minLength: 15, maxLength: 17 })),
			),
		),
	)
	check(almost, (body) => {
		const message = v.safeParse(messageBody, body)
		if (message.success) assert.equal(typeof message.output.text, 'string')
		const receipt = v.safeParse(receiptBody, body)
		for (const [first, last] of receipt.success ? receipt.output : []) {
			assert.ok(first <= last)
		}
	})
})

test('a receipt stands for exactly the messages that were stored, in whatever order they came', () => {
	const message = fc.record({
		sender: fc.nat(2),
		stored: fc.boolean(),
		arrival: fc.nat(),
	})
	check(fc.array(message, { maxLength: 60, size: 'max' }), (plan) => {
		const senders = [0, 1, 2].map((device) => idsOf(device))
		const messages = plan.map((one) => ({
			...one,
			id: senders[one.sender].next(),
		}))
		let runs = []
		for (const { id, stored } of messages.toSorted(
			(a, b) => a.arrival - b.arrival,
		)) {
			if (stored) runs = joinRuns([...runs, [id, id]])
		}
		const received = throughWire(receiptBody, encodeReceipt(runs))
		for (const { id, stored } of messages) {
			assert.equal(
				received.some((run) => covers(run, id)),
				stored,
			)
		}
	})
})

test('an answer sorts after its question, whatever the two clocks say', () => {
	const time = fc.integer({ min: -1e12, max: 1e14 })
	check(time, time, (askedAt, answeredAt) => {
		const question = idsOf(2, () => askedAt).next()
		const answering = idsOf(1, () => answeredAt)
		answering.observe(question)
		const answer = answering.next()

		assert.match(answer, /^[\da-f]{32}$/)
		assert.ok(answer > question)
	})
})
