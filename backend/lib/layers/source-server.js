import { UserError } from '../../../src/errors.js'
import { sniffTile } from '../../../src/maps/tile-bytes.js'
import { countTiles } from '../../../src/maps/tile-grid.js'
import { tileUrl } from './sources.js'
import { openTileWriter } from './tile-writer.js'

const REQUEST_TIMEOUT_MS = 20_000
const RETRY_AFTER_MS = [1000, 4000, 15_000]
/** A server that asks for a longer rest than this is left alone until someone presses Retry. */
const MAX_REST_MS = 120_000
/** This many misses before a first tile mean a wrong address, not a sparse map. */
const MAX_OPENING_MISSES = 200
const TILES_PER_ROOM_CHECK = 100
/** Where along the deepest zoom's diagonal tiles are weighed for an estimate. */
const SAMPLE_SPOTS = [0.25, 0.5, 0.75]

/** Names the host only: the rest of the address may hold a provider's key. */
function failure(url, cause, restMs) {
	const message = `The tile server ${new URL(url).hostname} ${cause}`
	return Object.assign(new UserError('source_failed', message), { restMs })
}

function restAsked(response, clock) {
	const header = response.headers.get('retry-after')
	return header * 1000 || Date.parse(header) - clock.now() || 0
}

async function get(url, { clock, signal }) {
	const attempt = new AbortController()
	const abort = () => attempt.abort()
	const cancelTimeout = clock.after(REQUEST_TIMEOUT_MS, abort)
	signal.addEventListener('abort', abort)
	try {
		const response = await fetch(url, {
			headers: { 'user-agent': 'mesh-team-awareness' },
			signal: attempt.signal,
		})
		return { response, bytes: Buffer.from(await response.arrayBuffer()) }
	} catch (error) {
		signal.throwIfAborted()
		const code = attempt.signal.aborted ? 'timed out' : error.cause?.code
		throw failure(url, `does not answer${code ? ` (${code})` : ''}`, 0)
	} finally {
		cancelTimeout()
		signal.removeEventListener('abort', abort)
	}
}

/** Undefined where the server has no tile. An error with `restMs` is worth another try. */
async function fetchTile(template, tile, context) {
	const url = tileUrl(template, tile)
	const { response, bytes } = await get(url, context)
	const { status } = response
	if (status === 404 || (response.ok && !bytes.length)) return undefined
	if (!response.ok) {
		const passing = status === 429 || status >= 500
		const restMs = passing ? restAsked(response, context.clock) : undefined
		throw failure(url, `answered with HTTP ${status}`, restMs)
	}
	if (!sniffTile(bytes).format)
		throw failure(url, 'sent something that is not a tile')
	return bytes
}

function rest(ms, { clock, signal }) {
	signal.throwIfAborted()
	return new Promise((resolve, reject) => {
		const stop = () => {
			cancel()
			reject(signal.reason)
		}
		const cancel = clock.after(ms, () => {
			signal.removeEventListener('abort', stop)
			resolve()
		})
		signal.addEventListener('abort', stop, { once: true })
	})
}

async function fetchPatiently(template, tile, context) {
	for (const delay of RETRY_AFTER_MS) {
		try {
			return await fetchTile(template, tile, context)
		} catch (error) {
			if (!(error.restMs <= MAX_REST_MS)) throw error
			await rest(Math.max(delay, error.restMs), context)
		}
	}
	return fetchTile(template, tile, context)
}

const totalTiles = (ranges) =>
	ranges.reduce((sum, range) => sum + countTiles(range), 0)

function tileAt(ranges, index) {
	for (const range of ranges) {
		if (index < countTiles(range)) {
			const height = range.bottom - range.top + 1
			const x = range.left + Math.floor(index / height)
			return { z: range.zoom, x, y: range.top + (index % height) }
		}
		index -= countTiles(range)
	}
}

/** Weighs a few tiles of the deepest zoom that the server has. */
export async function measureServer({ source, ranges, ...context }) {
	for (let count = ranges.length; count > 0; count--) {
		const { zoom: z, left, top, right, bottom } = ranges[count - 1]
		const sizes = []
		for (const spot of SAMPLE_SPOTS) {
			const x = Math.round(left + (right - left) * spot)
			const y = Math.round(top + (bottom - top) * spot)
			const bytes = await fetchTile(source.url, { z, x, y }, context)
			if (bytes) sizes.push(bytes.length)
			await rest(1000 / source.tilesPerSecond, context)
		}
		if (!sizes.length) continue
		const tiles = totalTiles(ranges.filter(({ zoom }) => zoom <= z))
		const mean = sizes.reduce((sum, size) => sum + size) / sizes.length
		return { tiles, sizeBytes: Math.round(tiles * mean), maxZoom: z }
	}
	return { tiles: 0, sizeBytes: 0, maxZoom: 0 }
}

/** Asks for one tile at a time. The draft itself records how far it got, so a cut loses nothing. */
export async function copyFromServer(job) {
	const { source, ranges, target, metadata, clock, onProgress, checkRoom } = job
	const writer = openTileWriter(target, metadata)
	const pragma = (text) => writer.db.pragma(text, { simple: true })
	const keep = writer.db.transaction((tile, bytes, next) => {
		if (bytes) writer.put(tile, bytes)
		pragma(`user_version = ${next}`)
	})
	try {
		const total = totalTiles(ranges)
		const first = writer.isEmpty() ? 0 : pragma('user_version')
		for (let index = first; index < total; index++) {
			if (index === MAX_OPENING_MISSES && writer.isEmpty()) {
				throw failure(
					tileUrl(source.url, tileAt(ranges, 0)),
					'has none of the first tiles',
				)
			}
			if (index % TILES_PER_ROOM_CHECK === 0) await checkRoom()
			const nextAt = clock.monotonic() + 1000 / source.tilesPerSecond
			const tile = tileAt(ranges, index)
			keep(tile, await fetchPatiently(source.url, tile, job), index + 1)
			const sizeBytes = pragma('page_count') * pragma('page_size')
			onProgress({ share: (index + 1) / total, sizeBytes })
			await rest(Math.max(0, nextAt - clock.monotonic()), job)
		}
	} finally {
		writer.close()
	}
}
