import assert from 'node:assert/strict'
import { once } from 'node:events'
import { test } from 'node:test'
import { WebSocket } from 'ws'
import { PHONE_PROOF } from '../../../src/keys/handshake.js'
import { expandTeamKey } from '../../../src/keys/team-keys.js'
import { NodeConnection } from '../../../src/link/node-connection.js'
import { CLOSE } from '../../../src/protocol/close-codes.js'
import { pack } from '../../../src/protocol/codec.js'
import { sealEnvelope } from '../../../src/protocol/envelope.js'
import { MAX_FRAME_BYTES } from '../../../src/protocol/limits.js'
import {
	createTap,
	memoryPorts,
	startTestNode,
	startTestPhone,
	until,
	untilLink,
} from '../../../testing/index.js'
import { MAX_GUESTS, MAX_MEMBERS } from './limits.js'

async function closeCauseAfter(node, frames) {
	const socket = new WebSocket(node.address).on('error', () => {})
	await once(socket, 'open')
	for (const frame of frames) socket.send(frame)
	const [code, reason] = await once(socket, 'close')
	return { code, reason: String(reason) }
}

/** A connection that the test speaks on itself. Resolves once the node has answered its hello. */
async function sayHello(
	t,
	node,
	keys,
	{ deviceId = '00'.repeat(8), keyId = keys.keyId } = {},
) {
	const connection = new NodeConnection({
		...memoryPorts(),
		address: node.address,
	})
	t.after(() => connection.close())
	await connection.greeted
	const closed = new Promise((resolve) => (connection.onClose = resolve))
	const answered = new Promise((resolve) => (connection.onEvent = resolve))
	connection.channel.send('hello', {
		...{ version: 1, deviceId, keyId, callsign: 'Raw', color: '#1565E0' },
		proof: keys.sign(PHONE_PROOF, connection.transcript),
	})
	const answer = await Promise.race([answered, closed])
	return { channel: connection.channel, closed, answer, deviceId }
}

async function expectStillServing(phone) {
	assert.deepEqual(await phone.link.request('offer', { keys: [] }), {
		missing: [],
	})
}

test('a bad frame closes that connection with a reason, and the node carries on', async (t) => {
	const node = await startTestNode(t)
	const alpha = await startTestPhone(t, node)
	const key = new Uint8Array(32).fill(9)
	const cases = [
		[['{"event":"hello"}'], /must be binary/],
		[[Uint8Array.of(0xc1, 1, 2)], /malformed/],
		[[pack(['knock', { version: 1, key: 'short' }])], /bad value for key/],
		[
			[pack(['knock', { version: 1, key: new Uint8Array(32) }])],
			/key is not valid/,
		],
		[[pack(['knock', { version: 2, key }])], /node is too old/],
		[[pack(['sync', {}])], /sync is out of order/],
		[[pack(['knock', { version: 1, key }]), pack(['beat', {}])], /damaged/],
		[[new Uint8Array(MAX_FRAME_BYTES + 1)], /over the limit/],
		[Array(100).fill(pack(['future', {}])), /Too many frames/],
	]
	for (const [frames, reason] of cases) {
		assert.match((await closeCauseAfter(node, frames)).reason, reason)
	}
	await expectStillServing(alpha)
})

test('a repeated frame closes a member’s connection, and it reconnects', async (t) => {
	const [node, tap] = [await startTestNode(t), createTap()]
	const alpha = await startTestPhone(t, node, {
		ports: memoryPorts({ openSocket: tap.openSocket }),
	})
	alpha.link.send('beat')
	tap.sockets.at(-1).send(tap.frames.at(-1))

	await untilLink(alpha, 'lost')
	assert.match(alpha.link.store.getState().problem, /repeated or out of order/)
	alpha.link.retryNow()
	await untilLink(alpha, 'connected')
})

test('the right key id without the key is refused, and may ask for nothing', async (t) => {
	const node = await startTestNode(t)
	const { keyId } = (await startTestPhone(t, node)).team.keys
	const guess = expandTeamKey(new Uint8Array(32))
	const { channel, closed, answer } = await sayHello(t, node, guess, { keyId })
	assert.equal(answer, 'refused')

	channel.send('sync')
	assert.equal((await closed).code, CLOSE.protocolError)
})

test('a team that exists cannot be created again, nor changed without its key', async (t) => {
	const node = await startTestNode(t)
	const alpha = await startTestPhone(t, node)
	const { keyId, publicKey } = expandTeamKey(new Uint8Array(32))
	const guest = new NodeConnection({ ...memoryPorts(), address: node.address })
	await guest.greeted

	await assert.rejects(
		guest.channel.request('create_team', { keyId, publicKey, createdAt: 0 }),
		{
			code: 'cannot_create',
		},
	)
	const unsigned = {
		earlierKeys: new Uint8Array(),
		signature: new Uint8Array(64),
	}
	await assert.rejects(
		alpha.link.request('change_passphrase', { keyId, publicKey, ...unsigned }),
		{
			code: 'not_signed',
		},
	)
	assert.equal(node.team.record.keyId, alpha.team.keys.keyId)
})

test('a member cannot store an envelope in another’s name', async (t) => {
	const node = await startTestNode(t)
	const alpha = await startTestPhone(t, node)
	const { keys } = alpha.team
	const { channel, closed } = await sayHello(t, node, keys)
	const item = {
		kind: 'msg',
		id: 'ab'.repeat(16),
		sender: alpha.deviceId,
		body: 'x',
	}

	channel.send('msg', {
		envelopes: [sealEnvelope(alpha.ports.crypto, keys, item)],
	})
	assert.match((await closed).reason, /bad envelope/)
	assert.equal(node.envelopes.has(item.id + keys.keyId), false)
})

test('a member that floods is closed, and others are served', async (t) => {
	const node = await startTestNode(t)
	const alpha = await startTestPhone(t, node)
	const { channel, closed } = await sayHello(t, node, alpha.team.keys)
	const padding = new Uint8Array(100_000)
	for (let frame = 0; frame < 3000 && !channel.closed; frame += 10) {
		for (let n = 0; n < 10; n++) channel.send('beat', { padding })
		await channel.request('offer', { keys: [] }).catch(() => {})
	}
	assert.deepEqual(await closed, {
		code: CLOSE.overLimit,
		reason: 'Too many frames a second',
	})
	await expectStillServing(alpha)
})

test('idle strangers cannot keep a member out', async (t) => {
	const node = await startTestNode(t)
	const sockets = Array.from(
		{ length: MAX_GUESTS },
		() => new WebSocket(node.address),
	)
	const closed = Promise.any(sockets.map((socket) => once(socket, 'close')))
	await Promise.all(sockets.map((socket) => once(socket, 'open')))

	await expectStillServing(await startTestPhone(t, node))
	assert.match(String((await closed)[1]), /Too many phones are waiting/)
})

test('a phone past the limit is told so, and the rest stay', async (t) => {
	const node = await startTestNode(t)
	const alpha = await startTestPhone(t, node)
	const join = (n) =>
		sayHello(t, node, alpha.team.keys, {
			deviceId: String(n).padStart(16, '0'),
		})
	for (let n = 1; n < MAX_MEMBERS; n++) await join(n)

	assert.match(
		(await join(MAX_MEMBERS)).answer.reason,
		/already has 256 phones/,
	)
	await until(() => node.phones.list().length === MAX_MEMBERS)
	await expectStillServing(alpha)
})
