import { PING_TIMEOUT_MS } from '../../../src/nodes/events.js'

// A probe is: type (1) | ping number (2) | probe number (1). Its echo differs only in type.
const PROBE = 0
const ECHO = 1
const PROBE_BYTES = 4
/** Twenty probes give the quality in steps of 5%. */
const PROBES = 20
/** While none has come back there are more, so a bad path is not taken for a dead one. */
const MAX_PROBES = 100
const PROBE_GAP_MS = 25
/** Leaves the pong time to reach the phone. */
const GIVE_UP_MS = PING_TIMEOUT_MS - 1000
const MIN_WAIT_FOR_STRAGGLERS_MS = 300
/** No retries on the hops: they would hide the loss that a ping is there to show. */
const ONCE = { reliable: false }

const median = (values) => values.toSorted((a, b) => a - b)[values.length >> 1]

/** Answers other nodes' probes, and returns `ping(nodeId)` → `{ rttMs, qualityPct }`. */
export function createPing({ mesh, clock }) {
	const onEcho = new Map()
	const running = new Map()
	let lastNumber = 0

	mesh.onMessage('ping', (bytes, { origin }) => {
		if (bytes.length !== PROBE_BYTES) return
		const [type, high, low, probe] = bytes
		if (type === ECHO) onEcho.get(`${origin}:${(high << 8) | low}`)?.(probe)
		if (type === PROBE) {
			mesh.sendTo(origin, 'ping', Uint8Array.of(ECHO, high, low, probe), ONCE)
		}
	})

	const measure = (nodeId) =>
		new Promise((resolve) => {
			const number = (lastNumber = (lastNumber + 1) & 0xffff)
			const key = `${nodeId}:${number}`
			const startedAt = clock.monotonic()
			const sentAt = []
			const trips = new Map()

			function tick() {
				const now = clock.monotonic()
				const wanted = trips.size > 0 ? PROBES : MAX_PROBES
				if (sentAt.length < wanted && now - startedAt < GIVE_UP_MS) {
					const probe = Uint8Array.of(PROBE, number >> 8, number, sentAt.length)
					sentAt.push(now)
					mesh.sendTo(nodeId, 'ping', probe, ONCE)
					return
				}
				const slowest = Math.max(...trips.values())
				const patience = Math.max(MIN_WAIT_FOR_STRAGGLERS_MS, 3 * slowest)
				const restAreLost = trips.size > 0 && now - sentAt.at(-1) > patience
				if (restAreLost || now - startedAt >= GIVE_UP_MS) finish()
			}

			function finish() {
				stop()
				onEcho.delete(key)
				running.delete(nodeId)
				resolve({
					rttMs: median([...trips.values()]) ?? null,
					qualityPct: Math.round((100 * trips.size) / sentAt.length),
				})
			}

			const stop = clock.every(PROBE_GAP_MS, tick)
			onEcho.set(key, (probe) => {
				if (probe >= sentAt.length || trips.has(probe)) return
				trips.set(probe, clock.monotonic() - sentAt[probe])
				if (trips.size >= Math.max(PROBES, sentAt.length)) finish()
			})
		})

	return async (nodeId) => {
		if (nodeId === mesh.nodeId) return { rttMs: 0, qualityPct: 100 }
		if (!mesh.nextHop(nodeId)) return { rttMs: null, qualityPct: 0 }
		// Phones that ask together share one burst, which bounds the airtime.
		if (!running.has(nodeId)) running.set(nodeId, measure(nodeId))
		return running.get(nodeId)
	}
}
