import Locate from 'lucide-react-native/icons/locate'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import LocateOff from 'lucide-react-native/icons/locate-off'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { useWindowDimensions, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { makeStyles, radius, size, useTheme } from '@/theme'
import { IconButton, toast, Touchable } from '@/ui'
import { askForLocation, useLocationAccess } from '../location-access'

/** A phone on its side has no room for the zoom buttons. */
const ZOOM_BUTTONS_FROM_HEIGHT = 560
/** Coarse enough that turning the map renders now and then, and not at every frame. */
const NEEDLE_STEP = 5

export function FollowMeButton({ camera }) {
	const { ownTrack } = useClient().positions
	const { permission } = useLocationAccess()
	const isFollowing = useStore(
		camera.store,
		({ following }) => following === ownTrack.deviceId,
	)
	const isBlocked = permission !== null && permission !== 'granted'

	function toggle() {
		if (isBlocked) return askForLocation()
		if (isFollowing) return camera.release()
		camera.follow(ownTrack.deviceId)
		if (!ownTrack.fix)
			toast('Waiting for a GPS fix', 'Move to where you can see the sky.')
	}

	return (
		<IconButton
			icon={isBlocked ? LocateOff : isFollowing ? LocateFixed : Locate}
			label="Follow me"
			variant="floating"
			active={isFollowing && !isBlocked}
			onPress={toggle}
			testID="map-follow-me"
		/>
	)
}

/** A pinch needs two bare fingers. */
export function ZoomButtons({ camera }) {
	const styles = useStyles()
	if (useWindowDimensions().height < ZOOM_BUTTONS_FROM_HEIGHT) return null
	return (
		<View style={styles.floating}>
			<IconButton
				icon={Plus}
				label="Zoom in"
				onPress={() => camera.zoomBy(1)}
				testID="map-zoom-in"
			/>
			<View style={styles.rule} />
			<IconButton
				icon={Minus}
				label="Zoom out"
				onPress={() => camera.zoomBy(-1)}
				testID="map-zoom-out"
			/>
		</View>
	)
}

/** Shown only while north is not up. */
export function Compass({ camera }) {
	const styles = useStyles()
	const { colors } = useTheme()
	const bearing = useStore(camera.store, ({ view }) => {
		const degrees = ((view.bearing + 540) % 360) - 180
		return Math.abs(degrees) < 0.5
			? 0
			: Math.sign(degrees) *
					NEEDLE_STEP *
					Math.ceil(Math.abs(degrees) / NEEDLE_STEP)
	})
	if (!bearing) return null
	return (
		<Touchable
			label="North up"
			onPress={() => camera.faceNorth()}
			style={[styles.floating, styles.compass]}
			testID="map-north-up"
		>
			<View aria-hidden style={{ transform: [{ rotate: `${-bearing}deg` }] }}>
				<Svg width={32} height={32} viewBox="0 0 32 32">
					<Path d="M16 2l6 14H10z" fill={colors.danger} />
					<Path
						d="M16 29l5.2-12.4H10.8z"
						fill="none"
						stroke={colors.muted}
						strokeWidth={1.5}
					/>
				</Svg>
			</View>
		</Touchable>
	)
}

const useStyles = makeStyles(({ colors, shadow }) => ({
	floating: {
		borderRadius: radius.pill,
		backgroundColor: colors.background,
		...shadow,
	},
	compass: {
		width: size.target,
		height: size.target,
		alignItems: 'center',
		justifyContent: 'center',
	},
	rule: { height: 1, marginHorizontal: 10, backgroundColor: colors.border },
}))
