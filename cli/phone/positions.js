import { fixFields } from '../../src/positions/fix-fields.js'

export function attach({ client, print }) {
	client.events.on('position', ({ from, lat, lon, ageMs, source }) =>
		print('position', {
			from,
			lat,
			lon,
			ageSeconds: Math.round(ageMs / 1000),
			source,
		}),
	)
	return {
		commands: {
			move: {
				fields: fixFields,
				run: (fix) => client.positions.reportFix(fix),
			},
		},
	}
}
