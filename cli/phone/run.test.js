import assert from 'node:assert/strict'
import { test } from 'node:test'
import { resetTeam } from '../../backend/lib/identity/data-folder.js'
import {
	spawnPhone,
	startTestNode,
	startTestPhone,
	until,
} from '../../testing/index.js'
import { obey } from './obey.js'

/** A whole run, with its commands already waiting when it starts. */
async function pipe(t, node, commands, options) {
	const phone = await spawnPhone(t, node, { expect: null, ...options })
	commands.forEach(phone.send)
	return Object.assign(phone, { code: await phone.end() })
}

const say = (text) => ({ do: 'say', text })
const messagesOn = (node) => node.envelopes.ofKind('msg').length

test('a long run of commands lets sockets and timers be served', async () => {
	let served = false
	setImmediate(() => (served = true))
	const deadline = performance.now() + 10_000
	function* lines() {
		while (!served && performance.now() < deadline) yield '{"do":"nothing"}'
	}
	const commands = { nothing: { fields: {}, run() {} } }
	await obey({ lines: lines(), commands, onError: assert.ifError })
	assert.equal(served, true)
})

test('commands given with a move to another team reach that team alone', async (t) => {
	const [home, away] = [await startTestNode(t), await startTestNode(t)]
	await startTestPhone(t, away)
	const { dataDir } = await pipe(t, home, [])
	const moving = { dataDir, create: false, args: ['--join-team'] }

	await away.close()
	const failed = await pipe(t, away, [say('too early')], moving)
	assert.equal(failed.code, 1)
	assert.match(failed.stderr, /^Could not join, .*No node answered at .*\n$/)
	assert.deepEqual(failed.matching('receipt'), [])

	const back = await away.restart()
	await pipe(t, back, [say('for the new team')], moving)
	assert.deepEqual([messagesOn(home), messagesOn(back)], [0, 1])

	resetTeam({ dataDir: back.dataDir, erase: true })
	await pipe(t, back, [say('one'), say('two')], { dataDir })
	assert.equal(messagesOn(back), 2)
})

test('a run with no input prints all that was missed, and can change the passphrase', async (t) => {
	const node = await startTestNode(t)
	const bravo = await startTestPhone(t, node, { callsign: 'Bravo' })
	// Long, so that the history takes many pages.
	const texts = Array.from({ length: 60 }, (_, n) => n + '👨‍👩‍👧‍👦'.repeat(990))
	for (const text of texts) await bravo.chat.send(text)
	await until(() => bravo.outbox.size === 0)

	const logger = await pipe(t, node, [])
	assert.deepEqual(
		logger.matching('message').map(({ text }) => text),
		texts,
	)

	const change = { do: 'passphrase', passphrase: 'a newer passphrase' }
	await pipe(t, node, [change], { create: false })
	assert.equal(node.team.record.changes, 2)
})
