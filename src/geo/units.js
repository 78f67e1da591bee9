const FOOT_M = 0.3048
const MILE_M = 1609.344

/** The small unit is used below 1,000 of it. */
const LENGTH_UNITS = {
	metric: [
		{ symbol: 'm', metres: 1 },
		{ symbol: 'km', metres: 1000 },
	],
	imperial: [
		{ symbol: 'ft', metres: FOOT_M },
		{ symbol: 'mi', metres: MILE_M },
	],
}

export function formatDistance(metres, units) {
	const [small, large] = LENGTH_UNITS[units]
	const count = Math.round(metres / small.metres)
	if (count < 1000) return `${count} ${small.symbol}`
	const value = metres / large.metres
	const decimals = value < 9.995 ? 2 : value < 99.95 ? 1 : 0
	return `${value.toFixed(decimals)} ${large.symbol}`
}

/** Whole degrees from 0 to 359. */
export const formatBearing = (degrees) => `${Math.round(degrees) % 360}°`

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW']
export const compassPoint = (degrees) =>
	COMPASS_POINTS[Math.round(degrees / 45) % 8]

/** The longest length of 1, 2 or 5 times a power of ten that fits in `maxMetres`. */
export function roundLength(maxMetres, units) {
	const [small, large] = LENGTH_UNITS[units]
	const unit = maxMetres >= large.metres ? large : small
	const limit = maxMetres / unit.metres
	const power = 10 ** Math.floor(Math.log10(limit))
	const count = ([5, 2].find((digit) => digit * power <= limit) ?? 1) * power
	return { metres: count * unit.metres, label: `${count} ${unit.symbol}` }
}
