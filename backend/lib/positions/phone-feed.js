import { toWire } from './aged-reports.js'

/** A lone report goes at once. Under load they share a frame this often, newest only. */
const BATCH_EVERY_MS = 25

/** What a node tells its own phones about positions. */
export function createPhoneFeed({ clock, phones, store }) {
	const waiting = new Set()
	let resting = false
	const newestOf = (deviceIds) =>
		toWire(deviceIds.map((id) => store.newest(id)).filter(Boolean))

	function sendWaiting() {
		resting = waiting.size > 0
		if (!resting) return
		for (const reports of newestOf([...waiting])) {
			phones.broadcast('position', { reports })
		}
		waiting.clear()
		clock.after(BATCH_EVERY_MS, sendWaiting)
	}

	phones.handle('position_sync', (phone) => {
		for (const reports of newestOf(store.deviceIds())) {
			phone.send('position_offer', { reports })
		}
	})
	phones.handle('trail_request', (phone, { wanted }) => {
		const found = wanted.flatMap(([deviceId, gaps]) =>
			store.fill(deviceId, gaps),
		)
		for (const reports of toWire(found)) phone.send('trail', { reports })
		return {}
	})

	return {
		sendLive(deviceId) {
			waiting.add(deviceId)
			if (!resting) sendWaiting()
		},
		/** Tells phones that these trails have grown, so they ask for what they lack. */
		offer(deviceIds) {
			for (const reports of newestOf(deviceIds)) {
				phones.broadcast('position_offer', { reports })
			}
		},
	}
}
