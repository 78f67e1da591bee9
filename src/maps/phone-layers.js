import { UserError } from '../errors.js'
import { readyFields } from './layer-record.js'

const PREFIX = 'layers/phone/'

/** The layers on this phone. A record is written last, so files without one are leftovers. */
export async function openPhoneLayers({ deviceData, files }) {
	const records = await deviceData.getMany(await deviceData.keys(PREFIX))
	const layers = new Map(records.map((layer) => [layer.id, layer]))
	for (const id of (await files?.list()) ?? []) {
		if (!layers.has(id)) await files.remove(id)
	}

	return {
		list: () => [...layers.values()],
		has: (id) => layers.has(id),

		/** `bring()` puts the map file into the layer's folder. */
		async add(layer, bring, { stage, pause }) {
			const { id } = layer
			try {
				await bring()
				const report = stage('Preparing')
				const { unpackLayer } = await import('./importer/unpack.js')
				const summary = await unpackLayer({
					files,
					id,
					onProgress(share) {
						report(share)
						return pause()
					},
				})
				await pause()
				const ready = { ...layer, ...readyFields(summary) }
				await deviceData.set(PREFIX + id, ready)
				layers.set(id, ready)
				return ready
			} catch (error) {
				await files.remove(id)
				if (error instanceof UserError) throw error
				const cause = error.message || 'there is no room left'
				throw new UserError(
					'layer_not_saved',
					`The map could not be saved on this phone: ${cause}`,
					{ cause: error },
				)
			}
		},

		async remove(id) {
			await deviceData.delete(PREFIX + id)
			layers.delete(id)
			await files.remove(id)
		},

		async erase() {
			for (const id of (await files?.list()) ?? []) await files.remove(id)
		},
	}
}
