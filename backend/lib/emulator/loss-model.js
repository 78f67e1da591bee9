import { seededRandom } from './seeded-random.js'

/**
 * Returns `isLost(nowMs)`. Without `burstMs`, each packet is lost by itself. With it, the link
 * fades for that long on average, at times that depend on the seed and not on the traffic.
 */
export function createLossModel({ loss = 0, burstMs = 0, seed = 1 }) {
	const random = seededRandom(seed)
	if (!burstMs || loss <= 0 || loss >= 1) return () => random() < loss

	const clearMs = (burstMs * (1 - loss)) / loss
	let isFaded = random() >= loss
	let until
	return (nowMs) => {
		until ??= nowMs
		while (nowMs >= until) {
			isFaded = !isFaded
			until -= Math.log(1 - random()) * (isFaded ? burstMs : clearMs)
		}
		return isFaded
	}
}
