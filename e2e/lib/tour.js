import { SEARCH_CENTRE } from '../../cli/demo/walks.js'

export const IN_THE_SEARCH_AREA = {
	latitude: SEARCH_CENTRE.lat - 0.0006,
	longitude: SEARCH_CENTRE.lon + 0.0008,
}

/** Takes a fresh phone on the demo through every screen, and awaits `visit(name)` on each. */
export async function tourApp(page, { passphrase, visit }) {
	const find = (id) => page.getByTestId(id).filter({ visible: true }).first()
	const tap = async (...ids) => {
		for (const id of ids) await find(id).click()
	}
	const see = async (name, id = name) => {
		await find(id).waitFor()
		await visit(name)
	}
	const seeSheet = async (name, opener) => {
		await tap(opener)
		await see(name, 'sheet-close')
		await tap('sheet-close')
	}
	const guide = { page, find, tap, see, seeSheet, passphrase }
	for (const part of [standalone, wizard, map, chat, talkAndMesh, settings]) {
		await part(guide)
	}
}

async function standalone({ tap, see }) {
	await tap('wizard-exit')
	await see('standalone-map', 'map')
	await tap('tab-chat')
	await see('standalone-chat', 'needs-node')
	await tap('tab-map', 'link-banner-action')
}

async function wizard({ find, tap, see, passphrase }) {
	await tap('wizard-next')
	await see('wizard-callsign')
	await find('callsign').fill('Ranger')
	await tap('wizard-next')
	await see('wizard-permissions')
	await tap('wizard-next')
	await find('passphrase').fill('a wrong guess')
	await see('wizard-passphrase')
	await tap('wizard-next')
	await see('wizard-refused', 'link-wrong_passphrase')
	await find('passphrase').fill(passphrase)
	await tap('passphrase-submit')
	await see('wizard-connected', 'link-connected')
	await tap('wizard-finish')
}

async function map({ find, tap, see, seeSheet }) {
	await tap('map-fit-team')
	await see('map', 'dot-Sim Quad')
	await tap('map-team')
	await see('map-team', 'team-sheet')
	await seeSheet('map-teammate', 'team-row-Sim K9')
	await seeSheet('map-layers', 'map-layers')
	await seeSheet('map-quick-replies', 'quick-reply-button')
	await tap('map-tools')
	await see('map-tools', 'tools-sheet')
	await tap('tool-marker')
	await seeSheet('map-new-marker', 'tool-here')
	await tap('map-tools')
	await seeSheet('map-measure', 'tool-measure')
	await find('map-tools').waitFor()
}

async function chat({ page, find, tap, see }) {
	await tap('tab-chat')
	await find('composer-input').fill('Status, K9?')
	await tap('composer-send')
	await page.getByTestId('thread').getByText('working outwards').waitFor()
	await see('chat', 'receipt-delivered')
	await page
		.getByTestId('thread')
		.getByText('Status, K9?')
		.click({ delay: 700 })
	await see('chat-message', 'message-sheet')
	await tap('sheet-close')
}

async function talkAndMesh({ tap, see }) {
	await tap('tab-talk')
	await see('talk', 'ptt-button')
	await tap('tab-mesh')
	await see('mesh', 'node-lake')
	await tap('node-ridge')
	await see('mesh-node', 'node-screen')
	await tap('back', 'mesh-view-topology')
	await see('mesh-topology', 'topology')
}

async function settings({ tap, see, seeSheet }) {
	await tap('tab-settings')
	await see('settings')
	await seeSheet('settings-profile', 'settings-profile')
	await seeSheet('settings-passphrase', 'settings-change-passphrase')
	await tap('settings-connection')
	await see('connection')
	await tap('back', 'settings-layers')
	await see('layers', 'layers-screen')
	await seeSheet('layers-region', 'download-region')
	await tap('back', 'settings-quick-replies')
	await see('quick-replies')
	await tap('back', 'settings-clear')
	await see('settings-clear', 'confirm')
}
