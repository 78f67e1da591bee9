import { Platform } from 'react-native'

export const palettes = {
	light: {
		background: '#FFFFFF',
		surface: '#F1F3F6',
		border: '#CCD1D9',
		outline: '#7C8594',
		text: '#14171C',
		muted: '#555D6B',
		primary: '#0057E0',
		primarySurface: '#E3EDFF',
		onPrimary: '#FFFFFF',
		danger: '#C4161C',
		dangerSurface: '#FDE9E8',
		warning: '#8A4B00',
		warningSurface: '#FFF0D1',
		success: '#0F7338',
		successSurface: '#E1F5E8',
		scrim: 'rgba(14, 17, 22, 0.5)',
		onTeam: '#FFFFFF',
	},
	dark: {
		background: '#0E1116',
		surface: '#1C212A',
		border: '#39414F',
		outline: '#727C8D',
		text: '#F2F4F7',
		muted: '#A5AEBC',
		primary: '#6EA8FF',
		primarySurface: '#14284A',
		onPrimary: '#06142B',
		danger: '#FF8A85',
		dangerSurface: '#40171A',
		warning: '#FFC766',
		warningSurface: '#3A2A08',
		success: '#5FD38D',
		successSurface: '#0F301D',
		scrim: 'rgba(0, 0, 0, 0.7)',
		onTeam: '#FFFFFF',
	},
}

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
