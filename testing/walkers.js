import { existsSync, readFileSync } from 'node:fs'
import { seededRandom } from '../backend/lib/emulator/seeded-random.js'
import { destination } from '../src/geo/sphere.js'
import { MAX_REPORTS_SENT } from '../src/positions/events.js'
import { inBatches } from '../src/positions/gaps.js'
import { sealReport } from '../src/positions/report.js'
import { TEAM_COLORS } from '../src/profile/fields.js'
import { startTestPhone } from './in-process.js'

export const TRAILHEAD = { lat: 46.2836, lon: 13.8867 }
export const STEP_SECONDS = 5
const RECORDED_WALK = new URL(
	'../../shared/samples/gpx/korita-zbevnica.gpx',
	import.meta.url,
)

/** An endless meandering walk, one fix for every five seconds. */
export function* walkFrom(start, seed) {
	const random = seededRandom(seed)
	let heading = random() * 360
	let turn = 0
	for (
		let point = start;
		;
		point = destination(point, heading, 5.5 + random() * 2)
	) {
		yield { ...point, heading, accuracy: 5 }
		turn = turn * 0.85 + (random() - 0.5) * 9
		heading = (heading + turn + 360) % 360
	}
}

/** The first points of a recorded hike, or of a generated one where the samples are absent. */
export function hike(count) {
	if (!existsSync(RECORDED_WALK)) {
		const walk = walkFrom(TRAILHEAD, 1)
		return Array.from({ length: count }, () => walk.next().value)
	}
	const points = readFileSync(RECORDED_WALK, 'utf8').matchAll(
		/<trkpt lat="(.+?)" lon="(.+?)"/g,
	)
	return [...points]
		.slice(0, count)
		.map(([, lat, lon]) => ({ lat: Number(lat), lon: Number(lon) }))
}

/**
 * A real client that has been walking for `minutes`, the last fix `ageSeconds`
 * ago. `step()` takes its next five seconds' walk.
 */
export async function joinWalker(
	t,
	node,
	{ callsign, seed, start = TRAILHEAD, minutes = 30, ageSeconds = 0 },
) {
	const client = await startTestPhone(t, node, { callsign })
	await client.profile.update({
		color: TEAM_COLORS[seed % TEAM_COLORS.length].hex,
	})
	const walk = walkFrom(start, seed)
	const now = Math.floor(Date.now() / 1000)
	const history = []
	for (
		let age = minutes * 60 + ageSeconds;
		age > ageSeconds;
		age -= STEP_SECONDS
	) {
		const stamp = now - age
		const fix = { ...walk.next().value, time: stamp }
		const sealed = sealReport(client.ports.crypto, client.team.keys, {
			deviceId: client.deviceId,
			stamp,
			fix,
		})
		history.push([sealed, age, false])
	}
	for (const reports of inBatches(history, MAX_REPORTS_SENT)) {
		await client.link.request('position_backlog', { reports })
	}
	const step = () => client.positions.reportFix(walk.next().value)
	if (!ageSeconds) step()
	return Object.assign(client, { step })
}
