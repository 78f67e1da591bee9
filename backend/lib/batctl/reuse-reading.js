/** One reading serves all who ask together. */
const FRESH_MS = 1000
/** A node without batman-adv rarely gains it, but its interface may come up late. */
const ABSENT_MS = 10_000

/** Wraps an async `read`, so that frequent questions start few processes. */
export function reuseReading(clock, read) {
	let reading
	let until = -Infinity
	return () => {
		if (clock.monotonic() < until) return reading
		until = Infinity
		reading = read().then((value) => {
			until = clock.monotonic() + (value ? FRESH_MS : ABSENT_MS)
			return value
		})
		return reading
	}
}
