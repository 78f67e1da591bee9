import assert from 'node:assert/strict'
import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { gzipSync } from 'node:zlib'
import fc from 'fast-check'
import * as v from 'valibot'
import { diskFile } from '../../../backend/lib/layers/disk-file.js'
import { temporaryDir } from '../../../testing/cleanup.js'
import { fuzzOptions } from '../../../testing/fuzz.js'
import { layerFields } from '../fields.js'
import { newLayer, readyFields } from '../layer-record.js'
import {
	groundOverlay,
	kml,
	memoryFile,
	pointAt,
	quarteredPng,
	tilesOfBox,
	vectorTile,
	writeMbtiles,
	zipOf,
} from '../test-helpers.js'
import { readMapFile } from './index.js'

const PNG = quarteredPng(4)
const DOCUMENT =
	kml(`${pointAt('14.1,46.2')}${groundOverlay('a.png', [14, 46, 15, 47], { rotation: 10 })}
	<Placemark><LineString><coordinates>179,1 -179,2 10,3</coordinates></LineString></Placemark>`)

const changes = (value) =>
	fc.array(fc.tuple(fc.nat(), value), { minLength: 1, maxLength: 6 })
function mutate(original, edits) {
	const bytes = Buffer.from(original)
	for (const [at, value] of edits) bytes[at % bytes.length] = value
	return bytes
}

async function assertLayerOrRefusal(file) {
	const outcome = await readMapFile(file).catch((error) => error)
	if (outcome instanceof Error)
		return assert.equal(outcome.code, 'damaged_map', outcome.stack)
	const crypto = { randomBytes: (length) => new Uint8Array(length) }
	v.parse(
		v.object(layerFields),
		newLayer(crypto, { name: 'a', ...readyFields(outcome.summary) }),
	)
}

test('altered KML gives a valid layer or a refusal', async () => {
	const letter = fc.constantFrom(...Buffer.from('<>/&-.,e 019"'))
	await fc.assert(
		fc.asyncProperty(changes(letter), (edits) =>
			assertLayerOrRefusal(
				memoryFile(zipOf({ 'doc.kml': mutate(DOCUMENT, edits), 'a.png': PNG })),
			),
		),
		fuzzOptions,
	)
})

test('an altered archive or image gives a valid layer or a refusal', async () => {
	const zip = zipOf({ 'doc.kml': DOCUMENT, 'a.png': PNG })
	await fc.assert(
		fc.asyncProperty(changes(fc.nat(255)), async (edits) => {
			await assertLayerOrRefusal(memoryFile(mutate(zip, edits)))
			await assertLayerOrRefusal(
				memoryFile(zipOf({ 'doc.kml': DOCUMENT, 'a.png': mutate(PNG, edits) })),
			)
		}),
		fuzzOptions,
	)
})

test('an altered .mbtiles gives a valid layer or a refusal', async (t) => {
	const path = join(temporaryDir(t), 'a.mbtiles')
	const bytesOf = ({ z }) =>
		[vectorTile('a'), gzipSync(vectorTile('b')), PNG][z]
	const tiles = tilesOfBox([-99, -9, 9, 9], [0, 1, 2], bytesOf)
	const original = readFileSync(
		writeMbtiles(path, tiles, { sql: 'PRAGMA page_size = 512; VACUUM' }),
	)
	await fc.assert(
		fc.asyncProperty(changes(fc.nat(255)), async (edits) => {
			writeFileSync(path, mutate(original, edits))
			await assertLayerOrRefusal(await diskFile(path))
		}),
		fuzzOptions,
	)
})
