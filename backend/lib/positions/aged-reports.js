import { MAX_REPORTS_SENT } from '../../../src/positions/events.js'
import { inBatches } from '../../../src/positions/gaps.js'

/** Stored reports as they travel, in lists short enough for one frame. */
export const toWire = (reports) =>
	inBatches(
		reports.map(({ sealed, ageMs, ageIsFloor }) => [
			sealed,
			Math.round(ageMs / 1000),
			ageIsFloor,
		]),
		MAX_REPORTS_SENT,
	)
