import assert from 'node:assert/strict'
import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { gzipSync } from 'node:zlib'
import UPNG from 'upng-js'
import { boxOfRange } from '../src/maps/tile-grid.js'
import {
	BLUE,
	GREEN,
	groundOverlay,
	kml,
	pointAt,
	quarteredPng,
	RED,
	solidPng,
	vectorTile,
	writeKmz,
	writeMbtiles,
	YELLOW,
} from '../src/maps/test-helpers.js'
import { temporaryDir, until } from '../testing/index.js'
import {
	checkAccessibility,
	openJoinedPhone,
	openStandalonePhone,
	startWebNode,
} from './lib/index.js'

// The phone stands where four tiles meet, so its own dot marks a known place on the screen.
const [Z, X, Y] = [12, 2208, 1451]
const [LON, , , LAT] = boxOfRange({
	zoom: Z,
	left: X,
	right: X,
	top: Y,
	bottom: Y,
})
const AT_THE_CORNER = { geolocation: { latitude: LAT, longitude: LON } }
/** From the north-west, clockwise. */
const QUARTERS = [
	[-1, -1],
	[1, -1],
	[1, 1],
	[-1, 1],
]
const COLORS = [RED, GREEN, BLUE, YELLOW]
const CLEAR_OF_THE_DOT = 70

const cornerTiles = (bytesOf) =>
	QUARTERS.map(([east, south], i) => ({
		z: Z,
		x: X + Math.min(east, 0),
		y: Y + Math.min(south, 0),
		bytes: bytesOf(i),
	}))
const cornerFile = (t) =>
	writeMbtiles(
		join(temporaryDir(t), 'Corner.mbtiles'),
		cornerTiles((i) => solidPng(COLORS[i])),
		{
			metadata: { attribution: '<a href="x">© Survey</a>', bounds: '0,0,1,1' },
			sql: 'PRAGMA journal_mode = WAL',
		},
	)

async function colorsAroundDot(page) {
	const dot = await page.getByTestId('dot-own').boundingBox()
	const image = UPNG.decode(await page.screenshot())
	const pixels = new Uint8Array(UPNG.toRGBA8(image)[0])
	return QUARTERS.map(([east, south]) => {
		const x = Math.round(dot.x + dot.width / 2 + east * CLEAR_OF_THE_DOT)
		const y = Math.round(dot.y + dot.height / 2 + south * CLEAR_OF_THE_DOT)
		const at = (y * image.width + x) * 4
		return [...pixels.subarray(at, at + 4)]
	})
}

async function untilDrawn(page, isRight) {
	let seen
	await until(async () => isRight((seen = await colorsAroundDot(page))), {
		timeoutMs: 45_000,
		what: () => `other colours than ${JSON.stringify(seen)}`,
	})
}
const are = (expected) => (colors) => String(colors) === String(expected)

async function openLayers(page) {
	await page.getByTestId('map-layers').click()
	await page.getByTestId('manage-layers').click()
	await page.getByTestId('layers-screen').waitFor()
}

async function importFile(page, path) {
	const chooser = page.waitForEvent('filechooser')
	await page.getByTestId('import-file').click()
	await (await chooser).setFiles(path)
}

const ready = (page, name) =>
	page.getByTestId(`layer-${name}`).getByTestId('layer-state-ready')

async function zoomTo(page, row) {
	await row.click()
	await page.getByTestId('zoom-to-layer').click()
}

const storedFiles = (page) =>
	page.evaluate(async () => {
		const result = (request) =>
			new Promise(
				(resolve) => (request.onsuccess = () => resolve(request.result)),
			)
		const db = await result(indexedDB.open('mesh-team-layers'))
		return result(db.transaction('files').objectStore('files').count())
	})

test('checks 2 and 3: with no network, an .mbtiles is drawn, also after a reload, and a corrupt .kmz is refused', async (t) => {
	const node = await startWebNode(t)
	const page = await openStandalonePhone(t, node, AT_THE_CORNER)
	await page.waitForFunction(() => navigator.serviceWorker.controller)
	await node.stop()
	await page.context().setOffline(true)

	await openLayers(page)
	const whole = writeKmz(temporaryDir(t), 'Cut.kmz', {
		'doc.kml': kml(pointAt('1,2')),
	})
	writeFileSync(whole, readFileSync(whole).subarray(0, 100))
	await importFile(page, whole)
	await page
		.getByText('Unsupported or damaged map file', { exact: true })
		.waitFor()
	await page.getByTestId('layers-empty').waitFor()
	assert.equal(await storedFiles(page), 0)
	await checkAccessibility(page)

	await importFile(page, cornerFile(t))
	await zoomTo(page, ready(page, 'Corner'))
	await untilDrawn(page, are(COLORS))
	assert.equal(
		await page.getByTestId('map-attribution').innerText(),
		'© Survey',
	)

	// It opens close in on the phone's place, where the last level has to be enlarged.
	await page.reload()
	await untilDrawn(page, are(COLORS))

	await page.getByTestId('map-layers').click()
	await page.getByTestId('pick-Corner').click()
	await checkAccessibility(page)
	await page.getByTestId('sheet-close').click()
	await untilDrawn(page, (colors) => new Set(colors.map(String)).size < 4)
})

test('a turned overlay and compressed vector tiles are drawn in their place', async (t) => {
	const page = await openStandalonePhone(
		t,
		await startWebNode(t),
		AT_THE_CORNER,
	)
	const folder = temporaryDir(t)
	const lake = cornerTiles((i) => gzipSync(vectorTile(i ? 'fields' : 'water')))
	await openLayers(page)
	await importFile(page, writeMbtiles(join(folder, 'Lake.mbtiles'), lake))
	await zoomTo(page, ready(page, 'Lake'))
	const isBlue = ([red, , blue]) => blue > red + 20
	await untilDrawn(
		page,
		(colors) => String(colors.map(isBlue)) === 'true,false,false,false',
	)

	// So tall that it has to be warped: unwarped, its middle would lie 250 km north of the dot.
	const overlay = groundOverlay(
		'a.png',
		[LON - 22, LAT - 15, LON + 22, LAT + 15],
		{ rotation: 90 },
	)
	await openLayers(page)
	await importFile(
		page,
		writeKmz(folder, 'Scan.kmz', {
			'doc.kml': kml(overlay),
			'a.png': quarteredPng(1024),
		}),
	)
	await ready(page, 'Scan').waitFor()
	await page.getByTestId('back').click()
	// One of its pixels is 3 km wide, so the samples must lie further out than that.
	await page.getByTestId('map-zoom-out').click({ clickCount: 4, delay: 100 })
	await untilDrawn(page, are([GREEN, BLUE, YELLOW, RED]))
})

test('a region is downloaded to the node, drawn from it, and saved for use without it', async (t) => {
	const node = await startWebNode(t)
	const page = await openJoinedPhone(t, node, {
		callsign: 'Alpha',
		...AT_THE_CORNER,
	})
	await page.getByTestId('dot-own').waitFor()
	await openLayers(page)
	await importFile(
		page,
		writeKmz(temporaryDir(t), 'Huts.kmz', { 'doc.kml': kml(pointAt('1,2')) }),
	)
	await page.getByTestId('import-to-node').click()
	await page
		.getByTestId('layers-on-node')
		.getByTestId('layer-state-ready')
		.waitFor()

	await page.getByTestId('download-region').click()
	await page.getByText('This node has no source of topo maps').waitFor()
	writeFileSync(
		join(node.dataDir, 'map-sources.json'),
		JSON.stringify({ topo: { file: cornerFile(t) } }),
	)
	await page.getByTestId('retry-estimate').click()
	await page.getByTestId('region-estimate').getByText('4 tiles').waitFor()
	await checkAccessibility(page)
	await page.getByTestId('start-download').click()
	await zoomTo(page, ready(page, 'Topo region'))
	await untilDrawn(page, are(COLORS))

	await page.getByTestId('map-layers').click()
	await page.getByTestId('pick-Topo region').getByText('Needs a node').waitFor()
	await page.getByTestId('manage-layers').click()
	await ready(page, 'Topo region').click()
	await checkAccessibility(page)
	await page.getByTestId('save-layer').click()
	await page
		.getByTestId('layers-on-phone')
		.getByTestId('layer-state-ready')
		.waitFor()
	await page.getByTestId('back').click()
	await page.waitForFunction(() => navigator.serviceWorker.controller)
	await node.stop()
	await page.reload()
	await untilDrawn(page, are(COLORS))
})
