const shown = new Map()
const listeners = new Set()

export async function getNotificationPermission() {
	const permission = globalThis.Notification?.permission ?? 'unavailable'
	return permission === 'default' ? 'undetermined' : permission
}

export async function requestNotifications() {
	return (await globalThis.Notification?.requestPermission()) === 'granted'
}

export async function showNotification({ id, title, body, route }) {
	if (globalThis.Notification?.permission !== 'granted') return
	try {
		const notification = new Notification(title, {
			body,
			tag: id,
			renotify: Boolean(id),
		})
		shown.set(id ?? title, notification)
		notification.onclick = () => {
			window.focus()
			notification.close()
			if (route) for (const listener of listeners) listener(route)
		}
	} catch {
		// Chrome on Android takes notifications only from a service worker.
	}
}

export async function dismissNotification(id) {
	shown.get(id)?.close()
	shown.delete(id)
}

export async function dismissAllNotifications() {
	for (const id of shown.keys()) await dismissNotification(id)
}

export function onNotificationOpened(listener) {
	listeners.add(listener)
	return () => listeners.delete(listener)
}
