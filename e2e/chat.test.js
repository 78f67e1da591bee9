import assert from 'node:assert/strict'
import { test } from 'node:test'
import { decode } from 'jpeg-js'
import { UserError } from '../src/errors.js'
import { inspectJpeg } from '../src/photos/jpeg.js'
import { holds, makeJpeg, withExif } from '../src/photos/test-helpers.js'
import { until } from '../testing/index.js'
import { startTestMesh } from '../testing/mesh.js'
import {
	bubble,
	longPress,
	photoIn,
	say,
	sendPicture,
	shownTexts,
	switchableSocket,
	untilEqual,
	untilReceipt,
} from './lib/chat.js'
import { checkAccessibility, openJoinedPhone, openTab } from './lib/index.js'

test('three phones on two nodes', async (t) => {
	const { nodes, links } = await startTestMesh(t)
	const [base, ridge] = nodes
	async function join(node, callsign) {
		const page = await openJoinedPhone(t, node, { callsign })
		await openTab(page, 'chat')
		return page
	}
	const alpha = await join(base, 'Alpha')
	await until(() => ridge.team.record)
	const joining = join(base, 'Bravo')
	let far = await join(ridge, 'Bravo')
	const near = await joining
	let farSocket
	const deliveryCount = (text) =>
		alpha.getByTestId('delivery-count').getByText(text).waitFor()

	await t.test('any text stays text, and reaches both nodes', async () => {
		const text = '<img src=x onerror=alert(1)> &amp;\nمرحبا שלום 👩🏽‍🚒'
		await far.getByTestId('chat-empty').waitFor()
		await say(alpha, text)

		for (const page of [near, far])
			await untilEqual(() => shownTexts(page), [text])
		await untilReceipt(alpha, 'onerror', 'delivered')
		assert.equal(await far.getByTestId('day-separator').textContent(), 'Today')
	})

	await t.test(
		'two teammates with one callsign can be told apart',
		async () => {
			await say(near, 'at the hut')
			await say(near, 'door is open')
			await bubble(far, 'door is open').waitFor()
			await say(far, 'on the ridge')
			await bubble(alpha, 'on the ridge').waitFor()

			// The two messages from one phone are grouped under one name.
			const names = await alpha.getByTestId('message-sender').allTextContents()
			assert.equal(new Set(names).size, 2)
			assert.equal(names.length, 2)
			for (const name of names) assert.match(name, /^Bravo #\w{4}$/)
			await checkAccessibility(alpha, 'The thread')
		},
	)

	await t.test(
		'a phone that was closed gets the messages and the photo, upright and without EXIF',
		async () => {
			const farPhone = far.context()
			await far.close()
			await say(alpha, 'while you were out')
			await sendPicture(
				alpha,
				withExif(makeJpeg({ width: 1600, height: 1200 }), 6),
				'boot print',
			)
			await untilReceipt(alpha, 'boot print', 'delivered')
			await longPress(bubble(alpha, 'boot print'))
			await deliveryCount('1 of 2')
			await checkAccessibility(alpha, 'A message’s details')

			far = await farPhone.newPage()
			farSocket = await switchableSocket(far)
			await far.goto(`${ridge.url}/settings`)
			await far.getByTestId('unread-badge').getByText('2').waitFor()
			await openTab(far, 'chat')
			await far.getByTestId('unread-divider').getByText('2 unread').waitFor()
			const jpeg = await photoIn(bubble(far, 'boot print'))
			assert.deepEqual(inspectJpeg(jpeg), {
				width: 960,
				height: 1280,
				orientation: 1,
			})
			assert.equal(holds(jpeg, 'Exif'), false)
			const { data } = decode(jpeg)
			assert.ok(data[960 * 4 - 4] > 170, 'the red left side is now the top')

			await far.getByTestId('unread-badge').waitFor({ state: 'detached' })
			await deliveryCount('2 of 2')
			await alpha.getByTestId('sheet-close').click()
		},
	)

	await t.test(
		'on a slow link the preview comes first, text passes the photo, and it survives a cut',
		async () => {
			links[0].set({ kbps: 150 })
			await sendPicture(
				far,
				makeJpeg({ width: 800, height: 600, noise: 150 }),
				'the gully',
			)
			const photo = bubble(alpha, 'the gully')
			await photo.getByTestId('photo-preview').waitFor()
			await say(far, 'see the photo')
			await bubble(alpha, 'see the photo').waitFor()
			await photo.getByText(/Receiving, \d+%/).waitFor()
			links[0].cut()
			await untilReceipt(far, 'the gully', 'sent')
			assert.equal(await photo.getByTestId('photo-whole').count(), 0)

			links[0].set({ kbps: 10_000 })
			links[0].heal()
			await untilReceipt(far, 'the gully', 'delivered')
			assert.ok(
				(await photoIn(photo)).equals(await photoIn(bubble(far, 'the gully'))),
			)
		},
	)

	await t.test('the viewer zooms', async () => {
		await bubble(alpha, 'the gully').click()
		await alpha.getByTestId('photo-viewer').getByLabel('Zoom in').click()
		const picture = alpha.getByTestId('photo-zoomed')
		await untilEqual(async () => (await picture.boundingBox()).width, 2 * 390)
		await picture.dblclick()
		await untilEqual(async () => (await picture.boundingBox()).width, 390)
		await checkAccessibility(alpha, 'The photo viewer')
		await alpha.getByTestId('back').click()
	})

	await t.test(
		'queued messages and a draft outlive a reload, and arrive in their place, unread',
		async () => {
			await farSocket.cut()
			await far.getByTestId('chat').getByTestId('link-banner').waitFor()
			await say(far, 'written first')
			await far.getByTestId('composer-input').fill('half a thou')
			await say(alpha, 'written second')
			await bubble(near, 'written second').waitFor()
			await openTab(near, 'settings')

			await far.reload()
			await untilReceipt(far, 'written first', 'queued')
			assert.equal(
				await far.getByTestId('composer-input').inputValue(),
				'half a thou',
			)
			farSocket.heal()
			await near.getByTestId('unread-badge').waitFor()
			await openTab(near, 'chat')
			for (const page of [alpha, near, far]) {
				await untilEqual(
					async () => (await shownTexts(page)).slice(-2),
					['written first', 'written second'],
				)
			}
		},
	)

	await t.test(
		'a message that the node refuses fails, and Retry sends it once',
		async (t) => {
			const add = t.mock.method(base.envelopes, 'add', () => {
				throw new UserError('full', 'The node is full')
			})
			await say(alpha, 'try again')
			await untilReceipt(alpha, 'try again', 'failed')
			add.mock.restore()
			await alpha.getByTestId('message-retry').click()
			await untilReceipt(alpha, 'try again', 'delivered')
			await bubble(far, 'try again').waitFor()
		},
	)

	await t.test(
		'someone who has left can be taken out of the count',
		async () => {
			await far.close()
			await say(alpha, 'roll call')
			await bubble(alpha, 'roll call').click()
			await deliveryCount('1 of 2')
			await alpha.getByLabel(/^Remove Bravo/).click()
			await alpha.getByTestId('confirm-accept').click()
			await deliveryCount('1 of 1')
		},
	)
})
