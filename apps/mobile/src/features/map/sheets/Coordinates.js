import { COORDINATE_FORMATS, formatCoordinates } from '@core/geo/coordinates'
import { setStringAsync } from 'expo-clipboard'
import Copy from 'lucide-react-native/icons/copy'
import Repeat from 'lucide-react-native/icons/repeat'
import { View } from 'react-native'
import { makeStyles, radius, size, space } from '@/theme'
import { Icon, IconButton, showError, Text, toast, Touchable } from '@/ui'
import { usePreference } from '../use-preference'

/** A tap steps through the formats, since whoever is on the radio may want another. */
export function Coordinates({ point }) {
	const styles = useStyles()
	const [format, setFormat] = usePreference('coordinateFormat')
	const index = COORDINATE_FORMATS.findIndex(({ value }) => value === format)
	const next = COORDINATE_FORMATS[(index + 1) % COORDINATE_FORMATS.length]
	const text = formatCoordinates(point, format)

	async function copy() {
		toast(
			(await setStringAsync(text))
				? 'Coordinates copied'
				: 'The coordinates could not be copied',
			text,
		)
	}

	return (
		<View style={styles.box}>
			<Touchable
				label={`${COORDINATE_FORMATS[index].name} ${text}. Change to ${next.name}`}
				onPress={() => setFormat(next.value)}
				style={styles.reading}
				testID="coordinates-format"
			>
				<View style={styles.format}>
					<Text variant="caption" color="muted">
						{COORDINATE_FORMATS[index].name}
					</Text>
					<Icon icon={Repeat} size={14} color="muted" />
				</View>
				<Text variant="label" tabular testID="coordinates">
					{text}
				</Text>
			</Touchable>
			<IconButton
				icon={Copy}
				label="Copy coordinates"
				onPress={() => copy().catch(showError)}
				testID="coordinates-copy"
			/>
		</View>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	box: {
		flexDirection: 'row',
		alignItems: 'center',
		paddingRight: space.xs,
		borderRadius: radius.md,
		backgroundColor: colors.surface,
	},
	reading: {
		flex: 1,
		minHeight: size.target,
		paddingVertical: 6,
		paddingLeft: space.md,
	},
	format: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}))
