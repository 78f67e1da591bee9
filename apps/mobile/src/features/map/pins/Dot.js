import { DOT_RADIUS, SMALL_DOT_RADIUS } from '@core/scene/dot-looks'
import { StyleSheet, View } from 'react-native'
import { makeStyles, radius } from '@/theme'

/** A triangle that points up, made of borders. */
const triangle = (halfWidth, height, top) => ({
	position: 'absolute',
	top,
	left: DOT_RADIUS - halfWidth,
	borderLeftWidth: halfWidth,
	borderRightWidth: halfWidth,
	borderBottomWidth: height,
	borderLeftColor: 'transparent',
	borderRightColor: 'transparent',
})

/** A teammate or this phone. Shape says what color cannot: a ring for you, a square for a guest, hollow when lost. */
export function Dot({ pin }) {
	const styles = useStyles()
	const { color, heading, kind, isGuest, isSmall, status, selected, talking } =
		pin
	return (
		<>
			{(selected || talking) && (
				<View
					style={[styles.halo, talking && styles.talking]}
					testID={talking ? 'talking-ring' : undefined}
				/>
			)}
			{heading !== null && (
				<View
					style={[
						StyleSheet.absoluteFill,
						{ transform: [{ rotate: `${heading}deg` }] },
					]}
				>
					<View style={styles.pointerRim} />
					<View style={[styles.pointer, { borderBottomColor: color }]} />
				</View>
			)}
			<View
				style={[
					styles.disc,
					isGuest && styles.guest,
					isSmall && styles.small,
					{ backgroundColor: color },
				]}
				testID={`status-${status}`}
			>
				{(kind === 'own' || status === 'hidden') && (
					<View style={[styles.core, status === 'hidden' && styles.hollow]} />
				)}
			</View>
		</>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	disc: {
		flex: 1,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: radius.pill,
		borderWidth: 3,
		borderColor: colors.onTeam,
		boxShadow: '0 1px 3px rgba(14, 17, 22, 0.5)',
	},
	guest: { borderRadius: 5 },
	small: { margin: DOT_RADIUS - SMALL_DOT_RADIUS, borderWidth: 2 },
	core: {
		width: 7,
		height: 7,
		borderRadius: radius.pill,
		backgroundColor: colors.onTeam,
	},
	hollow: { width: 12, height: 12 },
	pointerRim: { ...triangle(9, 14, -11), borderBottomColor: colors.onTeam },
	pointer: triangle(7, 11, -8),
	halo: {
		position: 'absolute',
		top: -9,
		right: -9,
		bottom: -9,
		left: -9,
		borderRadius: radius.pill,
		borderWidth: 2,
		borderColor: colors.primary,
		backgroundColor: `${colors.primary}33`,
	},
	talking: {
		borderWidth: 3,
		borderColor: colors.success,
		backgroundColor: `${colors.success}44`,
	},
}))
