import assert from 'node:assert/strict'
import { test } from 'node:test'
import * as v from 'valibot'
import { memoryPorts, until, untilLink } from '../../testing/index.js'
import { systemClock } from '../clock/system-clock.js'
import { sealEnvelope } from '../protocol/envelope.js'
import { describeDelivery } from './delivery.js'
import { encodeMessage, messageBody } from './message-body.js'
import { heardMessageId } from './message-ids.js'
import {
	addBadMessages,
	connect,
	startChatPhone,
	startTeam,
	statesOf,
	textsOf,
	untilMessages,
	untilState,
} from './test-helpers.js'

const YEAR_MS = 365 * 24 * 60 * 60 * 1000
const withClockOff = (ms) => ({
	ports: memoryPorts({ clock: { ...systemClock, now: () => Date.now() + ms } }),
})

test('a message is queued, then sent, and delivered only once a teammate has stored it', async (t) => {
	const [node, alpha] = await startTeam(t, ['Alpha'])
	const sending = alpha.chat.send('test')
	assert.equal(alpha.chat.store.getState().messages[0].state, 'queued')
	const id = await sending
	await untilState(alpha, id, 'sent')

	const bravo = await startChatPhone(t, node, { callsign: 'Bravo' })
	await untilState(alpha, id, 'delivered')

	assert.deepEqual(statesOf(alpha, id), ['queued', 'sent', 'delivered'])
	assert.deepEqual(
		bravo.messages.map(({ id, from, text }) => ({ id, from, text })),
		[{ id, from: 'Alpha', text: 'test' }],
	)
	assert.deepEqual(alpha.messages, [])
	assert.equal(bravo.chat.store.getState().unread, 1)
})

test('any text arrives intact, and the limit counts characters as people do', async (t) => {
	const [, alpha, bravo] = await startTeam(t, ['Alpha', 'Bravo'])
	const kiss = '👩🏽‍❤️‍💋‍👨🏿'
	const texts = [
		"<b>&amp;</b> '); DROP TABLE envelopes; --",
		'  line one\r\n\tline two\0 ',
		'مرحبا بالفريق – שלום – 集合',
		kiss.repeat(1000),
	]
	for (const text of texts) await alpha.chat.send(text)
	await untilMessages(bravo, texts.length)

	assert.deepEqual(await textsOf(bravo), texts)
	await assert.rejects(alpha.chat.send('a'.repeat(1001)), /1,000 characters/)
	await assert.rejects(alpha.chat.send(' \n'), /cannot be empty/)
})

test('phones whose clocks are years apart agree on one order, with answers after questions', async (t) => {
	const [, ahead, behind] = await startTeam(t, ['Ahead', 'Behind'], {
		Ahead: withClockOff(3 * YEAR_MS),
		Behind: withClockOff(-20 * YEAR_MS),
	})
	await ahead.chat.send('question')
	await untilMessages(behind, 1)
	await behind.chat.send('answer')
	await Promise.all([
		ahead.chat.send('crossed 1'),
		behind.chat.send('crossed 2'),
	])
	await Promise.all([untilMessages(ahead, 2), untilMessages(behind, 2)])

	const order = await textsOf(ahead)
	assert.deepEqual(await textsOf(behind), order)
	assert.equal(order[0], 'question')
	for (const { createdAt } of await behind.chat.history()) {
		assert.ok(Math.abs(createdAt - behind.ports.clock.now()) < 60_000)
	}
})

test('a message written offline outlives a restart, lands in its place, and is still unread', async (t) => {
	const [node, alpha, bravo] = await startTeam(t, ['Alpha', 'Bravo'])
	alpha.link.stop()
	const id = await alpha.chat.send('written in the gully')
	alpha.chat.draft.set('half a thou')
	await alpha.close()
	await bravo.chat.send('anyone?')

	const restarted = await startChatPhone(t, undefined, { ports: alpha.ports })
	assert.equal((await restarted.chat.get(id)).state, 'queued')
	assert.equal(restarted.chat.draft.get(), 'half a thou')
	await connect(restarted, node)
	await untilState(restarted, id, 'delivered')

	assert.deepEqual(await textsOf(bravo), ['written in the gully', 'anyone?'])
	assert.equal(bravo.chat.store.getState().firstUnreadId, id)
})

test('catching up again repeats no message and brings back no deleted one', async (t) => {
	const [node, alpha, bravo] = await startTeam(t, ['Alpha', 'Bravo'])
	const id = await alpha.chat.send('delete me')
	await alpha.chat.send('keep me')
	await untilMessages(bravo, 2)
	await bravo.chat.remove(id)
	await bravo.close()
	const { rows } = bravo.ports.storage
	for (const key of rows.keys()) if (key.includes('cursor/')) rows.delete(key)

	await alpha.chat.send('new')
	const restarted = await startChatPhone(t, node, { ports: bravo.ports })
	await untilMessages(restarted, 1)

	assert.deepEqual(
		restarted.messages.map(({ text }) => text),
		['new'],
	)
	assert.deepEqual(await textsOf(restarted), ['keep me', 'new'])
	assert.equal(restarted.chat.store.getState().unread, 2)
})

test('a queued message that is deleted is never sent', async (t) => {
	const [node, alpha, bravo] = await startTeam(t, ['Alpha', 'Bravo'])
	alpha.link.stop()
	await alpha.chat.remove(await alpha.chat.send('on second thoughts'))
	await alpha.chat.send('this one')
	await connect(alpha, node)
	await untilMessages(bravo, 1)

	assert.deepEqual(await textsOf(bravo), ['this one'])
})

test('the details name who has a message, and leave out someone who was removed', async (t) => {
	const [, alpha, bravo, charlie] = await startTeam(t, [
		'Alpha',
		'Bravo',
		'Charlie',
	])
	await charlie.close()
	const id = await alpha.chat.send('roll call')
	await untilState(alpha, id, 'delivered')
	const details = async () => {
		const { members } = alpha.roster.store.getState()
		const { have, waiting } = describeDelivery(
			await alpha.chat.get(id),
			members,
		)
		return [have, waiting].map((list) => list.map(({ deviceId }) => deviceId))
	}

	assert.deepEqual(await details(), [[bravo.deviceId], [charlie.deviceId]])
	await alpha.roster.remove(charlie.deviceId)
	assert.deepEqual(await details(), [[bravo.deviceId], []])
})

test('a full phone says so, confirms nothing, and gets the message once it has room', async (t) => {
	const [node, alpha, bravo] = await startTeam(t, ['Alpha', 'Bravo'])
	await until(() => bravo.outbox.size === 0)
	bravo.ports.storage.full = true
	const id = await alpha.chat.send('do you have this?')
	await until(() => bravo.notices.some(({ text }) => /storage/.test(text)))
	await assert.rejects(bravo.chat.send('lost?'), { code: 'storage_full' })
	await bravo.chat.flush()
	await untilState(alpha, id, 'sent')

	assert.deepEqual(bravo.chat.store.getState().messages, [])
	assert.equal(bravo.outbox.size, 0)
	bravo.ports.storage.full = false
	await connect(bravo, node)
	await untilState(alpha, id, 'delivered')
	assert.deepEqual(await textsOf(bravo), ['do you have this?'])
})

test('a tampered or undecodable message is dropped, and the next one arrives', async (t) => {
	const [node, alpha, bravo] = await startTeam(t, ['Alpha', 'Bravo'])
	addBadMessages(node, alpha)
	await alpha.chat.send('sound')
	await untilMessages(bravo, 1)

	assert.deepEqual(await textsOf(bravo), ['sound'])
})

test('LoRa texts share the thread, and a packet that two nodes heard shows once', async (t) => {
	const [node, alpha, bravo] = await startTeam(t, ['Alpha', 'Bravo'])
	const first = await alpha.chat.send('to the handhelds', { lora: true })
	await untilState(alpha, first, 'delivered')
	const heard = (newestId) =>
		sealEnvelope(alpha.ports.crypto, alpha.team.keys, {
			kind: 'lora_text',
			id: heardMessageId(newestId, new Uint8Array(32).fill(7)),
			sender: 'ab'.repeat(8),
			body: encodeMessage({
				callsign: 'K9',
				color: '#555D6B',
				text: 'copy',
				handheld: true,
			}),
		})
	node.envelopes.add([heard(first), heard(undefined)], {})
	await untilMessages(alpha, 1)
	await alpha.chat.send('thanks')
	await untilMessages(bravo, 3)

	assert.deepEqual(
		(await bravo.chat.history()).map(({ text, via }) => [text, via]),
		[
			['to the handhelds', 'lora'],
			['copy', 'handheld'],
			['thanks', null],
		],
	)
})

test('a message stays queued while the node is off, and goes when it is back', async (t) => {
	const [node, alpha] = await startTeam(t, ['Alpha'])
	await node.close()
	await untilLink(alpha, 'lost')
	const id = await alpha.chat.send('still there?')
	assert.deepEqual(statesOf(alpha, id), ['queued'])

	await connect(alpha, await node.restart())
	await untilState(alpha, id, 'sent')
})

test('a LoRa text carries consent to the public channel only if that was in use when it was written', async (t) => {
	const alpha = await startChatPhone(t)
	const publish = t.mock.method(alpha.outbox, 'publish')
	const radio = { online: true, loraState: 'ready', loraProtocol: 'meshtastic' }
	for (const privacyMode of ['limited', 'open']) {
		alpha.nodes.store.setState({ nodes: [{ ...radio, privacyMode }] })
		await alpha.chat.send('to the handhelds', { lora: true })
	}

	const bodies = publish.mock.calls.map(({ arguments: [, body] }) => body)
	assert.deepEqual(
		bodies.map((body) => v.parse(messageBody, body).open),
		[false, true],
	)
})
