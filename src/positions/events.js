import * as v from 'valibot'
import { count, deviceIdField } from '../protocol/wire-fields.js'
import { isReportSized } from './report.js'

/** Whole trails are asked for a few at a time, so one answer is never large. */
export const MAX_TRAILS_ASKED = 10
export const MAX_GAPS = 64
/** About 6 KB. */
export const MAX_REPORTS_SENT = 100

const sealedReport = v.pipe(
	v.instance(Uint8Array),
	v.check(isReportSized, 'A position report has the wrong size'),
)

/** `[sealed, ageSeconds, ageIsFloor]` each: ages travel as elapsed time, since clocks are wrong off-grid. */
export const agedReports = v.pipe(
	v.array(v.tuple([sealedReport, count, v.boolean()])),
	v.maxLength(MAX_REPORTS_SENT),
)

/** `[deviceId, gaps]` each, a gap being the two stamps between which reports are missing. */
export const wantedTrails = v.pipe(
	v.array(
		v.tuple([
			deviceIdField,
			v.pipe(v.array(v.tuple([count, count])), v.maxLength(MAX_GAPS)),
		]),
	),
	v.maxLength(MAX_TRAILS_ASKED),
)

export const toNode = {
	position: { fields: { report: sealedReport } },
	position_backlog: { fields: { reports: agedReports }, reply: {} },
	position_sync: { fields: {} },
	trail_request: { fields: { wanted: wantedTrails }, reply: {}, lane: 'bulk' },
}

export const toPhone = {
	position: { fields: { reports: agedReports }, droppable: true },
	position_offer: { fields: { reports: agedReports } },
	trail: { fields: { reports: agedReports }, lane: 'bulk' },
}
