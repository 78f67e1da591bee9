import { TEXTS } from '@core/texts'
import RadioTower from 'lucide-react-native/icons/radio-tower'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import VolumeOff from 'lucide-react-native/icons/volume-off'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { openSettings } from '@/platform/open-settings'
import { makeStyles, radius, space, useTheme } from '@/theme'
import { Avatar, Button, Icon, Text } from '@/ui'
import { adviceFor, describeTalk, isTalking } from './describe-talk'
import { LevelMeter } from './LevelMeter'

const BADGE = 80
const timeOfDay = (at) =>
	new Date(at).toLocaleTimeString([], { hour: 'numeric', minute: '2-digit' })

function detailOf(talk) {
	if (talk.reason) return adviceFor(talk.reason)
	if (talk.state === 'requesting') return 'Asking for the channel.'
	if (talk.secondsLeft) return 'Finish up, then press again.'
	if (talk.state === 'transmitting') return 'Speak now.'
	if (talk.muted) return 'You will not hear your team.'
	if (talk.talker) return 'Answer when the channel clears.'
	if (!talk.lastHeard) return 'Hold the button and speak after the tone.'
	const { callsign, at } = talk.lastHeard
	return `Last heard: ${callsign}, ${timeOfDay(at)}`
}

/** Who is on the channel, or why a press was refused. */
export function TalkStatus({ compact, isActive }) {
	const styles = useStyles()
	const { voice, link } = useClient()
	const talk = useStore(voice.store)
	const isConnected = useStore(link.store, ({ state }) => state === 'connected')
	const { title, tone } = describeTalk(talk)
	const isLive = talk.state === 'transmitting' || talk.talker !== null
	const isCutOff = !isConnected && !talk.reason && !talk.talker

	return (
		<View style={styles.status}>
			{!compact && <Badge talk={talk} />}
			<View role="status" aria-live="polite" style={styles.words}>
				<Text
					center
					tabular
					variant={compact || talk.reason ? 'heading' : 'title'}
					color={isCutOff ? 'muted' : tone}
					testID={talk.reason ? 'ptt-reason' : 'ptt-status'}
				>
					{isCutOff ? 'Off the air' : title}
				</Text>
				<Text center color="muted">
					{isCutOff
						? 'You will hear your team once connected.'
						: detailOf(talk)}
				</Text>
			</View>
			{talk.reason === TEXTS.microphoneDenied ? (
				<Button
					compact
					variant="secondary"
					label="Open settings"
					onPress={openSettings}
				/>
			) : (
				<LevelMeter
					isLive={isLive && isActive}
					color={talk.state === 'transmitting' ? 'danger' : 'success'}
				/>
			)}
		</View>
	)
}

function Badge({ talk }) {
	const styles = useStyles()
	const { colors } = useTheme()
	const { profile, roster } = useClient()
	const own = useStore(profile.store)
	const member = useStore(roster.store, ({ members }) => members[talk.talkerId])

	if (isTalking(talk)) {
		return <Avatar callsign={own.callsign} color={own.color} size={BADGE} />
	}
	if (talk.talker) {
		const color = member?.color ?? colors.outline
		return <Avatar callsign={talk.talker} color={color} size={BADGE} />
	}
	const idleIcon = talk.muted ? VolumeOff : RadioTower
	return (
		<View style={[styles.badge, talk.reason && styles.warning]}>
			<Icon
				icon={talk.reason ? TriangleAlert : idleIcon}
				size={36}
				color={talk.reason ? 'warning' : 'muted'}
			/>
		</View>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	status: {
		flexGrow: 1,
		alignItems: 'center',
		justifyContent: 'center',
		gap: space.md,
	},
	words: { alignSelf: 'stretch', gap: space.xs },
	badge: {
		width: BADGE,
		height: BADGE,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: radius.pill,
		backgroundColor: colors.surface,
	},
	warning: { backgroundColor: colors.warningSurface },
}))
