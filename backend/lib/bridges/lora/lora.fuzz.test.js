import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { ManualClock } from '../../../../src/clock/manual-clock.js'
import { fuzzOptions } from '../../../../testing/fuzz.js'
import { FrameReader } from './frame-reader.js'
import { MeshcoreDriver } from './meshcore.js'
import { MeshtasticDriver } from './meshtastic.js'
import { Replies } from './replies.js'
import { splitForRadio } from './split-text.js'

const bodies = fc.array(fc.uint8Array({ minLength: 1, maxLength: 200 }))

test('frames come out whole, however the stream is cut and whatever log lies between', () => {
	const cuts = fc.integer({ min: 1, max: 40 })
	fc.assert(
		fc.property(bodies, fc.string(), cuts, (sent, log, step) => {
			const stream = Buffer.concat(
				sent.flatMap((body) => [
					Buffer.from(log),
					Buffer.of(0x94, 0xc3, 0, body.length, ...body),
				]),
			)
			const read = []
			const reader = new FrameReader({
				marker: [0x94, 0xc3],
				maxLength: 512,
				onFrame: (frame) => read.push(Uint8Array.from(frame)),
				onGarbage: assert.fail,
			})
			for (let at = 0; at < stream.length; at += step) {
				reader.push(stream.subarray(at, at + step))
			}
			assert.deepEqual(read, sent)
		}),
		fuzzOptions,
	)
})

for (const [Driver, header] of [
	[MeshtasticDriver, (length) => [0x94, 0xc3, 0, length]],
	[MeshcoreDriver, (length) => [0x3e, length, 0]],
]) {
	test(`${Driver.name} answers no random frame, and lets none through`, () => {
		fc.assert(
			fc.property(bodies, fc.uint8Array(), (frames, noise) => {
				const effects = []
				const note = (effect) => effects.push(effect)
				const driver = new Driver({
					write: note,
					replies: new Replies(new ManualClock()),
					heard: { text: note, position: note, garbage() {}, restart() {} },
				})
				for (const body of frames) {
					driver.receive(Buffer.of(...header(body.length), ...body))
				}
				driver.receive(noise)
				assert.deepEqual(effects, [])
			}),
			fuzzOptions,
		)
	})
}

test('a split text fits its packets and loses nothing but spaces at the cuts', () => {
	const graphemes = (maxLength) =>
		fc.string({ unit: 'grapheme', minLength: 1, maxLength, size: 'max' })
	const limits = fc.integer({ min: 127, max: 200 })
	fc.assert(
		fc.property(graphemes(400), limits, (text, maxBytes) => {
			const parts = splitForRadio({ callsign: 'Žan', text }, maxBytes)
			for (const part of parts) assert.ok(Buffer.byteLength(part) <= maxBytes)
			const joined = parts.map((part) => part.replace(/^Žan( \d+\/\d+)?: /, ''))
			assert.equal(joined.join('').replace(/\s/g, ''), text.replace(/\s/g, ''))
		}),
		fuzzOptions,
	)
})

test('a long text is cut between words, and its parts are numbered', () => {
	assert.deepEqual(
		splitForRadio({ callsign: 'Wren', text: 'meet at the north gate now' }, 30),
		['Wren 1/2: meet at the', 'Wren 2/2: north gate now'],
	)
})
