import assert from 'node:assert/strict'
import { hkdfSync, pbkdf2Sync } from 'node:crypto'
import { test } from 'node:test'
import { bytesToHex } from '@noble/hashes/utils.js'
import fc from 'fast-check'
import { describeMesh } from '../../backend/lib/identity/identity.js'
import { nodeCrypto as crypto } from '../../backend/lib/node-crypto.js'
import { runCryptoVectors } from '../../testing/crypto-vectors.js'
import { fuzzOptions } from '../../testing/fuzz.js'
import { FrameCipher } from './frame-cipher.js'
import { startHandshake } from './handshake.js'
import { openBytes, sealBytes } from './sealing.js'
import { deriveTeamKeys } from './team-keys.js'
import { outranks, readTeamRecord, writeTeamRecord } from './team-record.js'

const mesh = describeMesh(new Uint8Array(32).fill(7))
const otherMesh = describeMesh(new Uint8Array(32).fill(8))

test('the Node port matches the published vectors for PBKDF2, AES-GCM and SHA-256', async () => {
	const { actual, expected } = await runCryptoVectors(crypto)
	assert.deepEqual(actual, expected)
})

test('team keys follow the documented derivation, computed here with OpenSSL', async () => {
	const keys = await deriveTeamKeys(crypto, ' north ridge ', mesh)
	const salt = Buffer.concat([mesh.salt, mesh.meshKey])
	const teamKey = pbkdf2Sync('north ridge', salt, 200_000, 32, 'sha256')
	const split = (purpose) =>
		new Uint8Array(
			hkdfSync('sha256', teamKey, '', `mesh-team/1 ${purpose}\0`, 32),
		)
	assert.deepEqual(keys.chatKey, split('chat'))
	assert.deepEqual(keys.positionKey, split('positions'))
	assert.equal(keys.keyId, bytesToHex(crypto.sha256(teamKey)).slice(0, 8))
})

test('a mesh that borrows another’s salt still gets other keys', async () => {
	const [own, borrowed] = await Promise.all(
		[mesh, { ...otherMesh, salt: mesh.salt }].map((source) =>
			deriveTeamKeys(crypto, 'north ridge', source),
		),
	)
	assert.notEqual(own.keyId, borrowed.keyId)
})

test('sealed bytes do not open once changed, cut or moved', () => {
	const key = crypto.randomBytes(32)
	fc.assert(
		fc.property(fc.uint8Array(), fc.nat(), (plain, position) => {
			const sealed = sealBytes(crypto, key, plain, Uint8Array.of(1))
			const open = (bytes, place = 1) =>
				openBytes(crypto, key, bytes, Uint8Array.of(place))
			const at = position % sealed.length
			assert.deepEqual(open(sealed), plain)
			assert.equal(open(sealed, 2), undefined)
			assert.equal(open(sealed.with(at, sealed[at] ^ 1)), undefined)
			assert.equal(open(sealed.subarray(0, at)), undefined)
		}),
		fuzzOptions,
	)
})

test('a frame opens once, in its place, and only at the other end', () => {
	const [phone, node] = ['phone', 'node'].map((s) => startHandshake(crypto, s))
	const sender = () => new FrameCipher(crypto, phone.finish(node.publicKey))
	const receiver = () => new FrameCipher(crypto, node.finish(phone.publicKey))
	const sending = sender()
	const frames = Array.from({ length: 300 }, (_, n) =>
		sending.seal(Uint8Array.of(n)),
	)

	const inOrder = receiver()
	frames.forEach((frame, n) => assert.equal(inOrder.open(frame)[0], n % 256))
	assert.throws(() => inOrder.open(frames[44]), /repeated or out of order/)
	assert.throws(() => receiver().open(frames[1]), /out of order/)
	assert.throws(() => sender().open(frames[0]), /damaged/)
})

const recordWith = (counts) =>
	readTeamRecord(
		mesh.meshKey,
		writeTeamRecord(mesh.meshSigner, {
			...{ erasures: 0, resets: 0, changes: 0, createdAt: null },
			...{ keyId: null, publicKey: null, earlierKeys: null },
			...counts,
		}),
	)

test('records rank by erasures, resets, changes and then hash', () => {
	const ascending = [
		null,
		...[{ changes: 1 }, { changes: 9 }, { resets: 1 }].map(recordWith),
		...[{ resets: 5 }, { erasures: 1, resets: 1 }].map(recordWith),
	]
	ascending.forEach((record, rank) =>
		ascending.forEach((other, otherRank) =>
			assert.equal(outranks(record, other), rank > otherRank),
		),
	)
	const rivals = [1, 2].map((createdAt) => recordWith({ createdAt }))
	assert.notEqual(outranks(...rivals), outranks(...rivals.toReversed()))
})

test('only an erase changes the team id, and only its own mesh accepts a record', () => {
	const record = recordWith({})
	assert.equal(recordWith({ resets: 3, changes: 2 }).teamId, record.teamId)
	assert.notEqual(recordWith({ erasures: 1 }).teamId, record.teamId)
	assert.equal(readTeamRecord(otherMesh.meshKey, record.bytes), undefined)
})
