import { decode, encode } from '@msgpack/msgpack'
import { bytesToHex } from '@noble/hashes/utils.js'
import EventEmitter from 'eventemitter3'
import { deflateSync, inflateSync } from 'fflate'
import * as v from 'valibot'
import { layerFields } from '../../../src/maps/fields.js'

const DIGEST_BYTES = 8
/** Lets a burst of changes, or of new routes, go out as one announcement. */
const SETTLE_MS = 500
/** Repairs an announcement that was lost as a link went down. */
const REPEAT_MS = 120_000
/** Far nodes see a download move in steps this large, since each step costs airtime. */
const PROGRESS_STEP_PCT = 20
const TOPIC = 'layer_list'

const listSchema = v.array(v.object(layerFields))

function forOtherNodes(layer) {
	if (layer.state === 'ready') return layer
	const progressPct =
		layer.progressPct - (layer.progressPct % PROGRESS_STEP_PCT)
	return { ...layer, progressPct, sizeBytes: 0 }
}

/**
 * The layers that other nodes hold. Each node announces a digest of its own list, and the others
 * fetch the list when that changes. Emits 'change', and 'gone' with a layer's id.
 */
export class Catalog extends EventEmitter {
	#context
	#library
	/** By node id: `{ digest, layers }`. */
	#lists
	#wanted = new Map()
	#announced
	#isSettling = false

	constructor(context, library) {
		super()
		const { db, mesh, bulk, clock } = context
		this.#context = context
		this.#library = library
		db.exec(
			'CREATE TABLE IF NOT EXISTS far_layers (node_id TEXT PRIMARY KEY, list TEXT NOT NULL)',
		)
		const rows = db.prepare('SELECT node_id, list FROM far_layers').raw().all()
		this.#lists = new Map(rows.map(([id, list]) => [id, JSON.parse(list)]))

		bulk.serve(TOPIC, async () => this.#ownList())
		mesh.onMessage('layers', (digest, { origin }) =>
			this.#heard(origin, bytesToHex(digest)),
		)
		mesh.on('routes', () => {
			this.#announced = undefined
			this.#announceSoon()
			this.emit('change')
		})
		library.on('change', () => this.#announceSoon())
		clock.every(REPEAT_MS, () => {
			this.#announced = undefined
			this.#announce({ waitMs: 6000 })
			this.#forgetVanishedNodes()
		})
	}

	/** Each with its `holder`, which is `{ id, name, reachable }`. */
	list() {
		return this.#context.mesh.graph().nodes.flatMap((holder) => {
			const layers = this.#lists.get(holder.id)?.layers ?? []
			return layers.map((layer) => ({ ...layer, holder }))
		})
	}

	find(id) {
		for (const [nodeId, { layers }] of this.#lists) {
			const layer = layers.find((one) => one.id === id)
			if (layer) return { nodeId, layer }
		}
	}

	#ownList() {
		const layers = this.#library.list().map(forOtherNodes)
		return deflateSync(encode(v.parse(listSchema, layers)), { mtime: 0 })
	}

	#digestOf(list) {
		return this.#context.crypto.sha256(list).subarray(0, DIGEST_BYTES)
	}

	#announceSoon() {
		if (this.#isSettling) return
		this.#isSettling = true
		this.#context.clock.after(SETTLE_MS, () => {
			this.#isSettling = false
			this.#announce()
		})
	}

	#announce(options) {
		const { mesh, meta } = this.#context
		// A node that never had a layer has nothing to say, or to take back.
		if (!meta.get('layersAnnounced')) {
			if (!this.#library.list().length) return
			meta.set('layersAnnounced', 1)
		}
		const digest = this.#digestOf(this.#ownList())
		if (bytesToHex(digest) === this.#announced) return
		this.#announced = bytesToHex(digest)
		mesh.broadcast('layers', digest, options)
	}

	async #heard(nodeId, digest) {
		const isFetching = this.#wanted.has(nodeId)
		if (!isFetching && this.#lists.get(nodeId)?.digest === digest) return
		this.#wanted.set(nodeId, digest)
		if (isFetching) return
		try {
			// Again, if a newer digest came in meanwhile.
			for (let asked; asked !== this.#wanted.get(nodeId);) {
				asked = this.#wanted.get(nodeId)
				await this.refresh(nodeId)
			}
		} catch {
			// The node went out of reach. It announces again when it is back.
		} finally {
			this.#wanted.delete(nodeId)
		}
	}

	async refresh(nodeId) {
		const list = await this.#context.bulk.request(nodeId, TOPIC, null)
		const layers = v.parse(listSchema, decode(inflateSync(list)))
		this.#keep(nodeId, { digest: bytesToHex(this.#digestOf(list)), layers })
	}

	#keep(nodeId, list) {
		const { db } = this.#context
		const before = this.#lists.get(nodeId)?.layers ?? []
		if (list) {
			db.prepare('REPLACE INTO far_layers VALUES (?, ?)').run(
				nodeId,
				JSON.stringify(list),
			)
			this.#lists.set(nodeId, list)
		} else {
			db.prepare('DELETE FROM far_layers WHERE node_id = ?').run(nodeId)
			this.#lists.delete(nodeId)
		}
		for (const { id } of before) if (!this.find(id)) this.emit('gone', id)
		this.emit('change')
	}

	#forgetVanishedNodes() {
		const { nodes } = this.#context.mesh.graph()
		for (const nodeId of this.#lists.keys()) {
			if (!nodes.some(({ id }) => id === nodeId)) this.#keep(nodeId, undefined)
		}
	}

	erase() {
		for (const nodeId of this.#lists.keys()) this.#keep(nodeId, undefined)
	}
}
