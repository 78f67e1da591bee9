import { TEXTS } from '@core/texts'
import SignalLow from 'lucide-react-native/icons/signal-low'
import VolumeOff from 'lucide-react-native/icons/volume-off'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { LinkBanner } from '@/features/link/LinkBanner'
import { audioStatus, joinChannel } from '@/platform/audio'
import { Banner } from '@/ui'
import { SILENCED_CAUSE } from './describe-talk'

const WEAK_DETAILS = {
	weak: 'Teammates on other nodes may not hear you.',
	unusable: 'Voice cannot get through. A message still may.',
}

/** The one thing that most stands in the way of talking or hearing. */
export function TalkBanners() {
	const { voice, link } = useClient()
	const isConnected = useStore(link.store, ({ state }) => state === 'connected')
	const linkQuality = useStore(voice.store, (talk) => talk.linkQuality)
	const isSilenced = useStore(audioStatus, (status) => status.isSilenced)

	if (!isConnected) return <LinkBanner />
	if (isSilenced) {
		return (
			<Banner
				tone="warning"
				icon={VolumeOff}
				text="Sound is off"
				detail={SILENCED_CAUSE}
				action={{ label: 'Turn on', onPress: joinChannel }}
				testID="ptt-silenced"
			/>
		)
	}
	if (linkQuality === 'good') return null
	return (
		<Banner
			tone={linkQuality === 'weak' ? 'warning' : 'danger'}
			icon={SignalLow}
			text={TEXTS.linkTooWeak}
			detail={WEAK_DETAILS[linkQuality]}
			testID="ptt-weak-link"
		/>
	)
}
