import { viewOfNode } from '@core/nodes/node-view'
import { DEFAULT_SETTINGS } from '@core/nodes/settings'
import { statusFields } from '@core/nodes/status'
import { fireEvent, screen, userEvent } from '@testing-library/react-native'
import { router, useLocalSearchParams } from 'expo-router'
import { renderScreen } from '../../../testing/render-screen'
import { HealthLegend } from './health-overlay'
import { MeshScreen } from './MeshScreen'
import { NodeScreen } from './NodeScreen'

const NOTHING_KNOWN = Object.fromEntries(
	Object.keys(statusFields).map((name) => [name, null]),
)

const node = (name, entry, status) =>
	viewOfNode(
		{
			...{
				id: name,
				name,
				address: null,
				hops: 1,
				silentMs: 0,
				requested: {},
				...entry,
			},
			status: {
				...NOTHING_KNOWN,
				...DEFAULT_SETTINGS,
				grantKey: new Uint8Array(32),
				...status,
			},
		},
		Date.now(),
	)

const NODES = [
	node(
		'base',
		{ hops: 0 },
		{ lat: 46.36, lon: 14.09, batteryPct: 12, rssiDbm: -70 },
	),
	node(
		'ridge',
		{},
		{
			loraProtocol: 'meshcore',
			loraState: 'not_silent',
			takBridge: true,
			takState: 'needs_key',
		},
	),
	node('lake', {
		hops: null,
		silentMs: 7 * 60_000,
		requested: { takBridge: true },
	}),
]

const renderInMesh = (element) =>
	renderScreen(element, {
		prepare(client) {
			client.link.store.setState({ state: 'lost' })
			client.nodes.store.setState({
				nodes: NODES,
				links: [
					{ fromNodeId: 'base', toNodeId: 'ridge', throughputKbps: 1200 },
				],
			})
		},
	})

function renderNode(id) {
	useLocalSearchParams.mockReturnValue({ id })
	return renderInMesh(<NodeScreen />)
}

test('in Standalone the tab asks for a node', async () => {
	await renderScreen(<MeshScreen />)
	expect(screen.getByText('Connect to a node to use this')).toBeTruthy()
})

test('the list flags a low battery, and gives a silent node’s age', async () => {
	await renderInMesh(<MeshScreen />)
	expect(screen.getByText('2 of 3 nodes')).toBeTruthy()
	expect(screen.getByTestId('node-base')).toHaveTextContent(
		/-70 dBm.*12%.*Low battery/,
	)
	expect(screen.getByTestId('node-lake')).toHaveTextContent(
		/Last seen 7 min ago/,
	)
})

test('the topology shows nodes without GPS, and opens one on a tap', async () => {
	await renderInMesh(<MeshScreen />)
	await userEvent.press(screen.getByText('Topology'))
	await fireEvent(screen.getByTestId('topology'), 'layout', {
		nativeEvent: { layout: { width: 328, height: 500 } },
	})
	expect(screen.getByText('1.2 Mbit/s')).toBeTruthy()
	await userEvent.press(screen.getByTestId('graph-node-ridge'))
	expect(router.push).toHaveBeenCalledWith({
		pathname: '/node',
		params: { id: 'ridge' },
	})
})

test('the detail says when dark cannot be promised, and when a bridge lacks the key', async () => {
	await renderNode('ridge')
	expect(screen.getByTestId('lora-state')).toHaveTextContent(
		/cannot promise silence/,
	)
	expect(screen.getByTestId('tak-state')).toHaveTextContent(/Paused.*Give key/)
})

test('a setting for a silent node is shown as not in effect', async () => {
	await renderNode('lake')
	expect(screen.getByTestId('tak-bridge')).toBeChecked()
	expect(screen.getByTestId('tak-state')).toHaveTextContent(/Not in effect yet/)
})

test('the map’s legend says how many nodes it cannot draw', async () => {
	await renderInMesh(<HealthLegend />)
	expect(screen.getByText('No GPS, not drawn: 2 of 3 nodes')).toBeTruthy()
})
