import { useIsFocused } from 'expo-router'
import Mic from 'lucide-react-native/icons/mic'
import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeOff from 'lucide-react-native/icons/volume-off'
import { useState } from 'react'
import {
	Platform,
	ScrollView,
	StyleSheet,
	View,
	useWindowDimensions,
} from 'react-native'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { NeedsNode, useIsStandalone } from '@/features/link/NeedsNode'
import { space } from '@/theme'
import { IconButton, Screen, Text } from '@/ui'
import { HoldButton } from './HoldButton'
import { TalkBanners } from './TalkBanners'
import { TalkStatus } from './TalkStatus'

const BUTTON = { min: 168, max: 256, shareOfHeight: 0.29 }
/** The status with its badge needs this much. */
const ROOMY_HEIGHT = 230
const HAS_KEYBOARD =
	Platform.OS === 'web' && window.matchMedia('(hover: hover)').matches

export function TalkScreen() {
	const isStandalone = useIsStandalone()
	return (
		<Screen
			title="Talk"
			actions={!isStandalone && <MuteButton />}
			banner={<TalkBanners />}
			scroll={false}
			testID="talk-screen"
		>
			<NeedsNode
				icon={Mic}
				text="Hold one button and your whole team hears you, live."
			>
				<Channel />
			</NeedsNode>
		</Screen>
	)
}

/** The button keeps its place whatever is said above it, so a thumb finds it unseen. */
function Channel() {
	const isActive = useIsFocused()
	const { height } = useWindowDimensions()
	const [isCompact, setIsCompact] = useState(false)
	const size = Math.round(
		Math.max(BUTTON.min, Math.min(BUTTON.max, height * BUTTON.shareOfHeight)),
	)

	return (
		<>
			<ScrollView
				contentContainerStyle={styles.status}
				onLayout={({ nativeEvent: { layout } }) =>
					setIsCompact(layout.height < ROOMY_HEIGHT)
				}
			>
				<TalkStatus compact={isCompact} isActive={isActive} />
			</ScrollView>
			<View style={styles.controls}>
				<HoldButton
					labelled
					size={size}
					haloWidth={space.xl}
					isActive={isActive}
					testID="ptt-button"
				/>
				<Text variant="caption" color="muted" center style={styles.hint}>
					{HAS_KEYBOARD
						? 'Or hold the space bar'
						: 'Everyone on the mesh hears you'}
				</Text>
			</View>
		</>
	)
}

function MuteButton() {
	const { voice } = useClient()
	const muted = useStore(voice.store, (talk) => talk.muted)
	return (
		<IconButton
			icon={muted ? VolumeOff : Volume2}
			label="Mute speaker"
			variant="tonal"
			active={muted}
			onPress={() => voice.setMuted(!muted)}
			style={styles.mute}
			testID="talk-mute"
		/>
	)
}

const styles = StyleSheet.create({
	status: { flexGrow: 1 },
	controls: {
		alignItems: 'center',
		paddingTop: space.xl,
		paddingBottom: space.md,
	},
	hint: { marginTop: space.xl },
	mute: { marginRight: space.md },
})
