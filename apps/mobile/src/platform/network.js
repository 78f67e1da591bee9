import { DEFAULT_PORT } from '@core/protocol/limits'
import * as ServiceDiscovery from '@inthepocket/react-native-service-discovery'
import { addNetworkStateListener, getIpAddressAsync } from 'expo-network'
import { AppState } from 'react-native'
import { bindToWifi } from './bind-to-wifi'

// The library makes this `_mesh-team._tcp.`
const SERVICE = 'mesh-team'
const SEARCH_MS = 2500
// Nearer nodes answer first, so there is no need to hear from them all.
const AFTER_FIRST_ANSWER_MS = 300
const IPV4 = /^\d+(\.\d+){3}$/
const PRIVATE_IPV4 = /^(10|192\.168|172\.(1[6-9]|2\d|3[01]))\./

/** The ports that reach a node. */
export function createNetworkPorts({ clock }) {
	const listeners = new Set()
	let search
	let ownAddress

	// Android reports every change of signal strength, and nothing at all of a Wi-Fi without
	// internet, so the phone's own address is what tells that the network has changed.
	async function checkNetwork() {
		const before = ownAddress
		ownAddress = await readOwnAddress()
		if (before === undefined || before === ownAddress) return
		for (const listener of listeners) listener()
	}
	const bindAndCheck = () => bindToWifi().then(checkNetwork)

	return {
		openSocket(url) {
			bindAndCheck()
			return new WebSocket(url)
		},

		discovery: {
			// The library runs one search for a service, and stopping it stops it for all.
			find() {
				bindAndCheck()
				search ??= browse(clock).finally(() => {
					search = undefined
				})
				return search
			},

			gateways: async () => likelyGateways(await readOwnAddress()),

			onNetworkChange(listener) {
				listeners.add(listener)
				const subscriptions = [
					addNetworkStateListener(bindAndCheck),
					AppState.addEventListener('change', bindAndCheck),
				]
				checkNetwork()
				bindToWifi()
				return () => {
					listeners.delete(listener)
					for (const subscription of subscriptions) subscription.remove()
				}
			},
		},
	}
}

const readOwnAddress = () => getIpAddressAsync().catch(() => '')

/** The first host of the /24 and of the /16, since neither platform tells the netmask. */
function likelyGateways(ownAddress) {
	if (!PRIVATE_IPV4.test(ownAddress)) return []
	const [a, b, c] = ownAddress.split('.')
	const hosts = new Set([`${a}.${b}.${c}.1`, `${a}.${b}.0.1`])
	return [...hosts].map((host) => `ws://${host}:${DEFAULT_PORT}`)
}

async function browse(clock) {
	const found = new Set()
	const timers = []
	let subscription
	await new Promise((resolve) => {
		timers.push(clock.after(SEARCH_MS, resolve))
		subscription = ServiceDiscovery.addEventListener(
			'serviceFound',
			({ addresses = [], port }) => {
				// A link-local IPv6 address needs a zone, which a URL cannot carry.
				for (const host of addresses.filter((text) => IPV4.test(text))) {
					found.add(`ws://${host}:${port}`)
					timers.push(clock.after(AFTER_FIRST_ANSWER_MS, resolve))
				}
			},
		)
		// Without mDNS, the last address and the gateway are still tried.
		ServiceDiscovery.startSearch(SERVICE).catch(resolve)
	})
	for (const cancel of timers) cancel()
	subscription.remove()
	await ServiceDiscovery.stopSearch(SERVICE).catch(() => {})
	return [...found]
}
