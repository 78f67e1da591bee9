import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
	addBadMessages,
	startTeam,
	textsOf,
	untilMessages,
} from '../src/chat/test-helpers.js'
import { makeJpeg } from '../src/photos/test-helpers.js'
import { until } from '../testing/index.js'
import {
	bubble,
	choosePicture,
	isInView,
	longPress,
	say,
	setHidden,
	shownTexts,
	untilEqual,
} from './lib/chat.js'
import { checkAccessibility, openJoinedPhone, openTab } from './lib/index.js'

test('one phone in a long thread', async (t) => {
	const [node, bravo, charlie] = await startTeam(t, ['Bravo', 'Charlie'])
	const page = await openJoinedPhone(t, node, {
		permissions: ['camera', 'clipboard-read', 'clipboard-write'],
		beforeLoad: (page) => page.addInitScript(recordNotifications),
	})
	const id = (testId) => page.getByTestId(testId)
	const untilInView = (text) => until(() => isInView(page, bubble(page, text)))
	const toast = (text) => id('toast').getByText(text).waitFor()
	const report = (from, to) =>
		Promise.all(
			Array.from({ length: to - from }, (_, index) =>
				bravo.chat.send(`Report ${from + index}.${' more'.repeat(index % 12)}`),
			),
		)
	charlie.link.stop()

	await t.test(
		'it opens at the first unread message, and jumps to the newest',
		async () => {
			await report(0, 20)
			await charlie.chat.send('From the gully, late')
			await report(20, 200)
			await id('unread-badge').getByText('99+').waitFor()
			await openTab(page, 'chat')
			await untilInView('Report 0.')
			await id('unread-divider').waitFor()

			await until(
				async () => (await bravo.chat.history()).at(-1).state === 'delivered',
			)
			await id('jump-to-newest').click()
			await untilInView('Report 199.')
			await id('unread-badge').waitFor({ state: 'detached' })
		},
	)

	await t.test(
		'it follows new messages, also when the keyboard takes half the screen',
		async () => {
			await report(200, 240)
			await untilInView('Report 239.')
			await page.setViewportSize({ width: 390, height: 480 })
			await untilInView('Report 239.')
			await page.setViewportSize({ width: 390, height: 844 })
		},
	)

	await t.test('nothing moves under a reader who has scrolled up', async () => {
		await id('thread').hover()
		await page.mouse.wheel(0, -500)
		await id('jump-to-newest').waitFor()
		const place = async () =>
			Math.round((await bubble(page, 'Report 228.').boundingBox()).y)
		const before = await place()
		await report(240, 243)
		await page.getByLabel('Jump to the newest, 3 unread').waitFor()

		assert.equal(await place(), before)
		await say(page, 'Sending brings the end into view')
		await untilInView('Sending brings')
	})

	await t.test('a late message far above is pointed to', async () => {
		charlie.link.connect(node.address)
		await id('earlier-unread').click()
		await untilInView('From the gully')
		await id('unread-badge').waitFor({ state: 'detached' })
	})

	await t.test(
		'search opens a message, which can be copied, and deleted for good',
		async () => {
			await id('chat-search-open').click()
			await id('search-input').fill('BRAVO 111')
			await id('search-result').getByText('111.').first().waitFor()
			await checkAccessibility(page, 'Search')
			await id('search-result').click()
			await untilInView('Report 111.')
			await longPress(bubble(page, 'Report 111.'))
			await id('message-copy').click()
			await toast('Copied')
			assert.match(
				await page.evaluate(() => navigator.clipboard.readText()),
				/^Report 111\./,
			)

			await bubble(page, 'Report 111.').click()
			await id('message-delete').click()
			await id('confirm-accept').click()
			await id('message-sheet').waitFor({ state: 'detached' })
			await page.reload()
			await id('chat-search-open').click()
			await id('search-input').fill('111')
			await id('search-empty').waitFor()
			await id('back').click()
		},
	)

	await t.test(
		'a message in the background raises a notification and stays unread',
		async () => {
			await setHidden(page, true)
			await bravo.chat.send('Where are you?')
			await untilEqual(
				() => page.evaluate(() => window.notified.at(-1)?.body),
				'Where are you?',
			)
			await id('unread-badge').waitFor()
			await setHidden(page, false)
		},
	)

	await t.test('tampered and undecodable messages never show', async () => {
		addBadMessages(node, bravo)
		await bravo.chat.send('Still here')
		await untilEqual(
			async () => (await shownTexts(page)).slice(-2),
			['Where are you?', 'Still here'],
		)
	})

	await t.test(
		'the counter counts characters as people do, and holds back a text that is too long',
		async () => {
			await id('composer-input').fill('👨‍👩‍👧'.repeat(1000))
			await id('composer-counter').getByText('1000 of 1000').waitFor()
			assert.equal(await id('composer-send').isEnabled(), true)
			await id('composer-input').fill('a'.repeat(1001))
			assert.equal(await id('composer-send').isEnabled(), false)
			await id('composer-input').fill('')
		},
	)

	await t.test(
		'the camera sends a photo, and when it is denied only its button is disabled',
		async () => {
			const count = bravo.messages.length
			await id('composer-camera').click()
			// A browser reports the camera ready before its first frame.
			await page.waitForFunction(
				() => document.querySelector('video')?.readyState === 4,
			)
			await id('camera-shutter').click()
			await id('photo-review').waitFor()
			await checkAccessibility(page, 'The photo to send')
			await id('photo-send').click()
			await until(() => bravo.messages.slice(count).some(({ jpeg }) => jpeg))

			await page.context().clearPermissions()
			await page.context().grantPermissions([])
			await openTab(page, 'settings')
			await openTab(page, 'chat')
			await page.getByLabel('Camera, denied').waitFor()
			assert.equal(await id('composer-camera').isEnabled(), false)
			assert.equal(await id('composer-gallery').isEnabled(), true)
		},
	)

	await t.test(
		'quick replies are added, edited, reordered and deleted',
		async () => {
			const firstThree = async () =>
				(await id('reply-row').allTextContents()).slice(0, 3)
			await id('quick-replies-edit').click()
			await id('reply-row').first().click()
			await id('reply-text').fill('Roger')
			await page.getByRole('button', { name: 'Save' }).click()
			await page.getByLabel('Move Roger down').click()
			await untilEqual(firstThree, ['On my way', 'Roger', 'Status?'])

			const grip = await id('reply-grip').nth(2).boundingBox()
			await page.mouse.move(grip.x + 20, grip.y + 20)
			await page.mouse.down()
			await page.mouse.move(grip.x + 20, grip.y + 10, { steps: 3 })
			await page.mouse.move(grip.x + 20, grip.y - 110, { steps: 6 })
			await page.mouse.up()
			await untilEqual(firstThree, ['Status?', 'On my way', 'Roger'])
			await checkAccessibility(page, 'The quick replies')

			await page.getByLabel('Edit On my way').click()
			await id('reply-delete').click()
			await id('confirm-accept').click()
			await untilEqual(firstThree, ['Status?', 'Roger', 'All OK here'])
			await id('reply-add').click()
			await id('reply-text').fill('Radio check')
			await id('reply-text').press('Enter')
			await page.getByLabel('Edit Radio check').waitFor()
			await id('back').click()
		},
	)

	await t.test(
		'a quick reply goes with one tap from the chat and the map, and once for a double tap',
		async () => {
			const count = bravo.messages.length
			await id('quick-reply').getByText('Roger').dblclick()
			await openTab(page, 'map')
			await id('quick-reply-button').click()
			await id('quick-reply').getByText('Radio check').click()
			await untilMessages(bravo, count + 2)

			assert.deepEqual((await textsOf(bravo)).slice(-3), [
				'',
				'Roger',
				'Radio check',
			])
		},
	)

	await t.test(
		'a file that is no image, and a photo over 300 KB, each get a message',
		async () => {
			await openTab(page, 'chat')
			await choosePicture(page, 'field notes', 'notes.jpg')
			await toast('not a photo')
			await choosePicture(
				page,
				makeJpeg({ width: 1280, height: 1280, noise: 255 }),
			)
			await toast('at most 300 KB')
		},
	)

	await t.test('a full phone says so, and keeps what was typed', async () => {
		await openTab(page, 'chat')
		await page.evaluate(() => {
			IDBObjectStore.prototype.put = () => {
				throw new DOMException('full', 'QuotaExceededError')
			}
		})
		await say(page, 'no room for this')
		await toast('Free some of its storage')

		assert.equal(await id('composer-input').inputValue(), 'no room for this')
		assert.equal((await shownTexts(page)).includes('no room for this'), false)
	})
})

function recordNotifications() {
	window.notified = []
	window.Notification = class {
		static permission = 'default'
		static requestPermission = async () => (this.permission = 'granted')
		constructor(title, { body }) {
			window.notified.push({ title, body })
		}
		close() {}
	}
}
