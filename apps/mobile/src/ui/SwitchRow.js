import { View } from 'react-native'
import { makeStyles, radius } from '@/theme'
import { Row } from './Row'

/** The whole row is the switch, since the platform's own is too small for a glove. */
export function SwitchRow({ value, onChange, ...props }) {
	const styles = useStyles()
	return (
		<Row
			role="switch"
			aria-checked={Boolean(value)}
			onPress={() => onChange(!value)}
			{...props}
		>
			<View style={[styles.track, value && styles.trackOn]}>
				<View style={[styles.thumb, value && styles.thumbOn]} />
			</View>
		</Row>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	track: {
		width: 52,
		height: 32,
		borderRadius: radius.pill,
		borderWidth: 2,
		borderColor: colors.outline,
		backgroundColor: colors.surface,
		justifyContent: 'center',
	},
	trackOn: { borderColor: colors.primary, backgroundColor: colors.primary },
	thumb: {
		width: 18,
		height: 18,
		marginLeft: 5,
		borderRadius: radius.pill,
		backgroundColor: colors.outline,
	},
	thumbOn: {
		width: 24,
		height: 24,
		marginLeft: 22,
		backgroundColor: colors.onPrimary,
	},
}))
