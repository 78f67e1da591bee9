import { joinAddress } from '../address.js'
import { decodeBeacon, encodeBeacon } from './beacon.js'

/** Broadcasts are not retried by the radio, so a new node repeats its first one. */
const FIRST_BEACONS_MS = [0, 500, 1500, 4000]
const BEACON_EVERY_MS = 15_000
/** A node in range is redialled for this long after its last beacon. */
const KEEP_MS = 60 * 60 * 1000
/** Time for the nodes in between to link up and report a far one. */
const FAR_GRACE_MS = 10_000

/**
 * Sends beacons, and dials the nodes whose beacons it hears. Over batman-adv every node hears
 * every beacon, so batctl says which of them are really in range.
 */
export class NeighbourFinder {
	#options
	#inRange = []
	#radios = []
	#unreachableSince = new Map()

	/** `networks()` lists { address, broadcast }, and `send(bytes, broadcast)` sends to one. */
	constructor(options) {
		this.#options = options
	}

	async start() {
		const { clock } = this.#options
		await this.#askBatctl()
		for (const delayMs of FIRST_BEACONS_MS) {
			clock.after(delayMs, () => this.#announce())
		}
		clock.every(BEACON_EVERY_MS, async () => {
			await this.#askBatctl()
			this.#announce()
		})
	}

	receive(bytes, host) {
		const { keys, nodeId, neighbours, onOtherMesh } = this.#options
		const beacon = decodeBeacon(keys, bytes, host)
		if (beacon?.isOtherMesh) return onOtherMesh(joinAddress(host, 0))
		if (!beacon) return
		const address = joinAddress(host, beacon.port)
		if (beacon.nodeId === nodeId) {
			// From another host it is a copy of this node, which a brief call makes known.
			if (!this.#isOwn(host)) neighbours.dial(address, { keepMs: 1000 })
		} else if (this.#isInRange(beacon)) {
			neighbours.dial(address, { nodeId: beacon.nodeId, keepMs: KEEP_MS })
		} else if (this.#staysUnreachable(beacon.nodeId)) {
			// The radios in between run no node of ours, so batman-adv must carry the link.
			neighbours.dial(address, { nodeId: beacon.nodeId, keepMs: FAR_GRACE_MS })
		}
	}

	#isOwn(host) {
		return this.#options.networks().some(({ address }) => address === host)
	}

	#isInRange({ radios }) {
		if (radios.length === 0 || this.#radios.length === 0) return true
		return radios.some((mac) => this.#inRange.includes(mac))
	}

	#staysUnreachable(id) {
		const { clock, graph } = this.#options
		const now = clock.monotonic()
		if (graph.routes.nextHop(id)) this.#unreachableSince.delete(id)
		else if (!this.#unreachableSince.has(id))
			this.#unreachableSince.set(id, now)
		return now - this.#unreachableSince.get(id) >= FAR_GRACE_MS
	}

	async #askBatctl() {
		const { batctl } = this.#options
		const [radios = [], inRange = []] = await Promise.all([
			batctl.radios(),
			batctl.neighbours(),
		])
		this.#radios = radios
		this.#inRange = inRange.map(({ mac }) => mac)
	}

	#announce() {
		const { keys, nodeId, meshPort, networks, send } = this.#options
		for (const { address: host, broadcast } of networks()) {
			const beacon = { host, nodeId, port: meshPort, radios: this.#radios }
			send(encodeBeacon(keys, beacon), broadcast)
		}
	}
}
