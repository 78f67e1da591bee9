import fs from 'node:fs'
import path from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'
import { TILE_QUERY, tileParameters } from '@core/maps/tile-bytes'
import * as maps from '@core/maps/test-helpers'
import { TEXTS } from '@core/texts'
import {
	fireEvent,
	screen,
	userEvent,
	waitFor,
} from '@testing-library/react-native'
import Database from 'better-sqlite3'
import { getDocumentAsync } from 'expo-document-picker'
import { Platform } from 'react-native'
import { overlayStack } from 'react-native-maps'
import UPNG from 'upng-js'
import { MapScreen } from '@/features/map/MapScreen'
import { layerFiles } from '@/platform/layer-files'
import { contentUriOf, phoneFolder } from '../../../testing/native-file-system'
import { renderScreen } from '../../../testing/render-screen'
import { LayersScreen } from './LayersScreen'

jest.mock('../../../node_modules/expo-file-system/src/ExpoFileSystem', () =>
	require('../../../testing/native-file-system'),
)

jest.useFakeTimers()

const isApple = Platform.OS === 'ios'
const onApple = isApple ? test : () => {}
const onAndroid = isApple ? () => {} : test
/** Square on the ground, and on the equator. */
const BOX = [9.99, -0.01, 10.01, 0.01]
const TILES = maps.tilesOfBox(BOX, [12, 13], ({ x, y }) =>
	maps.solidPng([x % 256, y % 256, 0, 255], 8),
)
const LAYERS_FOLDER = path.join(phoneFolder, 'documents/layers')

// A phone has no Buffer, and libraries choose their ways by whether they find one.
beforeAll(() => {
	const { Buffer } = globalThis
	delete globalThis.Buffer
	require('@core/maps/importer/unpack')
	globalThis.Buffer = Buffer
})
afterEach(() => fs.rmSync(LAYERS_FOLDER, { recursive: true, force: true }))
afterAll(() => fs.rmSync(phoneFolder, { recursive: true }))

const newFolder = () => fs.mkdtempSync(path.join(phoneFolder, 'picked-'))
const mbtiles = (tiles, options) =>
	maps.writeMbtiles(path.join(newFolder(), 'Ridge.mbtiles'), tiles, options)
const kmz = (body) =>
	maps.writeKmz(newFolder(), 'Ridge.kmz', {
		// In UTF-16, which a phone's TextDecoder cannot read.
		'doc.kml': Buffer.from(`\ufeff${maps.kml(body)}`, 'utf16le'),
		'sheet.png': maps.quarteredPng(),
	})
const vectorTiles = () =>
	mbtiles(maps.tilesOfBox(BOX, [12], () => maps.vectorTile('roads')))
const turnedSheet = (rest = '') =>
	kmz(maps.groundOverlay('sheet.png', BOX, { rotation: 90 }) + rest)

const propsOf = (testID) =>
	screen.queryAllByTestId(testID).map(({ props }) => props)
const sources = () => screen.queryAllByTestId(/^source-layer\//)
const tileOverlays = () =>
	propsOf('UrlTile').filter((tile) => !tile.shouldReplaceMapContent)

/** Opens the map beside the Layers screen, and imports the file there. */
async function importFile(file) {
	const { client } = await renderScreen(
		<>
			<MapScreen />
			<LayersScreen />
		</>,
		{
			ports: { layerFiles },
			prepare: ({ positions }) =>
				positions.preferences.update({
					lastView: { lat: 0, lon: 10, zoom: 13, bearing: 0, following: null },
				}),
		},
	)
	await fireEvent(screen.getByTestId('map-loading'), 'layout', {
		nativeEvent: { layout: { width: 390, height: 780 } },
	})
	await fireEvent(
		screen.getByTestId('native-map'),
		isApple ? 'mapReady' : 'didFinishLoadingStyle',
	)
	expect(screen.getByTestId('layers-empty')).toBeOnTheScreen()

	const { name, size } = maps.pickedFile(file)
	const uri = isApple ? pathToFileURL(file).href : contentUriOf(file)
	getDocumentAsync.mockResolvedValueOnce({ assets: [{ name, size, uri }] })
	await userEvent.press(screen.getByTestId('import-file'))
	await screen.findByTestId(/^(layer-state-ready|import-error)$/)
	return client
}

onApple('iOS is handed each tile as a file, rows from the north', async () => {
	const file = mbtiles(TILES)
	const client = await importFile(file)

	await waitFor(() => expect(tileOverlays()).toHaveLength(1))
	const [{ urlTemplate, ...zooms }] = tileOverlays()
	expect(zooms).toMatchObject({ minimumZ: 12, maximumNativeZ: 13 })
	for (const tile of TILES) {
		const url = urlTemplate.replace(/\{(.)\}/g, (_, axis) => tile[axis])
		expect(fs.readFileSync(fileURLToPath(url))).toEqual(Buffer.from(tile.bytes))
	}
	// Neither the picker's copy nor the database goes on taking room.
	const [{ id }] = client.layers.store.getState().layers
	expect(fs.readdirSync(path.join(LAYERS_FOLDER, id))).toEqual(['tiles'])
	expect(fs.existsSync(file)).toBe(false)
})

onAndroid('MapLibre is handed an indexed copy, out of WAL mode', async () => {
	const file = mbtiles(TILES, { sql: 'PRAGMA journal_mode = WAL' })
	const original = fs.readFileSync(file)
	await importFile(file)

	await waitFor(() => expect(sources()).toHaveLength(1))
	const [{ type, props }] = sources()
	expect(type).toBe('RasterSource')
	expect(props).toMatchObject({ minzoom: 12, maxzoom: 13 })
	const [, copy] = /^mbtiles:\/\/(\/.+)\?file=/.exec(props.tiles[0])
	const db = new Database(decodeURIComponent(copy), { readonly: true })
	const where = tileParameters(TILES[0])
	expect(db.pragma('journal_mode', { simple: true })).toBe('delete')
	expect(
		db.prepare(`EXPLAIN QUERY PLAN ${TILE_QUERY}`).get(where).detail,
	).toMatch(/USING INDEX/)
	expect(db.prepare(TILE_QUERY).pluck().get(where)).toEqual(
		Buffer.from(TILES[0].bytes),
	)
	db.close()
	expect(fs.readFileSync(file)).toEqual(original)
})

onApple('iOS is handed a turned overlay already turned', async () => {
	await importFile(turnedSheet())

	const { image, bounds } = (await screen.findByTestId('Overlay')).props
	expect(bounds.flat()).toEqual(
		[0.01, 10.01, -0.01, 9.99].map((degrees) => expect.closeTo(degrees, 3)),
	)
	const png = UPNG.decode(fs.readFileSync(fileURLToPath(image.uri)))
	const pixels = new Uint8Array(UPNG.toRGBA8(png)[0])
	const colorAt = ([right, down]) => {
		const row = Math.floor(down * png.height)
		const at = 4 * (row * png.width + Math.floor(right * png.width))
		return [...pixels.subarray(at, at + 4)]
	}
	// KML turns anticlockwise, which brings the top right quarter to the top left.
	expect(
		[0.25, 0.75].flatMap((down) =>
			[0.25, 0.75].map((right) => colorAt([right, down])),
		),
	).toEqual([maps.GREEN, maps.BLUE, maps.RED, maps.YELLOW])
})

onAndroid(
	'MapLibre is handed the picture itself, with turned corners',
	async () => {
		await importFile(turnedSheet())

		await waitFor(() => expect(sources()).toHaveLength(1))
		const [{ type, props }] = sources()
		expect(type).toBe('ImageSource')
		expect(fs.readFileSync(fileURLToPath(props.url))).toEqual(
			Buffer.from(maps.quarteredPng()),
		)
		// Its top left corner is now in the south-west.
		expect(props.coordinates.flat()).toEqual(
			[9.99, -0.01, 9.99, 0.01, 10.01, 0.01, 10.01, -0.01].map((degrees) =>
				expect.closeTo(degrees, 5),
			),
		)
	},
)

onApple('lines end up over a picture that loads after them', async () => {
	await importFile(
		turnedSheet(
			'<Placemark><LineString><coordinates>10,0 10.005,0.005</coordinates></LineString></Placemark>',
		),
	)
	await waitFor(() =>
		expect([...overlayStack].slice(-2)).toMatchObject([
			{ name: 'Overlay', isLoaded: true },
			{ name: 'Polyline' },
		]),
	)
})

onApple(
	'a very detailed outline is thinned to what MapKit can take',
	async () => {
		const ring = Array.from({ length: 70_000 }, (_, i) => {
			const angle = (2 * Math.PI * i) / 70_000
			return `${(10 + Math.cos(angle)).toFixed(6)},${Math.sin(angle).toFixed(6)}`
		})
		await importFile(
			kmz(
				`<Placemark><Polygon><outerBoundaryIs><LinearRing><coordinates>${ring.join(' ')}</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark>`,
			),
		)
		const outline = () =>
			propsOf('Polygon').find(({ coordinates }) => coordinates.length > 10_000)
		await waitFor(() => expect(Boolean(outline())).toBe(true))
		expect(outline().coordinates.at(-1).longitude).toBeCloseTo(11)
	},
)

onApple(
	'iOS says that it cannot draw vector tiles, and does not try',
	async () => {
		await importFile(vectorTiles())
		const limit = 'Vector tiles, which cannot be drawn on iOS'
		expect(screen.getByText(limit)).toBeOnTheScreen()

		await userEvent.press(screen.getByTestId('map-layers'))
		expect(screen.getByTestId('pick-Ridge')).toHaveTextContent(limit, {
			exact: false,
		})
		expect(screen.getByTestId('pick-Ridge')).toBeDisabled()
		expect(tileOverlays()).toEqual([])
	},
)

onAndroid(
	'MapLibre is handed vector tiles with a style for their layers',
	async () => {
		await importFile(vectorTiles())

		await waitFor(() => expect(sources()).toHaveLength(1))
		const [{ type, children }] = sources()
		expect(type).toBe('VectorSource')
		expect(children.map(({ props }) => props)).toMatchObject(
			['fill', 'line', 'circle'].map((type) => ({
				type,
				'source-layer': 'roads',
			})),
		)
	},
)

test('the picker hides a layer, and deleting it leaves no file', async () => {
	const drawnCount = () => (isApple ? tileOverlays() : sources()).length
	await importFile(mbtiles(TILES))
	await waitFor(() => expect(drawnCount()).toBe(1))

	await userEvent.press(screen.getByTestId('map-layers'))
	expect(screen.getByTestId('pick-Ridge')).toBeChecked()
	await userEvent.press(screen.getByTestId('pick-Ridge'))
	expect(drawnCount()).toBe(0)

	await userEvent.press(screen.getByTestId('layer-state-ready'))
	await userEvent.press(screen.getByTestId('delete-layer'))
	await userEvent.press(await screen.findByTestId('confirm-accept'))
	await screen.findByTestId('picker-empty')
	expect(fs.readdirSync(LAYERS_FOLDER)).toEqual([])
})

test('a database that is cut short is refused with the cause, and leaves nothing', async () => {
	const file = mbtiles(TILES)
	fs.truncateSync(file, 5000)
	await importFile(file)

	expect(screen.getByTestId('import-error')).toHaveTextContent(
		new RegExp(`${TEXTS.damagedMap}.*Ridge.mbtiles: .*malformed`),
	)
	expect(screen.getByTestId('layers-empty')).toBeOnTheScreen()
	expect(fs.readdirSync(LAYERS_FOLDER)).toEqual([])
})
