import { destination } from '@core/geo/sphere'
import {
	cameraCommands,
	NetworkManager,
	setMarkerProps,
} from '@maplibre/maplibre-react-native'
import {
	act,
	fireEvent,
	screen,
	userEvent,
	waitFor,
} from '@testing-library/react-native'
import { router } from 'expo-router'
import { Platform } from 'react-native'
import { mapCommands, setCoordinates } from 'react-native-maps'
import { useLayerSources } from '@/features/layers/use-layer-sources'
import { renderScreen } from '../../../testing/render-screen'
import { MapScreen } from './MapScreen'

jest.mock('@/platform/app-state', () => ({
	isAppVisible: () => true,
	useAppVisible: () => true,
}))
jest.mock('@/features/layers/use-layer-sources', () => ({
	useLayerSources: jest.fn(),
}))

jest.useFakeTimers()

const HERE = { lat: 46.2836, lon: 13.8867 }
const BRAVO = 'b000000000000000'
const HIDDEN_TOO = { includeHiddenElements: true }
const isApple = Platform.OS === 'ios'
const east = (metres) => destination(HERE, 90, metres)
const coordinateOf = ({ lat, lon }) => ({ latitude: lat, longitude: lon })
const nativeMap = () => screen.getByTestId('native-map')

function hear(client, point, ageMs = 0) {
	const stamp = Math.floor((Date.now() - ageMs) / 1000)
	const fix = { ...point, heading: 90, accuracy: 5, time: stamp }
	client.positions.book.record(
		{ deviceId: BRAVO, stamp, fix, source: 'mesh' },
		{ ageMs, ageIsFloor: false },
	)
}

const tapMap = ({ lat, lon }) =>
	fireEvent(nativeMap(), 'press', {
		nativeEvent: isApple
			? { coordinate: coordinateOf({ lat, lon }) }
			: { lngLat: [lon, lat] },
	})

async function openMap(layers = []) {
	useLayerSources.mockReturnValue(layers)
	const view = await renderScreen(<MapScreen />, {
		async prepare(client) {
			await client.positions.preferences.update({
				lastView: { ...HERE, zoom: 15, bearing: 0, following: null },
			})
			client.roster.store.setState({
				members: {
					[BRAVO]: {
						deviceId: BRAVO,
						callsign: 'Bravo',
						label: 'Bravo',
						color: '#D32330',
					},
				},
			})
			client.positions.reportFix({ ...HERE, accuracy: 20 })
			hear(client, east(190), 15_000)
			hear(client, east(200), 10_000)
		},
	})
	await fireEvent(screen.getByTestId('map-loading'), 'layout', {
		nativeEvent: { layout: { width: 390, height: 780 } },
	})
	await fireEvent(nativeMap(), isApple ? 'mapReady' : 'didFinishLoadingStyle')
	await screen.findByTestId('dot-Bravo', HIDDEN_TOO)
	return view
}

test('a teammate’s dot glides to a new fix through the native marker', async () => {
	const { client } = await openMap()
	await act(() => hear(client, east(210)))
	const { lat, lon } = east(210)
	await waitFor(
		() =>
			isApple
				? expect(setCoordinates).toHaveBeenCalledWith(
						BRAVO,
						coordinateOf({ lat, lon }),
					)
				: expect(setMarkerProps).toHaveBeenCalledWith(BRAVO, {
						lngLat: [lon, lat],
					}),
		{ timeout: 10_000 },
	)
	if (isApple)
		expect(
			screen.getAllByTestId('Polyline').map(({ props }) => props.strokeColor),
		).toContain('#D32330ff')
	else
		expect(
			screen.getByTestId('source-heads').props.data.features[0].properties
				.color,
		).toBe('#D32330')
})

test('tapping a teammate shows their age, distance and bearing, and opens chat', async () => {
	await openMap()
	await tapMap(east(205))
	expect(screen.getByTestId('teammate-age')).toHaveTextContent(
		/^Last seen \d+ s ago$/,
	)
	expect(screen.getByTestId('teammate-distance')).toHaveTextContent('200 m')
	expect(screen.getByTestId('teammate-bearing')).toHaveTextContent('90° E')
	await userEvent.press(screen.getByTestId('teammate-chat'))
	expect(router.navigate).toHaveBeenCalledWith('/chat')
})

test('zooming in moves the native camera one level', async () => {
	await openMap()
	if (isApple) {
		const longitudeDelta = (390 * 360) / (512 * 2 ** 15)
		await fireEvent(nativeMap(), 'regionChangeComplete', {
			...coordinateOf(HERE),
			longitudeDelta,
		})
	}
	await userEvent.press(screen.getByTestId('map-zoom-in'))
	if (isApple)
		expect(mapCommands.animateCamera.mock.lastCall[0].altitude).toBeCloseTo(
			1000,
		)
	else
		expect(cameraCommands.easeTo.mock.lastCall[0]).toMatchObject({
			center: [HERE.lon, HERE.lat],
			zoom: 16,
		})
})

test('map layers reach the native map in order, and no hosted map does', async () => {
	const bbox = [13.8, 46.2, 13.9, 46.3]
	const corners = [
		[13.88, 46.29],
		[13.89, 46.29],
		[13.89, 46.28],
		[13.88, 46.28],
	]
	await openMap([
		{
			id: 'topo',
			type: 'raster',
			tiles: 'file:///topo/{z}/{x}/{y}.png',
			tileSize: 256,
			minZoom: 8,
			maxZoom: 14,
			bbox,
		},
		{ id: 'near', type: 'image', url: 'file:///near.png', corners },
		{
			id: 'far',
			type: 'image',
			url: 'file:///far.png',
			corners: corners.map(([lon, lat]) => [lon + 5, lat]),
		},
	])
	if (isApple) {
		const [base, topo] = screen
			.getAllByTestId('UrlTile')
			.map(({ props }) => props)
		expect(base).toMatchObject({
			shouldReplaceMapContent: true,
			urlTemplate: expect.stringMatching(/^data:/),
		})
		expect(topo).toMatchObject({
			urlTemplate: 'file:///topo/{z}/{x}/{y}.png',
			maximumNativeZ: 14,
		})
		expect(screen.getByTestId('Overlay').props.bounds).toEqual([
			[46.29, 13.89],
			[46.28, 13.88],
		])
	} else {
		expect(nativeMap().props.mapStyle).not.toMatch(/https?:|glyphs/)
		expect(NetworkManager.setConnected).toHaveBeenCalledWith(true)
		const topo = screen.getByTestId('source-layer/topo')
		expect(topo.props).toMatchObject({
			tiles: ['file:///topo/{z}/{x}/{y}.png'],
			maxzoom: 14,
		})
		expect(topo.children[0].props.beforeId).toBe('layer/near')
		expect(screen.getByTestId('source-layer/near').props.coordinates).toEqual(
			corners,
		)
		expect(screen.queryByTestId('source-layer/far')).toBeNull()
		const [zones] = screen.getByTestId('source-overlay').children
		expect(zones.props.beforeId).toBe('accuracy/fill')
	}
})
