// Takes the README's pictures from the demo. With --all, it takes every screen at
// three sizes in both themes instead, into test-results/screens.
import { fileURLToPath } from 'node:url'
import { parseArgs } from 'node:util'
import { withCleanup } from '../bench/lib/with-cleanup.js'
import { launchChromium } from '../e2e/lib/chromium.js'
import { startDemo } from '../e2e/lib/demo.js'
import { screenshot, settle } from '../e2e/lib/inspect.js'
import { IN_THE_SEARCH_AREA, tourApp } from '../e2e/lib/tour.js'
import { joinTeam } from '../e2e/lib/wizard.js'

const IMAGES = new URL('../docs/images/', import.meta.url)
const PHONE = { width: 390, height: 844 }
const VIEWPORTS = [
	{ width: 360, height: 640 },
	PHONE,
	{ width: 1280, height: 800 },
]
// Tiles arrive after the dots, and nothing in the page tells when the last has.
const TILES_MS = 1500
const TRAILS_MS = 60_000

function onDemo(browser, options, work) {
	return withCleanup(async (t) => {
		const { url, passphrase } = await startDemo(t)
		const page = await browser.newPage({
			geolocation: IN_THE_SEARCH_AREA,
			permissions: ['geolocation', 'microphone', 'notifications'],
			...options,
		})
		await page.goto(url)
		await work(page, passphrase)
		await page.close()
	})
}

async function takeForReadme(page, passphrase) {
	async function take(name) {
		await page.mouse.move(0, 0)
		await settle(page)
		await page.screenshot({
			path: fileURLToPath(new URL(`${name}.png`, IMAGES)),
		})
	}
	await joinTeam(page, { callsign: 'Ranger', passphrase })

	await page.getByTestId('tab-chat').click()
	await page.getByTestId('composer-input').fill('Ranger on scene. Status?')
	await page.getByTestId('composer-send').click()
	await page.getByTestId('message').getByText('boundary track').waitFor()
	await page.getByTestId('receipt-delivered').waitFor()
	await page.getByTestId('composer-input').blur()
	await take('chat')

	await page.getByTestId('tab-map').click()
	await page.waitForTimeout(TRAILS_MS)
	await page.getByTestId('map-fit-team').click()
	await page.waitForTimeout(TILES_MS)
	await take('map')
}

function takeAll(folder) {
	return (page, passphrase) =>
		tourApp(page, {
			passphrase,
			async visit(name) {
				if (name === 'map') await page.waitForTimeout(TILES_MS)
				await screenshot(page, `${folder}/${name}`)
			},
		})
}

const { all } = parseArgs({ options: { all: { type: 'boolean' } } }).values
const browser = await launchChromium()
try {
	if (!all)
		await onDemo(
			browser,
			{ viewport: PHONE, deviceScaleFactor: 2 },
			takeForReadme,
		)
	for (const viewport of all ? VIEWPORTS : []) {
		for (const colorScheme of ['light', 'dark']) {
			const folder = `${viewport.width}-${colorScheme}`
			await onDemo(browser, { viewport, colorScheme }, takeAll(folder))
		}
	}
} finally {
	await browser.close()
}
