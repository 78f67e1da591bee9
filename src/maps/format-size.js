const UNITS = ['kB', 'MB', 'GB', 'TB']

/** In powers of 1,000, as phones show their storage. */
export function formatSize(bytes) {
	let value = Math.max(1, bytes / 1000)
	let unit = 0
	for (; value >= 999.5 && unit < UNITS.length - 1; unit++) value /= 1000
	const digits = unit > 0 && value < 9.95 ? 1 : 0
	return `${value.toFixed(digits)} ${UNITS[unit]}`
}
