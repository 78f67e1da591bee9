import { systemClock } from '@core/clock/system-clock'
import { TEXTS } from '@core/texts'
import {
	announce,
	startSearch,
} from '@inthepocket/react-native-service-discovery'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'
import { keychain } from 'expo-secure-store'
import WebSocket from 'ws'
import { createNetworkPorts } from '@/platform/network'
import { renderScreen } from '../../../testing/render-screen'
import { spawnNode } from '../../../testing/spawn-node'
import { SetupWizard } from './SetupWizard'

const PASSPHRASE = 'north ridge at dawn'
const press = async (id) => fireEvent.press(await screen.findByTestId(id))
const type = async (id, text) =>
	fireEvent.changeText(await screen.findByTestId(id), text)

let node
beforeAll(async () => {
	globalThis.WebSocket = WebSocket
	node = await spawnNode()
})
afterAll(() => node.stop())
beforeEach(() => router.dismissTo.mockClear())

const openWizard = () =>
	renderScreen(<SetupWizard />, {
		profile: {},
		ports: createNetworkPorts({ clock: systemClock }),
	})

async function reachStep(number, passphrase = PASSPHRASE) {
	const steps = [
		() => type('callsign', ' Ranger '),
		() => screen.findByTestId('wizard-permissions'),
		() => type('passphrase', passphrase),
	]
	for (const [index, fill] of steps.slice(0, number - 1).entries()) {
		await fill()
		await press('wizard-next')
		await screen.findByText(`Mesh Team setup · ${index + 2} of 4`)
	}
}

function answerMdns() {
	startSearch.mockImplementation(async () =>
		announce({ addresses: ['127.0.0.1'], port: node.port }),
	)
}

test.each([1, 2, 3, 4])(
	'Exit on step %i opens the map in Standalone',
	async (number) => {
		const { client } = await openWizard()
		await reachStep(number)
		await press('wizard-exit')
		await waitFor(() => expect(router.dismissTo).toHaveBeenCalledWith('/'))
		expect(client.link.store.getState().state).toBe('standalone')
		expect(client.profile.store.getState().setupDone).toBe(true)
	},
)

test('a bad callsign and a short passphrase are refused beside their fields', async () => {
	await openWizard()
	await type('callsign', 'Thirteen char')
	await press('wizard-next')
	await screen.findByText('A callsign has at most 12 characters')

	await reachStep(3)
	await type('passphrase', ' seven 7 ')
	await press('wizard-next')
	await screen.findByText('The passphrase needs at least 8 characters')
})

test('with no node found, a typed address leads on to creating the team', async () => {
	startSearch.mockRejectedValue(new Error('No network'))
	const { client } = await openWizard()
	await reachStep(4)
	await screen.findByTestId('link-not_found')
	expect(screen.getByText(TEXTS.bandNotice)).toBeOnTheScreen()

	await press('type-address')
	await type('address', '127.0.0.300')
	await press('address-submit')
	await screen.findByText(/four numbers from 0 to 255/)
	await type('address', ` http://127.0.0.1:${node.port}/ `)
	await press('address-submit')

	await type('passphrase-repeat', `${PASSPHRASE}!`)
	await press('passphrase-submit')
	await screen.findByText('The two passphrases are not the same')
	await type('passphrase-repeat', PASSPHRASE)
	await press('passphrase-submit')
	await press('wizard-finish')

	expect(client.profile.store.getState().callsign).toBe('Ranger')
	expect(JSON.stringify([...keychain])).not.toContain(PASSPHRASE)
})

test('a node found by mDNS names a wrong passphrase, and takes the right one', async () => {
	answerMdns()
	await openWizard()
	await reachStep(4, 'south ridge at dusk')
	await screen.findByText(TEXTS.wrongPassphrase)

	await type('passphrase', PASSPHRASE)
	await press('passphrase-submit')
	await screen.findByTestId('link-connected')
	expect(screen.getByText(`ridge · 127.0.0.1:${node.port}`)).toBeOnTheScreen()
})
