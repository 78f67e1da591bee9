import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { isAppVisible, useAppVisible } from '@/platform/app-state'
import {
	dismissNotification,
	getNotificationPermission,
	requestNotifications,
	showNotification,
} from '@/platform/notifications'
import { senderOf } from './use-sender'

const ID = 'chat'

/** Raises a local notification for messages that arrive while the app is in the background. */
export function ChatNotifications() {
	const client = useClient()
	const appVisible = useAppVisible()
	const connected = useStore(
		client.link.store,
		(link) => link.state === 'connected',
	)
	const setupDone = useStore(client.profile.store, (one) => one.setupDone)

	useEffect(() => {
		if (connected && setupDone) askToNotify()
	}, [connected, setupDone])

	useEffect(() => {
		if (appVisible) dismissNotification(ID)
	}, [appVisible])

	useEffect(() => watchMessages(client), [client])
	return null
}

let asking

/** Once a run at most, and only while the system has no answer. */
function askToNotify() {
	asking ??= getNotificationPermission().then(
		(permission) => permission === 'undetermined' && requestNotifications(),
	)
}

function watchMessages(client) {
	let newest

	function notify() {
		const message = newest
		newest = undefined
		const { members } = client.roster.store.getState()
		const { label } = senderOf(
			{ ...message, callsign: message.from },
			members[message.senderId],
		)
		const { unread } = client.chat.store.getState()
		showNotification({
			id: ID,
			title: unread > 1 ? `${label} · ${unread} unread` : label,
			body: [message.kind === 'photo' && 'Photo', message.text]
				.filter(Boolean)
				.join(': '),
			channel: 'messages',
			route: '/chat',
		})
	}

	function onMessage(message) {
		if (isAppVisible()) return
		// Messages stored together sound once. No timer, since Android stops those on a locked phone.
		if (!newest) Promise.resolve().then(notify)
		newest = message
	}

	client.events.on('message', onMessage)
	return () => client.events.off('message', onMessage)
}
