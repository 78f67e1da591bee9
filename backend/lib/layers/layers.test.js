import assert from 'node:assert/strict'
import { readFileSync, writeFileSync } from 'node:fs'
import { request } from 'node:http'
import { join } from 'node:path'
import { test } from 'node:test'
import { deflateSync, gzipSync } from 'node:zlib'
import {
	kml,
	pickedFile,
	pointAt,
	vectorTile,
	writeKmz,
} from '../../../src/maps/test-helpers.js'
import { startTestNode, temporaryDir, until } from '../../../testing/index.js'
import { startTestMesh } from '../../../testing/mesh.js'
import {
	nodeFiles,
	startMapPhone,
	valleyFile,
	valleyTiles,
} from './test-helpers.js'

test('a file sent to the node is served to the team, also after a restart, until it is deleted', async (t) => {
	const node = await startTestNode(t)
	const alpha = await startMapPhone(t, node)
	const bravo = await startMapPhone(t, node, { callsign: 'Bravo' })
	const tiles = valleyTiles()
	const { id } = await alpha.layers.importFile(valleyFile(t, tiles), 'node')

	const listed = await bravo.untilLayer({ id, state: 'ready' })
	assert.deepEqual(
		[listed.name, listed.location, listed.holder, listed.shown, listed.maxZoom],
		['Valley', 'node', 'base', true, 12],
	)
	for (const tile of tiles)
		assert.deepEqual((await bravo.tile(id, tile)).bytes, tile.bytes)
	assert.equal((await bravo.tile(id, { z: 12, x: 0, y: 0 })).status, 404)
	for (const path of [`/${id}/tiles/0/0/0`, `/${id}/file`]) {
		assert.equal((await fetch(`${node.url}/layers${path}`)).status, 401)
	}
	assert.equal(
		(await fetch(`${node.url}/layers`, { method: 'POST', body: 'x' })).status,
		401,
	)

	const restarted = await node.restart()
	const charlie = await startMapPhone(t, restarted, { callsign: 'Charlie' })
	await charlie.untilLayer({ id })
	const { bytes, headers } = await charlie.tile(id, tiles[0])
	assert.deepEqual(
		[bytes, headers.get('content-type')],
		[tiles[0].bytes, 'image/png'],
	)
	await charlie.layers.remove(id)
	assert.deepEqual([charlie.list(), nodeFiles(restarted)], [[], []])
})

test('compressed vector tiles reach the map as plain ones', async (t) => {
	const phone = await startMapPhone(t, await startTestNode(t))
	// Android's HTTP client undoes only gzip, so zlib is undone on the node.
	for (const [compress, encoding] of [
		[gzipSync, 'gzip'],
		[deflateSync, null],
	]) {
		const tile = { z: 0, x: 0, y: 0, bytes: compress(vectorTile('water')) }
		const layer = await phone.layers.importFile(valleyFile(t, [tile]), 'node')
		assert.deepEqual(layer.vectorLayers, ['water'])
		const { bytes, headers } = await phone.tile(layer.id, tile)
		assert.deepEqual(
			[bytes, headers.get('content-encoding')],
			[vectorTile('water'), encoding],
		)
	}
})

test('a damaged, oversized or cut-off upload leaves no layer and no file', async (t) => {
	const node = await startTestNode(t)
	const phone = await startMapPhone(t, node)
	const file = valleyFile(t)
	writeFileSync(file.path, readFileSync(file.path).subarray(0, 9000))
	await assert.rejects(phone.layers.importFile(pickedFile(file.path), 'node'), {
		message:
			'Unsupported or damaged map file: database disk image is malformed',
	})
	await assert.rejects(
		phone.layers.importFile({ ...file, size: 9e14 }, 'node'),
		/has room for only/,
	)

	const url = phone.layers.tileUrl('x').replace(/\/x\/.*\?/, '?')
	const post = request(url, {
		method: 'POST',
		headers: {
			'content-type': 'application/octet-stream',
			'content-length': 5000,
		},
	})
	post.on('error', () => {}).write('SQLite')
	await until(() => nodeFiles(node).length === 1)
	post.destroy()
	await until(() => nodeFiles(node).length === 0)
	assert.deepEqual([phone.list(), node.layers.list()], [[], []])
})

test('a layer on one node is listed on all, and its tiles cross the mesh once', async (t) => {
	const { nodes, link } = await startTestMesh(t, { size: 3 })
	const near = await startMapPhone(t, nodes[0])
	const tiles = valleyTiles()
	const filler = { sql: 'CREATE TABLE filler AS SELECT randomblob(300000)' }
	const { id } = await near.layers.importFile(
		valleyFile(t, tiles, filler),
		'node',
	)
	await until(() => nodes[2].team.record)
	const far = await startMapPhone(t, nodes[2], { callsign: 'Bravo' })
	const listed = await far.untilLayer({ id })
	assert.deepEqual(
		[listed.holder, listed.reach, listed.shown],
		['node-0', 'far', false],
	)

	const request = t.mock.method(nodes[2].bulk, 'request')
	const [first, second] = await Promise.all([
		far.tile(id, tiles[3]),
		far.tile(id, tiles[3]),
	])
	assert.deepEqual(
		[first.bytes, second.bytes],
		[tiles[3].bytes, tiles[3].bytes],
	)
	assert.equal((await far.tile(id, { z: 12, x: 0, y: 0 })).status, 404)
	assert.equal(
		request.mock.calls.filter((call) => call.arguments[1] === 'layer_tile')
			.length,
		1,
	)

	const copy = await far.layers.saveToPhone(id)
	assert.deepEqual(
		readFileSync(join(far.folder, copy.id, 'source')),
		readFileSync(join(nodes[0].dir, 'layers', `${id}.map`)),
	)

	link(0, 1).cut()
	await far.untilLayer({ id, reach: 'lost' })
	assert.deepEqual((await far.tile(id, tiles[3])).bytes, tiles[3].bytes)
	link(0, 1).heal()
	await far.untilLayer({ id, reach: 'far' })

	await far.layers.remove(id)
	assert.deepEqual(nodeFiles(nodes[0]), [])
	assert.deepEqual(
		far.list().map(({ location }) => location),
		['phone'],
	)
})

test('a .kmz on the node is saved to a phone, and stays there with no node', async (t) => {
	const node = await startTestNode(t)
	const phone = await startMapPhone(t, node)
	const path = writeKmz(temporaryDir(t), 'Sectors & <huts>.kmz', {
		'doc.kml': kml(pointAt('14,46')),
	})
	const { id, name } = await phone.layers.importFile(pickedFile(path), 'node')
	assert.equal(name, 'Sectors & <huts>')
	const copy = await phone.layers.saveToPhone(id)
	await phone.close()

	const offline = await startMapPhone(t, null, { ports: phone.ports })
	await offline.untilLayer({ id: copy.id, state: 'ready', location: 'phone' })
	await offline.untilLayer({ id, savedAs: copy.id })
})

test('erasing the team erases the node’s layers', async (t) => {
	const node = await startTestNode(t)
	await node.layers.importFile(valleyFile(t).path)
	node.team.emit('erase')
	await until(() => nodeFiles(node).length === 0)
	assert.deepEqual(node.layers.list(), [])
})
