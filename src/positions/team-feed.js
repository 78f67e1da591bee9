import { MAX_TRAILS_ASKED } from './events.js'
import { CATCH_UP_SECONDS, findGaps } from './gaps.js'
import { openReport, readHeader } from './report.js'

/** Files the reports that the node sends, and asks it for the parts of trails that are missing. */
export function followTeam({ context, book, own, onNewest }) {
	const { crypto, link, profile, team } = context
	const unchecked = new Set()
	let asking = false

	function file([sealed, ageSeconds, ageIsFloor]) {
		const { deviceId, keyId } = readHeader(sealed)
		const keys = team.keysFor(keyId)
		if (!keys || deviceId === own.track.deviceId) return
		const report = openReport(crypto, keys.positionKey, sealed)
		if (
			report &&
			book.record(report, { ageMs: ageSeconds * 1000, ageIsFloor })
		) {
			onNewest(book.tracks.get(deviceId), report)
		}
	}

	function gapsOf({ fix, stamp, trail }) {
		if (!fix) return findGaps([stamp], stamp - CATCH_UP_SECONDS)
		const start = fix.time - profile.store.getState().trailMinutes * 60
		return findGaps(
			trail.points.map(({ time }) => time),
			start,
		)
	}

	function nextWanted() {
		const wanted = []
		for (const deviceId of unchecked) {
			if (wanted.length === MAX_TRAILS_ASKED) break
			unchecked.delete(deviceId)
			const track = book.tracks.get(deviceId)
			const gaps = track && track !== own.track ? gapsOf(track) : []
			if (gaps.length) wanted.push([deviceId, gaps])
		}
		return wanted
	}

	async function fillTrails(deviceIds) {
		for (const deviceId of deviceIds) unchecked.add(deviceId)
		if (asking) return
		asking = true
		while (unchecked.size && link.isConnected) {
			const wanted = nextWanted()
			// If the link drops, the next connection offers every trail again.
			if (wanted.length)
				await link.request('trail_request', { wanted }).catch(() => {})
		}
		asking = false
	}

	link.on('position', ({ reports }) => reports.forEach(file))
	link.on('trail', ({ reports }) => reports.forEach(file))
	link.on('position_offer', ({ reports }) => {
		reports.forEach(file)
		const deviceIds = reports.map(([sealed]) => readHeader(sealed).deviceId)
		const ownReport = reports[deviceIds.indexOf(own.track.deviceId)]
		if (ownReport) own.outrun(ownReport[0])
		fillTrails(deviceIds)
	})
	link.onConnected(() => link.send('position_sync', {}))
	context.watch(profile.store, (now, before) => {
		if (now.trailMinutes > before.trailMinutes) fillTrails(book.tracks.keys())
	})
}
