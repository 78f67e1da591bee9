import { isGuest, readHeader } from '../../../src/positions/report.js'

/**
 * Returns `now()`, the time by the GPS, else by most of the team's phones, whose
 * positions carry it. The node's own clock comes last: a Pi has none.
 */
export function createTeamTime({ clock, hardware, positions }) {
	const timeOf = ({ sealed, ageMs }) => readHeader(sealed).stamp * 1000 + ageMs
	/** By device id: that phone's time, less this node's running time. */
	const offsets = new Map()
	positions.on('report', (report) => {
		if (isGuest(report.deviceId) || report.ageIsFloor) return
		offsets.set(report.deviceId, timeOf(report) - clock.monotonic())
	})

	return () => {
		const median = [...offsets.values()].sort((a, b) => a - b)[
			offsets.size >> 1
		]
		const byPhones =
			median === undefined ? median : Math.round(median + clock.monotonic())
		return hardware.gpsTime() ?? byPhones ?? clock.now()
	}
}
