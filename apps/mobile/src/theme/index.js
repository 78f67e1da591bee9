import { StyleSheet, useColorScheme } from 'react-native'
import { palettes, shadows } from './tokens'

export { fonts, radius, size, space, type } from './tokens'

const light = { dark: false, colors: palettes.light, shadow: shadows.light }
const dark = { dark: true, colors: palettes.dark, shadow: shadows.dark }

export function useTheme() {
	return useColorScheme() === 'dark' ? dark : light
}

/** Takes a token's name, or a color of a teammate's choosing. */
export function useColor(color) {
	return useTheme().colors[color] ?? color
}

/** Returns a hook that gives the styles for the current theme, each built once. */
export function makeStyles(build) {
	const sheets = new Map()
	const sheetFor = (theme) => {
		if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)))
		return sheets.get(theme)
	}
	return function useStyles() {
		return sheetFor(useTheme())
	}
}
