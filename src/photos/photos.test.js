import assert from 'node:assert/strict'
import { test } from 'node:test'
import { bytesToHex } from '@noble/hashes/utils.js'
import { startTestNode, until } from '../../testing/index.js'
import { encodeMessage } from '../chat/message-body.js'
import {
	connect,
	startChatPhone,
	startTeam,
	statesOf,
	textsOf,
	untilMessages,
	untilState,
} from '../chat/test-helpers.js'
import { UserError } from '../errors.js'
import { sealPhoto } from './sealed-photo.js'
import { GPS_TEXT, holds, makeJpeg, withExif } from './test-helpers.js'

const jpeg = makeJpeg({ width: 640, height: 480, noise: 120 })
const preview = makeJpeg()
const same = (a, b) => assert.equal(Buffer.compare(a, b), 0)
const problemOf = ({ chat }, id) => chat.transfers.getState()[id]?.problem

/** Drops the phone's link once, when a transfer is a third done. */
const cutPartWay = (phone) =>
	new Promise((resolve) => {
		const stop = phone.chat.transfers.subscribe((transfers) => {
			if (!(Object.values(transfers)[0]?.progress > 1 / 3)) return
			stop()
			phone.link.stop()
			resolve()
		})
	})

test('a photo arrives whole, with its caption and without its GPS, and the node holds none of it in the clear', async (t) => {
	const [node, alpha, bravo] = await startTeam(t, ['Alpha', 'Bravo'])
	const id = await alpha.chat.sendPhoto({
		jpeg: withExif(jpeg, 1),
		preview: withExif(preview, 1),
		caption: 'boot print',
	})
	await untilState(alpha, id, 'delivered')

	const { text, photo } = await bravo.chat.get(id)
	assert.deepEqual([text, photo.width, photo.height], ['boot print', 640, 480])
	same(await bravo.chat.readPhoto(id), jpeg)
	same(photo.preview, preview)
	assert.equal(holds(await alpha.chat.readPhoto(id), GPS_TEXT), false)
	assert.equal(
		holds(node.bulk.blobs.read(photo.blobId, 0, 8192), 'JFIF'),
		false,
	)
	assert.equal(bravo.messages.length, 1)
})

test('the preview goes first, no tick shows for half a photo, and the upload resumes after a restart', async (t) => {
	const [node, alpha, bravo] = await startTeam(t, ['Alpha', 'Bravo'])
	await until(() => alpha.outbox.size === 0)
	const cut = cutPartWay(alpha)
	const id = await alpha.chat.sendPhoto({ jpeg, preview })
	await cut
	await until(() => bravo.chat.transfers.getState()[id]?.progress > 1 / 3)
	await bravo.chat.flush()

	same((await bravo.chat.get(id)).photo.preview, preview)
	assert.deepEqual(bravo.messages, [])
	assert.deepEqual(statesOf(alpha, id), ['queued'])

	await alpha.close()
	const write = t.mock.method(node.bulk.blobs, 'write')
	const restarted = await startChatPhone(t, node, { ports: alpha.ports })
	await untilState(restarted, id, 'delivered')
	assert.ok(
		write.mock.calls.every(
			({ arguments: [chunk] }) => chunk.offset > jpeg.length / 3,
		),
	)
	same(bravo.messages[0].jpeg, jpeg)
})

test('a download resumes where the link was cut, and only then is the photo delivered', async (t) => {
	const [node, alpha, bravo] = await startTeam(t, ['Alpha', 'Bravo'])
	const cut = cutPartWay(bravo)
	const id = await alpha.chat.sendPhoto({ jpeg, preview })
	await cut
	await untilState(alpha, id, 'sent')

	const read = t.mock.method(node.bulk.blobs, 'read')
	await connect(bravo, node)
	await untilState(alpha, id, 'delivered')
	assert.ok(
		read.mock.calls.every(
			({ arguments: [, offset] }) => offset > jpeg.length / 3,
		),
	)
	same(await bravo.chat.readPhoto(id), jpeg)
})

test('a photo that its node took to the grave is offered to the next one', async (t) => {
	const [first, alpha, bravo] = await startTeam(t, ['Alpha', 'Bravo'])
	bravo.link.stop()
	const id = await alpha.chat.sendPhoto({ jpeg, preview })
	await untilState(alpha, id, 'sent')
	await first.close()

	const second = await startTestNode(t, { meshFile: first.meshFile })
	second.team.adopt(first.team.record.bytes)
	await Promise.all([connect(alpha, second), connect(bravo, second)])
	await untilMessages(bravo, 1)
	same(bravo.messages[0].jpeg, jpeg)
})

test('a photo that a full node refuses fails with the reason, and Retry sends it', async (t) => {
	const [node, alpha] = await startTeam(t, ['Alpha'])
	const write = t.mock.method(node.bulk.blobs, 'write', () => {
		throw new UserError('node_full', 'The node is full')
	})
	const id = await alpha.chat.sendPhoto({ jpeg, preview })
	await untilState(alpha, id, 'failed')
	assert.equal(alpha.notices.at(-1).detail, 'The node is full')

	write.mock.restore()
	await alpha.chat.retry(id)
	await untilState(alpha, id, 'sent')
	assert.deepEqual(statesOf(alpha, id), ['queued', 'failed', 'queued', 'sent'])
})

test('a photo changed on its way, or that a full phone cannot keep, gets no receipt until a retry works', async (t) => {
	const [node, alpha, bravo] = await startTeam(t, ['Alpha', 'Bravo'])
	const { blobs } = node.bulk
	const realRead = blobs.read.bind(blobs)
	const read = t.mock.method(blobs, 'read', (...range) =>
		realRead(...range).map((byte) => byte ^ 1),
	)
	const id = await alpha.chat.sendPhoto({ jpeg, preview })
	await until(() => /damaged/.test(problemOf(bravo, id)))

	read.mock.restore()
	const write = t.mock.method(bravo.ports.files, 'write', async () => {
		throw new Error('ENOSPC')
	})
	await bravo.chat.retry(id)
	await until(() => /storage/.test(problemOf(bravo, id)))
	await bravo.chat.flush()
	await until(() => bravo.outbox.size === 0)
	await untilState(alpha, id, 'sent')
	assert.deepEqual(bravo.messages, [])

	write.mock.restore()
	await bravo.chat.retry(id)
	await untilState(alpha, id, 'delivered')
})

test('sealed bytes that are no photo are dropped with their message', async (t) => {
	const [node, alpha, bravo] = await startTeam(t, ['Alpha', 'Bravo'])
	const { crypto } = alpha.ports
	const key = crypto.randomBytes(32)
	const bytes = sealPhoto(crypto, key, crypto.randomBytes(500))
	const blobId = bytesToHex(crypto.sha256(bytes))
	const photo = {
		blobId,
		size: bytes.length,
		key,
		width: 1,
		height: 1,
		preview: key,
	}
	const body = encodeMessage({
		callsign: 'Alpha',
		color: '#000000',
		text: 'look',
		photo,
	})
	const id = await alpha.outbox.publish('msg', body)
	await until(() => bravo.chat.get(id))
	assert.equal((await bravo.chat.get(id)).photo.preview, null)

	node.bulk.blobs.write({
		id: blobId,
		size: bytes.length,
		offset: 0,
		bytes,
		uploader: alpha.deviceId,
	})
	await until(async () => (await textsOf(bravo)).length === 0)
	assert.deepEqual(bravo.messages, [])
})

test('deleting a photo removes its file', async (t) => {
	const [, alpha, bravo] = await startTeam(t, ['Alpha', 'Bravo'])
	const id = await alpha.chat.sendPhoto({ jpeg, preview })
	await untilMessages(bravo, 1)
	for (const phone of [alpha, bravo]) {
		await phone.chat.remove(id)
		assert.equal(phone.ports.files.rows.size, 0)
	}
})
