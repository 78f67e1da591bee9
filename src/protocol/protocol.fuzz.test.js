import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { nodeCrypto as crypto } from '../../backend/lib/node-crypto.js'
import { fuzzOptions } from '../../testing/fuzz.js'
import { ManualClock } from '../clock/manual-clock.js'
import { UserError } from '../errors.js'
import { expandTeamKey } from '../keys/team-keys.js'
import { readTeamRecord } from '../keys/team-record.js'
import { parseAddress } from '../link/address.js'
import { Channel } from './channel.js'
import { CLOSE } from './close-codes.js'
import { pack } from './codec.js'
import {
	ENVELOPE_KINDS,
	openEnvelope,
	readEnvelopeHeader,
	sealEnvelope,
} from './envelope.js'
import { TO_NODE, TO_PHONE } from './events.js'

const keys = expandTeamKey(new Uint8Array(32).fill(1))
const hex = (length) =>
	fc
		.uint8Array({ minLength: length, maxLength: length })
		.map((b) => Buffer.from(b).toString('hex'))
const anything = fc.anything({ withTypedArray: true, maxDepth: 2 })

test('an envelope opens to what was sealed, and not after any byte changes', () => {
	const envelope = fc.record({
		kind: fc.constantFrom(...Object.keys(ENVELOPE_KINDS)),
		id: hex(16),
		sender: hex(8),
		body: fc.array(fc.oneof(fc.string({ unit: 'grapheme' }), fc.integer())),
	})
	fc.assert(
		fc.property(
			envelope,
			fc.nat(),
			fc.integer({ min: 1, max: 255 }),
			(item, position, flip) => {
				const bytes = sealEnvelope(crypto, keys, item)
				const { kind, id, sender } = readEnvelopeHeader(bytes)
				const body = openEnvelope(crypto, keys, bytes)
				assert.deepEqual({ kind, id, sender, body }, { ...item })

				const at = position % bytes.length
				const changed = bytes.with(at, bytes[at] ^ flip)
				assert.equal(
					readEnvelopeHeader(changed) && openEnvelope(crypto, keys, changed),
					undefined,
				)
			},
		),
		fuzzOptions,
	)
})

test('arbitrary bytes are no envelope body and no team record', () => {
	fc.assert(
		fc.property(fc.uint8Array({ maxLength: 200, size: 'max' }), (bytes) => {
			assert.equal(
				readEnvelopeHeader(bytes) && openEnvelope(crypto, keys, bytes),
				undefined,
			)
			assert.equal(readTeamRecord(keys.publicKey, bytes), undefined)
		}),
		fuzzOptions,
	)
})

for (const [end, incoming] of Object.entries({
	node: TO_NODE,
	phone: TO_PHONE,
})) {
	test(`any frame sent to a ${end} is taken, ignored or refused with a short reason`, () => {
		const event = fc.constantFrom(
			...incoming.keys(),
			'reply',
			'failure',
			'future',
		)
		const frame = fc.oneof(
			fc.uint8Array(),
			anything.map(pack),
			event
				.chain((name) => {
					const names = Object.keys(incoming.get(name)?.fields.entries ?? {})
					const fields = Object.fromEntries(names.map((key) => [key, anything]))
					return fc.tuple(fc.constant(name), fc.record(fields), fc.nat())
				})
				.map(pack),
		)
		fc.assert(
			fc.property(frame, (data) => {
				const socket = { send() {}, close() {} }
				const [errors, closes] = [[], []]
				new Channel({
					...{
						socket,
						crypto,
						incoming,
						clock: new ManualClock(),
						silenceMs: 1,
					},
					onEvent() {},
					onError: (error) => errors.push(error),
					onClose: (cause) => closes.push(cause),
				})
				socket.onmessage({ data })
				assert.deepEqual(errors, [])
				for (const { code, reason } of closes) {
					assert.equal(code, CLOSE.protocolError)
					// A WebSocket close frame holds 123 bytes of reason.
					assert.ok(reason && Buffer.byteLength(reason) <= 123)
				}
			}),
			fuzzOptions,
		)
	})
}

test('typed text is refused, or gives an address that parses to itself', () => {
	const piece = fc.constantFrom(
		...'0 1 25 . . : :: / // ws http [ ] a - ,'.split(' '),
		' ',
	)
	const text = fc.oneof(
		fc.string({ unit: 'binary' }),
		fc.string({ unit: piece }),
	)
	fc.assert(
		fc.property(text, (typed) => {
			let address
			try {
				address = parseAddress(typed)
			} catch (error) {
				return assert.ok(error instanceof UserError, error)
			}
			assert.equal(parseAddress(address), address)
		}),
		fuzzOptions,
	)
})
