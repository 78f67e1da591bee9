import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { makeSpeech } from '../../../src/voice/test-helpers.js'
import { fuzzOptions } from '../../../testing/fuzz.js'
import { outranks } from './claims.js'
import { decodePacket, encodeAsk, encodeFrames } from './packets.js'
import { startChannel } from './test-helpers.js'

const claim = fc.record({
	round: fc.nat(2),
	draw: fc.constantFrom(0, 300, 65_535),
	origin: fc.constantFrom('0000000a', 'ffffffff'),
})
const index = fc.oneof(fc.integer({ min: 1, max: 20 }), fc.constant(1000))
const indexes = fc.array(index, { maxLength: 8 })
const ageMs = fc.nat(255).map((steps) => steps * 8)
const talker = { deviceId: '0123456789abcdef', callsign: 'Žiga 🐕' }
const opus = fc.uint8Array({ minLength: 1, maxLength: 220 })
const frame = fc.oneof(
	{ weight: 8, arbitrary: fc.record({ index, ageMs, body: opus }) },
	fc.record({ index, ageMs, body: fc.constant(null) }),
	fc.record({ index: fc.constant(0), ageMs, body: fc.constant(talker) }),
)
const packet = fc.oneof(
	fc.record({ claim, asked: indexes }),
	fc.record({
		claim,
		path: fc.record({
			isLossy: fc.boolean(),
			isCrowded: fc.boolean(),
			delayMs: fc.nat(255),
		}),
		lacking: indexes,
		frames: fc.array(frame, { maxLength: 4 }),
	}),
)
const encode = (fields) => (fields.asked ? encodeAsk : encodeFrames)(fields)

test('a packet reads back as it was written', () => {
	const readsBack = (fields) =>
		assert.deepEqual(decodePacket(encode(fields)), structuredClone(fields))
	fc.assert(fc.property(packet, readsBack), fuzzOptions)
})

test('a damaged packet is dropped or read, and never throws', () => {
	const survives = (fields, at, byte) => {
		const bytes = encode(fields)
		assert.equal(decodePacket(bytes.subarray(0, at % bytes.length)), undefined)
		bytes[at % bytes.length] = byte
		decodePacket(bytes)
	}
	fc.assert(fc.property(packet, fc.nat(), fc.nat(255), survives), fuzzOptions)
})

test('of two different claims, every node picks the same one', () => {
	const isOrdered = (a, b, c) => {
		const differ = JSON.stringify(a) !== JSON.stringify(b)
		assert.equal(outranks(a, b) + outranks(b, a), Number(differ))
		if (outranks(a, b) && outranks(b, c)) assert.ok(outranks(a, c))
	}
	fc.assert(fc.property(claim, claim, claim, isOrdered), fuzzOptions)
})

test('senseless packets from a neighbour leave the channel working', async (t) => {
	const { clock, world, phoneOn } = await startChannel(t, { size: 3 })
	const [alpha, bravo] = [await phoneOn(0, 'Alpha'), await phoneOn(1, 'Bravo')]
	const [{ mesh }, { mesh: target }] = world.nodes
	const { numRuns, seed } = fuzzOptions
	for (const [count, fields] of fc
		.sample(packet, { numRuns, seed })
		.entries()) {
		const options = { lane: 'voice', reliable: false }
		mesh.sendToNeighbour(target.nodeId, 'voice', encode(fields), options)
		await clock.advance(count % 20 ? 30 : 2000)
	}
	await clock.advance(5000)
	alpha.speak(makeSpeech(500))
	await clock.advance(2000)
	assert.equal(bravo.heard.at(-1).callsign, 'Alpha')
	assert.ok(bravo.client.link.isConnected)
})
