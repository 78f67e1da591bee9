import { createClient, eraseStoredData } from '@core/client/create-client'
import { systemClock } from '@core/clock/system-clock'
import { act, render } from '@testing-library/react-native'
import { ClientProvider } from '@/client/ClientProvider'
import { crypto } from '@/platform/crypto'
import { files } from '@/platform/files'
import { secrets } from '@/platform/secrets'
import { storage } from '@/platform/storage'
import { overlayStore } from '@/ui/overlay-store'
import { Overlays } from '@/ui/Overlays'

const silentSocket = () => ({ addEventListener() {}, send() {}, close() {} })
const clients = []

afterEach(async () => {
	await act(async () => {
		for (const client of clients.splice(0)) await client.close()
		overlayStore.setState({ toasts: [], questions: [] })
	})
	await eraseStoredData({ storage, files, secrets })
})

/** Renders against the real client, on the phone's adapters with only their native side mocked. */
export async function renderScreen(
	element,
	{ ports, prepare, profile = { callsign: 'Alpha', setupDone: true } } = {},
) {
	const client = await createClient({
		clock: systemClock,
		crypto,
		files,
		secrets,
		storage,
		openSocket: silentSocket,
		...ports,
	})
	clients.push(client)
	await client.profile.update(profile)
	await prepare?.(client)
	const view = await render(
		<ClientProvider client={client}>
			{element}
			<Overlays />
		</ClientProvider>,
	)
	return { ...view, client }
}
