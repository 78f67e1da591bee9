import { router } from 'expo-router'

/** Someone who left the wizard early still needs its first steps. */
export function openConnection(client) {
	const { callsign } = client.profile.store.getState()
	const { joined, hasPassphrase } = client.team.store.getState()
	const { state } = client.link.store.getState()
	const prepared = joined || hasPassphrase || state !== 'standalone'
	router.push(callsign && prepared ? '/connection' : '/setup')
}
