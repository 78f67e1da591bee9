import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { permissionState } from './permission-state'

const CHANNELS = {
	alerts: {
		name: 'Zone alerts',
		importance: Notifications.AndroidImportance.MAX,
	},
	messages: {
		name: 'Messages',
		importance: Notifications.AndroidImportance.HIGH,
	},
}

// Without a handler, nothing is shown while the app is in front.
Notifications.setNotificationHandler({
	handleNotification: async () => ({
		shouldShowBanner: true,
		shouldShowList: true,
		shouldPlaySound: true,
		shouldSetBadge: false,
	}),
})

async function createChannels() {
	if (Platform.OS !== 'android') return
	for (const [id, channel] of Object.entries(CHANNELS)) {
		await Notifications.setNotificationChannelAsync(id, channel)
	}
}

export async function getNotificationPermission() {
	return permissionState(await Notifications.getPermissionsAsync())
}

export async function requestNotifications() {
	// Android 13 shows its prompt only to an app that has a channel.
	await createChannels()
	return (await Notifications.requestPermissionsAsync()).granted
}

/** Local only. A notification that cannot be shown must not stop what raised it. */
export async function showNotification({ id, title, body, channel, route }) {
	try {
		await createChannels()
		await Notifications.scheduleNotificationAsync({
			identifier: id,
			content: { title, body, sound: true, data: route ? { route } : {} },
			trigger: Platform.OS === 'android' ? { channelId: channel } : null,
		})
	} catch (error) {
		console.warn(`Could not show a notification: ${error.message}`)
	}
}

export const dismissNotification = (id) =>
	Notifications.dismissNotificationAsync(id)

export const dismissAllNotifications = () =>
	Notifications.dismissAllNotificationsAsync()

export function onNotificationOpened(listener) {
	const open = (response) => {
		const route = response?.notification.request.content.data?.route
		if (!route) return
		Notifications.clearLastNotificationResponse()
		listener(route)
	}
	// The tap that started the app came before anyone listened.
	open(Notifications.getLastNotificationResponse())
	const subscription =
		Notifications.addNotificationResponseReceivedListener(open)
	return () => subscription.remove()
}
