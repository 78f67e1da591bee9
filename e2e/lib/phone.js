import assert from 'node:assert/strict'
import { after } from 'node:test'
import { defer } from '../../testing/index.js'
import { launchChromium } from './chromium.js'
import { joinTeam } from './wizard.js'

const PHONE_VIEWPORT = { width: 390, height: 844 }
const LAKE_BOHINJ = { latitude: 46.2836, longitude: 13.8867 }
// Far longer than anything takes, so that a busy machine fails no test.
const TIMEOUT_MS = 45_000

const browsers = new Map()

after(() =>
	Promise.all([...browsers.values()].map(async (one) => (await one).close())),
)

function browserWith(args) {
	const key = args.join(' ')
	if (!browsers.has(key)) browsers.set(key, launchChromium(args))
	return browsers.get(key)
}

/** Collects what no page may do: throw, break its content policy, or ask another origin for anything. */
function watchForFaults(context, host) {
	const faults = []
	const checkUrl = (url) => {
		const target = new URL(url)
		const isNetwork = /^(https?|wss?):$/.test(target.protocol)
		if (isNetwork && target.host !== host) faults.push(`Requested ${url}`)
	}
	context.on('request', (request) => checkUrl(request.url()))
	context.on('weberror', (failure) => faults.push(failure.error().stack))
	context.on('console', (message) => {
		if (/Content Security Policy/.test(message.text())) {
			faults.push(message.text())
		}
	})
	context.on('page', (page) =>
		page.on('websocket', (socket) => checkUrl(socket.url())),
	)
	return faults
}

/** A fresh install, showing the wizard. The test fails at its end if the page had a fault. */
export async function openPhone(
	t,
	node,
	{ browserArgs = [], beforeLoad, ...options } = {},
) {
	const browser = await browserWith(browserArgs)
	const context = await browser.newContext({
		viewport: PHONE_VIEWPORT,
		geolocation: LAKE_BOHINJ,
		permissions: ['geolocation', 'microphone'],
		...options,
	})
	context.setDefaultTimeout(TIMEOUT_MS)
	const faults = watchForFaults(context, new URL(node.url).host)
	defer(t, async () => {
		await context.close()
		// Queued behind the other hooks, since a failing one would skip them.
		t.after(() => assert.deepEqual(faults, []))
	})

	const page = await context.newPage()
	await beforeLoad?.(page)
	await page.goto(node.url)
	return page
}

export async function openStandalonePhone(t, node, options) {
	const page = await openPhone(t, node, options)
	await page.getByTestId('wizard-exit').click()
	await page.getByTestId('tab-map').waitFor()
	return page
}

export async function openJoinedPhone(
	t,
	node,
	{ callsign, passphrase, ...options } = {},
) {
	const page = await openPhone(t, node, options)
	await joinTeam(page, { callsign, passphrase })
	return page
}

export async function openTab(page, name) {
	await page.getByTestId(`tab-${name}`).click()
	await page
		.locator(`[data-testid="tab-${name}"][aria-selected=true]`)
		.waitFor()
}
