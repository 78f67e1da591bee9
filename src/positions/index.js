import { createStore } from 'zustand/vanilla'
import { OwnPosition } from './own-position.js'
import { openPreferences } from './preferences.js'
import { STILL_INTERVAL_MS } from './rules.js'
import { followTeam } from './team-feed.js'
import { identify, listTeammates } from './teammates.js'
import { TrackBook } from './track-book.js'

/**
 * Where everyone is. Tracks change hundreds of times a second in a large team,
 * so they live in `book`, outside the store, and React never hears of each one.
 */
export async function createPositions(context) {
	const { roster } = context.features
	const book = await TrackBook.open(context)
	const own = new OwnPosition({ context, book })
	const store = createStore(() => ({ own: null }))
	const members = () => roster.store.getState().members
	/** Tracks whose 'position' event waits for a callsign. */
	const unnamed = new Set()

	function announce(track) {
		if (track.source === 'mesh' && !members()[track.deviceId]) {
			unnamed.add(track)
			return
		}
		unnamed.delete(track)
		context.emit('position', {
			deviceId: track.deviceId,
			from: identify(track, members()).callsign,
			lat: track.fix.lat,
			lon: track.fix.lon,
			ageMs: track.fixAgeMs(book.now()),
			source: track.source,
		})
	}

	followTeam({
		context,
		book,
		own,
		onNewest(track, report) {
			const isLive =
				!track.ageIsFloor && track.ageMs(book.now()) < STILL_INTERVAL_MS
			if (isLive && members()[track.deviceId]?.removed)
				roster.heardFrom(track.deviceId)
			if (report.fix) announce(track)
		},
	})
	context.watch(roster.store, () => [...unnamed].forEach(announce))

	return {
		store,
		book,
		preferences: await openPreferences(context),
		ownTrack: own.track,
		reportFix(fix) {
			const taken = own.takeFix(fix)
			if (taken) store.setState({ own: taken })
		},
		/** The own fix, while it is fresh enough to measure from. */
		currentFix: () =>
			own.track.status(book.now()) === 'live' ? own.track.fix : null,
		teammates: () =>
			listTeammates({ book, members: members(), ownId: own.track.deviceId }),
		save: book.save,
		close: book.save,
	}
}
