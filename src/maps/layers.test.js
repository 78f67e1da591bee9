import assert from 'node:assert/strict'
import { mkdirSync, readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { createLayerFiles } from '../../cli/phone/layer-files.js'
import {
	memoryPorts,
	startTestPhone,
	temporaryDir,
} from '../../testing/index.js'
import {
	groundOverlay,
	kml,
	pickedFile,
	quarteredPng,
	tilesOfBox,
	writeKmz,
	writeMbtiles,
} from './test-helpers.js'

async function startAlone(t, { flat, ports } = {}) {
	const folder = temporaryDir(t)
	ports ??= memoryPorts({ layerFiles: createLayerFiles({ folder, flat }) })
	const client = await startTestPhone(t, null, { ports, passphrase: null })
	return { client, folder, list: () => client.layers.store.getState().layers }
}

const TILES = tilesOfBox([14, 46, 15, 47], [9, 12], ({ z, x, y }) =>
	Buffer.concat([quarteredPng(2), Buffer.from([z, x, y].join())]),
)
const tileFile = (t) =>
	pickedFile(writeMbtiles(join(temporaryDir(t), 'Alps.MBTiles'), TILES))

test('a layer and its switch outlive a restart, and leftovers of a crash do not', async (t) => {
	const { client, folder } = await startAlone(t)
	const { id } = await client.layers.importFile(tileFile(t))
	client.layers.setShown(id, false)
	await client.close()
	mkdirSync(join(folder, 'half-imported'))

	const again = await startAlone(t, { ports: client.ports })
	const [{ name, state, shown }] = again.list()
	assert.deepEqual(
		[name, state, shown, readdirSync(folder)],
		['Alps', 'ready', false, [id]],
	)
	await again.client.clearAll()
	assert.deepEqual([again.list(), readdirSync(folder)], [[], []])
})

test('a refused, cancelled or unsaved import leaves no layer and no file', async (t) => {
	const { client, folder, list } = await startAlone(t)
	const { layers } = client
	const turned = kml(groundOverlay('a.gif', [1, 1, 2, 2]))
	const broken = writeKmz(temporaryDir(t), 'a.kmz', {
		'doc.kml': turned,
		'a.gif': 'GIF89a\x08\0\x08\0\0\0\0\x01',
	})
	await assert.rejects(
		layers.importFile(pickedFile(broken)),
		/damaged map file: the image a.gif cannot be decoded/,
	)

	const cancelled = layers.importFile(tileFile(t))
	await layers.remove(list()[0].id)
	assert.equal(await cancelled, undefined)

	client.ports.storage.full = true
	await assert.rejects(
		layers.importFile(tileFile(t)),
		/This phone could not save/,
	)
	client.ports.storage.full = false
	await assert.rejects(
		layers.importFile(tileFile(t), 'node'),
		/No node connected/,
	)
	assert.deepEqual([list(), readdirSync(folder)], [[], []])
})

test('a renderer that reads no database gets every tile as a file, rows from the north', async (t) => {
	const { client, folder } = await startAlone(t, { flat: true })
	const { id } = await client.layers.importFile(tileFile(t))
	assert.ok(TILES.length > 200)
	for (const { z, x, y, bytes } of TILES) {
		assert.deepEqual(
			readFileSync(join(folder, id, `tiles/${z}/${x}/${y}`)),
			bytes,
		)
	}
	assert.deepEqual(readdirSync(join(folder, id)), ['tiles'])
})
