import { existsSync, readFileSync } from 'node:fs'
import { seededRandom } from '../backend/lib/emulator/seeded-random.js'
import { destination } from '../src/geo/sphere.js'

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
