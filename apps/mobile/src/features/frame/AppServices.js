import { router } from 'expo-router'
import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { ChatNotifications } from '@/features/chat/ChatNotifications'
import { MapServices } from '@/features/map/MapServices'
import { VoiceSession } from '@/features/talk/VoiceSession'
import { onNotificationOpened } from '@/platform/notifications'

/** What runs whichever screen is in front. It waits for the wizard, which asks for the permissions. */
export function AppServices() {
	const setupDone = useStore(useClient().profile.store, (own) => own.setupDone)
	if (!setupDone) return null
	return (
		<>
			<NotificationTaps />
			<ChatNotifications />
			<MapServices />
			<VoiceSession />
		</>
	)
}

function NotificationTaps() {
	useEffect(() => onNotificationOpened((route) => router.navigate(route)), [])
	return null
}
