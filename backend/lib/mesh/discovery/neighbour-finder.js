import { reuseReading } from '../../batctl/reuse-reading.js'
import { joinAddress } from '../address.js'
import { decodeBeacon, encodeBeacon } from './beacon.js'

/** Broadcasts are not retried by the radio, so a new node repeats its first one. */
const FIRST_BEACONS_MS = [0, 500, 1500, 4000]
const BEACON_EVERY_MS = 15_000
/** A node in range is redialled for this long after its last beacon. */
const KEEP_MS = 60 * 60 * 1000
/** Time for the nodes in between to link up and report a far one. */
const FAR_GRACE_MS = 10_000
const HANG_UP_SPREAD_MS = 10_000

/**
 * Sends beacons, and dials the nodes whose beacons it hears. Over batman-adv every node hears
 * every beacon, so batctl says which of them are really in range.
 */
export class NeighbourFinder {
	#options
	#radiosInRange
	#ownRadios
	#unreachableSince = new Map()

	/** `networks()` lists { address, broadcast }, and `send(bytes, broadcast)` sends to one. */
	constructor(options) {
		this.#options = options
		const { clock, batctl } = options
		this.#ownRadios = reuseReading(clock, () => batctl.radios())
		this.#radiosInRange = reuseReading(clock, () => batctl.neighbours())
	}

	start() {
		const { clock } = this.#options
		const announce = () => this.#announce()
		for (const delayMs of FIRST_BEACONS_MS) clock.after(delayMs, announce)
		clock.every(BEACON_EVERY_MS, announce)
	}

	async receive(bytes, host) {
		const { keys, nodeId, neighbours, onOtherMesh } = this.#options
		const beacon = decodeBeacon(keys, bytes, host)
		if (beacon?.isOtherMesh) return onOtherMesh(joinAddress(host, 0))
		if (!beacon) return
		const address = joinAddress(host, beacon.port)
		if (beacon.nodeId !== nodeId) return this.#consider(beacon, address)
		// From another host it is a copy of this node, which a brief call makes known.
		if (!this.#isOwn(host)) neighbours.dial(address, { keepMs: 1000 })
	}

	async #consider({ nodeId, radios }, address) {
		const { neighbours } = this.#options
		if (await this.#isInRange(radios)) {
			neighbours.dial(address, { nodeId, keepMs: KEEP_MS })
		} else if (this.#staysUnreachable(nodeId)) {
			// The radios in between run no node of ours, so batman-adv must carry the link.
			neighbours.dial(address, { nodeId, keepMs: FAR_GRACE_MS })
		} else {
			this.#release(nodeId, address)
		}
	}

	/** A link that batman-adv carries over other nodes would use their air twice. */
	#release(nodeId, address) {
		const { clock, crypto, neighbours, graph } = this.#options
		neighbours.release(address, { nodeId, hangUp: false })
		if (!neighbours.get(nodeId)) return
		// All hear a beacon at once, and two links may each be the other's only detour.
		clock.after((crypto.randomBytes(1)[0] / 256) * HANG_UP_SPREAD_MS, () => {
			const hangUp = graph.routes.hasDetour(nodeId)
			neighbours.release(address, { nodeId, hangUp })
		})
	}

	#isOwn(host) {
		return this.#options.networks().some(({ address }) => address === host)
	}

	async #isInRange(radios) {
		if (radios.length === 0 || !(await this.#ownRadios())?.length) return true
		const inRange = (await this.#radiosInRange()) ?? []
		return inRange.some(({ mac }) => radios.includes(mac))
	}

	#staysUnreachable(id) {
		const { clock, graph } = this.#options
		const now = clock.monotonic()
		if (graph.routes.nextHop(id)) this.#unreachableSince.delete(id)
		else if (!this.#unreachableSince.has(id))
			this.#unreachableSince.set(id, now)
		return now - this.#unreachableSince.get(id) >= FAR_GRACE_MS
	}

	async #announce() {
		const { keys, nodeId, meshPort, networks, send } = this.#options
		const radios = (await this.#ownRadios()) ?? []
		for (const { address: host, broadcast } of networks()) {
			const beacon = { host, nodeId, port: meshPort, radios }
			send(encodeBeacon(keys, beacon), broadcast)
		}
	}
}
