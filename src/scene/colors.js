/** What the map draws beneath and around the team, by theme. */
export const MAP_COLORS = {
	light: {
		land: '#F4F2EC',
		water: '#C9DDF0',
		border: '#B5B1A4',
		grid: '#DCD8CC',
		road: '#8C8778',
		casing: '#FFFFFF',
		tool: '#14171C',
		layerBrightness: 1,
	},
	dark: {
		land: '#181D25',
		water: '#0A1522',
		border: '#465061',
		grid: '#28303C',
		road: '#6B7688',
		casing: '#0E1116',
		tool: '#F2F4F7',
		// A paper-white map at night would blind its reader.
		layerBrightness: 0.55,
	},
}

/** An old fix. Like the team colors, it carries white text at 4.5:1. */
export const STALE_COLOR = '#69717F'

/** Team colors are dark enough for white text, so as thin lines on a dark map they need lifting. */
export function lineColor(hex, theme) {
	if (theme !== 'dark') return hex
	const lift = (pair) =>
		Math.round(parseInt(pair, 16) * 0.7 + 255 * 0.3).toString(16)
	return hex.replace(/[\da-f]{2}/gi, lift)
}
