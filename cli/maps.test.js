import assert from 'node:assert/strict'
import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { diskFile } from '../backend/lib/layers/disk-file.js'
import { readMapFile } from '../src/maps/importer/index.js'
import {
	groundOverlay,
	kml,
	pointAt,
	writeKmz,
} from '../src/maps/test-helpers.js'
import { spawnCli, temporaryDir } from '../testing/index.js'

const SAMPLES = fileURLToPath(new URL('../../shared/samples', import.meta.url))
const withSamples = { skip: !existsSync(SAMPLES) && 'needs ../shared/samples' }

test('inspect prints one JSON object, or one line with the cause', async (t) => {
	const folder = temporaryDir(t)
	const remote = groundOverlay('http://maps.example/a.png', [1, 1, 2, 2])
	const [good, bad, absent] = [
		writeKmz(folder, 'good.kmz', { 'doc.kml': kml(pointAt('14,46') + remote) }),
		writeKmz(folder, 'bad.kmz', { 'a.txt': 'a' }),
		folder,
	].map((path) => spawnCli(t, ['maps', 'inspect', path]))
	assert.deepEqual(
		await Promise.all([good.exited, bad.exited, absent.exited]),
		[0, 1, 1],
	)
	const { format, bbox, overlays, features, skipped } = JSON.parse(
		good.lines.join(''),
	)
	assert.deepEqual(
		[format, bbox, overlays, features, skipped.length],
		['kmz', [14, 46, 14, 46], 0, 1, 1],
	)
	assert.equal(
		bad.stderr,
		'Unsupported or damaged map file: the archive has no .kml file\n',
	)
	assert.equal(absent.stderr, `There is no file at ${folder}\n`)
})

test(
	'every public sample gives the result in its manifest',
	withSamples,
	async () => {
		const rows = readFileSync(join(SAMPLES, 'MANIFEST.tsv'), 'utf8')
			.split('\n')
			.map((line) => line.split('\t'))
			.filter(([file]) => /\.(mbtiles|kmz)$/.test(file))
		assert.ok(rows.length > 0)
		for (const [file, , , , right] of rows) {
			const reading = readMapFile(await diskFile(join(SAMPLES, file)))
			if (/^(damaged|unsupported|nothing)/.test(right)) {
				await assert.rejects(reading, { code: 'damaged_map' }, file)
				continue
			}
			const { summary, overlays } = await reading
			const stated = (pattern) => pattern.exec(right)?.slice(1) ?? []
			const count = (pattern) => Number(stated(pattern)[0] ?? 0)
			const box = stated(/WSEN=([-\d.,]+)/)[0]
				?.split(',')
				.map(Number)
			const assertNear = (actual, expected) =>
				actual.forEach((at, i) =>
					assert.ok(Math.abs(at - expected[i]) < 1e-4, `${file}: ${actual}`),
				)
			if (summary.format === 'kmz') {
				assert.deepEqual(
					[
						summary.overlays,
						summary.features,
						summary.skipped.filter(({ reason }) => /remote/.test(reason))
							.length,
					],
					[
						count(/GroundOverlays=(\d+)/),
						count(/(?:Placemark=|of the )(\d+)/),
						count(/(\d+) overlays skipped/),
					],
					file,
				)
				if (!box) continue
				const [topLeft, , bottomRight] = overlays[0].corners
				const middle = topLeft.map((at, i) => (at + bottomRight[i]) / 2)
				assertNear(middle, [(box[0] + box[2]) / 2, (box[1] + box[3]) / 2])
			} else {
				const { tiles, minZoom, maxZoom, format, bbox } = summary
				assert.deepEqual(
					[tiles, minZoom, maxZoom, format].map(String),
					stated(/tiles=(\d+).*?z=(\d+)-(\d+); bytes=(?:\w+-)?(\w+)/),
					file,
				)
				assertNear(bbox, box)
			}
		}
	},
)
