import { isGuest, readHeader } from '../../../src/positions/report.js'

/** What time it is by each teammate's phone, from the stamps on their positions. A Pi has no clock. */
export function createPhoneClocks({ clock, positions }) {
	const timeOf = ({ sealed, ageMs }) => readHeader(sealed).stamp * 1000 + ageMs
	/** By device id: that phone's time, less this node's running time. */
	const offsets = new Map()
	positions.on('report', (report) => {
		if (isGuest(report.deviceId) || report.ageIsFloor) return
		offsets.set(report.deviceId, timeOf(report) - clock.monotonic())
	})
	const timeAt = (offset) =>
		offset === undefined ? undefined : Math.round(offset + clock.monotonic())

	return {
		of: (deviceId) => timeAt(offsets.get(deviceId)),
		/** One phone that is wrong does not move it. */
		median: () =>
			timeAt([...offsets.values()].sort((a, b) => a - b)[offsets.size >> 1]),
	}
}
