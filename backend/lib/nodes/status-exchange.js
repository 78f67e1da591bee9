import {
	decodeStatus,
	encodeStatus,
	isQuestion,
	QUESTION,
} from './status-message.js'
import { readingsChanged, settingsChanged } from './status-news.js'

const CHANNEL = 'node_status'
const STORED_AS = 'nodeStatuses'
// A status costs airtime on every link, so it goes out rarely, and rides in other datagrams.
const READINGS_GAP_MS = 60_000
const REPEAT_MS = 10 * 60_000
const RIDE_ALONG_MS = 8000
/** A broadcast this close before a change of routes may have missed a node. */
const ROUTE_DOUBT_MS = 3000
const ASK_AGAIN_MS = 3000

/** Tells the mesh this node's status, and keeps what the other nodes have told. */
export class StatusExchange {
	#context
	#ownStatus
	#onChange
	#run
	#serial = 0
	#told
	/** By node id: `{ run, serial, status, bytes }`. */
	#heard = new Map()
	/** Nodes heard from since they were last out of reach. */
	#current = new Set()
	#askedAt = new Map()

	constructor({ context, ownStatus, onChange }) {
		const { clock, crypto, mesh, meta } = context
		this.#context = context
		this.#ownStatus = ownStatus
		this.#onChange = onChange
		this.#run = Buffer.from(crypto.randomBytes(2)).readUInt16BE()
		this.#told = { status: ownStatus(), at: clock.monotonic() }
		for (const [id, bytes] of meta.get(STORED_AS) ?? []) {
			const heard = decodeStatus(bytes)
			if (heard) this.#heard.set(id, { ...heard, bytes })
		}
		mesh.onMessage(CHANNEL, (bytes, { origin }) => this.#receive(bytes, origin))
		mesh.on('routes', () => this.#followRoutes())
		mesh.on('neighbour-down', (id) => this.#current.delete(id))
	}

	statusOf(nodeId) {
		return this.#heard.get(nodeId)?.status ?? null
	}

	*statuses() {
		for (const { status } of this.#heard.values()) yield status
	}

	/** Broadcasts this node's status if it has news, or has been quiet for long. */
	tellNews() {
		const { status: before, at } = this.#told
		const status = this.#ownStatus()
		const quietMs = this.#context.clock.monotonic() - at
		if (settingsChanged(before, status)) this.#tell(status, 0)
		else if (
			quietMs >= REPEAT_MS ||
			(quietMs >= READINGS_GAP_MS && readingsChanged(before, status))
		) {
			this.#tell(status, RIDE_ALONG_MS)
		}
	}

	/** Asks the nodes that have come into reach since they last reported. */
	askNewcomers() {
		for (const { id, hops } of this.#context.mesh.graph().nodes) {
			if (hops > 0 && !this.#current.has(id)) this.ask(id)
		}
	}

	ask(nodeId) {
		const { clock, mesh } = this.#context
		if (clock.monotonic() - this.#askedAt.get(nodeId) < ASK_AGAIN_MS) return
		if (mesh.sendTo(nodeId, CHANNEL, QUESTION)) {
			this.#askedAt.set(nodeId, clock.monotonic())
		}
	}

	#encode(status) {
		return encodeStatus({ run: this.#run, serial: ++this.#serial, status })
	}

	#tell(status, waitMs) {
		const { clock, mesh } = this.#context
		const at = clock.monotonic()
		this.#told = { status, at, leavesBy: at + waitMs }
		mesh.broadcast(CHANNEL, this.#encode(status), { waitMs, replaces: 0 })
	}

	#followRoutes() {
		const { clock, mesh } = this.#context
		for (const id of this.#current) {
			if (!mesh.nextHop(id)) this.#current.delete(id)
		}
		const { leavesBy } = this.#told
		if (!(clock.monotonic() - leavesBy < ROUTE_DOUBT_MS)) return
		// Once is enough: flapping routes must not keep a status on the air.
		this.#told.leavesBy = undefined
		mesh.broadcast(CHANNEL, this.#encode(this.#ownStatus()), { replaces: 0 })
	}

	#receive(bytes, origin) {
		if (isQuestion(bytes)) {
			this.#context.mesh.sendTo(
				origin,
				CHANNEL,
				this.#encode(this.#ownStatus()),
			)
			return
		}
		const heard = decodeStatus(bytes)
		const held = this.#heard.get(origin)
		if (!heard || (held?.run === heard.run && held.serial > heard.serial))
			return
		this.#heard.set(origin, { ...heard, bytes: Uint8Array.from(bytes) })
		this.#current.add(origin)
		this.#onChange()
		this.#save()
	}

	/** Kept so that a silent node shows its last readings after a restart here. */
	#save() {
		const { mesh, meta } = this.#context
		const listed = new Set(mesh.graph().nodes.map(({ id }) => id))
		for (const id of this.#heard.keys()) {
			if (!listed.has(id) && !this.#current.has(id)) this.#heard.delete(id)
		}
		meta.set(
			STORED_AS,
			[...this.#heard].map(([id, { bytes }]) => [id, bytes]),
		)
	}
}
