import assert from 'node:assert/strict'
import { test } from 'node:test'
import { startDemo } from './lib/demo.js'
import { checkAccessibility, openPhone } from './lib/index.js'
import { IN_THE_SEARCH_AREA, tourApp } from './lib/tour.js'

const MIN_TARGET = 48

/** The controls that are too small for a gloved thumb. */
function smallTargets(page) {
	const controls =
		'input, textarea, [role=button], [role=link], [role=radio], [role=switch], [role=tab]'
	return page.locator(controls).evaluateAll(
		(elements, least) =>
			elements
				.filter((element) =>
					element.checkVisibility({ visibilityProperty: true }),
				)
				.map((element) => [element, element.getBoundingClientRect()])
				.filter(
					([, box]) => Math.round(Math.min(box.width, box.height)) < least,
				)
				.map(([element]) => element.ariaLabel ?? element.textContent),
		MIN_TARGET,
	)
}

test('every screen meets WCAG AA and has large targets, on a small phone', async (t) => {
	const demo = await startDemo(t)
	const page = await openPhone(t, demo, {
		viewport: { width: 360, height: 640 },
		geolocation: IN_THE_SEARCH_AREA,
	})
	await tourApp(page, {
		passphrase: demo.passphrase,
		visit: (name) =>
			t.test(name, async () => {
				await checkAccessibility(page, name)
				assert.deepEqual(await smallTargets(page), [])
			}),
	})
})
