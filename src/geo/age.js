/** Such as "42 s", "5 min", "2 h 5 min" or "3 d". */
export function formatDuration(ms) {
	const seconds = Math.floor(ms / 1000)
	const minutes = Math.floor(seconds / 60)
	const hours = Math.floor(minutes / 60)
	if (minutes < 1) return `${seconds} s`
	if (hours < 1) return `${minutes} min`
	if (hours >= 48) return `${Math.floor(hours / 24)} d`
	return minutes % 60 ? `${hours} h ${minutes % 60} min` : `${hours} h`
}

/** One position interval: anything younger is as fresh as it gets. */
const JUST_NOW_MS = 6000

export const formatAge = (ms) =>
	ms < JUST_NOW_MS ? 'just now' : `${formatDuration(ms)} ago`
