import { createReadStream } from 'node:fs'
import { stat } from 'node:fs/promises'
import { basename, join } from 'node:path'
import { Catalog } from './catalog.js'
import { FarCache } from './far-cache.js'
import { createFarLayers, PIECE_BYTES, serveNearLayers } from './far-layers.js'
import { Library } from './library.js'
import { tellPhones } from './listing.js'
import { Regions } from './regions.js'
import { layerRoutes } from './routes.js'
import { Uploads } from './uploads.js'

export async function createLayers(context) {
	const { dir, db, bulk, phones, team, http, log } = context
	const library = new Library({ db, folder: join(dir, 'layers') })
	const cache = new FarCache({ path: join(dir, 'far-tiles.sqlite') })
	const catalog = new Catalog(context, library)
	const uploads = new Uploads(context, library)
	const regions = new Regions(context, library)

	const near = {
		tile: (id, tile) => library.tile(id, tile),
		piece: (id, number) => library.read(id, number * PIECE_BYTES, PIECE_BYTES),
		retry: (id) => regions.retry(id),
		async remove(id) {
			await regions.cancel(id)
			if (library.get(id)) library.remove(id)
		},
	}
	const far = createFarLayers({ bulk, catalog, cache, log })
	const isNear = (id) => library.get(id) !== undefined
	const holderOf = (id) => (isNear(id) ? near : far)
	const find = (id) => library.get(id) ?? catalog.find(id)?.layer

	serveNearLayers(bulk, near)
	tellPhones(context, { library, catalog })
	http?.register(layerRoutes, {
		phones,
		layers: { uploads, near, far, isNear, holderOf, find },
	})

	const handleById = (event, action) =>
		phones.handle(event, async (phone, { id }) => {
			await action(id)
			return {}
		})
	handleById('layer_uploaded', (id) => uploads.verdict(id))
	handleById('layer_retry', (id) => holderOf(id).retry(id))
	handleById('layer_delete', (id) => holderOf(id).remove(id))
	phones.handle('layer_estimate', (phone, region) => regions.estimate(region))
	phones.handle('layer_request', (phone, region) => ({
		id: regions.request(region),
	}))

	team.on('erase', () => {
		uploads.cancelAll()
		for (const { id } of library.list()) near.remove(id)
		catalog.erase()
		cache.erase()
	})

	return {
		/** Copies a map file from this machine's disk into the node. Resolves to its layer. */
		async importFile(path, { name = basename(path), kind } = {}) {
			const { size } = await stat(path)
			const chunks = createReadStream(path)
			const id = await uploads.receive(chunks, { name, size, kind })
			await uploads.verdict(id)
			return library.get(id)
		},
		list: library.list,
		async close() {
			await Promise.all([regions.close(), uploads.cancelAll()])
			library.close()
			cache.close()
		},
	}
}
