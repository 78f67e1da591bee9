import { UserError } from '../../../src/errors.js'
import { CONFIRM_ABOVE_BYTES, KIND_LABELS } from '../../../src/maps/fields.js'
import { formatSize } from '../../../src/maps/format-size.js'
import { newLayer, oneLine } from '../../../src/maps/layer-record.js'
import { rangesOfBox } from '../../../src/maps/tile-grid.js'
import { noSuchLayer } from './library.js'
import { runOffThread } from './off-thread.js'
import { copyFromServer, measureServer } from './source-server.js'
import { findSource } from './sources.js'

/** About 100 GB, and nearly a week of asking a server politely. */
const MAX_TILES = 5_000_000

function rangesOf({ bbox, minZoom, maxZoom }, deepest) {
	const ranges = []
	for (let zoom = minZoom; zoom <= Math.min(maxZoom, deepest); zoom++) {
		ranges.push(...rangesOfBox(bbox, zoom))
	}
	return ranges
}

/** Copies regions from the operator's sources, one at a time, and again after a restart. */
export class Regions {
	#context
	#library
	#closing = new AbortController()
	#running

	constructor(context, library) {
		this.#context = context
		this.#library = library
		this.#startNext()
	}

	async estimate(region, signal = this.#closing.signal) {
		if (region.minZoom > region.maxZoom) {
			throw new UserError('bad_region', 'The first zoom is above the last')
		}
		const { options, clock } = this.#context
		const source = await findSource(options.dataDir, region.kind)
		const ranges = rangesOf(region, source.maxZoom)
		const size = source.file
			? await runOffThread('measure', { path: source.file, ranges }, { signal })
			: await measureServer({ source, ranges, clock, signal })
		if (!size.tiles) {
			throw new UserError(
				'empty_region',
				`The ${region.kind} source has no tiles for this area at these zooms`,
			)
		}
		if (size.tiles > MAX_TILES) {
			throw new UserError(
				'region_too_large',
				`That is over ${MAX_TILES / 1e6} million tiles. Choose a smaller area or less detail`,
			)
		}
		return size
	}

	request({ kind, bbox, minZoom, maxZoom, confirmed }) {
		this.#library.checkCount()
		const region = { kind, bbox, minZoom, maxZoom }
		const layer = newLayer(this.#context.crypto, {
			...region,
			name: this.#freeName(kind),
			region: { ...region, confirmed },
		})
		this.#library.save(layer)
		this.#startNext()
		return layer.id
	}

	#freeName(kind) {
		const label = Object.hasOwn(KIND_LABELS, kind) ? KIND_LABELS[kind] : kind
		const taken = new Set(this.#library.list().map(({ name }) => name))
		let name = `${label} region`
		for (let n = 2; taken.has(name); n++) name = `${label} region ${n}`
		return name
	}

	retry(id) {
		const layer = this.#library.get(id)
		if (!layer) throw noSuchLayer()
		if (layer.state !== 'error') return
		this.#library.save({ ...layer, state: 'queued', error: null })
		this.#startNext()
	}

	async cancel(id) {
		if (this.#running?.id !== id) return
		this.#running.job.abort()
		await this.#running.ended
	}

	#startNext() {
		if (this.#running || this.#closing.signal.aborted) return
		const layer = this.#library
			.list()
			.find(({ state }) => state === 'queued' || state === 'downloading')
		if (!layer) return
		const { id } = layer
		const job = new AbortController()
		const ended = this.#download(layer, job.signal)
			.catch((error) => job.signal.aborted || this.#fail(id, error))
			.finally(() => {
				this.#running = undefined
				// A cancelled layer is about to be removed, and must not be picked again.
				this.#context.clock.after(0, () => this.#startNext())
			})
		this.#running = { id, job, ended }
	}

	#fail(id, error) {
		const known = error instanceof UserError
		if (!known)
			this.#context.log.error(`A map download failed: ${error.message}`)
		const cause = known ? error.message : `The node failed: ${error.message}`
		const layer = this.#library.get(id)
		// Not saved, since the disk may be the cause. After a restart it is simply tried again.
		this.#library.show({ ...layer, state: 'error', error: oneLine(cause) })
	}

	async #checkSize(region, signal) {
		const { sizeBytes } = await this.estimate(region, signal)
		if (sizeBytes > CONFIRM_ABOVE_BYTES && !region.confirmed) {
			throw new UserError(
				'needs_confirmation',
				`This region is about ${formatSize(sizeBytes)}. Download it again and confirm its size`,
			)
		}
		await this.#library.checkRoom(sizeBytes)
	}

	async #download(layer, signal) {
		const library = this.#library
		const { options, clock } = this.#context
		const { id, name, region } = layer
		library.show({ ...layer, state: 'downloading' })
		if (!layer.progressPct) await this.#checkSize(region, signal)
		const source = await findSource(options.dataDir, region.kind)
		const { attribution } = source
		const task = {
			ranges: rangesOf(region, source.maxZoom),
			target: library.draftPath(id),
			metadata: { name, ...(attribution && { attribution }) },
		}
		const onProgress = ({ share, sizeBytes }) => {
			const progressPct = Math.floor(share * 100)
			if (progressPct === library.get(id).progressPct) return
			library.save({ ...library.get(id), progressPct, sizeBytes })
		}
		if (source.file) {
			const input = { ...task, path: source.file }
			await runOffThread('copy', input, { signal, onProgress })
		} else {
			const checkRoom = () => library.checkRoom(0)
			await copyFromServer({
				...task,
				source,
				clock,
				signal,
				onProgress,
				checkRoom,
			})
		}
		await library.adopt(layer, signal)
	}

	async close() {
		this.#closing.abort()
		await this.cancel(this.#running?.id ?? null)
	}
}
