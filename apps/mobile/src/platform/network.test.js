import { ManualClock } from '@core/clock/manual-clock'
import {
	announce,
	startSearch,
	stopSearch,
} from '@inthepocket/react-native-service-discovery'
import { waitFor } from '@testing-library/react-native'
import { addNetworkStateListener, getIpAddressAsync } from 'expo-network'
import { Platform } from 'react-native'
import WifiManager from 'react-native-wifi-reborn'
import { createNetworkPorts } from './network'

let clock, discovery

beforeEach(() => {
	jest.clearAllMocks()
	clock = new ManualClock()
	discovery = createNetworkPorts({ clock }).discovery
})

test('mDNS gives the IPv4 nodes in the order that they answer, from one search', async () => {
	const searches = [discovery.find(), discovery.find()]
	announce({ addresses: ['fe80::1', '10.41.0.7'], port: 4780 })
	announce({ port: 4780 })
	announce({ addresses: ['10.41.0.2'], port: 5000 })
	await clock.advance(300)

	const found = ['ws://10.41.0.7:4780', 'ws://10.41.0.2:5000']
	expect(await Promise.all(searches)).toEqual([found, found])
	expect(startSearch.mock.calls).toEqual([['mesh-team']])
	expect(stopSearch.mock.calls).toEqual([['mesh-team']])
})

test('a search that cannot start finds nothing, and does not fail', async () => {
	startSearch.mockRejectedValueOnce(new Error('No network'))
	expect(await discovery.find()).toEqual([])
})

test.each([
	['192.168.4.23', ['192.168.4.1', '192.168.0.1']],
	['10.41.0.90', ['10.41.0.1']],
	['0.0.0.0', []],
	['203.0.113.9', []],
])('from %s, the likely gateways are %j', async (own, hosts) => {
	getIpAddressAsync.mockResolvedValueOnce(own)
	expect(await discovery.gateways()).toEqual(
		hosts.map((host) => `ws://${host}:4780`),
	)
})

test('a new address is a change of network, and a report of the same one is not', async () => {
	const changed = jest.fn()
	getIpAddressAsync.mockResolvedValue('0.0.0.0')
	discovery.onNetworkChange(changed)
	const [[report]] = addNetworkStateListener.mock.calls
	await report()
	expect(changed).not.toHaveBeenCalled()

	getIpAddressAsync.mockResolvedValue('10.41.0.90')
	await report()
	await report()
	expect(changed).toHaveBeenCalledTimes(1)
})

test('only Android binds to the Wi-Fi, with one request open while there is none', async () => {
	const bind = WifiManager.forceWifiUsageWithOptions
	let joinWifi = () => {}
	bind.mockImplementationOnce(() => new Promise((done) => (joinWifi = done)))
	for (let attempt = 0; attempt < 3; attempt++) {
		const search = discovery.find()
		await clock.advance(5000)
		await search
	}
	expect(bind.mock.calls).toEqual(
		Platform.OS === 'android' ? [[true, { noInternet: true }]] : [],
	)
	joinWifi()
	await waitFor(() => expect(getIpAddressAsync).toHaveBeenCalled())
})
