import { TEAM_COLORS } from '@core/profile/fields'
import { palettes } from './tokens'

function luminance(hex) {
	const [red, green, blue] = [1, 3, 5]
		.map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
		.map((v) => (v <= 0.04045 ? v / 12.92 : ((v + 0.055) / 1.055) ** 2.4))
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrast(...colors) {
	const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b)
	return (lighter + 0.05) / (darker + 0.05)
}

const TONES = ['primary', 'danger', 'warning', 'success']

test.each(['light', 'dark'])('%s text keeps a contrast of 4.5:1', (theme) => {
	const colors = palettes[theme]
	const pairs = [
		...['text', 'muted', ...TONES].flatMap((ink) => [
			[ink, 'background'],
			[ink, 'surface'],
		]),
		...TONES.map((tone) => [tone, `${tone}Surface`]),
		...TONES.map((tone) => ['onPrimary', tone]),
		...TEAM_COLORS.map(({ hex }) => ['onTeam', hex]),
	]
	const faint = pairs.filter(
		(pair) => contrast(...pair.map((name) => colors[name] ?? name)) < 4.5,
	)
	expect(faint).toEqual([])
	expect(contrast(colors.outline, colors.surface)).toBeGreaterThan(3)
})
