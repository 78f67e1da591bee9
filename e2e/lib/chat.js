import assert from 'node:assert/strict'
import { isDeepStrictEqual } from 'node:util'
import { until } from '../../testing/index.js'

export const bubble = (page, text) =>
	page.getByTestId('message').filter({ hasText: text })

export async function say(page, text) {
	await page.getByTestId('composer-input').fill(text)
	await page.getByTestId('composer-send').click()
}

export const untilReceipt = (page, text, state) =>
	bubble(page, text).getByTestId(`receipt-${state}`).waitFor()

export const longPress = (locator) => locator.click({ delay: 600 })

/** From top to bottom. The list reuses its rows, so the page's own order says nothing. */
export const shownTexts = (page) =>
	page.getByTestId('message-text').evaluateAll((texts) =>
		texts
			.map((text) => [text.getBoundingClientRect().top, text.textContent])
			.sort(([a], [b]) => a - b)
			.map(([, text]) => text),
	)

/** Whether all of it is inside the thread's frame. */
export async function isInView(page, locator) {
	if (!(await locator.count())) return false
	const frame = await page.getByTestId('thread').boundingBox()
	const box = await locator.boundingBox()
	return box.y >= frame.y && box.y + box.height <= frame.y + frame.height
}

export async function untilEqual(read, expected) {
	await until(async () => isDeepStrictEqual(await read(), expected)).catch(
		async () => assert.deepEqual(await read(), expected),
	)
}

export async function choosePicture(page, bytes, name = 'photo.jpg') {
	const choosing = page.waitForEvent('filechooser')
	await page.getByTestId('composer-gallery').click()
	const mimeType = name.endsWith('.jpg') ? 'image/jpeg' : 'text/plain'
	await (
		await choosing
	).setFiles({ name, mimeType, buffer: Buffer.from(bytes) })
}

export async function sendPicture(page, bytes, caption) {
	await choosePicture(page, bytes)
	await page.getByTestId('photo-caption').fill(caption)
	await page.getByTestId('photo-send').click()
}

/** The bytes of the whole photo in a bubble. */
export async function photoIn(locator) {
	const image = locator.getByTestId('photo-whole').locator('img')
	return Buffer.from((await image.getAttribute('src')).split(',')[1], 'base64')
}

/** As when the user switches to another app, or comes back. */
export const setHidden = (page, hidden) =>
	page.evaluate((value) => {
		Object.defineProperty(document, 'visibilityState', {
			configurable: true,
			value: value ? 'hidden' : 'visible',
		})
		document.dispatchEvent(new Event('visibilitychange'))
	}, hidden)

/** Puts a switch in a page's socket, while the page itself still loads. Call it before `goto`. */
export async function switchableSocket(page) {
	let open
	let isCut = false
	await page.routeWebSocket(/./, (socket) => {
		if (isCut) return socket.close()
		open = socket
		socket.connectToServer()
	})
	return {
		cut() {
			isCut = true
			return open.close()
		},
		heal: () => (isCut = false),
	}
}
