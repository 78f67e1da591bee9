import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { createLayerFiles } from '../../../cli/phone/layer-files.js'
import {
	paintedPng,
	pickedFile,
	tilesOfBox,
	writeMbtiles,
} from '../../../src/maps/test-helpers.js'
import {
	memoryPorts,
	startTestPhone,
	temporaryDir,
	until,
} from '../../../testing/index.js'

export const VALLEY = [14.0, 46.3, 14.2, 46.4]

/** Each tile is different, so that a test can tell which one it was given. */
export const markedTile = ({ z, x, y }) =>
	Buffer.from(paintedPng(256, 1, () => [z, x % 256, y % 256, 255]))

export const valleyTiles = (zooms = [10, 11, 12]) =>
	tilesOfBox(VALLEY, zooms, markedTile)

export const valleyFile = (t, tiles = valleyTiles(), options = undefined) =>
	pickedFile(
		writeMbtiles(join(temporaryDir(t), 'Valley.mbtiles'), tiles, options),
	)

export const nodeFiles = (node) => readdirSync(join(node.dir, 'layers'))

export async function startMapPhone(t, node, options) {
	const folder = temporaryDir(t)
	const ports = memoryPorts({ layerFiles: createLayerFiles({ folder }) })
	const client = await startTestPhone(t, node, { ports, ...options })
	const list = () => client.layers.store.getState().layers
	return Object.assign(client, {
		folder,
		list,
		untilLayer: (fields) =>
			until(
				() =>
					list().find((layer) =>
						Object.entries(fields).every(
							([key, value]) => layer[key] === value,
						),
					),
				{
					what: () => `${JSON.stringify(fields)} in ${JSON.stringify(list())}`,
				},
			),
		async tile(id, { z, x, y }, init) {
			const url = client.layers
				.tileUrl(id)
				.replace('{z}/{x}/{y}', `${z}/${x}/${y}`)
			const response = await fetch(url, init)
			const { status, headers } = response
			return {
				status,
				headers,
				bytes: Buffer.from(await response.arrayBuffer()),
			}
		},
	})
}
