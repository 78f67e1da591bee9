import assert from 'node:assert/strict'
import { cpSync, rmSync } from 'node:fs'
import { test } from 'node:test'
import {
	spawnNode,
	startTestPhone,
	temporaryDir,
	until,
} from '../../../testing/index.js'
import { startTestMesh } from '../../../testing/mesh.js'

const textsOf = async ({ chat }) =>
	(await chat.history()).map(({ text }) => text)

async function sendUntilTicked({ chat }, text) {
	const id = await chat.send(text)
	await until(async () => (await chat.get(id)).state !== 'queued')
}

test('kill -9 in the middle of a stream of messages loses none that got a tick', async (t) => {
	let node = await spawnNode(t)
	const ticked = new Set()
	for (const ticksBeforeKill of [1, 15, 40]) {
		const sender = await startTestPhone(t, node)
		let ticks = 0
		sender.events.on('receipt', ({ text, state }) => {
			if (state !== 'sent') return
			ticked.add(text)
			if (++ticks === ticksBeforeKill) node.kill()
		})
		for (let number = 0; sender.link.isConnected; number++) {
			await sender.chat.send(`${ticksBeforeKill}: ${number}`)
			await new Promise(setImmediate)
		}
		// The sender leaves, so that only the node's disk can have the messages.
		await sender.close()
		node = await node.restart()
	}

	const reader = await startTestPhone(t, node, { callsign: 'Bravo' })
	await until(async () => {
		const texts = new Set(await textsOf(reader))
		return [...ticked].every((text) => texts.has(text))
	})
	assert.ok(ticked.size >= 56)
})

test('a folder rolled back or wiped before it passed a message on loses nothing', async (t) => {
	const { nodes, link } = await startTestMesh(t, { processes: true })
	const [far] = nodes
	let [, near] = nodes
	const reader = await startTestPhone(t, far, { callsign: 'Bravo' })
	await near.until(() => near.lines.some((line) => /key id/.test(line)))
	const backup = temporaryDir(t)
	await near.kill()
	cpSync(near.dataDir, backup, { recursive: true })
	near = await near.restart()
	const sender = await startTestPhone(t, near)

	for (const [text, restored] of [['rolled back', backup], ['wiped']]) {
		link(0, 1).cut()
		sender.link.connect(near.address)
		await until(() => sender.link.isConnected)
		await sendUntilTicked(sender, text)
		sender.link.disconnect()
		await near.kill()
		rmSync(near.dataDir, { recursive: true })
		if (restored) cpSync(restored, near.dataDir, { recursive: true })
		near = await near.restart()
		link(0, 1).heal()
		sender.link.connect(far.address)
		await until(async () => (await textsOf(reader)).includes(text))
	}

	await near.until(() => near.lines.some((line) => /key id/.test(line)))
	const newcomer = await startTestPhone(t, near, { callsign: 'Charlie' })
	await until(async () => (await textsOf(newcomer)).length === 2)
	assert.deepEqual(await textsOf(newcomer), ['rolled back', 'wiped'])
})
