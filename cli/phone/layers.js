import { stat } from 'node:fs/promises'
import { basename, join } from 'node:path'
import * as v from 'valibot'
import { layerIdField, regionFields } from '../../src/maps/fields.js'
import { createLayerFiles } from './layer-files.js'

export const createPorts = ({ dataDir }) => ({
	layerFiles: createLayerFiles({ folder: join(dataDir, 'layers') }),
})

export function attach({ client, print }) {
	let printed = new Map()

	function printChanges({ layers }) {
		const before = printed
		printed = new Map()
		for (const layer of layers.filter(({ activity }) => !activity)) {
			const { id, name, location, holder, state, progressPct } = layer
			const { sizeBytes, error } = layer
			const fields = {
				id,
				name,
				location,
				holder,
				state,
				progressPct,
				sizeBytes,
				error,
			}
			printed.set(id, JSON.stringify(fields))
			if (before.get(id) !== printed.get(id)) print('layer', fields)
		}
		for (const id of before.keys()) {
			if (!printed.has(id)) print('layer', { id, state: 'deleted' })
		}
	}
	printChanges(client.layers.store.getState())
	client.layers.store.subscribe(printChanges)

	const byId = (action) => ({
		fields: { id: layerIdField },
		run: ({ id }) => client.layers[action](id),
	})
	return {
		commands: {
			import_layer: {
				fields: {
					file: v.string(),
					to: v.optional(v.picklist(['node', 'phone']), 'node'),
				},
				async run({ file, to }) {
					const { size } = await stat(file)
					const picked = { name: basename(file), size, path: file }
					await client.layers.importFile(picked, to)
				},
			},
			download_region: {
				fields: { ...regionFields, confirmed: v.optional(v.boolean()) },
				run: ({ kind, bbox, minZoom, maxZoom, confirmed }) =>
					client.layers.downloadRegion(
						{ kind, bbox, minZoom, maxZoom },
						{ confirmed },
					),
			},
			retry_layer: byId('retry'),
			delete_layer: byId('remove'),
		},
	}
}
