import { Readable } from 'node:stream'
import { UserError } from '../../../src/errors.js'
import { inflateTile } from '../../../src/maps/importer/vector-tile.js'
import { sniffTile } from '../../../src/maps/tile-bytes.js'
import { MAX_TILE_ZOOM } from '../../../src/maps/tile-grid.js'
import { PIECE_BYTES } from './far-layers.js'
import { noSuchLayer } from './library.js'

const MEDIA_TYPES = {
	png: 'image/png',
	jpg: 'image/jpeg',
	webp: 'image/webp',
	pbf: 'application/x-protobuf',
}
const STATUSES = { no_layer: 404, node_unreachable: 503, node_full: 507 }
/** A phone that walks out of range never closes its upload. */
const UPLOAD_IDLE_MS = 120_000
const TILE_PATH = '/layers/:id/tiles/:z(^\\d{1,2})/:x(^\\d{1,8})/:y(^\\d{1,8})'

/** Aborts when the phone stops waiting, so a tile it panned away from costs no airtime. */
function whileWanted(reply) {
	const wanted = new AbortController()
	reply.raw.once('close', () => wanted.abort())
	return wanted.signal
}

/** A Fastify plugin. `layers` is what index.js puts together. */
export async function layerRoutes(http, { layers, phones }) {
	http.addHook('onRequest', phones.requireToken)
	http.removeAllContentTypeParsers()
	http.addContentTypeParser('*', (request, body, done) => done(null))
	http.setErrorHandler((error, request, reply) => {
		const known = error instanceof UserError
		const status = known ? (STATUSES[error.code] ?? 400) : 500
		const message = known ? error.message : `The node failed: ${error.message}`
		reply.code(status).send({ message })
	})

	http.post('/layers', async ({ raw, query, headers }, reply) => {
		raw.setTimeout(UPLOAD_IDLE_MS)
		const id = await layers.uploads.receive(raw, {
			name: String(query.name ?? ''),
			size: Number(headers['content-length'] ?? 0),
		})
		return reply.code(202).send({ id })
	})

	http.get(TILE_PATH, async ({ params }, reply) => {
		const { id } = params
		const tile = { z: +params.z, x: +params.x, y: +params.y }
		if (tile.z > MAX_TILE_ZOOM) return reply.code(404).send()
		const bytes = layers.isNear(id)
			? layers.near.tile(id, tile)
			: await layers.far.tile(id, tile, whileWanted(reply))
		// Nothing of the team's may outlive "Clear all data" in a browser's cache.
		reply.header('cache-control', 'no-store')
		// A 404, unlike an empty answer, lets the map enlarge the tile above.
		if (!bytes) return reply.code(404).send()
		const { format, encoding } = sniffTile(bytes)
		reply.type(MEDIA_TYPES[format] ?? 'application/octet-stream')
		// Android's HTTP client undoes only gzip.
		if (encoding !== 'gzip') return reply.send(inflateTile(bytes))
		return reply.header('content-encoding', encoding).send(bytes)
	})

	http.get('/layers/:id/file', async ({ params: { id } }, reply) => {
		const layer = layers.find(id)
		if (layer?.state !== 'ready') throw noSuchLayer()
		const signal = whileWanted(reply)
		const piece = (number) => layers.holderOf(id).piece(id, number, signal)
		// Fetched before the headers go, so that a node out of reach gives a clear answer.
		const first = await piece(0)
		async function* pieces() {
			yield first
			for (let n = 1; n * PIECE_BYTES < layer.sizeBytes; n++) yield piece(n)
		}
		return reply
			.type('application/octet-stream')
			.headers({
				'content-length': layer.sizeBytes,
				'cache-control': 'no-store',
			})
			.send(Readable.from(pieces(), { objectMode: false }))
	})
}
