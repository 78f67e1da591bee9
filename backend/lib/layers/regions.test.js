import assert from 'node:assert/strict'
import { once } from 'node:events'
import { writeFileSync } from 'node:fs'
import { createServer } from 'node:http'
import { join } from 'node:path'
import { test } from 'node:test'
import { tilesOfBox } from '../../../src/maps/test-helpers.js'
import { defer, startTestNode, until } from '../../../testing/index.js'
import { SOURCES_FILE } from './sources.js'
import {
	markedTile,
	nodeFiles,
	startMapPhone,
	VALLEY,
	valleyFile,
	valleyTiles,
} from './test-helpers.js'

const REGION = { kind: 'topo', bbox: VALLEY, minZoom: 10, maxZoom: 12 }

const listSources = (node, sources) =>
	writeFileSync(join(node.dataDir, SOURCES_FILE), JSON.stringify(sources))

/** `answer(tile, response)` may take a request over, by returning true. */
async function startTileServer(t) {
	const server = createServer((request, response) => {
		const [z, x, y] = request.url.match(/\d+/g).map(Number)
		server.asked.push({ key: `${z}/${x}/${y}`, at: performance.now() })
		if (!server.answer?.({ z, x, y }, response))
			response.end(markedTile({ z, x, y }))
	})
	await once(server.listen(0, '127.0.0.1'), 'listening')
	defer(t, () => server.close().closeAllConnections())
	const url = `http://127.0.0.1:${server.address().port}/{z}/{x}/{y}.png?key=SECRET`
	return Object.assign(server, {
		asked: [],
		source: { url, tilesPerSecond: 1000 },
	})
}

async function start(t, topo) {
	const node = await startTestNode(t)
	if (topo) listSources(node, { topo })
	return { node, phone: await startMapPhone(t, node) }
}

async function assertHolds(phone, id, tiles) {
	for (const tile of tiles)
		assert.deepEqual((await phone.tile(id, tile)).bytes, tile.bytes)
}

test('a region is copied from the operator’s file, and nothing beyond it', async (t) => {
	const all = tilesOfBox([13.5, 46, 14.5, 46.6], [9, 10, 11], markedTile)
	const file = valleyFile(t, all, {
		metadata: { attribution: '<a href="x">&copy; Survey</a>' },
	})
	const { phone } = await start(t, { file: file.path })
	const wanted = valleyTiles([10, 11])
	assert.deepEqual(await phone.layers.estimateRegion(REGION), {
		tiles: wanted.length,
		sizeBytes: wanted.reduce((sum, { bytes }) => sum + bytes.length, 0),
		maxZoom: 11,
	})
	const { id } = await phone.layers.downloadRegion(REGION)
	const layer = await phone.untilLayer({ id, state: 'ready' })
	assert.deepEqual(
		[layer.name, layer.kind, layer.attribution],
		['Topo region', 'topo', '© Survey'],
	)
	await assertHolds(phone, id, wanted)
	assert.equal((await phone.tile(id, all.at(-1))).status, 404)
})

test('a download from a server goes on where it stopped, after a refusal and after a restart', async (t) => {
	const server = await startTileServer(t)
	const { node, phone } = await start(t, server.source)
	const tiles = valleyTiles()
	const isTile = (index, { z, x, y }) =>
		[z, x, y].join() === [tiles[index].z, tiles[index].x, tiles[index].y].join()
	server.answer = (tile, response) =>
		isTile(3, tile) && response.writeHead(403).end()
	const { id } = await phone.layers.downloadRegion(REGION)
	const { error } = await phone.untilLayer({ id, state: 'error' })
	assert.equal(error, 'The tile server 127.0.0.1 answered with HTTP 403')

	server.asked = []
	server.answer = (tile) => isTile(8, tile)
	await phone.layers.retry(id)
	await until(() => server.asked.length === 6)
	server.answer = undefined
	const again = await startMapPhone(t, await node.restart())
	await again.untilLayer({ id, state: 'ready' })
	const keys = tiles.map(({ z, x, y }) => `${z}/${x}/${y}`)
	assert.deepEqual(
		server.asked.map(({ key }) => key),
		[...keys.slice(3, 9), ...keys.slice(8)],
	)
	await assertHolds(again, id, tiles)
})

test('a busy server is left alone for as long as it asks', async (t) => {
	const server = await startTileServer(t)
	const { phone } = await start(t, server.source)
	const isFirstTile = ({ key }) => key.startsWith('10/551/')
	server.answer = ({ z }, response) => {
		if (z !== 10) return false
		server.answer = undefined
		return response.writeHead(429, { 'retry-after': '1.2' }).end()
	}
	const { id } = await phone.layers.downloadRegion(REGION)
	await phone.untilLayer({ id, state: 'ready' })
	const refused = server.asked.findIndex(isFirstTile)
	const [first, second] = server.asked.slice(refused)
	assert.equal(second.key, first.key)
	assert.ok(second.at - first.at > 1150)
})

test('an unknown name, a missing source and a dead one each end in an error that Retry clears', async (t) => {
	const server = await startTileServer(t)
	const { node, phone } = await start(t)
	async function failureOf(region) {
		const { id } = await phone.layers.downloadRegion({ ...REGION, ...region })
		return phone.untilLayer({ id, state: 'error' })
	}
	assert.match(
		(await failureOf({ kind: 'moon' })).error,
		/^Unknown layer name "moon"/,
	)
	assert.match(
		(await failureOf({ kind: server.source.url })).error,
		/^Unknown layer name/,
	)
	assert.match((await failureOf({})).error, /no source of topo maps/)
	listSources(node, { topo: { file: 'gone.mbtiles' } })
	assert.match(
		(await failureOf({})).error,
		/names gone.mbtiles, which is not there/,
	)
	assert.deepEqual(server.asked, [])

	listSources(node, { topo: server.source })
	server.answer = (tile, response) => response.end('<html>Sign in</html>')
	assert.match((await failureOf({})).error, /sent something that is not a tile/)
	server.answer = (tile, response) => response.destroy()
	const { id, error } = await failureOf({})
	assert.match(error, /^The tile server 127.0.0.1 does not answer \(\w+\)$/)

	server.answer = undefined
	await phone.layers.retry(id)
	await phone.untilLayer({ id, state: 'ready' })
})

test('a region over 2 GB is downloaded only once confirmed, and Delete stops it', async (t) => {
	const server = await startTileServer(t)
	const { node, phone } = await start(t, server.source)
	server.answer = (tile, response) =>
		response.end(Buffer.concat([markedTile(tile), Buffer.alloc(130_000)]))
	const large = { ...REGION, maxZoom: 18 }
	assert.ok((await phone.layers.estimateRegion(large)).sizeBytes > 2e9)
	const unconfirmed = await phone.layers.downloadRegion(large)
	const { error } = await phone.untilLayer({ ...unconfirmed, state: 'error' })
	assert.match(error, /^This region is about 2\.\d GB/)

	const { id } = await phone.layers.downloadRegion(large, { confirmed: true })
	await until(() => nodeFiles(node).some((name) => name.startsWith(id)))
	await phone.layers.remove(id)
	assert.deepEqual([nodeFiles(node), phone.list().length], [[], 1])
})
