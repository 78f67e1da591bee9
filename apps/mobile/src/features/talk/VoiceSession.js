import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { giveFeedback, stayOnChannel } from './channel'

/** Mounted once for the whole app, so that teammates are heard on every screen. */
export function VoiceSession() {
	const { voice, link, team } = useClient()
	const isMember = useStore(team.store, ({ joined }) => joined)
	// Also while the link is lost, since it is the audio that keeps a locked phone retrying.
	const wantsNode = useStore(link.store, ({ state }) => state !== 'standalone')

	useEffect(() => giveFeedback(voice), [voice])
	useEffect(() => {
		if (isMember && wantsNode) return stayOnChannel({ voice, link })
	}, [isMember, wantsNode, voice, link])

	return null
}
