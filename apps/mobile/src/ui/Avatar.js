import { StyleSheet, View } from 'react-native'
import { splitGraphemes } from 'unicode-segmenter/grapheme'
import { radius } from '@/theme'
import { Text } from './Text'

/** Two, since callsigns often share their first word: "Team 1", "Team 2". */
const initialsOf = (callsign) =>
	callsign
		.trim()
		.split(/\s+/, 2)
		.map((word) => splitGraphemes(word).next().value)
		.join('')
		.toUpperCase()

export function Avatar({ callsign, color, size = 40, style, ...props }) {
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
				style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
			>
				{initialsOf(callsign ?? '')}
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
