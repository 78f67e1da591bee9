import * as v from 'valibot'
import { layerIdField, zoomField } from '../../../src/maps/fields.js'
import { rangeHolds } from '../../../src/maps/tile-grid.js'
import { noSuchLayer } from './library.js'

/** Crosses a 100 kbit/s link in ten seconds, well within a phone's patience for the next bytes. */
export const PIECE_BYTES = 128 * 1024

const index = v.pipe(v.number(), v.safeInteger(), v.minValue(0))
const QUESTIONS = {
	layer_tile: v.tuple([layerIdField, zoomField, index, index]),
	layer_piece: v.tuple([layerIdField, index]),
	layer_retry: v.tuple([layerIdField]),
	layer_delete: v.tuple([layerIdField]),
}

/** Answers other nodes' questions about the layers held here. */
export function serveNearLayers(bulk, near) {
	const answers = {
		layer_tile: (id, z, x, y) => near.tile(id, { z, x, y }),
		layer_piece: near.piece,
		layer_retry: near.retry,
		layer_delete: near.remove,
	}
	for (const [topic, schema] of Object.entries(QUESTIONS)) {
		bulk.serve(topic, async (question) =>
			answers[topic](...v.parse(schema, question)),
		)
	}
}

/** The same four actions on a layer that another node holds. */
export function createFarLayers({ bulk, catalog, cache, log }) {
	const crossing = new Map()
	catalog.on('gone', (id) => cache.forget(id))

	function locate(id) {
		const found = catalog.find(id)
		if (!found) throw noSuchLayer()
		return found
	}

	async function cross(topic, question, key, signal) {
		const [id] = question
		const { nodeId } = locate(id)
		const answer = await bulk.request(nodeId, topic, question, { signal })
		const bytes = Buffer.from(answer ?? [])
		try {
			if (catalog.find(id)) cache.put(id, key, bytes)
		} catch (error) {
			log.warn(`A map tile could not be cached: ${error.message}`)
		}
		return bytes
	}

	/** Phones that want the same part share one crossing, which ends when none wants it. */
	function share(key, start, signal) {
		if (!crossing.has(key)) {
			const job = new AbortController()
			const entry = { job, askers: 0, result: start(job.signal) }
			const end = () => crossing.get(key) === entry && crossing.delete(key)
			job.signal.addEventListener('abort', end)
			entry.result.then(end, end)
			crossing.set(key, entry)
		}
		const entry = crossing.get(key)
		const leave = () => --entry.askers || entry.job.abort()
		entry.askers++
		signal.addEventListener('abort', leave)
		return entry.result.finally(() =>
			signal.removeEventListener('abort', leave),
		)
	}

	async function fetchPart(topic, question, signal) {
		signal.throwIfAborted()
		const key = question.join('/')
		const bytes =
			cache.get(question[0], key) ??
			(await share(key, (all) => cross(topic, question, key, all), signal))
		return bytes.length ? bytes : undefined
	}

	const command = (topic) => async (id) => {
		const { nodeId } = locate(id)
		await bulk.request(nodeId, topic, [id])
		await catalog.refresh(nodeId)
	}

	return {
		async tile(id, tile, signal) {
			const { ranges } = locate(id).layer
			if (!ranges.some((range) => rangeHolds(range, tile))) return undefined
			return fetchPart('layer_tile', [id, tile.z, tile.x, tile.y], signal)
		},
		piece: (id, number, signal) =>
			fetchPart('layer_piece', [id, number], signal),
		retry: command('layer_retry'),
		remove: command('layer_delete'),
	}
}
