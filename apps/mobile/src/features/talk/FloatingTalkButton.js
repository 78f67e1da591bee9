import { TEXTS } from '@core/texts'
import { useIsFocused } from 'expo-router'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { audioStatus } from '@/platform/audio'
import { makeStyles, radius, space } from '@/theme'
import { Text } from '@/ui'
import { SILENCED_CAUSE, describeTalk, isTalking } from './describe-talk'
import { HoldButton } from './HoldButton'

const SIZE = 72

/** What is worth covering a piece of the map for. */
function newsOf(talk, isSilenced) {
	if (talk.reason) return describeTalk(talk)
	if (isTalking(talk)) {
		const detail = talk.linkQuality !== 'good' && TEXTS.linkTooWeak
		return { ...describeTalk(talk), detail }
	}
	if (talk.talker) {
		const detail =
			talk.muted || isSilenced ? 'is talking, unheard' : 'is talking'
		return { title: talk.talker, tone: 'success', detail }
	}
	if (isSilenced)
		return { title: 'Sound is off', tone: 'warning', detail: SILENCED_CAUSE }
	return talk.muted && describeTalk(talk)
}

export function FloatingTalkButton() {
	const styles = useStyles()
	const isFocused = useIsFocused()
	const talk = useStore(useClient().voice.store)
	const isSilenced = useStore(audioStatus, (status) => status.isSilenced)
	const news = isFocused && newsOf(talk, isSilenced)

	return (
		<View>
			<View style={styles.beside} role="status" aria-live="polite">
				{news ? (
					<View style={styles.pill} testID="ptt-floating-status">
						<Text variant="label" color={news.tone} maxFontSizeMultiplier={1.3}>
							{news.title}
						</Text>
						{news.detail ? (
							<Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
								{news.detail}
							</Text>
						) : null}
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
		width: 188,
		minHeight: SIZE,
		alignItems: 'flex-end',
		justifyContent: 'center',
		pointerEvents: 'none',
	},
	pill: {
		maxWidth: '100%',
		paddingHorizontal: space.lg,
		paddingVertical: space.sm,
		borderRadius: radius.lg,
		backgroundColor: colors.background,
		...shadow,
	},
}))
