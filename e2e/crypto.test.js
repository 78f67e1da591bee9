import assert from 'node:assert/strict'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { launchChromium } from './lib/chromium.js'

const ROOT = fileURLToPath(new URL('..', import.meta.url))
const IMPORT_MAP = JSON.stringify({
	imports: {
		'@noble/ciphers/': '/apps/mobile/node_modules/@noble/ciphers/',
		'@noble/hashes/': '/node_modules/@noble/hashes/',
	},
})

test('the web adapter matches published vectors in a real browser', async (t) => {
	const browser = await launchChromium()
	t.after(() => browser.close())
	const page = await browser.newPage()
	await page.route('**/*.js', (route) =>
		route.fulfill({ path: ROOT + new URL(route.request().url()).pathname }),
	)
	await page.route('http://localhost/', (route) =>
		route.fulfill({
			contentType: 'text/html',
			body: `<script type="importmap">${IMPORT_MAP}</script>`,
		}),
	)
	await page.goto('http://localhost/')

	const { actual, expected } = await page.evaluate(async () => {
		const { crypto } = await import('/apps/mobile/src/platform/crypto.web.js')
		const { runCryptoVectors } = await import('/testing/crypto-vectors.js')
		return runCryptoVectors(crypto)
	})
	assert.deepEqual(actual, expected)
})
