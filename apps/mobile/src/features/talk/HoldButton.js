import Mic from 'lucide-react-native/icons/mic'
import MicOff from 'lucide-react-native/icons/mic-off'
import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeOff from 'lucide-react-native/icons/volume-off'
import { useEffect, useRef } from 'react'
import { Pressable, View } from 'react-native'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { makeStyles, radius, space, useTheme } from '@/theme'
import { Icon, Text } from '@/ui'
import { isTalking } from './describe-talk'
import { LevelHalo } from './LevelHalo'
import { useSpaceBar } from './use-space-bar'

const LOOKS = {
	idle: { fill: 'primary', icon: Mic, label: 'Hold to talk' },
	requesting: { fill: 'muted', icon: Mic, label: 'Keep holding' },
	transmitting: { fill: 'danger', icon: Mic, label: 'Let go to end' },
	receiving: { fill: 'success', icon: Volume2, label: 'Listening' },
	blocked: {
		fill: 'warningSurface',
		ink: 'warning',
		icon: MicOff,
		label: 'Not sending',
	},
	// Still pressable, so that a press can say why it is refused.
	offline: {
		fill: 'surface',
		ink: 'muted',
		icon: MicOff,
		label: 'Hold to talk',
	},
}
/** A gloved thumb wanders, and must not drop the floor when it does. */
const RETENTION = 200
const ACTIVATE = [{ name: 'activate' }]
/** With a handler for it, a touch browser does not open its menu on a long press. */
const keepHolding = () => {}

/** The push-to-talk button. `isActive` is whether its screen is the one in view. */
export function HoldButton({
	size,
	haloWidth,
	labelled,
	isActive,
	style,
	testID,
}) {
	const styles = useStyles()
	const { colors } = useTheme()
	const { voice, link } = useClient()
	const isConnected = useStore(link.store, ({ state }) => state === 'connected')
	const talk = useStore(voice.store)
	const look = talk.state === 'idle' && !isConnected ? 'offline' : talk.state
	const { fill, ink = 'onPrimary', icon, label } = LOOKS[look]
	const hold = useHold(voice, isActive)
	const isMutedTalker = talk.state === 'receiving' && talk.muted
	useSpaceBar(voice, isActive)

	return (
		<View style={{ width: size, height: size }}>
			{isActive && (look === 'transmitting' || look === 'receiving') ? (
				<LevelHalo size={size} width={haloWidth} color={colors[fill]} />
			) : null}
			<Pressable
				role="button"
				aria-label={`${label}. Push to talk`}
				aria-pressed={isTalking(talk)}
				accessibilityHint="With a screen reader, double-tap to start and again to stop"
				accessibilityActions={ACTIVATE}
				onAccessibilityAction={() => voice.toggle()}
				cancelable={false}
				delayPressIn={0}
				pressRetentionOffset={RETENTION}
				onLongPress={keepHolding}
				{...hold}
				style={({ pressed }) => [
					styles.button,
					{ backgroundColor: colors[fill] },
					look === 'blocked' && styles.outlined,
					pressed && styles.pressed,
					style,
				]}
				testID={testID}
			>
				{talk.secondsLeft ? (
					<Text
						tabular
						variant="title"
						color={ink}
						allowFontScaling={false}
						style={{ fontSize: size * 0.36, lineHeight: size * 0.44 }}
					>
						{talk.secondsLeft}
					</Text>
				) : (
					<Icon
						icon={isMutedTalker ? VolumeOff : icon}
						size={Math.round(16 + size / 4.5)}
						color={ink}
					/>
				)}
				{labelled && (
					<Text variant="heading" color={ink} maxFontSizeMultiplier={1.2}>
						{isMutedTalker ? 'Muted' : label}
					</Text>
				)}
			</Pressable>
		</View>
	)
}

/** A button that leaves the screen under a finger never hears it lift, so it lets go itself. */
function useHold(voice, isActive) {
	const isHeld = useRef(false)
	useEffect(
		() => () => {
			if (isHeld.current) voice.release()
		},
		[voice, isActive],
	)
	return {
		onPressIn() {
			isHeld.current = true
			voice.press()
		},
		onPressOut() {
			isHeld.current = false
			voice.release()
		},
	}
}

const useStyles = makeStyles(({ colors }) => ({
	button: {
		flex: 1,
		alignItems: 'center',
		justifyContent: 'center',
		gap: space.sm,
		borderRadius: radius.pill,
		userSelect: 'none',
		touchAction: 'none',
	},
	outlined: { borderWidth: 3, borderColor: colors.warning },
	pressed: { transform: [{ scale: 0.96 }] },
}))
