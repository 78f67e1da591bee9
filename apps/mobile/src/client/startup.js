import { createClient, eraseStoredData } from '@core/client/create-client'
import { createStore, useStore } from 'zustand'
import { secureAddress } from '@/platform/secure-address'
import { becomeSoleInstance } from '@/platform/sole-instance'
import { createPorts } from './ports'

// The client outlives React: Android may destroy the activity while a service keeps us running.
const store = createStore(() => ({ state: 'starting' }))
let started

export const useStartup = () => useStore(store)

/** Starts the one client. */
export function startClient() {
	started ??= start()
	return started
}

async function start() {
	const address = secureAddress()
	if (address) return store.setState({ state: 'insecure', address })
	await becomeSoleInstance({
		onWaiting: () => store.setState({ state: 'elsewhere' }),
	})
	await openClient()
}

export async function openClient() {
	try {
		const client = await createClient(createPorts())
		store.setState({ state: 'ready', client }, true)
	} catch (error) {
		store.setState({ state: 'failed', error }, true)
	}
}

/** The way out when the stored data cannot be opened. */
export async function startAfresh() {
	await eraseStoredData(createPorts())
	await openClient()
	// Features erase their own files, and only a running client has them.
	await store.getState().client?.clearAll()
}
