import { useTheme } from '@/theme'

/** 4.5:1, with room for the fading that shows a hover. */
const READABLE_CONTRAST = 5.4

const channels = (hex) =>
	[1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16))

function mix(from, to, share) {
	const target = channels(to)
	const digits = channels(from).map((value, at) =>
		Math.round(value + (target[at] - value) * share)
			.toString(16)
			.padStart(2, '0'),
	)
	return `#${digits.join('')}`
}

function luminance(hex) {
	const [red, green, blue] = channels(hex)
		.map((value) => value / 255)
		.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4))
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

export function contrast(one, other) {
	const [a, b] = [luminance(one) + 0.05, luminance(other) + 0.05]
	return Math.max(a / b, b / a)
}

/** A bubble tinted with a teammate's color, and as much of that color as is readable on it. */
export function senderColors(color, { colors, dark }) {
	const ground = mix(colors.background, color, dark ? 0.2 : 0.11)
	let name = color
	for (let step = 1; contrast(name, ground) < READABLE_CONTRAST; step++) {
		name = mix(color, colors.text, step / 10)
	}
	return { ground, name }
}

/** `{ ground, name, text, muted }` for a message's bubble. */
export function useBubbleColors({ own, state, color }) {
	const theme = useTheme()
	const { primary, onPrimary, danger, dangerSurface, text, muted } =
		theme.colors
	if (state === 'failed') return { ground: dangerSurface, text, muted: danger }
	if (own) return { ground: primary, text: onPrimary, muted: onPrimary }
	return { ...senderColors(color, theme), text, muted }
}
