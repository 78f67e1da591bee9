import Layers from 'lucide-react-native/icons/layers'
import PencilRuler from 'lucide-react-native/icons/pencil-ruler'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { LinkBanner } from '@/features/link/LinkBanner'
import { HealthLegend } from '@/features/mesh/health-overlay'
import { MissingNodes } from '@/features/mesh/MissingNodes'
import { QuickReplyButton } from '@/features/quick-replies/QuickReplyButton'
import { FloatingTalkButton } from '@/features/talk/FloatingTalkButton'
import { size, space } from '@/theme'
import { Banner, IconButton } from '@/ui'
import { usePreference } from '../use-preference'
import { Compass, FollowMeButton, ZoomButtons } from './CameraButtons'
import { LocationPrompt } from './LocationPrompt'
import { ScaleBar } from './ScaleBar'
import { TeamPill } from './TeamPill'

/** Everything that floats over the map. What is used while walking is at the bottom, under a thumb. */
export function MapControls({ camera, layers, failure, panels }) {
	const insets = useSafeAreaInsets()
	const [showsHealth] = usePreference('showsMeshHealth')
	return (
		<View
			style={[
				styles.frame,
				{ top: insets.top, left: insets.left, right: insets.right },
			]}
		>
			<View style={styles.top}>
				<View style={styles.notices}>
					<LinkBanner floating />
					<MissingNodes floating />
					<TeamPill
						camera={camera}
						onOpenList={() => panels.open({ type: 'team' })}
					/>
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
					{showsHealth && <HealthLegend />}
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
			<View style={styles.bottom}>
				<View style={styles.stack}>
					<IconButton
						icon={PencilRuler}
						label="Markers, zones and measuring"
						variant="floating"
						onPress={() => panels.open({ type: 'tools' })}
						testID="map-tools"
					/>
					<QuickReplyButton />
				</View>
				<ScaleBar camera={camera} layers={layers} />
				<View style={styles.stack}>
					<ZoomButtons camera={camera} />
					<FollowMeButton camera={camera} />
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
		justifyContent: 'space-between',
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
		bottom: space.md,
		flexDirection: 'row',
		alignItems: 'flex-end',
		gap: space.md,
	},
	stack: { ...passThrough, alignItems: 'center', gap: space.md },
})
