import assert from 'node:assert/strict'
import { test } from 'node:test'
import { memoryPorts, startTestPhone } from '../../testing/index.js'
import { textsOf } from '../chat/test-helpers.js'
import { ManualClock } from '../clock/manual-clock.js'
import { DEFAULT_QUICK_REPLIES } from './index.js'

const start = (t, ports) =>
	startTestPhone(t, undefined, { ports, passphrase: '' })
const repliesOf = (phone) => phone.quickReplies.store.getState().replies
const listOf = (phone) => repliesOf(phone).map(({ text }) => text)

test('adding, editing, moving and deleting outlive a restart, and an emptied list stays empty', async (t) => {
	const phone = await start(t)
	const [first, second, ...rest] = repliesOf(phone)
	await phone.quickReplies.add('  Radio check ')
	await phone.quickReplies.edit(first.id, 'Roger')
	await phone.quickReplies.move(second.id, 0)
	for (const { id } of rest) await phone.quickReplies.remove(id)
	await phone.close()

	const restarted = await start(t, phone.ports)
	assert.deepEqual(listOf(restarted), [second.text, 'Roger', 'Radio check'])
	assert.deepEqual(
		repliesOf(restarted).map(({ order }) => order),
		[0, 1, 2],
	)

	for (const { id } of repliesOf(restarted))
		await restarted.quickReplies.remove(id)
	await restarted.close()
	assert.deepEqual(listOf(await start(t, phone.ports)), [])
})

test('the list holds 12 replies of 60 characters, counted as people do', async (t) => {
	const phone = await start(t)
	const { add } = phone.quickReplies
	await assert.rejects(add('a'.repeat(61)), /at most 60 characters/)
	await assert.rejects(add('  '), /Enter the reply/)
	while (repliesOf(phone).length < 12) await add('👨‍👩‍👧‍👦'.repeat(60))
	await assert.rejects(add('one more'), /room for 12/)
})

test('a change that a full phone cannot store is undone', async (t) => {
	const phone = await start(t)
	phone.ports.storage.full = true
	await assert.rejects(phone.quickReplies.add('Radio check'), /storage/)
	assert.deepEqual(listOf(phone), DEFAULT_QUICK_REPLIES)
})

test('a double tap sends once, and a later tap or another reply sends again', async (t) => {
	const clock = new ManualClock()
	const phone = await start(t, memoryPorts({ clock }))
	const [first, second] = repliesOf(phone)
	const { send } = phone.quickReplies
	await Promise.all([send(first.id), send(first.id)])
	await clock.advance(400)
	await send(first.id)
	await clock.advance(2000)
	await send(first.id)
	await send(second.id)

	assert.deepEqual(await textsOf(phone), [first.text, first.text, second.text])
})
