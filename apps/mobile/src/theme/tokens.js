import { Platform } from 'react-native'
// JSON, so that the native build settings can read it too.
import palettes from './palettes.json'

export { palettes }

export const shadows = {
	light: { boxShadow: '0 2px 8px rgba(14, 17, 22, 0.28)' },
	// A shadow alone does not show on a dark map.
	dark: {
		boxShadow: `0 0 0 1px ${palettes.dark.border}, 0 2px 8px rgba(0, 0, 0, 0.6)`,
	},
}

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }
export const radius = { sm: 8, md: 12, lg: 20, pill: 999 }
export const size = { target: 48, button: 50, control: 60, content: 640 }

// Without a second family, a browser sets the scripts that Rubik lacks in a serif.
const family = (name) => (Platform.OS === 'web' ? `${name}, sans-serif` : name)

export const fonts = {
	regular: family('Rubik_400Regular'),
	medium: family('Rubik_500Medium'),
	bold: family('Rubik_700Bold'),
}

export const type = {
	title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
	heading: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 26 },
	body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
	label: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 24 },
	caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
}
