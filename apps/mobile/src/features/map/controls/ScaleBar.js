import { scaleOf } from '@core/scene/grid'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { makeStyles, radius, space } from '@/theme'
import { Text } from '@/ui'
import { useUnits } from '../use-preference'

/** The bar is as long as a grid square. The layers' credits sit above it. */
export function ScaleBar({ camera, layers }) {
	const styles = useStyles()
	const units = useUnits()
	const [label, width] = useStore(
		camera.store,
		useShallow(({ restingView }) => {
			const scale = scaleOf(restingView, units)
			return [scale.label, Math.round(scale.pixels)]
		}),
	)
	const credits = [
		...new Set(layers.map(({ attribution }) => attribution).filter(Boolean)),
	].join(' · ')

	return (
		<View style={styles.corner}>
			{credits ? (
				<Text
					variant="caption"
					color="muted"
					numberOfLines={2}
					style={[styles.plate, styles.credits]}
					testID="map-attribution"
				>
					{credits}
				</Text>
			) : null}
			<View style={styles.plate} testID="map-scale">
				<Text variant="caption" medium tabular maxFontSizeMultiplier={1.2}>
					{label}
				</Text>
				<View style={[styles.bar, { width }]} />
			</View>
		</View>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	corner: {
		flex: 1,
		alignItems: 'flex-start',
		gap: space.xs,
		pointerEvents: 'none',
	},
	plate: {
		paddingHorizontal: 6,
		borderRadius: radius.sm,
		backgroundColor: `${colors.background}CC`,
	},
	credits: { fontSize: 12, lineHeight: 16 },
	bar: {
		height: 6,
		marginTop: -2,
		marginBottom: 6,
		borderWidth: 2,
		borderTopWidth: 0,
		borderColor: colors.text,
	},
}))
