import { PASSPHRASE } from '../../testing/index.js'

/** Goes through the wizard as far as its last step, where the node answers. */
export async function fillWizard(
	page,
	{ callsign = 'Alpha', passphrase = PASSPHRASE } = {},
) {
	const next = (step) =>
		page.getByTestId(`wizard-${step}`).getByTestId('wizard-next').click()
	await page.getByTestId('callsign').fill(callsign)
	await next('callsign')
	await next('permissions')
	await page.getByTestId('passphrase').fill(passphrase)
	await next('passphrase')
	await page.getByTestId('wizard-node').waitFor()
}

/** Goes through the whole wizard to the map, creating the team if the node has none. */
export async function joinTeam(
	page,
	{ callsign, passphrase = PASSPHRASE } = {},
) {
	await fillWizard(page, { callsign, passphrase })
	const repeat = page.getByTestId('passphrase-repeat')
	const finish = page.getByTestId('wizard-finish')
	await repeat.or(finish).waitFor()
	if (await repeat.isVisible()) {
		await repeat.fill(passphrase)
		await repeat.press('Enter')
	}
	await finish.click()
	await page.getByTestId('tab-map').waitFor()
}
