import assert from 'node:assert/strict'
import test from 'node:test'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'
import { nodeCrypto } from '../node-crypto.js'
import { Session } from './link/session.js'
import { createNoise } from './noise.js'

const filled = (byte) => new Uint8Array(32).fill(byte)
const noiseWith = (ephemeral, psk = 3) =>
	createNoise({
		crypto: { ...nodeCrypto, randomBytes: () => filled(ephemeral) },
		psk: filled(psk),
		prologue: utf8ToBytes('prologue'),
	})

function shakeHands() {
	const call = noiseWith(1).initiate(utf8ToBytes('call'))
	const reply = noiseWith(2)
		.readInitiation(call.message)
		.reply(utf8ToBytes('reply'))
	const caller = new Session({
		crypto: nodeCrypto,
		...call.readReply(reply.message),
	})
	const called = new Session({ crypto: nodeCrypto, ...reply })
	return { call, reply, caller, called }
}

// The expected bytes come from dissononce 0.34.3, an independent implementation, with these keys.
test('the handshake is Noise_NNpsk0_25519_AESGCM_SHA256, byte for byte', () => {
	const { call, reply, caller, called } = shakeHands()
	const sealed = (session, text) =>
		bytesToHex(session.seal(utf8ToBytes(text)).subarray(2))
	assert.equal(
		bytesToHex(call.message),
		'a4e09292b651c278b9772c569f5fa9bb13d906b46ab68c9df9dc2b4409f8a209c21a9d86b6357571c39c2f7bf0aa615d6b9c86e2',
	)
	assert.equal(
		bytesToHex(reply.message),
		'ce8d3ad1ccb633ec7b70c17814a5c76ecd029685050d344745ba05870e587d59042e791ea8e24dc7435eb0a883721f6796b687963d',
	)
	assert.equal(sealed(caller, 'out'), '79132c9639ca7caa86c37eee19a83e3ecba061')
	assert.equal(
		sealed(called, 'back'),
		'e170b4bc2551b418fc61b9ecb006816bc0154e35',
	)
})

test('a node without the mesh secret cannot read a call', () => {
	const { call } = shakeHands()
	assert.throws(() => noiseWith(2, 4).readInitiation(call.message))
})

test('a datagram opens once, in any order, and only at the other end', () => {
	const { caller, called } = shakeHands()
	const [first, second] = [1, 2].map((byte) => caller.seal(Uint8Array.of(byte)))
	assert.equal(caller.open(first), undefined)
	assert.deepEqual(called.open(second).plain, Uint8Array.of(2))
	assert.deepEqual(called.open(first).plain, Uint8Array.of(1))
	assert.equal(called.open(first), undefined)
	assert.equal(called.open(second), undefined)
})

test('the counter carries on past its 15 bits, and an old datagram stays refused', () => {
	const { caller, called } = shakeHands()
	const withheld = caller.seal(Uint8Array.of(1))
	for (let step = 0; step < 2 ** 17; step += 1024) {
		caller.lastSent += 1023
		assert.equal(
			called.open(caller.seal(Uint8Array.of(2))).number,
			caller.lastSent,
		)
		assert.equal(called.open(withheld), undefined)
	}
})
