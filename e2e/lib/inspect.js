import assert from 'node:assert/strict'
import { fileURLToPath } from 'node:url'
import axe from 'axe-core'

const SCREENS = new URL('../../test-results/screens/', import.meta.url)
const STANDARDS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']

/** Resolves when fonts have arrived and sheets have stopped sliding. */
export function settle(page) {
	return page.evaluate(async () => {
		await document.fonts.ready
		const frame = () => new Promise(requestAnimationFrame)
		const sheets = () =>
			[...document.querySelectorAll('[data-testid="sheet-close"]')]
				.map((button) => button.getBoundingClientRect().top)
				.map((top) => (top < innerHeight ? top : Math.random()))
				.join()
		for (let still = 0, tries = 0; still < 2 && tries < 300; tries++) {
			const before = sheets()
			await frame()
			still = sheets() === before ? still + 1 : 0
		}
	})
}

/** Fails with each WCAG A or AA rule that the screen breaks. */
export async function checkAccessibility(page, screen = 'This screen') {
	await settle(page)
	// Evaluated, since the page's content policy allows no added script.
	if (!(await page.evaluate(() => 'axe' in window))) {
		await page.evaluate(axe.source)
	}
	const { violations } = await page.evaluate(
		(values) =>
			window.axe.run({
				runOnly: { type: 'tag', values },
				resultTypes: ['violations'],
			}),
		STANDARDS,
	)
	const broken = violations.flatMap(({ id, nodes }) =>
		nodes.map(
			({ html, failureSummary }) =>
				`${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 300)}\n${failureSummary}`,
		),
	)
	assert.ok(
		!broken.length,
		`${screen} is not accessible:\n${broken.join('\n')}`,
	)
}

export async function screenshot(page, name) {
	await settle(page)
	const path = fileURLToPath(new URL(`${name}.png`, SCREENS))
	await page.screenshot({ path })
	return path
}
