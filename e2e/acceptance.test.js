// The acceptance checks of joining and chat. The others are in their features' files.
import assert from 'node:assert/strict'
import { test } from 'node:test'
import { TEXTS } from '../src/texts.js'
import {
	fillWizard,
	openJoinedPhone,
	openPhone,
	openTab,
	PASSPHRASE,
	startWebNode,
} from './lib/index.js'

const banner = (page, text) =>
	page.getByTestId('link-banner').filter({ hasText: text, visible: true })
const bubble = (page, text) =>
	page.getByTestId('message').filter({ hasText: text })
const receipt = (page, text, state) =>
	bubble(page, text).getByTestId(`receipt-${state}`)

async function say(page, text) {
	await page.getByTestId('composer-input').fill(text)
	await page.getByTestId('composer-send').click()
}

async function openChat(t, node, callsign) {
	const page = await openJoinedPhone(t, node, { callsign })
	await openTab(page, 'chat')
	return page
}

test('check 1: Exit on a fresh install opens the map in Standalone, with the own dot', async (t) => {
	const sockets = []
	const page = await openPhone(t, await startWebNode(t), {
		beforeLoad: (fresh) => fresh.on('websocket', (one) => sockets.push(one)),
	})
	await page.getByRole('button', { name: 'Exit' }).click()
	await banner(page, TEXTS.standalone).waitFor()
	await page.getByTestId('dot-own').waitFor()

	for (const tab of ['chat', 'talk', 'mesh']) {
		await openTab(page, tab)
		await page.getByRole('heading', { name: TEXTS.needsNode }).waitFor()
	}
	assert.equal(sockets.length, 0)
})

test('two phones on one node', async (t) => {
	const node = await startWebNode(t)
	const alpha = await openChat(t, node, 'Alpha')
	const bravo = await openChat(t, node, 'Bravo')

	await t.test('check 4: ✓, then ✓✓ once the teammate has it', async () => {
		// With Bravo's app closed, only the node can have the message.
		await bravo.goto('about:blank')
		await say(alpha, 'test')
		await receipt(alpha, 'test', 'sent').waitFor()

		await bravo.goto(`${node.url}/chat`)
		await bubble(bravo, 'test').waitFor()
		await receipt(alpha, 'test', 'delivered').waitFor()
	})

	await t.test(
		'check 6: with the node off, a message waits and is sent later',
		async () => {
			await node.stop()
			await banner(alpha, TEXTS.disconnected).waitFor()
			await say(alpha, 'Holding here')
			await receipt(alpha, 'Holding here', 'queued').waitFor()

			await node.start()
			await bubble(bravo, 'Holding here').waitFor()
			await receipt(alpha, 'Holding here', 'delivered').waitFor()
			assert.equal(await banner(alpha, TEXTS.disconnected).count(), 0)
			assert.equal(await bubble(bravo, 'Holding here').count(), 1)
		},
	)

	await t.test(
		'check 5: a phone on another passphrase is told so, and never shows the text',
		async () => {
			const other = await openPhone(t, node)
			await fillWizard(other, {
				callsign: 'Other',
				passphrase: 'something else',
			})
			await other.getByTestId('link-wrong_passphrase').waitFor()
			await other.getByTestId('wizard-later').click()
			await openTab(other, 'chat')

			await say(alpha, 'Meet at the bridge')
			await other
				.getByTestId('toast')
				.getByText(TEXTS.wrongPassphrase)
				.waitFor()
			await bubble(bravo, 'Meet at the bridge').waitFor()
			assert.doesNotMatch(await other.content(), /bridge|Holding here/)

			// The banner leads to the cure, and the history follows.
			await banner(other, TEXTS.wrongPassphrase).getByRole('button').click()
			await other.getByTestId('passphrase').fill(PASSPHRASE)
			await other.getByTestId('passphrase-submit').click()
			await other.getByTestId('connection-done').click()
			await bubble(other, 'Meet at the bridge').waitFor()
		},
	)
})
