import { LABEL } from '@core/scene/labels'
import AudioLines from 'lucide-react-native/icons/audio-lines'
import { Text, View } from 'react-native'
import { fonts, makeStyles, radius } from '@/theme'
import { Icon } from '@/ui'

/** Room for text that is wider than the layout guessed. */
const SPARE = 40
const ALIGNMENTS = { '-1': 'flex-end', 0: 'center', 1: 'flex-start' }

/** `centre` is where the pin's point lies within its view. A teammate's label is in their `color`. */
export function PinLabel({ label, selected, color: fill, centre }) {
	const styles = useStyles()
	const [right] = label.side
	const place = {
		position: 'absolute',
		left: centre + label.x + ((right - 1) * SPARE) / 2,
		top: centre + label.y,
		width: label.width + SPARE,
		alignItems: ALIGNMENTS[right],
	}
	const ink = fill ? styles.teamInk : selected && styles.selectedInk
	return (
		<View style={place}>
			<View
				style={[
					styles.plate,
					selected && styles.selected,
					fill && [styles.team, { backgroundColor: fill }],
				]}
				testID="pin-label"
			>
				{label.lines.map(({ text, detail, color, talking }, i) => (
					<View key={i} style={styles.line}>
						{color && (
							<View style={[styles.bullet, { backgroundColor: color }]} />
						)}
						{text !== '' && (
							<Text
								allowFontScaling={false}
								numberOfLines={1}
								style={[styles.text, ink]}
							>
								{text}
							</Text>
						)}
						{detail && (
							<Text
								allowFontScaling={false}
								style={[styles.text, styles.detail, ink]}
							>
								{detail}
							</Text>
						)}
						{talking && (
							<Icon
								icon={AudioLines}
								size={LABEL.fontSize}
								color={fill ? 'onTeam' : 'success'}
							/>
						)}
					</View>
				))}
			</View>
		</View>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	plate: {
		paddingHorizontal: LABEL.paddingX - 1,
		paddingVertical: LABEL.paddingY - 1,
		borderRadius: radius.sm,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.background,
	},
	selected: { borderColor: colors.primary, backgroundColor: colors.primary },
	selectedInk: { color: colors.onPrimary },
	team: { borderColor: colors.background },
	teamInk: { color: colors.onTeam },
	line: { flexDirection: 'row', alignItems: 'center', gap: LABEL.gap },
	bullet: {
		width: LABEL.bullet - LABEL.gap,
		height: LABEL.bullet - LABEL.gap,
		borderRadius: radius.pill,
	},
	text: {
		maxWidth: LABEL.maxTextWidth,
		fontFamily: fonts.medium,
		fontSize: LABEL.fontSize,
		lineHeight: LABEL.lineHeight,
		color: colors.text,
	},
	detail: { fontFamily: fonts.regular, color: colors.muted },
}))
