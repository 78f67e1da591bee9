import Layers from 'lucide-react-native/icons/layers'
import PencilRuler from 'lucide-react-native/icons/pencil-ruler'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { LinkBanner } from '@/features/link/LinkBanner'
import { HealthLegend } from '@/features/mesh/health-overlay'
import { MissingNodes } from '@/features/mesh/MissingNodes'
import { QuickReplyButton } from '@/features/quick-replies/QuickReplyButton'
import { FloatingTalkButton } from '@/features/talk/FloatingTalkButton'
import { size, space } from '@/theme'
import { Banner, IconButton } from '@/ui'
import { usePreference } from '../use-preference'
import { Compass, FollowMeButton, ZoomButtons } from './CameraButtons'
import { FollowingChip } from './FollowingChip'
import { LocationPrompt } from './LocationPrompt'
import { ScaleBar } from './ScaleBar'
import { TeamPill } from './TeamPill'

const CORNER_WIDTH = 96

/** Everything that floats over the map. What is used while walking is at the bottom, under a thumb. */
export function MapControls({ camera, layers, failure, panels }) {
	const insets = useSafeAreaInsets()
	const [showsHealth] = usePreference('showsMeshHealth')
	// On a wide screen a sheet leaves the corners free.
	const sheet = useStore(camera.store, ({ controls, view }) =>
		view.width < size.content + 2 * CORNER_WIDTH ? controls.sheet : 0,
	)
	const measureCorner =
		(side) =>
		({ nativeEvent: { layout } }) =>
			camera.avoid({
				[side]: {
					width: layout.width + space.md,
					height: layout.height + space.md,
				},
			})
	const measureTop = ({ nativeEvent: { layout } }) =>
		camera.avoid({ top: insets.top + space.md + layout.height })

	return (
		<View
			style={[
				styles.frame,
				{ top: insets.top, left: insets.left, right: insets.right },
			]}
		>
			<View style={styles.top} onLayout={measureTop}>
				<View style={styles.notices}>
					<LinkBanner floating />
					<MissingNodes floating />
					<TeamPill
						camera={camera}
						onOpenList={() => panels.open({ type: 'team' })}
					/>
					{!sheet && <FollowingChip camera={camera} />}
					{failure && (
						<Banner
							floating
							tone="danger"
							icon={TriangleAlert}
							text="The map cannot be drawn"
							detail={failure}
						/>
					)}
					<LocationPrompt />
					{showsHealth && !sheet && (
						<View style={styles.legend}>
							<HealthLegend />
						</View>
					)}
				</View>
				<View style={styles.stack}>
					<IconButton
						icon={Layers}
						label="Layers"
						variant="floating"
						size={size.target}
						onPress={() => panels.open({ type: 'layers' })}
						testID="map-layers"
					/>
					<Compass camera={camera} />
				</View>
			</View>
			{/* Above a sheet there is room only for the talk button, which must never be out of reach. */}
			<View style={[styles.bottom, { bottom: sheet + space.md }]}>
				<View style={styles.stack} onLayout={measureCorner('left')}>
					{!sheet && (
						<>
							<IconButton
								icon={PencilRuler}
								label="Markers, zones and measuring"
								variant="floating"
								onPress={() => panels.open({ type: 'tools' })}
								testID="map-tools"
							/>
							<QuickReplyButton />
						</>
					)}
				</View>
				{!sheet && <ScaleBar camera={camera} layers={layers} />}
				<View style={styles.stack} onLayout={measureCorner('right')}>
					{!sheet && (
						<>
							<ZoomButtons camera={camera} />
							<FollowMeButton camera={camera} />
						</>
					)}
					<FloatingTalkButton />
				</View>
			</View>
		</View>
	)
}

const passThrough = { pointerEvents: 'box-none' }

const styles = StyleSheet.create({
	frame: {
		...passThrough,
		position: 'absolute',
		bottom: 0,
		padding: space.md,
	},
	top: {
		...passThrough,
		flexDirection: 'row',
		alignItems: 'flex-start',
		justifyContent: 'space-between',
		gap: space.sm,
		zIndex: 1,
	},
	notices: { ...passThrough, flex: 1, maxWidth: 420, gap: space.sm },
	bottom: {
		...passThrough,
		position: 'absolute',
		left: space.md,
		right: space.md,
		flexDirection: 'row',
		alignItems: 'flex-end',
		justifyContent: 'space-between',
		gap: space.md,
	},
	legend: { alignSelf: 'flex-start', pointerEvents: 'none' },
	stack: { ...passThrough, alignItems: 'center', gap: space.md },
})
