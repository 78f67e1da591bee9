import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { confirm, showError } from '@/ui'

const counted = (items, noun) =>
	items.length ? [`${items.length} ${noun}${items.length > 1 ? 's' : ''}`] : []
const awaitsAnswer = ({ isPrivate, wasOffered }) => isPrivate && !wasOffered

/** Asks once whether what was made in Standalone should go to the team. */
export function SharePrompt() {
	const { annotations, team } = useClient()
	const hasTeam = useStore(team.store, (state) => state.joined)

	useEffect(() => {
		const markers = annotations.store.getState().markers.filter(awaitsAnswer)
		const zones = annotations.store.getState().zones.filter(awaitsAnswer)
		const ids = [...markers, ...zones].map(({ id }) => id)
		if (!hasTeam || !ids.length) return
		confirm({
			title: 'Share with the team?',
			message: `You made ${[...counted(markers, 'marker'), ...counted(zones, 'zone')].join(' and ')} before you joined. What you keep private can be shared later.`,
			confirmLabel: 'Share',
			cancelLabel: 'Keep private',
		})
			.then((share) => annotations.decideSharing(ids, share))
			.catch(showError)
	}, [annotations, hasTeam])
	return null
}
