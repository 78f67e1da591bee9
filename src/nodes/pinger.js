import { TEXTS } from '../texts.js'
import { PING_TIMEOUT_MS } from './events.js'

/** Short of the promised time, so that the answer is on the screen within it. */
const GIVE_UP_MS = PING_TIMEOUT_MS - 250
const NO_REPLY = Object.freeze({ error: TEXTS.noReply })

/** Returns `ping(nodeId)`, which resolves with `{ rttMs, qualityPct }` or `{ error }`. */
export function createPinger({ link, clock }) {
	const waiting = new Map()
	let lastId = 0
	link.on('pong', (pong) => waiting.get(pong.pingId)?.(pong))

	return (nodeId) =>
		new Promise((resolve) => {
			const pingId = ++lastId
			const sentAt = clock.monotonic()
			const cancel = clock.after(GIVE_UP_MS, () => finish())
			function finish({ rttMs = null, qualityPct, heldMs } = {}) {
				cancel()
				waiting.delete(pingId)
				if (rttMs === null) return resolve(NO_REPLY)
				const wifiMs = Math.max(0, clock.monotonic() - sentAt - heldMs)
				resolve({ rttMs: Math.ceil(rttMs + wifiMs), qualityPct })
			}
			waiting.set(pingId, finish)
			if (!link.send('ping', { pingId, nodeId })) finish()
		})
}
