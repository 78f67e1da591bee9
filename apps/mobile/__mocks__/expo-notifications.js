const GRANTED = { status: 'granted', granted: true, canAskAgain: true }

export const { AndroidImportance } = jest.requireActual(
	'expo-notifications/src/NotificationChannelManager.types',
)
export const setNotificationHandler = jest.fn()
export const setNotificationChannelAsync = jest.fn(async () => null)
export const getPermissionsAsync = jest.fn(async () => GRANTED)
export const requestPermissionsAsync = jest.fn(async () => GRANTED)
export const scheduleNotificationAsync = jest.fn(async () => 'id')
export const dismissNotificationAsync = jest.fn(async () => {})
export const dismissAllNotificationsAsync = jest.fn(async () => {})
export const getLastNotificationResponse = jest.fn(() => null)
export const clearLastNotificationResponse = jest.fn()
export const addNotificationResponseReceivedListener = jest.fn(() => ({
	remove() {},
}))
