import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'

/** The sender as the team list has them now, which tells two of one callsign apart. */
export function senderOf({ senderId, callsign, color, own }, member) {
	if (own) return { label: 'You', callsign, color }
	return member ?? { deviceId: senderId, label: callsign, callsign, color }
}

export function useSender(message) {
	const member = useStore(
		useClient().roster.store,
		({ members }) => members[message.senderId],
	)
	return senderOf(message, member)
}
