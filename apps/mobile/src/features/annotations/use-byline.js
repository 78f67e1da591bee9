import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'

/** Returns a function that says whose a marker or a zone is. */
export function useByline() {
	const { profile, roster } = useClient()
	const members = useStore(roster.store, (state) => state.members)
	return ({ authorId, isPrivate }) => {
		if (isPrivate) return 'Only on this phone'
		if (authorId === profile.store.getState().deviceId) return 'Added by you'
		return `Added by ${members[authorId]?.label ?? 'a teammate'}`
	}
}
