import { StyleSheet, View } from 'react-native'
import { splitGraphemes } from 'unicode-segmenter/grapheme'
import { radius } from '@/theme'
import { Text } from './Text'

export function Avatar({ callsign, color, size = 40, style, ...props }) {
	const [initial = ''] = splitGraphemes(callsign?.trim() ?? '')
	return (
		<View
			aria-hidden
			style={[
				styles.circle,
				{ width: size, height: size, backgroundColor: color },
				style,
			]}
			{...props}
		>
			<Text
				medium
				color="onTeam"
				allowFontScaling={false}
				style={{ fontSize: size * 0.45, lineHeight: size * 0.6 }}
			>
				{initial.toUpperCase()}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create({
	circle: {
		borderRadius: radius.pill,
		alignItems: 'center',
		justifyContent: 'center',
	},
})
