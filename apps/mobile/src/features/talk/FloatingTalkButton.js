import { TEXTS } from '@core/texts'
import { useIsFocused } from 'expo-router'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { makeStyles, radius, space } from '@/theme'
import { Text } from '@/ui'
import { describeTalk } from './describe-talk'
import { HoldButton } from './HoldButton'

const SIZE = 72

export function FloatingTalkButton() {
	const styles = useStyles()
	const isFocused = useIsFocused()
	const talk = useStore(useClient().voice.store)
	const { title, tone } = describeTalk(talk)
	const hasNews = talk.state !== 'idle' || talk.reason || talk.muted
	const isWeak = talk.linkQuality !== 'good' && talk.state === 'transmitting'

	return (
		<View>
			<View style={styles.beside} role="status" aria-live="polite">
				{isFocused && hasNews ? (
					<View style={styles.pill} testID="ptt-floating-status">
						<Text variant="label" color={tone} maxFontSizeMultiplier={1.3}>
							{title}
						</Text>
						{isWeak && (
							<Text variant="caption" color="warning">
								{TEXTS.linkTooWeak}
							</Text>
						)}
					</View>
				) : null}
			</View>
			<HoldButton
				size={SIZE}
				haloWidth={space.md}
				isActive={isFocused}
				style={styles.floating}
				testID="ptt-floating"
			/>
		</View>
	)
}

const useStyles = makeStyles(({ colors, shadow }) => ({
	floating: shadow,
	beside: {
		position: 'absolute',
		right: SIZE + space.md,
		bottom: 0,
		width: 180,
		minHeight: SIZE,
		alignItems: 'flex-end',
		justifyContent: 'center',
		pointerEvents: 'none',
	},
	pill: {
		maxWidth: '100%',
		paddingHorizontal: space.md,
		paddingVertical: space.sm,
		borderRadius: radius.lg,
		backgroundColor: colors.background,
		...shadow,
	},
}))
