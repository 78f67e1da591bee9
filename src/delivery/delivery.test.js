import assert from 'node:assert/strict'
import { cpSync } from 'node:fs'
import { test } from 'node:test'
import { resetTeam } from '../../backend/lib/identity/data-folder.js'
import {
	createTap,
	memoryPorts,
	startTestNode,
	startTestPhone,
	temporaryDir,
	until,
	untilLink,
} from '../../testing/index.js'
import { ManualClock } from '../clock/manual-clock.js'
import { UserError } from '../errors.js'

const textsOf = async (phone) =>
	(await phone.chat.history()).map(({ text }) => text)
const untilTexts = (phone, texts) =>
	until(async () => String(await textsOf(phone)) === String(texts))
const untilState = (phone, id, state) =>
	until(async () => (await phone.chat.get(id)).state === state)
const untilAcked = (phone) => until(() => phone.outbox.size === 0)
const bravoOn = (t, node, options) =>
	startTestPhone(t, node, { callsign: 'Bravo', ...options })

/** Moves the phone's clock while its node keeps talking, so the link stays up. */
async function waitConnected(phone, clock, seconds) {
	for (let passed = 0; passed < seconds; passed++) {
		await phone.link.request('offer', { keys: [] })
		await clock.advance(1000)
	}
}

test('messages queued while disconnected survive a restart, never fail, and arrive in order', async (t) => {
	const [node, clock] = [await startTestNode(t), new ManualClock()]
	const ports = memoryPorts({ clock })
	const before = await startTestPhone(t, node, { ports })
	before.link.disconnect()
	const texts = Array.from({ length: 400 }, (_, n) => `message ${n}`)
	const ids = await Promise.all(texts.map((text) => before.chat.send(text)))
	await clock.advance(10 * 60_000)
	assert.equal(before.outbox.stateOf(ids[0]), 'queued')
	await before.close()

	const arrived = []
	node.envelopes.on('added', (rows) =>
		arrived.push(
			...rows
				.filter(({ kind }) => kind === 'msg')
				.map(({ key }) => key.slice(0, 32)),
		),
	)
	await untilAcked(await startTestPhone(t, node, { ports }))
	assert.deepEqual(arrived, ids)
	await untilTexts(await bravoOn(t, node), texts)
})

test('a message fails after 60 s with no ack, and Retry sends it under the same id', async (t) => {
	const [node, clock] = [await startTestNode(t), new ManualClock()]
	const alpha = await startTestPhone(t, node, { ports: memoryPorts({ clock }) })
	await untilAcked(alpha)
	const [connection] = node.phones.list()
	const { send } = connection
	const dropAcks = t.mock.method(connection, 'send', (event, fields) => {
		if (event !== 'ack') send.call(connection, event, fields)
	})

	const id = await alpha.chat.send('anyone?')
	await waitConnected(alpha, clock, 59)
	assert.equal(alpha.outbox.stateOf(id), 'queued')
	await waitConnected(alpha, clock, 2)
	assert.equal(alpha.outbox.stateOf(id), 'failed')

	dropAcks.mock.restore()
	await alpha.chat.retry(id)
	await untilState(alpha, id, 'sent')
	await untilTexts(await bravoOn(t, node), ['anyone?'])
})

test('a node that cannot store says why and never acks; the message goes when it can', async (t) => {
	const [node, clock] = [await startTestNode(t), new ManualClock()]
	const alpha = await startTestPhone(t, node, { ports: memoryPorts({ clock }) })
	await untilAcked(alpha)
	const refuse = t.mock.method(node.envelopes, 'add', () => {
		throw new UserError('full', 'The node is full')
	})

	const id = await alpha.chat.send('kept')
	await untilState(alpha, id, 'failed')
	assert.deepEqual(
		alpha.notices.map(({ text }) => text),
		['The node is full'],
	)

	refuse.mock.restore()
	await waitConnected(alpha, clock, 31)
	await untilState(alpha, id, 'sent')
})

test('a message queued under an old passphrase is sealed with the new one', async (t) => {
	const node = await startTestNode(t)
	const [alpha, bravo] = [await startTestPhone(t, node), await bravoOn(t, node)]
	await alpha.team.changePassphrase('a newer passphrase')
	await untilLink(bravo, 'refused')
	await bravo.chat.send('written while refused')

	await bravo.team.enterPassphrase('a newer passphrase')
	await untilTexts(alpha, ['written while refused'])
})

test('after reset-team only undelivered messages are sealed again, under their ids', async (t) => {
	const node = await startTestNode(t)
	const [alpha, bravo] = [await startTestPhone(t, node), await bravoOn(t, node)]
	await untilState(alpha, await alpha.chat.send('delivered'), 'delivered')
	await bravo.close()
	const id = await alpha.chat.send('undelivered')
	await untilState(alpha, id, 'sent')

	resetTeam({ dataDir: node.dataDir })
	const passphrase = 'recovered passphrase'
	const charlie = await startTestPhone(t, node, {
		callsign: 'Charlie',
		passphrase,
	})
	await untilLink(alpha, 'refused')
	await alpha.team.enterPassphrase(passphrase)
	await untilState(alpha, id, 'delivered')
	assert.deepEqual(await textsOf(charlie), ['undelivered'])
})

test('a node restored from a backup gets its messages back, and no phone skips one', async (t) => {
	let node = await startTestNode(t)
	const [alpha, bravo] = [await startTestPhone(t, node), await bravoOn(t, node)]
	await Promise.all([alpha, bravo].map(untilAcked))
	const backup = temporaryDir(t)
	await node.close()
	cpSync(node.dataDir, backup, { recursive: true })
	node = await node.restart()
	const stored = t.mock.method(node.envelopes, 'markReceived')
	for (const phone of [alpha, bravo]) phone.link.connect(node.address)
	for (const text of ['one', 'two', 'three']) await bravo.chat.send(text)
	await untilTexts(alpha, ['one', 'two', 'three'])
	await until(() =>
		stored.mock.calls.some(
			({ arguments: [id, seq] }) => id === alpha.deviceId && seq >= 5,
		),
	)
	for (const phone of [alpha, bravo]) phone.link.disconnect()

	// The restored node gives this message a number that Alpha's cursor has passed.
	node = await node.restart({ dataDir: backup })
	const charlie = await startTestPhone(t, node, { callsign: 'Charlie' })
	await charlie.chat.send('new')
	await untilAcked(charlie)
	for (const phone of [alpha, bravo]) phone.link.connect(node.address)
	for (const phone of [alpha, charlie]) {
		await until(async () => (await textsOf(phone)).length === 4)
	}
})

test('a full phone says so, sends no receipt, and catches up once it has room', async (t) => {
	const [node, clock] = [await startTestNode(t), new ManualClock()]
	const alpha = await startTestPhone(t, node)
	const ports = memoryPorts({ clock, reportError() {} })
	const bravo = await bravoOn(t, node, { ports })
	await untilAcked(bravo)

	ports.storage.full = true
	const id = await alpha.chat.send('do not lose me')
	await until(() =>
		bravo.notices.some(({ text }) => /could not save/.test(text)),
	)
	await waitConnected(bravo, clock, 5)
	assert.equal((await alpha.chat.get(id)).state, 'sent')

	ports.storage.full = false
	await until(async () => {
		await waitConnected(bravo, clock, 1)
		return (await alpha.chat.get(id)).state === 'delivered'
	})
	assert.deepEqual(await textsOf(bravo), ['do not lose me'])
})

test('an edit that a full phone cannot save leaves the earlier version queued', async (t) => {
	const node = await startTestNode(t)
	const alpha = await startTestPhone(t, node)
	await untilAcked(alpha)
	alpha.link.disconnect()
	const id = await alpha.annotations.saveMarker({
		title: 'Camp',
		lat: 1,
		lon: 2,
	})

	alpha.ports.storage.full = true
	await assert.rejects(
		alpha.annotations.saveMarker({ id, title: 'Hut' }),
		/could not save/,
	)
	alpha.ports.storage.full = false
	alpha.link.connect(node.address)
	const { store } = (await bravoOn(t, node)).annotations
	const { title } = await until(() => store.getState().markers[0])
	assert.equal(title, 'Camp')
})

test('a phone that is connected only for moments never fetches the same item twice', async (t) => {
	const node = await startTestNode(t)
	const alpha = await startTestPhone(t, node)
	await alpha.chat.send('missed')
	await untilAcked(alpha)
	const received = t.mock.method(node.envelopes, 'markReceived')
	const ports = memoryPorts({ clock: new ManualClock() })
	const bravo = await bravoOn(t, node, { ports })
	await until(() =>
		received.mock.calls.some((call) => call.arguments[0] === bravo.deviceId),
	)
	await alpha.chat.send('live')
	await untilTexts(bravo, ['missed', 'live'])
	await bravo.close()

	const fetched = t.mock.method(node.envelopes, 'after')
	const again = await bravoOn(t, node, { ports })
	await until(() => again.inbox.isCaughtUp)
	const rows = fetched.mock.calls.flatMap(({ result }) => result)
	assert.deepEqual(
		rows.filter(({ kind }) => kind === 'msg'),
		[],
	)
})

test('a phone that stops reading costs the node little, and misses nothing', async (t) => {
	const [node, tap] = [await startTestNode(t), createTap()]
	const alpha = await startTestPhone(t, node)
	const bravo = await bravoOn(t, node, {
		ports: memoryPorts({ openSocket: tap.openSocket }),
	})
	const connection = node.phones
		.list()
		.find(({ callsign }) => callsign === 'Bravo')
	await until(() => Object.keys(bravo.roster.store.getState().members).length)

	tap.sockets[0].pause()
	const long = '👨‍👩‍👧‍👦'.repeat(990)
	let sent = 0
	// Until the kernel's buffers are full, and then well past what the node would hold.
	for (let extra = 0; extra < 100; extra += Number(connection.isBehind)) {
		await alpha.chat.send(`${sent++} ${long}`)
		await untilAcked(alpha)
	}
	assert.equal(connection.state, 'admitted')

	tap.sockets[0].resume()
	await until(() => bravo.chat.store.getState().unread === sent)
})

test('phones on different passphrases each get one notice, and no text', async (t) => {
	const node = await startTestNode(t)
	const alpha = await startTestPhone(t, node)
	const bravo = await bravoOn(t, node, {
		passphrase: 'not the one',
		expect: 'refused',
	})

	for (const phone of [alpha, bravo, alpha, bravo])
		await phone.chat.send('secret')
	await until(() => alpha.notices.length && bravo.notices.length)
	await untilAcked(alpha)
	for (const phone of [alpha, bravo]) {
		assert.deepEqual(
			phone.notices.map(({ text }) => text),
			['Wrong team passphrase'],
		)
		assert.ok((await phone.chat.history()).every(({ own }) => own))
	}
	assert.match(alpha.notices[0].detail, /^Another phone/)
})
